import { sumBy } from 'es-toolkit';
import { type Route, ROUTES } from './routes';

/** One route on one lap of the journey. */
export interface JourneyLeg {
  route: Route;
  /** Its place among the twelve, from 1. */
  number: number;
  /** From 1. */
  lap: number;
  /** Its place among all the routes walked, from 1: the second lap begins with 13. */
  ordinal: number;
  /** The lifetime distances at which it begins and is finished. */
  startsAtM: number;
  endsAtM: number;
}

export interface JourneyPlace extends JourneyLeg {
  /** Metres along the route. */
  walkedM: number;
  /** From 0 to below 1, since a route's end is the start of the next. */
  fraction: number;
}

const lengthOfFirst = (count: number): number =>
  sumBy(ROUTES.slice(0, count), route => route.lengthM);

const LAP_M = lengthOfFirst(ROUTES.length);
const ENDS_M = ROUTES.map((_, index) => lengthOfFirst(index + 1));

/** Counts on through later laps. */
export const routesFinished = (distanceM: number): number =>
  Math.floor(distanceM / LAP_M) * ROUTES.length +
  ENDS_M.filter(end => end <= distanceM % LAP_M).length;

/** The route that is the nth to be finished, from 1. */
export function routeAt(ordinal: number): JourneyLeg {
  const index = (ordinal - 1) % ROUTES.length;
  const lap = Math.ceil(ordinal / ROUTES.length);
  const route = ROUTES[index] ?? ROUTES[0];
  const startsAtM = (lap - 1) * LAP_M + lengthOfFirst(index);
  return { route, number: index + 1, lap, ordinal, startsAtM, endsAtM: startsAtM + route.lengthM };
}

export function journeyPlace(distanceM: number): JourneyPlace {
  const leg = routeAt(routesFinished(distanceM) + 1);
  const walkedM = distanceM - leg.startsAtM;
  return { ...leg, walkedM, fraction: walkedM / leg.route.lengthM };
}

export interface ListedRoute {
  route: Route;
  /** The ordinal with which it was last finished, on this lap or the one before. */
  lastFinish: number | null;
}

/** The other routes of a leg's lap. */
export function routesAround({
  number,
  ordinal,
}: JourneyLeg): Record<'finished' | 'ahead', ListedRoute[]> {
  const listed = ROUTES.map((route, index) => {
    const onThisLap = ordinal - number + index + 1;
    const last = onThisLap < ordinal ? onThisLap : onThisLap - ROUTES.length;
    return { route, lastFinish: last > 0 ? last : null };
  });
  return { finished: listed.slice(0, number - 1), ahead: listed.slice(number) };
}
