import { compact, sortBy, sumBy } from 'es-toolkit';
import type { Totals } from '../../model/history';
import type { HistoryRequest, Records } from '../../model/records';
import type { SessionRef } from '../../model/session';
import {
  historyOfPeriod,
  holdsDate,
  monthPeriod,
  monthsOfYear,
  type Period,
  stepBars,
  totalsOfPeriod,
} from '../history/periods';
import { focusSecOf } from '../session/finished';
import { countsAsCompleted } from '../session/plans';
import { streakOf } from '../streak/streak';
import { keptAmong, outingTotals } from '../summary/outing';
import { monthOf } from '../time/calendar';
import type { CardRequest } from './cardRequest';
import { isWorthACard, walkedIn } from './effort';
import { historyUpTo, lifetimeUpTo, type Standing, standingAfter } from './lifetimeUpTo';
import { type MilestoneFacts, milestoneFacts } from './milestoneFacts';
import { edgesOf, type StreakFacts, streakFacts } from './streakFacts';

export interface SessionFacts {
  card: 'session';
  date: string;
  /** Null if one of them was ended early. */
  rounds: number | null;
  isBreak: boolean;
  activeSec: number;
  totals: Totals;
}

export interface RecapFacts {
  card: 'recap';
  period: Period;
  /** The period holds today. */
  isPresent: boolean;
  totals: Totals;
  /** Steps: one row of hours or days, or for a year a row of days for each month. */
  rows: number[][];
  streakDays: number;
}

interface ProgressFacts {
  card: 'progress';
  date: string;
  totals: Totals;
}

export type CardFacts = { standing: Standing } & (
  SessionFacts | RecapFacts | MilestoneFacts | StreakFacts | ProgressFacts
);

interface Present {
  today: string;
  zone: string;
}

const endOf = (period: Period, today: string): string =>
  period.last < today ? period.last : today;

function sessionFacts(data: Records, refs: SessionRef[], today: string): CardFacts | null {
  const sessions = sortBy(keptAmong(data, refs), ['startedAt']);
  const { activeSec, distanceM, xp } = outingTotals(data, sessions);
  const [first, last] = [sessions[0], sessions.at(-1)];
  const totals = {
    ...walkedIn(sessions),
    focusSec: sumBy(sessions, focusSecOf),
    distanceM,
    xp: xp.total,
  };
  if (!first || !last || !isWorthACard(totals)) return null;
  const rounds = sessions.filter(session => !session.isBreak);
  return {
    card: 'session',
    date: first.date,
    rounds: rounds.every(countsAsCompleted) ? rounds.length : null,
    isBreak: rounds.length === 0,
    activeSec,
    totals,
    standing: standingAfter(data, last, today),
  };
}

function recapFacts(data: Records, period: Period, today: string): CardFacts | null {
  const totals = totalsOfPeriod(data, period);
  if (!isWorthACard(totals)) return null;
  const parts = period.unit === 'year' ? monthsOfYear(period.first).map(monthPeriod) : [period];
  return {
    card: 'recap',
    period,
    isPresent: holdsDate(period, today),
    totals,
    rows: parts.map(part => stepBars(data, part)),
    streakDays: data.progress.streakDays,
    standing: lifetimeUpTo(data, endOf(period, today), today),
  };
}

/** A card's figures, or null when it would have nothing true to show. */
export function cardFacts(data: Records, request: CardRequest, now: Present): CardFacts | null {
  const { today, zone } = now;
  const { totals } = data.progress;
  switch (request.card) {
    case 'session':
      return sessionFacts(data, request.sessions, today);
    case 'recap':
      return recapFacts(data, request.period, today);
    case 'milestone': {
      const facts = milestoneFacts(data, request.achievement, zone);
      return facts && { ...facts, standing: lifetimeUpTo(data, facts.date ?? today, today) };
    }
    case 'streak': {
      const facts = streakFacts(data, today);
      return facts && { ...facts, standing: totals };
    }
    case 'progress':
      return { card: 'progress', date: today, totals, standing: totals };
  }
}

function partsRead(data: Records, request: CardRequest, now: Present): HistoryRequest[] {
  const { today, zone } = now;
  const upTo = (date: string): HistoryRequest => historyUpTo(data, date, today);
  switch (request.card) {
    case 'session':
      return request.sessions.flatMap(({ date }) => [{ months: [monthOf(date)] }, upTo(date)]);
    case 'recap':
      return [historyOfPeriod(request.period), upTo(endOf(request.period, today))];
    case 'milestone':
      return [upTo(milestoneFacts(data, request.achievement, zone)?.date ?? today)];
    case 'streak':
      return compact([streakOf(data, today).chain])
        .flatMap(edgesOf)
        .map(upTo);
    case 'progress':
      return [];
  }
}

/** The history that `cardFacts` reads. */
export function historyForCard(data: Records, request: CardRequest, now: Present): HistoryRequest {
  const parts = partsRead(data, request, now);
  return {
    months: parts.flatMap(part => part.months),
    years: parts.flatMap(part => part.years ?? []),
  };
}
