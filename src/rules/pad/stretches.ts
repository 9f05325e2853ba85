/** Reads what a pad counted in an open session, for the table of step sources. */
import { sumBy, uniq } from 'es-toolkit';
import type { PadStretch } from '../../model/pad';
import type { OpenSession } from '../../model/timer';
import { activeSec } from '../session/clock';
import { type ActiveRange, overlapSec, secondsIn } from '../steps/activeTime';
import { stepsOf } from '../steps/distance';

/** This long with no frame is a gap. */
export const GAP_SEC = 30;

const stretchesOf = (session: OpenSession): PadStretch[] => session.pad?.stretches ?? [];

export const padReadSec = (session: OpenSession): number => stretchesOf(session).at(-1)?.toSec ?? 0;

export const continues = (earlier?: PadStretch, later?: PadStretch): boolean =>
  earlier?.toSec === later?.fromSec &&
  !earlier?.isLimit &&
  !later?.isLimit &&
  typeof earlier?.steps === typeof later?.steps;

/** The seconds since the last frame are the pad's too, with nothing in them yet, until a gap. */
export function awaitingPadFrame(session: OpenSession, at: number): OpenSession {
  const { pad } = session;
  const last = pad?.stretches.at(-1);
  const toSec = activeSec(session, at);
  if (!pad || !last || pad.isCutOff || toSec - last.toSec >= GAP_SEC) return session;
  const none = { steps: last.steps && 0, metres: last.metres && 0 };
  const unread = { ...last, ...none, fromSec: Math.min(last.toSec, toSec), toSec };
  return { ...session, pad: { ...pad, stretches: [...pad.stretches, unread] } };
}

/** The active seconds, before `untilSec`, at which the pad began or ceased to count. */
export function padEdges(session: OpenSession, untilSec: number): number[] {
  const edges = stretchesOf(session).flatMap((stretch, index, all) => [
    ...(continues(all[index - 1], stretch) ? [] : [stretch.fromSec]),
    ...(continues(stretch, all[index + 1]) ? [] : [stretch.toSec]),
  ]);
  return uniq(edges).filter(sec => sec < untilSec);
}

function countIn(
  stretches: PadStretch[],
  range: ActiveRange,
  figure: 'steps' | 'metres',
): number | undefined {
  const counting = stretches.filter(stretch => stretch[figure] !== undefined);
  // Part of a second, as just after a resume, must not fall to another source.
  if (secondsIn(range) === 0) {
    const isCovered = counting.some(
      each => each.fromSec <= range.toSec && range.toSec <= each.toSec,
    );
    return isCovered ? 0 : undefined;
  }
  const within = counting.filter(stretch => overlapSec(stretch, range) > 0);
  if (within.length === 0) return undefined;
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
export const padLimit = (session: OpenSession, range: ActiveRange): number | undefined =>
  countIn(ofKind(session, true), range, 'steps');
