import { range, sumBy } from 'es-toolkit';
import { HOUR_MS, type TimeWindow } from '../../src/rules/time/calendar';

/** Steps spread evenly between two instants. */
export interface Walk extends TimeWindow {
  steps: number;
}

/** Not rounded: a window can cut a walk between two steps. */
export const stepsWithin = (walks: Walk[], from: number, to: number): number =>
  sumBy(walks, walk => {
    const overlap = Math.min(to, walk.to) - Math.max(from, walk.from);
    return overlap > 0 ? (walk.steps * overlap) / (walk.to - walk.from) : 0;
  });

/** Rounded so that neighbouring windows add up to their whole. */
export const wholeStepsWithin = (walks: Walk[], from: number, to: number): number =>
  Math.round(stepsWithin(walks, -Infinity, to)) - Math.round(stepsWithin(walks, -Infinity, from));

/** Hour-long buckets that start at `from`, without the empty ones. */
export const hoursWithin = (walks: Walk[], from: number, to: number): Walk[] =>
  range(from, to, HOUR_MS)
    .map(start => ({ from: start, to: Math.min(to, start + HOUR_MS) }))
    .map(hour => ({ ...hour, steps: wholeStepsWithin(walks, hour.from, hour.to) }))
    .filter(({ steps }) => steps > 0);
