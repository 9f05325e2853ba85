import { nanoid } from 'nanoid/non-secure';
import type { SessionPlan } from '../model/session';
import {
  addFiveMinutes,
  closeSummary,
  discardAndEndBlock,
  endBlock,
  pauseTimer,
  resumeTimer,
  startFiveMinutes,
  startNextRound,
  startPlan,
  stopAskingIfForgotten,
} from '../rules/session/controls';
import { chooseLabel } from '../rules/session/labels';
import { mayHaveSensor } from './state';
import type { StateKeeper } from './StateKeeper';

/** Each resolves to whether its change was stored. */
export interface TimerActions {
  start(plan: SessionPlan): Promise<boolean>;
  /** The walking break that a Summary offers. */
  startBreak(): Promise<boolean>;
  /** A single 5-minute session, which leaves the remembered type alone. */
  startShortSession(): Promise<boolean>;
  pause(): Promise<boolean>;
  resume(): Promise<boolean>;
  addFive(): Promise<boolean>;
  nextRound(): Promise<boolean>;
  end(): Promise<boolean>;
  discard(): Promise<boolean>;
  chooseLabel(label: string | null): Promise<boolean>;
  /** Answers "Did you stop earlier?" with no. */
  keepWholeSession(): Promise<boolean>;
  closeSummary(): Promise<boolean>;
}

export const newId = (): string => nanoid(10);

export function timerActions(keeper: StateKeeper): TimerActions {
  const fiveMinutes = (isBreak: boolean): Promise<boolean> =>
    keeper.change((data, now) => startFiveMinutes(data, { id: newId(), isBreak }, now));
  const hasSensor = (): boolean => mayHaveSensor(keeper.current);

  return {
    start: plan => keeper.change((data, now) => startPlan(data, newId(), plan, now)),
    startBreak: () => fiveMinutes(true),
    startShortSession: () => fiveMinutes(false),
    pause: () => keeper.change(pauseTimer),
    resume: () => keeper.change(resumeTimer),
    addFive: () => keeper.change(addFiveMinutes),
    nextRound: () => keeper.change((data, now) => startNextRound(data, now, hasSensor())),
    end: () => keeper.change((data, now) => endBlock(data, now, hasSensor())),
    discard: () => keeper.change(discardAndEndBlock),
    chooseLabel: label => keeper.change(data => chooseLabel(data, label)),
    keepWholeSession: () => keeper.change(stopAskingIfForgotten),
    closeSummary: () => keeper.change(closeSummary),
  };
}
