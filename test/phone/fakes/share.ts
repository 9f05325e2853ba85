/** Stands in for react-native-share, with this project's Android patch applied. */
import { basename } from 'node:path/posix';
import { Platform } from 'react-native';
import { codedError } from './codedError';
import { CachesDirectoryPath, readFile } from './fileSystem';
import { resettable } from './resettable';

export const fakeShare = resettable(() => ({
  answer: 'done' as 'done' | 'cancel' | 'fail' | 'never',
  /** One per opened sheet. `content` is what the chosen app could read, or null. */
  sheets: [] as { url: string; name: string; type: string; content: string | null }[],
}));

const system = Platform.select({
  ios: {
    readable: 'file://',
    done: 'com.apple.UIKit.activity.Message',
    cancel: '',
    error: () => codedError('error', 'activityError'),
  },
  android: {
    // Outside the file provider's folder, the sheet opens with no image and no error.
    readable: `file://${CachesDirectoryPath}/`,
    done: 'OK',
    cancel: 'CANCELED',
    error: () => codedError('EUNSPECIFIED', 'not_available'),
  },
});

async function open({ url, type, failOnCancel = true }) {
  const { answer } = fakeShare;
  const content = url.startsWith(system.readable) ? await readFile(url) : null;
  fakeShare.sheets.push({ url, name: basename(url), type, content });

  if (answer === 'never') return new Promise(() => {});
  if (answer === 'fail') throw system.error();
  if (answer === 'done') return { success: true, message: system.done };
  if (failOnCancel) throw new Error('User did not share');
  return { success: false, dismissedAction: true, message: system.cancel };
}

export default { open };
