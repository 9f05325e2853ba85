import { sortBy, sumBy } from 'es-toolkit';
import type { DailySummary } from '../../model/history';
import type { Session } from '../../model/session';
import type { Settings } from '../../model/settings';
import { outsideXp, XP } from '../experience/xp';
import { isKept } from '../session/finished';
import { countsAsCompleted } from '../session/plans';
import { spread } from '../steps/activeTime';
import { metresOf } from '../steps/distance';
import { isEstimated } from '../steps/sources';

interface Walk {
  from: number;
  hour: number;
  steps: number;
  metres: number;
  estimated: boolean;
  /** The kept session that it is part of. */
  session: Session | null;
}

/** A session's steps and distance, where and when they were walked. */
export function walksIn(session: Session): (Walk & { date: string })[] {
  const steps = session.slices.map(slice => slice.steps);
  const metres = isKept(session)
    ? spread(session.distanceM, steps)
    : steps.map(count => metresOf(count, session.strideCm));
  return session.slices.map(({ from, date, hour, steps, origin }, index) => ({
    from,
    date,
    hour,
    steps,
    metres: metres[index] ?? 0,
    estimated: isEstimated(origin),
    session: isKept(session) ? session : null,
  }));
}

/** Every step of a day, once: those outside sessions and those in them. */
export function walksOf(day: DailySummary, sessions: Session[]): Walk[] {
  const isOnDay = ({ date }: { date: string }): boolean => date === day.date;
  const outside = day.outside.map(bucket => ({
    ...bucket,
    metres: metresOf(bucket.steps, day.strideCm),
    estimated: false,
    session: null,
  }));
  const touching = sessions.filter(session => session.slices.some(isOnDay));
  // Outside steps that share their start with a session can only have followed it.
  return [...touching.flatMap(walksIn).filter(isOnDay), ...outside];
}

export const sessionsOfDay = (day: DailySummary, sessions: Session[]): Session[] =>
  sessions.filter(session => session.date === day.date && isKept(session));

export const outsideXpOf = (day: DailySummary): number =>
  outsideXp(sumBy(day.outside, bucket => bucket.steps));

/** A session from the evening before is listed under that day, so this day's XP cannot be its own. */
function goalSessionOf(date: string, walks: Walk[], goal: number): string | null {
  let steps = 0;
  const crossing = sortBy(walks, ['from']).find(walk => (steps += walk.steps) >= goal);
  return crossing?.session?.date === date ? crossing.session.id : null;
}

/** Once walking has met a day's goal, a new one starts the day after. */
export const goalIsFixed = (day: DailySummary): boolean =>
  day.goalMet && day.steps >= (day.goalLoweredFrom ?? day.goal);

function goalOf(
  day: DailySummary,
  wanted: number,
): Pick<DailySummary, 'goal' | 'goalMet' | 'goalLoweredFrom'> {
  const goal = goalIsFixed(day) ? day.goal : wanted;
  const goalMet = day.steps >= goal;
  const earlier = day.goalLoweredFrom ?? day.goal;
  return { goal, goalMet, goalLoweredFrom: goalMet && day.steps < earlier ? earlier : null };
}

/**
 * Works a day's figures out again from its sessions and its outside steps. `settings` are given for
 * today only: past days keep the goal and stride that they had.
 */
export function recomputeDay(
  stored: DailySummary,
  sessions: Session[],
  settings: Settings | null,
): DailySummary {
  const day = { ...stored, strideCm: settings?.strideCm ?? stored.strideCm };
  const walks = walksOf(day, sessions);
  const own = sessionsOfDay(day, sessions);
  const steps = sumBy(walks, walk => walk.steps);
  const goal = goalOf({ ...day, steps }, settings?.dailyStepGoal ?? day.goal);
  return {
    ...day,
    ...goal,
    steps,
    distanceM: Math.round(sumBy(walks, walk => walk.metres)),
    goalSessionId: goalSessionOf(day.date, walks, goal.goal),
    sessionsCompleted: own.filter(countsAsCompleted).length,
    xp:
      sumBy(own, session => session.xpAwarded) +
      outsideXpOf(day) +
      (goal.goalMet ? XP.dailyGoal : 0),
  };
}
