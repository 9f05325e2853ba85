import { clamp } from 'es-toolkit';
import type { OpenSession, SessionPlan, Span } from '../../model/session';
import { dateOf, HOUR_MS, type Moment, SECOND_MS } from '../time/calendar';
import { limitSec } from './plans';

const ABANDONED_PAUSE_MS = 4 * HOUR_MS;

const spanFrom = (from: number): Span => ({ from, to: null, sensorSteps: null, settled: false });

export function openSession(
  basics: SessionPlan & Pick<OpenSession, 'id' | 'isBreak' | 'strideCm'>,
  now: Moment,
): OpenSession {
  return {
    ...basics,
    state: 'running',
    date: dateOf(now),
    zone: now.zone,
    startedAt: now.at,
    pausedSec: 0,
    pausedAt: null,
    seenAt: now.at,
    spans: [spanFrom(now.at)],
    trail: [],
    isOnDesk: false,
    belt: [],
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
  return { ...session, state: 'paused', pausedAt: at, seenAt: at, spans };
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
    seenAt: at,
    spans: [...session.spans, spanFrom(at)],
  };
}

/** Moves every timestamp along with a clock that was set back, so that no duration changes. */
export function shiftBack(session: OpenSession, byMs: number, at: number): OpenSession {
  const earlier = (time: number | null): number | null => (time === null ? null : time - byMs);
  return {
    ...session,
    startedAt: session.startedAt - byMs,
    pausedAt: earlier(session.pausedAt),
    seenAt: at,
    spans: session.spans.map(span => ({
      ...span,
      from: span.from - byMs,
      to: earlier(span.to),
      tally: span.tally && { ...span.tally, at: span.tally.at - byMs },
    })),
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
