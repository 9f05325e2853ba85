import { clamp } from 'es-toolkit';
import type { SessionBasics } from '../../model/session';
import type { OpenSession, Span, Tally } from '../../model/timer';
import { dateOf, HOUR_MS, type Moment, SECOND_MS } from '../time/calendar';
import { limitSec } from './plans';

const ABANDONED_PAUSE_MS = 4 * HOUR_MS;

const spanFrom = (from: number, tally: Tally | null): Span => ({
  from,
  to: null,
  sensorSteps: null,
  tally,
  isFinal: false,
});

export const lastTally = ({ spans }: OpenSession): Tally | null => spans.at(-1)?.tally ?? null;

export function openSession(
  basics: Omit<SessionBasics, 'date' | 'zone' | 'startedAt' | 'overtimeMin'>,
  start: Moment,
  tally: Tally | null = null,
): OpenSession {
  return {
    ...basics,
    state: 'running',
    date: dateOf(start),
    zone: start.zone,
    startedAt: start.at,
    overtimeMin: 0,
    pausedSec: 0,
    pausedAt: null,
    spans: [spanFrom(start.at, tally)],
    trail: [],
    belt: [{ fromSec: 0, kmh: 0 }],
    beltTurnedOn: null,
    pad: null,
  };
}

/** When the session would have started, had it never been paused. */
const unpausedStart = (session: OpenSession): number =>
  session.startedAt + Math.round(session.pausedSec * SECOND_MS);

export function activeMs(session: OpenSession, at: number): number {
  const elapsed = (session.pausedAt ?? at) - unpausedStart(session);
  return clamp(elapsed, 0, limitSec(session) * SECOND_MS);
}

export const activeSec = (session: OpenSession, at: number): number =>
  Math.floor(activeMs(session, at) / SECOND_MS);

/** When it runs out, or null while it is paused. */
export const endsAt = (session: OpenSession): number | null =>
  session.pausedAt === null ? unpausedStart(session) + limitSec(session) * SECOND_MS : null;

export function pause(session: OpenSession, at: number): OpenSession {
  if (session.pausedAt !== null) return session;
  const spans = session.spans.map(span => ({ ...span, to: span.to ?? at }));
  return { ...session, state: 'paused', pausedAt: at, spans };
}

/** All paused time up to `at`, the present pause included. */
export const pausedSecUntil = (session: OpenSession, at: number): number =>
  session.pausedSec + (at - (session.pausedAt ?? at)) / SECOND_MS;

export function resume(session: OpenSession, at: number): OpenSession {
  if (session.pausedAt === null) return session;
  return {
    ...session,
    state: 'running',
    pausedSec: pausedSecUntil(session, at),
    pausedAt: null,
    spans: [...session.spans, spanFrom(at, lastTally(session))],
  };
}

/** The past instant at which the session ended by itself: it ran out, or its pause was abandoned. */
export function endedByItselfAt(session: OpenSession, now: Moment): number | null {
  const { pausedAt } = session;
  if (pausedAt !== null) {
    return now.at - pausedAt >= ABANDONED_PAUSE_MS && dateOf(now) > session.date ? pausedAt : null;
  }
  const end = endsAt(session);
  return end !== null && end <= now.at ? end : null;
}
