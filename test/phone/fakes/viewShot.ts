/** Stands in for react-native-view-shot. A capture is a text file such as "png 1080x1920". */
import { randomUUID } from 'node:crypto';
import { PixelRatio, Platform } from 'react-native';
import { codedError } from './codedError';
import {
  ExternalCachesDirectoryPath,
  fakeFileSystem,
  putFile,
  TemporaryDirectoryPath,
} from './fileSystem';
import { resettable } from './resettable';

export const fakeViewShot = resettable(() => ({
  fails: false,
  /** The next captures are padded to these lengths. */
  sizes: [] as number[],
}));

const putImage = (path: string, image: string) =>
  putFile(path, image.padEnd(fakeViewShot.sizes.shift() ?? 0));

export const captureRef = Platform.select({
  async ios(view, { format, width, height }) {
    if (!view || fakeViewShot.fails)
      throw codedError('EUNSPECIFIED', 'The view cannot be captured.');
    const image = `${format} ${width * PixelRatio.get()}x${height * PixelRatio.get()}`;
    return putImage(`${TemporaryDirectoryPath}ReactNative/${randomUUID()}.${format}`, image);
  },

  async android(view, { format, width, height }) {
    if (!view || fakeViewShot.fails)
      throw codedError('E_UNABLE_TO_SNAPSHOT', 'Failed to snapshot view');
    const path = `${ExternalCachesDirectoryPath}/ReactNative-snapshot-image${randomUUID()}.${format}`;
    return `file://${putImage(path, `${format} ${Math.trunc(width)}x${Math.trunc(height)}`)}`;
  },
});

export function releaseCapture(uri: string) {
  fakeFileSystem.files.delete(uri.replace('file://', ''));
}
