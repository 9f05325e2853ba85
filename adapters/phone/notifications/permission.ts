import type { NotificationPermission } from '../../../src/services/ReminderScheduler';
import {
  AndroidNotificationSetting,
  AuthorizationStatus,
  notifee,
  type NotificationSettings,
} from './notifee';

function permissionOf({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Android has no "unasked": from version 13 it says "denied" until the user agrees. */
export const permissionState = (): Promise<NotificationPermission> =>
  notifee.getNotificationSettings().then(permissionOf);

export const requestPermission = (): Promise<NotificationPermission> =>
  notifee.requestPermission().then(permissionOf);

/** Always true on iOS. */
export const allowsExactAlarms = async (): Promise<boolean> =>
  (await notifee.getNotificationSettings()).android.alarm !== AndroidNotificationSetting.DISABLED;
