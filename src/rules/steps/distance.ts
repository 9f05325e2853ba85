import type { Units } from '../../model/settings';

export const METRES_PER: Record<Units, number> = { km: 1000, mi: 1609.34 };

export const metresOf = (steps: number, strideCm: number): number => (steps * strideCm) / 100;

export const stepsOf = (metres: number, strideCm: number): number => (metres * 100) / strideCm;

export const strideCmOf = (metres: number, steps: number): number => (metres * 100) / steps;
