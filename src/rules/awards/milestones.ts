import { groupBy, range } from 'es-toolkit';
import type { Milestone } from '../../model/awards';
import type { Totals } from '../../model/history';
import type { AppData, Records } from '../../model/records';
import type { Session } from '../../model/session';
import { goldenTomatoesOf, levelOf } from '../experience/levels';
import { routesFinished } from '../journey/journey';
import { type Chain, chainsOf } from '../streak/streak';
import { nextMilestone } from '../streak/tiers';
import { dateOfDay, dayNumber } from '../time/calendar';

/** Every level and a whole lap of routes. Keeping more would make each finish write more. */
const KEPT_PER_KIND = 12;

/** The marks that lifetime totals cross. The first Golden Tomato is level 12 itself. */
const REACHED = {
  level: ({ xp }: Totals): number => levelOf(xp),
  goldenTomato: ({ xp }: Totals): number => Math.max(1, goldenTomatoesOf(xp)),
  route: ({ distanceM }: Totals): number => routesFinished(distanceM),
};

type Crossing = Pick<Milestone, 'kind' | 'value' | 'date'>;

const holdsDay = ({ first, last }: Chain, day: number): boolean => first <= day && day <= last;

const mostDays = (chains: Chain[]): number => Math.max(0, ...chains.map(chain => chain.days));

const totalsCrossed = (was: Totals, is: Totals, date: string): Crossing[] =>
  (['level', 'goldenTomato', 'route'] as const).flatMap(kind => {
    const reached = REACHED[kind](is);
    const first = Math.max(REACHED[kind](was), reached - KEPT_PER_KIND) + 1;
    return range(first, reached + 1).map(value => ({ kind, value, date }));
  });

/** A chain is measured against its longest part before, so that mending one repeats nothing. */
function streakCrossed(chain: Chain, earlier: Chain[], all: Chain[], date: string): Crossing[] {
  const was = mostDays(earlier.filter(part => holdsDay(chain, part.first)));
  const best = mostDays(all.filter(other => other !== chain));
  const crossed: Crossing[] = [];
  for (let days = nextMilestone(was); days && days <= chain.days; days = nextMilestone(days)) {
    crossed.push({ kind: 'streak', value: days, date });
  }
  const isNewBest = best > 0 && was <= best && best < chain.days;
  return isNewBest ? [...crossed, { kind: 'bestStreak', value: chain.days, date }] : crossed;
}

/** The marks that a change crossed, given to the session that it was about. */
export function milestonesCrossed(
  before: Records,
  after: Records,
  winner: Session | undefined,
  today: string,
): Milestone[] {
  const [earlier, chains] = [chainsOf(before), chainsOf(after)];
  const daysFrom = new Map(earlier.map(chain => [chain.first, chain.days]));
  const grown = chains
    .filter(chain => chain.days > (daysFrom.get(chain.first) ?? 0))
    // The later half of a chain that was split is new, but has not grown.
    .filter(({ first, last }) => !earlier.some(each => each.first < first && last <= each.last));
  return [
    ...totalsCrossed(before.progress.totals, after.progress.totals, winner?.date ?? today),
    ...grown.flatMap(chain =>
      streakCrossed(chain, earlier, chains, winner?.date ?? dateOfDay(chain.last)),
    ),
  ].map(crossing => ({ ...crossing, sessionId: winner?.id ?? null, isAnnounced: false }));
}

export const isAboveTotals = (
  { kind, value }: Pick<Milestone, 'kind' | 'value'>,
  totals: Totals,
): boolean => kind !== 'streak' && kind !== 'bestStreak' && REACHED[kind](totals) < value;

/** Drops the milestones that the user is back below, and adds those just crossed. */
export function milestonesWith(crossed: Milestone[], data: AppData, today: string): Milestone[] {
  const chains = chainsOf(data);
  // The health store's count may yet lift the totals back, and that would be no new crossing.
  const areGuessed = data.settings.stepSource === 'health' && data.healthSync.rereads.length > 0;
  const standing = data.awards.milestones.filter(({ kind, value, date }) =>
    kind === 'streak' || kind === 'bestStreak'
      ? chains.some(chain => holdsDay(chain, dayNumber(date ?? today)) && chain.days >= value)
      : areGuessed || !isAboveTotals({ kind, value }, data.progress.totals),
  );
  // A session that awaited judgement may have kept one standing, which it now crosses again.
  const isRepeat = ({ kind, value, date }: Milestone): boolean =>
    standing.some(
      each => each.kind === kind && each.value === value && (kind in REACHED || each.date === date),
    );
  const milestones = [...standing, ...crossed.filter(each => !isRepeat(each))];
  return Object.values(groupBy(milestones, milestone => milestone.kind)).flatMap(ofKind =>
    ofKind.slice(-KEPT_PER_KIND),
  );
}
