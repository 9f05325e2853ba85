/**
 * Stands in for our Kotlin module and for Android's activity permission. Neither is a package, so
 * there is nothing to `jest.mock`: importing this file installs them.
 */
import { delay } from 'es-toolkit';
import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { codedError } from './codedError';
import { resettable } from './resettable';

const state = resettable(() => ({
  apiLevel: 35,
  isLinked: true,
  isPresent: true,
  userAllows: true,
  isGranted: false,
  neverAnswers: false,
  lookUpMs: 0,
  isListening: false,
  registrations: 0,
  /** Steps that the sensor has counted and not yet reported. A read flushes them. */
  batched: 0,
  count: 50_000,
  boot: 1,
}));

export const fakeStepCounter = Object.assign(state, {
  mayCount: () => state.apiLevel < 29 || state.isGranted,
  /** The hardware counts only while a listener is held. */
  walk(steps: number) {
    if (state.isListening) state.batched += steps;
  },
  reboot() {
    Object.assign(state, { count: 0, batched: 0, boot: state.boot + 1, isListening: false });
  },
});

const nativeModule = {
  async isPresent() {
    if (state.lookUpMs > 0) await delay(state.lookUpMs);
    return state.isPresent;
  },
  async read() {
    if (!state.isPresent) throw codedError('E_NO_SENSOR', 'This phone has no step counter');
    if (!fakeStepCounter.mayCount()) throw codedError('E_DENIED', 'Counting steps is not allowed');
    if (!state.isListening) state.registrations += 1;
    state.isListening = true;
    if (state.neverAnswers) await new Promise(() => {});
    Object.assign(state, { count: state.count + state.batched, batched: 0 });
    return { count: state.count, boot: state.boot };
  },
  release() {
    Object.assign(state, { isListening: false, batched: 0 });
  },
};

if (Platform.OS === 'android') {
  Object.defineProperty(NativeModules, 'StepCounter', {
    configurable: true,
    get: () => (state.isLinked ? nativeModule : undefined),
  });
  Object.defineProperty(Platform, 'Version', { get: () => state.apiLevel });
  PermissionsAndroid.check = async () => state.isGranted;
  PermissionsAndroid.request = async () => {
    state.isGranted ||= state.userAllows && state.apiLevel >= 29;
    return state.isGranted ? 'granted' : 'denied';
  };
}
