import { delay, partition } from 'es-toolkit';
import type { CardImage, Pixels } from '../../src/services/CardSharer';
import { darkTheme } from '../../src/theme';
import { encodeCard, type Encoding, PNG } from '../common/cardEncoding';
import type { CardSnapshot, PlacedPhoto } from './cardSnapshot';
import { pageStyles } from './pageStyles';

/** Safari may start on an SVG image's fonts only once it is drawn, and never says when they are in. */
const SAFARI_FONTS_MS = 150;

export interface Capture {
  file: File;
  /** Whatever its size. */
  png(): Promise<File>;
}

type Layer = Omit<PlacedPhoto, 'address'> & { image: HTMLImageElement };

async function decoded({ address, ...place }: PlacedPhoto): Promise<Layer> {
  const image = Object.assign(new Image(), { src: address });
  await image.decode();
  return { image, ...place };
}

/** HTML inside an SVG image, so that the browser itself shapes the text, as in the preview. */
async function asPicture(markup: string, { width, height }: Pixels): Promise<PlacedPhoto> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <style><![CDATA[${await pageStyles()} html, html > * { background: none !important }]]></style>
    <foreignObject width="100%" height="100%">
      <html xmlns="http://www.w3.org/1999/xhtml">${markup}</html>
    </foreignObject>
  </svg>`;
  // From a blob's address, the image would taint the canvas.
  const address = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  return { address, box: new DOMRect(0, 0, width, height), radius: 0 };
}

/** Each image covers its box. */
function paint(canvas: HTMLCanvasElement, layers: Layer[]): void {
  const context = canvas.getContext('2d', { alpha: false });
  if (!context) throw new Error('The browser has no memory left for a canvas');
  context.fillStyle = darkTheme.background;
  context.fillRect(0, 0, canvas.width, canvas.height);
  for (const { image, box, radius } of layers) {
    const scale = Math.max(box.width / image.width, box.height / image.height);
    const [width, height] = [image.width * scale, image.height * scale];
    const [left, top] = [box.x + (box.width - width) / 2, box.y + (box.height - height) / 2];
    context.save();
    context.beginPath();
    context.roundRect(box.x, box.y, box.width, box.height, radius);
    context.clip();
    context.drawImage(image, left, top, width, height);
    context.restore();
  }
}

export async function captureCard(
  { markup, photos }: CardSnapshot,
  { pixels, name, hasPhoto }: Omit<CardImage, 'view'>,
): Promise<Capture> {
  // WebKit leaves the photos inside an SVG image blank, so they are layers of their own.
  const [backdrops, insets] = partition(photos, photo => photo.box.width === pixels.width);
  const pictures = [...backdrops, await asPicture(markup, pixels), ...insets];
  const layers = await Promise.all(pictures.map(decoded));
  const canvas = Object.assign(document.createElement('canvas'), pixels);
  paint(canvas, layers);
  if (navigator.vendor.startsWith('Apple')) {
    await delay(SAFARI_FONTS_MS);
    paint(canvas, layers);
  }

  async function encode({ type, extension, quality }: Encoding): Promise<File> {
    const blob = await new Promise<Blob | null>(done => canvas.toBlob(done, type, quality));
    if (!blob) throw new Error('The card could not be encoded');
    return new File([blob], `${name}.${extension}`, { type });
  }
  const file = await encodeCard(hasPhoto, encode);
  return { file, png: async () => (file.type === PNG.type ? file : encode(PNG)) };
}
