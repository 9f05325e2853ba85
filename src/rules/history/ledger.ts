import { compact, groupBy, isEqual, sortBy, unionBy, uniq } from 'es-toolkit';
import type { Month } from '../../model/history';
import type { AppData } from '../../model/records';
import type { Session, SessionRef } from '../../model/session';
import { datesTouched } from '../session/finished';
import { countedRuns, markDay, withRuns } from '../streak/runs';
import { dayNumber, monthOf, yearOf } from '../time/calendar';
import { recomputeDay } from './day';
import { digestOf } from './digest';
import { dayOf } from './lookup';
import { NO_TOTALS, swapPart, totalsOfDays } from './totals';

/**
 * Only a few months are in memory. A rule that must change another one throws this, and is run
 * again once that month is read, so that a month is never taken for empty and overwritten.
 */
export class MonthNotLoaded extends Error {
  constructor(readonly month: string) {
    super('A month of history is not in memory');
  }
}

export function loadedMonth(data: AppData, name: string): Month {
  const month = data.months[name];
  if (!month) throw new MonthNotLoaded(name);
  return month;
}

export const storedSession = (data: AppData, ref: SessionRef): Session | undefined =>
  loadedMonth(data, monthOf(ref.date)).sessions.find(({ id }) => id === ref.id);

function fileMonth(
  data: AppData,
  [name, dates]: [string, string[]],
  entries: Month,
  today: string,
): AppData {
  const before = loadedMonth(data, name);
  // A session that crosses into the next month is kept in both, so that each month stands alone.
  const arriving = entries.sessions.filter(each => datesTouched(each).map(monthOf).includes(name));
  const staying = before.sessions.filter(
    each => !entries.sessions.some(({ id }) => id === each.id),
  );
  const sessions = sortBy([...staying, ...arriving], ['startedAt', 'endedAt', 'id']);
  const changedDays = dates.map(date => {
    const day = entries.days.find(each => each.date === date) ?? dayOf(data, date);
    return recomputeDay(day, sessions, date === today ? data.settings : null);
  });
  const days = unionBy(changedDays, before.days, day => day.date);
  const after = { sessions, days: sortBy(days, ['date']) };
  if (isEqual(before, after)) return data;

  const isChanged = (date: string): boolean => dates.includes(date);
  const [was, is] = [totalsOfDays(before, isChanged), totalsOfDays(after, isChanged)];
  const year = data.years[yearOf(name)];
  const digest = digestOf(name, after, swapPart(year?.[name]?.totals ?? NO_TOTALS, was, is));
  const [firstDate = null] = compact([data.progress.firstDate, ...dates]).sort();
  const filed = {
    ...data,
    months: { ...data.months, [name]: after },
    years: { ...data.years, [yearOf(name)]: { ...year, [name]: digest } },
    progress: { ...data.progress, firstDate, totals: swapPart(data.progress.totals, was, is) },
  };
  const runs = changedDays
    // A day whose month was damaged stays counted until one of its sessions comes or goes.
    .filter(day => day.sessionsCompleted !== dayOf(data, day.date).sessionsCompleted)
    .reduce(
      (marked, day) => markDay(marked, dayNumber(day.date), day.sessionsCompleted > 0),
      countedRuns(data),
    );
  return withRuns(filed, runs);
}

/** Files new or changed sessions and days, in any order, and adjusts every total by the difference. */
export function fileHistory(data: AppData, entries: Month, today: string): AppData {
  const replaced = compact(entries.sessions.map(session => storedSession(data, session)));
  const dates = [
    ...[...replaced, ...entries.sessions].flatMap(datesTouched),
    ...entries.days.map(day => day.date),
  ];
  return Object.entries(groupBy(uniq(dates), monthOf)).reduce(
    (filed, datesOfMonth) => fileMonth(filed, datesOfMonth, entries, today),
    data,
  );
}

export const fileSession = (data: AppData, session: Session, today: string): AppData =>
  fileHistory(data, { sessions: [session], days: [] }, today);

/** Brings today's goal and stride in line with the settings. */
export function applySettingsToToday(data: AppData, today: string): AppData {
  const days = loadedMonth(data, monthOf(today)).days.filter(day => day.date === today);
  return fileHistory(data, { sessions: [], days }, today);
}
