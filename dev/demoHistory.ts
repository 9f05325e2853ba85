import { noop, range } from 'es-toolkit';
import { applyRule } from '../src/rules/applyRule';
import { markAnnounced, unannouncedRewards } from '../src/rules/awards/rewards';
import { outcome } from '../src/rules/events';
import { fileHistory } from '../src/rules/history/ledger';
import { monthAt } from '../src/rules/history/lookup';
import { openSession } from '../src/rules/session/clock';
import { finish } from '../src/rules/session/finished';
import { freshData } from '../src/rules/settings/freshData';
import { recordReading } from '../src/rules/steps/sensor';
import { archiveOldRuns } from '../src/rules/streak/runs';
import { withTimeOff } from '../src/rules/streak/timeOff';
import {
  dateOf,
  dateOfDay,
  dayNumber,
  HOUR_MS,
  MINUTE_MS,
  type Moment,
  monthOf,
  windowOfDate,
} from '../src/rules/time/calendar';
import { Archive } from '../src/storage/Archive';
import { writeBackup } from '../src/storage/backup';
import type { AppData } from '../src/model/records';
import type { Session } from '../src/model/session';
import { createMemoryStorage } from '../test/standIns/memoryStorage';

export interface DemoOptions {
  /** The history ends on the day before this. */
  now: Moment;
  days: number;
  /** Without it, each day has from two to six. */
  sessionsPerDay?: number;
  /** Picks the days with no session, by how many days ago they were. */
  restsOn?(daysAgo: number): boolean;
  /** Picks more days with no session, which are marked as time off and so keep the streak. */
  isOffOn?(daysAgo: number): boolean;
}

const TYPES = ['pad', 'quick', 'pad', 'street'] as const;
const LABELS = ['Writing', 'Invoices', 'Code review', 'Email', null];

/** A fixed number from 0 up to 1 for each seed, so that a history is the same every time. */
const scatter = (seed: number): number => Math.abs(Math.sin(seed) * 10_000) % 1;

function demoSession(data: AppData, day: number, index: number, zone: string): Session {
  const seed = day * 16 + index;
  const type = TYPES[Math.floor(scatter(seed) * TYPES.length)] ?? 'pad';
  const plannedMin = data.settings.defaultDurations[type];
  const at = windowOfDate(dateOfDay(day), zone).from + (8.5 + index) * HOUR_MS;
  const label = LABELS[Math.floor(scatter(seed / 7) * LABELS.length)] ?? null;
  const basics = {
    id: seed.toString(36),
    type,
    plannedMin,
    label,
    isBreak: false,
    isSeated: false,
    strideCm: 70,
  };
  const to = at + plannedMin * MINUTE_MS;
  const steps = plannedMin * (85 + 25 * scatter(-seed / 3));
  const walked = recordReading(openSession(basics, { at, zone }), {
    index: 0,
    from: at,
    to,
    steps,
  });
  return finish(walked, to, 'builtin');
}

/** A made-up history, filed by the app's own rules. */
export function demoData({ now, days, sessionsPerDay, restsOn, isOffOn }: DemoOptions): AppData {
  const { zone } = now;
  const today = dayNumber(dateOf(now));
  const evening = (day: number): Moment => ({
    at: windowOfDate(dateOfDay(day), zone).to - HOUR_MS,
    zone,
  });
  let data = freshData({ id: 'demo', displayName: 'Desk Walker' }, 'km', evening(today - days));
  for (const day of range(today - days, today)) {
    if (restsOn?.(today - day)) continue;
    const date = dateOfDay(day);
    if (isOffOn?.(today - day)) {
      data = withTimeOff(data, [date], true).data;
      continue;
    }
    const sessions = range(sessionsPerDay ?? 2 + Math.floor(scatter(day) * 5)).map(index =>
      demoSession(data, day, index, zone),
    );
    const before = { ...data, months: { ...data.months, [monthOf(date)]: monthAt(data, date) } };
    const filed = fileHistory(before, { sessions, days: [] }, date);
    const change = outcome(archiveOldRuns(filed), { kind: 'stepsSynced' });
    data = applyRule(() => change, before, evening(day)).data;
  }
  return markAnnounced(data, unannouncedRewards(data));
}

export const backupOf = (data: AppData, at: number): Promise<string> =>
  writeBackup(new Archive(createMemoryStorage(), noop), { data, photo: null, at }, noop);
