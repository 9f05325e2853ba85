/** Keeps a session's log of what its pad counted. */
import { pick } from 'es-toolkit';
import type { PadLog, PadStretch } from '../../model/pad';
import type { OpenSession } from '../../model/timer';
import { secondsIn } from '../steps/activeTime';
import { SECOND_MS } from '../time/calendar';
import {
  activeMsAt,
  COUNTERS,
  countersIn,
  ON_TIME_MS,
  type PadFrame,
  type PadSession,
  riseAcrossGap,
  riseUpTo,
} from './rise';
import { continues, GAP_SEC } from './stretches';

const activeSecAt = (session: OpenSession, at: number): number =>
  Math.floor(activeMsAt(session, at) / SECOND_MS);

const hasOnlySpeed = ({ steps, metres }: PadFrame): boolean => steps === undefined && !metres;

const plus = (a?: number, b?: number): number | undefined => (b === undefined ? a : (a ?? 0) + b);

/** Keeps the seconds that the pace is read from, and one stretch for each minute before them. */
function compacted(stretches: PadStretch[], nowSec: number): PadStretch[] {
  const minuteOf = ({ fromSec }: PadStretch): number => Math.floor(fromSec / 60);
  const belongTogether = (earlier: PadStretch, later: PadStretch): boolean =>
    secondsIn(earlier) === 0 ||
    secondsIn(later) === 0 ||
    (later.toSec <= nowSec - GAP_SEC && minuteOf(earlier) === minuteOf(later));
  const kept: PadStretch[] = [];
  for (const later of stretches) {
    const earlier = kept.at(-1);
    if (earlier && continues(earlier, later) && belongTogether(earlier, later)) {
      const [steps, metres] = COUNTERS.map(name => plus(earlier[name], later[name]));
      kept.splice(-1, 1, { ...earlier, toSec: later.toSec, steps, metres });
    } else kept.push(later);
  }
  return kept;
}

/** The log that goes on from a frame. Its last stretch marks the pad as counting. */
function logUpTo(session: OpenSession, frame: PadFrame, stretches: PadStretch[]): PadLog {
  const isBySpeed = hasOnlySpeed(frame) && session.pad?.isBySpeed !== false;
  const toSec = activeSecAt(session, frame.at);
  // A phone needs a few seconds to connect, and they must not be filled with a guess.
  const isFromStart = !session.pad && activeMsAt(session, frame.at) <= ON_TIME_MS;
  const figures = isBySpeed ? ['metres'] : countersIn(frame);
  const nothingYet = Object.fromEntries(figures.map(name => [name, 0]));
  const counting = { fromSec: isFromStart ? 0 : toSec, toSec, ...nothingYet, isLimit: false };
  return {
    stretches: compacted([...stretches, counting], toSec),
    lastFrame: pick(frame, ['at', ...COUNTERS]),
    isCutOff: false,
    isBySpeed,
  };
}

/** Once the distance moves, it replaces what was worked out from the speed. */
function leavingSpeed(pad: PadLog, frame: PadFrame): PadLog {
  if (!pad.isBySpeed || hasOnlySpeed(frame)) return pad;
  const stretches = pad.stretches.map(stretch => ({ ...stretch, metres: 0 }));
  return { ...pad, isBySpeed: false, ...(pad.lastFrame.metres === 0 && { stretches }) };
}

/** `stepsElsewhere` are those that earlier sessions took, from any source, since the last frame. */
export function recordFrame(open: OpenSession, frame: PadFrame, stepsElsewhere = 0): PadSession {
  if (!open.pad) return { ...open, pad: logUpTo(open, frame, []) };
  const session = { ...open, pad: leavingSpeed(open.pad, frame) };
  const { lastFrame, isCutOff, stretches } = session.pad;
  const isPartial = countersIn(lastFrame).some(name => frame[name] === undefined);
  if (isPartial || frame.at < lastFrame.at) return session;

  const isGap = isCutOff || frame.at - lastFrame.at >= GAP_SEC * SECOND_MS;
  const rise = isGap ? riseAcrossGap(session, frame, stepsElsewhere) : riseUpTo(session, frame);
  const [fromSec, toSec] = [activeSecAt(session, lastFrame.at), activeSecAt(session, frame.at)];
  const limitsNothing = rise?.isLimit && fromSec === toSec;
  const added = rise && !limitsNothing ? [{ fromSec, toSec, ...rise }] : [];
  return { ...session, pad: logUpTo(session, frame, [...stretches, ...added]) };
}
