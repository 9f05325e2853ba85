import { MINUTE_MS } from '../time/calendar';

const WALKING_STEPS_PER_MINUTE = 20;
const ESTIMATED_STEPS_PER_MINUTE = 96;

/** The fastest that a count can truly rise, and a margin for one that comes in batches. */
export interface TopRate {
  perMinute: number;
  margin: number;
}

export const TOP_STEP_RATE: TopRate = { perMinute: 250, margin: 20 };

export const mostIn = (ms: number, { perMinute, margin }: TopRate): number =>
  (Math.max(0, ms) * perMinute) / MINUTE_MS + margin;

/** Not rounded. */
export const estimatedSteps = (activeSec: number): number =>
  (activeSec * ESTIMATED_STEPS_PER_MINUTE) / 60;

export const isUnderWalkingRate = (steps: number, activeSec: number): boolean =>
  steps * 60 < WALKING_STEPS_PER_MINUTE * activeSec;
