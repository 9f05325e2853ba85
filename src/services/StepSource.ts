import type { Tally } from '../model/timer';

/** "failed" is a passing fault, such as a locked phone or a rate limit, and is tried again. */
export type StepFault = 'unavailable' | 'denied' | 'failed';
export type StepAccess = 'ready' | StepFault;

export type StepReading = { status: 'ready'; steps: number } | { status: StepFault };

/** A hardware counter has no history, so it answers any question with its present count. */
export type SensorReading = StepReading | { status: 'ready'; tally: Tally };

export type HourlyReading =
  { status: 'ready'; hours: { from: number; steps: number }[] } | { status: StepFault };

/** Times are epoch milliseconds. No method rejects, but any may never answer. */
export interface StepSource<Reading = SensorReading> {
  /** Never shows a prompt. */
  available(): Promise<StepAccess>;
  /** Shows the system's prompt if it is still unanswered. */
  requestAccess(): Promise<StepAccess>;
  /** All steps between the two times. */
  readSteps(from: number, to: number): Promise<Reading>;
}

export interface HealthStore extends StepSource<StepReading> {
  /** Steps in hour-long buckets that start at `from`. Empty buckets may be left out. */
  readHours(from: number, to: number): Promise<HourlyReading>;
}
