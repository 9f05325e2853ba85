import type { NotificationText } from '../../src/format/notificationText';
import type { NotificationPermission } from '../../src/services/ReminderScheduler';

interface Notifier {
  /** Takes the place of this notifier's last notification. Does nothing without permission. */
  show(text: NotificationText): Promise<void>;
  dismiss(): Promise<void>;
}

/** A tab in iOS Safari has no `Notification` at all, which counts as a refusal. */
export function notificationPermission(): NotificationPermission {
  if (typeof Notification === 'undefined') return 'denied';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

function showFromPage(title: string, options: NotificationOptions): Notification {
  const notification = new Notification(title, options);
  notification.onclick = () => {
    window.focus();
    notification.close();
  };
  return notification;
}

async function showFromWorker(
  title: string,
  options: NotificationOptions,
): Promise<Notification | undefined> {
  // Not `ready`, which never settles where no worker is registered, as on the dev server.
  const registration = await navigator.serviceWorker?.getRegistration();
  if (!registration?.active) return undefined;
  await registration.showNotification(title, options);
  return (await registration.getNotifications({ tag: options.tag }))[0];
}

export function createNotifier(tag: string): Notifier {
  let shown: Notification | Promise<Notification | undefined> | undefined;
  return {
    async show({ title, body }) {
      if (notificationPermission() !== 'granted') return;
      const options = { body, tag, renotify: true };
      try {
        shown = showFromPage(title, options);
      } catch {
        // Chrome on Android lets only a service worker notify.
        shown = showFromWorker(title, options).catch(() => undefined);
        await shown;
      }
    },
    dismiss: async () => (await shown)?.close(),
  };
}
