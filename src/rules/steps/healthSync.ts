import { compact, partition, range, sumBy, uniqBy } from 'es-toolkit';
import type { DailySummary, HealthSync } from '../../model/history';
import type { AppData } from '../../model/records';
import type { Session, Slice } from '../../model/session';
import { type Outcome, outcome } from '../events';
import { fileHistory, storedSession } from '../history/ledger';
import { dayOf } from '../history/lookup';
import { withHealthCounts } from '../session/finished';
import {
  dateOf,
  dateOfDay,
  datesBetween,
  dayNumber,
  HOUR_MS,
  hourOf,
  type Moment,
  type TimeWindow,
  windowOfDate,
} from '../time/calendar';
import { OutsideSteps, placeIn } from './OutsideSteps';
import { overlap, type Piece, piecesOf, type ReadPiece, shareOf, stepsIn } from './pieces';
import { fileReshared } from './reshare';

const MAX_DAYS_FILLED = 30;

export interface DayWindow extends TimeWindow {
  date: string;
}

export interface SyncPlan {
  days: DayWindow[];
  /** The sync record once every day has been read. */
  next: HealthSync;
}

export interface DayReading {
  window: DayWindow;
  hours: { from: number; steps: number }[];
  pieces: ReadPiece[];
}

function sealedUpTo({ zone, sealedAt, syncedTo }: HealthSync, now: Moment): number {
  // In a new zone the days begin at other instants, so reading them again would count steps twice.
  if (zone !== now.zone) return Math.min(syncedTo, now.at);
  // A seal that lies ahead was set while the clock was fast.
  return sealedAt <= now.at ? sealedAt : windowOfDate(dateOf(now), zone).from;
}

export function planSync(data: AppData, now: Moment): SyncPlan {
  const last = data.healthSync;
  const sealedAt = sealedUpTo(last, now);
  // An open session's steps must not be filed as outside steps.
  const syncedTo = data.timer.open?.startedAt ?? now.at;
  const today = dayNumber(dateOf(now));
  // A mended session's guess may have drawn on the evening before.
  const guessed = last.rereads.map(({ date }) => dayNumber(date) - 1);
  // Yesterday is always read again, since a watch can sync late.
  const oldestDue = Math.min(
    today - 1,
    dayNumber(dateOf({ ...now, at: last.syncedTo })),
    ...guessed,
  );
  const days = datesBetween(
    dateOfDay(Math.max(oldestDue, today - MAX_DAYS_FILLED + 1)),
    dateOf(now),
  )
    .map(date => {
      const { from, to } = windowOfDate(date, now.zone);
      return { date, from: Math.max(from, sealedAt), to: Math.min(to, syncedTo) };
    })
    .filter(({ from, to }) => from < to);
  const next = { syncedTo: Math.max(syncedTo, sealedAt), zone: now.zone, sealedAt, rereads: [] };
  return { days, next };
}

const startsIn = (window: TimeWindow, { from }: { from: number }): boolean =>
  window.from <= from && from < window.to;

function sessionsIn(data: AppData, windows: TimeWindow[]): Session[] {
  const sessions = Object.values(data.months)
    .flatMap(month => month.sessions)
    .filter(({ slices }) => slices.some(slice => windows.some(window => overlap(window, slice))));
  return uniqBy(sessions, session => session.id);
}

const slicesIn = (data: AppData, window: TimeWindow): Slice[] =>
  sessionsIn(data, [window]).flatMap(({ slices }) => slices.filter(each => overlap(window, each)));

/** A day's sessions, and the rest of the hour after each, which tells who crossed the goal. */
export function piecesToRead(data: AppData, window: TimeWindow): Piece[] {
  const hourEdges = [...range(window.from, window.to, HOUR_MS), window.to];
  return piecesOf(slicesIn(data, window), hourEdges).filter(
    ({ from, sharers }) => sharers > 0 || !hourEdges.includes(from),
  );
}

/** A guess at a mended session's share may have moved some of the day's steps to the wrong time. */
export const holdsGuess = ({ healthSync }: AppData, { date }: DayWindow): boolean =>
  healthSync.rereads.some(mended => Math.abs(dayNumber(mended.date) - dayNumber(date)) <= 1);

/** True when the store holds just what is filed, so the day's sessions need no reads of their own. */
export function isFiled(data: AppData, window: DayWindow, hours: DayReading['hours']): boolean {
  if (holdsGuess(data, window)) return false;
  const counts = slicesIn(data, window).map(slice => slice.counts.health);
  const outside = dayOf(data, window.date).outside.filter(bucket => startsIn(window, bucket));
  const filed = sumBy(outside, bucket => bucket.steps) + sumBy(counts, count => count ?? 0);
  return !counts.includes(undefined) && filed === sumBy(hours, hour => hour.steps);
}

function outsideSteps(
  { window, hours, pieces }: DayReading,
  zone: string,
): DailySummary['outside'] {
  const all = hours.map(({ from, steps }) => ({
    from,
    ...(window.to < from + HOUR_MS && { to: window.to }),
    hour: hourOf({ at: from, zone }),
    steps,
  }));
  const outside = new OutsideSteps([{ date: window.date, outside: all }]);
  const [inSessions, after] = partition(pieces, piece => piece.sharers > 0);
  for (const piece of inSessions) outside.take(piece, shareOf(piece) * piece.sharers);
  for (const piece of after) outside.add(placeIn(zone, piece), outside.take(piece, piece.steps));
  return outside.on(window.date);
}

/** Files what the store holds, so that each of its steps is in one session or outside them all. */
export function fileReadings(
  data: AppData,
  readings: DayReading[],
  healthSync: HealthSync,
  now: Moment,
): Outcome {
  const countOf = (slice: Slice): number | undefined =>
    stepsIn(readings.find(({ window }) => startsIn(window, slice))?.pieces ?? [], slice);
  const windows = readings.map(reading => reading.window);
  const sessions = sessionsIn(data, windows).map(session => withHealthCounts(session, countOf));
  const days = readings.map((reading): DailySummary => {
    const day = dayOf(data, reading.window.date);
    const sealed = day.outside.filter(bucket => bucket.from < reading.window.from);
    const outside = [...sealed, ...outsideSteps(reading, now.zone)];
    return { ...day, stepsSource: 'health', outside };
  });
  const filed = fileHistory({ ...data, healthSync }, { sessions, days }, dateOf(now));
  return outcome(filed, { kind: 'stepsSynced' });
}

/**
 * Replaces the guesses at mended sessions' shares of the store's steps with the store's own counts.
 * They go together, since one may hold what another lacks.
 */
export function fileRereads(
  data: AppData,
  countOf: (slice: Slice) => number | undefined,
  now: Moment,
): Outcome {
  const guessed = compact(data.healthSync.rereads.map(ref => storedSession(data, ref)));
  const take = (slice: Slice, outside: OutsideSteps): number | undefined => {
    outside.takeCounted(slice, countOf(slice) ?? slice.counts.health ?? 0);
    return countOf(slice);
  };
  return {
    data: fileReshared(data, guessed, take, dateOf(now)),
    events: guessed.map(each => ({
      kind: 'sessionRecounted',
      session: withHealthCounts(each, countOf),
    })),
  };
}
