import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

let lockCount = 0;

/** A device may refuse the lock, such as in battery saver mode. */
function acquireWakeLock(): () => void {
  const tag = `wakeLock-${lockCount++}`;
  const acquisition = activateKeepAwakeAsync(tag).catch(() => undefined);
  return () =>
    void acquisition
      .then(() => deactivateKeepAwake(tag))
      .catch(() => undefined);
}

/** Keeps the screen on until the returned function is called: a sleeping phone suspends the app. */
export function keepDeviceAwake(): () => void {
  let releaseLock = acquireWakeLock();
  // A browser ends the lock whenever its tab is hidden.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    releaseLock();
    releaseLock = acquireWakeLock();
  });
  return () => {
    subscription.remove();
    releaseLock();
  };
}
