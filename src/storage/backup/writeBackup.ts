import { mapValues } from 'es-toolkit';
import * as z from 'zod/mini';
import { inBatches, type OnProgress } from '../../async/inBatches';
import { instant } from '../../model/fields';
import type { AppData } from '../../model/records';
import { EMPTY_MONTH } from '../../rules/history/lookup';
import { holdMore } from '../../rules/history/reindex';
import { totalsOfDays } from '../../rules/history/totals';
import { dateOf, yearOf } from '../../rules/time/calendar';
import type { Archive } from '../Archive';
import { scanDigests, scanMonths } from '../readHistory';
import {
  damagedAmong,
  encodeRecord,
  FORMAT,
  isSetAside,
  monthsAmong,
  recordsOf,
  schemaOf,
} from '../records';
import { APP, asBackedUp, hasLostItsYear } from './backupFile';

interface Contents {
  data: AppData;
  photo: string | null;
  at: number;
  zone?: string;
}

/** What is in memory outranks the disk, so that a backup holds even what could not be saved. */
export async function writeBackup(
  archive: Archive,
  { data, photo, at, zone = 'UTC' }: Contents,
  onProgress: OnProgress,
): Promise<string> {
  const texts = mapValues(recordsOf(asBackedUp(data, dateOf({ at, zone }))), encodeRecord);
  const others = (await archive.keys()).filter(key => schemaOf(key) && !(key in texts));
  await inBatches(others, onProgress, async keys => {
    for (const [key, text] of Object.entries(await archive.read(keys))) {
      const schema = schemaOf(key);
      if (schema && archive.decode(key, schema, text)) texts[key] = text;
    }
  });
  const setAside = await archive.read((await archive.keys()).filter(isSetAside));
  const header = { app: APP, format: FORMAT, exportedAt: z.encode(instant, at), photo, setAside };
  // The records are JSON already. Joining them spares ten years of history a second copy.
  const members = Object.keys(texts)
    .sort()
    .map(key => `"${key}":${texts[key]}`);
  return `${JSON.stringify(header).slice(0, -1)},"records":{\n${members.join(',\n')}\n}}\n`;
}

/** The months that were set aside, but for those that a restore has since made whole. */
export async function incompleteMonths(archive: Archive, data: AppData): Promise<string[]> {
  const damaged = damagedAmong(await archive.keys());
  const names = monthsAmong(damaged).sort();
  const [stored, digests] = [await scanMonths(archive, names), await scanDigests(archive)];
  return names.filter(name => {
    const month = data.months[name] ?? stored[name] ?? EMPTY_MONTH;
    const kept = (data.years[yearOf(name)] ?? digests)[name];
    return hasLostItsYear(name, damaged) || (kept && holdMore(kept.totals, totalsOfDays(month)));
  });
}
