import type { Totals } from '../../model/history';
import type { Records, HistoryRequest } from '../../model/records';
import type { Session, SessionRef } from '../../model/session';
import { rewardsOf } from '../awards/rewards';
import { xpGainedBy } from '../experience/sessionXp';
import type { Badge } from '../badges/catalog';
import { unlockedBadges } from '../badges/evaluate';
import { dayOf, findSession, keptSessions } from '../history/lookup';
import { historyAround, historyBetween, totalsBetween } from '../history/periods';
import { countedRuns, isCounted } from '../streak/runs';
import { type Chain, streakAsOf, streakOf } from '../streak/streak';
import { addDays, dateOfDay, datesBetween, dayNumber } from '../time/calendar';

export interface WeekDay {
  date: string;
  steps: number;
  counted: boolean;
}

export interface SessionFacts {
  session: Session;
  xp: number;
  /** The streak as it stood on the session's day. */
  streakDays: number;
  level: number | null;
  badges: Badge[];
}

export interface ProgressFacts {
  totalXp: number;
  streakDays: number;
  week: WeekDay[];
  weekTotals: Totals;
  badgesUnlocked: number;
}

export interface StreakFacts {
  days: number;
  week: WeekDay[];
  /** Over the streak's days, or over the week when there is no streak. */
  totals: Totals;
  /** The streak runs across days off, whose steps are in its totals too. */
  spansDaysOff: boolean;
}

export interface CardFacts {
  session: SessionFacts | null;
  progress: ProgressFacts;
  streak: StreakFacts;
}

export type CardKind = keyof CardFacts;

const weekUpTo = (today: string): [string, string] => [addDays(today, -6), today];

const datesOf = ({ first, last }: Chain): [string, string] => [dateOfDay(first), dateOfDay(last)];

/** The history that `cardFacts` reads. */
export function historyForCards(data: Records, today: string, ref?: SessionRef): HistoryRequest {
  const { chain } = streakOf(data, today);
  const streak = historyBetween(...(chain ? datesOf(chain) : weekUpTo(today)));
  const others = [historyBetween(...weekUpTo(today)), historyAround(ref?.date ?? today)];
  return { ...streak, months: [streak, ...others].flatMap(request => request.months) };
}

/** The figures of all three cards. With no session given, the session card is today's latest. */
export function cardFacts(data: Records, today: string, ref?: SessionRef): CardFacts {
  const { days, chain } = streakOf(data, today);
  const runs = countedRuns(data);
  const week = datesBetween(...weekUpTo(today)).map(date => ({
    date,
    steps: dayOf(data, date).steps,
    counted: isCounted(runs, dayNumber(date)),
  }));
  const weekTotals = totalsBetween(data, ...weekUpTo(today));
  const session = ref ? findSession(data, ref) : keptSessions(data, today)[0];
  const won = rewardsOf(data, session ? [session] : []);
  return {
    session: session
      ? {
          session,
          xp: xpGainedBy(data, session),
          streakDays: streakAsOf(data, session.date).days,
          level: won.flatMap(each => (each.kind === 'level' ? each.value : [])).at(-1) ?? null,
          badges: won.flatMap(each => (each.kind === 'badge' ? each.badge : [])),
        }
      : null,
    progress: {
      totalXp: data.progress.totalXp,
      streakDays: days,
      week,
      weekTotals,
      badgesUnlocked: unlockedBadges(data.awards).length,
    },
    streak: {
      days,
      week,
      totals: chain ? totalsBetween(data, ...datesOf(chain)) : weekTotals,
      spansDaysOff: chain !== null && chain.last - chain.first >= days,
    },
  };
}
