import { uniq, uniqBy } from 'es-toolkit';
import { isWithin, LIMITS, MENDABLE_DAYS } from '../../model/limits';
import type { History, HistoryRequest } from '../../model/records';
import type { Session, SessionBasics } from '../../model/session';
import { isKept } from '../session/finished';
import { strideCmOf } from '../steps/distance';
import { TOP_STEP_RATE } from '../steps/rates';
import { addDays, dateOf, datesBetween, type Moment, monthOf } from '../time/calendar';

/** Why an added walk or an edit cannot be saved. */
export type Problem =
  | { kind: 'tooOld' | 'endsInFuture' | 'stride' }
  /** The other session has no end while it is open. */
  | { kind: 'overlap'; other: SessionBasics & Partial<Pick<Session, 'endedAt' | 'isAdded'>> }
  | { kind: 'tooManySteps'; most: number };

interface Surroundings extends Pick<History, 'months'> {
  open: SessionBasics | null;
  now: Moment;
}

/** The dates that could hold the same hours as this one: a zone or a long pause shifts them. */
export const datesNear = (date: string): string[] =>
  datesBetween(addDays(date, -2), addDays(date, 2));

export const historyNear = (date: string): HistoryRequest => ({
  months: uniq(datesNear(date).map(monthOf)),
});

export const sessionsNear = (months: History['months'], date: string): Session[] =>
  uniqBy(
    historyNear(date).months.flatMap(month => months[month]?.sessions ?? []),
    session => session.id,
  );

export const firstMendableDate = (today: string): string => addDays(today, -MENDABLE_DAYS);

/** Only time that the session did not have before is checked. */
function problemWithTime(session: Session, { months, open, now }: Surroundings): Problem | null {
  const near = sessionsNear(months, session.date);
  const stored = near.find(({ id }) => id === session.id);
  const [from, to] = [stored?.endedAt ?? session.startedAt, session.endedAt];
  if (to <= from) return null;
  if (!stored && session.date < firstMendableDate(dateOf(now))) return { kind: 'tooOld' };
  if (!stored && to > now.at) return { kind: 'endsInFuture' };
  const other =
    near.find(each => isKept(each) && each.startedAt < to && from < each.endedAt) ??
    (open && open.startedAt < to ? open : null);
  return other && { kind: 'overlap', other };
}

function problemWithFigures(session: Session): Problem | null {
  const { steps, distanceM, typed, activeSec } = session;
  if (typed.steps === undefined && typed.distanceM === undefined) return null;
  const most = Math.floor((activeSec * TOP_STEP_RATE.perMinute) / 60);
  // With no active time there is no slice for a typed figure to fall in, so the steps stay at 0.
  const isTooMuch = most === 0 ? Boolean(typed.steps || typed.distanceM) : steps > most;
  if (isTooMuch) return { kind: 'tooManySteps', most };
  const hasBoth = typed.steps !== undefined && typed.distanceM !== undefined;
  const strideCm = strideCmOf(distanceM, steps);
  const isSound = !hasBoth || steps + distanceM === 0 || isWithin(strideCm, LIMITS.strideCm);
  return isSound ? null : { kind: 'stride' };
}

/** `historyNear` the session's date must be in memory. */
export const problemWith = (session: Session, surroundings: Surroundings): Problem | null =>
  problemWithTime(session, surroundings) ?? problemWithFigures(session);
