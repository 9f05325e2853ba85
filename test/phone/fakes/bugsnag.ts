/** Stands in for @bugsnag/react-native: its real JavaScript, over a native module that records. */
import { NativeModules } from 'react-native';
import { fakeConfig } from './config';
import { resettable } from './resettable';

export const fakeBugsnag = resettable(() => ({
  /** Everything that crossed to native code, as [method, ...arguments]. */
  calls: [],
  events: [],
  breadcrumbs: [],
  /** False for a build whose native code did not start the SDK. */
  isStartedNatively: true,
}));

const replies = {
  /** Bugsnag's defaults, every automatic breadcrumb included, so that no test leans on native settings. */
  configure() {
    if (!fakeConfig.BUGSNAG_API_KEY || !fakeBugsnag.isStartedNatively) {
      throw new Error('Failed to initialise the native Bugsnag client');
    }
    return { apiKey: fakeConfig.BUGSNAG_API_KEY, releaseStage: 'production' };
  },
  getPayloadInfo: () => ({
    app: { id: 'app.ambledoro', version: '1.0.0' },
    appMetadata: { name: 'Ambledoro' },
    device: { model: 'Phone' },
    deviceMetadata: { charging: false },
    threads: [],
    breadcrumbs: [...fakeBugsnag.breadcrumbs],
  }),
  leaveBreadcrumb: breadcrumb => void fakeBugsnag.breadcrumbs.push(breadcrumb),
  dispatch: event => void fakeBugsnag.events.push(event),
};

const recorded =
  method =>
  (...values) => {
    fakeBugsnag.calls.push([method, ...values]);
    return replies[method]?.(...values);
  };

NativeModules.BugsnagReactNative = new Proxy({}, { get: (_module, method) => recorded(method) });
NativeModules.BugsnagReactNativeEmitter = { addListener() {}, removeListeners() {} };

// These two tell the SDK that it runs on a phone with the New Architecture.
globalThis.nativeCallSyncHook ??= () => {};
globalThis.__turboModuleProxy ??= () => null;

export default jest.requireActual('@bugsnag/react-native');
