import type { Milestone } from '../../model/awards';
import type { Records } from '../../model/records';
import { type Badge, BADGES } from '../badges/catalog';
import { dateWon } from '../badges/standing';
import { goldenTomatoesOf } from '../experience/levels';
import { routesFinished } from '../journey/journey';
import type { Achievement } from './cardRequest';

export type MilestoneFacts = {
  card: 'milestone';
  /** Null when no date was kept for it. */
  date: string | null;
} & (Pick<Milestone, 'kind' | 'value'> | { kind: 'badge'; badge: Badge });

const REACHED: Record<Milestone['kind'], (progress: Records['progress']) => number> = {
  level: ({ level }) => level,
  goldenTomato: ({ totalXp }) => goldenTomatoesOf(totalXp),
  route: ({ totals }) => routesFinished(totals.distanceM),
  streak: ({ bestStreak }) => bestStreak,
  bestStreak: ({ bestStreak }) => bestStreak,
};

/** Null for what has not been won, or was taken back by a correction. */
export function milestoneFacts(
  { awards, progress }: Records,
  achievement: Achievement,
  zone: string,
): MilestoneFacts | null {
  if (achievement.kind === 'badge') {
    const badge = BADGES.find(({ id }) => id === achievement.badgeId);
    const won = awards.badges.find(({ badgeId }) => badgeId === achievement.badgeId);
    const date = won && dateWon(won, zone);
    return badge && date ? { card: 'milestone', kind: 'badge', badge, date } : null;
  }
  const { kind, value } = achievement;
  if (REACHED[kind](progress) < value) return null;
  const crossing = awards.milestones.filter(each => each.kind === kind && each.value === value);
  return { card: 'milestone', kind, value, date: crossing.at(-1)?.date ?? null };
}
