import * as z from 'zod/mini';
import { awardsSchema } from './awards';
import { daysOffSchema } from './daysOff';
import { healthSyncSchema, type Month, progressSchema, runsSchema, type Year } from './history';
import { profileSchema, settingsSchema } from './settings';
import { type OpenSession, timerSchema } from './timer';

/** The records that are read at every launch, by key. */
export const coreSchema = z.object({
  profile: profileSchema,
  settings: settingsSchema,
  timer: timerSchema,
  progress: progressSchema,
  pastRuns: runsSchema,
  daysOff: daysOffSchema,
  awards: awardsSchema,
  healthSync: healthSyncSchema,
});

export type CoreRecords = z.infer<typeof coreSchema>;

export const CORE_KEYS = z.keyof(coreSchema).options;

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

/** The part of the data that stands still while a session runs. Rules that only read take this. */
export type Records = Omit<AppData, 'timer' | 'healthSync'> & {
  timer: { open: Pick<OpenSession, 'date'> | null };
};
