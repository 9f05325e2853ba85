import { inspect } from 'node:util';

jest.mock('@bugsnag/react-native', () => require('../../test/phone/fakes/bugsnag'));
jest.mock('react-native-config', () => require('../../test/phone/fakes/config'));

const KEY = 'abcdef0123456789abcdef0123456789';
const NAME = 'Marisol';
const PHOTO = '/9j/4AAQSkZJRg';
const STEPS = 86421;
const PRIVATE = `${NAME} ${PHOTO} ${STEPS}`;
const ANYTHING_PRIVATE = new RegExp(`${NAME}|${PHOTO}|${STEPS}`);
const FRAME = {
  file: 'index.android.bundle',
  method: 'saveProfile',
  lineNumber: 1,
  columnNumber: 5150,
};

/** An error with the stack that Hermes gives in a release build. */
function hermesError(message, fields = {}) {
  const stack = `TypeError: ${message}\n    at saveProfile (address at index.android.bundle:1:5150)`;
  return Object.assign(new TypeError(message), { stack }, fields);
}

/** Launches afresh, and gives each way that an error can reach Bugsnag. */
function launch({ key, isStartedNatively = true }) {
  jest.resetModules();
  const crashApp = jest.fn();
  const routes = { uncaught: crashApp };
  globalThis.ErrorUtils = {
    getGlobalHandler: () => crashApp,
    setGlobalHandler: handler => (routes.uncaught = error => handler(error, true)),
  };
  globalThis.HermesInternal = {
    hasPromise: () => true,
    enablePromiseRejectionTracker: ({ onUnhandled }) =>
      (routes.rejected = error => onUnhandled(1, error)),
  };
  require('react-native-config').fakeConfig.BUGSNAG_API_KEY = key;
  const { default: Bugsnag, fakeBugsnag: native } = require('@bugsnag/react-native');
  native.isStartedNatively = isStartedNatively;
  const { crashReporter } = require('./crashReporter');
  return { ...routes, reported: crashReporter.report, crashReporter, crashApp, native, Bugsnag };
}

const realConsole = console;

// Bugsnag wraps the console's methods as it starts.
beforeEach(() => {
  globalThis.console = { log() {}, debug() {}, info() {}, warn() {}, error() {} };
});

afterEach(() => {
  globalThis.console = realConsole;
});

describe.each(['uncaught', 'rejected', 'reported'])('when %s', route => {
  test('an error is sent with its class and its place in the code', () => {
    const app = launch({ key: KEY });
    app[route](hermesError(PRIVATE));

    expect(app.native.events).toMatchObject([
      {
        errors: [{ errorClass: 'TypeError', stacktrace: [FRAME] }],
        severity: 'error',
        unhandled: route !== 'reported',
        metadata: { app: { name: 'Ambledoro' }, device: { charging: false } },
      },
    ]);
  });

  test.each([
    ['a message', hermesError(PRIVATE)],
    ['an error name', hermesError('', { name: `${NAME}Error` })],
    ['fields of an error', hermesError('', { name: 'InvalidError', profile: PRIVATE })],
    ['a line like a frame', hermesError(`Bad\n at ${NAME} (${PHOTO}:${STEPS}:1)`)],
    ['a line like our frames', hermesError(`Bad\n at ${NAME} (main.jsbundle:1:${STEPS})`)],
    ['a replaced message', hermesError(`Bad\n at ${NAME} 09:${STEPS}`, { message: 'Bad' })],
    ['a stack with no frames', hermesError(PRIVATE, { stack: `Error: ${PRIVATE}\n${NAME}` })],
    [
      'a native error',
      hermesError(PRIVATE, { nativeStackAndroid: [{ file: NAME }], userInfo: PRIVATE }),
    ],
    ['a chain of causes', hermesError('', { cause: hermesError(PRIVATE, { cause: PRIVATE }) })],
    ['a cause that is an object', hermesError('', { cause: { [NAME]: STEPS } })],
    ['a string', PRIVATE],
    ['a number', STEPS],
    ['an object', { displayName: NAME, photo: PHOTO, steps: STEPS }],
    ['an object like an error', { name: NAME, message: PRIVATE }],
  ])('nothing private crosses in %s', (_where, thrown) => {
    const app = launch({ key: KEY });
    app[route](thrown);
    // A later report carries the breadcrumbs that the first one left.
    app[route](hermesError('Later'));

    expect(app.native.events).toHaveLength(2);
    expect(inspect(app.native.calls, { depth: null })).not.toMatch(ANYTHING_PRIVATE);
  });
});

test("only the app's own breadcrumbs cross", () => {
  const { Bugsnag, crashReporter, native } = launch({ key: KEY });
  crashReporter.leaveBreadcrumb('session started');
  console.warn(PRIVATE);
  Bugsnag.leaveBreadcrumb('fetch() failed', { url: `data:image/jpeg;base64,${PHOTO}` }, 'request');
  Bugsnag.leaveBreadcrumb('session ended', { steps: STEPS });
  crashReporter.leaveBreadcrumb('step source changed');
  native.breadcrumbs.push({ type: 'state', message: 'Bugsnag loaded', metadata: {} });
  crashReporter.report(hermesError('Broken'));

  const sent = native.events[0].breadcrumbs.map(breadcrumb => breadcrumb.message);
  expect(sent).toEqual(['session started', 'step source changed']);
  expect(inspect(native.calls, { depth: null })).not.toMatch(ANYTHING_PRIVATE);
});

test('a user, context, flag or metadata held by the SDK is left out of a report', () => {
  const { Bugsnag, uncaught, native } = launch({ key: KEY });
  Bugsnag.setUser(NAME, NAME, NAME);
  Bugsnag.setContext(NAME);
  Bugsnag.addFeatureFlag(NAME);
  Bugsnag.addMetadata('today', { steps: STEPS });
  uncaught(hermesError('Broken'));

  expect(native.events).toHaveLength(1);
  expect(inspect(native.events, { depth: null })).not.toMatch(ANYTHING_PRIVATE);
});

test('a report that cannot be cleaned is dropped, and React Native still sees the error', () => {
  const { uncaught, crashApp, native } = launch({ key: KEY });
  native.breadcrumbs.push(null);
  uncaught({ steps: STEPS });

  expect(native.events).toEqual([]);
  expect(crashApp).toHaveBeenCalledWith({ steps: STEPS }, true);
});

test('reporting an error that is its own cause does not throw', () => {
  const { crashReporter } = launch({ key: KEY });
  const error = hermesError('Loop');
  error.cause = error;

  expect(() => crashReporter.report(error)).not.toThrow();
});

test.each([undefined, ''])('with the key %p, nothing crosses to native code', key => {
  const { crashReporter, uncaught, native } = launch({ key });
  crashReporter.leaveBreadcrumb('session started');
  crashReporter.report(hermesError('Broken'));
  uncaught(hermesError('Broken'));

  expect(native.calls).toEqual([]);
});

test('the app runs on when native code did not start the SDK', () => {
  const { crashReporter, native } = launch({ key: KEY, isStartedNatively: false });
  crashReporter.report(hermesError('Broken'));

  expect(native.calls.map(([method]) => method)).toEqual(['configure']);
});
