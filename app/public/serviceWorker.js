// A scope has one service worker, so this one handles both offline start and notifications.

// Lets the web app reload while the server is unreachable. It stores only
// index.html; the bundles that it names are immutable, and stay in the HTTP cache.

const CACHE_NAME = 'sagitta-page';
const PAGE_URL = self.registration.scope;
const VIEWER_WINDOW_URL = `${PAGE_URL}images`;

async function storePage(response) {
  if (
    !response.ok ||
    !response.headers.get('Content-Type')?.startsWith('text/html')
  )
    return;
  const copy = response.clone();
  await (await caches.open(CACHE_NAME)).put(PAGE_URL, copy);
}

async function loadPage(event) {
  const response = await fetch(event.request).catch(() => Response.error());
  // A proxy answers 5xx for a server that is down.
  if (response.type === 'error' || response.status >= 500) {
    return (await caches.match(PAGE_URL, { ignoreVary: true })) ?? response;
  }
  event.waitUntil(storePage(response));
  return response;
}

self.addEventListener('install', (event) => {
  event.waitUntil(
    Promise.allSettled([
      fetch(PAGE_URL).then(storePage),
      // Where supported, API calls and frames then bypass the worker.
      event.addRoutes?.({
        condition: { not: { requestMode: 'navigate' } },
        source: 'network',
      }),
      self.skipWaiting(),
    ]),
  );
});

self.addEventListener('fetch', (event) => {
  if (event.request.mode === 'navigate') event.respondWith(loadPage(event));
});

/** Takes an AlertMessage of core/src/notifications/alertMessage.ts. */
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
  // The viewer window must keep showing the case whose report is open.
  const appWindow = windows.find(
    ({ url }) => url.startsWith(PAGE_URL) && !url.startsWith(VIEWER_WINDOW_URL),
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
