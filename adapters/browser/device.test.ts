/** @jest-environment jsdom */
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

test('a change of zone is seen at the next call', () => {
  device.region();
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ timeZone: 'Pacific/Chatham' });

  expect(device.region().zone).toBe('Pacific/Chatham');
});

test('hiding the splash removes only that element, and can be repeated', async () => {
  document.body.innerHTML = '<div id="splash"></div><div id="root"></div>';
  await device.hideSplash();
  await device.hideSplash();

  expect(document.body.innerHTML).toBe('<div id="root"></div>');
});
