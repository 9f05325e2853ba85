/** What each of the timer's buttons does. A second tap finds nothing left to do. */
import type { AppData } from '../../model/records';
import type { SessionPlan } from '../../model/session';
import { blockOptions } from '../../model/settings';
import { andThen, type Outcome, outcome } from '../events';
import { MINUTE_MS, type Moment } from '../time/calendar';
import { beginNextRound, finishBlock } from './block';
import { pause, resume } from './clock';
import { beginSession, discardSession, endSession } from './lifecycle';
import { clampDuration, FIVE_MINUTE_PLAN, lengthened } from './plans';
import { roundsOf } from './stages';
import { withOpen, withTimer } from './withTimer';

interface StartRequest {
  id: string;
  plan: SessionPlan;
  rounds: number;
  isBreak: boolean;
}

function beginBlock(data: AppData, { isBreak, ...request }: StartRequest, now: Moment): Outcome {
  const block = {
    ...blockOptions.parse(data.settings),
    ...request,
    round: 1,
    rest: null,
    tally: null,
    sessions: [],
    litStreak: false,
  };
  return beginSession(closeSummary(data), block, { ...request.plan, isBreak }, now);
}

/** Starts as many rounds as the settings say, and remembers the plan for "Start another". */
export function startPlan(data: AppData, id: string, chosen: SessionPlan, now: Moment): Outcome {
  if (data.timer.block) return outcome(data);
  const { type, plannedMin } = chosen;
  const plan = { type, plannedMin: plannedMin === null ? null : clampDuration(plannedMin) };
  const request = { id, plan, rounds: roundsOf(plan, data.settings), isBreak: false };
  return beginBlock(withTimer(data, { lastPlan: plan }), request, now);
}

/** A walking break, or a session to keep the streak. Neither changes what is remembered. */
export function startFiveMinutes(
  data: AppData,
  request: Pick<StartRequest, 'id' | 'isBreak'>,
  now: Moment,
): Outcome {
  if (data.timer.block) return outcome(data);
  return beginBlock(data, { ...request, plan: FIVE_MINUTE_PLAN, rounds: 1 }, now);
}

export function pauseTimer(data: AppData, now: Moment): Outcome {
  const paused = withOpen(data, open => pause(open, now.at));
  return paused === data ? outcome(data) : outcome(paused, { kind: 'sessionPaused' });
}

export function resumeTimer(data: AppData, now: Moment): Outcome {
  const resumed = withOpen(data, open => resume(open, now.at));
  return resumed === data ? outcome(data) : outcome(resumed, { kind: 'sessionResumed' });
}

export function addFiveMinutes(data: AppData): AppData {
  const { open, block } = data.timer;
  if (open?.plannedMin) {
    const overtimeMin = lengthened(open.plannedMin + open.overtimeMin) - open.plannedMin;
    return withTimer(data, { open: { ...open, overtimeMin } });
  }
  if (!block?.rest || block.rest.isOver) return data;
  const { from, to } = block.rest;
  const rest = { ...block.rest, to: from + lengthened((to - from) / MINUTE_MS) * MINUTE_MS };
  return withTimer(data, { block: { ...block, rest } });
}

/** Skips what is left of a break, or answers the wait after it. */
export function startNextRound(data: AppData, now: Moment, hasSensor: boolean): Outcome {
  const { open, block } = data.timer;
  if (!block || block.round === block.rounds || (open && !open.isBreak)) return outcome(data);
  const ended = endSession(data, now, { endedAt: now.at, hasSensor });
  return andThen(ended, latest => beginNextRound(latest, now));
}

export const endBlock = (data: AppData, now: Moment, hasSensor: boolean): Outcome =>
  andThen(endSession(data, now, { endedAt: now.at, hasSensor }), finishBlock);

export const discardAndEndBlock = (data: AppData, now: Moment): Outcome =>
  andThen(discardSession(data, now), finishBlock);

export const closeSummary = (data: AppData): AppData =>
  data.timer.summary ? withTimer(data, { summary: null }) : data;

/** "Did you stop earlier?" has had its answer. */
export function stopAskingIfForgotten(data: AppData): AppData {
  const { summary } = data.timer;
  if (!summary?.asksIfForgotten) return data;
  return withTimer(data, { summary: { ...summary, asksIfForgotten: false } });
}
