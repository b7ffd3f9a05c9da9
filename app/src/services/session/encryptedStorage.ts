import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { base64 } from '@scure/base';
import { getRandomValues } from 'expo-crypto';
import { useSessionStore, waitForSession } from '../../store/sessionStore.ts';
import { ApiError } from '../api/ApiError.ts';
import { getStorageKeySuffix } from '../platform/serverUrl';

// The cipher is synchronous, unlike WebCrypto, so a page that is closing can
// still save. An item is "<nonce>.<ciphertext>" in base64, bound to its path.

const NONCE_LENGTH = 24;

type StorageArea = 'drafts' | 'cache';

/** The signed-in user's items. While the session is locked, reads and writes wait for the key. */
export interface EncryptedStorage {
  /** Returns null if the item is missing or fails authentication. */
  readItem: (name: string) => Promise<string | null>;
  /** In an unlocked session, the write starts before this function returns. */
  writeItem: (name: string, text: string) => Promise<void>;
  removeItem: (name: string) => Promise<void>;
  listNames: (namePrefix?: string) => Promise<string[]>;
}

const textEncoder = new TextEncoder();

/** The latest text of each write that waits for the key, by path. */
const pendingTexts = new Map<string, string>();

function createCipher(
  key: string,
  nonce: Uint8Array,
  path: string,
): ReturnType<typeof xchacha20poly1305> {
  return xchacha20poly1305(base64.decode(key), nonce, textEncoder.encode(path));
}

function encryptText(key: string, path: string, text: string): string {
  const nonce = getRandomValues(new Uint8Array(NONCE_LENGTH));
  const ciphertext = createCipher(key, nonce, path).encrypt(
    textEncoder.encode(text),
  );
  return `${base64.encode(nonce)}.${base64.encode(ciphertext)}`;
}

function decryptText(key: string, path: string, item: string): string | null {
  const [nonce = '', ciphertext = ''] = item.split('.');
  try {
    const cipher = createCipher(key, base64.decode(nonce), path);
    return new TextDecoder().decode(cipher.decrypt(base64.decode(ciphertext)));
  } catch {
    return null;
  }
}

function getUserId(): string {
  const { profile } = useSessionStore.getState();
  if (!profile) throw new ApiError('unauthenticated');
  return profile.userId;
}

/** Rejects if the current user's session is replaced or signed out first. */
async function waitForKey(): Promise<string> {
  const userId = getUserId();
  for (;;) {
    const { storageKey, profile } = useSessionStore.getState();
    if (profile?.userId !== userId) throw new ApiError('unauthenticated');
    if (storageKey) return storageKey;
    await waitForSession(
      (session) =>
        session.storageKey !== null || session.profile?.userId !== userId,
    );
  }
}

async function listPaths(pathPrefix: string): Promise<string[]> {
  const paths = await AsyncStorage.getAllKeys();
  return paths.filter((path) => path.startsWith(pathPrefix));
}

async function writeAfterUnlock(path: string, text: string): Promise<void> {
  pendingTexts.set(path, text);
  const key = await waitForKey().catch((error: unknown) => {
    pendingTexts.delete(path);
    throw error;
  });
  // A later write or removal of the same path supersedes this one.
  if (pendingTexts.get(path) !== text) return;
  pendingTexts.delete(path);
  await AsyncStorage.setItem(path, encryptText(key, path, text));
}

function createEncryptedStorage(area: StorageArea): EncryptedStorage {
  const buildPath = (name: string): string =>
    `sagitta.${area}.${getUserId()}${getStorageKeySuffix()}.${name}`;
  return {
    async readItem(name) {
      const path = buildPath(name);
      const key = await waitForKey();
      const pendingText = pendingTexts.get(path);
      if (pendingText !== undefined) return pendingText;
      const item = await AsyncStorage.getItem(path);
      return item === null ? null : decryptText(key, path, item);
    },
    async writeItem(name, text) {
      const path = buildPath(name);
      const { storageKey } = useSessionStore.getState();
      if (!storageKey) return writeAfterUnlock(path, text);
      pendingTexts.delete(path);
      await AsyncStorage.setItem(path, encryptText(storageKey, path, text));
    },
    async removeItem(name) {
      const path = buildPath(name);
      pendingTexts.delete(path);
      await AsyncStorage.removeItem(path);
    },
    async listNames(namePrefix = '') {
      const nameOffset = buildPath('').length;
      const paths = await listPaths(buildPath(namePrefix));
      return paths.map((path) => path.slice(nameOffset));
    },
  };
}

/** Unsynced work. It stays as ciphertext after a sign-out, until its author returns. */
export const draftStorage = createEncryptedStorage('drafts');

/** Copies of the server's records. They are removed when the session ends. */
export const cacheStorage = createEncryptedStorage('cache');

export async function clearCacheStorage(): Promise<void> {
  const paths = await listPaths('sagitta.cache.');
  if (paths.length > 0) await AsyncStorage.multiRemove(paths);
}
