import { noop } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { Info } from 'luxon';
import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Device } from '../../src/services/Device';
import { intlLocale, unitsOfRegion } from '../common/regionDefaults';

const KEEP_AWAKE_TAG = 'pad-mode';

export const device: Device = {
  region() {
    const [{ languageTag, regionCode }] = getLocales();
    // Not from Intl: Hermes keeps the zone that it started with.
    const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
    return {
      // Hermes may not know a zone by the phone's name for it, as with Asia/Kolkata.
      zone: timeZone && Info.normalizeZone(timeZone).isValid ? timeZone : 'system',
      locale: intlLocale(languageTag),
      units: unitsOfRegion(regionCode),
      uses24HourClock: uses24hourClock ?? true,
      firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    };
  },

  keepScreenAwake(awake) {
    const change = awake ? activateKeepAwakeAsync : deactivateKeepAwake;
    // Android rejects while the app has no window, as when a notification ends the session.
    return change(KEEP_AWAKE_TAG).catch(noop);
  },

  openSystemSettings: () => Linking.openSettings(),

  hideSplash: () => BootSplash.hide({ fade: true }),
};
