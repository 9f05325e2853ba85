import { i18n } from '../locales/i18n';
import type { JourneyPlace } from '../rules/journey/journey';
import type { Route } from '../rules/journey/routes';
import type { Formats } from './formats';
import { shownTenths, tenthsToward } from './tenths';

export const routeName = ({ id }: Route): string => i18n.t(`journey.routes.${id}`);

/** "43 km" or "26.7 mi". */
export function routeLength(route: Route, formats: Formats): string {
  const length = shownTenths(route.lengthM, formats.units) / 10;
  return `${formats.number(length, Number.isInteger(length) ? 0 : 1)}\u00a0${formats.distanceUnit}`;
}

/** "24.1 of 43 km". */
export function routeProgress({ route, walkedM }: JourneyPlace, formats: Formats): string {
  const walked = tenthsToward(walkedM, route.lengthM, formats.units);
  return i18n.t('journey.progress', {
    walked: formats.number(walked / 10, walked === 0 ? 0 : 1),
    length: routeLength(route, formats),
  });
}
