import { pushDestinationSchema } from '@sagitta/core/push/schemas.ts';
import { resetLocation } from './location';
import { registerServiceWorker } from './registerServiceWorker.ts';
import type { SystemNotifications } from './SystemNotifications.types.ts';

const isSupported = 'Notification' in window && 'serviceWorker' in navigator;

export const systemNotifications: SystemNotifications = {
  getPermission: () =>
    Promise.resolve(isSupported ? Notification.permission : 'unsupported'),

  requestPermission: () => Notification.requestPermission(),

  async subscribeToPush({ vapidPublicKey }) {
    if (vapidPublicKey === null) return null;
    const { pushManager } = await registerServiceWorker();
    const options = {
      userVisibleOnly: true,
      applicationServerKey: vapidPublicKey,
    };
    const subscription = await pushManager
      .subscribe(options)
      .catch(async (error: Error) => {
        if (error.name !== 'InvalidStateError') throw error;
        // The existing subscription was made with an earlier key.
        await (await pushManager.getSubscription())?.unsubscribe();
        return pushManager.subscribe(options);
      });
    return pushDestinationSchema.parse({
      platform: 'web',
      ...subscription.toJSON(),
    });
  },

  async unsubscribeFromPush() {
    if (!isSupported) return;
    const registration = await navigator.serviceWorker.getRegistration();
    if (!registration) return;
    await (await registration.pushManager.getSubscription())?.unsubscribe();
    for (const notification of await registration.getNotifications()) {
      notification.close();
    }
  },

  async showMessage(message) {
    (await registerServiceWorker()).active?.postMessage(message);
  },

  subscribeToTaps(listener) {
    // An e-mail's link and a new window carry the target in the address.
    const query = new URLSearchParams(window.location.search);
    if (query.has('notificationId')) {
      resetLocation();
      listener(Object.fromEntries(query));
    }
    if (!isSupported) return () => undefined;
    const handleMessage = ({ data }: MessageEvent): void => listener(data);
    navigator.serviceWorker.addEventListener('message', handleMessage);
    return () =>
      navigator.serviceWorker.removeEventListener('message', handleMessage);
  },
};
