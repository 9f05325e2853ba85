import { partition, uniqBy } from 'es-toolkit';
import type { ReminderSettings } from '../../services/ReminderScheduler';
import { wallClock } from '../time/calendar';
import { upcomingReminders, type Reminder } from './upcomingReminders';

export interface PlannedReminder extends Reminder {
  repeatsWeekly: boolean;
}

/** iOS keeps 64 pending notifications, and a session's end alert must always find room. */
const IOS_REMINDER_LIMIT = 55;

function oncePerSlot(upcoming: Reminder[], latestRepeatStart: number): PlannedReminder[] {
  const [plain, warnings] = partition(upcoming, ({ streakDays }) => streakDays === null);
  return [...warnings, ...uniqBy(plain, ({ slot }) => slot)].map(reminder => ({
    ...reminder,
    repeatsWeekly: reminder.streakDays === null && reminder.at <= latestRepeatStart,
  }));
}

/** Weekly repeats, since after a reboot Android fires every missed one-off at once. */
export const androidReminderPlan = (settings: ReminderSettings): PlannedReminder[] =>
  oncePerSlot(upcomingReminders(settings), Infinity);

/** Weekly repeats where a week's worth fits, and otherwise the next ones. */
export function iosReminderPlan(settings: ReminderSettings): PlannedReminder[] {
  const upcoming = upcomingReminders(settings);
  // An iOS repeat has a weekday and a time but no start date, so it cannot skip this week.
  const weekly = oncePerSlot(upcoming, wallClock(settings.now).plus({ weeks: 1 }).toMillis());
  if (weekly.length <= IOS_REMINDER_LIMIT) return weekly;
  return upcoming
    .slice(0, IOS_REMINDER_LIMIT)
    .map(reminder => ({ ...reminder, repeatsWeekly: false }));
}
