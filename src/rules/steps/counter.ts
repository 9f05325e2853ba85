import type { TimeWindow } from '../time/calendar';
import { mostIn, type TopRate } from './rates';

export interface CounterReading {
  count: number;
  at: number;
  /** Changes when the counter is known to have restarted. */
  boot?: number;
}

export interface CounterBounds {
  rate: TopRate;
  /** The active time that the count is wanted for. */
  window: TimeWindow;
  /** The whole session's active time, and what it has counted so far. */
  activeMs: number;
  counted: number;
}

/** A counter does not say when its steps fell, so they are taken as evenly spread. */
function shareWithin(window: TimeWindow, lastAt: number, nextAt: number): number {
  if (window.from <= lastAt && nextAt <= window.to) return 1;
  const overlapMs = Math.min(nextAt, window.to) - Math.max(lastAt, window.from);
  return overlapMs > 0 ? overlapMs / (nextAt - lastAt) : 0;
}

/** A fall is a restart only if the new count could have been walked since the last reading. */
export function riseBetween(last: CounterReading, next: CounterReading, rate: TopRate): number {
  if (next.boot === last.boot && next.count >= last.count) return next.count - last.count;
  return next.count <= mostIn(next.at - last.at, rate) ? next.count : 0;
}

/** What a reading adds to a session. A rise may come late, so it is held to the whole session. */
export function believedRise(
  last: CounterReading,
  next: CounterReading,
  { rate, window, activeMs, counted }: CounterBounds,
): number {
  const rise = riseBetween(last, next, rate) * shareWithin(window, last.at, next.at);
  return counted + rise <= mostIn(activeMs, rate) ? rise : 0;
}
