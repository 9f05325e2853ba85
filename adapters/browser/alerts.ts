import { asyncNoop } from 'es-toolkit';
import { endAlertText, tabTitleText } from '../../src/format/notificationText';
import { i18n } from '../../src/locales/i18n';
import type { SessionAlerts } from '../../src/services/SessionAlerts';
import { soundOf } from '../common/endSounds';
import { createNotifier } from './notifier';
import { playSound, soundIsBlocked, unlockSounds } from './sounds';

const notifier = createNotifier('session-end');

/** A page can hand nothing to the system, so each end rings from the app's own tick. */
export const alerts: SessionAlerts = {
  async schedule(endings) {
    if (endings.length > 0) unlockSounds();
  },

  async ring(ending) {
    playSound(soundOf(ending));
    await (document.hasFocus() ? notifier.dismiss() : notifier.show(endAlertText(ending)));
  },

  dismiss: notifier.dismiss,
  show: asyncNoop,

  showClock(status, now) {
    document.title = status ? tabTitleText(status, now) : i18n.t('common.appName');
  },

  soundIsBlocked,
};
