import { countGraphemes } from 'unicode-segmenter/grapheme';

/** With the Hangul fillers and the Braille blank, which Unicode counts as letters and a symbol. */
const BLANKS = /[\s\p{Cc}\u200b\u115f\u2800\u1160\u3164\uffa0\u{1d159}]+/gu;
/** Joiners, selectors and accents draw nothing without a letter. */
const NOTHING_VISIBLE = /^[\p{Cf}\p{M} ]+$/u;
/** No script needs more than five marks on one letter. */
const PILED_MARKS = /(\p{M}{5})\p{M}+/gu;

export const tidyName = (text: string): string =>
  text
    .replace(PILED_MARKS, '$1')
    .normalize('NFC')
    .replace(BLANKS, ' ')
    .replace(NOTHING_VISIBLE, '')
    .trim();

/** As a person counts: a family emoji or an accented letter is one character. */
export const nameLength = (text: string): number => countGraphemes(tidyName(text));
