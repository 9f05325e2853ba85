import type { Locator } from '@playwright/test';
import sharp from 'sharp';

const rgbOf = (image: Buffer, part?) =>
  (part ? sharp(image).extract(part) : sharp(image)).removeAlpha().raw().toBuffer();

/** The share of a part's pixels in which two images differ by more than `by`, in any channel. */
export async function shareThatDiffers(first: Buffer, second: Buffer, by: number, part) {
  const [a, b] = await Promise.all([rgbOf(first, part), rgbOf(second, part)]);
  const differs = at => Math.abs(a[at] - b[at]) > by;
  let count = 0;
  for (let at = 0; at < a.length; at += 3)
    count += Number(differs(at) || differs(at + 1) || differs(at + 2));
  return count / (a.length / 3);
}

/** The share of an image's pixels, or of a part's, that pass a test. */
export async function shareOfPixels(png: Buffer, passes: (rgb: number[]) => boolean, part?) {
  const data = await rgbOf(png, part);
  let count = 0;
  for (let at = 0; at < data.length; at += 3)
    count += Number(passes([data[at], data[at + 1], data[at + 2]]));
  return count / (data.length / 3);
}

export const isColoured = rgb => Math.max(...rgb) - Math.min(...rgb) > 60;

/** Takes what is on the screen there, without waiting for it to hold still. */
export const snapshot = async (element: Locator) =>
  element.page().screenshot({ clip: await element.boundingBox() });

export async function changesOverTime(element: Locator) {
  const first = await snapshot(element);
  for (let frame = 0; frame < 3; frame++) {
    await element.page().waitForTimeout(170);
    if (!first.equals(await snapshot(element))) return true;
  }
  return false;
}
