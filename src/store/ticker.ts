import { SECOND_MS } from '../rules/time/calendar';
import type { StateKeeper } from './StateKeeper';
import { runningUntil } from './state';
import { watch } from './watch';

const TICKS_PER_SENSOR_READ = 3;

/** Looks at the clock once a second. No time is ever counted from these ticks. */
export function keepTicking(keeper: StateKeeper, readSensor: () => Promise<void>): void {
  let nextTick: ReturnType<typeof setTimeout> | undefined;
  let finalTick: ReturnType<typeof setTimeout> | undefined;
  let ticks = 0;

  function scheduleTick(): void {
    const end = runningUntil(keeper.current);
    // Ticks fall on the session's own seconds, so that the clock never skips or repeats one.
    const untilNextSecond = Math.max(0, ((end ?? 0) - Date.now()) % SECOND_MS) || SECOND_MS;
    nextTick = setTimeout(() => {
      scheduleTick();
      const readsSensor = end !== null && ++ticks % TICKS_PER_SENSOR_READ === 0;
      void keeper.tick().then(readsSensor ? readSensor : undefined);
    }, untilNextSecond);
  }

  watch(
    keeper,
    state => ({ isReady: state.phase === 'ready', end: runningUntil(state) }),
    ({ isReady, end }) => {
      clearTimeout(nextTick);
      clearTimeout(finalTick);
      if (!isReady) return;
      scheduleTick();
      // A hidden browser tab slows a chain of timers to one a minute, but not a single one.
      if (end !== null) finalTick = setTimeout(() => void keeper.tick(), end - Date.now());
    },
  );
}
