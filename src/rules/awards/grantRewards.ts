import { difference, uniq } from 'es-toolkit';
import type { AppData } from '../../model/records';
import type { Session } from '../../model/session';
import { evaluateBadges, type Occasion } from '../badges/evaluate';
import { type Outcome, tellOf } from '../events';
import { levelOf } from '../experience/levels';
import { dayOf, monthAt } from '../history/lookup';
import { keepIfEqual } from '../keepIfEqual';
import { datesTouched, isKept } from '../session/finished';
import { countedRuns } from '../streak/runs';
import { streakOf } from '../streak/streak';
import { dateOf, dateOfDay, type Moment } from '../time/calendar';
import { isJudged, withoutUnjudged } from './judgement';
import { milestonesCrossed, milestonesWith } from './milestones';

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

/** The session that a change was about, once it can win. */
const winnerOf = ({ data, events }: Outcome): Session | undefined =>
  events
    .flatMap(event => ('session' in event ? event.session : []))
    .find(session => isKept(session) && isJudged(data, session.id));

/** Brings the level, the streak, the milestones and the badges in line with a change. */
export function grantRewards(before: AppData, change: Outcome, now: Moment): AppData {
  const { data, events } = change;
  if (events.length === 0 && !changesFigures(before, data)) return data;
  const today = dateOf(now);
  const after = withStanding(data, today);
  const certain = withStanding(withoutUnjudged(after, today), today);

  const winner = winnerOf(change);
  const dates = [today, ...changedDates(before, after), ...(winner ? datesTouched(winner) : [])];
  // Nothing else unlocks a badge, so that a mistyped setting wins none.
  const unlocksAny = winner !== undefined || tellOf(events, 'stepsSynced', 'shared');
  const occasion: Occasion = {
    unlocks: ({ metric }) =>
      unlocksAny || (metric === 'streak' && tellOf(events, 'timeOffChanged')),
    days: uniq(dates).map(date => dayOf(certain, date)),
    at: winner?.endedAt ?? now.at,
    zone: winner?.zone ?? now.zone,
    sessionId: winner?.id ?? null,
  };
  const crossed = milestonesCrossed(withoutUnjudged(before, today), certain, winner, today);
  const awards = {
    ...after.awards,
    badges: evaluateBadges(certain, today, occasion),
    milestones: milestonesWith(crossed, after, today),
  };
  return { ...after, awards: keepIfEqual(after.awards, awards) };
}
