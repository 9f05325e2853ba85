import { sumBy } from 'es-toolkit';

const DIGIT_EM = 0.63;
const NARROW_EM = 0.33;
const WIDE_EM = 0.95;

function emsOf(character: string): number {
  if (/[\s.,:'’il]/.test(character)) return NARROW_EM;
  return /[mw]/i.test(character) ? WIDE_EM : DIGIT_EM;
}

/** A figure's width in ems. Tabular digits make it known without measuring, so nothing reflows. */
export const figureWidth = (text: string): number => sumBy([...text], emsOf);

/** The largest font size, up to `largest`, at which a figure fits a width. */
export const sizeToFit = (text: string, width: number, largest = Infinity): number =>
  Math.min(largest, Math.floor(width / figureWidth(text)));
