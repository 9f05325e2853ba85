import type { PhotoOrigin, PhotoPicker } from '../../src/services/Photos';
import { chooseFile } from './chooseFile';

/** A desktop browser ignores `capture`, and offers its files instead. */
const INPUT_ATTRIBUTES: Record<PhotoOrigin, Record<string, string>> = {
  camera: { accept: 'image/*', capture: 'user' },
  library: { accept: 'image/*' },
};

export const photoPicker: PhotoPicker = {
  async pick(origin, side) {
    try {
      const file = await chooseFile(INPUT_ATTRIBUTES[origin]);
      if (!file) return { status: 'cancelled' };
      const { cropPhoto } = await import('./cropper/cropPhoto');
      const jpegBase64 = await cropPhoto(file, side);
      return jpegBase64 ? { status: 'picked', jpegBase64 } : { status: 'cancelled' };
    } catch {
      return { status: 'failed' };
    }
  },
};
