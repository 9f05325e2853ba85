import { LIMITS } from '../../model/limits';

const XP_STEP = 150;
const XP_PER_GOLDEN_TOMATO = 5000;

export const TOP_LEVEL = LIMITS.level.max;

export const minXpOf = (level: number): number => XP_STEP * (level - 1) ** 2;

export const levelOf = (xp: number): number =>
  Math.min(TOP_LEVEL, Math.floor(Math.sqrt(xp / XP_STEP)) + 1);

/** The XP at which the nth Golden Tomato ripens. The first comes with the top level. */
export const goldenTomatoXp = (nth: number): number =>
  minXpOf(TOP_LEVEL) + (nth - 1) * XP_PER_GOLDEN_TOMATO;

export const goldenTomatoesOf = (xp: number): number =>
  Math.max(0, Math.floor((xp - minXpOf(TOP_LEVEL)) / XP_PER_GOLDEN_TOMATO) + 1);

export interface LevelStanding {
  level: number;
  goldenTomatoes: number;
  /** How full the bar is, from 0 to 1. */
  fraction: number;
  /** To the next level, or from the top one to the next Golden Tomato. */
  xpToNext: number;
}

export function levelStanding(xp: number): LevelStanding {
  const [level, goldenTomatoes] = [levelOf(xp), goldenTomatoesOf(xp)];
  const [floor, next] =
    level === TOP_LEVEL
      ? [goldenTomatoXp(goldenTomatoes), goldenTomatoXp(goldenTomatoes + 1)]
      : [minXpOf(level), minXpOf(level + 1)];
  return { level, goldenTomatoes, fraction: (xp - floor) / (next - floor), xpToNext: next - xp };
}
