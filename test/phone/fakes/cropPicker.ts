/** Stands in for react-native-image-crop-picker, with this project's Android patch applied. */
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { codedError } from './codedError';
import { ExternalDirectoryPath, putFile, readFile, TemporaryDirectoryPath } from './fileSystem';
import { resettable } from './resettable';

export const fakeCropPicker = resettable(() => ({
  answer: 'done' as 'done' | 'cancel' | 'fail',
  jpegBase64: '/9j/4AAQSkZJRgABAQAAAQABAAD/2Q==',
  opened: [] as { source: string; width: number; height: number }[],
}));

const putCrop = (folder: string) =>
  putFile(`${folder}/${randomUUID()}.jpg`, Buffer.from(fakeCropPicker.jpegBase64, 'base64'));

export async function openCropper({ path, width, height, includeBase64 }) {
  fakeCropPicker.opened.push({ source: await readFile(path), width, height });
  if (fakeCropPicker.answer === 'cancel') {
    throw codedError('E_PICKER_CANCELLED', 'User cancelled image selection');
  }
  if (fakeCropPicker.answer === 'fail') {
    throw Platform.select({
      ios: codedError('E_CANNOT_SAVE_IMAGE', 'Cannot save image. Unable to write to tmp location.'),
      android: codedError('E_NO_IMAGE_DATA_FOUND', 'Cannot find image data'),
    });
  }
  const cropped = putCrop(`${TemporaryDirectoryPath}/react-native-image-crop-picker`);
  return {
    // Android resizes the crop into a second file, and leaves the first.
    path:
      Platform.OS === 'ios' ? cropped : `file://${putCrop(`${ExternalDirectoryPath}/Pictures`)}`,
    data: includeBase64 ? fakeCropPicker.jpegBase64 : null,
    mime: 'image/jpeg',
    width,
    height,
  };
}
