import { createRoot } from 'react-dom/client';
import type { Area } from 'react-easy-crop';
import { CropDialog } from './CropDialog';
import { cutSquare, decodePhoto, jpegDataUri } from './photoCanvas';

function askForArea(photoUri: string): Promise<Area | null> {
  const host = document.body.appendChild(document.createElement('div'));
  const root = createRoot(host);
  return new Promise<Area | null>(resolve =>
    root.render(<CropDialog photoUri={photoUri} onClose={resolve} />),
  ).finally(() => {
    root.unmount();
    host.remove();
  });
}

/** The chosen square as a base64 JPEG, or null when the user cancels. */
export async function cropPhoto(file: Blob, side: number): Promise<string | null> {
  const photo = await decodePhoto(file);
  const area = await askForArea(jpegDataUri(photo));
  return area && jpegDataUri(cutSquare(photo, area, side)).replace('data:image/jpeg;base64,', '');
}
