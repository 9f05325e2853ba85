import { isEqual, mapValues, omit, pick } from 'es-toolkit';
import * as z from 'zod/mini';
import type { OnProgress } from '../../async/inBatches';
import { i18n } from '../../locales/i18n';
import { type Month, type Year, yearSchema } from '../../model/history';
import { LIMITS } from '../../model/limits';
import { type AppData, type CoreRecords, coreSchema } from '../../model/records';
import { NO_TOTALS } from '../../rules/history/totals';
import { nameLength, tidyName } from '../../rules/input/displayName';
import { countedRuns } from '../../rules/streak/runs';
import { dateOf } from '../../rules/time/calendar';
import type { PickedFile } from '../../services/BackupFiles';
import { migrate } from '../migrations';
import { parseMonth } from '../monthJson';
import { rebuildRecords } from '../rebuildRecords';
import {
  damagedAmong,
  encodeRecord,
  FORMAT,
  isYearKey,
  monthKey,
  monthsAmong,
  recordsOf,
  schemaOf,
  type Texts,
} from '../records';
import {
  asBackedUp,
  type BackupFile,
  BackupRefusal,
  checked,
  hasLostItsYear,
  openBackupFile,
} from './backupFile';
import { impossibleValueIn } from './impossibleValues';

/** A name edited in the file must fit a card, as a typed one does. */
const restoredCore = z.extend(coreSchema, {
  profile: z.extend(coreSchema.shape.profile, {
    displayName: z.string().check(
      z.overwrite(name => tidyName(name) || i18n.t('common.defaultName')),
      z.refine(name => nameLength(name) <= LIMITS.nameLength.max),
    ),
  }),
});

export interface Backup {
  exportedAt: number;
  photo: string | null;
  /** With the totals and the streak as rebuilt from the months. */
  core: CoreRecords;
  /** The file claimed other totals or counted days than its months give. */
  differsFromFile: boolean;
  /** Every record, checked and ready to store. */
  texts: Texts;
}

function migrated({ format, records }: BackupFile, key: string): Record<string, unknown> {
  const result = checked(() => migrate(format.version, key, records[key]), key);
  if (!Object.keys(result).every(schemaOf)) throw new BackupRefusal('damaged', [key]);
  return result;
}

function readMonth(file: BackupFile, name: string): Month {
  const key = monthKey(name);
  const month = checked(() => parseMonth(migrated(file, key)[key]), key);
  const place = impossibleValueIn(name, month);
  if (place) throw new BackupRefusal('impossible', [key, ...place]);
  return month;
}

/** All but the months, as the file has it. */
function readClaims(file: BackupFile, monthNames: string[]): { data: AppData; digests: Year } {
  const keys = Object.keys(omit(file.records, monthNames.map(monthKey)));
  const records = keys.flatMap(key => Object.entries(migrated(file, key)));
  const core = checked(() => restoredCore.parse(Object.fromEntries(records)));
  const digests = records
    .filter(([key]) => isYearKey(key))
    .flatMap(([key, year]) => Object.entries(checked(() => yearSchema.parse(year), key)));
  return { data: { ...core, months: {}, years: {} }, digests: Object.fromEntries(digests) };
}

const headlineOf = (data: AppData): unknown[] => [
  pick(data.progress, ['totalXp', 'level']),
  pick(data.progress.totals, ['xp', 'steps', 'sessionsKept', 'sessionsCompleted']),
  countedRuns(data),
];

/** Checks a whole file, and throws a `BackupRefusal` that names the first thing wrong with it. */
export async function readBackup(picked: PickedFile, onProgress: OnProgress): Promise<Backup> {
  const file = await openBackupFile(picked);
  const { exportedAt, photo, setAside } = file;
  const monthNames = monthsAmong(Object.keys(file.records)).sort();
  const { data: claimed, digests } = readClaims(file, monthNames);
  const exportedOn =
    claimed.settings.lastBackupOn ?? dateOf({ at: exportedAt, zone: claimed.healthSync.zone });

  // A file's totals are believed only for history that it shows to have been lost.
  const damaged = damagedAmong(Object.keys(setAside));
  const damagedMonths = monthsAmong(damaged);
  const lacksDigests = damagedMonths.some(name => hasLostItsYear(name, damaged));
  const { data, texts } = await rebuildRecords(
    asBackedUp(claimed, exportedOn),
    {
      monthNames,
      readMonths: names => Object.fromEntries(names.map(name => [name, readMonth(file, name)])),
      believed: {
        digests: pick(digests, damagedMonths),
        totals: lacksDigests ? claimed.progress.totals : NO_TOTALS,
        damagedMonths,
      },
    },
    exportedOn,
    onProgress,
  );
  const coreTexts = mapValues({ format: FORMAT, ...recordsOf(data) }, encodeRecord);
  return {
    exportedAt,
    photo,
    core: data,
    differsFromFile: !isEqual(headlineOf(claimed), headlineOf(data)),
    texts: { ...setAside, ...texts, ...coreTexts },
  };
}
