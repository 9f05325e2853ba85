import { groupBy, isEqual, uniq } from 'es-toolkit';
import type { Month } from '../../model/history';
import type { AppData } from '../../model/records';
import type { Session, SessionRef } from '../../model/session';
import { datesTouched } from '../session/finished';
import { countedRuns, markDay, withRuns } from '../streak/runs';
import { dayNumber, monthOf, yearOf } from '../time/calendar';
import { settleDay } from './day';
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

function loadedMonth(data: AppData, name: string): Month {
  const month = data.months[name];
  if (!month) throw new MonthNotLoaded(name);
  return month;
}

interface Cause {
  today: string;
  sessionId: string | null;
}

/** Replaces the items that share a key, in place, and adds the others at the end. */
const merge = <T>(items: T[], changed: T[], keyOf: (item: T) => string): T[] => [
  ...new Map([...items, ...changed].map(item => [keyOf(item), item])).values(),
];

function fileMonth(
  data: AppData,
  [name, dates]: [string, string[]],
  entries: Month,
  { today, sessionId }: Cause,
): AppData {
  const before = loadedMonth(data, name);
  // A session that crosses into the next month is kept in both, so that each month stands alone.
  const arriving = entries.sessions.filter(each => datesTouched(each).map(monthOf).includes(name));
  const sessions = merge(before.sessions, arriving, session => session.id);
  const settled = dates.map(date =>
    settleDay(entries.days.find(day => day.date === date) ?? dayOf(data, date), sessions, {
      settings: date === today ? data.settings : null,
      sessionId,
    }),
  );
  const after = { sessions, days: merge(before.days, settled, day => day.date) };
  if (isEqual(before, after)) return data;

  const isChanged = (date: string): boolean => dates.includes(date);
  const [was, is] = [totalsOfDays(before, isChanged), totalsOfDays(after, isChanged)];
  const year = data.years[yearOf(name)];
  const runs = settled.reduce(
    (marked, day) => markDay(marked, dayNumber(day.date), day.sessionsCompleted > 0),
    countedRuns(data),
  );
  const filed = {
    ...data,
    months: { ...data.months, [name]: after },
    years: {
      ...data.years,
      [yearOf(name)]: { ...year, [name]: swapPart(year?.[name] ?? NO_TOTALS, was, is) },
    },
    progress: { ...data.progress, totals: swapPart(data.progress.totals, was, is) },
  };
  // A day whose month was damaged stays counted until one of its sessions comes or goes.
  return was.sessionsCompleted === is.sessionsCompleted ? filed : withRuns(filed, runs);
}

/** Files new or changed sessions and days, and adjusts every total by the difference. */
export function fileHistory(data: AppData, entries: Month, cause: Cause): AppData {
  const dates = [...entries.sessions.flatMap(datesTouched), ...entries.days.map(day => day.date)];
  return Object.entries(groupBy(uniq(dates), monthOf)).reduce(
    (filed, datesOfMonth) => fileMonth(filed, datesOfMonth, entries, cause),
    data,
  );
}

export const fileSession = (data: AppData, session: Session, today: string): AppData =>
  fileHistory(data, { sessions: [session], days: [] }, { today, sessionId: session.id });

export function amendSession(
  data: AppData,
  ref: SessionRef,
  today: string,
  amend: (session: Session) => Session,
): AppData {
  const session = loadedMonth(data, monthOf(ref.date)).sessions.find(({ id }) => id === ref.id);
  return session ? fileSession(data, amend(session), today) : data;
}

/** Brings today's goal and stride in line with the settings. */
export function settleToday(data: AppData, today: string): AppData {
  const days = loadedMonth(data, monthOf(today)).days.filter(day => day.date === today);
  return fileHistory(data, { sessions: [], days }, { today, sessionId: null });
}
