/** Stands in for react-native-image-picker. A photo is a text file such as "2048x1536". */
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { putFile, TemporaryDirectoryPath } from './fileSystem';
import { fakePermissions } from './permissions';
import { resettable } from './resettable';

export const fakeImagePicker = resettable(() => ({
  answer: 'done' as 'done' | 'cancel' | 'fail',
  photo: { width: 8000, height: 6000 },
  opened: [] as ('camera' | 'library')[],
}));

function putCopy(content: string) {
  const prefix = Platform.select({ ios: '', android: 'rn_image_picker_lib_temp_' });
  return `file://${putFile(`${TemporaryDirectoryPath}/${prefix}${randomUUID()}.jpg`, content)}`;
}

function respond({ maxWidth = Infinity, maxHeight = Infinity }) {
  const { answer, photo } = fakeImagePicker;
  if (answer === 'cancel') return { didCancel: true };
  if (answer === 'fail') return { errorCode: 'others' };
  const scale = Math.min(1, maxWidth / photo.width, maxHeight / photo.height);
  const [width, height] = [photo.width, photo.height].map(side => Math.trunc(side * scale));
  return { assets: [{ uri: putCopy(`${width}x${height}`), width, height }] };
}

export async function launchImageLibrary(options) {
  fakeImagePicker.opened.push('library');
  const response = respond(options);
  if (response.assets && Platform.OS === 'android') putCopy('a copy that the reply does not name');
  return response;
}

export async function launchCamera(options) {
  // iOS opens a black viewfinder instead.
  if (Platform.OS === 'android' && !fakePermissions.isCameraGranted) return { errorCode: 'others' };
  fakeImagePicker.opened.push('camera');
  return respond(options);
}
