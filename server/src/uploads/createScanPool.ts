import type { Piscina } from 'piscina';
import { createWorkerPool } from '../infrastructure/createWorkerPool.ts';
import type { ScanResult, ScanTask } from './scanWorker.ts';

export type ScanPool = Piscina<ScanTask, ScanResult>;

/** Apart from the transcoder's threads, so that no acknowledgement waits for a codec. */
export function createScanPool(): ScanPool {
  return createWorkerPool(new URL('scanWorker.ts', import.meta.url), {
    // One thread keeps up with the main thread, and its code is optimized sooner.
    maxThreads: 1,
    // A task that is already on the thread starts without a turn of the main thread.
    concurrentTasksPerWorker: 8,
    idleTimeout: 300_000,
    // Files are outside the heap, and a small young generation frees them sooner.
    resourceLimits: { maxYoungGenerationSizeMb: 3 },
  });
}
