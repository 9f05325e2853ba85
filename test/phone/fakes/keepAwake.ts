/** Stands in for expo-keep-awake. The screen stays on while any tag is held. */
import { Platform } from 'react-native';
import { codedError } from './codedError';
import { resettable } from './resettable';

export const fakeKeepAwake = resettable(() => ({ tags: new Set<string>(), hasWindow: true }));

function needWindow() {
  if (Platform.OS === 'android' && !fakeKeepAwake.hasWindow) {
    throw codedError('ERR_MISSING_ACTIVITY', 'The current activity is no longer available');
  }
}

export async function activateKeepAwakeAsync(tag: string) {
  needWindow();
  fakeKeepAwake.tags.add(tag);
}

export async function deactivateKeepAwake(tag: string) {
  needWindow();
  fakeKeepAwake.tags.delete(tag);
}
