import {
  RecordingPresets,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { transcribeRecording } from '../../services/dictationService.ts';
import { keepDeviceAwake } from '../../services/platform/keepDeviceAwake.ts';
import { openMicrophone } from '../../services/platform/microphone';
import type { Microphone } from '../../services/platform/microphone.ts';
import type { Transcriber } from './Transcriber.ts';

const SILENCE_DBFS = -60;

export const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  // What Whisper resamples to.
  sampleRate: 16_000,
  // Five minutes take 900 kB.
  bitRate: 24_000,
  // The preset's bitsPerSecond would override bitRate.
  web: {},
  isMeteringEnabled: true,
};

function computeLevel(dbfs = SILENCE_DBFS): number {
  return Math.min(1, Math.max(0, 1 - dbfs / SILENCE_DBFS));
}

/** Records with expo-audio and posts to /transcribe. */
export function createTranscriber(recorder: AudioRecorder): Transcriber {
  let microphone: Microphone | null = null;
  let allowSleep: (() => void) | undefined;
  return {
    async startRecording() {
      microphone = await openMicrophone(recorder);
      if (!microphone) return false;
      try {
        recorder.record();
      } catch (error) {
        void microphone.finishRecording().catch(() => undefined);
        throw error;
      }
      allowSleep = keepDeviceAwake();
      return true;
    },
    getStatus() {
      const { isRecording, durationMillis, metering } = recorder.getStatus();
      return {
        isRecording,
        durationMs: durationMillis,
        level: computeLevel(metering),
      };
    },
    async stopRecording() {
      if (!microphone) throw new Error('startRecording has not succeeded');
      allowSleep?.();
      return microphone.finishRecording();
    },
    transcribeRecording,
  };
}
