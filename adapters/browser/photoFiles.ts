import type { PhotoFiles } from '../../src/services/Photos';
import { newPhotoPath } from '../common/photoPath';
import { openDatabase } from './database';

const photos = openDatabase('ambledoro-photos');

export const photoFiles: PhotoFiles = {
  async save(jpegBase64) {
    const path = newPhotoPath();
    await photos.setMany({ [path]: jpegBase64 });
    return path;
  },

  read: async path => (await photos.getMany([path]))[path] ?? null,

  async keepOnly(path) {
    const paths = await photos.getAllKeys();
    await photos.removeMany(paths.filter(other => other !== path));
  },
};
