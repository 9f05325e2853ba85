import * as z from 'zod/mini';
import type { Formats } from '../format/formats';
import { i18n } from '../locales/i18n';
import { isWithin, LIMITS } from '../model/limits';
import type { Session } from '../model/session';
import {
  mayMeanAfternoon,
  parseDistance,
  parseMinutes,
  parseSteps,
  parseTimeOfDay,
} from '../rules/input/typedText';
import { edited, type SessionEdit } from '../rules/mending/edit';
import { typedLabel } from './label';
import { typed } from './schemas';

const { t } = i18n;

/** A field that follows the others has no text of its own until the user types in it. */
export interface MendText {
  startTime?: string;
  minutes: string;
  steps?: string;
  distanceM?: string;
  label: string;
}

type MendForm<Parsed> = z.ZodMiniType<Parsed, MendText>;

export type TypedWalk = Omit<SessionEdit, 'putsBack'> & { startTime?: string; minutes: number };

/** Null once it is emptied. */
type FollowingFigure = z.ZodMiniOptional<z.ZodMiniType<number | null, string>>;

interface SharedFields extends Record<'steps' | 'distanceM', FollowingFigure> {
  minutes: z.ZodMiniType<number, string>;
  label: z.ZodMiniType<string | null, string>;
}

const followingFigure = (
  parse: (text: string) => number | null,
  message: string,
): FollowingFigure =>
  z.optional(
    z.pipe(
      z.pipe(
        z.string(),
        z.transform(text => text.trim() || null),
      ),
      z.nullable(typed(parse, message)),
    ),
  );

const sharedFields = (formats: Formats): SharedFields => ({
  minutes: typed(parseMinutes, t('mending.errors.minutes')),
  steps: followingFigure(parseSteps, t('forms.wholeNumber')),
  distanceM: followingFigure(
    text => parseDistance(text, formats.units),
    t('mending.errors.distance', { example: formats.number(2.5, 1) }),
  ),
  label: typedLabel(),
});

export function walkForm(formats: Formats, uses24HourClock: boolean): MendForm<TypedWalk> {
  const fields = sharedFields(formats);
  const clearTime = z
    .string()
    .check(
      z.refine(text => uses24HourClock || !mayMeanAfternoon(text), t('mending.errors.amOrPm')),
    );
  return z.object({
    ...fields,
    startTime: z.optional(z.pipe(clearTime, typed(parseTimeOfDay, t('forms.time')))),
    minutes: fields.minutes.check(
      z.refine(
        value => isWithin(value, LIMITS.walkMin),
        t('mending.errors.length', LIMITS.walkMin),
      ),
    ),
  });
}

export const wholeMinutesOf = (session: Session): number => Math.floor(session.activeSec / 60);

/** Typing over a field with what it showed is no change, although what it showed was rounded. */
function withoutRetyping(session: Session, entered: SessionEdit, formats: Formats): SessionEdit {
  const { steps, distanceM, label } = entered;
  const minutes = entered.minutes === wholeMinutesOf(session) ? undefined : entered.minutes;
  const shown = edited(session, { minutes });
  const keepsSteps = steps === undefined || steps === shown.steps;
  const keepsDistance =
    distanceM === undefined ||
    (distanceM !== null && formats.distance(distanceM) === formats.distance(shown.distanceM));
  return keepsSteps && keepsDistance ? { label, minutes } : { ...entered, minutes };
}

export function editForm(session: Session, formats: Formats): MendForm<SessionEdit> {
  const fields = sharedFields(formats);
  const most = wholeMinutesOf(session);
  const tooLong = t(session.uncut ? 'mending.errors.putBackFirst' : 'mending.errors.onlyDown', {
    most,
  });
  const minutes = fields.minutes.check(
    z.refine(value => value <= most, tooLong),
    z.refine(value => value >= Math.min(1, most), t('mending.errors.noMinutes')),
  );
  return z.pipe(
    z.object({ ...fields, minutes }),
    z.transform(entered => withoutRetyping(session, entered, formats)),
  );
}
