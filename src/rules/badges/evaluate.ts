import type { Awards, BadgeProgress } from '../../model/awards';
import type { DailySummary } from '../../model/history';
import type { Records } from '../../model/records';
import { dayOf } from '../history/lookup';
import type { Moment } from '../time/calendar';
import { type Badge, BADGES } from './catalog';
import { METRICS } from './metrics';

/** A chance to unlock badges: which, the days to look at, and the date and session to give them. */
export interface Occasion extends Moment {
  unlocks(badge: Badge): boolean;
  days: DailySummary[];
  sessionId: string | null;
}

/** The goal badge's target is counted in daily goals. */
export const targetOf = (badge: Badge, dailyGoal: number): number =>
  badge.metric === 'dayGoal' ? badge.target * dailyGoal : badge.target;

function isEarned(badge: Badge, data: Records, days: DailySummary[]): boolean {
  // A session filed days late may have completed a streak that has since ended.
  if (badge.metric === 'streak') return data.progress.bestStreak >= badge.target;
  return days.some(day => METRICS[badge.metric](data, day) >= targetOf(badge, day.goal));
}

export const unlockedBadges = (awards: Pick<Awards, 'badges'>): BadgeProgress[] =>
  awards.badges.filter(badge => badge.unlockedAt !== null);

/** Progress shows today's figures. Only an occasion unlocks, and nothing is ever locked again. */
export function evaluateBadges(data: Records, date: string, occasion: Occasion): BadgeProgress[] {
  const today = dayOf(data, date);
  const unlocked = new Map(unlockedBadges(data.awards).map(each => [each.badgeId, each]));
  return BADGES.map(badge => {
    const kept = unlocked.get(badge.id);
    if (kept) return kept;
    const locked = { badgeId: badge.id, unlockedAt: null, sessionId: null, isAnnounced: false };
    if (!occasion.unlocks(badge) || !isEarned(badge, data, occasion.days)) {
      return { ...locked, current: METRICS[badge.metric](data, today) };
    }
    const { at, zone, sessionId } = occasion;
    return { ...locked, current: targetOf(badge, today.goal), unlockedAt: at, zone, sessionId };
  });
}
