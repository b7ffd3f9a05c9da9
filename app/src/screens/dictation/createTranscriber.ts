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
import { keepDeviceAwake } from '../../services/platform/keepDeviceAwake.ts';
import { BIT_RATE, computeLevel, type Transcriber } from './Transcriber.ts';

export const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  // What Whisper resamples to.
  sampleRate: 16_000,
  bitRate: BIT_RATE,
  isMeteringEnabled: true,
};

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
      const { isRecording, durationMillis, metering } = recorder.getStatus();
      return {
        isRecording,
        durationMs: durationMillis,
        level: computeLevel(metering),
      };
    },
    async stopRecording() {
      allowSleep?.();
      await recorder.stop();
      if (!recorder.uri) throw new Error('recorder.uri is null after stop');
      return takeRecordingBytes(recorder.uri);
    },
    transcribeRecording,
  };
}
