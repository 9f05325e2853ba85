import * as z from 'zod/mini';
import { localDate, weekdays, zoneName } from './fields';

/** The days that neither add to the streak nor break it. */
export const daysOffSchema = z.object({
  /** Which weekdays were off from which date on, so that a change never rewrites the past. */
  log: z.array(z.object({ from: localDate, weekdays })),
  /** Single dates, in order. */
  timeOff: z.array(localDate),
  /** The user wants no more questions about days missed up to this one. */
  dismissedUpTo: z.nullable(localDate),
  /** Where and when the app was last in view, which shows a date lost in the air. */
  lastLook: z.nullable(z.object({ date: localDate, zone: zoneName })),
});

export type DaysOff = z.infer<typeof daysOffSchema>;
