import type { AppData } from '../../model/records';
import type { SessionPlan } from '../../model/session';
import type { Block } from '../../model/timer';
import { holdJudgement } from '../awards/judgement';
import { type Outcome, outcome } from '../events';
import { fileSession } from '../history/ledger';
import { followBelt } from '../steps/belt';
import { countedRuns, isCounted } from '../streak/runs';
import { dateOf, dayNumber, type Moment } from '../time/calendar';
import { lastTally, openSession, pause } from './clock';
import { discard, finish, mayBeForgotten, refOf } from './finished';
import { countsAsCompleted } from './plans';
import { withTimer } from './withTimer';

/** Opens the block's next session. Its id follows from the block's, so a kill cannot change it. */
export function beginSession(
  data: AppData,
  block: Block,
  { isBreak, ...plan }: SessionPlan & { isBreak: boolean },
  start: Moment,
): Outcome {
  const basics = {
    id: `${block.id}-${block.sessions.length + 1}`,
    ...plan,
    isBreak,
    isSeated: !isBreak && block.walksIn === 'breaks',
    label: isBreak ? null : data.timer.label,
    strideCm: data.settings.strideCm,
  };
  const open = followBelt(openSession(basics, start, block.tally), data.settings, start.at);
  const begun = withTimer(data, { open, block: { ...block, rest: null } });
  return outcome(begun, { kind: 'sessionStarted' });
}

/** Awards the open session as of `endedAt`, which may be long past. */
export function endSession(
  data: AppData,
  now: Moment,
  { endedAt, hasSensor }: { endedAt: number; hasSensor: boolean },
): Outcome {
  const { open, block, closing } = data.timer;
  if (!open || !block) return outcome(data);
  const session = finish(open, endedAt, data.settings.stepSource);
  const lightsStreak =
    countsAsCompleted(session) && !isCounted(countedRuns(data), dayNumber(session.date));
  const hasCounter = hasSensor || open.pad !== null;
  const ended = withTimer(fileSession(data, session, dateOf(now)), {
    open: null,
    closing: hasCounter ? [...closing, pause(open, endedAt)] : closing,
    block: {
      ...block,
      sessions: [...block.sessions, refOf(session)],
      litStreak: block.litStreak || lightsStreak,
      tally: lastTally(open),
    },
  });
  const mayChange = hasCounter || session.stepSource === 'health' || mayBeForgotten(session);
  return outcome(mayChange ? holdJudgement(ended, session) : ended, {
    kind: 'sessionEnded',
    session,
  });
}

export function discardSession(data: AppData, now: Moment): Outcome {
  if (!data.timer.open) return outcome(data);
  const session = discard(finish(data.timer.open, now.at, data.settings.stepSource));
  const filed = fileSession(data, session, dateOf(now));
  return outcome(withTimer(filed, { open: null }), { kind: 'sessionDiscarded' });
}
