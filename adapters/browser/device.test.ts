/** @jest-environment jsdom */
import { windowOfDate } from '../../src/rules/time/calendar';
import { device } from './device';

function regionFor(language) {
  jest.spyOn(navigator, 'language', 'get').mockReturnValue(language);
  return device.region();
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['en-US', 'en-US', 'mi', false, 0],
  ['en-GB', 'en-GB', 'mi', true, 1],
  ['de', 'de', 'km', true, 1],
  ['ar-EG', 'ar-EG', 'km', false, 6],
  ['zh-Hant-TW', 'zh-Hant-TW', 'km', false, 0],
  ['en-US@posix', 'en-US', 'mi', false, 0],
  ['nb_NO.UTF-8', 'nb-NO', 'km', true, 1],
  ['C', 'en-US', 'mi', false, 0],
  ['', 'en-US', 'mi', false, 0],
])('the language %p gives %s and %s', (language, locale, units, uses24HourClock, firstWeekday) => {
  expect(regionFor(language)).toMatchObject({ locale, units, uses24HourClock, firstWeekday });
});

test.each([
  ['es', 'US', 0],
  ['fr', 'FR', 1],
])('with no week info, the week of %s-%s starts on day %d', (language, region, firstWeekday) => {
  jest.spyOn(Intl.Locale.prototype, 'maximize').mockReturnValue({ region });
  expect(regionFor(`${language}-${region}`).firstWeekday).toBe(firstWeekday);
});

test('a zone with a new offset is seen at the next call, and any other within a minute', () => {
  function zoneSeen(timeZone, offset, time) {
    jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ timeZone });
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offset);
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(`2027-01-07T${time}Z`));
    return device.region().zone;
  }

  expect(zoneSeen('Europe/London', 0, '10:00')).toBe('Europe/London');
  expect(zoneSeen('Europe/Paris', -60, '10:00')).toBe('Europe/Paris');
  expect(zoneSeen('Africa/Lagos', -60, '10:01')).toBe('Africa/Lagos');
  expect(zoneSeen('Europe/London', 0, '11:01')).toBe('Europe/London');
});

test.each([
  ['Etc/Unknown', -330, 'UTC+05:30', '2027-01-06T18:30Z'],
  [undefined, 480, 'UTC-08:00', '2027-01-07T08:00Z'],
  ['', 0, 'UTC+00:00', '2027-01-07T00:00Z'],
])('with the zone %p, days follow the device’s offset', (timeZone, offset, name, midnight) => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ locale: 'en', timeZone });
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offset);
  const { zone } = device.region();

  expect([zone, windowOfDate('2027-01-07', zone).from]).toEqual([name, Date.parse(midnight)]);
});

test('hiding the splash removes only that element, and can be repeated', async () => {
  document.body.innerHTML = '<div id="splash"></div><div id="root"></div>';
  await device.hideSplash();
  await device.hideSplash();

  expect(document.body.innerHTML).toBe('<div id="root"></div>');
});
