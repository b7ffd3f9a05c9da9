import type { DeviceCredentials, PromptTexts } from './deviceUnlock.ts';

// A browser has no secure storage for a secret, so it unlocks by password only.

export function getPhoneDescription(): { name: string } | undefined {
  return undefined;
}

export async function saveDeviceCredentials(
  _credentials: DeviceCredentials,
): Promise<void> {}

export async function removeDeviceCredentials(): Promise<void> {}

export function isDeviceUnlockAvailable(): Promise<boolean> {
  return Promise.resolve(false);
}

export function requestDeviceCredentials(
  _texts: PromptTexts,
): Promise<DeviceCredentials | null> {
  return Promise.resolve(null);
}
