import { Linking } from 'react-native';
import { dateOf } from '../../src/rules/time/calendar';
import { fakeBootSplash } from '../../test/phone/fakes/bootSplash';
import { fakeKeepAwake } from '../../test/phone/fakes/keepAwake';
import { fakeLocalization, Weekday } from '../../test/phone/fakes/localization';
import { device } from './device';

jest.mock('expo-keep-awake', () => require('../../test/phone/fakes/keepAwake'));
jest.mock('expo-localization', () => require('../../test/phone/fakes/localization'));
jest.mock('react-native-bootsplash', () => require('../../test/phone/fakes/bootSplash'));

beforeEach(() => [fakeBootSplash, fakeKeepAwake, fakeLocalization].forEach(fake => fake.reset()));

test('the region follows the system while the app is open', () => {
  expect(device.region()).toEqual({
    zone: 'America/New_York',
    locale: 'en-US',
    units: 'mi',
    uses24HourClock: false,
    firstWeekday: 0,
  });

  fakeLocalization.locale = { languageTag: 'en-US-u-mu-celsius', regionCode: 'NO' };
  fakeLocalization.calendar = {
    timeZone: 'Europe/Oslo',
    uses24hourClock: true,
    firstWeekday: Weekday.MONDAY,
  };
  expect(device.region()).toEqual({
    zone: 'Europe/Oslo',
    locale: 'en-US',
    units: 'km',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

test.each([null, 'Asia/Renamed'])('the zone %p gives way to the engine’s local time', timeZone => {
  fakeLocalization.calendar.timeZone = timeZone;
  const at = new Date(2027, 0, 7, 23, 30).getTime();
  expect(dateOf({ at, zone: device.region().zone })).toBe('2027-01-07');
});

test('one release lets the screen sleep, however often it was kept awake', async () => {
  await device.keepScreenAwake(true);
  await device.keepScreenAwake(true);
  expect(fakeKeepAwake.tags.size).toBe(1);

  await device.keepScreenAwake(false);
  expect(fakeKeepAwake.tags.size).toBe(0);
});

test('releasing the screen with no window open does not reject', async () => {
  fakeKeepAwake.hasWindow = false;
  await expect(device.keepScreenAwake(false)).resolves.toBeUndefined();
});

test("it opens the app's page in the system settings", async () => {
  await device.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('it hides the splash screen', async () => {
  await device.hideSplash();
  expect(fakeBootSplash.isVisible).toBe(false);
});
