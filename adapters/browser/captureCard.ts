import type { CardImage, Pixels } from '../../src/services/CardSharer';
import { encodeCard, type Encoding, PNG } from '../common/cardEncoding';
import { pageStyles } from './pageStyles';

export interface Capture {
  file: File;
  /** Whatever its size. */
  png(): Promise<File>;
}

/** As HTML inside an SVG image, so that the browser itself shapes the text, as in the preview. */
async function draw(markup: string, { width, height }: Pixels): Promise<HTMLCanvasElement> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <style><![CDATA[${await pageStyles()}]]></style>
    <foreignObject width="100%" height="100%">
      <html xmlns="http://www.w3.org/1999/xhtml">${markup}</html>
    </foreignObject>
  </svg>`;
  const image = new Image();
  // From a blob's address, the image would taint the canvas.
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { alpha: false });
  if (!context) throw new Error('The browser has no memory left for a canvas');
  context.drawImage(image, 0, 0);
  return canvas;
}

export async function captureCard(
  markup: string,
  { pixels, name, hasPhoto }: Omit<CardImage, 'view'>,
): Promise<Capture> {
  const canvas = await draw(markup, pixels);
  async function encode({ type, extension, quality }: Encoding): Promise<File> {
    const blob = await new Promise<Blob | null>(done => canvas.toBlob(done, type, quality));
    if (!blob) throw new Error('The card could not be encoded');
    return new File([blob], `${name}.${extension}`, { type });
  }
  const file = await encodeCard(hasPhoto, encode);
  return { file, png: async () => (file.type === PNG.type ? file : encode(PNG)) };
}
