import type { Records } from '../../model/records';
import type { DateRange } from '../history/periods';

/** Stats shows from the first record to today. After a flight west, a session can be later still. */
export const reachOf = ({ progress }: Records, today: string): DateRange => ({
  first: progress.firstDate !== null && progress.firstDate < today ? progress.firstDate : today,
  last:
    progress.lastStreakDate !== null && progress.lastStreakDate > today
      ? progress.lastStreakDate
      : today,
});

export function nearestDateIn({ first, last }: DateRange, date: string): string {
  if (date < first) return first;
  return date > last ? last : date;
}

export const isInReach = (reach: DateRange, { first, last }: DateRange): boolean =>
  first <= reach.last && reach.first <= last;
