import { attempt, mapKeys, omit } from 'es-toolkit';
import * as z from 'zod/mini';
import { monthName, monthSchema, yearSchema } from '../model/history';
import { CORE_KEYS, type CoreRecords, coreSchema, type History } from '../model/records';

export const FORMAT = { version: 2 };

export const formatSchema = z.object({ version: z.int().check(z.positive()) });

export const monthKey = (month: string): string => `month:${month}`;

export const yearKey = (year: string): string => `year:${year}`;

export const monthsAmong = (keys: string[]): string[] =>
  keys.filter(key => schemaOf(key) === monthSchema).map(key => key.slice(monthKey('').length));

/** Undefined for a key that names no record of the user's data. */
export function schemaOf(key: string): z.ZodMiniType | undefined {
  const name = key.split(':')[1] ?? '';
  if (key === monthKey(name) && monthName.safeParse(name).success) return monthSchema;
  if (key === yearKey(name) && /^\d{4}$/.test(name)) return yearSchema;
  const coreKey = CORE_KEYS.find(each => each === key);
  return coreKey && coreSchema.shape[coreKey];
}

/** Each record in memory, by its key. */
export const recordsOf = (data: History & Partial<CoreRecords>): Record<string, unknown> => ({
  ...omit(data, ['months', 'years']),
  ...mapKeys(data.months, (_, month) => monthKey(month)),
  ...mapKeys(data.years, (_, year) => yearKey(year)),
});

export const encodeRecord = (value: unknown, key: string): string =>
  JSON.stringify(z.encode(schemaOf(key) ?? z.unknown(), value));

/** Undefined when the text is not a sound record. */
export function decodeRecord<T>(schema: z.ZodMiniType<T>, text: string): T | undefined {
  const [, json] = attempt((): unknown => JSON.parse(text));
  return schema.safeParse(json).data;
}
