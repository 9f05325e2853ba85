import { LIMITS } from '../../model/limits';

const XP_STEP = 150;

export const TOP_LEVEL = LIMITS.level.max;

export const minXpOf = (level: number): number => XP_STEP * (level - 1) ** 2;

export const levelOf = (xp: number): number =>
  Math.min(TOP_LEVEL, Math.floor(Math.sqrt(xp / XP_STEP)) + 1);

export interface LevelStanding {
  level: number;
  /** How full the bar is, from 0 to 1. */
  fraction: number;
  /** Null at the top level. */
  xpToNext: number | null;
}

export function levelStanding(xp: number): LevelStanding {
  const level = levelOf(xp);
  if (level === TOP_LEVEL) return { level, fraction: 1, xpToNext: null };
  const [floor, next] = [minXpOf(level), minXpOf(level + 1)];
  return { level, fraction: (xp - floor) / (next - floor), xpToNext: next - xp };
}
