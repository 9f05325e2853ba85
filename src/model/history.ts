import * as z from 'zod/mini';
import { count, hourOfDay, instant, intWithin, localDate, someText, zoneName } from './fields';
import { LIMITS } from './limits';
import { sessionRef, sessionSchema } from './session';
import { stepSourceName } from './settings';

export const monthName = z.string().check(z.regex(/^\d{4}-(0[1-9]|1[0-2])$/));

const goal = intWithin(LIMITS.dailyStepGoal);

const dailySummary = z.object({
  date: localDate,
  steps: count,
  distanceM: count,
  xp: count,
  sessionsCompleted: count,
  goalMet: z.boolean(),
  stepsSource: stepSourceName,
  goal,
  /** The goal that walking has not reached, while the day has met its own only by lowering it. */
  goalLoweredFrom: z.nullable(goal),
  strideCm: intWithin(LIMITS.strideCm),
  /** The day's own session in which its steps passed the goal, if they did in one. */
  goalSessionId: z.nullable(z.string()),
  /** The health store's steps outside every session's window. With no `to`, it is a whole hour's. */
  outside: z.array(
    z.object({ from: instant, to: z.optional(instant), hour: hourOfDay, steps: count }),
  ),
});

/** Both lists are in order of time. */
export const monthSchema = z.object({
  sessions: z.array(sessionSchema),
  days: z.array(dailySummary),
});

/** Figures that add up over days, so that a change to one day adjusts them without a scan. */
const totals = z.object({
  xp: count,
  steps: count,
  estimatedSteps: count,
  /** Those that belong to no kept session. */
  outsideSteps: count,
  distanceM: count,
  focusSec: count,
  sessionsKept: count,
  sessionsCompleted: count,
  daysCounted: count,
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

const labelFocus = z.object({ label: someText, focusSec: count });

/** A month in brief, so that a year or a long streak is shown without reading its sessions. */
const monthDigest = z.object({
  totals,
  labels: z.array(labelFocus),
  /** From the 1st of the month. */
  stepsByDay: z.array(count),
  /** Likewise. Null for a day with no record. */
  goalByDay: z.array(z.nullable(goal)),
});

export const yearSchema = z.record(monthName, monthDigest);

/** Runs of counted days, in order, each as its first and last day since 1970-01-01. */
export const runsSchema = z.array(z.tuple([z.int(), z.int()]));

export const progressSchema = z.object({
  totalXp: count,
  level: intWithin(LIMITS.level),
  streakDays: count,
  bestStreak: count,
  lastStreakDate: z.nullable(localDate),
  /** The earliest day in the history. */
  firstDate: z.nullable(localDate),
  shareCount: count,
  totals,
  recentRuns: runsSchema,
});

export const healthSyncSchema = z.object({
  syncedTo: instant,
  zone: zoneName,
  /** Steps before this are final: they precede onboarding, or were filed in another zone. */
  sealedAt: instant,
  /** Sessions whose times were changed by hand. Their share of the store's steps is a guess. */
  rereads: z.array(sessionRef),
});

export type DailySummary = z.infer<typeof dailySummary>;
export type Month = z.infer<typeof monthSchema>;
export type Totals = z.infer<typeof totals>;
export type LabelFocus = z.infer<typeof labelFocus>;
export type MonthDigest = z.infer<typeof monthDigest>;
export type Year = z.infer<typeof yearSchema>;
export type Run = z.infer<typeof runsSchema>[number];
export type HealthSync = z.infer<typeof healthSyncSchema>;
