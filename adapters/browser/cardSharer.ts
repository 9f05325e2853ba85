import type { View } from 'react-native';
import type { CardSharer, Pixels, ShareOutcome } from '../../src/services/CardSharer';
import { download } from './download';

let latest: { markup: string; png: Promise<Blob> } | null = null;

/** Kept while the card is unchanged, since a browser opens its sheet only just after a tap. */
function imageOf(view: View, pixels: Pixels): Promise<Blob> {
  // In react-native-web, a View's ref is its element.
  const card = view as unknown as HTMLElement;
  if (latest?.markup === card.outerHTML) return latest.png;
  const copy = card.cloneNode(true) as HTMLElement;
  const png = import('./captureCard').then(({ captureCard }) => captureCard(copy, pixels));
  latest = { markup: card.outerHTML, png };
  png.catch(() => (latest = null));
  return png;
}

async function openShareSheet(file: File): Promise<ShareOutcome | 'unavailable'> {
  const content = { files: [file] };
  if (!navigator.canShare?.(content)) return 'unavailable';
  try {
    await navigator.share(content);
    return 'shared';
  } catch (error) {
    const { name } = error as DOMException;
    if (name === 'AbortError') return 'cancelled';
    // After a sheet that never answered, the browser opens no other until the page is reloaded.
    return name === 'InvalidStateError' ? 'unavailable' : 'failed';
  }
}

export const cardSharer: CardSharer = {
  pixelsPerPoint: () => 1,

  prepare: (card, pixels) => void imageOf(card, pixels),

  async share(card, pixels, fileName) {
    try {
      const png = await imageOf(card, pixels);
      const file = new File([png], fileName, { type: 'image/png' });
      const outcome = await openShareSheet(file);
      if (outcome !== 'unavailable') return outcome;
      download(file);
      return 'shared';
    } catch {
      return 'failed';
    }
  },
};
