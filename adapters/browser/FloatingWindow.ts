import { deferred } from '../../src/components/Navigation/deferred';

export const FloatingWindow =
  'documentPictureInPicture' in window
    ? deferred(async () => (await import('./PictureInPicture')).PictureInPicture)
    : null;
