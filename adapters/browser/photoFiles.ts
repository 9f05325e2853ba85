import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { PhotoFiles } from '../../src/services/Photos';
import { newPhotoPath } from '../common/photoPath';

const photos = createAsyncStorage('ambledoro-photos');

export const photoFiles: PhotoFiles = {
  async save(jpegBase64) {
    const path = newPhotoPath();
    await photos.setItem(path, jpegBase64);
    return path;
  },

  read: path => photos.getItem(path),

  async keepOnly(path) {
    const paths = await photos.getAllKeys();
    await photos.removeMany(paths.filter(other => other !== path));
  },
};
