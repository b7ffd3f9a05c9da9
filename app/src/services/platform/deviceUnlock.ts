import Constants from 'expo-constants';
import * as LocalAuthentication from 'expo-local-authentication';
import { z } from 'zod';
import { createStoredRecord } from '../session/createStoredRecord.ts';
import { secureStorage } from './secureStorage';

const credentialsSchema = z.object({
  unlockSecret: z.string(),
  /** For unlocking without a connection. */
  storageKey: z.string(),
  /** On the phone's clock, in ms since the epoch. */
  signInTime: z.number(),
});
export type DeviceCredentials = z.infer<typeof credentialsSchema>;

export interface PromptTexts {
  promptMessage: string;
  cancelLabel: string;
}

const credentialsRecord = createStoredRecord(
  secureStorage,
  'sagitta.deviceCredentials',
  credentialsSchema,
);

/** What the server needs to issue an unlock secret. */
export function getPhoneDescription(): { name: string } | undefined {
  return { name: (Constants.deviceName ?? '').slice(0, 100) };
}

export async function saveDeviceCredentials(
  credentials: DeviceCredentials,
): Promise<void> {
  await credentialsRecord.writeRecord(credentials);
}

export async function removeDeviceCredentials(): Promise<void> {
  await credentialsRecord.writeRecord(null);
}

/** Whether the phone has credentials, and a passcode or biometrics to guard them. */
export async function isDeviceUnlockAvailable(): Promise<boolean> {
  const level = await LocalAuthentication.getEnrolledLevelAsync();
  return (
    level !== LocalAuthentication.SecurityLevel.NONE &&
    (await credentialsRecord.readRecord()) !== null
  );
}

/** Returns null unless the phone's owner passes local authentication. */
export async function requestDeviceCredentials(
  texts: PromptTexts,
): Promise<DeviceCredentials | null> {
  const { success } = await LocalAuthentication.authenticateAsync(texts);
  return success ? credentialsRecord.readRecord() : null;
}
