import { difference, isEqual, range } from 'es-toolkit';
import type { DaysOffLog, Settings } from '../../model/settings';
import { dayNumber, weekdayOfDay } from '../time/calendar';

export function isDayOff(log: DaysOffLog, day: number): boolean {
  const inForce = log.filter(entry => dayNumber(entry.from) <= day).at(-1);
  return inForce?.weekdays.includes(weekdayOfDay(day)) ?? false;
}

/** The log with the settings' present days off in force from today. */
export function logDaysOff(settings: Settings, today: string): DaysOffLog {
  const weekdays = settings.daysOff ? difference(range(7), settings.workDays) : [];
  if (isEqual(weekdays, settings.daysOffLog.at(-1)?.weekdays ?? [])) return settings.daysOffLog;
  return [...settings.daysOffLog.filter(entry => entry.from < today), { from: today, weekdays }];
}

export function isEveOfDayOff({ workDays }: Settings, today: string): boolean {
  const day = dayNumber(today);
  return workDays.includes(weekdayOfDay(day)) && !workDays.includes(weekdayOfDay(day + 1));
}
