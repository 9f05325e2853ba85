import type { HealthStore, StepSource } from '../../src/services/StepSource';

const unavailable = async (): Promise<'unavailable'> => 'unavailable';
const noReading = async (): Promise<{ status: 'unavailable' }> => ({ status: 'unavailable' });

/** A browser has no step sensor and no health store, so its sessions are estimated. */
export const sensor: StepSource = {
  available: unavailable,
  requestAccess: unavailable,
  readSteps: noReading,
};

export const health: HealthStore = { ...sensor, readSteps: noReading, readHours: noReading };
