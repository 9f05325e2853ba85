import { groupBy, mapValues } from 'es-toolkit';
import { inBatches, type OnProgress } from '../async/inBatches';
import type { Month, Year } from '../model/history';
import type { AppData, History } from '../model/records';
import { rebuildDigests, rebuildRuns } from '../rules/history/rebuild';
import { type KeptIndex, reindex, withDaysRebuilt } from '../rules/history/reindex';
import { countedRuns } from '../rules/streak/runs';
import { yearOf } from '../rules/time/calendar';
import { encodeRecord, monthKey, type Texts, yearKey } from './records';

/** A store's history, or a backup's. */
interface Source {
  monthNames: string[];
  readMonths(names: string[]): History['months'] | Promise<History['months']>;
  believed: Pick<KeptIndex, 'digests' | 'totals' | 'damagedMonths'>;
}

/** The one rebuild behind an upgrade, a repair and a restore. `texts` are the months and years. */
export async function rebuildRecords(
  core: AppData,
  { monthNames, readMonths, believed }: Source,
  today: string,
  onProgress: OnProgress,
): Promise<{ data: AppData; texts: Texts }> {
  const texts: Texts = {};
  const digests: Year = {};
  const daysOnly: Record<string, Pick<Month, 'days'>> = {};
  await inBatches(monthNames, onProgress, async names => {
    const read = await readMonths(names);
    const months = mapValues(read, (month, name) => withDaysRebuilt(core, name, month));
    Object.assign(digests, rebuildDigests(months));
    for (const [name, month] of Object.entries(months)) {
      if (month.days.length === 0) continue;
      texts[monthKey(name)] = encodeRecord(month, monthKey(name));
      daysOnly[name] = { days: month.days };
    }
  });

  const [firstDate = null] = Object.values(daysOnly)
    .map(({ days }) => days[0]?.date)
    .sort();
  const rebuilt = { digests, runs: rebuildRuns(daysOnly), firstDate };
  const kept = { ...believed, runs: countedRuns(core), firstDate: core.progress.firstDate };
  const indexed = reindex(core, rebuilt, kept, today);
  const years = groupBy(Object.entries(indexed.digests), ([name]) => yearKey(yearOf(name)));
  for (const [key, year] of Object.entries(years)) {
    texts[key] = encodeRecord(Object.fromEntries(year), key);
  }
  return { data: indexed.data, texts };
}
