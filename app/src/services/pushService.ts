import { pushRoutes } from '@sagitta/core/push/routes.ts';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAlertStore } from '../store/alertStore.ts';
import { useLanguage, usePreferencesStore } from '../store/preferencesStore.ts';
import { hasUserChanged, useSessionStore } from '../store/sessionStore.ts';
import { callApi } from './api/client.ts';
import { useIsOnline } from './connectivityService.ts';
import { systemNotifications } from './platform/systemNotifications';

let lastChange = Promise.resolve();

/** Runs changes in order. After a failure, the socket's alerts are shown locally instead. */
function enqueuePushChange(applyChange: () => Promise<void>): Promise<void> {
  lastChange = lastChange
    .then(applyChange)
    .catch(() => useAlertStore.setState({ isPushActive: false }));
  return lastChange;
}

async function registerDevice(): Promise<void> {
  const permission = await systemNotifications.getPermission();
  useAlertStore.setState({ permission });
  const { token, isLocked } = useSessionStore.getState();
  if (permission !== 'granted' || !token || isLocked) return;
  const destination = await systemNotifications.subscribeToPush(
    await callApi(pushRoutes.getPushSettings, {}),
  );
  if (destination) {
    const { language } = usePreferencesStore.getState();
    await callApi(pushRoutes.savePushSubscription, {
      body: { destination, language },
    });
  }
  useAlertStore.setState({ isPushActive: destination !== null });
}

// Also ends push after a sign-out that never reached the server.
useSessionStore.subscribe((session, previous) => {
  if (previous.token === null || !hasUserChanged(session, previous)) return;
  useAlertStore.setState({ isPushActive: false, requestedTarget: null });
  void enqueuePushChange(systemNotifications.unsubscribeFromPush);
});

export async function requestAlertPermission(): Promise<void> {
  await systemNotifications.requestPermission();
  await enqueuePushChange(registerDevice);
}

/** Registers again on each return to the app, because the permission or the device's token may have changed. */
export function usePushRegistration(): void {
  const { token, isLocked } = useSessionStore();
  const language = useLanguage();
  const isOnline = useIsOnline();
  useEffect(() => {
    void enqueuePushChange(registerDevice);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void enqueuePushChange(registerDevice);
    });
    return () => subscription.remove();
  }, [token, isLocked, language, isOnline]);
}
