import { sumBy } from 'es-toolkit';
import type { DailySummary } from '../../model/history';
import type { Session } from '../../model/session';
import type { Settings } from '../../model/settings';
import { outsideXp, XP } from '../experience/xp';
import { isKept } from '../session/finished';
import { countsAsCompleted } from '../session/plans';
import { isEstimated } from '../steps/chooseSteps';
import { wholeMetres } from '../steps/distance';
import { stepsBySlice } from '../steps/slices';

interface Walk {
  hour: number;
  steps: number;
  strideCm: number;
  estimated: boolean;
}

/** Every step of a day, once: those in sessions and those outside them. */
export function walksOf(day: DailySummary, sessions: Session[]): Walk[] {
  const inSessions = sessions
    .filter(session => session.slices.some(slice => slice.date === day.date))
    .flatMap(session =>
      stepsBySlice(session)
        .filter(({ slice }) => slice.date === day.date)
        .map(({ slice, steps }) => ({
          hour: slice.hour,
          steps,
          strideCm: session.strideCm,
          estimated: isKept(session) && isEstimated(session.stepsOrigin),
        })),
    );
  const outside = day.outside.map(each => ({ ...each, strideCm: day.strideCm, estimated: false }));
  return [...inSessions, ...outside];
}

export const sessionsOfDay = (day: DailySummary, sessions: Session[]): Session[] =>
  sessions.filter(session => session.date === day.date && isKept(session));

/** One sync can bring in a session together with walks that came before or after it. */
function crossedGoal(session: Session, day: DailySummary): boolean {
  const later = sumBy(day.outside, ({ from, steps }) => (from >= session.endedAt ? steps : 0));
  const own = sumBy(walksOf({ ...day, outside: [] }, [session]), walk => walk.steps);
  return day.steps - later >= day.goal && day.steps - later - own < day.goal;
}

export interface DayContext {
  /** Given for today only: past days keep the goal and stride that they had. */
  settings: Settings | null;
  /** The session to credit if the day now crosses its goal. */
  sessionId: string | null;
}

/** Works a day's figures out again from its sessions and its outside steps. */
export function settleDay(
  stored: DailySummary,
  sessions: Session[],
  { settings, sessionId }: DayContext,
): DailySummary {
  const day = { ...stored, strideCm: settings?.strideCm ?? stored.strideCm };
  const walks = walksOf(day, sessions);
  const own = sessionsOfDay(day, sessions);
  const steps = sumBy(walks, walk => walk.steps);
  const staysMet = day.goalMet && steps >= day.goal;
  const goal = settings && !staysMet ? settings.dailyStepGoal : day.goal;
  const goalMet = steps >= goal;
  const cause = sessions.find(session => session.id === sessionId);
  const causeCrossed = cause !== undefined && crossedGoal(cause, { ...day, steps, goal });
  const crossedBy = !day.goalMet && causeCrossed ? sessionId : day.goalSessionId;
  return {
    ...day,
    steps,
    distanceM: wholeMetres(walks),
    goal,
    goalMet,
    goalSessionId: goalMet ? crossedBy : null,
    sessionsCompleted: own.filter(countsAsCompleted).length,
    xp:
      sumBy(own, session => session.xpAwarded) +
      outsideXp(sumBy(day.outside, bucket => bucket.steps)) +
      (goalMet ? XP.dailyGoal : 0),
  };
}
