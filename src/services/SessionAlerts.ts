import type { StoreApi } from 'zustand/vanilla';
import type { SessionType } from '../model/session';

export interface SessionAlert {
  type: SessionType;
  /** Null for End of day, which counts up to its cap. */
  plannedMin: number | null;
  /** Active time at the moment of the call. */
  activeMs: number;
  /** When it runs out or reaches the cap. Null while paused. */
  endsAt: number | null;
}

/** "check" asks the app to look at the clock: the end alert was delivered or tapped. */
export type AlertCommand = 'pause' | 'resume' | 'end' | 'check';

/**
 * A session's presence outside the app: the end alert and the live countdown. Calls take effect
 * in the order they are made, even when the caller does not wait.
 */
export interface SessionAlerts {
  /** Schedules or moves the end alert, or cancels it while paused, and shows the countdown. */
  show(alert: SessionAlert): Promise<void>;
  /** Removes the countdown and the end alert, whether pending or delivered. */
  clear(): Promise<void>;
  /**
   * The session reached zero just now. Removes the countdown, and makes sure that the user is told
   * once: by a chime and a haptic with the app open, and by the end alert otherwise.
   */
  ring(): Promise<void>;
  /** A browser plays nothing until the page has been tapped. */
  soundIsBlocked: StoreApi<boolean>;
}
