export type InTurn = <T>(task: () => Promise<T>) => Promise<T>;

/** A queue: each task starts when the one before it has settled. */
export function oneAtATime(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    // A second promise, so that a failure which the caller ignores is still reported.
    return result.then();
  };
}
