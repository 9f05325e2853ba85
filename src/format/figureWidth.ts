import { sumBy } from 'es-toolkit';

const DIGIT_EM = 0.63;
const SEPARATOR_EM = 0.33;

/** A figure's width in ems. Tabular digits make it known without measuring, so nothing reflows. */
export const figureWidth = (text: string): number =>
  sumBy([...text], character => (/[\s.,:'’]/.test(character) ? SEPARATOR_EM : DIGIT_EM));

/** The largest font size, up to `largest`, at which a figure fits a width. */
export const sizeToFit = (text: string, width: number, largest = Infinity): number =>
  Math.min(largest, Math.floor(width / figureWidth(text)));
