import type { DailySummary } from '../../model/history';
import type { Slice } from '../../model/session';
import { HOUR_MS, type TimeWindow } from '../time/calendar';

type Hours = DailySummary['outside'];

/** A working copy of a day's outside steps, for moving steps between them and sessions. */
export class OutsideSteps {
  private readonly buckets: Hours;

  constructor(hours: Hours) {
    this.buckets = hours.map(bucket => ({ ...bucket }));
  }

  get hours(): Hours {
    return this.buckets.filter(bucket => bucket.steps > 0);
  }

  add(slice: Slice, steps: number): void {
    const [bucket] = this.during(slice);
    if (bucket) bucket.steps += steps;
    else this.buckets.push({ from: slice.from, hour: slice.hour, steps });
  }

  /** Takes as many of the wanted steps as the window's hours hold, and says how many that was. */
  take(window: TimeWindow, wanted: number): number {
    let taken = 0;
    for (const bucket of this.during(window)) {
      const part = Math.min(wanted - taken, bucket.steps);
      bucket.steps -= part;
      taken += part;
    }
    return taken;
  }

  private during({ from, to }: TimeWindow): Hours {
    return this.buckets.filter(bucket => bucket.from < to && from < bucket.from + HOUR_MS);
  }
}
