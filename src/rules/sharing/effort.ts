import { sumBy } from 'es-toolkit';
import type { Totals } from '../../model/history';
import type { Session } from '../../model/session';
import { walksIn } from '../history/day';
import { NO_TOTALS } from '../history/totals';

/** Any less would read as 0.00 km, or as 0 min. */
const LEAST_METRES = 10;
const LEAST_SECONDS = 60;

export const hasDistance = (totals: Totals): boolean => totals.distanceM >= LEAST_METRES;

export const hasFocus = (totals: Totals): boolean => totals.focusSec >= LEAST_SECONDS;

export const isWorthACard = (totals: Totals): boolean => hasDistance(totals) || hasFocus(totals);

/** The steps and distance of sessions, or those that fell after a date. */
export function walkedIn(sessions: Session[], after = ''): Totals {
  const walks = sessions.flatMap(walksIn).filter(walk => walk.date > after);
  return {
    ...NO_TOTALS,
    steps: sumBy(walks, walk => walk.steps),
    estimatedSteps: sumBy(walks, walk => (walk.estimated ? walk.steps : 0)),
    distanceM: sumBy(walks, walk => walk.metres),
  };
}
