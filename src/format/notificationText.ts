import { i18n } from '../locales/i18n';
import type { Reminder } from '../rules/reminders/upcomingReminders';
import { SECOND_MS } from '../rules/time/calendar';
import type { SessionAlert } from '../services/SessionAlerts';
import { clockText } from './clockText';

export interface NotificationText {
  title: string;
  body: string;
}

function valuesOf({ type, plannedMin, activeMs }: SessionAlert): {
  type: string;
  minutes: string;
  clock: string;
} {
  const activeSec = Math.floor(activeMs / SECOND_MS);
  return {
    type: i18n.t(`common.types.${type}`),
    minutes: String(plannedMin),
    clock: clockText(plannedMin === null ? activeSec : plannedMin * 60 - activeSec),
  };
}

export function endAlertText(alert: SessionAlert): NotificationText {
  const ending = alert.plannedMin === null ? 'capped' : 'ranOut';
  const values = valuesOf(alert);
  return {
    title: i18n.t(`notifications.${ending}.title`, values),
    body: i18n.t(`notifications.${ending}.body`, values),
  };
}

export function countdownText(alert: SessionAlert): NotificationText {
  const running = alert.plannedMin === null ? 'openEnded' : 'planned';
  const values = valuesOf(alert);
  return {
    title: i18n.t('notifications.countdown.title', values),
    body: i18n.t(`notifications.countdown.${alert.endsAt === null ? 'paused' : running}`, values),
  };
}

export const tabTitleText = (alert: SessionAlert): string =>
  i18n.t(`notifications.tabTitle.${alert.endsAt === null ? 'paused' : 'running'}`, valuesOf(alert));

export function reminderText({ streakDays }: Reminder): NotificationText {
  const kind = streakDays === null ? 'reminder' : 'streakAtRisk';
  return {
    title: i18n.t(`notifications.${kind}.title`, { days: String(streakDays) }),
    body: i18n.t(`notifications.${kind}.body`),
  };
}
