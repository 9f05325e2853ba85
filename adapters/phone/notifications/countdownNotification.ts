import { compact } from 'es-toolkit';
import { countdownText } from '../../../src/format/notificationText';
import { lengthened } from '../../../src/rules/session/plans';
import { stageClock, type TimerStatus } from '../../../src/rules/session/stages';
import type { AlertButton } from '../../../src/services/SessionAlerts';
import { androidButton } from './buttons';
import type { Notification, NotificationAndroid } from './notifee';

export const COUNTDOWN_ID = 'session-countdown';

/** Android shows three at most, and End is always one of them. */
function buttonsOf({ stage, state, rounds }: TimerStatus): AlertButton[] {
  const { kind, round, minutes } = stage;
  const offered = compact<AlertButton | false>([
    kind !== 'rest' && state === 'running' && 'pause',
    state === 'paused' && 'resume',
    kind !== 'round' && round < rounds && 'nextRound',
    state === 'running' && minutes !== null && lengthened(minutes) > minutes && 'addFive',
  ]);
  return [...offered.slice(0, 2), 'end'];
}

/** The system draws the ticking clock, so it stays right while the app sleeps. */
function chronometer(status: TimerStatus, now: number): NotificationAndroid {
  const { stage, endsAt } = status;
  if (endsAt === null) return {};
  const countsUp = stage.minutes === null;
  return {
    showChronometer: true,
    chronometerDirection: countsUp ? 'up' : 'down',
    timestamp: countsUp ? now - stageClock(status, now).elapsedMs : endsAt,
    timeoutAfter: Math.max(1, endsAt - now),
  };
}

export const countdownNotification = (
  status: TimerStatus,
  options: Pick<NotificationAndroid, 'asForegroundService'>,
): Notification => ({
  id: COUNTDOWN_ID,
  ...countdownText(status, Date.now()),
  android: {
    ...options,
    ...chronometer(status, Date.now()),
    ongoing: true,
    autoCancel: false,
    onlyAlertOnce: true,
    actions: buttonsOf(status).map(androidButton),
  },
});
