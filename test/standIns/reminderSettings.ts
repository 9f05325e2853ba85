import { DateTime } from 'luxon';
import { type Reminder, upcomingReminders } from '../../src/rules/reminders/upcomingReminders';
import { DAY_MS } from '../../src/rules/time/calendar';
import type { ReminderSettings } from '../../src/services/ReminderScheduler';

const zone = 'Europe/Oslo';

/** "10:00" is on Monday 4 January 2027. Any other day is written in full: "2027-01-05T10:00". */
export const instantOf = (time: string): number =>
  DateTime.fromISO(time.includes('T') ? time : `2027-01-04T${time}`, { zone }).toMillis();

/** Such as "Mon 4 10:00". */
export const dayAndTime = (at: number): string =>
  DateTime.fromMillis(at, { zone, locale: 'en' }).toFormat('ccc d HH:mm');

export const reminderSettingsAt = (
  time: string,
  changes: Partial<ReminderSettings> = {},
): ReminderSettings => ({
  remindersOn: true,
  workStart: '09:00',
  workEnd: '17:00',
  workDays: [1, 2, 3, 4, 5],
  reminderIntervalMin: 60,
  now: { at: instantOf(time), zone },
  timeOff: [],
  quietUntil: null,
  ...changes,
});

export const runningUntil = (time: string) => ({ quietUntil: instantOf(time) });

export const atRiskOnMonday = (days: number) => ({ streakAtRisk: { date: '2027-01-04', days } });

export function twoWeeksOfReminders(settings: ReminderSettings): Reminder[] {
  const reminders = [];
  for (const reminder of upcomingReminders(settings)) {
    if (reminder.at > settings.now.at + 14 * DAY_MS) break;
    reminders.push(reminder);
  }
  return reminders;
}

export const HALF_HOURLY_ALL_WEEK = { reminderIntervalMin: 30, workDays: [0, 1, 2, 3, 4, 5, 6] };
