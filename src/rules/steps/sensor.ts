import { sumBy } from 'es-toolkit';
import type { CounterTally, OpenSession } from '../../model/session';
import { SECOND_MS } from '../time/calendar';

type Trail = OpenSession['trail'];

/** Pace and the stillness check need every recent reading. One a minute places the older steps. */
const FULL_DETAIL_SEC = 90;

/** The sensor's count at an active second, with steps spread evenly between two readings. */
export function sensorStepsAt({ trail }: OpenSession, sec: number): number | undefined {
  if (trail.length === 0) return undefined;
  if (sec === 0) return 0;
  const before = trail.filter(point => point.sec <= sec).at(-1) ?? { sec: 0, steps: 0 };
  const after = trail.find(point => point.sec > sec);
  if (!after) return before.steps;
  const share = (sec - before.sec) / (after.sec - before.sec);
  return before.steps + (after.steps - before.steps) * share;
}

/** Steps in the seconds up to the last reading, once the sensor has been read for that long. */
export function sensorStepsInLast(session: OpenSession, seconds: number): number | undefined {
  const last = session.trail.at(-1);
  if (!last || last.sec < seconds) return undefined;
  return last.steps - (sensorStepsAt(session, last.sec - seconds) ?? 0);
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

export interface SpanReading {
  index: number;
  /** How much of the span the reading covers. */
  coveredMs: number;
  steps: number;
  tally?: CounterTally;
}

export function recordReading(session: OpenSession, reading: SpanReading): OpenSession {
  const { index, coveredMs, tally } = reading;
  const spans = session.spans.map((span, position) =>
    position === index
      ? {
          ...span,
          tally,
          sensorSteps: Math.max(span.sensorSteps ?? 0, Math.round(reading.steps)),
          settled: span.to !== null && coveredMs >= span.to - span.from,
        }
      : span,
  );
  const earlierMs = sumBy(spans.slice(0, index), span => (span.to ?? span.from) - span.from);
  const latest = {
    sec: Math.floor((earlierMs + coveredMs) / SECOND_MS),
    steps: sumBy(spans.slice(0, index + 1), span => span.sensorSteps ?? 0),
  };
  return { ...session, spans, trail: extendTrail(session.trail, latest) };
}
