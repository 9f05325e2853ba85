import { mapValues, omitBy } from 'es-toolkit';
import type * as z from 'zod/mini';
import { repair } from '../rules/history/repair';
import type { Moment } from '../rules/time/calendar';
import type { Archive } from './Archive';
import { scanMonths } from './readHistory';
import { type AppData, CORE_KEYS, type CoreRecords, coreSchema } from '../model/records';
import { FORMAT, formatSchema, monthsAmong } from './records';

/** Reads the core records. What is lost is rebuilt from history, or else taken from `fresh`. */
export async function openArchive(
  archive: Archive,
  fresh: AppData,
  now: Moment,
): Promise<AppData | 'empty' | 'newer'> {
  const texts = await archive.read(['format', ...CORE_KEYS]);
  if (Object.values(texts).every(text => text === undefined)) return 'empty';

  const format = archive.decode('format', formatSchema, texts.format);
  if (format && format.version > FORMAT.version) return 'newer';

  const decoded = mapValues(coreSchema.shape, (schema: z.ZodMiniType, key) =>
    archive.decode(key, schema, texts[key]),
  );
  const sound = omitBy(decoded, record => record === undefined) as Partial<CoreRecords>;
  archive.markSaved({ ...sound, format: format && FORMAT });

  const hasIndex = sound.progress && sound.pastRuns;
  const history = hasIndex ? {} : await scanMonths(archive, monthsAmong(await archive.keys()));
  return repair(sound, fresh, history, now);
}
