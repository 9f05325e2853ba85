import * as z from 'zod/mini';
import { i18n } from '../locales/i18n';
import { LIMITS } from '../model/limits';
import { nameLength, tidyName } from '../rules/input/displayName';
import { labelOrNone } from '../rules/session/labels';

/** A session's label as it is typed. An empty field is no label. */
export const typedLabel = (): z.ZodMiniType<string | null, string> =>
  z.pipe(
    z
      .string()
      .check(
        z.refine(
          text => nameLength(text) <= LIMITS.labelLength.max,
          i18n.t('timer.label.tooLong', LIMITS.labelLength),
        ),
      ),
    z.transform(text => labelOrNone(tidyName(text))),
  );
