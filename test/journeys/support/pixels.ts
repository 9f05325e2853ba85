import type { Locator } from '@playwright/test';
import sharp from 'sharp';

/** The share of an image's pixels, or of a part's, that pass a test. */
export async function shareOfPixels(png: Buffer, passes: (rgb: number[]) => boolean, part?) {
  const image = part ? sharp(png).extract(part) : sharp(png);
  const data = await image.removeAlpha().raw().toBuffer();
  let count = 0;
  for (let at = 0; at < data.length; at += 3)
    count += Number(passes([data[at], data[at + 1], data[at + 2]]));
  return count / (data.length / 3);
}

export const isColoured = rgb => Math.max(...rgb) - Math.min(...rgb) > 60;

export const isBright = rgb => Math.max(...rgb) > 110;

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
