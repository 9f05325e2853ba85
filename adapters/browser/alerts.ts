import { clamp, noop, once } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import chimeUrl from '../../assets/sounds/chime.wav';
import { endAlertText, tabTitleText } from '../../src/format/notificationText';
import { i18n } from '../../src/locales/i18n';
import type { SessionAlert, SessionAlerts } from '../../src/services/SessionAlerts';
import { createNotifier } from './notifier';
import { startTicker } from './ticker';

const notifier = createNotifier('session-end');
const loadChime = once(() => new Audio(chimeUrl));
let current: SessionAlert | null = null;
let stopTicker = noop;

function showInTitle(alert: SessionAlert | null): void {
  stopTicker();
  current = alert;
  document.title = alert ? tabTitleText(alert) : i18n.t('common.appName');
  if (!alert || alert.endsAt === null) return;

  const shownAt = Date.now();
  const leftMs = alert.endsAt - shownAt;
  stopTicker = startTicker(() => {
    const activeMs = alert.activeMs + clamp(Date.now() - shownAt, 0, leftMs);
    const title = tabTitleText({ ...alert, activeMs });
    if (document.title !== title) document.title = title;
  });
}

export const alerts: SessionAlerts = {
  soundIsBlocked: createStore(() => false),
  async show(alert) {
    showInTitle(alert);
    // Browsers put off loading sound in a hidden tab, so it is fetched while the user is here.
    loadChime();
    await notifier.dismiss();
  },

  async clear() {
    showInTitle(null);
    await notifier.dismiss();
  },

  async ring() {
    const finished = current;
    showInTitle(null);
    // Autoplay is refused on a page that was reloaded and not touched since.
    loadChime().play().catch(noop);
    if (finished && !document.hasFocus()) await notifier.show(endAlertText(finished));
  },
};
