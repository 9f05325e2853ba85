import { difference, isEqual, range } from 'es-toolkit';
import type { DaysOff } from '../../model/daysOff';
import type { Records } from '../../model/records';
import { dayNumber, weekdayOfDay } from '../time/calendar';

interface ByDayNumber {
  newestFirst: { from: number; weekdays: number[] }[];
  timeOff: Set<number>;
}

const parsed = new WeakMap<DaysOff, ByDayNumber>();

/** A record's dates are parsed once, since a long streak asks about each of its gaps. */
function byDayNumber(daysOff: DaysOff): ByDayNumber {
  const known = parsed.get(daysOff);
  if (known) return known;
  const numbered = {
    newestFirst: daysOff.log.map(entry => ({ ...entry, from: dayNumber(entry.from) })).reverse(),
    timeOff: new Set(daysOff.timeOff.map(dayNumber)),
  };
  parsed.set(daysOff, numbered);
  return numbered;
}

export const isTimeOff = (daysOff: DaysOff, day: number): boolean =>
  byDayNumber(daysOff).timeOff.has(day);

/** Whether a day needs no session: it is a weekly day off, or marked as time off. */
export function isDayOff(daysOff: DaysOff, day: number): boolean {
  const inForce = byDayNumber(daysOff).newestFirst.find(entry => entry.from <= day);
  return inForce?.weekdays.includes(weekdayOfDay(day)) || isTimeOff(daysOff, day);
}

/** Puts the settings' days off in force from today, if they are not already. */
export function logDaysOff({ settings, daysOff }: Records, today: string): DaysOff {
  const weekdays = settings.daysOff ? difference(range(7), settings.workDays) : [];
  const last = daysOff.log.at(-1) ?? { from: today, weekdays: [] };
  if (last.from <= today && isEqual(weekdays, last.weekdays)) return daysOff;
  const earlier = daysOff.log.filter(entry => entry.from < today);
  return { ...daysOff, log: [...earlier, { from: today, weekdays }] };
}
