/** Each part of an exported card is held against the same part drawn here, with no browser. */
import { mapValues } from 'es-toolkit';
import assert from 'node:assert/strict';
import sharp from 'sharp';
import { shareThatDiffers } from '../journeys/support/pixels';

const WIDTH = 1080;
const PANGO_UNITS = 1024;

/** Runs in the page. */
function backdropMarkup(width, height) {
  const drawing = probe.find('card-backdrop').querySelector('svg').cloneNode(true);
  drawing.setAttribute('width', width);
  drawing.setAttribute('height', height);
  return new XMLSerializer().serializeToString(drawing);
}

/** Runs in the page. A line of the preview, in the image's pixels. */
function lineOf(id) {
  const [card, line] = ['share-card', id].map(probe.find);
  const [frame, box] = [card, line].map(element => element.getBoundingClientRect());
  const scale = card.offsetWidth / frame.width;
  const { fontFamily, fontSize, letterSpacing, fontVariantNumeric } = getComputedStyle(line);
  return {
    text: line.textContent,
    font: fontFamily,
    size: parseFloat(fontSize),
    spacing: parseFloat(letterSpacing) || 0,
    isTabular: fontVariantNumeric === 'tabular-nums',
    box: {
      left: scale * (box.x - frame.x),
      top: scale * (box.y - frame.y),
      width: scale * box.width,
      height: scale * box.height,
    },
  };
}

const inkOf = async (letters: sharp.Sharp) =>
  sharp(await letters.png().toBuffer())
    .trim({ background: 'black' })
    .toBuffer({ resolveWithObject: true });

function typeset({ text, font, size, spacing, isTabular }) {
  const style = `letter_spacing="${Math.round(spacing * PANGO_UNITS)}" font_features="tnum=${Number(isTabular)}"`;
  return sharp({
    text: {
      text: `<span ${style}>${text}</span>`,
      font: `${font.replace('-', ' ')} ${size}`,
      fontfile: `assets/fonts/${font}.ttf`,
    },
  });
}

export async function assertSize(image: Buffer, expectedHeight: number) {
  const { width, height } = await sharp(image).metadata();
  assert.deepEqual([width, height], [WIDTH, expectedHeight]);
  assert.ok(image.length < 1_000_000, `The card takes ${image.length} bytes`);
}

export async function assertLandscape(app, image: Buffer) {
  const { width, height } = await sharp(image).metadata();
  const drawing = Buffer.from(await app.call(backdropMarkup, width, height));
  const belowTheText = { left: 0, top: 0.75 * height, width, height: 0.15 * height };
  const wrong = await shareThatDiffers(image, drawing, 12, belowTheText);
  assert.ok(wrong < 0.03, `${wrong} of the landscape differs from its drawing`);
}

export async function assertInOurFont(app, image: Buffer, id: string) {
  const line = await app.call(lineOf, id);
  const found = await inkOf(sharp(image).extract(mapValues(line.box, Math.round)).threshold(170));
  const expected = await inkOf(typeset(line).threshold(128));
  const { width, height } = expected.info;
  // The blur forgives an edge that lies a pixel off.
  const overlaid = ink => sharp(ink.data).resize(width, height, { fit: 'fill' }).blur(2).toBuffer();
  const wrong = await shareThatDiffers(await overlaid(found), await overlaid(expected), 72);
  const stretch = Math.abs(found.info.width / width - 1);
  assert.ok(wrong < 0.08 && stretch < 0.02, `"${line.text}" is not in ${line.font}`);
}
