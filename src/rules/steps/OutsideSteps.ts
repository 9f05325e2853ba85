import { omit, sortBy } from 'es-toolkit';
import type { DailySummary } from '../../model/history';
import type { Slice } from '../../model/session';
import { dateOf, HOUR_MS, hourOf, type TimeWindow } from '../time/calendar';
import { overlap } from './pieces';

type Buckets = DailySummary['outside'];

export type Place = Pick<Slice, 'from' | 'to' | 'date' | 'hour'>;

export function placeIn(zone: string, { from, to }: TimeWindow): Place {
  const start = { at: from, zone };
  return { from, to, date: dateOf(start), hour: hourOf(start) };
}

/** A working copy of some days' outside steps, for moving steps between them and sessions. */
export class OutsideSteps {
  private readonly buckets: (Buckets[number] & { date: string })[];

  constructor(days: Pick<DailySummary, 'date' | 'outside'>[]) {
    this.buckets = days.flatMap(({ date, outside }) => outside.map(each => ({ ...each, date })));
  }

  on(date: string): Buckets {
    const held = this.buckets.filter(bucket => bucket.date === date && bucket.steps > 0);
    return sortBy(held, ['from']).map(bucket => omit(bucket, ['date']));
  }

  add({ from, to, date, hour }: Place, steps: number): void {
    this.buckets.push({ from, to, date, hour, steps });
  }

  /** Takes as many of the wanted steps as the window may hold, and says how many that was. */
  take(window: TimeWindow, wanted: number): number {
    const during = this.buckets.filter(({ from, to = from + HOUR_MS }) =>
      overlap({ from, to }, window),
    );
    // A part of an hour says more closely where its steps fell than the hour around it does.
    const closestFirst = sortBy(during.reverse(), [
      ({ from }) => from > window.from,
      ({ from }) => Math.abs(from - window.from),
    ]);
    let taken = 0;
    for (const bucket of closestFirst) {
      const part = Math.min(wanted - taken, bucket.steps);
      bucket.steps -= part;
      taken += part;
    }
    return taken;
  }

  /** For the store's own count. An earlier guess may have left some of it up to an hour away. */
  takeCounted({ from, to }: TimeWindow, count: number): number {
    const taken = this.take({ from, to }, count);
    return taken + this.take({ from: from - HOUR_MS, to: to + HOUR_MS }, count - taken);
  }
}
