import { compact } from 'es-toolkit';
import type { AppData, Records } from '../../model/records';
import type { SessionRef } from '../../model/session';
import { type Outcome, outcome } from '../events';
import { fileHistory, storedSession } from '../history/ledger';
import { discard, refOf } from '../session/finished';

const withUnjudged = (data: AppData, unjudged: SessionRef[]): AppData => ({
  ...data,
  awards: { ...data.awards, unjudged },
});

export const isJudged = ({ awards }: Pick<Records, 'awards'>, sessionId: string | null): boolean =>
  !awards.unjudged.some(({ id }) => id === sessionId);

/** Keeps a session from winning badges or announcing anything, until its figures are final. */
export const holdJudgement = (data: AppData, session: SessionRef): AppData =>
  isJudged(data, session.id) ? withUnjudged(data, [...data.awards.unjudged, refOf(session)]) : data;

/** The sessions that wait only for their last reads, and not for an answer from the user. */
export function awaitingReads({ awards, timer: { summary } }: AppData): string[] {
  const asked = summary?.asksIfForgotten ? summary.sessions : [];
  return awards.unjudged.map(({ id }) => id).filter(id => !asked.some(each => each.id === id));
}

/** Judges the oldest of these sessions, so that a badge goes to the one that won it. */
export function judgeNext(data: AppData, sessionIds: string[]): Outcome {
  const next = data.awards.unjudged.find(({ id }) => sessionIds.includes(id));
  if (!next) return outcome(data);
  const others = data.awards.unjudged.filter(each => each !== next);
  const [judged, session] = [withUnjudged(data, others), storedSession(data, next)];
  return session ? outcome(judged, { kind: 'sessionJudged', session }) : outcome(judged);
}

/** The data as it would be had the unjudged sessions never happened. */
export function withoutUnjudged(data: AppData, today: string): AppData {
  const sessions = compact(data.awards.unjudged.map(ref => storedSession(data, ref))).map(session =>
    discard({ ...session, slices: [] }),
  );
  return fileHistory(data, { sessions, days: [] }, today);
}
