import { range } from 'es-toolkit';
import { MENDABLE_DAYS } from '../../model/limits';
import type { AppData, Records } from '../../model/records';
import type { Outcome } from '../events';
import { dateOfDay, dayNumber } from '../time/calendar';
import { chainsOf, firstUndecidedDay, lacksSession } from './streak';
import { withDaysOff, withTimeOff } from './timeOff';

const FEWEST_DAYS_WORTH_ASKING = 2;

/** The missed days that part the present from an earlier streak, while they can still be mended. */
export interface Gap {
  dates: [string, ...string[]];
  /** The length of the streak behind it. */
  streakDays: number;
}

/** The gap that the streak's sheet asks about, if there is one. */
export function gapOf(data: Records, today: string): Gap | null {
  const oldestMendable = dayNumber(today) - MENDABLE_DAYS;
  const isMissed = (day: number): boolean => lacksSession(data, day);
  const missed = range(oldestMendable, firstUndecidedDay(data, today)).filter(isMissed);
  const lastMissed = missed.at(-1);
  if (lastMissed === undefined) return null;

  const earlier = chainsOf(data).findLast(
    ({ last, days }) => last < lastMissed && days >= FEWEST_DAYS_WORTH_ASKING,
  );
  if (!earlier || range(earlier.last, oldestMendable).some(isMissed)) return null;

  const [first, ...later] = missed.filter(day => day > earlier.last).map(dateOfDay);
  return first && first > (data.daysOff.dismissedUpTo ?? '')
    ? { dates: [first, ...later], streakDays: earlier.days }
    : null;
}

export const markGapOff = (data: AppData, today: string): Outcome =>
  withTimeOff(data, gapOf(data, today)?.dates ?? [], true);

export function dismissGap(data: AppData, today: string): AppData {
  const dismissedUpTo = gapOf(data, today)?.dates.at(-1);
  return dismissedUpTo ? withDaysOff(data, { dismissedUpTo }) : data;
}
