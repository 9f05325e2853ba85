/**
 * Stands in for our Kotlin module and for Android's activity permission. Neither is a package, so
 * there is nothing to `jest.mock`: importing this file installs them.
 */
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
  isListening: false,
  count: 50_000,
  boot: 1,
}));

export const fakeStepCounter = Object.assign(state, {
  mayCount: () => state.apiLevel < 29 || state.isGranted,
  /** The hardware counts only while a listener is held. */
  walk(steps: number) {
    if (state.isListening) state.count += steps;
  },
  reboot() {
    Object.assign(state, { count: 0, boot: state.boot + 1, isListening: false });
  },
});

const nativeModule = {
  isPresent: async () => state.isPresent,
  async read() {
    if (!state.isPresent) throw codedError('E_NO_SENSOR', 'This phone has no step counter');
    if (!fakeStepCounter.mayCount()) throw codedError('E_DENIED', 'Counting steps is not allowed');
    state.isListening = true;
    if (state.neverAnswers) await new Promise(() => {});
    return { count: state.count, boot: state.boot };
  },
  release() {
    state.isListening = false;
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
