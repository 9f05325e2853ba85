import type { OpenSession, StepsOrigin } from '../../model/session';
import { xpLines } from '../experience/xp';
import { beltStepsAt } from '../steps/belt';
import { chooseSteps, estimatedSteps, isUnderWalkingRate } from '../steps/chooseSteps';
import { metresOf, wholeMetres } from '../steps/distance';
import { sensorStepsAt, sensorStepsInLast } from '../steps/sensor';
import { activeSec } from './clock';
import { clockSec, completionSec, limitSec } from './plans';

const PACE_WINDOW_SEC = 30;

/** What the session screen shows at one instant. */
export interface LiveFigures {
  clockSec: number;
  fraction: number;
  secToBonus: number;
  steps: number;
  stepsOrigin: StepsOrigin;
  distanceM: number;
  stepsPerMin: number;
  metresPerHour: number;
  xp: number;
  /** The sensor has felt next to nothing for a whole active minute. */
  sensorIsStill: boolean;
}

function stepsPerMinute(session: OpenSession, origin: StepsOrigin, sec: number): number {
  if (origin === 'estimate') return estimatedSteps(60);
  // The sensor is read every few seconds, so its window ends at the last reading.
  const until = origin === 'desk' ? sec : (session.trail.at(-1)?.sec ?? 0);
  const stepsAt = origin === 'desk' ? beltStepsAt : sensorStepsAt;
  const window = Math.min(PACE_WINDOW_SEC, until);
  const steps = (stepsAt(session, until) ?? 0) - (stepsAt(session, until - window) ?? 0);
  return window === 0 ? 0 : (steps * 60) / window;
}

export function liveFigures(session: OpenSession, at: number): LiveFigures {
  const sec = activeSec(session, at);
  const effort = { plannedMin: session.plannedMin, activeSec: sec };
  const { steps, stepsOrigin } = chooseSteps(
    { sensor: sensorStepsAt(session, sec), desk: beltStepsAt(session, sec) },
    sec,
  );
  const pace = stepsPerMinute(session, stepsOrigin, sec);
  const lastMinute = sensorStepsInLast(session, 60);
  return {
    clockSec: clockSec(effort),
    fraction: sec / limitSec(session),
    secToBonus: Math.max(0, completionSec(session) - sec),
    steps,
    stepsOrigin,
    distanceM: wholeMetres([{ steps, strideCm: session.strideCm }]),
    stepsPerMin: Math.round(pace),
    metresPerHour: metresOf(pace * 60, session.strideCm),
    xp: xpLines(effort, steps).total,
    sensorIsStill: lastMinute !== undefined && isUnderWalkingRate(lastMinute, 60),
  };
}
