/** For browsers only. Resolves once the worker is active. */
export async function registerServiceWorker(): Promise<ServiceWorkerRegistration> {
  await navigator.serviceWorker.register('/app/serviceWorker.js');
  return navigator.serviceWorker.ready;
}
