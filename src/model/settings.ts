import * as z from 'zod';
import { LIMITS } from './limits';
import { instant, intWithin, localDate, weekdays } from './fields';

export const profileSchema = z.object({
  id: z.string(),
  displayName: z.string().min(1),
  avatarUri: z.string().nullable(),
  createdAt: instant,
});

export const stepSourceName = z.enum(['health', 'builtin']);
const timeOfDay = z.iso.time({ precision: -1 });
const duration = intWithin(LIMITS.durationMin);

export const settingsSchema = z.object({
  dailyStepGoal: intWithin(LIMITS.dailyStepGoal),
  stepSource: stepSourceName,
  strideCm: intWithin(LIMITS.strideCm),
  units: z.enum(['km', 'mi']),
  workStart: timeOfDay,
  workEnd: timeOfDay,
  workDays: weekdays,
  remindersOn: z.boolean(),
  reminderIntervalMin: intWithin(LIMITS.reminderIntervalMin),
  walkingPadMode: z.boolean(),
  defaultDurations: z.object({ quick: duration, pad: duration, street: duration }),
  phoneOnDesk: z.boolean(),
  beltKmh: z.number().positive(),
  daysOff: z.boolean(),
  daysOffOffered: z.boolean(),
  /** Which weekdays were off from which date on, so that a change never rewrites the past. */
  daysOffLog: z.array(z.object({ from: localDate, weekdays })),
  cardShape: z.enum(['square', 'story']),
  cardShowsProfile: z.boolean(),
});

export type Profile = z.infer<typeof profileSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type Units = Settings['units'];
export type StepSourceName = Settings['stepSource'];
export type DaysOffLog = Settings['daysOffLog'];
export type CardShape = Settings['cardShape'];
