import type { AudioRecorder } from 'expo-audio';

/** expo-audio's getRecordingPermissionsAsync would prompt in a browser. */
export function subscribeToMicrophoneDenial(
  listener: (isDenied: boolean) => void,
): () => void {
  const controller = new AbortController();
  navigator.permissions.query({ name: 'microphone' }).then(
    (permission) => {
      const reportState = (): void => listener(permission.state === 'denied');
      permission.addEventListener('change', reportState, {
        signal: controller.signal,
      });
      reportState();
    },
    // Firefox before 132 doesn't know the name. A denial then shows when recording starts.
    () => undefined,
  );
  return () => controller.abort();
}

/** requestRecordingPermissionsAsync would report a missing microphone as a denial. */
export async function prepareMicrophone(
  recorder: AudioRecorder,
): Promise<boolean> {
  try {
    await recorder.prepareToRecordAsync();
    return true;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError')
      return false;
    throw error;
  }
}

export async function takeRecordingBytes(uri: string): Promise<Uint8Array> {
  try {
    return new Uint8Array(await (await fetch(uri)).arrayBuffer());
  } finally {
    URL.revokeObjectURL(uri);
  }
}
