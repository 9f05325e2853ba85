import { pick, sum, sumBy } from 'es-toolkit';
import type { Session, Slice } from './format1';

type Counter = 'sensor' | 'health' | 'desk';

export const isWalkingRate = (steps: number, sec: number): boolean =>
  steps > 0 && steps * 60 >= 20 * sec;

const hasCaughtUp = (health: number, other = 0): boolean => health * 100 >= other * 80;

/** A counter took part only if it has a count for every slice. */
const totalOf = (slices: Slice[], counter: Counter): number | undefined =>
  slices.every(slice => slice[counter] !== undefined)
    ? sumBy(slices, slice => slice[counter] ?? 0)
    : undefined;

/** The counter that format 1 went by, or would have, had the user typed nothing. */
function standingCounter(session: Session): Counter | 'estimate' {
  const { stepsOrigin, stepSource, slices, activeSec } = session;
  if (stepsOrigin !== 'edited') return stepsOrigin;
  const sensor = totalOf(slices, 'sensor');
  const health = stepSource === 'health' ? totalOf(slices, 'health') : undefined;
  const wasCarried = isWalkingRate(Math.max(sensor ?? 0, health ?? 0), activeSec);
  if (totalOf(slices, 'desk') !== undefined && !wasCarried) return 'desk';
  if (health !== undefined && hasCaughtUp(health, sensor)) return 'health';
  return sensor === undefined ? 'estimate' : 'sensor';
}

/** By a counter's own counts, or else evenly over time. The running total is what gets rounded. */
function stepsBySlice({ state, stepsOrigin, steps, slices }: Session): number[] {
  if (state === 'discarded') return slices.map(slice => slice.health ?? 0);
  const weights = slices.map(slice =>
    stepsOrigin === 'edited' || stepsOrigin === 'estimate'
      ? Date.parse(slice.to) - Date.parse(slice.from)
      : (slice[stepsOrigin] ?? 0),
  );
  const before = (index: number): number =>
    Math.round((steps * sum(weights.slice(0, index))) / (sum(weights) || 1));
  return slices.map((_, index) => before(index + 1) - before(index));
}

/**
 * Format 2 ranks health over the desk and the desk over the sensor, where format 1 went by the
 * walking rate. So that a later recount changes nothing, a count that lost is kept from winning.
 */
export function migrateSession(session: Session): object {
  const { state, slices } = session;
  const standing = standingCounter(session);
  // Health counts always stay, since a day's outside steps are what they leave over.
  const counters: Counter[] = ['health'];
  if (standing !== 'estimate') counters.push('sensor');
  if (standing === 'desk') counters.push('desk');
  const health = totalOf(slices, 'health');
  const healthWouldWin =
    standing === 'desk' && health !== undefined && hasCaughtUp(health, totalOf(slices, 'desk'));

  const origin = state === 'discarded' ? 'health' : session.stepsOrigin;
  const steps = stepsBySlice(session);
  return {
    ...session,
    overtimeMin: 0,
    isSeated: false,
    label: null,
    isAdded: false,
    stepSource: healthWouldWin ? 'builtin' : session.stepSource,
    typed: origin === 'edited' ? { steps: session.steps } : {},
    uncut: null,
    stepsOrigin: origin,
    slices: slices.map((slice, index) => ({
      ...pick(slice, ['from', 'to', 'date', 'hour']),
      counts: pick(slice, counters),
      origin,
      steps: steps[index],
    })),
  };
}
