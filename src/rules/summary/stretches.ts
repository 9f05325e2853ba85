import { type JourneyLeg, journeyPlace, routeAt } from '../journey/journey';
import type { RouteId } from '../journey/routes';

/** A part of one route's trail, between two fractions of it. */
export interface Stretch {
  route: RouteId;
  from: number;
  to: number;
}

/** The last `walkedM` of the journey: the end of a route, if one was finished, and the present one. */
export function lastStretches(
  distanceM: number,
  walkedM: number,
): { finish: Stretch | null; present: Stretch } {
  const startM = Math.max(0, distanceM - walkedM);
  const upTo = ({ route, startsAtM }: JourneyLeg, to: number): Stretch => ({
    route: route.id,
    from: Math.max(0, startM - startsAtM) / route.lengthM,
    to,
  });
  const place = journeyPlace(distanceM);
  return {
    finish: startM < place.startsAtM ? upTo(routeAt(place.ordinal - 1), 1) : null,
    present: upTo(place, place.fraction),
  };
}
