/** What one frame adds to one session. */
import { clamp, pick, sumBy } from 'es-toolkit';
import type { PadLog, PadStretch } from '../../model/pad';
import type { OpenSession } from '../../model/timer';
import { type ActiveRange, secondsIn } from '../steps/activeTime';
import { believedRise } from '../steps/counter';
import { METRES_PER, stepsOf } from '../steps/distance';
import { TOP_STEP_RATE, type TopRate } from '../steps/rates';
import { HOUR_MS, SECOND_MS, type TimeWindow } from '../time/calendar';
import type { PadFigures } from './decode';
import { continues, GAP_SEC } from './stretches';

const TOP_KMH = 20;

const COUNTERS = ['steps', 'metres'] as const;

const TOP_RATES: Record<Counter, TopRate> = {
  steps: TOP_STEP_RATE,
  metres: { perMinute: (TOP_KMH * METRES_PER.km) / 60, margin: 200 },
};

/** A frame that follows the one before, or the session's start, within this time is on time. */
const ON_TIME_MS = 15 * SECOND_MS;

/** How long before a frame arrives its steps fell. */
const LAG_MS = 500;

type Counter = (typeof COUNTERS)[number];
type Rise = Pick<PadStretch, Counter>;
type Logged = OpenSession & { pad: PadLog };

export type PadFrame = PadFigures & { at: number };

const activeMsAt = ({ spans }: OpenSession, at: number): number =>
  sumBy(spans, ({ from, to }) => clamp(at, from, to ?? Infinity) - from);

const activeSecAt = (session: OpenSession, at: number): number =>
  Math.floor(activeMsAt(session, at) / SECOND_MS);

const countersIn = (frame: PadFrame): Counter[] =>
  COUNTERS.filter(name => frame[name] !== undefined);

const perCounter = (frame: PadFrame, figure: (name: Counter) => number): Rise =>
  Object.fromEntries(countersIn(frame).map(name => [name, figure(name)]));

const hasOnlySpeed = ({ steps, metres }: PadFrame): boolean => steps === undefined && !metres;

/** The time whose rise counts. On time, a rise goes whole to one side of a start, pause or end. */
function countedTime({ spans, pad }: Logged, to: number): TimeWindow[] {
  const from = pad.lastFrame.at;
  const active = spans.map(span => ({ from: span.from, to: span.to ?? Infinity }));
  if (to - from > ON_TIME_MS) return active;
  const fellAt = Math.max(to - LAG_MS, (from + to) / 2);
  return active.some(span => span.from <= fellAt && fellAt < span.to) ? [{ from, to }] : [];
}

function riseOfCounters(session: Logged, frame: PadFrame): Rise {
  const { lastFrame, stretches } = session.pad;
  return perCounter(lastFrame, name => {
    const last = { count: lastFrame[name] ?? 0, at: lastFrame.at };
    const next = { count: frame[name] ?? 0, at: frame.at };
    const bounds = {
      rate: TOP_RATES[name],
      activeMs: activeMsAt(session, frame.at),
      counted: sumBy(stretches, stretch => (stretch.isLimit ? 0 : (stretch[name] ?? 0))),
    };
    const windows = countedTime(session, frame.at);
    return Math.round(sumBy(windows, window => believedRise(last, next, { ...bounds, window })));
  });
}

function riseBySpeed(session: Logged, { kmh = 0, at }: PadFrame): Rise {
  const ms = activeMsAt(session, at) - activeMsAt(session, session.pad.lastFrame.at);
  return { metres: kmh <= TOP_KMH ? (kmh * METRES_PER.km * ms) / HOUR_MS : 0 };
}

/** What the counters tell of a time with no frames: its steps, a limit on them, or nothing. */
function acrossGap(
  session: Logged,
  frame: PadFrame,
  range: ActiveRange,
  stepsElsewhere: number,
): PadStretch[] {
  const { lastFrame, isBySpeed } = session.pad;
  const rise = perCounter(lastFrame, name => (frame[name] ?? 0) - (lastFrame[name] ?? 0));
  const [main] = countersIn(lastFrame);
  // After a restart, nobody knows how far they had risen.
  if (isBySpeed || !main || Object.values(rise).some(each => each < 0)) return [];

  const believed = riseOfCounters(session, frame);
  const activeMs = activeMsAt(session, frame.at) - activeMsAt(session, lastFrame.at);
  // The frames on either side may fall just outside a gap that began or ended with the session.
  const isWhollyActive = frame.at - lastFrame.at - activeMs <= 2 * SECOND_MS;
  if ((isWhollyActive || rise[main] === 0) && (believed[main] || !rise[main])) {
    return [{ ...range, ...believed, isLimit: false }];
  }
  const steps = rise.steps ?? stepsOf(rise.metres ?? 0, session.strideCm);
  const limit = { ...range, steps: Math.max(0, steps - stepsElsewhere), isLimit: true };
  return secondsIn(range) > 0 ? [limit] : [];
}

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
  const nothingYet = isBySpeed ? { metres: 0 } : perCounter(frame, () => 0);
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
export function recordFrame(open: OpenSession, frame: PadFrame, stepsElsewhere = 0): Logged {
  if (!open.pad) return { ...open, pad: logUpTo(open, frame, []) };
  const session = { ...open, pad: leavingSpeed(open.pad, frame) };
  const { lastFrame, isCutOff, isBySpeed, stretches } = session.pad;
  const isPartial = countersIn(lastFrame).some(name => frame[name] === undefined);
  if (isPartial || frame.at < lastFrame.at) return session;

  const fromSec = activeSecAt(session, lastFrame.at);
  const range = { fromSec, toSec: activeSecAt(session, frame.at) };
  const riseOf = isBySpeed ? riseBySpeed : riseOfCounters;
  const added =
    isCutOff || frame.at - lastFrame.at >= GAP_SEC * SECOND_MS
      ? acrossGap(session, frame, range, stepsElsewhere)
      : [{ ...range, ...riseOf(session, frame), isLimit: false }];
  return { ...session, pad: logUpTo(session, frame, [...stretches, ...added]) };
}
