import { pick, uniq } from 'es-toolkit';
import type { OpenSession, Session, Slice } from '../../model/session';
import type { StepSourceName } from '../../model/settings';
import { xpLines } from '../experience/xp';
import { chooseSteps } from '../steps/chooseSteps';
import { wholeMetres } from '../steps/distance';
import { countsOf, slicesOf } from '../steps/slices';
import { activeSec, pause, pausedSecUntil } from './clock';
import { limitSec } from './plans';

const MAX_STEPS_PER_MINUTE = 250;

type Tally = Pick<Session, 'steps' | 'stepsOrigin'>;
type Untallied = Omit<Session, keyof Tally | 'distanceM' | 'xpAwarded'>;

const withSteps = (session: Untallied, tally: Tally): Session => ({
  ...session,
  ...tally,
  distanceM: wholeMetres([{ steps: tally.steps, strideCm: session.strideCm }]),
  xpAwarded: xpLines(session, tally.steps).total,
});

const tallied = (session: Untallied): Session =>
  withSteps(session, chooseSteps(countsOf(session), session.activeSec));

export const isKept = (session: Session): boolean => session.state !== 'discarded';

export function finish(open: OpenSession, endedAt: number, stepSource: StepSourceName): Session {
  const seconds = activeSec(open, endedAt);
  return tallied({
    ...pick(open, ['id', 'date', 'type', 'plannedMin', 'isBreak', 'startedAt', 'zone', 'strideCm']),
    state: seconds >= limitSec(open) ? 'completed' : 'ended',
    endedAt,
    activeSec: seconds,
    pausedSec: Math.round(pausedSecUntil(open, endedAt)),
    stepSource,
    slices: slicesOf(pause(open, endedAt)),
  });
}

/** Takes in a later count from the sensor or the health store. A correction outranks both. */
export function recount(session: Session, counted: (slice: Slice) => Partial<Slice>): Session {
  const slices = session.slices.map(slice => ({ ...slice, ...counted(slice) }));
  const isFixed = !isKept(session) || session.stepsOrigin === 'edited';
  return isFixed ? { ...session, slices } : tallied({ ...session, slices });
}

export const correctionLimit = (session: Pick<Session, 'activeSec'>): number =>
  Math.floor((session.activeSec * MAX_STEPS_PER_MINUTE) / 60);

export const correct = (session: Session, steps: number): Session =>
  isKept(session) && steps <= correctionLimit(session)
    ? withSteps(session, { steps, stepsOrigin: 'edited' })
    : session;

/** Only its windows remain, so that the health store's steps inside them earn no XP. */
export const discard = (session: Session): Session => ({
  ...session,
  state: 'discarded',
  steps: 0,
  distanceM: 0,
  xpAwarded: 0,
  slices: session.slices.map(slice => pick(slice, ['from', 'to', 'date', 'hour', 'health'])),
});

/** The date it belongs to, and any other on which some of its steps were walked. */
export const datesTouched = (session: Session): string[] =>
  uniq([session.date, ...session.slices.map(slice => slice.date)]);
