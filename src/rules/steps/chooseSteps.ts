import { partition, sumBy, uniq } from 'es-toolkit';
import { isWithin, LIMITS } from '../../model/limits';
import type { Session, Slice, StepsOrigin } from '../../model/session';
import { metresOf, stepsOf, strideCmOf } from './distance';
import { type Counted, isEstimated, STEP_ORIGINS, STEP_SOURCES, type Terms } from './sources';

type Choice = Pick<Slice, 'origin' | 'steps'>;

interface Chosen<Window> extends Pick<Session, 'stepsOrigin' | 'steps' | 'distanceM'> {
  slices: (Window & Choice)[];
}

export type StepsNote = 'edited' | 'fromPad' | 'estimated' | 'partlyEstimated';

const firstRanked = (slices: Choice[]): StepsOrigin =>
  STEP_ORIGINS.find(origin => slices.some(slice => slice.origin === origin)) ?? 'estimate';

function claimed<Window extends Counted>(terms: Terms, windows: Window[]): (Window & Choice)[] {
  const slices: (Window & Choice)[] = [];
  let unclaimed = windows;
  for (const origin of STEP_ORIGINS) {
    const counts =
      STEP_SOURCES[origin].claim?.(unclaimed, terms) ?? unclaimed.map(each => each.counts[origin]);
    for (const [index, window] of unclaimed.entries()) {
      const count = counts[index];
      if (count === undefined) continue;
      // The user's word is the only one that outranks a pad's counters.
      const steps = origin === 'edited' ? count : Math.min(count, window.atMost ?? count);
      slices.push({ ...window, origin, steps });
    }
    unclaimed = unclaimed.filter((_, index) => counts[index] === undefined);
  }
  return slices.sort((a, b) => a.from - b.from);
}

/** A pad's distance stands where it makes a human stride. The rest is steps times the user's. */
function metresWalked(slices: (Counted & Choice)[], strideCm: number): number {
  const [onPad, elsewhere] = partition(slices, slice => slice.metres !== undefined);
  const stepsIn = (some: Choice[]): number => sumBy(some, slice => slice.steps);
  const metres = sumBy(onPad, slice => slice.metres ?? 0);
  return isWithin(strideCmOf(metres, stepsIn(onPad)), LIMITS.strideCm)
    ? metres + metresOf(stepsIn(elsewhere), strideCm)
    : metresOf(stepsIn(slices), strideCm);
}

/** Typed steps or a typed distance gives the other, by the stride that the session was walked with. */
function completeTyped(terms: Terms, windows: Counted[]): Terms['typed'] {
  const { steps, distanceM } = terms.typed;
  if (steps === undefined && distanceM === undefined) return {};
  const measured = claimed({ ...terms, typed: {} }, windows);
  const measuredSteps = sumBy(measured, slice => slice.steps);
  const strideCm =
    strideCmOf(metresWalked(measured, terms.strideCm), measuredSteps) || terms.strideCm;
  return {
    steps: steps ?? Math.round(stepsOf(distanceM ?? 0, strideCm)),
    distanceM: distanceM ?? metresOf(steps ?? 0, strideCm),
  };
}

/** A session's steps and whole metres, for an open session and a finished one alike. */
export function chooseSteps<Window extends Counted>(
  terms: Terms,
  windows: Window[],
): Chosen<Window> {
  const typed = completeTyped(terms, windows);
  const slices = claimed({ ...terms, typed }, windows);
  return {
    slices,
    stepsOrigin: firstRanked(slices),
    steps: sumBy(slices, slice => slice.steps),
    distanceM: Math.round(typed.distanceM ?? metresWalked(slices, terms.strideCm)),
  };
}

/** The word that marks the steps of a session, or of a block's slices together. */
export function stepsNoteOf({ slices }: { slices: Choice[] }): StepsNote | null {
  const walked = slices.some(({ steps }) => steps > 0) ? slices.filter(s => s.steps > 0) : slices;
  const isMixed = uniq(walked.map(slice => isEstimated(slice.origin))).length > 1;
  return isMixed ? 'partlyEstimated' : STEP_SOURCES[firstRanked(walked)].note;
}
