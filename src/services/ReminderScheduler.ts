import type { Moment, TimeWindow } from '../rules/time/calendar';
import type { Settings } from '../model/settings';

export type NotificationPermission = 'granted' | 'denied' | 'unasked';

export interface ReminderSettings extends Pick<
  Settings,
  'remindersOn' | 'workStart' | 'workEnd' | 'workDays' | 'reminderIntervalMin'
> {
  now: Moment;
  /** From now to the end of the running session. No reminder falls inside it. */
  quiet: TimeWindow | null;
  /** The live streak's length while today is not counted, otherwise null. */
  streakAtRisk: number | null;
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
