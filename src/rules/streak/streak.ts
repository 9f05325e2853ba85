import { maxBy, sumBy } from 'es-toolkit';
import type { DaysOff } from '../../model/daysOff';
import type { Run } from '../../model/history';
import type { Records } from '../../model/records';
import { dayNumber } from '../time/calendar';
import { isDayOff } from './daysOff';
import { countedRuns, isCounted, markDay, withRuns } from './runs';

/** Zones lie up to 26 hours apart, so flying west can put a counted date two days ahead. */
const DATE_LINE_DAYS = 2;

/** Counted days with nothing between them but days off. */
export interface Chain {
  first: number;
  last: number;
  days: number;
}

export interface Streak {
  days: number;
  chain: Chain | null;
  todayCounts: boolean;
  best: number;
  daysCounted: number;
}

/** The last day before this one that needed a session. */
function lastDayDue(daysOff: DaysOff, before: number): number {
  let day = before - 1;
  while (isDayOff(daysOff, day)) day--;
  return day;
}

function withRunsLinked(earlier: Chain[], runs: Run[], daysOff: DaysOff): Chain[] {
  const chains = earlier.slice();
  for (const [first, last] of runs) {
    const days = last - first + 1;
    const previous = chains.at(-1);
    if (previous && previous.last >= lastDayDue(daysOff, first)) {
      chains[chains.length - 1] = { first: previous.first, last, days: previous.days + days };
    } else {
      chains.push({ first, last, days });
    }
  }
  return chains;
}

const pastChains = new WeakMap<Run[], { daysOff: DaysOff; chains: Chain[] }>();

/** Oldest first. The old runs seldom change, so only the few recent ones are linked each time. */
export function chainsOf({ pastRuns, progress, daysOff }: Records): Chain[] {
  let past = pastChains.get(pastRuns);
  if (past?.daysOff !== daysOff) {
    past = { daysOff, chains: withRunsLinked([], pastRuns, daysOff) };
    pastChains.set(pastRuns, past);
  }
  return withRunsLinked(past.chains, progress.recentRuns, daysOff);
}

/** Today, or the earlier day that an open session started on and can still make count. */
export const firstUndecidedDay = ({ timer }: Records, today: string): number =>
  Math.min(dayNumber(today), dayNumber(timer.open?.date ?? today));

const longest = (chains: Chain[]): Chain | null => maxBy(chains, chain => chain.days) ?? null;

export function streakOf(data: Records, date: string): Streak {
  const chains = chainsOf(data);
  const today = dayNumber(date);
  const mustReach = lastDayDue(data.daysOff, firstUndecidedDay(data, date));
  const chain = longest(
    chains.filter(({ first, last }) => last >= mustReach && first <= today + DATE_LINE_DAYS),
  );
  return {
    days: chain?.days ?? 0,
    chain,
    todayCounts: isCounted(countedRuns(data), today),
    best: longest(chains)?.days ?? 0,
    daysCounted: sumBy(chains, each => each.days),
  };
}

/** Whether a day breaks a streak if it stays as it is. */
export const lacksSession = (data: Records, day: number): boolean =>
  !isDayOff(data.daysOff, day) && !isCounted(countedRuns(data), day);

/** What one completed session today would make the streak. */
export const streakIfCounted = (data: Records, today: string): number =>
  streakOf(withRuns(data, markDay(countedRuns(data), dayNumber(today), true)), today).days;
