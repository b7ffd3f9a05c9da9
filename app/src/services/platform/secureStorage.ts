import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';
import { getStorageKeySuffix } from './serverUrl';

const OPTIONS = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

const buildKey = (name: string): string => name + getStorageKeySuffix();

/** The current server's items. */
export const secureStorage: StateStorage = {
  getItem: (key) => SecureStore.getItemAsync(buildKey(key), OPTIONS),
  setItem: (key, value) =>
    SecureStore.setItemAsync(buildKey(key), value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(buildKey(key), OPTIONS),
};

// A phone app has one window.

export const windowStorage = secureStorage;

export function subscribeToOtherWindows(
  _key: string,
  _listener: () => void,
): void {}
