import { CachesDirectoryPath, mkdir, moveFile, stat } from '@dr.pogodin/react-native-fs';
import { sortBy } from 'es-toolkit';
import { nanoid } from 'nanoid/non-secure';
import { PixelRatio } from 'react-native';
import Share from 'react-native-share';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { CardImage, CardSharer } from '../../src/services/CardSharer';
import { encodeCard } from '../common/cardEncoding';
import { captureLength } from './captureLength';
import { discardFrom } from './fileCleanup';

/** Android's file provider covers this cache, but not the external one that view-shot may use. */
const CARD_FOLDER = `${CachesDirectoryPath}/cards`;

/** The chosen app may read a card long after the sheet has answered, so the latest few stay. */
const EARLIER_CARDS_KEPT = 3;

/** Each card has a folder of its own, so that one of the same name never overwrites it. */
async function fileUnderName(capture: string, fileName: string): Promise<string> {
  await discardFrom(CARD_FOLDER, cards =>
    sortBy(cards, [card => card.mtime?.getTime()]).slice(0, -EARLIER_CARDS_KEPT),
  );
  const folder = `${CARD_FOLDER}/${nanoid()}`;
  await mkdir(folder);
  await moveFile(capture, `${folder}/${fileName}`);
  return `file://${folder}/${fileName}`;
}

async function fileOf(card: CardImage): Promise<{ url: string; type: string }> {
  const [width, height] = [card.pixels.width, card.pixels.height].map(captureLength);
  const captures: string[] = [];
  try {
    const { path, extension, type } = await encodeCard(card.hasPhoto, async encoding => {
      const { extension: format, quality } = encoding;
      const capture = await captureRef(card.view, { format, quality, width, height });
      captures.push(capture);
      return { ...encoding, path: capture, size: (await stat(capture)).size };
    });
    return { url: await fileUnderName(path, `${card.name}.${extension}`), type };
  } finally {
    for (const capture of captures) releaseCapture(capture);
  }
}

export const cardSharer: CardSharer = {
  pixelsPerPoint: () => PixelRatio.get(),

  async share(card) {
    try {
      const { success } = await Share.open({ ...(await fileOf(card)), failOnCancel: false });
      return success ? 'shared' : 'cancelled';
    } catch {
      return 'failed';
    }
  },
};
