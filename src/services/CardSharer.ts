import type { View } from 'react-native';

/** The first three each count as a share. */
export type ShareOutcome = 'shared' | 'copied' | 'saved' | 'cancelled' | 'failed';

export interface Pixels {
  width: number;
  height: number;
}

/** A card on the screen, and the image to make of it. */
export interface CardImage {
  view: View;
  pixels: Pixels;
  /** The file's name, without its extension. */
  name: string;
  hasPhoto: boolean;
}

/** No method rejects, but some share sheets never answer. */
export interface CardSharer {
  /** Image pixels per layout point. A card is laid out at its pixel size divided by this. */
  pixelsPerPoint(): number;
  /** Draws a card ahead of time. That image is used if the card has not changed since. */
  prepare?(card: CardImage): void;
  /** Opens the share sheet with a file of exactly `pixels`, and under 1 MB. */
  share(card: CardImage): Promise<ShareOutcome>;
  /** A phone has no need of these two: its share sheet offers both. */
  copy?(card: CardImage): Promise<ShareOutcome>;
  save?(card: CardImage): Promise<ShareOutcome>;
}
