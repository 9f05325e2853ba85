import { noop } from 'es-toolkit';
import { stageClock } from '../rules/session/stages';
import { MINUTE_MS, SECOND_MS } from '../rules/time/calendar';
import { BY_VALUE, mayHaveSensor } from './state';
import type { StateKeeper } from './StateKeeper';

/** It divides a minute, so that a reading falls on the end of each. */
const SENSOR_READ_SEC = 3;

/** Looks at the clock once a second, or once a minute when idle out of sight. It counts no time. */
export function keepTicking(keeper: StateKeeper, readSensor: () => Promise<void>): void {
  let cancelTick = noop;

  async function tick(): Promise<void> {
    await keeper.tick();
    const { timerStatus, now } = keeper.current;
    if (timerStatus?.state !== 'running' || !mayHaveSensor(keeper.current)) return;
    if (stageClock(timerStatus, now).clockSec % SENSOR_READ_SEC === 0) await readSensor();
  }

  function scheduleTick(end: number, everyMs: number): void {
    // Ticks fall on the countdown's own seconds, so that the clock never skips or repeats one.
    const sinceBeat = (((Date.now() - end) % everyMs) + everyMs) % everyMs;
    cancelTick = keeper.services.startTimer(() => {
      scheduleTick(end, everyMs);
      void tick();
    }, everyMs - sinceBeat);
  }

  keeper.state.subscribe(
    ({ phase, timerStatus, inForeground }) => ({
      isReady: phase === 'ready',
      end: timerStatus?.endsAt ?? 0,
      everyMs: inForeground || timerStatus?.endsAt ? SECOND_MS : MINUTE_MS,
    }),
    ({ isReady, end, everyMs }) => {
      cancelTick();
      if (isReady) scheduleTick(end, everyMs);
    },
    BY_VALUE,
  );
}
