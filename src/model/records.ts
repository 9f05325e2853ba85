import * as z from 'zod';
import { awardsSchema } from './awards';
import { healthSyncSchema, type Month, progressSchema, runsSchema, type Year } from './history';
import { timerSchema } from './session';
import { profileSchema, settingsSchema } from './settings';

/** The records that are read at every launch, by key. */
export const coreSchema = z.object({
  profile: profileSchema,
  settings: settingsSchema,
  timer: timerSchema,
  progress: progressSchema,
  pastRuns: runsSchema,
  awards: awardsSchema,
  healthSync: healthSyncSchema,
});

export type CoreRecords = z.infer<typeof coreSchema>;

export const CORE_KEYS = coreSchema.keyof().options;

/** The part of the history that has been read, by "YYYY-MM" and "YYYY". */
export interface History {
  months: Record<string, Month>;
  years: Record<string, Year>;
}

export interface HistoryRequest {
  months: string[];
  years?: string[];
}

export type AppData = CoreRecords & History;
