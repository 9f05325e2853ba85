import { difference } from 'es-toolkit';
import type { AppData } from '../../model/records';
import type { Session } from '../../model/session';
import { evaluateBadges } from '../badges/evaluate';
import type { AppEvent, Outcome } from '../events';
import { levelOf } from '../experience/levels';
import { dayOf, findSession, monthAt } from '../history/lookup';
import { keepIfEqual } from '../keepIfEqual';
import { datesTouched } from '../session/finished';
import { countedRuns } from '../streak/runs';
import { streakOf } from '../streak/streak';
import { dateOf, dateOfDay, type Moment } from '../time/calendar';
import { isJudged, withoutUnjudged } from './judgement';
import { milestonesAfter } from './milestones';

/** Besides a judged session, only these can unlock a badge. A mistyped setting must win nothing. */
const UNLOCKING_EVENTS: AppEvent['kind'][] = ['stepsSynced', 'shared', 'timeOffChanged'];

const FIGURE_RECORDS = ['months', 'progress', 'settings', 'daysOff', 'awards'] as const;

/** A step reading changes only the timer, every few seconds. */
const changesFigures = (before: AppData, after: AppData): boolean =>
  FIGURE_RECORDS.some(key => before[key] !== after[key]) ||
  before.timer.open?.date !== after.timer.open?.date;

const changedDates = (before: AppData, after: AppData): string[] =>
  Object.entries(after.months)
    .filter(([name, month]) => month !== before.months[name])
    .flatMap(([name, month]) => difference(month.days, monthAt(before, name).days))
    .map(day => day.date);

/** Derives the level and the streak from the totals and the runs. */
export function withStanding(data: AppData, today: string): AppData {
  const streak = streakOf(data, today);
  const lastRun = countedRuns(data).at(-1);
  const progress = {
    ...data.progress,
    totalXp: data.progress.totals.xp,
    level: levelOf(data.progress.totals.xp),
    streakDays: streak.days,
    bestStreak: streak.best,
    lastStreakDate: lastRun ? dateOfDay(lastRun[1]) : null,
  };
  return { ...data, progress: keepIfEqual(data.progress, progress) };
}

/** The session that a change was about. A sync is about the one that is waiting for it. */
function causeOf({ data, events }: Outcome): Session | undefined {
  const waiting = data.awards.unjudged.at(-1);
  if (waiting && events.some(({ kind }) => kind === 'stepsSynced')) {
    return findSession(data, waiting);
  }
  return events.flatMap(event => ('session' in event ? event.session : [])).at(-1);
}

/** Brings the level, the streak, the milestones and the badges in line with a change. */
export function grantRewards(before: AppData, change: Outcome, now: Moment): AppData {
  if (change.events.length === 0 && !changesFigures(before, change.data)) return change.data;
  const today = dateOf(now);
  const after = withStanding(change.data, today);
  const cause = causeOf(change);
  const winner = cause && isJudged(after, cause.id) ? cause : undefined;

  const certain = withStanding(withoutUnjudged(after, today), today);
  const dates = [today, ...changedDates(before, after), ...(winner ? datesTouched(winner) : [])];
  const occasion = {
    days: dates.map(date => dayOf(certain, date)),
    at: winner?.endedAt ?? now.at,
    sessionId: winner?.id ?? null,
  };
  const unlocks = winner || change.events.some(({ kind }) => UNLOCKING_EVENTS.includes(kind));
  const awards = {
    ...after.awards,
    badges: evaluateBadges(certain, today, unlocks ? occasion : null),
    milestones: milestonesAfter(before, after, cause, today),
  };
  return { ...after, awards: keepIfEqual(after.awards, awards) };
}
