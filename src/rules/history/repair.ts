import type { AppData, CoreRecords, History } from '../../model/records';
import { grantRewards } from '../awards/grantRewards';
import { markAnnounced, unannouncedRewards } from '../awards/rewards';
import { outcome } from '../events';
import { BADGES } from '../badges/catalog';
import { withRuns } from '../streak/runs';
import type { Moment } from '../time/calendar';
import { rebuildDigests, rebuildRuns } from './rebuild';
import { sumTotals } from './totals';

/** Shares leave no history, but the sharing badges have been counting them. */
function sharesSeenByBadges({ awards }: AppData): number {
  const ids: string[] = BADGES.filter(badge => badge.metric === 'shares').map(badge => badge.id);
  const counts = awards.badges.filter(each => ids.includes(each.badgeId)).map(each => each.current);
  return Math.max(0, ...counts);
}

/** Fills the gaps in the sound records. `months` is the whole history, if the index was lost. */
export function repair(
  sound: Partial<CoreRecords>,
  fresh: AppData,
  months: History['months'],
  now: Moment,
): AppData {
  let data = { ...fresh, ...sound };
  if (!sound.progress) {
    const totals = sumTotals(Object.values(rebuildDigests(months)).map(digest => digest.totals));
    const shareCount = sharesSeenByBadges(data);
    data = { ...data, progress: { ...data.progress, totals, shareCount } };
  }
  if (!sound.progress || !sound.pastRuns) data = withRuns(data, rebuildRuns(months));
  if (!sound.awards) {
    // What is won back here was celebrated the first time.
    data = grantRewards(data, outcome(data, { kind: 'stepsSynced' }), now);
    data = markAnnounced(data, unannouncedRewards(data));
  }
  return data;
}
