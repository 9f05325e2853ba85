import { Info } from 'luxon';
import * as z from 'zod';

export const count = z.int().nonnegative();

export const localDate = z.iso.date();

export const hourOfDay = z.int().min(0).max(23);

export const weekdays = z.array(z.int().min(0).max(6));

export const zoneName = z.string().refine(name => Info.normalizeZone(name).isValid);

/** ISO text at rest, epoch milliseconds in memory. */
export const instant = z.codec(z.iso.datetime({ offset: true }), z.number(), {
  decode: text => Date.parse(text),
  encode: milliseconds => new Date(milliseconds).toISOString(),
});

export const intWithin = ({ min, max }: { min: number; max: number }): z.ZodInt =>
  z.int().min(min).max(max);
