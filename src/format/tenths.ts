import type { Units } from '../model/settings';
import { METRES_PER } from '../rules/steps/distance';

const tenths = (metres: number, units: Units): number => (metres * 10) / METRES_PER[units];

/** A length as it is shown, in tenths of a kilometre or mile. */
export const shownTenths = (metres: number, units: Units): number =>
  Math.round(tenths(metres, units));

/** Rounded down, and short of the target even where that is shown rounded down too. */
export const tenthsToward = (metres: number, targetM: number, units: Units): number =>
  Math.min(Math.floor(tenths(metres, units)), shownTenths(targetM, units) - 1);
