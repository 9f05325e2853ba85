import { delay } from 'es-toolkit';
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { endLaunch } from '../../async/launchIsOver';
import { loadAllTexts } from '../../locales/i18n';

const loaders: (() => Promise<unknown>)[] = [];

/**
 * A component whose code stays out of the launch. Unlike `lazy`, it draws at once when its code is
 * there, and React never holds it back behind a fallback.
 */
export function deferred<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  Meanwhile?: ComponentType<NoInfer<Props>>,
): ComponentType<Props> {
  let Loaded: ComponentType<Props> | undefined;
  const fetchCode = async (): Promise<unknown> =>
    (Loaded ??= (await Promise.all([load(), loadAllTexts()]))[0]);
  loaders.push(fetchCode);

  return function Deferred(props: Props): ReactElement | null {
    const [isLoaded, setLoaded] = useState(Loaded !== undefined);
    const [failure, setFailure] = useState<unknown>();
    useEffect(() => {
      if (isLoaded) return;
      fetchCode().then(() => setLoaded(true), setFailure);
    }, [isLoaded]);
    const Shown = Loaded ?? Meanwhile;
    if (!Shown && failure) throw failure;
    return Shown ? <Shown {...props} /> : null;
  };
}

/** Fetches the rest of the app, one part at a time. A part that fails is tried again when shown. */
export async function preloadDeferred(): Promise<void> {
  endLaunch();
  for (const fetchCode of loaders) {
    await fetchCode().catch(() => undefined);
    // Lets a tap through between parts.
    await delay(0);
  }
}
