/** When the streak has something to tell or ask the user. */
import type { Records } from '../../model/records';
import type { Session } from '../../model/session';
import { countsAsCompleted } from '../session/plans';
import { dayNumber, weekdayOfDay } from '../time/calendar';
import { isDayOff } from './daysOff';
import { gapOf } from './gap';
import { lacksSession, streakOf } from './streak';

/** On the last workday before a day that would end a live streak, until the user has answered. */
export function isDaysOffOfferDue(data: Records, today: string): boolean {
  const { daysOff, daysOffAnswered, workDays } = data.settings;
  const worksIn = (days: number): boolean =>
    workDays.includes(weekdayOfDay(dayNumber(today) + days));
  return (
    !daysOff && !daysOffAnswered && worksIn(0) && !worksIn(1) && streakOf(data, today).days > 0
  );
}

/** The past date that is missed unless the open session, which started on it, is completed. */
export function dateAtStake(data: Records, today: string): string | null {
  const date = data.timer.open?.date;
  return date && date < today && lacksSession(data, dayNumber(date)) ? date : null;
}

/** The past date that these sessions counted for, if they have left today's flame grey. */
export function earlierDateCounted(
  data: Records,
  sessions: Session[],
  today: string,
): string | null {
  const date = sessions.findLast(countsAsCompleted)?.date;
  return date && date < today && !streakOf(data, today).todayCounts ? date : null;
}

export type Advice = 'underWay' | 'dayOff' | 'atRisk' | 'again' | 'begin';

/** What to say about today, while it is not counted. */
export function adviceFor(data: Records, today: string): Advice | null {
  const { days, best, todayCounts } = streakOf(data, today);
  if (todayCounts || dateAtStake(data, today)) return null;
  if (data.timer.open?.date === today) return 'underWay';
  if (days > 0) return isDayOff(data.daysOff, dayNumber(today)) ? 'dayOff' : 'atRisk';
  if (gapOf(data, today)) return null;
  return best > 0 ? 'again' : 'begin';
}
