import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { AppState } from 'react-native';
import { setAudioMode } from './setAudioMode.ts';

export interface Microphone {
  /** Stops the recorder, releases the microphone and returns the audio. */
  finishRecording: () => Promise<Uint8Array>;
}

/** Reports whether access is denied, now and after each possible change. It never prompts. */
export function subscribeToMicrophoneDenial(
  listener: (isDenied: boolean) => void,
): () => void {
  const checkPermission = (): void =>
    void getRecordingPermissionsAsync().then(({ granted, canAskAgain }) => {
      // Android's status is also "denied" once an "Only this time" grant has expired.
      if (granted || !canAskAgain) listener(!granted);
    });
  checkPermission();
  const subscription = AppState.addEventListener('change', checkPermission);
  return () => subscription.remove();
}

/** Moves a finished recording into memory, so that no unencrypted copy stays. */
async function takeRecordingBytes(uri: string | null): Promise<Uint8Array> {
  if (!uri) throw new Error('recorder.uri is null after stop');
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    if (file.exists) file.delete();
  }
}

/** A call in progress can refuse the change, which must not cost the recording. */
function restorePlaybackMode(): void {
  setAudioMode('playback').catch(() => undefined);
}

/** Prepares `recorder`, and prompts if needed. Returns null if access is denied. */
export async function openMicrophone(
  recorder: AudioRecorder,
): Promise<Microphone | null> {
  const { granted } = await requestRecordingPermissionsAsync();
  if (!granted) return null;
  try {
    await setAudioMode('recording');
    // After a failed start, such as during a call, Android refuses to prepare the recorder again.
    if (recorder.getStatus().canRecord) await recorder.stop();
    await recorder.prepareToRecordAsync();
  } catch (error) {
    restorePlaybackMode();
    throw error;
  }
  return {
    async finishRecording() {
      await recorder.stop();
      restorePlaybackMode();
      return takeRecordingBytes(recorder.uri);
    },
  };
}
