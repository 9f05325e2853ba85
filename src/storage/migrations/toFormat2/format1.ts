/**
 * The fields of format 1 that its migration reads. The others pass through, and are checked with the
 * migrated record. Instants stay ISO text.
 */
import * as z from 'zod/mini';

const count = z.int().check(z.gte(0));
const instant = z.iso.datetime({ offset: true });
const optionalCount = z.optional(count);
const fields = z.looseObject({});

const slice = z.looseObject({
  from: instant,
  to: instant,
  sensor: optionalCount,
  health: optionalCount,
  desk: optionalCount,
});

const session = z.looseObject({
  state: z.string(),
  activeSec: count,
  stepSource: z.string(),
  stepsOrigin: z.enum(['edited', 'desk', 'health', 'sensor', 'estimate']),
  steps: count,
  slices: z.array(slice),
});

export const month = z.object({ sessions: z.array(session), days: z.array(fields) });

const totals = z.looseObject({ focusSec: count, breaks: count });

export const year = z.record(z.string(), totals);

export const progress = z.looseObject({ totals });

const openSession = z.looseObject({
  seenAt: instant,
  spans: z.array(z.looseObject({ tally: z.optional(fields), settled: z.boolean() })),
  trail: z.array(z.object({ sec: count, steps: count })),
  isOnDesk: z.boolean(),
});

export const timer = z.object({
  open: z.nullable(openSession),
  awaitingSensor: z.array(openSession),
  summary: z.nullable(fields),
  lastPlan: fields,
});

/** Nothing in it is checked here, so that a bad field can fall back by itself later. */
export const settings = fields;

export const healthSync = fields;

const celebration = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('level'), level: count }),
  z.object({ kind: z.literal('badges'), badgeIds: z.array(z.string()) }),
  z.object({
    kind: z.literal('streak'),
    days: count,
    isMilestone: z.boolean(),
    isNewBest: z.boolean(),
  }),
]);

export const awards = z.object({
  badges: z.array(z.looseObject({ badgeId: z.string(), unlockedAt: z.nullable(instant) })),
  levelUps: z.array(z.object({ level: count, sessionId: z.nullable(z.string()) })),
  streakCelebratedOn: z.nullable(z.iso.date()),
  /** Those that the user had yet to see. */
  celebrations: z.array(celebration),
});

export type Slice = z.infer<typeof slice>;
export type Session = z.infer<typeof session>;
export type Totals = z.infer<typeof totals>;
export type OpenSession = z.infer<typeof openSession>;
export type Timer = z.infer<typeof timer>;
export type Awards = z.infer<typeof awards>;
