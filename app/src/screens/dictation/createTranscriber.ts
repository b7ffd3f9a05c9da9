import {
  RecordingPresets,
  setAudioModeAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { transcribeRecording } from '../../services/dictationService.ts';
import {
  prepareMicrophone,
  takeRecordingBytes,
} from '../../services/platform/microphone';
import { keepDeviceAwake } from '../../upload/keepDeviceAwake.ts';
import type { Transcriber } from './Transcriber.ts';

/** Five minutes take 900 kB. */
const BIT_RATE = 24_000;
const SILENCE_DBFS = -60;
/** In a browser, `stop` never resolves once the microphone has been unplugged. */
const STOP_TIMEOUT_MS = 10_000;

export const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  // What Whisper resamples to.
  sampleRate: 16_000,
  bitRate: BIT_RATE,
  isMeteringEnabled: true,
  // Without bitsPerSecond, of which Chromium gives only a tenth to the audio.
  web: { mimeType: 'audio/webm' },
};

function stopRecorder(recorder: AudioRecorder): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(new Error(`recorder did not stop within ${STOP_TIMEOUT_MS} ms`)),
      STOP_TIMEOUT_MS,
    );
    void recorder
      .stop()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Records with expo-audio and posts to /transcribe. */
export function createTranscriber(recorder: AudioRecorder): Transcriber {
  let allowSleep: (() => void) | undefined;
  return {
    async startRecording() {
      await setAudioModeAsync({
        allowsRecording: true,
        playsInSilentMode: true,
      });
      if (!(await prepareMicrophone(recorder))) return false;
      recorder.record();
      allowSleep = keepDeviceAwake();
      return true;
    },
    getStatus() {
      const {
        isRecording,
        durationMillis,
        metering = SILENCE_DBFS,
      } = recorder.getStatus();
      return {
        isRecording,
        durationMs: durationMillis,
        level: Math.min(1, Math.max(0, 1 - metering / SILENCE_DBFS)),
      };
    },
    async stopRecording() {
      allowSleep?.();
      await stopRecorder(recorder);
      if (!recorder.uri) throw new Error('recorder.uri is null after stop');
      return takeRecordingBytes(recorder.uri);
    },
    transcribeRecording,
  };
}
