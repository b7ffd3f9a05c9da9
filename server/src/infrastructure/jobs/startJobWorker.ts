import { setTimeout } from 'node:timers/promises';
import type { Services } from '../../services.ts';
import {
  createPool,
  CONNECTION_INACTIVITY_TIMEOUT_MS,
} from '../database/createPool.ts';
import { createTask } from './createTask.ts';
import type { JobHandler, JobPool } from './defineJob.ts';
import { startWorkerPools, type WorkerPools } from './startWorkerPools.ts';

const CONCURRENCY_BY_POOL: Record<JobPool, number> = {
  imaging: 2,
  alerts: 8,
  mail: 2,
  analysis: 2,
};
/** One for heartbeats and two for queries. */
const SHARED_CONNECTION_COUNT = 3;
const RESTART_DELAY_MS = 1000;

/** Replaces its worker pools after a database error. Disposing of the result waits for the running jobs. */
export async function startJobWorker(
  services: Services,
  jobs: JobHandler[],
): Promise<AsyncDisposable> {
  const { config, logger } = services;
  const pools = Array.from(
    Map.groupBy(jobs, (job) => job.pool),
    ([pool, handlers]) => ({
      concurrency: CONCURRENCY_BY_POOL[pool],
      taskList: Object.fromEntries(
        handlers.map((job) => [job.name, createTask(services, job)]),
      ),
    }),
  );
  await using resources = new AsyncDisposableStack();
  const pgPool = createPool(config.DATABASE_URL, logger, {
    maxConnections: pools.length + SHARED_CONNECTION_COUNT,
    inactivityTimeoutMs: CONNECTION_INACTIVITY_TIMEOUT_MS,
  });
  resources.defer(() => pgPool.end());

  let isStopping = false;
  const stopRequested = Promise.withResolvers<void>();
  const logFailure = (error: unknown): void =>
    logger.warn({ error }, 'job queue is unavailable');
  async function runUntilFailure(startedPools: WorkerPools): Promise<void> {
    await using workerPools = startedPools;
    const error = await Promise.race([
      workerPools.failed,
      stopRequested.promise,
    ]);
    if (error) logFailure(error);
  }
  async function supervisePools(firstPools: WorkerPools): Promise<void> {
    await runUntilFailure(firstPools);
    while (!isStopping) {
      await setTimeout(RESTART_DELAY_MS);
      await startWorkerPools(pgPool, pools).then(runUntilFailure, logFailure);
    }
  }
  const stopped = supervisePools(await startWorkerPools(pgPool, pools));
  resources.defer(() => {
    isStopping = true;
    stopRequested.resolve();
    return stopped;
  });
  return resources.move();
}
