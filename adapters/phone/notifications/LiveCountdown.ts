import type { TimerStatus } from '../../../src/rules/session/stages';

/** The present round or break on the lock screen. */
export interface LiveCountdown {
  /** Called once, as the bundle loads. */
  register(): void;
  show(status: TimerStatus): Promise<void>;
  hide(): Promise<void>;
}
