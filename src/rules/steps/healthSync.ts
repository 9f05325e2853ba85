import { sumBy, uniqBy } from 'es-toolkit';
import type { DailySummary, HealthSync } from '../../model/history';
import type { AppData } from '../../model/records';
import type { Session, Slice } from '../../model/session';
import { fileHistory } from '../history/ledger';
import { dayOf } from '../history/lookup';
import { recount } from '../session/finished';
import {
  dateOf,
  dateOfDay,
  datesBetween,
  dayNumber,
  HOUR_MS,
  type Moment,
  type TimeWindow,
  wallClock,
  windowOfDate,
} from '../time/calendar';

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
  /** The store's steps inside each session slice, by the slice's start. */
  slices: Map<number, number>;
}

export function planSync(data: AppData, now: Moment): SyncPlan {
  const last = data.healthSync;
  // In a new zone the days begin at other instants, so reading them again would count steps twice.
  const sealedAt = last.zone === now.zone ? last.sealedAt : Math.min(last.syncedTo, now.at);
  // An open session's steps must not be filed as outside steps.
  const syncedTo = data.timer.open?.startedAt ?? now.at;
  const today = dayNumber(dateOf(now));
  // Yesterday is always read again, since a watch can sync late.
  const oldestDue = Math.min(today - 1, dayNumber(dateOf({ ...now, at: last.syncedTo })));
  const days = datesBetween(
    dateOfDay(Math.max(oldestDue, today - MAX_DAYS_FILLED + 1)),
    dateOf(now),
  )
    .map(date => {
      const { from, to } = windowOfDate(date, now.zone);
      return { date, from: Math.max(from, sealedAt), to: Math.min(to, syncedTo) };
    })
    .filter(({ from, to }) => from < to);
  return { days, next: { syncedTo: Math.max(syncedTo, sealedAt), zone: now.zone, sealedAt } };
}

const startsIn = (window: TimeWindow, { from }: { from: number }): boolean =>
  window.from <= from && from < window.to;

function sessionsIn(data: AppData, windows: TimeWindow[]): Session[] {
  const sessions = Object.values(data.months)
    .flatMap(month => month.sessions)
    .filter(({ slices }) => slices.some(slice => windows.some(window => startsIn(window, slice))));
  return uniqBy(sessions, session => session.id);
}

export const slicesIn = (data: AppData, window: TimeWindow): Slice[] =>
  sessionsIn(data, [window]).flatMap(({ slices }) => slices.filter(s => startsIn(window, s)));

/** True when the store holds just what is filed, so the day's sessions need no reads of their own. */
export function isFiled(data: AppData, window: DayWindow, hours: DayReading['hours']): boolean {
  const slices = slicesIn(data, window);
  const outside = dayOf(data, window.date).outside.filter(bucket => startsIn(window, bucket));
  const filed = sumBy(outside, bucket => bucket.steps) + sumBy(slices, slice => slice.health ?? 0);
  return (
    slices.every(slice => slice.health !== undefined) && filed === sumBy(hours, hour => hour.steps)
  );
}

function outsideSteps(data: AppData, reading: DayReading, zone: string): DailySummary['outside'] {
  const buckets = reading.hours.map(({ from, steps }) => ({
    from,
    hour: wallClock({ at: from, zone }).hour,
    steps,
  }));
  for (const slice of slicesIn(data, reading.window)) {
    let left = reading.slices.get(slice.from) ?? 0;
    for (const bucket of buckets) {
      if (bucket.from >= slice.to || bucket.from + HOUR_MS <= slice.from) continue;
      const taken = Math.min(left, bucket.steps);
      bucket.steps -= taken;
      left -= taken;
    }
  }
  return buckets.filter(bucket => bucket.steps > 0);
}

/** Files what the store holds, so that each of its steps is in one session or outside them all. */
export function fileReadings(
  data: AppData,
  readings: DayReading[],
  now: Moment,
  sessionId: string | null,
): AppData {
  const counted = new Map(readings.flatMap(reading => [...reading.slices]));
  const windows = readings.map(reading => reading.window);
  const sessions = sessionsIn(data, windows).map(session =>
    recount(session, slice => ({ health: counted.get(slice.from) ?? slice.health })),
  );
  const days = readings.map((reading): DailySummary => {
    const day = dayOf(data, reading.window.date);
    const sealed = day.outside.filter(bucket => bucket.from < reading.window.from);
    const outside = [...sealed, ...outsideSteps(data, reading, now.zone)];
    return { ...day, stepsSource: 'health', outside };
  });
  return fileHistory(data, { sessions, days }, { today: dateOf(now), sessionId });
}
