import { isEqual, isNil, mapValues, omitBy, pick, sum } from 'es-toolkit';
import type { Session, Slice } from '../../model/session';
import { recount } from '../session/finished';
import { labelOrNone } from '../session/labels';
import { type ActiveRange, cutByMinute, inActiveTime } from '../steps/activeTime';
import { MINUTE_MS, SECOND_MS } from '../time/calendar';

/** Only what the user changed. */
export interface SessionEdit {
  /** Drops what was typed or cut before, and starts again from what was measured. */
  putsBack?: boolean;
  label?: string | null;
  /** Null takes back a figure that was typed before. */
  steps?: number | null;
  distanceM?: number | null;
  /** Active minutes. They can only go down. */
  minutes?: number;
}

/** The start of a slice, up to the end of an active minute, with the steps that fell in it. */
function trimmed(slice: Slice, kept: ActiveRange, keptMs: number): Slice {
  const byMinute = slice.byMinute?.slice(0, cutByMinute(kept).length);
  const measured = sum(slice.byMinute ?? []);
  const share = measured > 0 ? sum(byMinute ?? []) / measured : keptMs / (slice.to - slice.from);
  const part = (count = 0): number => Math.round(count * share);
  return {
    ...slice,
    to: slice.from + keptMs,
    counts: mapValues(slice.counts, part),
    ...(byMinute && { byMinute }),
    ...(slice.metres !== undefined && { metres: part(slice.metres) }),
  };
}

function cutTo(session: Session, minutes: number): Session {
  const activeSec = minutes * 60;
  if (activeSec >= session.activeSec) return session;
  let leftMs = minutes * MINUTE_MS;
  const slices = inActiveTime(session.slices).flatMap(([slice, { fromSec }]) => {
    const keptMs = Math.min(leftMs, slice.to - slice.from);
    leftMs -= keptMs;
    if (keptMs === slice.to - slice.from) return slice;
    return keptMs > 0 ? trimmed(slice, { fromSec, toSec: activeSec }, keptMs) : [];
  });
  const endedAt = slices.at(-1)?.to ?? session.startedAt;
  return {
    ...session,
    uncut: session.uncut ?? pick(session, ['state', 'endedAt', 'activeSec', 'pausedSec', 'slices']),
    state: 'ended',
    endedAt,
    activeSec,
    pausedSec: Math.round((endedAt - session.startedAt) / SECOND_MS) - activeSec,
    slices,
  };
}

/** Whether anything was typed or cut, which "put back" would undo. */
export const isEdited = ({ typed, uncut }: Session): boolean =>
  uncut !== null || Object.keys(typed).length > 0;

/** The session as an edit would leave it. `problemWith` says whether it can be saved. */
export function edited(session: Session, edit: SessionEdit): Session {
  const base: Session = edit.putsBack
    ? { ...session, ...session.uncut, typed: {}, uncut: null }
    : session;
  const { steps = base.typed.steps, distanceM = base.typed.distanceM, label = base.label } = edit;
  const typed = omitBy({ steps, distanceM }, isNil) as Session['typed'];
  const changed = { ...cutTo(base, edit.minutes ?? Infinity), typed };
  const counted = isEqual(changed, session) ? session : recount(changed);
  return { ...counted, label: session.isBreak ? null : labelOrNone(label) };
}
