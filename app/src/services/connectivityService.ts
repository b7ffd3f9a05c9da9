import NetInfo from '@react-native-community/netinfo';
import { systemRoutes } from '@sagitta/core/system/routes.ts';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { observeServerUrl } from './platform/serverUrl';

observeServerUrl((serverUrl) => {
  // By default NetInfo probes a Google address, and trusts Android's own probe,
  // which fails on a hospital network without internet access.
  NetInfo.configure({
    reachabilityUrl: serverUrl + systemRoutes.getHealth.path,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });
  // Configuring removes NetInfo's listeners.
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      setOnline(isConnected !== false && isInternetReachable !== false);
    }),
  );
});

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

export function recheckConnectivity(): void {
  void NetInfo.refresh();
}
