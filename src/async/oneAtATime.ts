import { limitAsync } from 'es-toolkit';

type Queue = <T>(task: () => Promise<T>) => Promise<T>;

/** A queue for tasks of any kind: each starts when the one before it is over. */
export const oneAtATime = (): Queue => limitAsync<Queue>(task => task(), 1);
