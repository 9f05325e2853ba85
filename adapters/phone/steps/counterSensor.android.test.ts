import { PermissionsAndroid } from 'react-native';
import { MINUTE_MS } from '../../../src/rules/time/calendar';
import { fakeStepCounter } from '../../../test/phone/fakes/stepCounter';
import { counterSensor } from './counterSensor';
import { holdCounter, releaseCounter } from './stepCounter';

let tally;

async function poll(to = Date.now()) {
  const reading = await counterSensor.readSteps(0, to, tally);
  tally = reading.tally;
  return reading.steps;
}

async function startSession() {
  await counterSensor.requestAccess();
  holdCounter();
  await poll();
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  fakeStepCounter.reset();
  releaseCounter();
  tally = undefined;
});

test('it counts across a reboot in the middle of a session', async () => {
  await startSession();
  fakeStepCounter.walk(900);
  expect(await poll()).toBe(900);

  fakeStepCounter.reboot();
  holdCounter();
  fakeStepCounter.walk(200);
  expect(await poll()).toBe(1100);
});

test("a read long after the end takes only the window's share", async () => {
  await startSession();
  fakeStepCounter.walk(6000);
  jest.setSystemTime(120 * MINUTE_MS);
  expect(await poll(20 * MINUTE_MS)).toBe(1000);
});

test("the last read, after the session's end, has every step and lets the listener go", async () => {
  await startSession();
  fakeStepCounter.walk(480);
  releaseCounter();
  expect(await poll()).toBe(480);
  expect(fakeStepCounter.isListening).toBe(false);
});

test('the listener is not dropped under a read that still waits for it', async () => {
  await counterSensor.requestAccess();
  holdCounter();
  releaseCounter();
  expect(fakeStepCounter.isListening).toBe(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(fakeStepCounter.isListening).toBe(false);
});

test('looking does not prompt', async () => {
  expect(await counterSensor.available()).toBe('denied');
  expect(fakeStepCounter.isGranted).toBe(false);
});

test.each([
  ['unavailable', { isLinked: false }],
  ['unavailable', { isPresent: false }],
  ['denied', { userAllows: false }],
  ['ready', { apiLevel: 28 }],
])('it is %s, with no permission granted, on a phone where %j', async (status, phone) => {
  Object.assign(fakeStepCounter, phone);
  expect(await counterSensor.requestAccess()).toBe(status);
  expect(await counterSensor.readSteps(0, 1)).toMatchObject({ status });
  expect(fakeStepCounter.isGranted).toBe(false);
});

test("the module's own refusal is denied too", async () => {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValueOnce(true);
  expect(await counterSensor.readSteps(0, 1)).toEqual({ status: 'denied' });
});
