import type { CounterTally } from '../../model/session';

type CounterReading = Omit<CounterTally, 'steps'>;

/** The counter does not say when its steps fell, so they are taken as evenly spread. */
function shareBefore(windowEnd: number, lastReadAt: number, readAt: number): number {
  if (readAt <= windowEnd) return 1;
  if (lastReadAt >= windowEnd) return 0;
  return (windowEnd - lastReadAt) / (readAt - lastReadAt);
}

/** Adds a hardware counter's reading to a window's tally. The first reading is the baseline. */
export function advanceTally(
  tally: CounterTally | undefined,
  reading: CounterReading,
  windowEnd: number,
): CounterTally {
  if (!tally) return { ...reading, steps: 0 };
  const restarted = reading.boot !== tally.boot || reading.count < tally.count;
  const walked = restarted ? reading.count : reading.count - tally.count;
  const inWindow = Math.round(walked * shareBefore(windowEnd, tally.at, reading.at));
  return { ...reading, steps: tally.steps + inWindow };
}
