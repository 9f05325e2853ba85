import { attempt, mapValues } from 'es-toolkit';
import * as z from 'zod/mini';
import { inBatches, type OnProgress } from '../async/inBatches';
import { nameLength, tidyName } from '../rules/input/displayName';
import { LIMITS } from '../model/limits';
import type { PickedFile } from '../services/BackupFiles';
import type { Archive } from './Archive';
import { instant } from '../model/fields';
import { type AppData, type CoreRecords, coreSchema } from '../model/records';
import { encodeRecord, FORMAT, formatSchema, recordsOf, schemaOf } from './records';

export const MAX_BACKUP_MB = 100;

const APP = 'ambledoro';

const headerSchema = z.object({ app: z.literal(APP), format: formatSchema });

const fileSchema = z.extend(headerSchema, {
  exportedAt: instant,
  photo: z.nullable(z.base64()),
  records: z.record(z.string(), z.unknown()),
});

/** A name edited in the file must fit a card, as a typed one does. */
const restoredCore = z.extend(coreSchema, {
  profile: z.extend(coreSchema.shape.profile, {
    displayName: z.string().check(
      z.overwrite(tidyName),
      z.minLength(1),
      z.refine(name => nameLength(name) <= LIMITS.nameLength.max),
    ),
  }),
});

export interface Backup {
  exportedAt: number;
  photo: string | null;
  core: CoreRecords;
  /** Every record, checked and ready to store. */
  texts: Record<string, string>;
}

export class BackupRefusal extends Error {
  constructor(
    readonly reason:
      'tooLarge' | 'empty' | 'notBackup' | 'notUtf8' | 'cutOff' | 'newer' | 'damaged',
    /** Where in the file the damage is. */
    readonly place: PropertyKey[] = [],
  ) {
    super(`Backup refused: ${reason}`);
  }
}

/** What is in memory outranks the disk, so that a backup holds even what could not be saved. */
export async function writeBackup(
  archive: Archive,
  { data, photo, at }: { data: AppData; photo: string | null; at: number },
  onProgress: OnProgress,
): Promise<string> {
  // An open session would run out in the file, and be awarded on restore.
  const timer = { ...data.timer, block: null, open: null, closing: [], summary: null };
  const texts = mapValues(recordsOf({ ...data, timer }), encodeRecord);
  const others = (await archive.keys()).filter(key => schemaOf(key) && !(key in texts));
  await inBatches(others, onProgress, async keys => {
    for (const [key, text] of Object.entries(await archive.read(keys))) {
      const schema = schemaOf(key);
      if (text !== undefined && schema && archive.decode(key, schema, text)) texts[key] = text;
    }
  });
  const header = { app: APP, format: FORMAT, exportedAt: z.encode(instant, at), photo };
  // The records are JSON already. Joining them spares ten years of history a second copy.
  const members = Object.keys(texts)
    .sort()
    .map(key => `"${key}":${texts[key]}`);
  return `${JSON.stringify(header).slice(0, -1)},"records":{\n${members.join(',\n')}\n}}\n`;
}

function checked<T>(schema: z.ZodMiniType<T>, value: unknown, ...place: PropertyKey[]): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new BackupRefusal('damaged', [...place, ...(result.error.issues[0]?.path ?? [])]);
}

function parseJson(fileText: string): unknown {
  // Trimming also drops a byte-order mark.
  const text = fileText.trim();
  const [error, json] = attempt((): unknown => JSON.parse(text));
  if (!error) return json;
  if (text === '') throw new BackupRefusal('empty');
  if (text.includes([...APP].join('\0'))) throw new BackupRefusal('notUtf8');
  throw new BackupRefusal(text.includes(`"${APP}"`) ? 'cutOff' : 'notBackup');
}

/** Checks a whole file, and throws a `BackupRefusal` that names the first thing wrong with it. */
export async function readBackup(file: PickedFile, onProgress: OnProgress): Promise<Backup> {
  if (file.bytes > MAX_BACKUP_MB * 1_000_000) throw new BackupRefusal('tooLarge');
  const json = parseJson(await file.readText());
  if (!z.pick(headerSchema, { app: true }).safeParse(json).success) {
    throw new BackupRefusal('notBackup');
  }
  if (checked(headerSchema, json).format.version > FORMAT.version) throw new BackupRefusal('newer');

  const { exportedAt, photo, records } = checked(fileSchema, json);
  const core = checked(restoredCore, records);
  const texts: Record<string, string> = { format: JSON.stringify(FORMAT) };
  await inBatches(Object.entries(records), onProgress, batch => {
    for (const [key, record] of batch) {
      checked(schemaOf(key) ?? z.never(), record, key);
      texts[key] = JSON.stringify(record);
    }
  });
  return { exportedAt, photo, core, texts };
}
