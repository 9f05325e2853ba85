import * as z from 'zod/mini';
import { i18n } from '../locales/i18n';
import { nameLength, tidyName } from '../rules/input/displayName';
import { LIMITS } from '../model/limits';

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
