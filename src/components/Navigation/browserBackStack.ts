import { pull } from 'es-toolkit';

/** One history entry serves every layer, so that Forward cannot reopen a session that is over. */
const EXTRA_ENTRY = 'ambledoro';
const layers: { close(): void }[] = [];

function keepExtraEntry(): void {
  if (layers.length > 0 && history.state !== EXTRA_ENTRY) history.pushState(EXTRA_ENTRY, '');
}

function onPopState(): void {
  if (history.state === EXTRA_ENTRY) return;
  const top = layers.at(-1);
  if (top) top.close();
  else history.back();
}

function onKeyDown(event: KeyboardEvent): void {
  const top = layers.at(-1);
  if (!top || event.key !== 'Escape' || event.isComposing) return;
  event.preventDefault();
  if (!event.repeat) top.close();
}

window.addEventListener('popstate', onPopState);
// A text input lets no key bubble.
window.addEventListener('keydown', onKeyDown, { capture: true });

/**
 * Adds a layer on top of the app. Back and Escape close the top layer alone, and stay in the app.
 * Call the result once the layer is gone, however it was closed.
 */
export function closeOnBack(close: () => void): () => void {
  const layer = { close };
  layers.push(layer);
  keepExtraEntry();
  return () => {
    pull(layers, [layer]);
    keepExtraEntry();
  };
}
