import { CachesDirectoryPath, mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import { sortBy } from 'es-toolkit';
import { nanoid } from 'nanoid/non-secure';
import { PixelRatio } from 'react-native';
import Share from 'react-native-share';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { CardSharer } from '../../src/services/CardSharer';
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

export const cardSharer: CardSharer = {
  pixelsPerPoint: () => PixelRatio.get(),

  async share(card, pixels, fileName) {
    try {
      const capture = await captureRef(card, {
        format: 'png',
        result: 'tmpfile',
        width: captureLength(pixels.width),
        height: captureLength(pixels.height),
      });
      const url = await fileUnderName(capture, fileName).finally(() => releaseCapture(capture));
      const { success } = await Share.open({ url, type: 'image/png', failOnCancel: false });
      return success ? 'shared' : 'cancelled';
    } catch {
      return 'failed';
    }
  },
};
