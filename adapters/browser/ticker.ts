/**
 * Calls back a few times a second until stopped. The beat comes from a worker, since Chrome slows
 * a hidden tab's own repeating timers to one a minute.
 */
export function startTicker(onTick: () => void): () => void {
  const worker = new Worker(new URL('./ticker.worker.ts', import.meta.url), { type: 'module' });
  worker.onmessage = onTick;
  return () => worker.terminate();
}
