import { pick, uniq } from 'es-toolkit';
import * as z from 'zod/mini';
import { type Session, sessionBasics, type SessionRef, type Slice } from '../../model/session';
import type { StepSourceName } from '../../model/settings';
import type { OpenSession } from '../../model/timer';
import { xpLines } from '../experience/xp';
import { chooseSteps } from '../steps/chooseSteps';
import { type MeasuredSlice, slicesOf } from '../steps/slices';
import type { TimeWindow } from '../time/calendar';
import { activeSec, pausedSecUntil } from './clock';
import { limitSec } from './plans';

const BASICS = z.keyof(sessionBasics).options;

type Uncounted = Omit<Session, 'slices' | 'stepsOrigin' | 'steps' | 'distanceM' | 'xpAwarded'> & {
  slices: MeasuredSlice[];
};

export const refOf = ({ id, date }: SessionRef): SessionRef => ({ id, date });

export const isKept = (session: Pick<Session, 'state'>): boolean => session.state !== 'discarded';

/** It ran on to the 4-hour cap, perhaps with nobody there. */
export const mayBeForgotten = (session: Session): boolean =>
  session.plannedMin === null && session.state === 'completed';

export const focusSecOf = (session: Session): number => (session.isBreak ? 0 : session.activeSec);

/** Steps that the health store holds were walked, whatever became of the session. */
const healthOnly = (slice: MeasuredSlice): Slice => ({
  ...pick(slice, ['from', 'to', 'date', 'hour']),
  counts: pick(slice.counts, ['health']),
  origin: 'health',
  steps: slice.counts.health ?? 0,
});

/** Works out a session's steps, distance and XP from what was typed and what its slices hold. */
export function recount(session: Uncounted): Session {
  if (!isKept(session)) {
    const slices = session.slices.map(healthOnly);
    return { ...session, slices, stepsOrigin: 'health', steps: 0, distanceM: 0, xpAwarded: 0 };
  }
  const chosen = chooseSteps(session, session.slices);
  return { ...session, ...chosen, xpAwarded: xpLines(session, chosen.steps).total };
}

/** What the health store gave a session for just this window. */
export const healthCountIn = ({ slices }: Session, { from, to }: TimeWindow): number | undefined =>
  slices.find(slice => slice.from === from && slice.to === to)?.counts.health;

/** Takes in the health store's counts, for the slices that it gives one for. */
export const withHealthCounts = (
  session: Session,
  countOf: (slice: Slice) => number | undefined,
): Session =>
  recount({
    ...session,
    slices: session.slices.map(slice => {
      const health = countOf(slice);
      return health === undefined ? slice : { ...slice, counts: { ...slice.counts, health } };
    }),
  });

export function finish(open: OpenSession, endedAt: number, stepSource: StepSourceName): Session {
  const seconds = activeSec(open, endedAt);
  return recount({
    ...pick(open, BASICS),
    state: seconds >= limitSec(open) ? 'completed' : 'ended',
    endedAt,
    activeSec: seconds,
    pausedSec: Math.round(pausedSecUntil(open, endedAt)),
    isAdded: false,
    stepSource,
    typed: {},
    uncut: null,
    slices: slicesOf(open, endedAt),
  });
}

/** Only its windows remain, so that the health store's steps inside them earn no XP. */
export const discard = (session: Session): Session =>
  recount({ ...session, state: 'discarded', label: null, typed: {}, uncut: null });

/** The date it belongs to, and any other on which some of its steps were walked. */
export const datesTouched = (session: Session): string[] =>
  uniq([session.date, ...session.slices.map(slice => slice.date)]);
