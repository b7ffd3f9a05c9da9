import { onlineManager } from '@tanstack/react-query';
import { queryClient } from '../services/api/queryClient.ts';
import { findMissingChunk } from '../services/chunks.ts';
import { frameLoader } from '../services/imagingService.ts';

const CHECK_INTERVAL_MS = 300;
const RETRY_DELAY_MS = 30_000;

/**
 * Loads the missing chunks one by one, so that they open at once and offline. It
 * waits while data loads or a gesture could stutter. Returns a function that stops it.
 */
export function preloadChunks(): () => void {
  let isStopped = false;
  let timer = setTimeout(() => void loadNextChunk(), CHECK_INTERVAL_MS);

  async function loadNextChunk(): Promise<void> {
    const chunk = findMissingChunk();
    if (!chunk) return;
    const isIdle =
      (chunk.isForReading || !frameLoader.hasViewports) &&
      !frameLoader.isLoadingVisibleFrame &&
      queryClient.isFetching() === 0;
    if (isIdle && onlineManager.isOnline()) await chunk.loadExports();
    if (isStopped) return;
    timer = setTimeout(
      () => void loadNextChunk(),
      chunk.store.getState().hasFailed ? RETRY_DELAY_MS : CHECK_INTERVAL_MS,
    );
  }

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
