import type { Awards, BadgeProgress } from '../../model/awards';
import type { DailySummary } from '../../model/history';
import type { AppData } from '../../model/records';
import { dayOf } from '../history/lookup';
import { dateOf, type Moment } from '../time/calendar';
import { type Badge, BADGES } from './catalog';
import { METRICS } from './metrics';

/** The goal badge's target is counted in daily goals. */
export const targetOf = (badge: Badge, dailyGoal: number): number =>
  badge.metric === 'dayGoal' ? badge.target * dailyGoal : badge.target;

function isEarned(badge: Badge, data: AppData, days: DailySummary[]): boolean {
  // A session filed days late may have completed a streak that has since ended.
  if (badge.metric === 'streak') return data.progress.bestStreak >= badge.target;
  return days.some(day => METRICS[badge.metric](data, day) >= targetOf(badge, day.goal));
}

export const unlockedBadges = (awards: Pick<Awards, 'badges'>): BadgeProgress[] =>
  awards.badges.filter(badge => badge.unlockedAt !== null);

/** Progress shows today's figures, but any changed day can unlock. Nothing is ever locked again. */
export function evaluateBadges(
  data: AppData,
  changedDays: DailySummary[],
  now: Moment,
  sessionId: string | null,
): BadgeProgress[] {
  const today = dayOf(data, dateOf(now));
  const unlocked = new Map(unlockedBadges(data.awards).map(each => [each.badgeId, each]));
  return BADGES.map(badge => {
    const kept = unlocked.get(badge.id);
    if (kept) return kept;
    const current = METRICS[badge.metric](data, today);
    return isEarned(badge, data, [today, ...changedDays])
      ? { badgeId: badge.id, current: targetOf(badge, today.goal), unlockedAt: now.at, sessionId }
      : { badgeId: badge.id, current, unlockedAt: null, sessionId: null };
  });
}
