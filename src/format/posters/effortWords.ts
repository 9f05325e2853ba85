import { compact } from 'es-toolkit';
import { i18n } from '../../locales/i18n';
import type { Totals } from '../../model/history';
import { hasDistance, hasFocus } from '../../rules/sharing/effort';
import type { Formats } from '../formats';
import type { PosterBody, PosterFigure } from './poster';

const MILLION = 1_000_000;

const { t } = i18n;

/** In full below a million. Above, it is rounded down, so that it claims no step too many. */
const stepsText = (steps: number, { number }: Formats): string =>
  steps < MILLION
    ? number(steps)
    : t('share.millions', { millions: number(Math.floor((100 * steps) / MILLION) / 100, 2) });

/** Each is absent where it would read as zero. */
export function effortFigures(
  totals: Totals,
  formats: Formats,
): Record<'steps' | 'distance' | 'focus', PosterFigure | false> {
  return {
    steps: totals.steps > 0 && {
      value: stepsText(totals.steps, formats),
      label: t('share.labels.steps'),
    },
    distance: hasDistance(totals) && {
      value: formats.distance(totals.distanceM),
      label: t('share.labels.walked', { unit: formats.distanceUnit }),
    },
    focus: hasFocus(totals) && {
      value: formats.duration(totals.focusSec),
      label: t('share.labels.focus'),
    },
  };
}

/** "This week I walked 41.30 km while I worked". For work done seated, the focus leads. */
export function effortWords(
  totals: Totals,
  when: string,
  lastFigure: PosterFigure | false,
  formats: Formats,
): PosterBody {
  const { steps, distance, focus } = effortFigures(totals, formats);
  if (!distance) {
    return {
      lead: t('share.focused', { when }).trim(),
      headline: formats.duration(totals.focusSec),
      figures: compact([lastFigure]),
    };
  }
  return {
    lead: t('share.walked', { when }).trim(),
    headline: distance.value,
    unit: formats.distanceUnit,
    tail: totals.outsideSteps === 0 ? t('share.whileWorking') : undefined,
    figures: compact([steps, focus, lastFigure]),
  };
}
