import type { View } from 'react-native';

export type ShareOutcome = 'shared' | 'cancelled' | 'failed';

export interface Pixels {
  width: number;
  height: number;
}

export interface CardSharer {
  /** Image pixels per layout point. A card is laid out at its pixel size divided by this. */
  pixelsPerPoint(): number;
  /** Draws a card ahead of time. `share` uses that image if the card has not changed since. */
  prepare?(card: View, pixels: Pixels): void;
  /**
   * Draws the view as a PNG of exactly `pixels`, and opens the share sheet. It never rejects, but
   * some sheets never answer.
   */
  share(card: View, pixels: Pixels, fileName: string): Promise<ShareOutcome>;
}
