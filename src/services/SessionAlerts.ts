import type { StoreApi } from 'zustand/vanilla';
import type { Ending, TimerStatus } from '../rules/session/stages';

/** The actions that a notification's buttons stand for. */
export type AlertButton = 'pause' | 'resume' | 'addFive' | 'nextRound' | 'end';

/** "check" asks the app to look at the clock and the sensor: a notification has woken it. */
export type AlertCommand = AlertButton | 'check';

/**
 * The timer's presence outside the app. Calls take effect in the order they are made, even when
 * the caller does not wait. A status of null is an idle timer.
 */
export interface SessionAlerts {
  /** Sets an alert for each of these ends, in place of all that were set before. */
  schedule(endings: Ending[]): Promise<void>;
  /** An end has come. Tells the user, unless its alert has done so already. */
  ring(ending: Ending): Promise<void>;
  /** Removes the alerts that have been delivered. */
  dismiss(): Promise<void>;
  /** The countdown that the system draws, and with it the service that keeps steps counting. */
  show(status: TimerStatus | null): Promise<void>;
  /** The countdown that the app has to draw itself, as in a tab's title. Called at each tick. */
  showClock(status: TimerStatus | null, now: number): void;
  /** A browser plays nothing until the page has been tapped. */
  soundIsBlocked: StoreApi<boolean>;
}
