import * as z from 'zod/mini';
import { count, instant, localDate, zoneName } from './fields';
import { sessionRef } from './session';

const winning = {
  /** Null when something else won it, such as a share or a sync. */
  sessionId: z.nullable(z.string()),
  /** Stored, so that a reward won just before a restart is still celebrated, and only once. */
  isAnnounced: z.boolean(),
};

const badgeProgress = z.object({
  badgeId: z.string(),
  current: count,
  unlockedAt: z.nullable(instant),
  /** Where it was won. Absent until then, and for one from before zones were kept. */
  zone: z.optional(zoneName),
  ...winning,
});

/** A mark that was crossed. Unlike a badge, it goes if the user falls back below it. */
const milestone = z.object({
  kind: z.enum(['level', 'goldenTomato', 'route', 'streak', 'bestStreak']),
  /** The level, the number of Golden Tomatoes or of finished routes, or the streak's days. */
  value: count,
  /** Null for one that was crossed before dates were kept. */
  date: z.nullable(localDate),
  ...winning,
});

export const awardsSchema = z.object({
  badges: z.array(badgeProgress),
  milestones: z.array(milestone),
  /** Sessions whose figures may yet be replaced. They win no badge and announce nothing. */
  unjudged: z.array(sessionRef),
});

export type BadgeProgress = z.infer<typeof badgeProgress>;
export type Milestone = z.infer<typeof milestone>;
export type Awards = z.infer<typeof awardsSchema>;
