/** Stands in for react-native-permissions, which the app uses for the camera. */
import { Platform } from 'react-native';
import { resettable } from './resettable';

export const fakePermissions = resettable(() => ({
  /** A refusal is "blocked" on iOS. On Android it is "denied" first, then "blocked". */
  answer: 'granted' as 'granted' | 'denied' | 'blocked' | 'unavailable',
  requested: [] as string[],
  isCameraGranted: false,
}));

export const PERMISSIONS = {
  IOS: Platform.OS === 'ios' ? { CAMERA: 'ios.permission.CAMERA' } : {},
  ANDROID: Platform.OS === 'android' ? { CAMERA: 'android.permission.CAMERA' } : {},
};

export const RESULTS = {
  UNAVAILABLE: 'unavailable',
  BLOCKED: 'blocked',
  DENIED: 'denied',
  GRANTED: 'granted',
  LIMITED: 'limited',
};

export async function request(permission: string) {
  fakePermissions.requested.push(permission);
  if (permission !== `${Platform.OS}.permission.CAMERA`) return RESULTS.UNAVAILABLE;
  fakePermissions.isCameraGranted = fakePermissions.answer === RESULTS.GRANTED;
  return fakePermissions.answer;
}
