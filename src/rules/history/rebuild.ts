import { mapValues, pickBy } from 'es-toolkit';
import type { Month, Run, Year } from '../../model/history';
import { markDay } from '../streak/runs';
import { dayNumber } from '../time/calendar';
import { digestOf } from './digest';
import { totalsOfDays } from './totals';

type Months = Record<string, Month>;

export function rebuildDigests(months: Months): Year {
  const withDays = pickBy(months, month => month.days.length > 0) as Months;
  return mapValues(withDays, (month, name) => digestOf(name, month, totalsOfDays(month)));
}

export const rebuildRuns = (months: Record<string, Pick<Month, 'days'>>): Run[] =>
  Object.values(months)
    .flatMap(month => month.days)
    .filter(day => day.sessionsCompleted > 0)
    .reduce<Run[]>((runs, day) => markDay(runs, dayNumber(day.date), true), []);
