import { round } from 'es-toolkit';
import { captureRef } from 'react-native-view-shot';
import type { Pixels } from '../../src/services/CardSharer';
import { pageStyles } from './pageStyles';

async function openPageOfRatioOne(frame: HTMLIFrameElement): Promise<Document> {
  frame.srcdoc = '<!doctype html>';
  frame.style.cssText = 'position: fixed; top: 0; visibility: hidden; border: 0.01px solid';
  await new Promise(resolve => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  // Layout snaps to the screen's pixels unless the zoom undoes their density. The thinnest border,
  // one such pixel wide, tells the density even under device emulation; devicePixelRatio does not.
  const density = round(1 / parseFloat(getComputedStyle(frame).borderTopWidth), 4);
  frame.style.zoom = String(1 / density);
  return Object.assign(frame.contentWindow as Window, { devicePixelRatio: 1 }).document;
}

/** view-shot copies every style of every shape in an SVG, which is slow. */
function flattenArtwork(copy: HTMLElement): void {
  for (const svg of copy.querySelectorAll('svg')) {
    const image = new Image(svg.width.baseVal.value, svg.height.baseVal.value);
    image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
    svg.replaceWith(image);
  }
}

/**
 * view-shot copies the whole page around an element, and draws at that page's pixel ratio. So it
 * is given a page with only a copy of the card on it and a ratio of 1: the capture then takes the
 * same time in any size of app, and gives the same image on any screen.
 */
export async function captureCard(copy: HTMLElement, pixels: Pixels): Promise<Blob> {
  flattenArtwork(copy);
  const frame = document.createElement('iframe');
  try {
    const [page, css] = await Promise.all([openPageOfRatioOne(frame), pageStyles()]);
    page.head.appendChild(page.createElement('style')).textContent = css;
    page.body.append(copy);
    const dataUri = await captureRef(copy, { ...pixels, format: 'png', result: 'data-uri' });
    return await (await fetch(dataUri)).blob();
  } finally {
    frame.remove();
  }
}
