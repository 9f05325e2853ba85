import { endsAt } from '../rules/session/clock';
import type { Region } from '../services/Device';
import type { NotificationPermission } from '../services/ReminderScheduler';
import type { StepAccess } from '../services/StepSource';
import type { AppData } from '../model/records';

export type Notice = 'saveFailed' | 'readFailed' | 'damaged' | 'healthUnavailable' | 'healthDenied';

export interface AppState {
  /** Nothing is written in any phase but "ready". */
  phase: 'opening' | 'onboarding' | 'ready' | 'unreadable' | 'newer' | 'closed';
  data: AppData;
  /** The time of the last tick or action. Only live figures should select it. */
  now: number;
  today: string;
  region: Region;
  inForeground: boolean;
  /** Rises at each launch and return to the foreground, when alerts and reminders are renewed. */
  foregroundCount: number;
  sensorAccess: StepAccess | 'unknown' | 'asking';
  notifications: NotificationPermission;
  /** A new object each time, so that a repeated notice shows again. */
  notice: { kind: Notice } | null;
}

export const mayHaveSensor = ({ sensorAccess }: AppState): boolean =>
  sensorAccess !== 'unavailable' && sensorAccess !== 'denied';

/** When the session runs out, or null with none running. */
export const runningUntil = ({ data: { timer } }: AppState): number | null =>
  timer.open && endsAt(timer.open);
