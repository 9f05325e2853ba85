import { Platform } from 'react-native';
import { HOUR_MS, MINUTE_MS } from '../../../src/rules/time/calendar';
import { fakeHealthConnect } from '../../../test/phone/fakes/healthConnect';
import { fakeHealthKit } from '../../../test/phone/fakes/healthKit';
import { health } from '.';

function mockOnlyOn(platform, fake) {
  if (Platform.OS !== platform) throw new Error(`${fake} was imported on ${Platform.OS}`);
  return require(`../../../test/phone/fakes/${fake}`);
}
jest.mock('expo-sensors', () => mockOnlyOn('ios', 'pedometer'));
jest.mock('@kingstinct/react-native-healthkit', () => mockOnlyOn('ios', 'healthKit'));
jest.mock('react-native-health-connect', () => mockOnlyOn('android', 'healthConnect'));

const start = Date.now() - 5 * HOUR_MS;
const after = minutes => start + minutes * MINUTE_MS;

beforeEach(() => {
  for (const store of [fakeHealthKit, fakeHealthConnect]) {
    store.reset();
    store.walks = [{ from: after(50), to: after(75), steps: 2400 }];
  }
});

test('the health store gives nothing until it has been asked', async () => {
  expect(await health.available()).toBe('denied');
  expect(await health.readSteps(start, after(60))).toEqual({ status: 'denied' });
  expect(await health.readHours(start, after(60))).toEqual({ status: 'denied' });
  expect(await health.requestAccess()).toBe('ready');
  expect(await health.available()).toBe('ready');
});

describe('with access', () => {
  beforeEach(() => health.requestAccess());

  test('a window has a whole number of steps', async () => {
    expect(await health.readSteps(start, after(60) + 100)).toEqual({ status: 'ready', steps: 960 });
  });

  test.each([
    ['start', 55, 200, 1920],
    ['end', 10, 52.5, 240],
    ['start and end', 55.25, 57.5, 216],
  ])('a sample that straddles its %s gives only its share', async (_, from, to, steps) => {
    expect(await health.readSteps(after(from), after(to))).toMatchObject({ steps });
    const { hours } = await health.readHours(after(from), after(to));
    expect(hours).toEqual([{ from: after(from), steps }]);
  });

  test('hours start at the start of the window', async () => {
    expect(await health.readHours(start, after(200))).toEqual({
      status: 'ready',
      hours: [
        { from: start, steps: 960 },
        { from: after(60), steps: 1440 },
      ],
    });
  });

  test.each([
    ['no steps', after(30)],
    ['no length', start],
  ])('a window with %s is empty, not a fault', async (_, to) => {
    expect(await health.readSteps(start, to)).toEqual({ status: 'ready', steps: 0 });
    expect(await health.readHours(start, to)).toEqual({ status: 'ready', hours: [] });
  });
});
