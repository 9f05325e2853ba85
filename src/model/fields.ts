import { Info } from 'luxon';
import * as z from 'zod/mini';
import type { Range } from './limits';

export const intWithin = ({ min, max }: Range): z.ZodMiniNumberFormat =>
  z.int().check(z.gte(min), z.lte(max));

export const count = z.int().check(z.gte(0));

export const amount = z.number().check(z.gte(0));

export const localDate = z.iso.date();

export const hourOfDay = intWithin({ min: 0, max: 23 });

export const weekdays = z.array(intWithin({ min: 0, max: 6 }));

export const zoneName = z.string().check(z.refine(name => Info.normalizeZone(name).isValid));

export const someText = z.string().check(z.minLength(1));

/** ISO text at rest, epoch milliseconds in memory. */
export const instant = z.codec(z.iso.datetime({ offset: true }), z.number(), {
  decode: text => Date.parse(text),
  encode: milliseconds => new Date(milliseconds).toISOString(),
});
