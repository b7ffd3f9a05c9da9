import AsyncStorage from '@react-native-async-storage/async-storage';
import { base64urlnopad } from '@scure/base';
import { z } from 'zod';
import { create } from 'zustand';
import { createServerAddressSchema } from '../serverSetting/serverAddress.ts';
import { createStoredRecord } from '../session/createStoredRecord.ts';

const settingSchema = z.object({
  /** The user's choice, which overrides the build's address. */
  chosenUrl: z.string().nullable(),
  /** The build's address at the first start. Its storage keys have no suffix. */
  originalUrl: z.string().nullable(),
});

const settingRecord = createStoredRecord(
  AsyncStorage,
  'sagitta.server',
  settingSchema,
);

const useServerStore = create<{
  url: string | null;
  originalUrl: string | null;
}>()(() => ({ url: null, originalUrl: null }));

export const canChangeServer: boolean = true;

function getBuildUrl(): string | null {
  const schema = createServerAddressSchema(__DEV__);
  return schema.safeParse(process.env.EXPO_PUBLIC_SERVER_URL).data ?? null;
}

/** Has to finish before any session or draft is read. */
export async function restoreServerUrl(): Promise<void> {
  const buildUrl = getBuildUrl();
  const stored = await settingRecord.readRecord();
  const setting = stored ?? { chosenUrl: null, originalUrl: buildUrl };
  if (!stored) await settingRecord.writeRecord(setting);
  useServerStore.setState({
    url: setting.chosenUrl ?? buildUrl,
    originalUrl: setting.originalUrl,
  });
}

/** The caller ends the session first. */
export async function saveServerUrl(url: string): Promise<void> {
  useServerStore.setState({ url });
  await settingRecord.writeRecord({
    chosenUrl: url === getBuildUrl() ? null : url,
    originalUrl: useServerStore.getState().originalUrl,
  });
}

export function getServerUrl(): string {
  const { url } = useServerStore.getState();
  if (!url) throw new Error('the server URL is not set');
  return url;
}

/** Null until the user has named a server, if the build names none. */
export function useServerUrl(): string | null {
  return useServerStore(({ url }) => url);
}

/** Calls `listener` as soon as there is an address, and after each change. */
export function observeServerUrl(listener: (url: string) => void): void {
  const currentUrl = useServerStore.getState().url;
  if (currentUrl) listener(currentUrl);
  useServerStore.subscribe(({ url }, previous) => {
    if (url && url !== previous.url) listener(url);
  });
}

/**
 * Separates each server's stored session and drafts. User ids can't, because
 * a server restored from another's backup has the same ids and keys.
 */
export function getStorageKeySuffix(): string {
  const { url, originalUrl } = useServerStore.getState();
  if (url !== null && url === originalUrl) return '';
  return `_${base64urlnopad.encode(new TextEncoder().encode(url ?? ''))}`;
}
