import type { SessionAlert } from '../../../src/services/SessionAlerts';

/** The open session on the lock screen. */
export interface LiveCountdown {
  /** Called once, as the bundle loads. */
  register(): void;
  show(alert: SessionAlert): Promise<void>;
  hide(): Promise<void>;
}
