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
import type { Session, SessionPlan, SessionRef } from '../storage/sessionSchemas';
import type { Core } from './Core';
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

export function sessionActions(core: Core): SessionActions {
  const start = (plan: SessionPlan, isBreak: boolean): Promise<boolean> =>
    core.change((data, now) => startSession(data, { id: nanoid(10), plan, isBreak }, now));

  const amend = (ref: SessionRef, change: (session: Session) => Session): Promise<boolean> =>
    core.change((data, now) => amendSession(data, ref, dateOf(now), change), { sessionId: ref.id });

  return {
    start: plan => start(plan, false),
    startBreak: () => start(FIVE_MINUTE_PLAN, true),
    pause: () => core.change((data, now) => withOpen(data, open => pause(open, now.at))),
    resume: () => core.change((data, now) => withOpen(data, open => resume(open, now.at))),
    end: () =>
      core.change((data, now) =>
        endSession(data, now, { endedAt: now.at, hasSensor: mayHaveSensor(core.current) }),
      ),
    discard: () => core.change(discardSession),
    check: () => core.tick(),
    closeSummary: () =>
      core.change(data => (data.timer.summary ? withTimer(data, { summary: null }) : data)),
    correctSteps: (ref, steps) => amend(ref, session => correct(session, steps)),
    deleteSession: ref => amend(ref, discard),
  };
}
