import { attempt, mapValues } from 'es-toolkit';
import { inBatches, type OnProgress } from '../async/inBatches';
import type { Archive } from './Archive';
import { migrate } from './migrations';
import { FORMAT, isSetAside } from './records';

/**
 * Brings every record up to today's format. It only stages them, so one write stores them all. Until
 * that succeeds the disk holds the old format whole, and the app runs on the new one.
 */
export async function upgradeArchive(
  archive: Archive,
  version: number,
  onProgress: OnProgress,
): Promise<void> {
  const keys = (await archive.keys()).filter(key => !isSetAside(key));
  await inBatches(keys, onProgress, async batch => {
    for (const [key, text] of Object.entries(await archive.read(batch))) {
      const [, records] = attempt(() => migrate(version, key, JSON.parse(text)));
      if (records) archive.stage(mapValues(records, record => JSON.stringify(record)));
      else archive.setAside(key, text);
    }
  });
  archive.stage({ format: JSON.stringify(FORMAT) });
}
