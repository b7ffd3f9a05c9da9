import { Piscina } from 'piscina';
import type { ScanResult, ScanTask } from './scanWorker.ts';

export type ScanPool = Piscina<ScanTask, ScanResult>;

/** Apart from the transcoder's threads, so that no acknowledgement waits for a codec. */
export function createScanPool(): ScanPool {
  const pool: ScanPool = new Piscina({
    filename: new URL('scanWorker.ts', import.meta.url).href,
    minThreads: 0,
    // One thread keeps up with the main thread, and its code is optimized sooner.
    maxThreads: 1,
    // A task that is already on the thread starts without a turn of the main thread.
    concurrentTasksPerWorker: 8,
    idleTimeout: 300_000,
    // Files are outside the heap, and a small young generation frees them sooner.
    resourceLimits: { maxYoungGenerationSizeMb: 3 },
  });
  // Emitted when an idle thread fails. The pool replaces it.
  pool.on('error', () => undefined);
  return pool;
}
