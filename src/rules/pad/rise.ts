/** What a session may count between its last frame and the next. */
import { clamp, sumBy } from 'es-toolkit';
import type { PadLog, PadStretch } from '../../model/pad';
import type { OpenSession } from '../../model/timer';
import { believedRise, type CounterReading, riseBetween } from '../steps/counter';
import { METRES_PER, stepsOf } from '../steps/distance';
import { TOP_STEP_RATE, type TopRate } from '../steps/rates';
import { HOUR_MS, SECOND_MS, type TimeWindow } from '../time/calendar';
import type { PadFigures } from './decode';

export const COUNTERS = ['steps', 'metres'] as const;

const TOP_KMH = 20;

const TOP_RATES: Record<Counter, TopRate> = {
  steps: TOP_STEP_RATE,
  metres: { perMinute: (TOP_KMH * METRES_PER.km) / 60, margin: 200 },
};

/** A frame that follows the one before, or the session's start, within this time is on time. */
export const ON_TIME_MS = 15 * SECOND_MS;

/** How long before a frame arrives its steps fell. */
const LAG_MS = 500;

/** The frames on either side fall just outside a gap that begins and ends with a session. */
const GAP_SLACK_MS = 2 * SECOND_MS;

type Counter = (typeof COUNTERS)[number];
type Rise = Pick<PadStretch, Counter | 'isLimit'>;

export type PadFrame = PadFigures & { at: number };
export type PadSession = OpenSession & { pad: PadLog };

export const activeMsAt = ({ spans }: OpenSession, at: number): number =>
  sumBy(spans, ({ from, to }) => clamp(at, from, to ?? Infinity) - from);

const activeMsUnread = (session: PadSession, at: number): number =>
  activeMsAt(session, at) - activeMsAt(session, session.pad.lastFrame.at);

export const countersIn = (frame: PadFrame): Counter[] =>
  COUNTERS.filter(name => frame[name] !== undefined);

const reading = (frame: PadFrame, name: Counter): CounterReading => ({
  count: frame[name] ?? 0,
  at: frame.at,
});

function believedIn(windows: TimeWindow[], session: PadSession, frame: PadFrame): Rise {
  const { lastFrame, stretches } = session.pad;
  const rise: Rise = { isLimit: false };
  for (const name of countersIn(lastFrame)) {
    const [last, next] = [reading(lastFrame, name), reading(frame, name)];
    const bounds = {
      rate: TOP_RATES[name],
      activeMs: activeMsAt(session, frame.at),
      counted: sumBy(stretches, stretch => (stretch.isLimit ? 0 : (stretch[name] ?? 0))),
    };
    const inWindow = (window: TimeWindow): number =>
      believedRise(last, next, { ...bounds, window });
    rise[name] = Math.round(sumBy(windows, inWindow));
  }
  return rise;
}

function riseBySpeed(session: PadSession, { kmh = 0, at }: PadFrame): Rise {
  const metres = (kmh * METRES_PER.km * activeMsUnread(session, at)) / HOUR_MS;
  return { metres: kmh <= TOP_KMH ? metres : 0, isLimit: false };
}

/** The rise in a frame that is on time goes whole to one side of a start, pause or end. */
export function riseUpTo(session: PadSession, frame: PadFrame): Rise {
  if (session.pad.isBySpeed) return riseBySpeed(session, frame);
  const [from, to] = [session.pad.lastFrame.at, frame.at];
  const active = session.spans.map(span => ({ from: span.from, to: span.to ?? Infinity }));
  if (to - from > ON_TIME_MS) return believedIn(active, session, frame);
  const fellAt = Math.max(to - LAG_MS, (from + to) / 2);
  const isActive = active.some(span => span.from <= fellAt && fellAt < span.to);
  return believedIn(isActive ? [{ from, to }] : [], session, frame);
}

const countsBySensor = ({ trail, belt }: OpenSession): boolean =>
  trail.length > 0 && belt.every(({ kmh }) => kmh === 0);

/** What the counters tell of a time with no frames: its steps, a limit on them, or nothing. */
export function riseAcrossGap(
  session: PadSession,
  frame: PadFrame,
  stepsElsewhere: number,
): Rise | null {
  const { lastFrame, isBySpeed } = session.pad;
  const [name] = countersIn(lastFrame);
  if (isBySpeed || !name) return null;
  const [last, next] = [reading(lastFrame, name), reading(frame, name)];
  const hasRestarted = next.count < last.count;
  // A stop wipes the walk before it, so it cannot disprove steps that the phone felt.
  if ((hasRestarted || next.count === 0) && countsBySensor(session)) return null;

  const rise = riseBetween(last, next, TOP_RATES[name]);
  const believed = believedIn([{ from: last.at, to: next.at }], session, frame);
  const inactiveMs = next.at - last.at - activeMsUnread(session, next.at);
  const isAllOurs = rise === 0 || (inactiveMs <= GAP_SLACK_MS && stepsElsewhere === 0);
  if (!hasRestarted && isAllOurs && believed[name] === rise) return believed;
  const steps = name === 'steps' ? rise : stepsOf(rise, session.strideCm);
  return { steps: Math.max(0, steps - stepsElsewhere), isLimit: true };
}
