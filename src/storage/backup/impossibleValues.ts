/** Values that fit the schemas, but that no release of the app can have made. */
import { sumBy } from 'es-toolkit';
import type { Month } from '../../model/history';
import { LIMITS } from '../../model/limits';
import type { Session } from '../../model/session';
import { xpLines } from '../../rules/experience/xp';
import { nameLength } from '../../rules/input/displayName';
import { datesTouched, isKept } from '../../rules/session/finished';
import { limitSec } from '../../rules/session/plans';
import { metresOf } from '../../rules/steps/distance';
import { mostIn, TOP_STEP_RATE } from '../../rules/steps/rates';
import { monthOf, SECOND_MS } from '../../rules/time/calendar';

/** Active and paused time are each rounded to a second. */
const ROUNDING_SEC = 2;

const mostSteps = ({ activeSec }: Session): number => mostIn(activeSec * SECOND_MS, TOP_STEP_RATE);

const mostMetres = (steps: number): number => metresOf(steps + 1, LIMITS.strideCm.max);

/** A count from a sensor or a health store has no limit, since 1.0.0 believed whatever they said. */
function hasPossibleSteps(session: Session): boolean {
  const { steps, stepsOrigin, typed, slices } = session;
  const isMeasured = stepsOrigin !== 'edited' && stepsOrigin !== 'estimate';
  return (
    steps === (isKept(session) ? sumBy(slices, slice => slice.steps) : 0) &&
    Math.max(typed.steps ?? 0, isMeasured ? 0 : steps) <= mostSteps(session)
  );
}

/** What must hold of a session, by the field to name if it does not. */
const SESSION_CHECKS: Partial<Record<keyof Session, (session: Session) => boolean>> = {
  plannedMin: ({ type, plannedMin }) => (type === 'endOfDay') === (plannedMin === null),
  overtimeMin: ({ plannedMin, overtimeMin }) =>
    overtimeMin <= LIMITS.durationMin.max - (plannedMin ?? LIMITS.durationMin.max),
  activeSec: session => session.activeSec <= limitSec(session),
  endedAt: ({ startedAt, endedAt, activeSec, pausedSec }) =>
    Math.abs((endedAt - startedAt) / SECOND_MS - activeSec - pausedSec) <= ROUNDING_SEC,
  slices: ({ slices, activeSec }) =>
    slices.every(({ from, to }) => from <= to) &&
    sumBy(slices, ({ from, to }) => to - from) / SECOND_MS <= activeSec + ROUNDING_SEC,
  steps: hasPossibleSteps,
  distanceM: session =>
    session.distanceM <= mostMetres(session.steps) &&
    (session.typed.distanceM ?? 0) <= mostMetres(mostSteps(session)),
  xpAwarded: session =>
    session.xpAwarded === (isKept(session) ? xpLines(session, session.steps).total : 0),
  label: ({ label }) => nameLength(label ?? '') <= LIMITS.labelLength.max,
  uncut: session => (session.uncut?.activeSec ?? 0) <= limitSec(session),
};

/** The path to a month's first impossible value, or null if it has none. */
export function impossibleValueIn(name: string, { sessions, days }: Month): PropertyKey[] | null {
  const seen = new Set<string>();
  const isRepeated = (key: string): boolean => seen.size === seen.add(key).size;
  for (const [index, session] of sessions.entries()) {
    if (isRepeated(session.id)) return ['sessions', index, 'id'];
    if (!datesTouched(session).map(monthOf).includes(name)) return ['sessions', index, 'date'];
    const failed = Object.entries(SESSION_CHECKS).find(([, holds]) => !holds(session));
    if (failed) return ['sessions', index, failed[0]];
  }
  const index = days.findIndex(({ date }) => monthOf(date) !== name || isRepeated(date));
  return index < 0 ? null : ['days', index, 'date'];
}
