import { i18n } from '../locales/i18n';
import { countsAsCompleted } from '../rules/session/plans';
import type { StepsNote } from '../rules/steps/chooseSteps';
import type { Totals } from '../model/history';
import type { Session } from '../model/session';
import { shownStepsNote } from '../rules/summary/outing';
import type { Formats } from './formats';

export const levelTitle = (level: number): string =>
  i18n.t('level.titles', { returnObjects: true })[level - 1] ?? '';

type Named = Pick<Session, 'type' | 'isBreak'> & { isAdded?: boolean };

export function sessionName({ type, isBreak, isAdded }: Named): string {
  if (isAdded) return i18n.t('summary.walk');
  return isBreak ? i18n.t('common.walkingBreak') : i18n.t(`common.types.${type}`);
}

/** "Pad session", "Walking break" or "Walk". */
export const fullSessionName = (session: Named): string =>
  session.isBreak || session.isAdded
    ? sessionName(session)
    : i18n.t('summary.typeSession', { type: sessionName(session) });

export const noteText = (note: StepsNote | null): string =>
  note ? i18n.t(`common.stepsNotes.${note}`) : '';

export function totalsNote({ steps, estimatedSteps }: Totals): string {
  if (estimatedSteps === 0) return '';
  return noteText(estimatedSteps < steps ? 'partlyEstimated' : 'estimated');
}

/** "Pad session complete", "Pad session ended early" or "Walk added". */
export function sessionOutcome(session: Session): string {
  if (session.isAdded) return i18n.t('summary.walkAdded');
  const name = fullSessionName(session);
  return i18n.t(countsAsCompleted(session) ? 'summary.complete' : 'summary.endedEarly', { name });
}

/** "4 rounds complete". */
export const blockOutcome = (sessions: Session[]): string =>
  i18n.t('summary.rounds', {
    count: sessions.filter(session => !session.isBreak && countsAsCompleted(session)).length,
  });

/** "10:00 to 10:25". */
export const sessionHours = ({ startedAt, endedAt, zone }: Session, { time }: Formats): string =>
  i18n.t('summary.times', { from: time(startedAt, zone), to: time(endedAt, zone) });

/** "2,400 steps · estimated". */
export function sessionSteps(session: Session, { number }: Formats): string {
  const steps = i18n.t('common.stepCount', { count: session.steps, steps: number(session.steps) });
  const note = noteText(shownStepsNote([session]));
  return note ? `${steps} · ${note}` : steps;
}
