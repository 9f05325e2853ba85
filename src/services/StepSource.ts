import type { CounterTally } from '../model/session';

/** "failed" is a passing fault, such as a locked phone or a rate limit, and is tried again. */
export type StepFault = 'unavailable' | 'denied' | 'failed';
export type StepAccess = 'ready' | StepFault;

export type StepReading =
  { status: 'ready'; steps: number; tally?: CounterTally } | { status: StepFault };

export type HourlyReading =
  { status: 'ready'; hours: { from: number; steps: number }[] } | { status: StepFault };

/** Times are epoch milliseconds. No method rejects, but any may never answer. */
export interface StepSource {
  /** Never shows a prompt. */
  available(): Promise<StepAccess>;
  /** Shows the system's prompt if it is still unanswered. */
  requestAccess(): Promise<StepAccess>;
  /**
   * All steps between the two times. A hardware counter has no history, so its reading carries a
   * tally, which the caller saves and hands back with the next read of the same window.
   */
  readSteps(from: number, to: number, tally?: CounterTally): Promise<StepReading>;
}

export interface HealthStore extends StepSource {
  /** Steps in hour-long buckets that start at `from`. Empty buckets may be left out. */
  readHours(from: number, to: number): Promise<HourlyReading>;
}
