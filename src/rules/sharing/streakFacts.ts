import type { Totals } from '../../model/history';
import type { Records } from '../../model/records';
import { keptSessions } from '../history/lookup';
import type { DateRange } from '../history/periods';
import { NO_TOTALS, sumTotals, swapPart } from '../history/totals';
import { type MarkedDay, markedDays } from '../streak/dayMarks';
import { type Chain, streakOf } from '../streak/streak';
import { addDays, dateOfDay } from '../time/calendar';
import { walkedIn } from './effort';
import { lifetimeUpTo } from './lifetimeUpTo';

export interface StreakFacts {
  card: 'streak';
  date: string;
  days: number;
  week: MarkedDay[];
  /** From the streak's first day to its last, days off included. */
  totals: Totals;
}

const weekUpTo = (date: string): DateRange => ({ first: addDays(date, -6), last: date });

/** The day before a streak, and its last. */
export const edgesOf = ({ first, last }: Chain): [string, string] => [
  dateOfDay(first - 1),
  dateOfDay(last),
];

export function streakFacts(data: Records, today: string): StreakFacts | null {
  const { days, chain } = streakOf(data, today);
  if (!chain) return null;
  // A session counts whole for the day on which it began, so its steps must go with its minutes.
  const upTo = (date: string): Totals =>
    sumTotals([lifetimeUpTo(data, date, today), walkedIn(keptSessions(data, date), date)]);
  const [eve, last] = edgesOf(chain);
  return {
    card: 'streak',
    date: today,
    days,
    totals: swapPart(upTo(last), upTo(eve), NO_TOTALS),
    week: markedDays(data, weekUpTo(today), today),
  };
}
