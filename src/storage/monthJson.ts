/**
 * A save changes one session in a month of hundreds. Sessions and days are immutable, so each keeps
 * the JSON that it was read from or first encoded to.
 */
import * as z from 'zod/mini';
import { type Month, monthSchema } from '../model/history';

type MonthJson = Record<keyof Month, unknown[]>;

const LISTS = z.keyof(monthSchema).options;

const known = new WeakMap<object, unknown>();

/** Throws zod's error if the JSON is not a month. */
export function parseMonth(json: unknown): Month {
  const month = monthSchema.parse(json);
  for (const list of LISTS) {
    const read = (json as MonthJson)[list];
    for (const [index, entry] of month[list].entries()) known.set(entry, read[index]);
  }
  return month;
}

export function monthJson(month: Month): MonthJson {
  const jsonOf = (list: keyof Month): unknown[] =>
    month[list].map(entry => {
      if (!known.has(entry)) known.set(entry, z.encode(monthSchema.shape[list].def.element, entry));
      return known.get(entry);
    });
  return { sessions: jsonOf('sessions'), days: jsonOf('days') };
}
