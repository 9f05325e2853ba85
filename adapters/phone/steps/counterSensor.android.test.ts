import { PermissionsAndroid } from 'react-native';
import { fakeStepCounter } from '../../../test/phone/fakes/stepCounter';
import { counterSensor } from './counterSensor';
import { holdCounter, releaseCounter } from './stepCounter';

const tally = async () => (await counterSensor.readSteps(0, 1)).tally;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  fakeStepCounter.reset();
  releaseCounter();
});

test('a reading is the raw count, with its boot and the time at which it was asked for', async () => {
  await counterSensor.requestAccess();
  holdCounter();
  fakeStepCounter.walk(900);
  expect(await tally()).toEqual({ count: 50_900, boot: 1, at: 0 });

  fakeStepCounter.reboot();
  holdCounter();
  fakeStepCounter.walk(200);
  fakeStepCounter.lookUpMs = 300;
  jest.setSystemTime(5000);
  const slow = tally();
  await jest.advanceTimersByTimeAsync(300);
  expect(await slow).toEqual({ count: 200, boot: 2, at: 5000 });
});

test('a read with no block under way lets the listener go', async () => {
  await counterSensor.requestAccess();
  expect(await tally()).toMatchObject({ count: 50_000 });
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
