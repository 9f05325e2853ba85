import type { PhotoPicker } from '../../src/services/Photos';
import { chooseFile } from './chooseFile';

export const photoPicker: PhotoPicker = {
  async pick(origin, frame) {
    try {
      // A desktop browser ignores `capture`, and offers its files instead.
      const camera = origin === 'camera' && { capture: frame.isFace ? 'user' : 'environment' };
      const file = await chooseFile({ accept: 'image/*', ...camera });
      if (!file) return { status: 'cancelled' };
      const { cropPhoto } = await import('./cropper/cropPhoto');
      const jpegBase64 = await cropPhoto(file, frame);
      return jpegBase64 ? { status: 'picked', jpegBase64 } : { status: 'cancelled' };
    } catch {
      return { status: 'failed' };
    }
  },
};
