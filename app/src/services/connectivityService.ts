import NetInfo from '@react-native-community/netinfo';
import { systemRoutes } from '@sagitta/core/system/routes.ts';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { REQUEST_TIMEOUT_MS } from './api/client.ts';
import { getServerUrl, observeServerUrl } from './platform/serverUrl';

const OFFLINE_PROBE_INTERVAL_MS = 5000;

let latestProbe: Promise<boolean> | undefined;
let probeTimer: ReturnType<typeof setTimeout> | undefined;

/** Readiness ignores the file store, without which the worklist and reports still work. */
async function probeServer(): Promise<boolean> {
  const route = systemRoutes.getReadiness;
  const response = await axios
    .get(getServerUrl() + route.path, { timeout: REQUEST_TIMEOUT_MS })
    .catch(() => null);
  // A captive portal answers 200 too.
  return route.response.safeParse(response?.data).success;
}

/** Keeps the current state until the probe ends, and repeats the probe while it fails. */
export function recheckConnectivity(): void {
  clearTimeout(probeTimer);
  const probe = (latestProbe = probeServer());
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
