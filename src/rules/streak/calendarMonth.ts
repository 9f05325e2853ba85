import { chunk } from 'es-toolkit';
import type { Records } from '../../model/records';
import { datesOfMonth, dayNumber, weekdayOfDay } from '../time/calendar';
import { isDayOff } from './daysOff';
import { countedRuns, isCounted } from './runs';
import { streakOf } from './streak';

export type DayMark = 'streak' | 'counted' | 'off' | 'missed' | 'ahead';

export interface CalendarDay {
  date: string;
  /** "streak" is a day of the live streak, and "counted" a day of an earlier one. */
  mark: DayMark;
  isToday: boolean;
}

/** A month as weeks of seven cells. Cells outside the month are null. */
export function calendarWeeks(
  data: Records,
  month: string,
  today: string,
  firstWeekday: number,
): (CalendarDay | null)[][] {
  const runs = countedRuns(data);
  const { chain } = streakOf(data, today);
  const markOf = (date: string): DayMark => {
    const day = dayNumber(date);
    if (isCounted(runs, day)) {
      return chain && chain.first <= day && day <= chain.last ? 'streak' : 'counted';
    }
    if (isDayOff(data.daysOff, day)) return 'off';
    return date < today ? 'missed' : 'ahead';
  };
  const blanks = (length: number): null[] => Array.from({ length }, () => null);
  const days = datesOfMonth(month).map(date => ({
    date,
    mark: markOf(date),
    isToday: date === today,
  }));
  const lead = (weekdayOfDay(dayNumber(`${month}-01`)) - firstWeekday + 7) % 7;
  return chunk([...blanks(lead), ...days], 7).map(week => [...week, ...blanks(7 - week.length)]);
}
