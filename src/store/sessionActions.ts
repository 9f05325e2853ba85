import { nanoid } from 'nanoid/non-secure';
import { amendSession } from '../rules/history/ledger';
import { pause, resume } from '../rules/session/clock';
import { correct, discard } from '../rules/session/finished';
import {
  discardSession,
  endSession,
  startSession,
  withOpen,
  withTimer,
} from '../rules/session/lifecycle';
import { FIVE_MINUTE_PLAN } from '../rules/session/plans';
import { dateOf } from '../rules/time/calendar';
import type { Session, SessionPlan, SessionRef } from '../model/session';
import type { StateKeeper } from './StateKeeper';
import { mayHaveSensor } from './state';

/** Each resolves to whether its change was stored. A second tap finds nothing left to do. */
export interface SessionActions {
  start(plan: SessionPlan): Promise<boolean>;
  startBreak(): Promise<boolean>;
  pause(): Promise<boolean>;
  resume(): Promise<boolean>;
  end(): Promise<boolean>;
  discard(): Promise<boolean>;
  /** Looks at the clock, which finishes a session whose time is up. */
  check(): Promise<boolean>;
  closeSummary(): Promise<boolean>;
  correctSteps(session: SessionRef, steps: number): Promise<boolean>;
  deleteSession(session: SessionRef): Promise<boolean>;
}

export function sessionActions(keeper: StateKeeper): SessionActions {
  const start = (plan: SessionPlan, isBreak: boolean): Promise<boolean> =>
    keeper.change((data, now) => startSession(data, { id: nanoid(10), plan, isBreak }, now));

  const amend = (ref: SessionRef, change: (session: Session) => Session): Promise<boolean> =>
    keeper.change((data, now) => amendSession(data, ref, dateOf(now), change), {
      sessionId: ref.id,
    });

  return {
    start: plan => start(plan, false),
    startBreak: () => start(FIVE_MINUTE_PLAN, true),
    pause: () => keeper.change((data, now) => withOpen(data, open => pause(open, now.at))),
    resume: () => keeper.change((data, now) => withOpen(data, open => resume(open, now.at))),
    end: () =>
      keeper.change((data, now) =>
        endSession(data, now, { endedAt: now.at, hasSensor: mayHaveSensor(keeper.current) }),
      ),
    discard: () => keeper.change(discardSession),
    check: () => keeper.tick(),
    closeSummary: () =>
      keeper.change(data => (data.timer.summary ? withTimer(data, { summary: null }) : data)),
    correctSteps: (ref, steps) => amend(ref, session => correct(session, steps)),
    deleteSession: ref => amend(ref, discard),
  };
}
