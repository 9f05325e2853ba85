import * as z from 'zod/mini';
import { amount, count, instant, intWithin, someText } from './fields';
import { LIMITS } from './limits';
import { padLog } from './pad';
import { sessionBasics, sessionPlan, sessionRef } from './session';
import { blockOptions } from './settings';

/** A hardware step counter's reading, with the number of the boot that it has counted since. */
const tally = z.object({ count, boot: count, at: instant });

/** One stretch of active time, between a start or resume and the next pause or end. */
const span = z.object({
  from: instant,
  to: z.nullable(instant),
  sensorSteps: z.nullable(count),
  tally: z.nullable(tally),
  /** The sensor was read after the span closed. */
  isFinal: z.boolean(),
});

/** Belt speeds by active second. It is 0 while "Phone on desk" is off. */
const beltSpeeds = z.array(z.object({ fromSec: count, kmh: amount }));

const openSession = z.object({
  ...sessionBasics.shape,
  state: z.enum(['running', 'paused']),
  /** Earlier pauses, to the millisecond. */
  pausedSec: amount,
  pausedAt: z.nullable(instant),
  spans: z.array(span),
  /** The sensor's running total by active second. */
  trail: z.array(z.object({ sec: count, steps: count })),
  belt: beltSpeeds,
  /** When the switch was last turned on, and the speeds until then. */
  beltTurnedOn: z.nullable(z.object({ sec: count, over: beltSpeeds })),
  pad: z.nullable(padLog),
});

/** The sessions that share one Summary. */
const outing = z.object({ sessions: z.array(sessionRef), litStreak: z.boolean() });

/** What a tap on Start sets going. A single session is a block of one round. */
const block = z.object({
  id: z.string(),
  plan: sessionPlan,
  ...blockOptions.shape,
  /** The round under way, or the one that the present break follows. */
  round: intWithin(LIMITS.rounds),
  /** The time between two rounds with no session open. Once it is over, the next waits for a tap. */
  rest: z.nullable(z.object({ from: instant, to: instant, isOver: z.boolean() })),
  /** The next session counts on from here, though nobody may read the counter at its start. */
  tally: z.nullable(tally),
  ...outing.shape,
});

export const timerSchema = z.object({
  block: z.nullable(block),
  open: z.nullable(openSession),
  /** The clock's last saved reading. An earlier one means that the clock was set back. */
  seenAt: instant,
  /** Finished sessions whose last steps the sensor or a pad has yet to report. */
  closing: z.array(openSession),
  /** The Summary that the user has yet to close. */
  summary: z.nullable(z.object({ ...outing.shape, asksIfForgotten: z.boolean() })),
  lastPlan: sessionPlan,
  label: z.nullable(someText),
  /** Newest first. */
  recentLabels: z.array(someText),
});

export type Tally = z.infer<typeof tally>;
export type Span = z.infer<typeof span>;
export type OpenSession = z.infer<typeof openSession>;
export type Block = z.infer<typeof block>;
export type Timer = z.infer<typeof timerSchema>;
