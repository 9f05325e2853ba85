import sharp from 'sharp';
import { scenery } from '../src/art/landscape/scenery';
import { stageOf } from '../src/art/landscape/stage';
import { ROUTES } from '../src/rules/journey/routes';
import { drawingMarkup } from './icons/svg';

const linear = byte => (byte <= 10 ? byte / 255 / 12.92 : ((byte / 255 + 0.055) / 1.055) ** 2.4);

/** The WCAG contrast of white on the brightest pixel in a band of the drawn landscape. */
async function leastContrast(route, [width, height, textDepth], band) {
  const layers = scenery(route, stageOf(width, height, textDepth)).map(
    ({ drawing, transform = '' }) => `<g transform="${transform}">${drawingMarkup(drawing)}</g>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${layers.join('')}</svg>`;
  const rgb = await sharp(Buffer.from(svg))
    .extract({ left: 0, width, ...band })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer();
  let brightest = 0;
  for (let at = 0; at < rgb.length; at += 3) {
    const luminance =
      0.2126 * linear(rgb[at]) + 0.7152 * linear(rgb[at + 1]) + 0.0722 * linear(rgb[at + 2]);
    if (luminance > brightest) brightest = luminance;
  }
  return 1.05 / (brightest + 0.05);
}

describe.each(ROUTES.map(route => route.id))('on %s, white keeps 4.5:1', route => {
  test.each([
    ['the Timer', [354, 212, 64]],
    ['a small Timer', [284, 130, 56]],
    ['a small Timer with large text', [284, 130, 110]],
    ['a wide strip', [760, 130, 56]],
    ['the Summary', [390, 300, 140]],
    ['a square card', [360, 360, 220]],
    ['a story', [360, 640, 416]],
  ])('in the sky of %s', async (_name, frame) => {
    expect(await leastContrast(route, frame, { top: 0, height: frame[2] })).toBeGreaterThan(4.5);
  });

  test('along the bottom of a thumbnail', async () => {
    expect(await leastContrast(route, [170, 100, 0], { top: 82, height: 18 })).toBeGreaterThan(4.5);
  });
});
