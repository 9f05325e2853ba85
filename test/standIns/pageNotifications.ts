/** Gives jsdom a `Notification`, and returns the list of those that it shows. */
export function installNotifications(permission: NotificationPermission) {
  const shown: PageNotification[] = [];

  class PageNotification {
    static permission = permission;
    static requestPermission = async () => (PageNotification.permission = 'granted' as const);

    title: string;
    at = Date.now();
    isClosed = false;

    constructor(title: string) {
      this.title = title;
      shown.push(this);
    }

    close() {
      this.isClosed = true;
    }
  }

  Object.assign(globalThis, { Notification: PageNotification });
  return shown;
}
