import { createContext, useContext } from 'react';
import type { CardShape, Settings } from '../../model/settings';
import type { Pixels } from '../../services/CardSharer';

/** Cards are designed 360 units wide, like a phone screen, at three pixels to the unit. */
export const PIXELS_PER_UNIT = 3;

export const CARD_UNITS: Record<CardShape, Pixels> = {
  square: { width: 360, height: 360 },
  story: { width: 360, height: 640 },
};

export function cardSize(shape: CardShape, unit: number): Pixels {
  const { width, height } = CARD_UNITS[shape];
  return { width: width * unit, height: height * unit };
}

export type Backdrop = { kind: Settings['cardBackdrop'] } | { kind: 'photo'; jpegBase64: string };

export interface Author {
  name: string;
  photo: string | null;
}

/** Layout points per unit. */
export const CardUnitContext = createContext(1);

export const useCardUnit = (): number => useContext(CardUnitContext);
