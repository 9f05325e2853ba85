import { type Permission, PermissionsAndroid, Platform } from 'react-native';

/** Before it, Android gives a search's results only to an app that may know the location. */
const FIRST_API_WITH_NEARBY_DEVICES = 31;

const needed = (): Permission[] =>
  Number(Platform.Version) < FIRST_API_WITH_NEARBY_DEVICES
    ? ['android.permission.ACCESS_FINE_LOCATION']
    : ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'];

export const hasBluetoothPermission = async (): Promise<boolean> =>
  (await Promise.all(needed().map(name => PermissionsAndroid.check(name)))).every(Boolean);

export const askBluetoothPermission = (): Promise<unknown> =>
  PermissionsAndroid.requestMultiple(needed());
