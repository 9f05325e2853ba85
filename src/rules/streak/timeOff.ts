import { difference, union } from 'es-toolkit';
import type { DaysOff } from '../../model/daysOff';
import type { AppData } from '../../model/records';
import { type Outcome, outcome } from '../events';
import { type DateRange, holdsDate } from '../history/periods';
import { firstMendableDate } from '../mending/problems';
import { addDays, addMonths, datesBetween, dayNumber, monthOf } from '../time/calendar';

/** The dates on which time off can be marked or taken off: from two weeks back to a year ahead. */
export function markableDates(today: string): DateRange {
  const month = monthOf(today);
  const yearDays = dayNumber(`${addMonths(month, 12)}-01`) - dayNumber(`${month}-01`);
  return { first: firstMendableDate(today), last: addDays(today, yearDays) };
}

export const withDaysOff = (data: AppData, change: Partial<DaysOff>): AppData => ({
  ...data,
  daysOff: { ...data.daysOff, ...change },
});

export function withTimeOff(data: AppData, dates: string[], isOff: boolean): Outcome {
  const marked = data.daysOff.timeOff;
  const timeOff = isOff ? union(marked, dates).sort() : difference(marked, dates);
  return timeOff.length === marked.length
    ? outcome(data)
    : outcome(withDaysOff(data, { timeOff }), { kind: 'timeOffChanged' });
}

/** Marks or unmarks the part of a range that is within the limits. */
export function setTimeOff(
  data: AppData,
  range: DateRange,
  isOff: boolean,
  today: string,
): Outcome {
  const { first, last } = markableDates(today);
  const dates = datesBetween(first, last).filter(date => holdsDate(range, date));
  return withTimeOff(data, dates, isOff);
}
