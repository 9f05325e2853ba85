import { once } from 'es-toolkit';
import type { StartTimer } from '../../src/services/StartTimer';
import { plainTimer } from '../common/plainTimer';
import type { TimerRequest } from './timer.worker';
// Inlined, so that it starts with no network too.
import TimerWorker from './timer.worker?worker&inline';

const callbacks = new Map<number, () => void>();
let lastId = 0;

const worker = once(() => {
  const started = new TimerWorker();
  started.onmessage = ({ data: id }: MessageEvent<number>) => {
    const callback = callbacks.get(id);
    callbacks.delete(id);
    callback?.();
  };
  return started;
});

const workerTimer: StartTimer = (callback, delayMs) => {
  const id = ++lastId;
  callbacks.set(id, callback);
  worker().postMessage({ id, delayMs } satisfies TimerRequest);
  return () => void callbacks.delete(id);
};

/** Chrome slows a hidden tab's own timers to one a minute, but not a worker's. */
export const startTimer: StartTimer = (callback, delayMs) =>
  (document.hidden ? workerTimer : plainTimer)(callback, delayMs);
