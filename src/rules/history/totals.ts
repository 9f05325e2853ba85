import { mapValues, sumBy } from 'es-toolkit';
import type { DailySummary, Month, Totals } from '../../model/history';
import type { Session, SessionType } from '../../model/session';
import { focusSecOf } from '../session/finished';
import { countsAsCompleted } from '../session/plans';
import { dayNumber, weekdayOfDay } from '../time/calendar';
import { sessionsOfDay, walksOf } from './day';

/** Local hours in which a session starts, from the first up to the second. */
export const TIMES_OF_DAY = { early: [0, 9], lunch: [12, 14], evening: [18, 24] } as const;

const WEEKEND = [0, 6];

export const NO_TOTALS: Totals = {
  xp: 0,
  steps: 0,
  estimatedSteps: 0,
  outsideSteps: 0,
  distanceM: 0,
  focusSec: 0,
  sessionsKept: 0,
  sessionsCompleted: 0,
  daysCounted: 0,
  goalDays: 0,
  quick: 0,
  pad: 0,
  street: 0,
  endOfDay: 0,
  breaks: 0,
  early: 0,
  lunch: 0,
  evening: 0,
  weekend: 0,
};

function totalsOfDay(day: DailySummary, sessions: Session[]): Totals {
  const kept = sessionsOfDay(day, sessions);
  const completed = kept.filter(countsAsCompleted);
  const walks = walksOf(day, sessions);
  // An added walk moves no badge for a type of session or a time of day.
  const timed = kept.filter(session => !session.isAdded);
  const ofType = (type: SessionType): number =>
    timed.filter(each => each.type === type && countsAsCompleted(each)).length;
  // A session ended within its first minute earned nothing, and is no start to speak of.
  const started = timed.filter(session => session.xpAwarded > 0);
  const startedIn = ([from, to]: readonly [number, number]): number =>
    started.filter(({ slices: [first] }) => first && from <= first.hour && first.hour < to).length;
  return {
    xp: day.xp,
    steps: day.steps,
    estimatedSteps: sumBy(walks, walk => (walk.estimated ? walk.steps : 0)),
    outsideSteps: sumBy(walks, walk => (walk.session ? 0 : walk.steps)),
    distanceM: day.distanceM,
    focusSec: sumBy(kept, focusSecOf),
    sessionsKept: kept.length,
    sessionsCompleted: day.sessionsCompleted,
    daysCounted: Number(day.sessionsCompleted > 0),
    goalDays: Number(day.goalMet),
    quick: ofType('quick'),
    pad: ofType('pad'),
    street: ofType('street'),
    endOfDay: ofType('endOfDay'),
    breaks: completed.filter(session => session.isBreak).length,
    ...mapValues(TIMES_OF_DAY, startedIn),
    weekend: WEEKEND.includes(weekdayOfDay(dayNumber(day.date))) ? completed.length : 0,
  };
}

export const sumTotals = (parts: Totals[]): Totals =>
  mapValues(NO_TOTALS, (_, figure) => sumBy(parts, part => part[figure]));

/** The totals of a month's days, or of those that `includes` picks. */
export const totalsOfDays = (month: Month, includes?: (date: string) => boolean): Totals =>
  sumTotals(
    month.days
      .filter(day => includes?.(day.date) ?? true)
      .map(day => totalsOfDay(day, month.sessions)),
  );

/** Totals with one part of them replaced. */
export const swapPart = (totals: Totals, before: Totals, after: Totals): Totals =>
  mapValues(totals, (total, figure) => Math.max(0, total - before[figure] + after[figure]));
