import type { HealthStore } from '../../../src/services/StepSource';
import { createAccessGate, type AccessRules } from './accessGate';

export interface Bucket {
  from: number;
  steps: number;
}

/** Aggregates only: raw records would count a watch and a phone twice. */
interface HealthQueries extends AccessRules {
  sum(start: Date, end: Date): Promise<number>;
  sumByHour(start: Date, end: Date): Promise<Bucket[]>;
}

/** A store may refuse an empty window, and may answer with hours outside the one asked for. */
export function createHealthStore({ sum, sumByHour, ...rules }: HealthQueries): HealthStore {
  const { read, ...access } = createAccessGate(rules);
  return {
    ...access,
    readSteps: (from, to) =>
      read(async () => ({ steps: from < to ? await sum(new Date(from), new Date(to)) : 0 })),
    readHours: (from, to) =>
      read(async () => {
        const hours = from < to ? await sumByHour(new Date(from), new Date(to)) : [];
        return { hours: hours.filter(hour => hour.from >= from && hour.from < to) };
      }),
  };
}
