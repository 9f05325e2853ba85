import type { Totals } from '../../storage/historySchemas';
import type { AppData, HistoryRequest } from '../../storage/records';
import type { Session, SessionRef } from '../../storage/sessionSchemas';
import { rewardsOf, xpGainedBy } from '../awards/sessionRewards';
import type { Badge } from '../badges/catalog';
import { unlockedBadges } from '../badges/evaluate';
import { dayOf, findSession, keptSessions } from '../history/lookup';
import { historyAround, historyBetween, totalsBetween } from '../history/periods';
import { countedRuns, isCounted } from '../streak/runs';
import { streakAsOf, streakOf } from '../streak/streak';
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

function streakDates(data: AppData, today: string): [string, string] {
  const { chain } = streakOf(data, today);
  return chain ? [dateOfDay(chain.first), dateOfDay(chain.last)] : weekUpTo(today);
}

/** The history that `cardFacts` reads. */
export function historyForCards(data: AppData, today: string, ref?: SessionRef): HistoryRequest {
  const streak = historyBetween(...streakDates(data, today));
  const others = [historyBetween(...weekUpTo(today)), historyAround(ref?.date ?? today)];
  return { ...streak, months: [streak, ...others].flatMap(request => request.months) };
}

/** The figures of all three cards. With no session given, the session card is today's latest. */
export function cardFacts(data: AppData, today: string, ref?: SessionRef): CardFacts {
  const { days, chain } = streakOf(data, today);
  const runs = countedRuns(data);
  const week = datesBetween(...weekUpTo(today)).map(date => ({
    date,
    steps: dayOf(data, date).steps,
    counted: isCounted(runs, dayNumber(date)),
  }));
  const session = ref ? findSession(data, ref) : keptSessions(data, today)[0];
  return {
    session: session
      ? {
          session,
          xp: xpGainedBy(data, session),
          streakDays: streakAsOf(data, session.date).days,
          ...rewardsOf(data, session),
        }
      : null,
    progress: {
      totalXp: data.progress.totalXp,
      streakDays: days,
      week,
      weekTotals: totalsBetween(data, ...weekUpTo(today)),
      badgesUnlocked: unlockedBadges(data.awards).length,
    },
    streak: {
      days,
      week,
      totals: totalsBetween(data, ...streakDates(data, today)),
      spansDaysOff: chain !== null && chain.last - chain.first >= days,
    },
  };
}
