import { countGraphemes } from 'unicode-segmenter/grapheme';

export const tidyName = (text: string): string => text.replace(/[\s\u200b]+/g, ' ').trim();

/** As a person counts: a family emoji or an accented letter is one character. */
export const nameLength = (text: string): number => countGraphemes(tidyName(text));
