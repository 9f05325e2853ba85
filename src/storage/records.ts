import { attempt, mapKeys, omit, uniq } from 'es-toolkit';
import { nanoid } from 'nanoid/non-secure';
import * as z from 'zod/mini';
import { type Month, monthName, monthSchema, yearSchema } from '../model/history';
import { CORE_KEYS, type CoreRecords, coreSchema, type History } from '../model/records';
import { monthJson, parseMonth } from './monthJson';

/** Records as they are stored, by key. */
export type Texts = Record<string, string>;

export const FORMAT = { version: 2 };

export const formatSchema = z.object({ version: z.int().check(z.positive()) });

export const monthKey = (month: string): string => `month:${month}`;

export const yearKey = (year: string): string => `year:${year}`;

export const isYearKey = (key: string): boolean => schemaOf(key) === yearSchema;

export const monthsAmong = (keys: string[]): string[] =>
  keys.filter(key => schemaOf(key) === monthSchema).map(key => key.slice(monthKey('').length));

const SET_ASIDE = /^damaged:(.+):[\w-]+$/;

/** Unique, since a record can be damaged more than once. */
export const setAsideKey = (key: string): string => `damaged:${key}:${nanoid(6)}`;

export const isSetAside = (key: string): boolean => SET_ASIDE.test(key);

/** The keys that the set-aside records among these once had. */
export const damagedAmong = (keys: string[]): string[] =>
  uniq(keys.flatMap(key => SET_ASIDE.exec(key)?.[1] ?? []));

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

export function encodeRecord(value: unknown, key: string): string {
  const schema = schemaOf(key) ?? z.unknown();
  return JSON.stringify(
    schema === monthSchema ? monthJson(value as Month) : z.encode(schema, value),
  );
}

/** Undefined when the text is not a sound record. */
export function decodeRecord<T>(schema: z.ZodMiniType<T>, text: string): T | undefined {
  const [, record] = attempt(() => {
    const json: unknown = JSON.parse(text);
    return Object.is(schema, monthSchema) ? (parseMonth(json) as T) : schema.parse(json);
  });
  return record ?? undefined;
}
