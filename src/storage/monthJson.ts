/**
 * A save changes one session in a month of hundreds. Sessions and days are immutable, so each keeps
 * the JSON that it was read from or first encoded to.
 */
import * as z from 'zod/mini';
import { type Month, monthSchema } from '../model/history';

export type MonthJson = Record<keyof Month, unknown[]>;

const LISTS = z.keyof(monthSchema).options;

const known = new WeakMap<object, unknown>();

export function rememberMonthJson(month: Month, json: MonthJson): void {
  for (const list of LISTS) {
    for (const [index, entry] of month[list].entries()) known.set(entry, json[list][index]);
  }
}

export function monthJson(month: Month): MonthJson {
  const jsonOf = (list: keyof Month): unknown[] =>
    month[list].map(entry => {
      if (!known.has(entry)) known.set(entry, z.encode(monthSchema.shape[list].def.element, entry));
      return known.get(entry);
    });
  return { sessions: jsonOf('sessions'), days: jsonOf('days') };
}
