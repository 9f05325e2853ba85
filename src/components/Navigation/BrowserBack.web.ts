import { pull } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import type { BrowserBackProps } from './BrowserBack';

const EXTRA_ENTRY = 'ambledoro';
const layers: (() => void)[] = [];

function keepExtraEntry(): void {
  if (layers.length > 0 && history.state !== EXTRA_ENTRY) history.pushState(EXTRA_ENTRY, '');
}

window.addEventListener('popstate', () => {
  if (history.state === EXTRA_ENTRY) return;
  const closeTop = layers.at(-1);
  if (closeTop) closeTop();
  else history.back();
});

/**
 * While it is mounted, Back closes the top screen or overlay and stays in the app. One history
 * entry serves them all, so that Forward cannot reopen a session that is over.
 */
export function BrowserBack({ onBack }: BrowserBackProps): null {
  const close = useEffectEvent(onBack);
  useEffect(() => {
    const layer = (): void => close();
    layers.push(layer);
    keepExtraEntry();
    return () => {
      pull(layers, [layer]);
      keepExtraEntry();
    };
  }, []);
  return null;
}
