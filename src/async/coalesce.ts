import { limitAsync } from 'es-toolkit';

/** Runs never overlap, and all the calls made during one run share the next. */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  let waiting: Promise<void> | null = null;
  const run = limitAsync(() => {
    waiting = null;
    return task();
  }, 1);
  return () => (waiting ??= run());
}
