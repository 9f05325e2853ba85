import { compact, sumBy } from 'es-toolkit';
import type { Records } from '../../model/records';
import type { Session, SessionRef } from '../../model/session';
import { goalXpOf, xpGainedBy } from '../experience/sessionXp';
import { type XpLines, xpLines } from '../experience/xp';
import { findSession } from '../history/lookup';
import { isKept } from '../session/finished';
import { countsAsCompleted } from '../session/plans';
import { type StepsNote, stepsNoteOf } from '../steps/chooseSteps';
import { isUnderWalkingRate } from '../steps/rates';

/** The figures of one session, or of a block's sessions together. */
export interface OutingTotals extends Pick<Session, 'activeSec' | 'steps' | 'distanceM'> {
  stepsNote: StepsNote | null;
  completed: number;
  xp: XpLines & { goal: number };
}

/** Leaves out those that were deleted since. */
export const keptAmong = (data: Records, refs: SessionRef[]): Session[] =>
  compact(refs.map(ref => findSession(data, ref))).filter(isKept);

/** An added walk is marked as added, which says enough about steps that were typed. */
export function shownStepsNote(sessions: Session[]): StepsNote | null {
  const note = stepsNoteOf({ slices: sessions.flatMap(session => session.slices) });
  return note === 'edited' && sessions.every(session => session.isAdded) ? null : note;
}

/** The phone may have lain on the desk while the user walked. */
export const hasFewSteps = ({ stepsOrigin, isSeated, steps, activeSec }: Session): boolean =>
  stepsOrigin !== 'edited' && !isSeated && isUnderWalkingRate(steps, activeSec);

export function outingTotals(data: Records, sessions: Session[]): OutingTotals {
  const lines = sessions.map(session => xpLines(session, session.steps));
  return {
    activeSec: sumBy(sessions, session => session.activeSec),
    steps: sumBy(sessions, session => session.steps),
    distanceM: sumBy(sessions, session => session.distanceM),
    stepsNote: shownStepsNote(sessions),
    completed: sessions.filter(countsAsCompleted).length,
    xp: {
      minutes: sumBy(lines, line => line.minutes),
      focus: sumBy(lines, line => line.focus),
      bonus: sumBy(lines, line => line.bonus),
      steps: sumBy(lines, line => line.steps),
      goal: sumBy(sessions, session => goalXpOf(data, session)),
      total: sumBy(sessions, session => xpGainedBy(data, session)),
    },
  };
}
