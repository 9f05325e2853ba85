import type { AppData } from '../../model/records';
import type { Session } from '../../model/session';
import type { OpenSession } from '../../model/timer';
import { isJudged } from '../awards/judgement';
import { type Outcome, outcome } from '../events';
import { fileSession, storedSession } from '../history/ledger';
import { lastTally } from '../session/clock';
import { healthCountIn, isKept, recount, withHealthCounts } from '../session/finished';
import { withOpen, withTimer } from '../session/withTimer';
import { dateOf, DAY_MS, type Moment } from '../time/calendar';
import { slicesOf } from './slices';

/** No sensor remembers steps for longer. */
const SENSOR_MEMORY_MS = 7 * DAY_MS;

/** A filed session with what its counters now say, also in the part of it that was cut off. */
function remeasured(filed: Session, read: OpenSession): Session {
  const uncut = filed.uncut && {
    ...filed.uncut,
    slices: remeasured({ ...filed, ...filed.uncut, uncut: null }, read).slices,
  };
  const measured = recount({ ...filed, uncut, slices: slicesOf(read, filed.endedAt) });
  return withHealthCounts(measured, slice => healthCountIn(filed, slice));
}

function withClosing(data: AppData, read: OpenSession): AppData {
  const { block, closing } = data.timer;
  return withTimer(data, {
    closing: closing.map(each => (each.id === read.id ? read : each)),
    // The next round must not take a share of the steps that this one has just been given.
    block: block?.sessions.at(-1)?.id === read.id ? { ...block, tally: lastTally(read) } : block,
  });
}

/** Gives a counter's reading to a session, which may have finished while the counter answered. */
export function takeReading(
  data: AppData,
  id: string,
  record: (session: OpenSession) => OpenSession,
  now: Moment,
): Outcome {
  if (data.timer.open?.id === id) return outcome(withOpen(data, record));
  const waiting = data.timer.closing.find(session => session.id === id);
  const filed = waiting && storedSession(data, waiting);
  if (!waiting || !filed) return outcome(data);

  const read = record(waiting);
  if (!isKept(filed)) return outcome(withClosing(data, read));
  const session = remeasured(filed, read);
  const recounted = fileSession(withClosing(data, read), session, dateOf(now));
  return outcome(recounted, { kind: 'sessionRecounted', session });
}

/** Lets go of the finished sessions that no counter has anything more for. */
export function stopAwaitingReadings(data: AppData, now: Moment, hasSensor: boolean): AppData {
  const awaitsSensor = ({ spans, startedAt }: OpenSession): boolean =>
    hasSensor &&
    spans.some(span => !span.isFinal) &&
    startedAt <= now.at &&
    now.at - startedAt < SENSOR_MEMORY_MS;
  const closing = data.timer.closing.filter(each => !isJudged(data, each.id) || awaitsSensor(each));
  return closing.length < data.timer.closing.length ? withTimer(data, { closing }) : data;
}
