import type { DailySummary, Month } from '../../model/history';
import type { Records } from '../../model/records';
import type { Session, SessionRef } from '../../model/session';
import { isKept } from '../session/finished';
import { monthOf } from '../time/calendar';

export const EMPTY_MONTH: Month = { sessions: [], days: [] };

export const monthAt = (data: Records, dateOrMonth: string): Month =>
  data.months[monthOf(dateOrMonth)] ?? EMPTY_MONTH;

/** The stored day, or an empty one under the present settings. */
export function dayOf(data: Records, date: string): DailySummary {
  const stored = monthAt(data, date).days.find(day => day.date === date);
  return (
    stored ?? {
      date,
      steps: 0,
      distanceM: 0,
      xp: 0,
      sessionsCompleted: 0,
      goalMet: false,
      stepsSource: data.settings.stepSource,
      goal: data.settings.dailyStepGoal,
      goalLoweredFrom: null,
      strideCm: data.settings.strideCm,
      goalSessionId: null,
      outside: [],
    }
  );
}

export const findSession = (data: Records, { id, date }: SessionRef): Session | undefined =>
  monthAt(data, date).sessions.find(session => session.id === id);

/** The kept sessions that belong to a date or a month, newest first. */
export const keptSessions = (data: Records, dateOrMonth: string): Session[] =>
  monthAt(data, dateOrMonth)
    .sessions.filter(session => isKept(session) && session.date.startsWith(dateOrMonth))
    .reverse();
