import { isUndefined, omitBy } from 'es-toolkit';
import type { Slice } from '../../model/session';
import type { OpenSession } from '../../model/timer';
import { awaitingPadFrame, padEdges, padLimit, padMetres } from '../pad/stretches';
import { activeSec } from '../session/clock';
import { SECOND_MS, splitByHour, type TimeWindow } from '../time/calendar';
import { type ActiveRange, cutByMinute, inActiveTime, wholeParts } from './activeTime';
import { type Counted, STEP_ORIGINS, STEP_SOURCES } from './sources';

/** A slice before a source is chosen for it. */
export type MeasuredSlice = Omit<Slice, 'origin' | 'steps'>;

type Measure = (session: OpenSession, range: ActiveRange) => number | undefined;

/** The active time up to an instant, cut at each pause and wherever a pad came or went. */
function activeWindows(session: OpenSession, until: number): TimeWindow[] {
  const edgesMs = padEdges(session, activeSec(session, until)).map(sec => sec * SECOND_MS);
  let elapsedMs = 0;
  return session.spans.flatMap(({ from, to }) => {
    const end = Math.max(from, Math.min(to ?? until, until));
    const cuts = edgesMs.map(ms => from + ms - elapsedMs).filter(at => from < at && at < end);
    elapsedMs += end - from;
    return [from, ...cuts].map((start, index) => ({ from: start, to: cuts[index] ?? end }));
  });
}

function withCounts<Window extends TimeWindow>(
  session: OpenSession,
  windows: Window[],
): (Window & Counted)[] {
  const ranges = inActiveTime(windows).map(([, range]) => range);
  const inEach = (measure?: Measure): (number | undefined)[] =>
    wholeParts(ranges.map(range => measure?.(session, range)));
  const steps = STEP_ORIGINS.map(origin => [origin, inEach(STEP_SOURCES[origin].measure)] as const);
  const [metres, limits] = [inEach(padMetres), inEach(padLimit)];
  return windows.map((window, index) => {
    const counts = Object.fromEntries(steps.map(([origin, each]) => [origin, each[index]]));
    return {
      ...window,
      counts: omitBy(counts, isUndefined),
      ...omitBy({ metres: metres[index], atMost: limits[index] }, isUndefined),
    };
  });
}

/** What each source has counted in an open session. */
export function countsSoFar(open: OpenSession, at: number): Counted[] {
  const session = awaitingPadFrame(open, at);
  return withCounts(session, activeWindows(session, at));
}

const bestMeasure: Measure = (session, range) =>
  STEP_ORIGINS.reduce<number | undefined>(
    (steps, origin) => steps ?? STEP_SOURCES[origin].measure?.(session, range),
    undefined,
  );

/** Cuts a session's active time into slices, each with what every source counted in it. */
export function slicesOf(open: OpenSession, endedAt: number): MeasuredSlice[] {
  const session = awaitingPadFrame(open, endedAt);
  const hours = activeWindows(session, endedAt).flatMap(each => splitByHour(each, session.zone));
  return inActiveTime(withCounts(session, hours)).map(([slice, range]) => {
    if (Object.keys(slice.counts).length === 0) return slice;
    const minutes = cutByMinute(range).map(minute => bestMeasure(session, minute) ?? 0);
    return { ...slice, byMinute: wholeParts(minutes) };
  });
}
