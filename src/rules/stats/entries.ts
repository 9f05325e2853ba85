import { compact, groupBy, sumBy, takeWhile } from 'es-toolkit';
import type { DailySummary } from '../../model/history';
import type { Records } from '../../model/records';
import type { Session } from '../../model/session';
import { XP } from '../experience/xp';
import { outsideXpOf } from '../history/day';
import { keptSessions, monthAt } from '../history/lookup';
import {
  hasActivity,
  holdsDate,
  monthsOfPeriod,
  type Period,
  totalsOfMonth,
} from '../history/periods';

/** What a day earned outside its sessions. */
export interface DayEntry {
  kind: 'outsideSteps' | 'goalMet';
  date: string;
  /** The steps walked, or the goal. */
  steps: number;
  xp: number;
}

/** A row of Stats. A day's rows add up to its XP. */
export type Entry = { kind: 'session'; date: string; session: Session } | DayEntry;

function dayEntries(day: DailySummary): DayEntry[] {
  const { date, goal, goalMet, goalSessionId } = day;
  const steps = sumBy(day.outside, bucket => bucket.steps);
  return compact([
    steps > 0 && { kind: 'outsideSteps', date, steps, xp: outsideXpOf(day) },
    goalMet && goalSessionId === null && { kind: 'goalMet', date, steps: goal, xp: XP.dailyGoal },
  ]);
}

function entriesOfMonth(data: Records, month: string): Entry[] {
  const sessions = groupBy(
    keptSessions(data, month).map((session): Entry => ({
      kind: 'session',
      date: session.date,
      session,
    })),
    ({ date }) => date,
  );
  return [...monthAt(data, month).days]
    .reverse()
    .flatMap(day => [...(sessions[day.date] ?? []), ...dayEntries(day)]);
}

interface Listing {
  /** Newest first, as far as its months are in memory. */
  entries: Entry[];
  months: string[];
  hasMore: boolean;
}

/** A period's rows. A year has a page for each month with any. */
export function listing(data: Records, period: Period, pages: number): Listing {
  const active = monthsOfPeriod(period)
    .filter(month => hasActivity(totalsOfMonth(data, month)))
    .reverse();
  const months = period.unit === 'year' ? active.slice(0, pages) : active;
  const entries = takeWhile(months, month => month in data.months)
    .flatMap(month => entriesOfMonth(data, month))
    .filter(({ date }) => holdsDate(period, date));
  return { entries, months, hasMore: months.length < active.length };
}
