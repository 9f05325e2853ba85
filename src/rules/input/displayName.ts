import { countGraphemes } from 'unicode-segmenter/grapheme';

export const tidyName = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .replace(/^[\p{Cf} ]+$/u, '')
    .trim();

/** As a person counts: a family emoji or an accented letter is one character. */
export const nameLength = (text: string): number => countGraphemes(tidyName(text));
