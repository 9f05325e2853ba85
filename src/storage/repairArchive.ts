import type { OnProgress } from '../async/inBatches';
import type { AppData, CoreRecords } from '../model/records';
import { withBadgesWonBack, withSharesSeenByBadges } from '../rules/history/repair';
import { dateOf, type Moment } from '../rules/time/calendar';
import type { Archive } from './Archive';
import { scanDigests, scanMonths } from './readHistory';
import { rebuildRecords } from './rebuildRecords';
import { damagedAmong, monthsAmong } from './records';

/** Rebuilds what it can from the history, and takes any other lost record from `fresh`. */
export async function repairArchive(
  archive: Archive,
  { sound, fresh, now }: { sound: Partial<CoreRecords>; fresh: AppData; now: Moment },
  onProgress: OnProgress,
): Promise<AppData> {
  const filled = { ...fresh, ...sound };
  const core = sound.progress ? filled : withSharesSeenByBadges(filled);
  const keys = await archive.keys();
  const { data, texts } = await rebuildRecords(
    core,
    {
      monthNames: monthsAmong(keys),
      readMonths: names => scanMonths(archive, names),
      // The user has been seeing these totals, so none of them may fall.
      believed: {
        digests: await scanDigests(archive),
        totals: core.progress.totals,
        damagedMonths: monthsAmong(damagedAmong(keys)),
      },
    },
    dateOf(now),
    onProgress,
  );
  archive.stage(texts);
  return sound.awards ? data : withBadgesWonBack(data, now);
}
