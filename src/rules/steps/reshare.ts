import { compact, isEqual, union } from 'es-toolkit';
import type { HealthSync } from '../../model/history';
import type { AppData } from '../../model/records';
import type { Session, Slice } from '../../model/session';
import { fileHistory, storedSession } from '../history/ledger';
import { dayOf } from '../history/lookup';
import { datesNear } from '../mending/problems';
import { datesTouched, recount, withHealthCounts } from '../session/finished';
import { OutsideSteps, type Place, placeIn } from './OutsideSteps';

/** Steps that a sync may read again must lie in the day under which it would look for them. */
const placeOutside = (slice: Slice, { sealedAt, zone }: HealthSync): Place =>
  slice.from < sealedAt ? slice : placeIn(zone, slice);

/** A walk added after a flight can lie across the seal. Each side needs a count of its own. */
function cutAtSeal(session: Session, { sealedAt }: HealthSync): Session {
  const isAcross = ({ from, to, counts }: Slice): boolean =>
    from < sealedAt && sealedAt < to && counts.health === undefined;
  if (!session.isAdded || !session.slices.some(isAcross)) return session;
  const sidesOf = (slice: Slice): Slice[] => [
    { ...slice, to: sealedAt },
    { ...slice, from: sealedAt },
  ];
  const slices = session.slices.flatMap(slice => (isAcross(slice) ? sidesOf(slice) : slice));
  return recount({ ...session, slices });
}

/**
 * Files sessions with a new share of the health store's steps. What they held goes back among the
 * outside steps, and `take` draws each slice's count from those, so that none counts twice.
 */
export function fileReshared(
  data: AppData,
  sessions: Session[],
  take: (slice: Slice, outside: OutsideSteps) => number | undefined,
  today: string,
): AppData {
  const before = compact(sessions.map(session => storedSession(data, session)));
  const days = union(
    sessions.flatMap(({ date }) => datesNear(date)),
    [...before, ...sessions].flatMap(datesTouched),
  ).map(date => dayOf(data, date));
  const outside = new OutsideSteps(days);

  for (const slice of before.flatMap(session => session.slices)) {
    outside.add(placeOutside(slice, data.healthSync), slice.counts.health ?? 0);
  }
  const counted = sessions
    .map(each => cutAtSeal(each, data.healthSync))
    .map(each => withHealthCounts(each, slice => take(slice, outside)));
  const changedDays = days
    .filter(day => !isEqual(day.outside, outside.on(day.date)))
    .map(day => ({ ...day, outside: outside.on(day.date) }));
  return fileHistory(data, { sessions: counted, days: changedDays }, today);
}
