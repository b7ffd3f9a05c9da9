import { createContext, type ReactNode } from 'react';
import type { Transcriber } from './Transcriber.ts';
import { useDeviceTranscriber } from './useDeviceTranscriber.ts';

export const TranscriberContext = createContext<Transcriber | null>(null);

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
