import { registerServiceWorker } from './registerServiceWorker.ts';

export function enableOfflineStart(): void {
  // Metro's bundle isn't cacheable, and a page without TLS has no service workers.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Private browsing may refuse it.
  registerServiceWorker().catch(() => undefined);
}
