import { sumBy } from 'es-toolkit';
import type { OpenSession, Span, Tally } from '../../model/timer';
import { SECOND_MS } from '../time/calendar';
import { type ActiveRange, cutByMinute } from './activeTime';
import { believedRise } from './counter';
import { TOP_STEP_RATE } from './rates';

type Trail = OpenSession['trail'];

/** Pace and the stillness check need every recent reading. One a minute places the older steps. */
const FULL_DETAIL_SEC = 90;

/** Steps are taken as evenly spread between two readings. */
function stepsAt(trail: Trail, sec: number): number {
  if (sec <= 0) return 0;
  const next = trail.findIndex(point => point.sec > sec);
  const [before = { sec: 0, steps: 0 }, after] = [trail[next - 1], trail[next]];
  if (!after) return trail.at(-1)?.steps ?? 0;
  const share = (sec - before.sec) / (after.sec - before.sec);
  return before.steps + (after.steps - before.steps) * share;
}

export const sensorSteps = ({ trail }: OpenSession, range: ActiveRange): number | undefined =>
  trail.length === 0 ? undefined : stepsAt(trail, range.toSec) - stepsAt(trail, range.fromSec);

export const sensorReadSec = ({ trail }: OpenSession): number => trail.at(-1)?.sec ?? 0;

/** Steps in the seconds up to the last reading, once the sensor has been read for that long. */
export function sensorStepsInLast(session: OpenSession, seconds: number): number | undefined {
  const toSec = sensorReadSec(session);
  return toSec < seconds ? undefined : sensorSteps(session, { fromSec: toSec - seconds, toSec });
}

function extendTrail(trail: Trail, latest: Trail[number]): Trail {
  const minuteOf = (point?: Trail[number]): number => Math.floor((point?.sec ?? -1) / 60);
  const kept = trail.filter(
    (point, index) =>
      point.sec < latest.sec &&
      (latest.sec - point.sec <= FULL_DETAIL_SEC || minuteOf(point) !== minuteOf(trail[index - 1])),
  );
  return [...kept, latest];
}

/** The active time at an instant inside a span. */
const activeMsAt = ({ spans }: OpenSession, index: number, at: number): number =>
  sumBy(spans.slice(0, index + 1), span => Math.min(span.to ?? at, at) - span.from);

/** The instants in a span, before `to`, at which an active minute ended with no reading. */
export function unreadMinuteEnds(session: OpenSession, index: number, to: number): number[] {
  const activeMs = activeMsAt(session, index, to);
  const unread = { fromSec: sensorReadSec(session), toSec: Math.floor(activeMs / SECOND_MS) };
  return cutByMinute(unread)
    .slice(1)
    .map(minute => to - activeMs + minute.fromSec * SECOND_MS)
    .filter(at => at > (session.spans[index]?.from ?? to));
}

/** A span's steps from its start up to `to`, or else a hardware counter's reading. */
export type SpanReading = { index: number; from: number; to: number } & (
  { steps: number } | { tally: Tally }
);

function stepsAdded(session: OpenSession, span: Span, reading: SpanReading): number {
  const bounds = {
    rate: TOP_STEP_RATE,
    window: { from: span.from, to: span.to ?? Infinity },
    activeMs: activeMsAt(session, reading.index, reading.to),
    counted: sumBy(session.spans, each => each.sensorSteps ?? 0),
  };
  if ('tally' in reading) return span.tally ? believedRise(span.tally, reading.tally, bounds) : 0;
  const last = { count: span.sensorSteps ?? 0, at: reading.from };
  return believedRise(last, { count: Math.max(last.count, reading.steps), at: reading.to }, bounds);
}

export function recordReading(session: OpenSession, reading: SpanReading): OpenSession {
  const { index, from, to } = reading;
  const span = session.spans[index];
  // The clock was set back while the sensor answered.
  if (span?.from !== from) return session;
  const read: Span = {
    ...span,
    tally: 'tally' in reading ? reading.tally : null,
    sensorSteps: (span.sensorSteps ?? 0) + Math.round(stepsAdded(session, span, reading)),
    isFinal: span.to !== null && to >= span.to,
  };
  const spans = session.spans.map(each => (each === span ? read : each));
  // A counter that is first read when the time is over has measured nothing, which is not 0 steps.
  if ('tally' in reading && !span.tally && read.isFinal) return { ...session, spans };
  const latest = {
    sec: Math.floor(activeMsAt(session, index, to) / SECOND_MS),
    steps: sumBy(spans.slice(0, index + 1), each => each.sensorSteps ?? 0),
  };
  return { ...session, spans, trail: extendTrail(session.trail, latest) };
}
