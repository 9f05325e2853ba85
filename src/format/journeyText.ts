import { i18n } from '../locales/i18n';
import type { JourneyPlace } from '../rules/journey/journey';
import type { Route } from '../rules/journey/routes';
import type { Units } from '../model/settings';
import { METRES_PER } from '../rules/steps/distance';
import type { Formats } from './formats';

const tenths = (metres: number, units: Units): number => (metres * 10) / METRES_PER[units];

const lengthInTenths = (route: Route, units: Units): number =>
  Math.round(tenths(route.lengthM, units));

export const routeName = ({ id }: Route): string => i18n.t(`journey.routes.${id}`);

/** "43 km" or "26.7 mi". */
export function routeLength(route: Route, formats: Formats): string {
  const length = lengthInTenths(route, formats.units) / 10;
  return `${formats.number(length, Number.isInteger(length) ? 0 : 1)}\u00a0${formats.distanceUnit}`;
}

/** "24.1 of 43 km". It is rounded down, and stays short of a length that was rounded down too. */
export function routeProgress({ route, walkedM }: JourneyPlace, formats: Formats): string {
  const { units } = formats;
  const walked = Math.min(Math.floor(tenths(walkedM, units)), lengthInTenths(route, units) - 1);
  return i18n.t('journey.progress', {
    walked: formats.number(walked / 10, walked === 0 ? 0 : 1),
    length: routeLength(route, formats),
  });
}
