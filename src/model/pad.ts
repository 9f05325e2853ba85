import * as z from 'zod/mini';
import { amount, count, instant } from './fields';

export const rememberedPad = z.object({ id: z.string(), name: z.string() });

/** What a pad counted between two active seconds. A figure that it does not report is absent. */
const stretch = z.object({
  fromSec: count,
  toSec: count,
  steps: z.optional(amount),
  metres: z.optional(amount),
  /** A gap that held more than active time, so its figures only limit the next source's. */
  isLimit: z.boolean(),
});

/** A pad's part in an open session. */
export const padLog = z.object({
  stretches: z.array(stretch),
  lastFrame: z.object({ at: instant, steps: z.optional(count), metres: z.optional(count) }),
});

export type RememberedPad = z.infer<typeof rememberedPad>;
export type PadStretch = z.infer<typeof stretch>;
export type PadLog = z.infer<typeof padLog>;
