import { chunk, delay } from 'es-toolkit';

const BATCH_SIZE = 16;

export type OnProgress = (fraction: number) => void;

/** Works through a long list, leaving the screen a turn to draw between batches. */
export async function inBatches<T>(
  items: T[],
  onProgress: OnProgress,
  work: (batch: T[]) => Promise<void> | void,
): Promise<void> {
  const batches = chunk(items, BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    if (index > 0) await delay(0);
    await work(batch);
    onProgress((index + 1) / batches.length);
  }
}
