import { range, round, sum } from 'es-toolkit';
import { SECOND_MS, type TimeWindow } from '../time/calendar';

/** A part of a session, in seconds of active time from its start. */
export interface ActiveRange {
  fromSec: number;
  toSec: number;
}

export const secondsIn = ({ fromSec, toSec }: ActiveRange): number => toSec - fromSec;

export const overlapSec = (a: ActiveRange, b: ActiveRange): number =>
  Math.max(0, Math.min(a.toSec, b.toSec) - Math.max(a.fromSec, b.fromSec));

/** Cuts a range at those of the seconds that lie inside it. They must be in order. */
export function cutAt({ fromSec, toSec }: ActiveRange, seconds: number[]): ActiveRange[] {
  const cuts = seconds.filter(sec => fromSec < sec && sec < toSec);
  return [fromSec, ...cuts].map((sec, index) => ({ fromSec: sec, toSec: cuts[index] ?? toSec }));
}

export const cutByMinute = (whole: ActiveRange): ActiveRange[] =>
  cutAt(whole, range(Math.ceil(whole.fromSec / 60) * 60, whole.toSec, 60));

/** Pairs each of a session's windows, which are in order, with its place in the active time. */
export function inActiveTime<Window extends TimeWindow>(
  windows: Window[],
): [Window, ActiveRange][] {
  let elapsedMs = 0;
  return windows.map(window => {
    const fromSec = Math.floor(elapsedMs / SECOND_MS);
    elapsedMs += window.to - window.from;
    return [window, { fromSec, toSec: Math.floor(elapsedMs / SECOND_MS) }];
  });
}

/** Rounds the running total down, rather than each part, so that the parts' sum stays exact. */
export function wholeParts<Part extends number | undefined>(parts: Part[]): (Part | number)[] {
  // Binary fractions must not turn 2,500 steps into 2,499.
  const whole = (steps: number): number => Math.floor(round(steps, 4));
  let total = 0;
  return parts.map(part => {
    if (part === undefined) return part;
    const before = whole(total);
    total += part;
    return whole(total) - before;
  });
}

export const spread = (total: number, weights: number[]): number[] =>
  wholeParts(weights.map(weight => (total * weight) / (sum(weights) || 1)));
