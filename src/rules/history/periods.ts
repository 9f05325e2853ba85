import { range, sumBy, uniq } from 'es-toolkit';
import type { Totals } from '../../model/history';
import type { HistoryRequest, Records } from '../../model/records';
import {
  addDays,
  addMonths,
  calendarDay,
  datesOfMonth,
  isoDate,
  monthOf,
  yearOf,
} from '../time/calendar';
import { walksOf } from './day';
import { dayOf, monthAt } from './lookup';
import { NO_TOTALS, sumTotals, totalsOfDays } from './totals';

export type PeriodUnit = 'day' | 'month' | 'year';

/** The day, month or year that holds a date. */
export interface Period {
  unit: PeriodUnit;
  date: string;
}

export const shiftPeriod = ({ unit, date }: Period, by: number): Period => ({
  unit,
  date: isoDate(calendarDay(date).plus({ [unit]: by })),
});

export const monthsOfYear = (date: string): string[] =>
  range(12).map(index => addMonths(`${yearOf(date)}-01`, index));

export const totalsOfMonth = (data: Records, month: string): Totals =>
  data.years[yearOf(month)]?.[month]?.totals ?? NO_TOTALS;

export function totalsOfPeriod(data: Records, { unit, date }: Period): Totals {
  if (unit === 'day') return totalsBetween(data, date, date);
  const months = unit === 'month' ? [monthOf(date)] : monthsOfYear(date);
  return sumTotals(months.map(month => totalsOfMonth(data, month)));
}

/** Steps per hour of a day, per day of a month, or per month of a year. */
export function stepBars(data: Records, { unit, date }: Period): number[] {
  if (unit === 'year') return monthsOfYear(date).map(month => totalsOfMonth(data, month).steps);
  if (unit === 'month') return datesOfMonth(monthOf(date)).map(day => dayOf(data, day).steps);
  const walks = walksOf(dayOf(data, date), monthAt(data, date).sessions);
  return range(24).map(hour => sumBy(walks, walk => (walk.hour === hour ? walk.steps : 0)));
}

/** What `totalsBetween` reads: the two end months in full, and only totals for those between. */
export const historyBetween = (first: string, last: string): HistoryRequest => ({
  months: uniq([monthOf(first), monthOf(last)]),
  years: range(Number(yearOf(first)), Number(yearOf(last)) + 1).map(String),
});

export function totalsBetween(data: Records, first: string, last: string): Totals {
  const ends = historyBetween(first, last).months.map(month =>
    totalsOfDays(monthAt(data, month), date => first <= date && date <= last),
  );
  const between = Object.values(data.years)
    .flatMap(year => Object.entries(year))
    .filter(([month]) => monthOf(first) < month && month < monthOf(last));
  return sumTotals([...ends, ...between.map(([, digest]) => digest.totals)]);
}

/** What a session's figures read: its own day, and the next one in case it crossed midnight. */
export const historyAround = (date: string): HistoryRequest =>
  historyBetween(date, addDays(date, 1));

export const lastDateOf = ({ unit, date }: Period): string =>
  isoDate(calendarDay(date).endOf(unit));

/** What a period's totals and bars read. */
export const historyOfPeriod = ({ unit, date }: Period): HistoryRequest => ({
  months: unit === 'year' ? [] : [monthOf(date)],
  years: [yearOf(date)],
});
