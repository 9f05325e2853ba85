import type { CardImage, CardSharer, ShareOutcome } from '../../src/services/CardSharer';
import type { Capture } from './captureCard';
import { snapshotOf } from './cardSnapshot';
import { download } from './download';

const captures = new WeakMap<HTMLElement, { key: string; capture: Promise<Capture> }>();
let isSheetOpen = false;

/** Kept while the card is unchanged, since a browser opens its sheet only just after a tap. */
function captureOf({ view, ...image }: CardImage): Promise<Capture> {
  // In react-native-web, a View's ref is its element.
  const element = view as unknown as HTMLElement;
  const key = image.name + element.outerHTML;
  const latest = captures.get(element);
  if (latest?.key === key) return latest.capture;
  const snapshot = snapshotOf(element);
  const capture = import('./captureCard').then(({ captureCard }) => captureCard(snapshot, image));
  captures.set(element, { key, capture });
  capture.catch(() => captures.delete(element));
  return capture;
}

async function save(card: CardImage): Promise<ShareOutcome> {
  download((await captureOf(card)).file);
  return 'saved';
}

async function share(card: CardImage): Promise<ShareOutcome> {
  const content = { files: [(await captureOf(card)).file] };
  if (!navigator.canShare?.(content)) return save(card);
  // A desktop's sheet leaves the page within reach.
  if (isSheetOpen) return 'cancelled';
  isSheetOpen = true;
  try {
    await navigator.share(content);
    return 'shared';
  } catch (error) {
    return (error as DOMException).name === 'AbortError' ? 'cancelled' : 'failed';
  } finally {
    isSheetOpen = false;
  }
}

async function copy(card: CardImage): Promise<ShareOutcome> {
  // A clipboard takes only PNG. Safari must be asked during the tap, so it is given a promise.
  const png = captureOf(card).then(capture => capture.png());
  await navigator.clipboard.write([new ClipboardItem({ 'image/png': png })]);
  return 'copied';
}

export const cardSharer: CardSharer = {
  pixelsPerPoint: () => 1,
  prepare: card => void captureOf(card),
  share: card => share(card).catch(() => 'failed'),
  copy: card => copy(card).catch(() => 'failed'),
  save: card => save(card).catch(() => 'failed'),
};
