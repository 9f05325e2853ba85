import type { Records } from '../../model/records';
import type { Ending } from '../session/stages';
import { isDayOff } from '../streak/daysOff';
import { countedRuns, isCounted, markDay, withRuns } from '../streak/runs';
import { streakOf } from '../streak/streak';
import { dateOf, dateOfDay, dayNumber, type Moment } from '../time/calendar';

/** The streak ends on this date, at this length, unless the user starts a session. */
export interface StreakAtRisk {
  date: string;
  days: number;
}

/** Sessions may run out with the app closed, and unable to take a warning back. */
function datesSureToCount({ timer }: Records, endings: Ending[], zone: string): string[] {
  const ofComingSessions = endings
    .filter(({ next, nextStartsByItself }) => nextStartsByItself && next?.kind !== 'rest')
    .map(({ at }) => dateOf({ at, zone }));
  return timer.open && endings.length > 0
    ? [timer.open.date, ...ofComingSessions]
    : ofComingSessions;
}

export function streakAtRisk(
  data: Records,
  endings: Ending[],
  now: Moment,
): StreakAtRisk | undefined {
  const runs = datesSureToCount(data, endings, now.zone).reduce(
    (marked, date) => markDay(marked, dayNumber(date), true),
    countedRuns(data),
  );
  let day = dayNumber(dateOf(now));
  // With no workday at all, every day is off. Beyond the last mark, one week shows that.
  const lastDay =
    Math.max(day, runs.at(-1)?.[1] ?? day, ...data.daysOff.timeOff.map(dayNumber)) + 7;
  while (isCounted(runs, day) || isDayOff(data.daysOff, day)) {
    if (++day > lastDay) return undefined;
  }
  const date = dateOfDay(day);
  const { days } = streakOf(withRuns(data, runs), date);
  return days > 0 ? { date, days } : undefined;
}
