import { i18n } from '../../locales/i18n';
import type { SessionPlan } from '../../model/session';
import { lengthened } from '../../rules/session/plans';
import type { TimerStatus } from '../../rules/session/stages';
import type { TimerActions } from '../../store/timerActions';
import type { ButtonKind } from '../Controls/Button';
import type { IconName } from '../Text/Icon';
import { isInSession } from './status';

const { t } = i18n;

/** A button of the timer, whatever shape it is drawn in. */
export interface TimerControl {
  label: string;
  icon: IconName;
  kind: ButtonKind;
  testID: string;
  disabled?: boolean;
  onPress(): unknown;
}

export const startControl = (plan: SessionPlan, { start }: TimerActions): TimerControl => ({
  label: t('timer.start'),
  icon: 'play',
  kind: 'primary',
  testID: 'start-session',
  onPress: () => start(plan),
});

export const nextRoundControl = (
  { stage, state }: TimerStatus,
  { nextRound }: TimerActions,
): TimerControl => ({
  label: t('session.startRound', { round: stage.round + 1 }),
  icon: state === 'waiting' ? 'play' : 'skip-next',
  kind: state === 'waiting' ? 'primary' : 'break',
  testID: 'next-round',
  onPress: nextRound,
});

export const addFiveControl = (
  { stage: { minutes }, state }: TimerStatus,
  { addFive }: TimerActions,
): TimerControl => ({
  label: t('session.addFive'),
  icon: 'plus',
  kind: 'secondary',
  testID: 'add-five',
  disabled: minutes === null || state === 'waiting' || lengthened(minutes) === minutes,
  onPress: addFive,
});

/** The large button, which Space presses too. */
export function mainControl(status: TimerStatus, actions: TimerActions): TimerControl {
  const { stage, state } = status;
  if (!isInSession(status)) return nextRoundControl(status, actions);
  const look = {
    kind: stage.kind === 'round' ? 'primary' : 'break',
    testID: 'pause-resume',
  } as const;
  return state === 'paused'
    ? { ...look, label: t('session.resume'), icon: 'play', onPress: actions.resume }
    : { ...look, label: t('session.pause'), icon: 'pause', onPress: actions.pause };
}
