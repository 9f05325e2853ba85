import * as z from 'zod/mini';
import { count, hourOfDay, instant, intWithin, localDate, someText, zoneName } from './fields';
import { LIMITS } from './limits';
import { stepSourceName } from './settings';

export const sessionPlan = z.object({
  type: z.enum(['quick', 'pad', 'street', 'endOfDay']),
  plannedMin: z.nullable(intWithin(LIMITS.durationMin)),
});

/** Enough to find a session: `date` is the local date on which it started. */
export const sessionRef = z.object({ id: z.string(), date: localDate });

/** What a session has from its start, and keeps when it is filed. */
export const sessionBasics = z.object({
  ...sessionRef.shape,
  ...sessionPlan.shape,
  /** Added while it ran. It lengthens the countdown, but not the plan. */
  overtimeMin: count,
  isBreak: z.boolean(),
  isSeated: z.boolean(),
  label: z.nullable(someText),
  startedAt: instant,
  zone: zoneName,
  strideCm: intWithin(LIMITS.strideCm),
});

const stepsOrigin = z.enum([
  'edited',
  'pad',
  'padDistance',
  'health',
  'desk',
  'sensor',
  'seated',
  'estimate',
]);

/** A part of the active time with no pause, no change of local hour and no change of pad in it. */
const slice = z.object({
  from: instant,
  to: instant,
  date: localDate,
  hour: hourOfDay,
  /** What each source found here. One that took no part is absent. */
  counts: z.partialRecord(stepsOrigin, count),
  /** The distance, where a pad measured it. */
  metres: z.optional(count),
  /** The most steps that a pad's counters allow, where they could not be followed. */
  atMost: z.optional(count),
  /** How its measured steps fell over the active minutes, in case the session is cut short. */
  byMinute: z.optional(z.array(count)),
  /** The source that stands, and its steps. */
  origin: stepsOrigin,
  steps: count,
});

/** All that cutting a session short changes. */
const extent = z.object({
  state: z.enum(['completed', 'ended', 'discarded']),
  endedAt: instant,
  activeSec: count,
  pausedSec: count,
  slices: z.array(slice),
});

export const sessionSchema = z.object({
  ...sessionBasics.shape,
  ...extent.shape,
  /** Entered afterwards, with no timer. */
  isAdded: z.boolean(),
  stepSource: stepSourceName,
  typed: z.object({ steps: z.optional(count), distanceM: z.optional(count) }),
  /** The session as the timer measured it, once its minutes have been lowered. */
  uncut: z.nullable(extent),
  /** The first-ranked source among its slices. */
  stepsOrigin,
  steps: count,
  distanceM: count,
  xpAwarded: count,
});

export type SessionPlan = z.infer<typeof sessionPlan>;
export type SessionType = SessionPlan['type'];
export type SessionRef = z.infer<typeof sessionRef>;
export type SessionBasics = z.infer<typeof sessionBasics>;
export type StepsOrigin = z.infer<typeof stepsOrigin>;
export type Slice = z.infer<typeof slice>;
export type Session = z.infer<typeof sessionSchema>;
