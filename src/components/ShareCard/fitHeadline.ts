import { maxBy, rangeRight } from 'es-toolkit';
import { figureWidth } from '../../format/figureWidth';
import type { PosterBody } from '../../format/posters/poster';

/** The size of "km", in that of its figure. */
export const UNIT_SHARE = 0.42;
/** Words look larger than digits of the same size. */
const WORDS_SHARE = 0.8;

export interface Headline {
  lines: string[];
  size: number;
}

interface Room {
  width: number;
  largest: number;
  largestOnTwoLines: number;
}

/** A figure keeps to one line. A name takes two, where that lets it be much larger. */
export function fitHeadline({ headline, unit }: PosterBody, room: Room): Headline {
  const unitEms = unit ? UNIT_SHARE * figureWidth(` ${unit}`) : 0;
  const sizeOf = (lines: string[]): number =>
    room.width / Math.max(...lines.map(figureWidth), figureWidth(lines.at(-1) ?? '') + unitEms);
  const fit = (lines: string[], largest: number): Headline => ({
    lines,
    size: Math.min(largest, sizeOf(lines)),
  });
  if (!/[a-z]/.test(headline)) return fit([headline], room.largest);

  // The latest break that fits reads best, but not one inside "du Mont Blanc".
  const words = headline.split(/(?<! [a-z]+ \S+) /);
  const splits = rangeRight(1, words.length).map(at =>
    fit([words.slice(0, at).join(' '), words.slice(at).join(' ')], room.largestOnTwoLines),
  );
  const whole = fit([headline], WORDS_SHARE * room.largest);
  const split = maxBy(splits, ({ size }) => size) ?? whole;
  return split.size > 1.2 * whole.size ? split : whole;
}
