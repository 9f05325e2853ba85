import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { PhotoFiles } from '../../src/services/Photos';
import { newPhotoPath, PHOTO_FOLDER } from '../common/photoPath';
import { discardFrom } from './fileCleanup';

const inDocuments = (path: string): string => `${DocumentDirectoryPath}/${path}`;

export const photoFiles: PhotoFiles = {
  async save(jpegBase64) {
    const path = newPhotoPath();
    await mkdir(inDocuments(PHOTO_FOLDER));
    await writeFile(inDocuments(path), jpegBase64, 'base64');
    return path;
  },

  async read(path) {
    const file = inDocuments(path);
    return (await exists(file)) ? readFile(file, 'base64') : null;
  },

  keepOnly: path =>
    discardFrom(inDocuments(PHOTO_FOLDER), photos =>
      photos.filter(photo => `${PHOTO_FOLDER}/${photo.name}` !== path),
    ),
};
