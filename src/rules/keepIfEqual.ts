import { isEqual } from 'es-toolkit';

/** An unchanged value keeps its identity, so it is neither written nor drawn again. */
export const keepIfEqual = <T>(previous: T, next: T): T =>
  isEqual(previous, next) ? previous : next;
