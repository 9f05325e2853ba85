/// <reference types="vite-plugin-pwa/vanillajs" />
import { noop } from 'es-toolkit';
import { registerSW } from 'virtual:pwa-register';
import { HOUR_MS } from '../src/rules/time/calendar';
import type { AppStore } from '../src/store/createAppStore';

/** A browser looks for a new version only as a page loads, and starts it once every tab is closed. */
export function offerUpdates({ state, actions }: AppStore): void {
  let registration: ServiceWorkerRegistration | undefined;

  async function reloadOnceSaved(): Promise<void> {
    if (await actions.retrySave()) location.reload();
  }

  async function installUpdate(): Promise<void> {
    if (!registration?.waiting) return reloadOnceSaved();
    if (!(await actions.retrySave())) return;
    navigator.serviceWorker.addEventListener('controllerchange', reloadOnceSaved, { once: true });
    await startWaitingWorker();
  }

  const startWaitingWorker = registerSW({
    onNeedRefresh: () => state.setState({ installUpdate }),
    // The plugin would reload a tab with unsaved changes too, and none on its first visit.
    onNeedReload: noop,
    onRegisteredSW(_, registered) {
      registration = registered;
      // It fails while offline.
      setInterval(() => registered?.update().catch(noop), HOUR_MS);
    },
  });
}
