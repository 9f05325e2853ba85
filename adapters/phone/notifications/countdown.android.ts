import { noop } from 'es-toolkit';
import { hasActivityPermission } from '../steps/activityPermission';
import { holdCounter, releaseCounter } from '../steps/stepCounter';
import { COUNTDOWN_ID, countdownNotification } from './countdownNotification';
import type { LiveCountdown } from './LiveCountdown';
import { notifee } from './notifee';
import { postNow } from './posting';

/** The foreground service's task lasts until this settles. */
let untilHidden: Promise<void> | undefined;
let endServiceTask = noop;

/**
 * The countdown doubles as the foreground service that keeps steps counting. It runs on through
 * pauses and breaks, since Android may refuse to start it again with the phone locked.
 */
export const countdown: LiveCountdown = {
  register() {
    notifee.registerForegroundService(async () => untilHidden);
    // Version 1.0.0's channel would stay in system settings, as a switch that does nothing.
    void notifee.deleteChannel('sessionEnd');
  },

  async show(status) {
    untilHidden ??= new Promise(resolve => (endServiceTask = resolve));
    holdCounter();
    const post = (asForegroundService: boolean): Promise<void> =>
      postNow('countdown', countdownNotification(status, { asForegroundService }));
    // A health service started without this permission crashes the app. With it, Android 12 and
    // later may still refuse a start from the background.
    await ((await hasActivityPermission()) ? post(true).catch(() => post(false)) : post(false));
  },

  async hide() {
    endServiceTask();
    untilHidden = undefined;
    releaseCounter();
    await notifee.stopForegroundService();
    await notifee.cancelDisplayedNotification(COUNTDOWN_ID);
  },
};
