import type { AppData } from '../../model/records';
import { amendSession } from '../history/ledger';
import { recount } from '../session/finished';
import { withOpen, withTimer } from '../session/lifecycle';
import { dateOf, type Moment } from '../time/calendar';
import { recordReading, type SpanReading } from './sensor';
import { slicesOf } from './slices';

export function stopAwaitingSensor(data: AppData, id: string): AppData {
  const awaitingSensor = data.timer.awaitingSensor.filter(session => session.id !== id);
  const wasAwaiting = awaitingSensor.length < data.timer.awaitingSensor.length;
  return wasAwaiting ? withTimer(data, { awaitingSensor }) : data;
}

/** Files a reading with its session, which may have finished while the sensor was answering. */
export function takeReading(data: AppData, id: string, reading: SpanReading, now: Moment): AppData {
  if (data.timer.open?.id === id) {
    return withOpen(data, open => ({ ...recordReading(open, reading), seenAt: now.at }));
  }
  const waiting = data.timer.awaitingSensor.find(session => session.id === id);
  if (!waiting) return data;
  const read = recordReading(waiting, reading);
  if (!read.spans.every(span => span.settled)) {
    const awaitingSensor = data.timer.awaitingSensor.map(each => (each === waiting ? read : each));
    return withTimer(data, { awaitingSensor });
  }
  const counted = new Map(slicesOf(read).map(slice => [slice.from, slice.sensor]));
  return amendSession(stopAwaitingSensor(data, id), read, dateOf(now), session =>
    recount(session, slice => ({ sensor: counted.get(slice.from) })),
  );
}
