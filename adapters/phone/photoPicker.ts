import { TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { openCropper } from 'react-native-image-crop-picker';
import {
  launchCamera,
  launchImageLibrary,
  type CameraOptions,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { request, RESULTS } from 'react-native-permissions';
import { i18n } from '../../src/locales/i18n';
import type { PhotoChoice, PhotoFrame, PhotoOrigin, PhotoPicker } from '../../src/services/Photos';
import { cameraPermission } from './cameraPermission';
import { discard, discardFrom } from './fileCleanup';

/** The cropper holds several copies of its input, and one of 48 megapixels takes 190 MB. */
const SCALED_DOWN: CameraOptions = { mediaType: 'photo', maxWidth: 2048, maxHeight: 2048 };

/** On Android both libraries leave copies behind that their replies do not name. */
const WORKING_COPY = /^(rn_image_picker_lib_temp_|react-native-image-crop-picker$)/;

const launchers: Record<PhotoOrigin, (frame: PhotoFrame) => Promise<ImagePickerResponse>> = {
  // The system's photo picker runs outside the app, and needs no permission.
  library: () => launchImageLibrary(SCALED_DOWN),

  // The library never reports a refused camera as such, so the permission is asked for here.
  async camera({ isFace }) {
    const access = await request(cameraPermission);
    if (access === RESULTS.UNAVAILABLE) return { errorCode: 'camera_unavailable' };
    if (access !== RESULTS.GRANTED) return { errorCode: 'permission' };
    return launchCamera({ ...SCALED_DOWN, cameraType: isFace ? 'front' : 'back' });
  },
};

async function crop(uri: string, { width, height, isFace }: PhotoFrame): Promise<PhotoChoice> {
  // No compressImageQuality: with it, Android leaves one more copy, outside the cache.
  const { data, path } = await openCropper({
    path: uri,
    mediaType: 'photo',
    width,
    height,
    includeBase64: true,
    cropperCircleOverlay: isFace,
    cropperToolbarTitle: i18n.t('cropper.title'),
    cropperChooseText: i18n.t('cropper.accept'),
    cropperCancelText: i18n.t('common.cancel'),
  });
  await discard(path);
  return data ? { status: 'picked', jpegBase64: data } : { status: 'failed' };
}

export const photoPicker: PhotoPicker = {
  async pick(origin, frame) {
    try {
      const { didCancel, errorCode, assets } = await launchers[origin](frame);
      if (didCancel) return { status: 'cancelled' };
      const uri = assets?.[0]?.uri;
      if (!uri) return { status: errorCode === 'permission' ? 'denied' : 'failed' };
      return await crop(uri, frame).finally(() => discard(uri));
    } catch (error) {
      const { code } = error as { code?: string };
      return { status: code === 'E_PICKER_CANCELLED' ? 'cancelled' : 'failed' };
    } finally {
      await discardFrom(TemporaryDirectoryPath, files =>
        files.filter(file => WORKING_COPY.test(file.name)),
      );
    }
  },
};
