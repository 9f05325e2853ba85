import { DAY_MS, HOUR_MS } from '../../../src/rules/time/calendar';
import { fakeHealthKit } from '../../../test/phone/fakes/healthKit';
import { healthKit } from './healthKit';

jest.mock('@kingstinct/react-native-healthkit', () =>
  require('../../../test/phone/fakes/healthKit'),
);

function walkDaysAgo(days) {
  const from = Date.now() - days * DAY_MS;
  fakeHealthKit.walks = [{ from, to: from + HOUR_MS, steps: 500 }];
}

beforeEach(() => {
  fakeHealthKit.reset();
  walkDaysAgo(6);
});

test('it asks for steps and distance, and runs no query before that', async () => {
  await healthKit.available();
  await healthKit.readSteps(0, 1);
  expect(fakeHealthKit).toMatchObject({ queries: 0, askedFor: [] });

  expect(await healthKit.requestAccess()).toBe('ready');
  expect(fakeHealthKit.askedFor).toEqual([
    'HKQuantityTypeIdentifierStepCount',
    'HKQuantityTypeIdentifierDistanceWalkingRunning',
  ]);
});

test('a device without HealthKit is unavailable', async () => {
  fakeHealthKit.isPresent = false;
  expect(await healthKit.requestAccess()).toBe('unavailable');
  expect(await healthKit.available()).toBe('unavailable');
});

test('a refusal, which HealthKit reports as success, is denied', async () => {
  fakeHealthKit.userAllows = false;
  expect(await healthKit.requestAccess()).toBe('denied');
});

test('seven days without a step count as denied', async () => {
  await healthKit.requestAccess();
  walkDaysAgo(8);
  expect(await healthKit.available()).toBe('denied');
});

test('a locked phone is a passing fault', async () => {
  await healthKit.requestAccess();
  fakeHealthKit.isLocked = true;
  expect(await healthKit.available()).toBe('failed');
  expect(await healthKit.readHours(0, HOUR_MS)).toEqual({ status: 'failed' });
});

test('a query that never answers does not hold up the next', async () => {
  await healthKit.requestAccess();
  fakeHealthKit.neverAnswers = true;
  void healthKit.available();
  await new Promise(resolve => setTimeout(resolve));
  fakeHealthKit.neverAnswers = false;
  expect(await healthKit.available()).toBe('ready');
});
