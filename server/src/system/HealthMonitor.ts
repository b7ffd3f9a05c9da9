import type pg from 'pg';
import type { Logger } from 'pino';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import type { BlobStore } from '../infrastructure/storage/BlobStore.ts';

/** Its checks throw `service_unavailable`. */
export class HealthMonitor {
  isShuttingDown = false;
  readonly #checkDatabase;
  readonly #checkBlobStore;

  /** `pool` isn't that of the requests, so a busy process still counts as ready. */
  constructor(pool: pg.Pool, blobStore: BlobStore, logger: Logger) {
    this.#checkDatabase = createSharedCheck('database', logger, () =>
      pool.query('SELECT'),
    );
    this.#checkBlobStore = createSharedCheck('blob store', logger, () =>
      blobStore.checkHealth(),
    );
  }

  async checkHealth(): Promise<void> {
    await Promise.all([this.#checkDatabase(), this.#checkBlobStore()]);
  }

  /** Ignores the blob store: without it, the worklist, reports and chat still work. */
  async checkReadiness(): Promise<void> {
    if (this.isShuttingDown) {
      throw new ApiError('service_unavailable', 'process is shutting down');
    }
    await this.#checkDatabase();
  }
}

/** Concurrent probes share one run of `checkDependency`, since anyone can send them. */
function createSharedCheck(
  dependency: string,
  logger: Logger,
  checkDependency: () => Promise<unknown>,
): () => Promise<unknown> {
  let activeRun: Promise<unknown> | undefined;
  return () =>
    (activeRun ??= checkDependency()
      .catch((error: unknown) => {
        logger.error({ error, dependency }, 'health check failed');
        throw new ApiError(
          'service_unavailable',
          `${dependency} is unavailable`,
        );
      })
      .finally(() => (activeRun = undefined)));
}
