import * as z from 'zod';
import { LIMITS } from './limits';
import { count, hourOfDay, instant, intWithin, localDate, zoneName } from './fields';
import { stepSourceName } from './settings';

const plan = z.object({
  type: z.enum(['quick', 'pad', 'street', 'endOfDay']),
  plannedMin: intWithin(LIMITS.durationMin).nullable(),
});

/** Enough to find a session: `date` is the local date on which it started. */
const sessionRef = z.object({ id: z.string(), date: localDate });

const sessionBasics = z.object({
  ...sessionRef.shape,
  ...plan.shape,
  isBreak: z.boolean(),
  startedAt: instant,
  zone: zoneName,
  strideCm: intWithin(LIMITS.strideCm),
});

/** A hardware counter's last reading, and the steps added up from it so far. */
const counterTally = z.object({ count, boot: count, at: instant, steps: count });

/** One stretch of active time, between a start or resume and the next pause or end. */
const span = z.object({
  from: instant,
  to: instant.nullable(),
  sensorSteps: count.nullable(),
  tally: counterTally.optional(),
  /** The sensor was read after the span closed, so its count is final. */
  settled: z.boolean(),
});

const openSession = sessionBasics.extend({
  state: z.enum(['running', 'paused']),
  /** Earlier pauses, to the millisecond. */
  pausedSec: z.number().nonnegative(),
  pausedAt: instant.nullable(),
  /** The clock's last saved reading. An earlier one means that the clock was set back. */
  seenAt: instant,
  spans: z.array(span),
  /** The sensor's running total by active second. */
  trail: z.array(z.object({ sec: count, steps: count })),
  isOnDesk: z.boolean(),
  /** Belt speeds by active second. They outlast the switch, in case it is turned on again. */
  belt: z.array(z.object({ fromSec: count, kmh: z.number().positive() })),
});

/** The part of a span inside one local hour, with what each counter found there. */
const slice = z.object({
  from: instant,
  to: instant,
  date: localDate,
  hour: hourOfDay,
  sensor: count.optional(),
  health: count.optional(),
  desk: count.optional(),
});

export const sessionSchema = sessionBasics.extend({
  state: z.enum(['completed', 'ended', 'discarded']),
  endedAt: instant,
  activeSec: count,
  pausedSec: count,
  stepSource: stepSourceName,
  stepsOrigin: z.enum(['edited', 'desk', 'health', 'sensor', 'estimate']),
  steps: count,
  distanceM: count,
  xpAwarded: count,
  slices: z.array(slice),
});

export const timerSchema = z.object({
  open: openSession.nullable(),
  /** Finished sessions whose last steps the sensor has yet to report. */
  awaitingSensor: z.array(openSession),
  /** The Summary that the user has yet to close. */
  summary: sessionRef.extend({ litStreak: z.boolean(), offersDaysOff: z.boolean() }).nullable(),
  lastPlan: plan,
});

export type SessionPlan = z.infer<typeof plan>;
export type SessionType = SessionPlan['type'];
export type SessionRef = z.infer<typeof sessionRef>;
export type CounterTally = z.infer<typeof counterTally>;
export type Span = z.infer<typeof span>;
export type OpenSession = z.infer<typeof openSession>;
export type Slice = z.infer<typeof slice>;
export type Session = z.infer<typeof sessionSchema>;
export type StepsOrigin = Session['stepsOrigin'];
export type Timer = z.infer<typeof timerSchema>;
