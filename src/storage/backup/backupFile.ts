import { attempt } from 'es-toolkit';
import * as z from 'zod/mini';
import { instant } from '../../model/fields';
import type { CoreRecords } from '../../model/records';
import { yearOf } from '../../rules/time/calendar';
import type { PickedFile } from '../../services/BackupFiles';
import { FORMAT, formatSchema, isSetAside, yearKey } from '../records';

export const MAX_BACKUP_MB = 100;

export const APP = 'ambledoro';

const headerSchema = z.object({ app: z.literal(APP), format: formatSchema });

const fileSchema = z.extend(headerSchema, {
  exportedAt: instant,
  photo: z.nullable(z.base64()),
  setAside: z._default(z.record(z.string().check(z.refine(isSetAside)), z.string()), {}),
  records: z.record(z.string(), z.unknown()),
});

export type BackupFile = z.infer<typeof fileSchema>;

export class BackupRefusal extends Error {
  constructor(
    readonly reason:
      | 'tooLarge'
      | 'empty'
      | 'notBackup'
      | 'notUtf8'
      | 'cutOff'
      | 'newer'
      | 'damaged'
      | 'impossible',
    /** Where in the file the damage is. */
    readonly place: PropertyKey[] = [],
  ) {
    super(`Backup refused: ${reason}`);
  }
}

/** Runs a parse of the part of a file at `place`, and turns its complaint into a refusal. */
export function checked<T>(parse: () => T, ...place: PropertyKey[]): T {
  try {
    return parse();
  } catch (error) {
    if (!(error instanceof z.core.$ZodError)) throw error;
    throw new BackupRefusal('damaged', [...place, ...(error.issues[0]?.path ?? [])]);
  }
}

/**
 * A backup holds no open session, which would run out in the file and be awarded on restore, and no
 * pad, whose id means something only to one device.
 */
export const asBackedUp = <Data extends CoreRecords>(data: Data, date: string): Data => ({
  ...data,
  settings: { ...data.settings, pad: null, lastBackupOn: date },
  timer: { ...data.timer, block: null, open: null, closing: [], summary: null },
});

/** A damaged month's totals are then only in the lifetime ones. */
export const hasLostItsYear = (month: string, damagedKeys: string[]): boolean =>
  damagedKeys.includes(yearKey(yearOf(month)));

function parseJson(fileText: string): unknown {
  // Trimming also drops a byte-order mark.
  const text = fileText.trim();
  const [error, json] = attempt((): unknown => JSON.parse(text));
  if (!error) return json;
  if (text === '') throw new BackupRefusal('empty');
  if (text.includes([...APP].join('\0'))) throw new BackupRefusal('notUtf8');
  throw new BackupRefusal(text.includes(`"${APP}"`) ? 'cutOff' : 'notBackup');
}

/** Checks all but the records, which may be of any earlier format. */
export async function openBackupFile(picked: PickedFile): Promise<BackupFile> {
  if (picked.bytes > MAX_BACKUP_MB * 1_000_000) throw new BackupRefusal('tooLarge');
  const json = parseJson(await picked.readText());
  if (!z.pick(headerSchema, { app: true }).safeParse(json).success) {
    throw new BackupRefusal('notBackup');
  }
  const { format } = checked(() => headerSchema.parse(json));
  if (format.version > FORMAT.version) throw new BackupRefusal('newer');
  return checked(() => fileSchema.parse(json));
}
