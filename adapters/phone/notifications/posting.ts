import { i18n } from '../../../src/locales/i18n';
import { SECOND_MS } from '../../../src/rules/time/calendar';
import { darkTheme } from '../../../src/theme';
import {
  AlarmType,
  AndroidImportance,
  AndroidVisibility,
  TriggerType,
  notifee,
  type Notification,
  type RepeatFrequency,
} from './notifee';
import { allowsExactAlarms, permissionState } from './permission';

const END_OF_STAGE = { importance: AndroidImportance.HIGH, vibrationPattern: [100, 400, 200, 400] };

/**
 * Android fixes a channel's sound and importance when it is created: a change needs a new id. Both
 * native projects pack the files in assets/sounds, which Android names without their ending.
 */
const CHANNELS = {
  roundEnd: { android: { ...END_OF_STAGE, sound: 'chime' }, ios: { sound: 'chime.wav' } },
  breakEnd: { android: { ...END_OF_STAGE, sound: 'break_over' }, ios: { sound: 'break_over.wav' } },
  countdown: {
    android: { importance: AndroidImportance.DEFAULT, vibration: false, badge: false },
    ios: {},
  },
  reminders: {
    android: { importance: AndroidImportance.DEFAULT, sound: 'default' },
    ios: { sound: 'default' },
  },
};

type Channel = keyof typeof CHANNELS;

interface Timing {
  at: number;
  /** The kind of Android alarm to use where exact ones are allowed. */
  exactAlarm: AlarmType;
  repeatFrequency?: RepeatFrequency;
}

async function inChannel(channelId: Channel, notification: Notification): Promise<Notification> {
  const name = i18n.t(`notifications.channels.${channelId}`);
  await notifee.createChannel({ id: channelId, name, ...CHANNELS[channelId].android });
  return {
    ...notification,
    ios: { ...CHANNELS[channelId].ios, ...notification.ios },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: darkTheme.accentDeep,
      visibility: AndroidVisibility.PUBLIC,
      pressAction: { id: 'default' },
      ...notification.android,
    },
  };
}

export const shownIds = async (): Promise<string[]> =>
  (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? []);

export async function postNow(channel: Channel, notification: Notification): Promise<void> {
  await notifee.displayNotification(await inChannel(channel, notification));
}

/** Replaces any pending notification with the same id. A time that has come posts at once. */
export async function postAt(
  channel: Channel,
  notification: Notification,
  { at, exactAlarm, repeatFrequency }: Timing,
): Promise<void> {
  const [complete, isExact] = await Promise.all([
    inChannel(channel, notification),
    allowsExactAlarms(),
  ]);
  try {
    // iOS drops the milliseconds, which could move a closer trigger into the past.
    if (at - Date.now() < SECOND_MS) {
      await notifee.displayNotification(complete);
      return;
    }
    await notifee.createTriggerNotification(complete, {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      repeatFrequency,
      // An exact alarm that is not allowed is lost without an error.
      alarmManager: { type: isExact ? exactAlarm : AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  } catch (error) {
    // iOS can reject a request for want of permission, which is the user's choice and no fault.
    if ((await permissionState()) === 'granted') throw error;
  }
}
