import type { Awards } from './format1';

const STREAK_MARKS = [365, 100, 60, 30, 14, 7, 3];

/** Format 1 forgot a streak's celebration once it was shown, so only waiting ones are left. */
const waitingStreaks = ({ celebrations, streakCelebratedOn }: Awards): object[] =>
  celebrations
    .filter(each => each.kind === 'streak')
    .flatMap(({ days, isMilestone, isNewBest }) => [
      ...(isMilestone ? [{ kind: 'streak', value: STREAK_MARKS.find(mark => mark <= days) }] : []),
      ...(isNewBest ? [{ kind: 'bestStreak', value: days }] : []),
    ])
    .map(crossed => ({
      ...crossed,
      date: streakCelebratedOn,
      sessionId: null,
      isAnnounced: false,
    }));

/** The rebuild drops any milestone that the user has since fallen below. */
export function migrateAwards(awards: Awards): object {
  const { badges, levelUps, celebrations } = awards;
  const waitingBadges = celebrations.flatMap(each => (each.kind === 'badges' ? each.badgeIds : []));
  const waitingLevels = celebrations.flatMap(each => (each.kind === 'level' ? each.level : []));
  const levels = levelUps.map(({ level, sessionId }) => ({
    kind: 'level',
    value: level,
    date: null,
    sessionId,
    isAnnounced: !waitingLevels.includes(level),
  }));
  return {
    badges: badges.map(badge => ({
      ...badge,
      isAnnounced: badge.unlockedAt !== null && !waitingBadges.includes(badge.badgeId),
    })),
    milestones: [...levels, ...waitingStreaks(awards)],
    unjudged: [],
  };
}
