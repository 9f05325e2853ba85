import { minBy, range } from 'es-toolkit';
import type { AppData } from '../../model/records';
import { isKept } from '../session/finished';
import { instantOf, MINUTE_MS, type Moment, wallClock, windowOfDate } from '../time/calendar';
import { sessionsNear } from './problems';

const GRID_MS = 5 * MINUTE_MS;

/** An "HH:mm" to offer for a walk: the free time that ends nearest to the end of work, or to now. */
export function likelyStart(data: AppData, date: string, minutes: number, now: Moment): string {
  const lengthMs = minutes * MINUTE_MS;
  const day = windowOfDate(date, now.zone);
  const latestEnd = Math.min(day.to, data.timer.open?.startedAt ?? now.at);
  const wanted = Math.min(latestEnd, instantOf(date, data.settings.workEnd, now.zone)) - lengthMs;
  const kept = sessionsNear(data.months, date).filter(isKept);
  const free = range(day.from, latestEnd - lengthMs + 1, GRID_MS).filter(start =>
    kept.every(other => other.endedAt <= start || start + lengthMs <= other.startedAt),
  );
  const at = minBy(free, start => Math.abs(start - wanted)) ?? day.from;
  return wallClock({ at, zone: now.zone }).toFormat('HH:mm');
}
