import type { AppData } from '../../model/records';
import type { OpenSession } from '../../model/timer';
import { isJudged } from '../awards/judgement';
import { type Outcome, outcome } from '../events';
import { fileSession, storedSession } from '../history/ledger';
import { recount, withHealthCounts } from '../session/finished';
import { withOpen, withTimer } from '../session/withTimer';
import { dateOf, DAY_MS, type Moment } from '../time/calendar';
import { slicesOf } from './slices';

/** No sensor remembers steps for longer. */
const SENSOR_MEMORY_MS = 7 * DAY_MS;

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
  const closing = data.timer.closing.map(each => (each === waiting ? read : each));
  const session = withHealthCounts(
    recount({ ...filed, slices: slicesOf(read, filed.endedAt) }),
    ({ from }) => filed.slices.find(slice => slice.from === from)?.counts.health,
  );
  const recounted = fileSession(withTimer(data, { closing }), session, dateOf(now));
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
