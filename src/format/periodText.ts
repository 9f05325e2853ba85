import type { Period } from '../rules/history/periods';
import { yearOf } from '../rules/time/calendar';
import type { Formats } from './formats';

/** "Sat, 9 Jan 2027", "4 Jan – 10 Jan 2027", "January 2027" or "2027". */
export function periodTitle({ unit, first, last }: Period, { date }: Formats): string {
  if (unit !== 'week') return date(first, unit);
  const from = date(first, yearOf(first) === yearOf(last) ? 'dayAndMonth' : 'date');
  return `${from} – ${date(last, 'date')}`;
}
