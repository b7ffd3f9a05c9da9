import type { AudioRecorder } from 'expo-audio';
import type { Microphone } from './microphone.ts';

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

/** Returns null if access is denied. expo-audio's request reports a missing microphone as a denial too. */
async function requestTrack(): Promise<MediaStreamTrack | null> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    return stream.getAudioTracks()[0]!;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError')
      return null;
    throw error;
  }
}

async function stopRecorder(recorder: AudioRecorder): Promise<Uint8Array> {
  // stop() would wait forever for audio that the browser has already delivered.
  if (recorder.getStatus().fileSize)
    throw new Error('the browser ended the recording before recorder.stop');
  await recorder.stop();
  const uri = recorder.uri!;
  try {
    return new Uint8Array(await (await fetch(uri)).arrayBuffer());
  } finally {
    URL.revokeObjectURL(uri);
  }
}

/**
 * expo-audio keeps the audio only if its stop() precedes the browser's own, and doesn't
 * expose its track. A second track of the same microphone reports an unplugging in time.
 */
export async function openMicrophone(
  recorder: AudioRecorder,
): Promise<Microphone | null> {
  const track = await requestTrack();
  if (!track) return null;
  await recorder.prepareToRecordAsync().catch((error: unknown) => {
    track.stop();
    throw error;
  });
  let audio: Promise<Uint8Array> | undefined;
  const finishRecording = (): Promise<Uint8Array> => {
    track.stop();
    return (audio ??= stopRecorder(recorder));
  };
  // A failure is reported by the caller's own call.
  track.addEventListener(
    'ended',
    () => void finishRecording().catch(() => undefined),
  );
  return { finishRecording };
}
