import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

interface ChunkState<Exports> {
  /** Null until the chunk has loaded. */
  exports: Exports | null;
  hasFailed: boolean;
}

/** Code that a browser downloads on demand. Unlike with `React.lazy`, a failed download can be repeated. */
export interface Chunk<Exports> {
  store: StoreApi<ChunkState<Exports>>;
  /** Never rejects: the outcome is in `store`. */
  loadExports: () => Promise<void>;
  /** It is preloaded first, and also while images are on screen. */
  isForReading: boolean;
}

/** In the order of preloading. */
const chunks: Chunk<unknown>[] = [];

export function createChunk<Exports>(
  importModule: () => Promise<Exports>,
  { isForReading = false } = {},
): Chunk<Exports> {
  const store = createStore<ChunkState<Exports>>(() => ({
    exports: null,
    hasFailed: false,
  }));
  async function loadExports(): Promise<void> {
    if (store.getState().exports) return;
    try {
      store.setState({ exports: await importModule(), hasFailed: false });
    } catch (error) {
      console.warn('chunk failed to load', error);
      store.setState({ hasFailed: true });
    }
  }
  const chunk = { store, loadExports, isForReading };
  chunks.splice(isForReading ? 0 : chunks.length, 0, chunk);
  return chunk;
}

export function findMissingChunk(): Chunk<unknown> | undefined {
  return chunks.find(({ store }) => !store.getState().exports);
}

export function retryChunk({ store, loadExports }: Chunk<unknown>): void {
  if (store.getState().hasFailed) store.setState({ hasFailed: false });
  void loadExports();
}

/** Loads `chunk` if `isNeeded`, and again when the connection returns. */
export function useChunk<Exports>(
  chunk: Chunk<Exports>,
  isNeeded = true,
): ChunkState<Exports> {
  useEffect(() => {
    if (!isNeeded) return;
    retryChunk(chunk);
    return onlineManager.subscribe((isOnline) => {
      if (isOnline) retryChunk(chunk);
    });
  }, [chunk, isNeeded]);
  return useStore(chunk.store);
}
