import { round } from 'es-toolkit';
import { captureRef } from 'react-native-view-shot';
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

/**
 * view-shot copies the whole page around an element, and draws at that page's pixel ratio. So it
 * is given a page with only the card on it and a ratio of 1: the capture then takes the same time
 * in any size of app, and gives the same image on any screen.
 */
export async function captureCard(
  card: HTMLElement,
  pixels: { width: number; height: number },
): Promise<Blob> {
  const copy = card.cloneNode(true);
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

/** Captures a dot, which loads the drawing library and the fonts. */
export async function warmUp(): Promise<void> {
  const dot = Object.assign(document.createElement('div'), { textContent: '.' });
  await captureCard(dot, { width: 1, height: 1 });
}
