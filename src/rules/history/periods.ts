import { range, sumBy, uniq } from 'es-toolkit';
import type { MonthDigest, Totals } from '../../model/history';
import type { HistoryRequest, Records } from '../../model/records';
import {
  addDays,
  addMonths,
  datesBetween,
  dayNumber,
  monthOf,
  weekdayOfDay,
  yearOf,
} from '../time/calendar';
import { walksOf } from './day';
import { dayOf, monthAt } from './lookup';
import { NO_TOTALS, sumTotals, totalsOfDays } from './totals';

export const PERIOD_UNITS = ['day', 'week', 'month', 'year'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface DateRange {
  first: string;
  last: string;
}

/** A calendar day, week, month or year. */
export interface Period extends DateRange {
  unit: PeriodUnit;
}

export const dayPeriod = (date: string): Period => ({ unit: 'day', first: date, last: date });

export const monthPeriod = (month: string): Period => ({
  unit: 'month',
  first: `${month}-01`,
  last: addDays(`${addMonths(month, 1)}-01`, -1),
});

/** The period that holds a date. `firstWeekday` is 0 where weeks start on Sunday. */
export function periodAround(unit: PeriodUnit, date: string, firstWeekday: number): Period {
  if (unit === 'day') return dayPeriod(date);
  if (unit === 'month') return monthPeriod(monthOf(date));
  if (unit === 'year') {
    return { unit, first: `${yearOf(date)}-01-01`, last: `${yearOf(date)}-12-31` };
  }
  const daysIn = (weekdayOfDay(dayNumber(date)) - firstWeekday + 7) % 7;
  return { unit, first: addDays(date, -daysIn), last: addDays(date, 6 - daysIn) };
}

export const holdsDate = ({ first, last }: DateRange, date: string): boolean =>
  first <= date && date <= last;

export const monthsOfYear = (date: string): string[] =>
  range(12).map(index => addMonths(`${yearOf(date)}-01`, index));

export const monthsOfPeriod = ({ unit, first, last }: Period): string[] =>
  unit === 'year' ? monthsOfYear(first) : uniq([monthOf(first), monthOf(last)]);

/** Whole months are summed from their digests, so none of their sessions need be read. */
export const isWholeMonths = ({ unit }: Period): boolean => unit === 'month' || unit === 'year';

export const digestAt = (data: Records, dateOrMonth: string): MonthDigest | undefined =>
  data.years[yearOf(dateOrMonth)]?.[monthOf(dateOrMonth)];

export const totalsOfMonth = (data: Records, month: string): Totals =>
  digestAt(data, month)?.totals ?? NO_TOTALS;

/** The two end months in full, and only the digests of those between. */
export const historyBetween = (first: string, last: string): HistoryRequest => ({
  months: uniq([monthOf(first), monthOf(last)]),
  years: range(Number(yearOf(first)), Number(yearOf(last)) + 1).map(String),
});

/** For a few days, whose months are in memory. */
export function totalsBetween(data: Records, first: string, last: string): Totals {
  const months = uniq(datesBetween(first, last).map(monthOf));
  const includes = (date: string): boolean => holdsDate({ first, last }, date);
  return sumTotals(months.map(month => totalsOfDays(monthAt(data, month), includes)));
}

/** What a session's figures read: its own day, and the next one in case it crossed midnight. */
export const historyAround = (date: string): HistoryRequest =>
  historyBetween(date, addDays(date, 1));

/** What a period's totals and bars read. */
export const historyOfPeriod = (period: Period): HistoryRequest =>
  isWholeMonths(period)
    ? { months: [], years: [yearOf(period.first)] }
    : historyBetween(period.first, period.last);

export const totalsOfPeriod = (data: Records, period: Period): Totals =>
  isWholeMonths(period)
    ? sumTotals(monthsOfPeriod(period).map(month => totalsOfMonth(data, month)))
    : totalsBetween(data, period.first, period.last);

export const hasActivity = ({ steps, sessionsKept }: Totals): boolean => steps + sessionsKept > 0;

export const indexInMonth = (date: string): number => Number(date.slice(8)) - 1;

/** The steps of each of a period's days. */
const dailySteps = (data: Records, { first, last }: Period): number[] =>
  datesBetween(first, last).map(date => digestAt(data, date)?.stepsByDay[indexInMonth(date)] ?? 0);

/** Steps per hour of a day, per day of a week or month, or per month of a year. */
export function stepBars(data: Records, period: Period): number[] {
  const { unit, first } = period;
  if (unit === 'year') return monthsOfYear(first).map(month => totalsOfMonth(data, month).steps);
  if (unit !== 'day') return dailySteps(data, period);
  const walks = walksOf(dayOf(data, first), monthAt(data, first).sessions);
  return range(24).map(hour => sumBy(walks, walk => (walk.hour === hour ? walk.steps : 0)));
}
