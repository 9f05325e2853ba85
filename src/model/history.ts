import * as z from 'zod';
import { LIMITS } from './limits';
import { count, hourOfDay, instant, intWithin, localDate, zoneName } from './fields';
import { sessionSchema } from './session';
import { stepSourceName } from './settings';

export const monthName = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

const dailySummary = z.object({
  date: localDate,
  steps: count,
  distanceM: count,
  xp: count,
  sessionsCompleted: count,
  goalMet: z.boolean(),
  stepsSource: stepSourceName,
  goal: intWithin(LIMITS.dailyStepGoal),
  strideCm: intWithin(LIMITS.strideCm),
  /** The session that crossed the goal, if one did. */
  goalSessionId: z.string().nullable(),
  /** The health store's steps outside every session's window, by hour. */
  outside: z.array(z.object({ from: instant, hour: hourOfDay, steps: count })),
});

export const monthSchema = z.object({
  sessions: z.array(sessionSchema),
  days: z.array(dailySummary),
});

/** Figures that add up over days, so that a change to one day adjusts them without a scan. */
const totals = z.object({
  xp: count,
  steps: count,
  estimatedSteps: count,
  distanceM: count,
  focusSec: count,
  sessionsKept: count,
  sessionsCompleted: count,
  goalDays: count,
  quick: count,
  pad: count,
  street: count,
  endOfDay: count,
  breaks: count,
  early: count,
  lunch: count,
  evening: count,
  weekend: count,
});

/** Totals by month, so that a year or a long streak is summed without reading its sessions. */
export const yearSchema = z.record(monthName, totals);

/** Runs of counted days, in order, each as its first and last day since 1970-01-01. */
export const runsSchema = z.array(z.tuple([z.int(), z.int()]));

export const progressSchema = z.object({
  totalXp: count,
  level: intWithin(LIMITS.level),
  streakDays: count,
  bestStreak: count,
  lastStreakDate: localDate.nullable(),
  shareCount: count,
  totals,
  recentRuns: runsSchema,
});

export const healthSyncSchema = z.object({
  syncedTo: instant,
  zone: zoneName,
  /** Steps before this are final: they precede onboarding, or were filed in another zone. */
  sealedAt: instant,
});

export type DailySummary = z.infer<typeof dailySummary>;
export type Month = z.infer<typeof monthSchema>;
export type Totals = z.infer<typeof totals>;
export type Year = z.infer<typeof yearSchema>;
export type Run = z.infer<typeof runsSchema>[number];
export type HealthSync = z.infer<typeof healthSyncSchema>;
