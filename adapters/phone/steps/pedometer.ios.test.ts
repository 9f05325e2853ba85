import { HOUR_MS } from '../../../src/rules/time/calendar';
import { fakePedometer } from '../../../test/phone/fakes/pedometer';
import { pedometer } from './pedometer';

jest.mock('expo-sensors', () => require('../../../test/phone/fakes/pedometer'));

beforeEach(fakePedometer.reset);

test('it reads a window hours after it closed', async () => {
  const from = Date.now() - 9 * HOUR_MS;
  fakePedometer.walks = [{ from, to: from + 2 * HOUR_MS, steps: 9000 }];
  expect(await pedometer.requestAccess()).toBe('ready');
  expect(await pedometer.readSteps(from, from + HOUR_MS)).toEqual({ status: 'ready', steps: 4500 });
});

test('before the prompt is answered, it neither prompts nor reports a refusal', async () => {
  expect(await pedometer.available()).toBe('failed');
  expect(await pedometer.readSteps(0, 1)).toEqual({ status: 'failed' });
  expect(fakePedometer.permission).toBe('undetermined');
});

test.each([
  ['denied', { userAllows: false }],
  ['unavailable', { isPresent: false }],
])('it is %s on a phone where %j', async (status, phone) => {
  Object.assign(fakePedometer, phone);
  expect(await pedometer.requestAccess()).toBe(status);
  expect(await pedometer.readSteps(0, 1)).toEqual({ status });
});

test('a query that throws is a passing fault', async () => {
  await pedometer.requestAccess();
  expect(await pedometer.readSteps(1, 0)).toEqual({ status: 'failed' });
});
