import { isNotNil } from 'es-toolkit';
import type { Records } from '../../model/records';
import {
  dayPeriod,
  digestAt,
  indexInMonth,
  monthPeriod,
  monthsOfYear,
  type Period,
  stepBars,
} from '../history/periods';
import { datesBetween } from '../time/calendar';

export interface Bar {
  steps: number;
  /** The day or month that it stands for. Null for an hour. */
  period: Period | null;
  /** Only a day has one. */
  goal: number | null;
}

/** Past days keep the goal that they had. One with no record takes that of the day before it. */
function goalsOf(data: Records, dates: string[], today: string): number[] {
  const { dailyStepGoal } = data.settings;
  const known = dates.map(
    date =>
      digestAt(data, date)?.goalByDay[indexInMonth(date)] ?? (date < today ? null : dailyStepGoal),
  );
  let carried = known.find(isNotNil) ?? dailyStepGoal;
  return known.map(goal => (carried = goal ?? carried));
}

export function barsOf(data: Records, period: Period, today: string): Bar[] {
  const { unit, first, last } = period;
  const dates = unit === 'week' || unit === 'month' ? datesBetween(first, last) : [];
  const parts = unit === 'year' ? monthsOfYear(first).map(monthPeriod) : dates.map(dayPeriod);
  const goals = goalsOf(data, dates, today);
  return stepBars(data, period).map((steps, index) => ({
    steps,
    period: parts[index] ?? null,
    goal: goals[index] ?? null,
  }));
}
