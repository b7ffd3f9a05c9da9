import { use } from 'react';
import type { Transcriber } from './Transcriber.ts';
import { TranscriberContext } from './TranscriberProvider.tsx';

export function useTranscriber(): Transcriber {
  const transcriber = use(TranscriberContext);
  if (!transcriber)
    throw new Error('useTranscriber was called outside TranscriberProvider');
  return transcriber;
}
