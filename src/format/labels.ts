import { i18n } from '../locales/i18n';
import { countsAsCompleted } from '../rules/session/plans';
import type { StepsNote } from '../rules/steps/chooseSteps';
import type { Totals } from '../model/history';
import type { Session } from '../model/session';

export const levelTitle = (level: number): string =>
  i18n.t('level.titles', { returnObjects: true })[level - 1] ?? '';

export const sessionName = ({ type, isBreak }: Pick<Session, 'type' | 'isBreak'>): string =>
  isBreak ? i18n.t('common.walkingBreak') : i18n.t(`common.types.${type}`);

export const noteText = (note: StepsNote | null): string =>
  note ? i18n.t(`common.stepsNotes.${note}`) : '';

export function totalsNote({ steps, estimatedSteps }: Totals): string {
  if (estimatedSteps === 0) return '';
  return noteText(estimatedSteps < steps ? 'partlyEstimated' : 'estimated');
}

/** "Pad session complete", or "Pad session ended early". */
export function sessionOutcome(session: Session): string {
  const type = sessionName(session);
  const name = session.isBreak ? type : i18n.t('summary.typeSession', { type });
  return i18n.t(countsAsCompleted(session) ? 'summary.complete' : 'summary.endedEarly', { name });
}
