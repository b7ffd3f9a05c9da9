// Shows Web Push messages and opens their case. It caches nothing and handles no request.
// A message is an AlertMessage of core/src/notifications/alertMessage.ts.

self.addEventListener('install', () => self.skipWaiting());

function showMessage({ title, body, isAlarm, target, path }) {
  return self.registration.showNotification(title, {
    body,
    icon: '/app/favicon.ico',
    tag: target.notificationId,
    renotify: true,
    requireInteraction: isAlarm,
    data: { target, path },
  });
}

async function openTarget({ target, path }) {
  // Windows are listed with the most recently focused first.
  const windows = await self.clients.matchAll({ includeUncontrolled: true });
  const appWindow = windows.find(({ url }) =>
    url.startsWith(self.registration.scope),
  );
  if (!appWindow) return self.clients.openWindow(path);
  appWindow.postMessage(target);
  return appWindow.focus();
}

self.addEventListener('push', (event) => {
  event.waitUntil(showMessage(event.data.json()));
});

// A window without push passes on what its socket received.
self.addEventListener('message', (event) => {
  event.waitUntil(showMessage(event.data));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openTarget(event.notification.data));
});
