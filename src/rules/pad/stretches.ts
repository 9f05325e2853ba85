/** Reads what a pad counted in an open session, for the table of step sources. */
import { sumBy, uniq } from 'es-toolkit';
import type { PadStretch } from '../../model/pad';
import type { OpenSession } from '../../model/timer';
import { type ActiveRange, overlapSec, secondsIn } from '../steps/activeTime';
import { stepsOf } from '../steps/distance';

/** This long with no frame is a gap. */
export const GAP_SEC = 30;

const stretchesOf = (session: OpenSession): PadStretch[] => session.pad?.stretches ?? [];

export const padReadSec = (session: OpenSession): number => stretchesOf(session).at(-1)?.toSec ?? 0;

const continues = (earlier?: PadStretch, later?: PadStretch): boolean =>
  earlier?.toSec === later?.fromSec && earlier?.isLimit === later?.isLimit;

/** The active seconds, up to `untilSec`, at which the pad began or ceased to count. */
export function padEdges(session: OpenSession, untilSec: number): number[] {
  const stretches = stretchesOf(session);
  const isStillCounting = untilSec - padReadSec(session) < GAP_SEC;
  const edges = stretches.flatMap((stretch, index) => [
    ...(continues(stretches[index - 1], stretch) ? [] : [stretch.fromSec]),
    ...(continues(stretch, stretches[index + 1]) ? [] : [stretch.toSec]),
  ]);
  return uniq(isStillCounting ? edges.slice(0, -1) : edges);
}

function countIn(
  stretches: PadStretch[],
  range: ActiveRange,
  figure: 'steps' | 'metres',
): number | undefined {
  const counting = stretches.filter(stretch => stretch[figure] !== undefined);
  const within = counting.filter(stretch => overlapSec(stretch, range) > 0);
  if (within.length === 0) {
    const awaitsFrame = ({ toSec, isLimit }: PadStretch): boolean =>
      !isLimit && toSec <= range.fromSec && range.toSec - toSec < GAP_SEC;
    return counting.some(awaitsFrame) ? 0 : undefined;
  }
  return sumBy(within, each => ((each[figure] ?? 0) * overlapSec(each, range)) / secondsIn(each));
}

const ofKind = (session: OpenSession, isLimit: boolean): PadStretch[] =>
  stretchesOf(session).filter(stretch => stretch.isLimit === isLimit);

export const padSteps = (session: OpenSession, range: ActiveRange): number | undefined =>
  countIn(ofKind(session, false), range, 'steps');

export const padMetres = (session: OpenSession, range: ActiveRange): number | undefined =>
  countIn(ofKind(session, false), range, 'metres');

export function padStepsByDistance(session: OpenSession, range: ActiveRange): number | undefined {
  const metres = padMetres(session, range);
  return metres && stepsOf(metres, session.strideCm);
}

/** The most steps that the counters allow in a gap. */
export function padLimit(session: OpenSession, range: ActiveRange): number | undefined {
  const gaps = ofKind(session, true);
  const metres = countIn(gaps, range, 'metres');
  return countIn(gaps, range, 'steps') ?? (metres && stepsOf(metres, session.strideCm));
}
