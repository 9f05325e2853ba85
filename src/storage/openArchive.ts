import { isUndefined, mapValues, omitBy } from 'es-toolkit';
import * as z from 'zod/mini';
import type { OnProgress } from '../async/inBatches';
import { type AppData, CORE_KEYS, type CoreRecords, coreSchema } from '../model/records';
import { type Settings, settingsSchema } from '../model/settings';
import type { Moment } from '../rules/time/calendar';
import type { Archive } from './Archive';
import { decodeRecord, FORMAT, formatSchema, type Texts } from './records';

/** Of the time that an upgrade takes. The rebuild after it takes the rest. */
const MIGRATION_SHARE = 0.25;

/** For a store whose format record is lost. Only format 1 kept this log among the settings. */
const versionByContent = ({ settings }: Texts): number =>
  settings?.includes('"daysOffLog":') ? 1 : FORMAT.version;

/** Each bad field falls back by itself. */
function salvagedSettings(text: string, defaults: Settings): Settings {
  const stored = decodeRecord(z.record(z.string(), z.unknown()), text);
  return mapValues(settingsSchema.shape, (schema: z.ZodMiniType, name) => {
    const field = schema.safeParse(stored?.[name]);
    return field.success ? field.data : defaults[name];
  }) as Settings;
}

function soundRecords(archive: Archive, texts: Texts, fresh: AppData): Partial<CoreRecords> {
  const decoded = mapValues(coreSchema.shape, (schema: z.ZodMiniType, key) =>
    archive.decode(key, schema, texts[key]),
  );
  const sound = omitBy(decoded, isUndefined) as Partial<CoreRecords>;
  archive.markSaved(sound);
  const settings = sound.settings ?? salvagedSettings(texts.settings ?? '', fresh.settings);
  return { ...sound, settings };
}

/** Reads the core records. Only an old format or a lost record makes it read the whole history. */
export async function openArchive(
  archive: Archive,
  { fresh, now }: { fresh: AppData; now: Moment },
  onProgress: OnProgress,
): Promise<AppData | 'empty' | 'newer'> {
  archive.forget();
  let texts = await archive.read(['format', ...CORE_KEYS]);
  if (Object.keys(texts).length === 0) return 'empty';

  const format = archive.decode('format', formatSchema, texts.format);
  const version = format?.version ?? versionByContent(texts);
  if (version > FORMAT.version) return 'newer';
  if (format) archive.markSaved({ format: FORMAT });

  const isOld = version < FORMAT.version;
  if (isOld) {
    const { upgradeArchive } = await import('./upgradeArchive');
    await upgradeArchive(archive, version, fraction => onProgress(fraction * MIGRATION_SHARE));
    texts = await archive.read(CORE_KEYS);
  }

  const sound = soundRecords(archive, texts, fresh);
  if (!isOld && sound.progress && sound.pastRuns && sound.awards) return { ...fresh, ...sound };

  const { repairArchive } = await import('./repairArchive');
  const done = isOld ? MIGRATION_SHARE : 0;
  return repairArchive(archive, { sound, fresh, now }, fraction =>
    onProgress(done + fraction * (1 - done)),
  );
}
