import { noop } from 'es-toolkit';
import type { CardSharer, ShareOutcome } from '../../src/services/CardSharer';
import { download } from './download';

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

  prepare: () => import('./captureCard').then(({ warmUp }) => warmUp()).catch(noop),

  async share(card, pixels, fileName) {
    try {
      const { captureCard } = await import('./captureCard');
      // In react-native-web, a View's ref is its element.
      const png = await captureCard(card as unknown as HTMLElement, pixels);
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
