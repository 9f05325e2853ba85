import * as z from 'zod/mini';
import { instant, intWithin, localDate, someText, weekdays } from './fields';
import { LIMITS } from './limits';
import { rememberedPad } from './pad';

export const profileSchema = z.object({
  id: z.string(),
  displayName: someText,
  avatarUri: z.nullable(z.string()),
  createdAt: instant,
});

export const stepSourceName = z.enum(['health', 'builtin']);
const timeOfDay = z.iso.time({ precision: -1 });
const duration = intWithin(LIMITS.durationMin);

/** How a block runs. Each block keeps the values that it started with. */
export const blockOptions = z.object({
  rounds: intWithin(LIMITS.rounds),
  walksIn: z.enum(['focus', 'breaks', 'always']),
  shortBreakMin: intWithin(LIMITS.breakMin),
  longBreakMin: intWithin(LIMITS.breakMin),
  autoStartsRounds: z.boolean(),
});

export const settingsSchema = z.object({
  dailyStepGoal: intWithin(LIMITS.dailyStepGoal),
  stepSource: stepSourceName,
  strideCm: intWithin(LIMITS.strideCm),
  units: z.enum(['km', 'mi']),
  workStart: timeOfDay,
  workEnd: z.union([timeOfDay, z.literal('24:00')]),
  workDays: weekdays,
  remindersOn: z.boolean(),
  reminderIntervalMin: intWithin(LIMITS.reminderIntervalMin),
  walkingPadMode: z.boolean(),
  defaultDurations: z.object({ quick: duration, pad: duration, street: duration }),
  ...blockOptions.shape,
  phoneOnDesk: z.boolean(),
  beltKmh: z.number().check(z.gte(LIMITS.beltKmh.min), z.lte(LIMITS.beltKmh.max)),
  pad: z.nullable(rememberedPad),
  strideOfferAnswered: z.boolean(),
  daysOff: z.boolean(),
  daysOffAnswered: z.boolean(),
  cardShape: z.enum(['square', 'story']),
  cardBackdrop: z.enum(['landscape', 'plain']),
  cardShowsProfile: z.boolean(),
  lastBackupOn: z.nullable(localDate),
});

export type Profile = z.infer<typeof profileSchema>;
export type BlockOptions = z.infer<typeof blockOptions>;
export type Settings = z.infer<typeof settingsSchema>;
export type Units = Settings['units'];
export type StepSourceName = Settings['stepSource'];
export type CardShape = Settings['cardShape'];
