import type { ReminderTimes } from '../rules/reminders/reminderTimes';
import type { StreakAtRisk } from '../rules/reminders/streakAtRisk';
import type { Moment } from '../rules/time/calendar';

export type NotificationPermission = 'granted' | 'denied' | 'unasked';

export interface ReminderSettings extends ReminderTimes {
  now: Moment;
  /** A block of several rounds is under way, and its alerts need room. */
  inBlock?: boolean;
  streakAtRisk?: StreakAtRisk;
}

/** Calls take effect in the order they are made, even when the caller does not wait. */
export interface ReminderScheduler {
  /** Replaces every scheduled reminder. */
  scheduleWindow(settings: ReminderSettings): Promise<void>;
  /** Cancels reminders only, never a session's end alert. */
  cancelAll(): Promise<void>;
  permissionState(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
}
