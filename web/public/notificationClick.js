/* global self */
// Part of the service worker, through which Chrome on Android shows every notification.
self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(
    self.clients
      .matchAll({ type: 'window' })
      .then(([page]) => page?.focus() ?? self.clients.openWindow('./')),
  );
});
