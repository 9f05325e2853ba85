import { countsAsCompleted, type Effort } from '../session/plans';

export const XP = {
  perMinute: 2,
  completionBonus: 20,
  sessionStepsPerPoint: 100,
  outsideStepsPerPoint: 200,
  outsideDailyCap: 100,
  dailyGoal: 50,
};

export interface XpLines {
  minutes: number;
  focus: number;
  bonus: number;
  steps: number;
  total: number;
}

export function xpLines(effort: Effort, stepCount: number): XpLines {
  const minutes = Math.floor(effort.activeSec / 60);
  const focus = minutes * XP.perMinute;
  const bonus = countsAsCompleted(effort) ? XP.completionBonus : 0;
  const steps = Math.floor(stepCount / XP.sessionStepsPerPoint);
  return { minutes, focus, bonus, steps, total: focus + bonus + steps };
}

/** What a session of this length earns before any steps. */
export const plannedXp = (plannedMin: number): number =>
  xpLines({ plannedMin, activeSec: plannedMin * 60 }, 0).total;

export const outsideXp = (steps: number): number =>
  Math.min(XP.outsideDailyCap, Math.floor(steps / XP.outsideStepsPerPoint));
