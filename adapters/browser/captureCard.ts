import { captureRef } from 'react-native-view-shot';

/** react-native-web inserts its rules by script, so its style element has no text to copy. */
function copyOfPageStyles(): HTMLStyleElement {
  const style = document.createElement('style');
  style.textContent = [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules].map(rule => rule.cssText))
    .join('');
  return style;
}

function openEmptyPage(frame: HTMLIFrameElement): Promise<Window> {
  frame.srcdoc = '<!doctype html>';
  frame.style.cssText = 'position: fixed; top: 0; visibility: hidden';
  return new Promise(resolve => {
    frame.addEventListener('load', () => resolve(frame.contentWindow as Window));
    document.body.append(frame);
  });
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
  const frame = document.createElement('iframe');
  try {
    const page = await openEmptyPage(frame);
    Object.assign(page, { devicePixelRatio: 1 });
    page.document.head.append(copyOfPageStyles());
    const copy = page.document.body.appendChild(card.cloneNode(true));
    const dataUri = await captureRef(copy, { ...pixels, format: 'png', result: 'data-uri' });
    return await (await fetch(dataUri)).blob();
  } finally {
    frame.remove();
  }
}
