/** How a block moves from one stage to the next. */
import type { AppData } from '../../model/records';
import type { Block, OpenSession } from '../../model/timer';
import { andThen, type Outcome, outcome } from '../events';
import { findSession } from '../history/lookup';
import { HOUR_MS, type Moment } from '../time/calendar';
import { endedByItselfAt } from './clock';
import { mayBeForgotten } from './finished';
import { beginSession, endSession } from './lifecycle';
import { type Ending, stageMs, timerStatus } from './stages';
import { withTimer } from './withTimer';

const LONGEST_WAIT_MS = HOUR_MS;

/** Queues the Summary of the sessions that the block kept, if it kept any. */
export function finishBlock(data: AppData): Outcome {
  if (!data.timer.block) return outcome(data);
  const { sessions, litStreak } = data.timer.block;
  const first = sessions[0] && findSession(data, sessions[0]);
  const asksIfForgotten = first !== undefined && mayBeForgotten(first);
  const summary = sessions.length > 0 ? { sessions, litStreak, asksIfForgotten } : null;
  return outcome(withTimer(data, { block: null, summary }));
}

export function beginNextRound(data: AppData, start: Moment): Outcome {
  const { block } = data.timer;
  if (!block) return outcome(data);
  const next = { ...block, round: block.round + 1 };
  return beginSession(data, next, { ...block.plan, isBreak: false }, start);
}

function goOnFrom({ at, next, nextStartsByItself }: Ending, data: AppData, zone: string): Outcome {
  const { block } = data.timer;
  if (!block || !next) return finishBlock(data);
  const resting = (rest: Block['rest']): Outcome =>
    outcome(withTimer(data, { block: { ...block, rest } }));
  if (!nextStartsByItself) return resting({ from: at, to: at, isOver: true });
  if (next.kind === 'rest') return resting({ from: at, to: at + stageMs(next), isOver: false });
  if (next.kind === 'round') return beginNextRound(data, { at, zone });
  const plan = { type: 'quick', plannedMin: next.minutes, isBreak: true } as const;
  return beginSession(data, block, plan, { at, zone });
}

/** When a block whose next round is waiting for a tap gives up. */
const waitEndsAt = ({ rest }: Block): number | null =>
  rest?.isOver ? rest.to + LONGEST_WAIT_MS : null;

function stageEndedAt(block: Block, open: OpenSession | null, now: Moment): number | null {
  if (open) return endedByItselfAt(open, now);
  const end = waitEndsAt(block) ?? block.rest?.to ?? now.at;
  return end <= now.at ? end : null;
}

/** Takes the one step that is due, at its true time. After a sleep or a kill, several are. */
export function advanceBlock(data: AppData, now: Moment, hasSensor: boolean): Outcome {
  const { block, open } = data.timer;
  const endedAt = block && stageEndedAt(block, open, now);
  if (endedAt === null) return outcome(data);
  const ending = timerStatus(data.timer)?.endings[0];
  const ended = endSession(data, now, { endedAt, hasSensor });
  // With nothing running, it is a pause or a wait that has gone on too long.
  if (!ending) return andThen(ended, finishBlock);
  const told = outcome(ended.data, ...ended.events, { kind: 'timeUp', ending });
  return andThen(told, latest => goOnFrom(ending, latest, now.zone));
}
