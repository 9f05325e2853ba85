import * as z from 'zod/mini';
import type { Formats } from '../format/formats';
import { i18n } from '../locales/i18n';
import { isWithin, LIMITS } from '../model/limits';
import type { Settings } from '../model/settings';
import {
  parseDecimal,
  parseMinutes,
  parseSteps,
  parseTimeOfDay,
  parseWholeNumber,
} from '../rules/input/typedText';
import { cmOfInches, strideIn, type StrideUnit } from '../rules/settings/stride';
import { type TextForm, typed } from './schemas';

const { t } = i18n;

export type NumberSetting = 'dailyStepGoal' | 'reminderIntervalMin';

const NUMBER_PARSERS = { dailyStepGoal: parseSteps, reminderIntervalMin: parseMinutes };

export function numberSetting(
  name: NumberSetting,
  { number }: Formats,
): z.ZodMiniType<number, string> {
  const { min, max } = LIMITS[name];
  const outOfRange = t(`forms.${name}`, { min: number(min), max: number(max) });
  return typed(NUMBER_PARSERS[name], t('forms.wholeNumber')).check(
    z.refine(value => isWithin(value, LIMITS[name]), outOfRange),
  );
}

function parseStride(text: string, unit: StrideUnit): number | null {
  if (unit === 'cm') return parseWholeNumber(text.replace(/cm\s*$/i, ''));
  const inches = parseDecimal(text.replace(/(in(ch(es)?|\.)?|["”″])\s*$/i, ''));
  return inches && cmOfInches(inches);
}

export function strideForm(unit: StrideUnit): TextForm<Pick<Settings, 'strideCm'>> {
  const { min, max } = LIMITS.strideCm;
  const outOfRange = t(`forms.stride.${unit}`, {
    min: strideIn(unit, min),
    max: strideIn(unit, max),
  });
  const unreadable = t(unit === 'cm' ? 'forms.wholeNumber' : 'forms.inches');
  return z.object({
    strideCm: typed(text => parseStride(text, unit), unreadable).check(
      z.refine(cm => isWithin(cm, LIMITS.strideCm), outOfRange),
    ),
  });
}

/** However it is typed, work that ends at midnight ends with the day. */
function parseWorkEnd(text: string): string | null {
  const time = parseTimeOfDay(text);
  return time === '00:00' ? '24:00' : time;
}

export const workHoursForm = (): TextForm<Pick<Settings, 'workStart' | 'workEnd'>> =>
  z
    .object({
      workStart: typed(parseTimeOfDay, t('forms.time')),
      workEnd: typed(parseWorkEnd, t('forms.time')),
    })
    .check(
      z.refine(({ workStart, workEnd }) => workStart < workEnd, {
        path: ['workEnd'],
        message: t('forms.endAfterStart'),
      }),
    );
