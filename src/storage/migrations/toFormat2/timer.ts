import { omit, pick } from 'es-toolkit';
import type { OpenSession, Timer } from './format1';
import { isWalkingRate } from './session';

export const ONE_ROUND = {
  rounds: 1,
  walksIn: 'focus',
  shortBreakMin: 5,
  longBreakMin: 15,
  autoStartsRounds: false,
};

const NEVER = '1970-01-01T00:00:00.000Z';

const migrateOpen = ({ isOnDesk, ...session }: OpenSession): object => ({
  ...omit(session, ['seenAt']),
  overtimeMin: 0,
  isSeated: false,
  label: null,
  spans: session.spans.map(({ settled, tally, ...span }) => ({
    ...span,
    tally: tally ? omit(tally, ['steps']) : null,
    isFinal: settled,
  })),
  belt: isOnDesk ? session.belt : [{ fromSec: 0, kmh: 0 }],
  beltTurnedOn: null,
  pad: null,
});

/** It is filed already, so its last read must judge it as a whole, not minute by minute. */
function migrateClosing(session: OpenSession): object {
  const trail = session.isOnDesk ? session.trail.slice(-1) : session.trail;
  const wasCarried = trail.some(({ steps, sec }) => isWalkingRate(steps, sec));
  return migrateOpen(wasCarried ? { ...session, isOnDesk: false } : { ...session, trail });
}

const blockOf = (open: OpenSession): object => ({
  id: open.id,
  plan: pick(open, ['type', 'plannedMin']),
  ...ONE_ROUND,
  round: 1,
  rest: null,
  tally: null,
  sessions: [],
  litStreak: false,
});

export const migrateTimer = ({ open, awaitingSensor, summary, lastPlan }: Timer): object => ({
  block: open && blockOf(open),
  open: open && migrateOpen(open),
  seenAt: open?.seenAt ?? NEVER,
  closing: awaitingSensor.map(migrateClosing),
  summary: summary && {
    sessions: [pick(summary, ['id', 'date'])],
    litStreak: summary.litStreak,
    asksIfForgotten: false,
  },
  lastPlan,
  label: null,
  recentLabels: [],
});
