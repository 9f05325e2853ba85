import { compact, isEqual, unionBy, uniq } from 'es-toolkit';
import { isWithin, LIMITS } from '../../model/limits';
import type { AppData } from '../../model/records';
import type { Session, SessionRef, Slice } from '../../model/session';
import { holdJudgement } from '../awards/judgement';
import { type Outcome, outcome } from '../events';
import { fileHistory, fileSession, loadedMonth, storedSession } from '../history/ledger';
import { dayOf } from '../history/lookup';
import { stopAskingIfForgotten } from '../session/controls';
import { datesTouched, discard, isKept, refOf, withHealthCounts } from '../session/finished';
import { rememberLabel } from '../session/labels';
import { OutsideSteps } from '../steps/OutsideSteps';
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

/**
 * Files a session over other hours than it had. The health store's steps move between it and the
 * outside ones at once, so that none counts twice, and the next sync reads the exact shares.
 */
function fileOverNewHours(data: AppData, session: Session, today: string): AppData {
  const moved = [session, ...displacedBy(session, data)];
  const before = compact(moved.map(each => storedSession(data, each)));
  const days = uniq([...before, ...moved].flatMap(datesTouched)).map(date => dayOf(data, date));
  const outside = new Map(days.map(day => [day.date, new OutsideSteps(day.outside)]));

  for (const slice of before.flatMap(each => each.slices)) {
    outside.get(slice.date)?.add(slice, slice.counts.health ?? 0);
  }
  const sessions = moved.map(each =>
    withHealthCounts(each, slice => {
      // No outside step comes from after the last sync.
      const guess = slice.from < data.healthSync.syncedTo ? slice.steps : 0;
      const taken = outside.get(slice.date)?.take(slice, slice.counts.health ?? guess);
      return slice.counts.health === undefined ? taken || undefined : taken;
    }),
  );
  const changedDays = days.map(day => ({ ...day, outside: outside.get(day.date)?.hours ?? [] }));
  const filed = fileHistory(data, { sessions, days: changedDays }, today);
  if (data.settings.stepSource !== 'health') return filed;

  const rereads = unionBy(data.healthSync.rereads, moved.map(refOf), ref => ref.id);
  return holdJudgement({ ...filed, healthSync: { ...data.healthSync, rereads } }, session);
}

/** A session that has a problem, or is as it was, changes nothing. */
export function fileMended(data: AppData, session: Session, now: Moment): Outcome {
  for (const month of historyNear(session.date).months) loadedMonth(data, month);
  const stored = storedSession(data, session);
  const surroundings = { months: data.months, open: data.timer.open, now };
  if (isEqual(session, stored) || problemWith(session, surroundings)) return outcome(data);

  const file = session.endedAt === stored?.endedAt ? fileSession : fileOverNewHours;
  const filed = file(data, session, dateOf(now));
  const labelled = session.label === stored?.label ? filed : rememberLabel(filed, session.label);
  return outcome(labelled, { kind: 'sessionMended', session });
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
