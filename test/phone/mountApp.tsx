/** Runs index.js as a phone would: the real app and adapters, with only the libraries faked. */
import { timeIn } from '../standIns/testApp';

jest.mock('@bugsnag/react-native', () => require('./fakes/bugsnag'));
jest.mock('@dr.pogodin/react-native-fs', () => require('./fakes/fileSystem'));
jest.mock('@kingstinct/react-native-healthkit', () => require('./fakes/healthKit'));
jest.mock('@notifee/react-native', () => require('./fakes/notifee'));
jest.mock('@react-native-async-storage/async-storage', () => require('./fakes/asyncStorage'));
jest.mock('@react-native-documents/picker', () => require('./fakes/documentPicker'));
jest.mock('expo-audio', () => require('./fakes/audio'));
jest.mock('expo-haptics', () => require('./fakes/haptics'));
jest.mock('expo-keep-awake', () => require('./fakes/keepAwake'));
jest.mock('expo-localization', () => require('./fakes/localization'));
jest.mock('expo-sensors', () => require('./fakes/pedometer'));
jest.mock('react-native-bootsplash', () => require('./fakes/bootSplash'));
jest.mock('react-native-config', () => require('./fakes/config'));
jest.mock('react-native-health-connect', () => require('./fakes/healthConnect'));
jest.mock('react-native-image-crop-picker', () => require('./fakes/cropPicker'));
jest.mock('react-native-image-picker', () => require('./fakes/imagePicker'));
jest.mock('react-native-permissions', () => require('./fakes/permissions'));
jest.mock('react-native-share', () => require('./fakes/share'));
jest.mock('react-native-view-shot', () => require('./fakes/viewShot'));
jest.mock('rive-react-native', () => require('./fakes/rive'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Navigation's stack touches an API that warns of its own deprecation at each launch.
jest.mock('react-native/Libraries/Utilities/warnOnce');

// With an empty cache, the first launch also compiles the app and all its libraries.
jest.setTimeout(900_000);

const FAKES = [
  'appState',
  'asyncStorage',
  'audio',
  'bootSplash',
  'cropPicker',
  'documentPicker',
  'fileSystem',
  'haptics',
  'healthConnect',
  'healthKit',
  'keepAwake',
  'localization',
  'notifee',
  'pedometer',
  'permissions',
  'share',
  'stepCounter',
];

/** Starts the process. With `headless`, no screen is mounted, as for a notification's button. */
export async function launchApp({
  at = '10:00',
  records = {},
  headless = false,
  prepare = undefined,
} = {}) {
  jest.resetModules();
  require('react-native-gesture-handler/jestSetup');
  const { act, fireEvent, render } = require('@testing-library/react-native/pure');
  expect.extend(require('@testing-library/react-native/matchers'));
  jest.useFakeTimers({ now: timeIn(at) });
  const { AppRegistry, Platform } = require('react-native');
  const fakes = Object.assign({}, ...FAKES.map(name => require(`./fakes/${name}`)));
  fakes.fakeAppState.reset();
  fakes.fakeAppState.set(headless ? 'background' : 'active');
  fakes.fakeLocalization.calendar.timeZone = 'UTC';
  Object.assign(fakes.fakeStorage.records, records);
  prepare?.(fakes);

  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const Root = register.mock.calls.find(([name]) => name === 'Ambledoro')[1]();
  const screen = headless ? null : render(require('react').createElement(Root));

  const happen = (event = () => {}, seconds = 0) =>
    act(async () => {
      await event();
      await jest.advanceTimersByTimeAsync(seconds * 1000);
    });

  const app = {
    ...fakes,
    screen,
    happen,
    fakeHealth: Platform.OS === 'ios' ? fakes.fakeHealthKit : fakes.fakeHealthConnect,
    pass: seconds => happen(undefined, seconds),
    tap: id => happen(() => fireEvent.press(screen.getAllByTestId(id)[0])),
    async onboard({ source = 'builtin' } = {}) {
      for (const id of [
        'onboarding-next',
        'onboarding-next',
        `source-${source}`,
        'onboarding-next',
      ]) {
        await app.tap(id);
      }
    },
    /** The user walks with the screen locked. No timer of the app's runs meanwhile. */
    async walkLocked(minutes, steps) {
      await happen(() => fakes.fakeAppState.set('background'));
      const walk = { from: Date.now(), to: Date.now() + minutes * 60_000, steps };
      fakes.fakePedometer.walks.push(walk);
      fakes.fakeStepCounter.walk(steps);
      jest.setSystemTime(walk.to);
      await happen(() => fakes.fakeNotifee.deliverDue());
    },
    unlock: () => happen(() => fakes.fakeAppState.set('active')),
  };
  await happen();
  return app;
}
