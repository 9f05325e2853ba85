import { stageClock } from '../rules/session/stages';
import { SECOND_MS } from '../rules/time/calendar';
import { BY_VALUE } from './state';
import type { StateKeeper } from './StateKeeper';

/** It divides a minute, so that a reading falls on the end of each. */
const SENSOR_READ_SEC = 3;

/** Looks at the clock once a second. No time is ever counted from these ticks. */
export function keepTicking(keeper: StateKeeper, readSensor: () => Promise<void>): void {
  let nextTick: ReturnType<typeof setTimeout> | undefined;
  let finalTick: ReturnType<typeof setTimeout> | undefined;

  async function tick(): Promise<void> {
    await keeper.tick();
    const { timerStatus, now } = keeper.current;
    if (timerStatus?.state !== 'running') return;
    if (stageClock(timerStatus, now).clockSec % SENSOR_READ_SEC === 0) await readSensor();
  }

  function scheduleTick(end: number): void {
    // Ticks fall on the countdown's own seconds, so that the clock never skips or repeats one.
    const untilNextSecond = Math.max(0, (end - Date.now()) % SECOND_MS) || SECOND_MS;
    nextTick = setTimeout(() => {
      scheduleTick(end);
      void tick();
    }, untilNextSecond);
  }

  keeper.state.subscribe(
    state => ({ isReady: state.phase === 'ready', end: state.timerStatus?.endsAt }),
    ({ isReady, end }) => {
      clearTimeout(nextTick);
      clearTimeout(finalTick);
      if (!isReady) return;
      scheduleTick(end ?? 0);
      // A hidden browser tab slows a chain of timers to one a minute, but not a single one.
      if (end) finalTick = setTimeout(() => void keeper.tick(), end - Date.now());
    },
    BY_VALUE,
  );
}
