import { sumBy } from 'es-toolkit';
import type { Totals } from '../../model/history';
import type { HistoryRequest, Records } from '../../model/records';
import type { Session } from '../../model/session';
import { xpGainedBy } from '../experience/sessionXp';
import { walksIn, walksOf } from '../history/day';
import { dayOf, keptSessions, monthAt } from '../history/lookup';
import { historyBetween } from '../history/periods';
import { NO_TOTALS, sumTotals, swapPart, totalsOfDays } from '../history/totals';
import { dayNumber, monthOf } from '../time/calendar';

/** Lifetime figures, which give a place on the journey and a level. */
export type Standing = Pick<Totals, 'distanceM' | 'xp'>;

const isBeforeHistory = ({ progress }: Records, date: string): boolean =>
  progress.firstDate === null || date < progress.firstDate;

/** The end of the history from which fewer years lead to a date. */
function nearerEnd({ progress }: Records, date: string, today: string): string {
  const first = progress.firstDate ?? today;
  return 2 * dayNumber(date) < dayNumber(first) + dayNumber(today) ? first : today;
}

/** What `lifetimeUpTo` reads. */
export function historyUpTo(data: Records, date: string, today: string): HistoryRequest {
  if (isBeforeHistory(data, date)) return { months: [] };
  const end = nearerEnd(data, date, today);
  const { years } = end < date ? historyBetween(end, date) : historyBetween(date, end);
  return { months: [monthOf(date)], years };
}

/** The lifetime totals as they stood at the end of a date. */
export function lifetimeUpTo(data: Records, date: string, today: string): Totals {
  if (isBeforeHistory(data, date)) return NO_TOTALS;
  const totalsOf = (includes: (dateOrMonth: string) => boolean): Totals =>
    sumTotals([
      totalsOfDays(monthAt(data, date), includes),
      ...Object.values(data.years)
        .flatMap(year => Object.entries(year))
        .filter(([month]) => month !== monthOf(date) && includes(month))
        .map(([, digest]) => digest.totals),
    ]);
  if (nearerEnd(data, date, today) !== today) return totalsOf(each => each <= date);
  const since = totalsOf(each => each > date);
  return swapPart(data.progress.totals, since, NO_TOTALS);
}

export function standingAfter(data: Records, session: Session, today: string): Standing {
  const { date, endedAt } = session;
  const { distanceM, xp } = lifetimeUpTo(data, date, today);
  const walks = walksOf(dayOf(data, date), monthAt(data, date).sessions);
  const laterM = sumBy(walks, walk => (walk.from >= endedAt ? walk.metres : 0));
  const pastMidnightM = sumBy(walksIn(session), walk => (walk.date > date ? walk.metres : 0));
  const laterSessions = keptSessions(data, date).filter(each => each.startedAt >= endedAt);
  return {
    distanceM: Math.max(0, Math.round(distanceM - laterM + pastMidnightM)),
    xp: xp - sumBy(laterSessions, each => xpGainedBy(data, each)),
  };
}
