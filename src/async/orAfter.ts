/** The promise's value, or `fallback` if it has given none in time. */
export function orAfter<T>(limitMs: number, promise: Promise<T>, fallback: T): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(fallback), limitMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
