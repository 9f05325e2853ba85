import { chunk } from 'es-toolkit';
import type { Records } from '../../model/records';
import { type DateRange, monthPeriod } from '../history/periods';
import { dateOfDay, dayNumber, monthOf, weekdayOfDay } from '../time/calendar';
import { type MarkedDay, markedDays } from './dayMarks';
import { countedRuns } from './runs';
import { markableDates } from './timeOff';

/** A month as weeks of seven cells. Cells outside the month are null. */
export function calendarWeeks(
  data: Records,
  month: string,
  today: string,
  firstWeekday: number,
): (MarkedDay | null)[][] {
  const range = monthPeriod(month);
  const blanks = (length: number): null[] => Array.from({ length }, () => null);
  const lead = (weekdayOfDay(dayNumber(range.first)) - firstWeekday + 7) % 7;
  const cells = [...blanks(lead), ...markedDays(data, range, today)];
  return chunk(cells, 7).map(week => [...week, ...blanks(7 - week.length)]);
}

/** Every date that is counted or can be marked lies in this range. */
export function calendarRange(data: Records, today: string): DateRange {
  const { first, last } = markableDates(today);
  const [firstCounted = Infinity] = countedRuns(data)[0] ?? [];
  const earliest = dateOfDay(Math.min(firstCounted, dayNumber(first)));
  return { first: `${monthOf(earliest)}-01`, last };
}
