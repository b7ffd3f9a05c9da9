import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { probeServer } from './api/probeServer.ts';
import { observeServerUrl } from './platform/serverUrl';

const OFFLINE_PROBE_INTERVAL_MS = 5000;

let latestProbe: Promise<boolean> | undefined;
let probeTimer: ReturnType<typeof setTimeout> | undefined;

/** Keeps the current state until the probe ends, and repeats the probe while it fails. */
export function recheckConnectivity(): void {
  clearTimeout(probeTimer);
  // Readiness ignores the file store, without which the worklist and reports still work.
  const probe = (latestProbe = probeServer('getReadiness'));
  void probe.then((isReachable) => {
    if (probe !== latestProbe) return;
    if (!isReachable)
      probeTimer = setTimeout(recheckConnectivity, OFFLINE_PROBE_INTERVAL_MS);
    onlineManager.setOnline(isReachable);
  });
}

// NetInfo only signals changes. Its `isInternetReachable` resets during each probe, and on
// Android is the system's result, which is false on a network without internet access.
NetInfo.configure({ reachabilityShouldRun: () => false });
observeServerUrl(() =>
  // A new listener is called at once.
  onlineManager.setEventListener(() =>
    NetInfo.addEventListener(recheckConnectivity),
  ),
);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => {
    setFocused(state === 'active');
  });
  return () => subscription.remove();
});

function subscribeToOnlineState(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}

/** Whether the server is reachable. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () =>
    onlineManager.isOnline(),
  );
}
