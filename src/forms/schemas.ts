import * as z from 'zod/mini';
import { clockText } from '../format/clockText';
import type { Formats } from '../format/formats';
import { i18n } from '../locales/i18n';
import { nameLength, tidyName } from '../rules/input/displayName';
import { parseTimeOfDay, parseWholeNumber } from '../rules/input/typedText';
import { TOP_STEP_RATE } from '../rules/steps/rates';
import { LIMITS, type Range } from '../model/limits';
import type { Session } from '../model/session';
import type { Settings } from '../model/settings';

/** A form whose fields are all typed as text. */
export type TextForm<Parsed> = z.ZodMiniType<Parsed, Record<keyof Parsed, string>>;

const { t } = i18n;

export const typed = <T>(
  parse: (text: string) => T | null,
  message: string,
): z.ZodMiniType<T, string> =>
  z.pipe(
    z.string(),
    z.transform((text, context) => {
      const value = parse(text);
      if (value === null) context.issues.push({ code: 'custom', message, input: text });
      return value ?? z.NEVER;
    }),
  );

export const wholeNumber = (
  { min, max }: Range,
  outOfRange: string,
): z.ZodMiniType<number, string> =>
  typed(parseWholeNumber, t('forms.wholeNumber')).check(
    z.refine(value => min <= value && value <= max, outOfRange),
  );

export type NumberSetting = 'dailyStepGoal' | 'strideCm' | 'reminderIntervalMin';

export function numberSetting(
  name: NumberSetting,
  { number }: Formats,
): z.ZodMiniType<number, string> {
  const { min, max } = LIMITS[name];
  return wholeNumber(LIMITS[name], t(`forms.${name}`, { min: number(min), max: number(max) }));
}

export function workHoursForm(): TextForm<Pick<Settings, 'workStart' | 'workEnd'>> {
  const time = typed(parseTimeOfDay, t('forms.time'));
  return z.object({ workStart: time, workEnd: time }).check(
    z.refine(({ workStart, workEnd }) => workStart < workEnd, {
      path: ['workEnd'],
      message: t('forms.endAfterStart'),
    }),
  );
}

export function correctionForm(session: Session, formats: Formats): TextForm<{ steps: number }> {
  const max = Math.floor((session.activeSec * TOP_STEP_RATE.perMinute) / 60);
  const tooHigh = t('forms.tooManySteps', {
    max: formats.number(max),
    time: clockText(session.activeSec),
  });
  return z.object({ steps: wholeNumber({ min: 0, max }, tooHigh) });
}

export const profileForm = (): TextForm<{ displayName: string }> =>
  z.object({
    displayName: z.string().check(
      z.overwrite(tidyName),
      z.refine(name => nameLength(name) >= LIMITS.nameLength.min, t('forms.nameMissing')),
      z.refine(
        name => nameLength(name) <= LIMITS.nameLength.max,
        t('forms.nameTooLong', LIMITS.nameLength),
      ),
    ),
  });

export const RESET_WORD = 'RESET';

export const resetForm = (): TextForm<{ word: string }> =>
  z.object({
    word: z
      .string()
      .check(
        z.refine(word => word.trim() === RESET_WORD, t('forms.resetWord', { word: RESET_WORD })),
      ),
  });
