import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

const OPTIONS = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

export const secureStorage: StateStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

// A phone app has one window.

export const windowStorage = secureStorage;

export function subscribeToOtherWindows(
  _key: string,
  _listener: () => void,
): void {}
