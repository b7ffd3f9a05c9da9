import { useAudioRecorder } from 'expo-audio';
import { useMemo } from 'react';
import { createTranscriber, RECORDING_OPTIONS } from './createTranscriber.ts';
import type { Transcriber } from './Transcriber.ts';

export function useDeviceTranscriber(): Transcriber {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  return useMemo(() => createTranscriber(recorder), [recorder]);
}
