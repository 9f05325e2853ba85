/** The health store is read in pieces that never overlap, so that no step is read twice. */
import { sumBy, uniq, windowed } from 'es-toolkit';
import type { TimeWindow } from '../time/calendar';

export interface Piece extends TimeWindow {
  /** How many slices cover it. Two do where the clock was set back over a finished session. */
  sharers: number;
}

export interface ReadPiece extends Piece {
  steps: number;
}

export const overlap = (a: TimeWindow, b: TimeWindow): boolean => a.from < b.to && b.from < a.to;

/** The time from the first of the slices and cuts to the last, cut at each of them. */
export function piecesOf(slices: TimeWindow[], cuts: number[] = []): Piece[] {
  const edges = uniq([...cuts, ...slices.flatMap(({ from, to }) => [from, to])]);
  return windowed(
    edges.sort((a, b) => a - b),
    2,
  ).map(([from = 0, to = 0]) => {
    const sharers = slices.filter(slice => overlap(slice, { from, to })).length;
    return { from, to, sharers };
  });
}

export const shareOf = ({ steps, sharers }: ReadPiece): number => Math.floor(steps / sharers);

/** Undefined for a slice that was not there, or had other edges, when the pieces were cut. */
export function stepsIn(pieces: ReadPiece[], { from, to }: TimeWindow): number | undefined {
  const within = pieces.filter(each => each.sharers > 0 && from <= each.from && each.to <= to);
  const isCovered = sumBy(within, each => each.to - each.from) === to - from;
  return isCovered ? sumBy(within, shareOf) : undefined;
}
