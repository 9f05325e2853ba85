import type { Records } from '../../model/records';
import type { DateRange } from '../history/periods';
import { datesBetween, dayNumber } from '../time/calendar';
import { isDayOff, isTimeOff } from './daysOff';
import { countedRuns, isCounted } from './runs';
import { chainsOf, firstUndecidedDay, streakOf } from './streak';

/** An "open" day can still be counted. A "blank" one is ahead, or before the first counted day. */
export type DayMark = 'counted' | 'timeOff' | 'dayOff' | 'missed' | 'open' | 'blank';

export interface MarkedDay {
  date: string;
  mark: DayMark;
  isToday: boolean;
  /** The streak that runs through this day, be it counted or off. */
  band: 'live' | 'earlier' | null;
}

/** What each day of a range is to the streak. */
export function markedDays(data: Records, range: DateRange, today: string): MarkedDay[] {
  const runs = countedRuns(data);
  const [from, to] = [dayNumber(range.first), dayNumber(range.last)];
  const [present, undecided] = [dayNumber(today), firstUndecidedDay(data, today)];
  const chains = chainsOf(data).filter(({ first, last }) => first <= to && from <= last);
  const live = streakOf(data, today).chain;

  function markOf(day: number): DayMark {
    if (isCounted(runs, day)) return 'counted';
    if (isTimeOff(data.daysOff, day)) return 'timeOff';
    if (isDayOff(data.daysOff, day)) return 'dayOff';
    if (day >= undecided) return day <= present ? 'open' : 'blank';
    return runs[0] && runs[0][0] < day ? 'missed' : 'blank';
  }

  function bandOf(day: number, mark: DayMark): MarkedDay['band'] {
    // The live streak runs on through the days off since its last counted day.
    const isLive = live && live.first <= day && day <= Math.max(live.last, undecided);
    if (isLive && mark !== 'open') return 'live';
    return chains.some(({ first, last }) => first <= day && day <= last) ? 'earlier' : null;
  }

  return datesBetween(range.first, range.last).map((date, index) => {
    const mark = markOf(from + index);
    return { date, mark, isToday: date === today, band: bandOf(from + index, mark) };
  });
}
