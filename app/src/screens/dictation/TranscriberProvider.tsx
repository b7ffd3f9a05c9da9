import { createContext, use, type ReactNode } from 'react';
import type { Transcriber } from './Transcriber.ts';
import { useDeviceTranscriber } from './useDeviceTranscriber';

const TranscriberContext = createContext<Transcriber | null>(null);

/** Sits above the screens: expo-audio drops a recording when the component that owns its recorder unmounts. */
export function TranscriberProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const transcriber = useDeviceTranscriber();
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
