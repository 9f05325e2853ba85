import { union } from 'es-toolkit';
import { inBatches, type OnProgress } from '../async/inBatches';
import { csvOf, type CsvRow, csvRowOf } from '../format/sessionsCsv';
import type { AppData } from '../model/records';
import { keptSessions } from '../rules/history/lookup';
import type { Archive } from './Archive';
import { incompleteMonths } from './backup';
import { scanMonths } from './readHistory';
import { monthsAmong } from './records';

export interface CsvReport {
  sessionCount: number;
  /** Months of which some sessions could not be read, and so are not in the file. */
  damagedMonths: string[];
}

/** Every kept session, oldest first. What is in memory outranks the disk, as it may be unsaved. */
export async function writeCsv(
  archive: Archive,
  data: AppData,
  onProgress: OnProgress,
): Promise<CsvReport & { text: string }> {
  const rows: CsvRow[] = [];
  const names = union(monthsAmong(await archive.keys()), Object.keys(data.months)).sort();
  await inBatches(names, onProgress, async batch => {
    const unread = batch.filter(name => !data.months[name]);
    const records = { ...data, months: { ...(await scanMonths(archive, unread)), ...data.months } };
    const sessions = batch.flatMap(name => keptSessions(records, name).reverse());
    rows.push(...sessions.map(session => csvRowOf(records, session)));
  });
  const damagedMonths = await incompleteMonths(archive, data);
  return { text: csvOf(rows), sessionCount: rows.length, damagedMonths };
}
