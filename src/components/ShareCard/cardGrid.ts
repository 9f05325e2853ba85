import { createContext, useContext } from 'react';
import type { CardShape } from '../../model/settings';

export const CARD_PIXELS: Record<CardShape, { width: number; height: number }> = {
  square: { width: 1080, height: 1080 },
  story: { width: 1080, height: 1920 },
};

/** Cards are designed 360 units wide, like a phone screen, at three pixels to the unit. */
export const PIXELS_PER_UNIT = 3;

export interface CardSetting {
  shape: CardShape;
  /** Layout points per design unit. */
  unit: number;
  today: string;
  level: number;
  /** Null unless the user chose to show their name and photo. */
  author: { name: string; photo: string | null } | null;
}

export const CardContext = createContext<CardSetting | null>(null);

export function useCard(): CardSetting & { isStory: boolean } {
  const card = useContext(CardContext);
  if (!card) throw new Error('CardContext is missing');
  return { ...card, isStory: card.shape === 'story' };
}

export function cardPoints({ shape, unit }: CardSetting): { width: number; height: number } {
  const { width, height } = CARD_PIXELS[shape];
  return { width: (width * unit) / PIXELS_PER_UNIT, height: (height * unit) / PIXELS_PER_UNIT };
}
