import { i18n } from '../../../src/locales/i18n';
import type { AlertButton } from '../../../src/services/SessionAlerts';
import type { AndroidAction } from './notifee';

const BUTTONS: AlertButton[] = ['pause', 'resume', 'addFive', 'nextRound', 'end'];

export const androidButton = (button: AlertButton): AndroidAction => ({
  title: i18n.t(`notifications.buttons.${button}`),
  pressAction: { id: button },
});

export const buttonWithId = (id?: string): AlertButton | undefined =>
  BUTTONS.find(button => button === id);
