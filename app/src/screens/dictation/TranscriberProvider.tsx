import { useAudioRecorder } from 'expo-audio';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { createTranscriber, RECORDING_OPTIONS } from './createTranscriber.ts';
import type { Transcriber } from './Transcriber.ts';

const TranscriberContext = createContext<Transcriber | null>(null);

/** Sits above the screens: expo-audio drops a recording when the component that owns its recorder unmounts. */
export function TranscriberProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const transcriber = useMemo(() => createTranscriber(recorder), [recorder]);
  return (
    <TranscriberContext value={transcriber}>{children}</TranscriberContext>
  );
}

export function useTranscriber(): Transcriber {
  const transcriber = use(TranscriberContext);
  if (!transcriber)
    throw new Error('useTranscriber was called outside TranscriberProvider');
  return transcriber;
}
