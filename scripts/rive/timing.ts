import { clamp } from 'es-toolkit';

export const FULL_TURN = 2 * Math.PI;

export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

/** A sine with a period of 1. */
export const wave = (turns: number): number => Math.sin(turns * FULL_TURN);

/** The place within the current turn, from 0 up to 1, for negative turns too. */
export const cycle = (turns: number): number => turns - Math.floor(turns);

/** Goes evenly from 0 at `start` to 1 at `end`. */
export const progress = (time: number, start: number, end: number): number =>
  clamp((time - start) / (end - start), 0, 1);

export const easeOut = (share: number): number => 1 - (1 - share) ** 3;

type Beat = readonly [time: number, value: number];

/** Eases from each beat to the next, and holds before the first and after the last. */
export function through(time: number, first: Beat, ...later: Beat[]): number {
  const [next, ...rest] = later;
  if (!next) return first[1];
  if (time > next[0]) return through(time, next, ...rest);
  const share = progress(time, first[0], next[0]);
  return mix(first[1], next[1], share * share * (3 - 2 * share));
}
