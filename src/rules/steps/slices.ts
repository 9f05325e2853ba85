import { sum, sumBy } from 'es-toolkit';
import type { OpenSession, Session, Slice } from '../../model/session';
import { SECOND_MS, splitByHour } from '../time/calendar';
import { beltStepsAt } from './belt';
import type { Counts } from './chooseSteps';
import { sensorStepsAt } from './sensor';

/** Cuts a stopped session's active time at each local hour, with the steps counted in each part. */
export function slicesOf(session: OpenSession): Slice[] {
  let elapsedMs = 0;
  return session.spans
    .flatMap(({ from, to }) => splitByHour({ from, to: to ?? from }, session.zone))
    .map(part => {
      const fromSec = Math.floor(elapsedMs / SECOND_MS);
      elapsedMs += part.to - part.from;
      const within = (stepsAt: typeof sensorStepsAt): number | undefined => {
        const total = stepsAt(session, Math.floor(elapsedMs / SECOND_MS));
        return total && Math.floor(total) - Math.floor(stepsAt(session, fromSec) ?? 0);
      };
      return { ...part, sensor: within(sensorStepsAt), desk: within(beltStepsAt) };
    });
}

export function countsOf({ slices, stepSource }: Pick<Session, 'slices' | 'stepSource'>): Counts {
  const total = (counter: keyof Counts): number | undefined =>
    slices.length > 0 && slices.every(slice => slice[counter] !== undefined)
      ? sumBy(slices, slice => slice[counter] ?? 0)
      : undefined;
  return {
    sensor: total('sensor'),
    desk: total('desk'),
    health: stepSource === 'health' ? total('health') : undefined,
  };
}

function weightsOf({ slices, stepsOrigin }: Session): number[] {
  const isCounted = stepsOrigin !== 'edited' && stepsOrigin !== 'estimate';
  return slices.map(slice => (isCounted ? (slice[stepsOrigin] ?? 0) : slice.to - slice.from));
}

/** Where a session's steps were walked. A discarded one leaves what the health store holds. */
export function stepsBySlice(session: Session): { slice: Slice; steps: number }[] {
  if (session.state === 'discarded') {
    return session.slices.map(slice => ({ slice, steps: slice.health ?? 0 }));
  }
  const weights = weightsOf(session);
  // Rounding the running total, rather than each share, keeps the parts' sum exact.
  const before = (index: number): number =>
    Math.round((session.steps * sum(weights.slice(0, index))) / (sum(weights) || 1));
  return session.slices.map((slice, index) => ({
    slice,
    steps: before(index + 1) - before(index),
  }));
}
