import { groupBy, keyBy, sortBy } from 'es-toolkit';
import type { BadgeProgress } from '../../model/awards';
import type { Records } from '../../model/records';
import { minXpOf } from '../experience/levels';
import { dayOf } from '../history/lookup';
import { dateOf } from '../time/calendar';
import { type Badge, type BadgeKind, BADGES, METALS } from './catalog';
import { targetOf } from './evaluate';

/** Where the user stands with a badge. */
export interface BadgeStanding {
  badge: Badge;
  /** The local date on which it was won, or null while it is locked. */
  wonOn: string | null;
  /** At most the target. A level is measured in XP, since each takes more than the one before. */
  current: number;
  target: number;
}

/** `zone` serves for a badge that was won before its own was kept. */
export const dateWon = (progress: BadgeProgress, zone: string): string | null =>
  progress.unlockedAt === null
    ? null
    : dateOf({ at: progress.unlockedAt, zone: progress.zone ?? zone });

export function badgeStandings(data: Records, today: string, zone: string): BadgeStanding[] {
  const stored = keyBy(data.awards.badges, progress => progress.badgeId);
  const { goal } = dayOf(data, today);
  return BADGES.map(badge => {
    const progress = stored[badge.id];
    const [current, target] =
      badge.metric === 'level'
        ? [data.progress.totalXp, minXpOf(badge.target)]
        : [progress?.current ?? 0, targetOf(badge, goal)];
    const wonOn = progress ? dateWon(progress, zone) : null;
    return { badge, wonOn, current: Math.min(current, target), target };
  });
}

const difficultyOf = ({ badge }: BadgeStanding): number => METALS.indexOf(badge.metal);

/** The locked badges, from the furthest along. Among equals, the easiest comes first. */
export const nearestFirst = (standings: BadgeStanding[]): BadgeStanding[] =>
  sortBy(
    standings.filter(({ wonOn }) => wonOn === null),
    [({ current, target }) => -current / target, difficultyOf, 'target'],
  );

/** The kinds in the catalog's order, each from bronze to gold. */
export const byKind = (standings: BadgeStanding[]): [BadgeKind, BadgeStanding[]][] =>
  Object.entries(groupBy(standings, ({ badge }) => badge.kind)).map(([kind, group]) => [
    kind as BadgeKind,
    sortBy(group, [difficultyOf]),
  ]);
