import { countdownText } from '../../../src/format/notificationText';
import { i18n } from '../../../src/locales/i18n';
import type { SessionAlert } from '../../../src/services/SessionAlerts';
import type { AndroidAction, Notification, NotificationAndroid } from './notifee';

export const COUNTDOWN_ID = 'session-countdown';
export const BUTTON_COMMANDS = ['pause', 'resume', 'end'] as const;

const button = (command: (typeof BUTTON_COMMANDS)[number]): AndroidAction => ({
  title: i18n.t(`notifications.buttons.${command}`),
  pressAction: { id: command },
});

/** The system draws the ticking clock, so it stays right while the app sleeps. */
function chronometer({ plannedMin, activeMs, endsAt }: SessionAlert): NotificationAndroid {
  if (endsAt === null) return {};
  const now = Date.now();
  const countsUp = plannedMin === null;
  return {
    showChronometer: true,
    chronometerDirection: countsUp ? 'up' : 'down',
    timestamp: countsUp ? now - activeMs : endsAt,
    timeoutAfter: Math.max(1, endsAt - now),
  };
}

export const countdownNotification = (
  alert: SessionAlert,
  options: Pick<NotificationAndroid, 'asForegroundService'>,
): Notification => ({
  id: COUNTDOWN_ID,
  ...countdownText(alert),
  android: {
    ...options,
    ...chronometer(alert),
    ongoing: true,
    autoCancel: false,
    onlyAlertOnce: true,
    actions: [button(alert.endsAt === null ? 'resume' : 'pause'), button('end')],
  },
});
