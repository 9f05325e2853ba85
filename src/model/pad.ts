import * as z from 'zod/mini';
import { amount, count, instant } from './fields';

/** The id is the one that this phone or browser gave it. The name can be empty. */
export const rememberedPad = z.object({ id: z.string(), name: z.string() });

/** What a pad counted between two active seconds. A figure that it does not report is absent. */
const stretch = z.object({
  fromSec: count,
  toSec: count,
  steps: z.optional(amount),
  metres: z.optional(amount),
  /** A gap that held more than active time, so its steps only limit the next source's. */
  isLimit: z.boolean(),
});

/** A pad's part in an open session. */
export const padLog = z.object({
  stretches: z.array(stretch),
  /** The counters that the next frame's rise is measured from. */
  lastFrame: z.object({ at: instant, steps: z.optional(count), metres: z.optional(count) }),
  /** The connection has dropped since that frame. */
  isCutOff: z.boolean(),
  /** No counter has moved yet, so the metres are speed × time. */
  isBySpeed: z.boolean(),
});

export type RememberedPad = z.infer<typeof rememberedPad>;
export type PadStretch = z.infer<typeof stretch>;
export type PadLog = z.infer<typeof padLog>;
