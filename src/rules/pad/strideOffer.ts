import { sumBy } from 'es-toolkit';
import { isWithin, LIMITS } from '../../model/limits';
import type { Session } from '../../model/session';
import type { Settings } from '../../model/settings';
import { strideCmOf } from '../steps/distance';

const ENOUGH_STEPS = 1000;
const NOTABLE_CM = 3;

/** The stride that a pad measured in these sessions, if it is worth offering as the user's own. */
export function strideToOffer(sessions: Session[], settings: Settings): number | null {
  const measured = sessions
    .flatMap(({ slices }) => slices)
    .filter(({ origin, metres }) => origin === 'pad' && metres !== undefined);
  const steps = sumBy(measured, slice => slice.steps);
  const metres = sumBy(measured, slice => slice.metres ?? 0);
  const strideCm = strideCmOf(metres, steps);
  const isDue =
    !settings.strideOfferAnswered &&
    steps >= ENOUGH_STEPS &&
    isWithin(strideCm, LIMITS.strideCm) &&
    Math.abs(Math.round(strideCm) - settings.strideCm) >= NOTABLE_CM;
  return isDue ? Math.round(strideCm) : null;
}
