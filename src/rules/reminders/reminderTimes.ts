import { pick } from 'es-toolkit';
import type { Records } from '../../model/records';
import type { Settings } from '../../model/settings';
import type { TimerStatus } from '../session/stages';

const SETTINGS = [
  'remindersOn',
  'workStart',
  'workEnd',
  'workDays',
  'reminderIntervalMin',
] as const;

/** All that decides when reminders fall. */
export interface ReminderTimes extends Pick<Settings, (typeof SETTINGS)[number]> {
  timeOff: string[];
  /** The last end that the timer reaches by itself. No reminder comes until after it. */
  quietUntil: number | null;
}

export const reminderTimes = (
  { settings, daysOff }: Pick<Records, 'settings' | 'daysOff'>,
  status: TimerStatus | null,
): ReminderTimes => ({
  ...pick(settings, SETTINGS),
  timeOff: daysOff.timeOff,
  quietUntil: status?.endings.at(-1)?.at ?? null,
});
