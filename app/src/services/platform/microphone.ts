import {
  getRecordingPermissionsAsync,
  PermissionStatus,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
} from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';

/** Where expo-audio records on Android and on iOS. */
const RECORDING_DIRECTORY_NAMES = ['Audio', 'ExpoAudio'];

// A process that was killed while recording leaves patient data there.
for (const name of RECORDING_DIRECTORY_NAMES) {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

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
  if (granted) await recorder.prepareToRecordAsync();
  return granted;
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
