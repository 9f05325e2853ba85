import type { StepsOrigin } from '../../model/session';

const WALKING_STEPS_PER_MINUTE = 20;
const ESTIMATED_STEPS_PER_MINUTE = 96;
/** Under this share of the sensor's count, the health store has yet to catch up. */
const HEALTH_CAUGHT_UP_PERCENT = 80;

/** What each counter made of a session. One that took no part is absent. */
export interface Counts {
  sensor?: number;
  health?: number;
  desk?: number;
}

export const estimatedSteps = (activeSec: number): number =>
  Math.floor((activeSec * ESTIMATED_STEPS_PER_MINUTE) / 60);

export const isUnderWalkingRate = (steps: number, activeSec: number): boolean =>
  steps * 60 < WALKING_STEPS_PER_MINUTE * activeSec;

export const isEstimated = (origin: StepsOrigin): boolean =>
  origin === 'estimate' || origin === 'desk';

export function chooseSteps(
  { sensor, health, desk }: Counts,
  activeSec: number,
): { steps: number; stepsOrigin: StepsOrigin } {
  const measured = Math.max(sensor ?? 0, health ?? 0);
  if (desk !== undefined && (measured === 0 || isUnderWalkingRate(measured, activeSec))) {
    return { steps: Math.floor(desk), stepsOrigin: 'desk' };
  }
  if (health !== undefined && health * 100 >= (sensor ?? 0) * HEALTH_CAUGHT_UP_PERCENT) {
    return { steps: health, stepsOrigin: 'health' };
  }
  if (sensor !== undefined) return { steps: Math.floor(sensor), stepsOrigin: 'sensor' };
  return { steps: estimatedSteps(activeSec), stepsOrigin: 'estimate' };
}
