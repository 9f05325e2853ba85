import { round } from 'es-toolkit';

export type StrideUnit = 'cm' | 'inches';

const CM_PER_INCH = 2.54;

/** A stride is kept in whole centimetres. */
export const cmOfInches = (inches: number): number => Math.round(inches * CM_PER_INCH);

/** In inches it is the roundest figure that gives the same centimetres, so that 27 stays 27. */
export function strideIn(unit: StrideUnit, cm: number): number {
  if (unit === 'cm') return cm;
  const inches = cm / CM_PER_INCH;
  const rounder = [Math.round(inches), Math.round(inches * 2) / 2];
  return rounder.find(figure => cmOfInches(figure) === cm) ?? round(inches, 1);
}
