/** What one record can give back when another is lost. */
import type { AppData } from '../../model/records';
import { grantRewards } from '../awards/grantRewards';
import { markAnnounced, unannouncedRewards } from '../awards/rewards';
import { BADGES } from '../badges/catalog';
import { outcome } from '../events';
import type { Moment } from '../time/calendar';

/** Shares leave no history, but the sharing badges have been counting them. */
export function withSharesSeenByBadges(data: AppData): AppData {
  const ids: string[] = BADGES.filter(badge => badge.metric === 'shares').map(badge => badge.id);
  const sharing = data.awards.badges.filter(each => ids.includes(each.badgeId));
  const shareCount = Math.max(0, ...sharing.map(each => each.current));
  return { ...data, progress: { ...data.progress, shareCount } };
}

/** What is won back here was celebrated the first time. */
export function withBadgesWonBack(data: AppData, now: Moment): AppData {
  const granted = grantRewards(data, outcome(data, { kind: 'stepsSynced' }), now);
  return markAnnounced(granted, unannouncedRewards(granted));
}
