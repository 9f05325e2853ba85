import { clamp, range, sumBy } from 'es-toolkit';
import type { SessionPlan, SessionType } from '../../model/session';
import type { BlockOptions } from '../../model/settings';
import type { Block, OpenSession, Timer } from '../../model/timer';
import { MINUTE_MS, SECOND_MS } from '../time/calendar';
import { activeMs, endsAt } from './clock';
import { limitSec } from './plans';

const LONG_BREAK_AFTER_ROUND = 4;

/** A round, or the break after one. */
export interface Stage {
  kind: 'round' | 'walkingBreak' | 'rest';
  round: number;
  /** Null for End of day, which counts up to its cap. */
  minutes: number | null;
}

/** The instant at which a stage runs out, with all that its alert says. */
export interface Ending {
  at: number;
  type: SessionType;
  rounds: number;
  stage: Stage;
  next: Stage | null;
  nextStartsByItself: boolean;
}

/** Where the timer stands. It holds no reading of the clock, so a tick leaves it the same. */
export interface TimerStatus {
  type: SessionType;
  rounds: number;
  stages: Stage[];
  /** The present stage, and its place among them. */
  stage: Stage;
  index: number;
  /** While "waiting", a break is over and the next round needs a tap. */
  state: 'running' | 'paused' | 'waiting';
  /** Null unless it is running. */
  endsAt: number | null;
  /** How far the stage had got, while it is not running. */
  stoppedAtMs: number;
  /** The ends that will come with no further tap, in order. */
  endings: Ending[];
}

export const stageMs = ({ minutes }: Stage): number =>
  limitSec({ plannedMin: minutes, overtimeMin: 0 }) * SECOND_MS;

const breakAfter = (round: number, options: BlockOptions): Stage => ({
  kind: options.walksIn === 'focus' ? 'rest' : 'walkingBreak',
  round,
  minutes: round === LONG_BREAK_AFTER_ROUND ? options.longBreakMin : options.shortBreakMin,
});

export const roundsOf = (plan: SessionPlan, { rounds }: BlockOptions): number =>
  plan.plannedMin === null ? 1 : rounds;

export const plannedStages = (plan: SessionPlan, options: BlockOptions): Stage[] =>
  range(1, roundsOf(plan, options) + 1)
    .flatMap((round): Stage[] => [
      { kind: 'round', round, minutes: plan.plannedMin },
      breakAfter(round, options),
    ])
    .slice(0, -1);

export const doneAt = (stages: Stage[], startAt: number): number =>
  startAt + sumBy(stages, stageMs);

type Present = Pick<TimerStatus, 'stage' | 'state' | 'endsAt' | 'stoppedAtMs'>;

const inSession = (open: OpenSession, { round }: Block): Present => ({
  stage: {
    kind: open.isBreak ? 'walkingBreak' : 'round',
    round,
    minutes: open.plannedMin && open.plannedMin + open.overtimeMin,
  },
  state: open.state,
  endsAt: endsAt(open),
  stoppedAtMs: open.pausedAt === null ? 0 : activeMs(open, open.pausedAt),
});

function betweenSessions(block: Block): Present {
  const { rest } = block;
  const stage = breakAfter(block.round, block);
  if (!rest || rest.isOver) {
    return { stage, state: 'waiting', endsAt: null, stoppedAtMs: stageMs(stage) };
  }
  const minutes = (rest.to - rest.from) / MINUTE_MS;
  return { stage: { ...stage, minutes }, state: 'running', endsAt: rest.to, stoppedAtMs: 0 };
}

function endingsOf(block: Block, stage: Stage, at: number, [next, ...later]: Stage[]): Ending[] {
  const nextStartsByItself =
    next !== undefined && (next.kind !== 'round' || block.autoStartsRounds);
  const { plan, rounds } = block;
  return [
    { at, type: plan.type, rounds, stage, next: next ?? null, nextStartsByItself },
    ...(nextStartsByItself ? endingsOf(block, next, at + stageMs(next), later) : []),
  ];
}

/** Null while the timer is idle. */
export function timerStatus({ block, open }: Pick<Timer, 'block' | 'open'>): TimerStatus | null {
  if (!block) return null;
  const present = open ? inSession(open, block) : betweenSessions(block);
  const planned = plannedStages(block.plan, block);
  // A break taken from a Summary is a block's only stage.
  const index = Math.min(
    planned.length - 1,
    2 * (block.round - 1) + Number(present.stage.kind !== 'round'),
  );
  const later = planned.slice(index + 1);
  return {
    ...present,
    type: block.plan.type,
    rounds: block.rounds,
    stages: [...planned.slice(0, index), present.stage, ...later],
    index,
    endings: present.endsAt === null ? [] : endingsOf(block, present.stage, present.endsAt, later),
  };
}

export interface StageClock {
  elapsedMs: number;
  /** What the clock shows: time left, or time spent for End of day. */
  clockSec: number;
  fraction: number;
}

export function stageClock(status: TimerStatus, at: number): StageClock {
  const lengthMs = stageMs(status.stage);
  const elapsedMs =
    status.endsAt === null ? status.stoppedAtMs : clamp(at - status.endsAt + lengthMs, 0, lengthMs);
  const [sec, lengthSec] = [Math.floor(elapsedMs / SECOND_MS), lengthMs / SECOND_MS];
  return {
    elapsedMs,
    clockSec: status.stage.minutes === null ? sec : lengthSec - sec,
    fraction: sec / lengthSec,
  };
}
