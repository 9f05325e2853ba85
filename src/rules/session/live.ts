import type { StepsOrigin } from '../../model/session';
import type { OpenSession } from '../../model/timer';
import { xpLines } from '../experience/xp';
import { chooseSteps, type StepsNote, stepsNoteOf } from '../steps/chooseSteps';
import { metresOf } from '../steps/distance';
import { estimatedSteps, isUnderWalkingRate } from '../steps/rates';
import { sensorStepsInLast } from '../steps/sensor';
import { countsSoFar } from '../steps/slices';
import { STEP_SOURCES } from '../steps/sources';
import { activeSec } from './clock';
import { completionSec } from './plans';

const PACE_WINDOW_SEC = 30;

/** What the session screen shows beside the clock, at one instant. */
export interface LiveFigures {
  secToBonus: number;
  steps: number;
  /** The source that is counting now. */
  stepsOrigin: StepsOrigin;
  stepsNote: StepsNote | null;
  distanceM: number;
  stepsPerMin: number;
  metresPerHour: number;
  xp: number;
  /** The sensor has felt next to nothing for a whole active minute. */
  sensorIsStill: boolean;
}

function stepsPerMinute(session: OpenSession, origin: StepsOrigin, sec: number): number {
  if (origin === 'estimate') return estimatedSteps(60);
  const { measure, lastReadSec } = STEP_SOURCES[origin];
  const toSec = lastReadSec?.(session) ?? sec;
  const window = Math.min(PACE_WINDOW_SEC, toSec);
  const steps = measure?.(session, { fromSec: toSec - window, toSec }) ?? 0;
  return window === 0 ? 0 : (steps * 60) / window;
}

export function liveFigures(session: OpenSession, at: number): LiveFigures {
  const sec = activeSec(session, at);
  // The health store is read only once the session is over.
  const terms = { ...session, stepSource: 'builtin', typed: {}, isAdded: false } as const;
  const chosen = chooseSteps(terms, countsSoFar(session, at));
  const stepsOrigin = chosen.slices.at(-1)?.origin ?? chosen.stepsOrigin;
  const pace = stepsPerMinute(session, stepsOrigin, sec);
  const lastMinute = sensorStepsInLast(session, 60);
  return {
    secToBonus: Math.max(0, completionSec(session) - sec),
    steps: chosen.steps,
    stepsOrigin,
    stepsNote: stepsNoteOf(chosen),
    distanceM: chosen.distanceM,
    stepsPerMin: Math.round(pace),
    metresPerHour: metresOf(pace * 60, session.strideCm),
    xp: xpLines({ plannedMin: session.plannedMin, activeSec: sec }, chosen.steps).total,
    sensorIsStill: lastMinute !== undefined && isUnderWalkingRate(lastMinute, 60),
  };
}
