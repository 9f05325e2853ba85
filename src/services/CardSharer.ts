import type { View } from 'react-native';

export type ShareOutcome = 'shared' | 'cancelled' | 'failed';

export interface CardSharer {
  /** Image pixels per layout point. A card is laid out at its pixel size divided by this. */
  pixelsPerPoint(): number;
  /** Loads what a capture needs ahead of time, so that the first Send is as quick as the rest. */
  prepare?(): Promise<void>;
  /**
   * Draws the view as a PNG of exactly `pixels`, and opens the share sheet. It never rejects, but
   * some sheets never answer.
   */
  share(
    card: View,
    pixels: { width: number; height: number },
    fileName: string,
  ): Promise<ShareOutcome>;
}
