import { i18n } from '../../locales/i18n';
import { monthsOfYear } from '../../rules/history/periods';
import type { RecapFacts } from '../../rules/sharing/cardFacts';
import { tierOf } from '../../rules/streak/tiers';
import type { Formats } from '../formats';
import { effortWords } from './effortWords';
import type { PosterBody, PosterChart, PosterFigure } from './poster';

const { t } = i18n;

function chartOf({ period, rows }: RecapFacts, formats: Formats): PosterChart {
  const steps = rows.flat();
  const bars = (labels: string[]): PosterChart => ({ kind: 'bars', steps, labels });
  switch (period.unit) {
    case 'day':
      return bars(steps.map((_, hour) => (hour % 6 === 3 ? formats.hour(hour) : '')));
    case 'week':
      return bars(formats.week.map(weekday => formats.weekday(weekday, 'narrow')));
    case 'month':
      return bars(steps.map((_, index) => (index % 7 === 0 ? String(index + 1) : '')));
    case 'year': {
      const initial = (month: string): string =>
        formats.date(`${month}-01`, 'shortMonth').charAt(0);
      return { kind: 'heatMap', months: rows, labels: monthsOfYear(period.first).map(initial) };
    }
  }
}

function habitFigure(facts: RecapFacts, { number }: Formats): PosterFigure | false {
  const { period, isPresent, totals, streakDays } = facts;
  const isShort = period.unit === 'day' || period.unit === 'week';
  if (isShort && isPresent && streakDays > 1) {
    return {
      value: number(streakDays),
      label: t('share.labels.streak'),
      flame: tierOf(streakDays),
    };
  }
  const count = isShort ? totals.sessionsCompleted : totals.daysCounted;
  const label = t(isShort ? 'share.labels.sessions' : 'share.labels.days', { count });
  return count > 0 && { value: number(count), label };
}

export function recapPoster(facts: RecapFacts, formats: Formats): PosterBody {
  const { unit } = facts.period;
  const when = t(facts.isPresent ? `share.present.${unit}` : `share.past.${unit}`);
  return {
    ...effortWords(facts.totals, when, habitFigure(facts, formats), formats),
    chart: chartOf(facts, formats),
  };
}
