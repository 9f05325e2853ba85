import { difference, isEqual } from 'es-toolkit';
import type { Awards, Celebration } from '../../model/awards';
import type { DailySummary } from '../../model/history';
import type { AppData } from '../../model/records';
import { evaluateBadges, unlockedBadges } from '../badges/evaluate';
import { levelOf } from '../experience/levels';
import { monthAt } from '../history/lookup';
import { countedRuns } from '../streak/runs';
import { type Streak, streakOf } from '../streak/streak';
import { nextMilestone } from '../streak/tiers';
import { dateOf, dateOfDay, type Moment } from '../time/calendar';

const celebrating = (awards: Awards, celebration: Celebration): Awards => ({
  ...awards,
  celebrations: [...awards.celebrations, celebration],
});

function awardLevel(awards: Awards, level: number, sessionId: string | null): Awards {
  if (level <= (awards.levelUps.at(-1)?.level ?? 1)) return awards;
  const levelUps = [...awards.levelUps, { level, sessionId }];
  return celebrating({ ...awards, levelUps }, { kind: 'level', level });
}

function awardStreak(awards: Awards, was: Streak, is: Streak, today: string): Awards {
  if (is.daysCounted <= was.daysCounted || awards.streakCelebratedOn === today) return awards;
  const isMilestone = is.days >= (nextMilestone(was.days) ?? Infinity);
  const isNewBest = is.bestBefore > 0 && was.days <= is.bestBefore && is.days > is.bestBefore;
  if (!isMilestone && !isNewBest) return awards;
  return celebrating(
    { ...awards, streakCelebratedOn: today },
    { kind: 'streak', days: is.days, isMilestone, isNewBest },
  );
}

/** New badges join those still waiting, such as when the sensor's last steps win one more. */
function awardBadges(awards: Awards, badges: Awards['badges']): Awards {
  const won = difference(unlockedBadges({ badges }), awards.badges).map(badge => badge.badgeId);
  if (won.length === 0) return { ...awards, badges };
  const waiting = awards.celebrations.flatMap(each =>
    each.kind === 'badges' ? each.badgeIds : [],
  );
  const celebrations = awards.celebrations.filter(each => each.kind !== 'badges');
  return celebrating(
    { ...awards, badges, celebrations },
    { kind: 'badges', badgeIds: [...waiting, ...won] },
  );
}

const changedDays = (before: AppData, after: AppData): DailySummary[] =>
  Object.entries(after.months)
    .filter(([name, month]) => month !== before.months[name])
    .flatMap(([name, month]) => difference(month.days, monthAt(before, name).days));

/** An unchanged record keeps its identity, so it is neither written nor drawn again. */
const keepIfEqual = <T>(previous: T, next: T): T => (isEqual(previous, next) ? previous : next);

/** Derives the level, the streak and the badges after a change, and queues what it won. */
export function review(
  before: AppData,
  after: AppData,
  now: Moment,
  amendedId: string | null,
): AppData {
  const today = dateOf(now);
  const justEnded = after.timer.open ? null : before.timer.open;
  const sessionId = justEnded?.id ?? amendedId;
  const streak = streakOf(after, today);
  const lastRun = countedRuns(after).at(-1);
  const progress = keepIfEqual(after.progress, {
    ...after.progress,
    totalXp: after.progress.totals.xp,
    level: levelOf(after.progress.totals.xp),
    streakDays: streak.days,
    bestStreak: streak.best,
    lastStreakDate: lastRun ? dateOfDay(lastRun[1]) : null,
  });
  const badges = evaluateBadges({ ...after, progress }, changedDays(before, after), now, sessionId);
  const withLevel = awardLevel(after.awards, progress.level, sessionId);
  const withStreak = awardStreak(withLevel, streakOf(before, today), streak, today);
  return { ...after, progress, awards: keepIfEqual(after.awards, awardBadges(withStreak, badges)) };
}
