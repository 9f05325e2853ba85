import { createRoot } from 'react-dom/client';
import type { Area } from 'react-easy-crop';
import type { PhotoFrame } from '../../../src/services/Photos';
import { CropDialog } from './CropDialog';
import { decodePhoto, drawArea, jpegDataUri } from './photoCanvas';

function askForArea(photoUri: string, frame: PhotoFrame): Promise<Area | null> {
  const host = document.body.appendChild(document.createElement('div'));
  const root = createRoot(host);
  return new Promise<Area | null>(resolve =>
    root.render(<CropDialog photoUri={photoUri} frame={frame} onClose={resolve} />),
  ).finally(() => {
    root.unmount();
    host.remove();
  });
}

/** The chosen part as a base64 JPEG, or null when the user cancels. */
export async function cropPhoto(file: Blob, frame: PhotoFrame): Promise<string | null> {
  const photo = await decodePhoto(file);
  const area = await askForArea(jpegDataUri(photo), frame);
  if (!area) return null;
  const cropped = drawArea(photo, area, frame.width, frame.height);
  return jpegDataUri(cropped).replace('data:image/jpeg;base64,', '');
}
