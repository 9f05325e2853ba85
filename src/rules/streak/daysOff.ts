import { difference, isEqual, range } from 'es-toolkit';
import type { DaysOff } from '../../model/daysOff';
import type { Records } from '../../model/records';
import type { Settings } from '../../model/settings';
import { dateOfDay, dayNumber, weekdayOfDay } from '../time/calendar';

export function isDayOff({ log, timeOff }: DaysOff, day: number): boolean {
  const inForce = log.filter(entry => dayNumber(entry.from) <= day).at(-1);
  return inForce?.weekdays.includes(weekdayOfDay(day)) || timeOff.includes(dateOfDay(day));
}

/** Puts the settings' days off in force from today, if they are not already. */
export function logDaysOff({ settings, daysOff }: Records, today: string): DaysOff {
  const weekdays = settings.daysOff ? difference(range(7), settings.workDays) : [];
  const last = daysOff.log.at(-1) ?? { from: today, weekdays: [] };
  if (last.from <= today && isEqual(weekdays, last.weekdays)) return daysOff;
  const earlier = daysOff.log.filter(entry => entry.from < today);
  return { ...daysOff, log: [...earlier, { from: today, weekdays }] };
}

export function isEveOfDayOff({ workDays }: Settings, today: string): boolean {
  const day = dayNumber(today);
  return workDays.includes(weekdayOfDay(day)) && !workDays.includes(weekdayOfDay(day + 1));
}
