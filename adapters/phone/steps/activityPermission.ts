import { PermissionsAndroid, Platform } from 'react-native';

const ACTIVITY_RECOGNITION = 'android.permission.ACTIVITY_RECOGNITION';

/** Earlier versions count steps without it, and report the unknown permission as refused. */
const FIRST_API_WITH_PERMISSION = 29;

export const hasActivityPermission = async (): Promise<boolean> =>
  Number(Platform.Version) < FIRST_API_WITH_PERMISSION ||
  PermissionsAndroid.check(ACTIVITY_RECOGNITION);

export const askActivityPermission = (): Promise<unknown> =>
  PermissionsAndroid.request(ACTIVITY_RECOGNITION);
