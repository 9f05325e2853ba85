import type { Area } from 'react-easy-crop';
import { lightTheme } from '../../../src/theme';

/** Sharp at full zoom, yet light enough to drag. */
const LONGEST_SIDE = 2048;
const JPEG_QUALITY = 0.9;

export function drawArea(
  source: CanvasImageSource,
  area: Area,
  width: number,
  height: number,
): HTMLCanvasElement {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no memory left for a canvas');
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = lightTheme.background;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, area.x, area.y, area.width, area.height, 0, 0, width, height);
  return canvas;
}

/** The photo, upright by its EXIF tag and scaled down. Rejects when the file is no image. */
export async function decodePhoto(file: Blob): Promise<HTMLCanvasElement> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = bitmap;
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  try {
    const whole = { x: 0, y: 0, width, height };
    return drawArea(bitmap, whole, Math.ceil(width * scale), Math.ceil(height * scale));
  } finally {
    bitmap.close();
  }
}

export const jpegDataUri = (canvas: HTMLCanvasElement): string =>
  canvas.toDataURL('image/jpeg', JPEG_QUALITY);
