import { sumBy } from 'es-toolkit';
import type { Session, Slice, StepsOrigin } from '../../model/session';
import type { OpenSession } from '../../model/timer';
import { padReadSec, padSteps, padStepsByDistance } from '../pad/stretches';
import { SECOND_MS } from '../time/calendar';
import { type ActiveRange, inActiveTime, secondsIn, spread, wholeParts } from './activeTime';
import { deskSteps } from './belt';
import { estimatedSteps, isUnderWalkingRate } from './rates';
import { sensorReadSec, sensorSteps } from './sensor';

/** Under this share of the phone's own count, the health store has yet to catch up. */
const HEALTH_CAUGHT_UP_PERCENT = 80;

/** A window of active time, with what each source counted in it. */
export type Counted = Pick<Slice, 'from' | 'to' | 'counts' | 'metres' | 'atMost'>;

/** What the sources need to know of a session. */
export type Terms = Pick<Session, 'typed' | 'stepSource' | 'isSeated' | 'isAdded' | 'strideCm'>;

interface StepSourceRow {
  /** The word that marks its steps. */
  note: 'edited' | 'fromPad' | 'estimated' | null;
  /** Its steps, not rounded, in a part of an open session. Undefined where it took no part. */
  measure?(session: OpenSession, range: ActiveRange): number | undefined;
  /** How far it has been read, if that can lag behind the clock. */
  lastReadSec?(session: OpenSession): number;
  /** Its steps in each window that the rows above it left. Without this, what it measured there. */
  claim?(windows: Counted[], terms: Terms): (number | undefined)[];
}

const lengthOf = ({ from, to }: Counted): number => to - from;

function healthStands(windows: Counted[], { stepSource, isAdded }: Terms): boolean {
  const isRead = windows.every(({ counts }) => counts.health !== undefined);
  if (stepSource !== 'health' || !isRead) return false;
  const stored = sumBy(windows, ({ counts }) => counts.health ?? 0);
  if (isAdded) return !isUnderWalkingRate(stored, sumBy(windows, lengthOf) / SECOND_MS);
  const felt = sumBy(windows, ({ counts }) => counts.desk ?? counts.sensor ?? 0);
  return stored * 100 >= felt * HEALTH_CAUGHT_UP_PERCENT;
}

/** Each part of a session takes its steps from the first row that has a count for it. */
export const STEP_SOURCES: Record<StepsOrigin, StepSourceRow> = {
  edited: {
    note: 'edited',
    claim: (windows, { typed }) =>
      typed.steps === undefined ? [] : spread(typed.steps, windows.map(lengthOf)),
  },
  pad: { note: 'fromPad', measure: padSteps, lastReadSec: padReadSec },
  padDistance: { note: 'estimated', measure: padStepsByDistance, lastReadSec: padReadSec },
  health: {
    note: null,
    claim: (windows, terms) =>
      healthStands(windows, terms) ? windows.map(({ counts }) => counts.health) : [],
  },
  desk: { note: 'estimated', measure: deskSteps },
  sensor: { note: null, measure: sensorSteps, lastReadSec: sensorReadSec },
  seated: { note: null, claim: (windows, { isSeated }) => (isSeated ? windows.map(() => 0) : []) },
  estimate: {
    note: 'estimated',
    claim: windows =>
      wholeParts(inActiveTime(windows).map(([, range]) => estimatedSteps(secondsIn(range)))),
  },
};

export const STEP_ORIGINS = Object.keys(STEP_SOURCES) as StepsOrigin[];

export const isEstimated = (origin: StepsOrigin): boolean =>
  STEP_SOURCES[origin].note === 'estimated';
