import { fakeAppState } from '../../../test/phone/fakes/appState';
import { fakeHealthConnect } from '../../../test/phone/fakes/healthConnect';
import { healthConnect } from './healthConnect';

jest.mock('react-native-health-connect', () => require('../../../test/phone/fakes/healthConnect'));

beforeEach(() => {
  fakeAppState.reset();
  fakeHealthConnect.reset();
});

test('it asks for steps and distance, and an empty store is no refusal', async () => {
  expect(await healthConnect.requestAccess()).toBe('ready');
  expect(fakeHealthConnect.granted).toEqual(['Steps', 'Distance']);
});

test.each([
  ['is missing', 'unavailable', { sdkStatus: 1 }],
  ['needs an update', 'unavailable', { sdkStatus: 2 }],
  ['is not supported', 'unavailable', { initializeError: 'SDK_VERSION_ERROR' }],
  ['fails to start', 'failed', { initializeError: 'SERVICE_UNAVAILABLE' }],
  ['is refused', 'denied', { userAllows: [] }],
  ['may give only distance', 'denied', { userAllows: ['Distance'] }],
  ['may give only steps', 'ready', { userAllows: ['Steps'] }],
])('a store that %s is "%s"', async (_, access, phone) => {
  Object.assign(fakeHealthConnect, phone);
  expect(await healthConnect.requestAccess()).toBe(access);
  expect(await healthConnect.available()).toBe(access);
});

test.each([
  ['from the background', 'failed', () => fakeAppState.set('background')],
  ['over the rate limit', 'failed', () => (fakeHealthConnect.isRateLimited = true)],
  ['after access is taken back', 'denied', () => (fakeHealthConnect.granted = [])],
])('a read %s is "%s"', async (_, status, change) => {
  await healthConnect.requestAccess();
  change();
  expect(await healthConnect.readSteps(0, 1)).toEqual({ status });
  expect(await healthConnect.readHours(0, 1)).toEqual({ status });
});
