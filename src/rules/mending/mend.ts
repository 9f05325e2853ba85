import { isEqual, unionBy } from 'es-toolkit';
import * as z from 'zod/mini';
import { isWithin, LIMITS } from '../../model/limits';
import type { AppData } from '../../model/records';
import { type Session, type SessionRef, sessionSchema, type Slice } from '../../model/session';
import { holdJudgement } from '../awards/judgement';
import { type Outcome, outcome } from '../events';
import { fileSession, loadedMonth, storedSession } from '../history/ledger';
import { stopAskingIfForgotten } from '../session/controls';
import { discard, isKept, refOf } from '../session/finished';
import { rememberLabel } from '../session/labels';
import type { OutsideSteps } from '../steps/OutsideSteps';
import { fileReshared } from '../steps/reshare';
import { dateOf, type Moment } from '../time/calendar';
import { addedWalk, type WalkEntry } from './addedWalk';
import { edited, type SessionEdit } from './edit';
import { historyNear, problemWith, sessionsNear } from './problems';

/** What is left of a slice on either side of a session. */
const around = (slice: Slice, { startedAt, endedAt }: Session): Slice[] =>
  [
    { from: slice.from, to: Math.min(slice.to, startedAt) },
    { from: Math.max(slice.from, endedAt), to: slice.to },
  ]
    .filter(({ from, to }) => from < to)
    .map(({ from, to }) => {
      const steps = Math.round((slice.steps * (to - from)) / (slice.to - slice.from));
      return { ...slice, from, to, steps, counts: steps > 0 ? { health: steps } : {} };
    });

/** A deleted session gives up the time that a kept one now covers. */
const displacedBy = (session: Session, data: AppData): Session[] =>
  sessionsNear(data.months, session.date)
    .filter(other => !isKept(other))
    .filter(other => other.startedAt < session.endedAt && session.startedAt < other.endedAt)
    .map(other => ({ ...other, slices: other.slices.flatMap(slice => around(slice, session)) }));

/** A slice that the store was never asked about is taken to hold as many of its steps as it shows. */
function guessShare(slice: Slice, outside: OutsideSteps): number | undefined {
  const { health } = slice.counts;
  if (health !== undefined) return outside.takeCounted(slice, health);
  return outside.take(slice, slice.steps) || undefined;
}

/**
 * Files a session over other hours than it had. The health store's steps move between it and the
 * outside ones at once, and the next sync reads the exact shares.
 */
function fileOverNewHours(data: AppData, session: Session, today: string): AppData {
  const moved = [session, ...displacedBy(session, data)];
  const filed = fileReshared(data, moved, guessShare, today);
  if (data.settings.stepSource !== 'health') return filed;

  const rereads = unionBy(data.healthSync.rereads, moved.map(refOf), ref => ref.id);
  const due = { ...filed, healthSync: { ...data.healthSync, rereads } };
  // Holding back a session that was judged before would have it win its milestones again.
  return storedSession(data, session) ? due : holdJudgement(due, session);
}

const hoursHeld = ({ endedAt, slices }: Session): unknown[] => [
  endedAt,
  slices.map(slice => slice.counts.health),
];

/** One value that the schema refuses would make every later save fail. */
const canBeStored = (session: Session): boolean => z.safeEncode(sessionSchema, session).success;

/** A session that has a problem, or is as it was, changes nothing. */
export function fileMended(data: AppData, session: Session, now: Moment): Outcome {
  for (const month of historyNear(session.date).months) loadedMonth(data, month);
  const stored = storedSession(data, session);
  const problem = problemWith(session, { months: data.months, open: data.timer.open, now });
  if (problem || isEqual(session, stored) || !canBeStored(session)) return outcome(data);

  const keepsItsHours = stored && isEqual(hoursHeld(stored), hoursHeld(session));
  const filed = (keepsItsHours ? fileSession : fileOverNewHours)(data, session, dateOf(now));
  const labelled = session.label === stored?.label ? filed : rememberLabel(filed, session.label);
  const isOnlyLabelled = isEqual(session, { ...stored, label: session.label });
  return isOnlyLabelled ? outcome(labelled) : outcome(labelled, { kind: 'sessionMended', session });
}

export const addWalk = (data: AppData, id: string, entry: WalkEntry, now: Moment): Outcome =>
  isWithin(entry.minutes, LIMITS.walkMin)
    ? fileMended(data, addedWalk(id, entry, data.settings, now.zone), now)
    : outcome(data);

/** Saving an edit, even an empty one, answers "Did you stop earlier?". */
export function editSession(
  data: AppData,
  ref: SessionRef,
  edit: SessionEdit,
  now: Moment,
): Outcome {
  const session = storedSession(data, ref);
  if (!session || !isKept(session)) return outcome(data);
  return fileMended(stopAskingIfForgotten(data), edited(session, edit), now);
}

export function deleteSession(data: AppData, ref: SessionRef, now: Moment): AppData {
  const session = storedSession(data, ref);
  return session ? fileSession(data, discard(session), dateOf(now)) : data;
}
