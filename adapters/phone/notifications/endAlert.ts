import { endAlertText } from '../../../src/format/notificationText';
import type { SessionAlert } from '../../../src/services/SessionAlerts';
import { AlarmType, AndroidCategory, notifee } from './notifee';
import { postAt } from './posting';

export const END_ALERT_ID = 'session-end';

export const postEndAlert = (alert: SessionAlert, at: number): Promise<void> =>
  postAt(
    'sessionEnd',
    {
      id: END_ALERT_ID,
      ...endAlertText(alert),
      ios: { interruptionLevel: 'timeSensitive' },
      android: { category: AndroidCategory.ALARM, onlyAlertOnce: true },
    },
    // Of all the kinds of alarm, battery savers disturb this one least.
    { at, exactAlarm: AlarmType.SET_ALARM_CLOCK },
  );

/** Cancels the end alert if it has yet to fire, and says whether that was so. */
export async function withdrawEndAlert(): Promise<boolean> {
  const [pendingIds, shown] = await Promise.all([
    notifee.getTriggerNotificationIds(),
    notifee.getDisplayedNotifications(),
  ]);
  await notifee.cancelTriggerNotification(END_ALERT_ID);
  // Android still lists a trigger as pending for a moment after showing it.
  return pendingIds.includes(END_ALERT_ID) && !shown.some(({ id }) => id === END_ALERT_ID);
}

export const dismissEndAlert = (): Promise<void> =>
  notifee.cancelDisplayedNotification(END_ALERT_ID);

export const cancelEndAlert = (): Promise<void> => notifee.cancelNotification(END_ALERT_ID);
