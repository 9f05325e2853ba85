import { sumBy } from 'es-toolkit';
import type { Units } from '../../model/settings';

export const METRES_PER: Record<Units, number> = { km: 1000, mi: 1609.34 };

export const metresOf = (steps: number, strideCm: number): number => (steps * strideCm) / 100;

/** Records hold whole metres. Live figures use them too, so that the Summary agrees. */
export const wholeMetres = (walks: { steps: number; strideCm: number }[]): number =>
  Math.round(sumBy(walks, walk => walk.steps * walk.strideCm) / 100);
