import { oneAtATime } from './oneAtATime';

/** Runs never overlap, and all the calls made during one run share the next. */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  const inTurn = oneAtATime();
  let waiting: Promise<void> | null = null;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = null;
      return task();
    }));
}
