import type { Formats } from '../../format/formats';
import { i18n } from '../../locales/i18n';
import type { PeriodUnit } from '../../rules/history/periods';
import type { Bar } from '../../rules/stats/bars';

/** "09:00 – 10:00", "Tue 5 Jan" or "January 2027". */
export function barName({ period }: Bar, index: number, { date, hour }: Formats): string {
  if (!period) return `${hour(index)} – ${hour((index + 1) % 24)}`;
  return date(period.first, period.unit === 'day' ? 'shortDay' : 'month');
}

/** "8,400 steps" or "8,400 of 10,000 steps". */
export function barValue({ steps, goal }: Bar, { number }: Formats): string {
  return goal === null
    ? i18n.t('common.stepCount', { count: steps, steps: number(steps) })
    : i18n.t('stats.stepsOfGoal', { steps: number(steps), goal: number(goal) });
}

const BARS_PER_TICK = { day: 6, week: 1, month: 7, year: 3 };

/** What the axis says under a bar, if anything. */
export function tickText(
  unit: PeriodUnit,
  { period }: Bar,
  index: number,
  formats: Formats,
): string | null {
  if (index % BARS_PER_TICK[unit] > 0) return null;
  if (!period) return formats.hour(index);
  if (unit === 'week') return formats.weekday((formats.firstWeekday + index) % 7, 'short');
  return formats.date(period.first, unit === 'month' ? 'dayAndMonth' : 'shortMonth');
}
