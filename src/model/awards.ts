import * as z from 'zod';
import { LIMITS } from './limits';
import { count, instant, intWithin, localDate } from './fields';

const level = intWithin(LIMITS.level);
const wonBySession = z.string().nullable();

const badgeProgress = z.object({
  badgeId: z.string(),
  current: count,
  unlockedAt: instant.nullable(),
  sessionId: wonBySession,
});

const celebration = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('level'), level }),
  z.object({ kind: z.literal('badges'), badgeIds: z.array(z.string()) }),
  z.object({
    kind: z.literal('streak'),
    days: count,
    isMilestone: z.boolean(),
    isNewBest: z.boolean(),
  }),
]);

export const awardsSchema = z.object({
  badges: z.array(badgeProgress),
  /** Each level reached for the first time. One that is lost and won back is not celebrated again. */
  levelUps: z.array(z.object({ level, sessionId: wonBySession })),
  streakCelebratedOn: localDate.nullable(),
  /** Stored, so that a reward won just before a restart is still shown. */
  celebrations: z.array(celebration),
});

export type BadgeProgress = z.infer<typeof badgeProgress>;
export type Celebration = z.infer<typeof celebration>;
export type Awards = z.infer<typeof awardsSchema>;
