import type { Records } from '../../model/records';
import type { Period } from '../history/periods';

/** The dates that Stats can show. */
export type Reach = Pick<Period, 'first' | 'last'>;

/** From the first record to today. After a flight west, a session can be dated later still. */
export const reachOf = ({ progress }: Records, today: string): Reach => ({
  first: progress.firstDate !== null && progress.firstDate < today ? progress.firstDate : today,
  last:
    progress.lastStreakDate !== null && progress.lastStreakDate > today
      ? progress.lastStreakDate
      : today,
});

export function nearestDateIn({ first, last }: Reach, date: string): string {
  if (date < first) return first;
  return date > last ? last : date;
}

export const isInReach = (reach: Reach, { first, last }: Period): boolean =>
  first <= reach.last && reach.first <= last;
