import type { Units } from '../../storage/settingsSchemas';

export const METRES_PER: Record<Units, number> = { km: 1000, mi: 1609.34 };

export const metresOf = (steps: number, strideCm: number): number => (steps * strideCm) / 100;
