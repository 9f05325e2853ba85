import { isEqual } from 'es-toolkit';
import type { Mutate, StoreApi } from 'zustand/vanilla';
import type { AppData } from '../model/records';
import type { AppEvent } from '../rules/events';
import type { TimerStatus } from '../rules/session/stages';
import type { Region } from '../services/Device';
import type { NotificationPermission } from '../services/ReminderScheduler';
import type { StepAccess } from '../services/StepSource';
import type { PadState } from './padState';
import type { StorageState } from './storageState';

export interface AppState extends StorageState {
  data: AppData;
  /** Follows from the data, and keeps its identity until the timer moves to another state. */
  timerStatus: TimerStatus | null;
  /** Those of the last change that had any. */
  events: AppEvent[];
  /** The time of the last tick or action. Only live figures should select it. */
  now: number;
  today: string;
  region: Region;
  inForeground: boolean;
  /** Rises at each launch and return to the foreground, when alerts and reminders are renewed. */
  foregroundCount: number;
  sensorAccess: StepAccess | 'unknown' | 'asking';
  pad: PadState;
  notifications: NotificationPermission;
}

export type StateStore = Mutate<StoreApi<AppState>, [['zustand/subscribeWithSelector', never]]>;

/** For a subscription whose selector builds a new object each time. */
export const BY_VALUE = { equalityFn: isEqual };

export const mayHaveSensor = ({ sensorAccess }: AppState): boolean =>
  sensorAccess !== 'unavailable' && sensorAccess !== 'denied';
