import {
  getRecordingPermissionsAsync,
  PermissionStatus,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { AppState } from 'react-native';

/** Reports whether access is denied, now and after each possible change. It never prompts. */
export function subscribeToMicrophoneDenial(
  listener: (isDenied: boolean) => void,
): () => void {
  const checkPermission = (): void =>
    void getRecordingPermissionsAsync().then(({ status }) =>
      listener(status === PermissionStatus.DENIED),
    );
  checkPermission();
  const subscription = AppState.addEventListener('change', checkPermission);
  return () => subscription.remove();
}

/** Prompts if needed. Returns false if access is denied. */
export async function prepareMicrophone(
  recorder: AudioRecorder,
): Promise<boolean> {
  const { granted } = await requestRecordingPermissionsAsync();
  if (!granted) return false;
  // After a failed start, such as during a call, Android refuses to prepare the recorder again.
  if (recorder.getStatus().canRecord) await recorder.stop();
  await recorder.prepareToRecordAsync();
  return true;
}

/** Moves a finished recording into memory, so that no unencrypted copy stays. */
export async function takeRecordingBytes(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    if (file.exists) file.delete();
  }
}
