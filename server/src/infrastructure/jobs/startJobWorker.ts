import { EventEmitter } from 'node:events';
import { run, type Task, type WorkerEvents } from 'graphile-worker';
import { z } from 'zod';
import type { Services } from '../../services.ts';
import { createPool } from '../database/createPool.ts';
import type { JobHandler, JobPool } from './defineJob.ts';
import {
  HEARTBEAT_INTERVAL_MS,
  recordHeartbeats,
  unlockAbandonedJobs,
} from './heartbeats.ts';
import { silentWorkerLogger } from './silentWorkerLogger.ts';

const CONCURRENCY_BY_POOL: Record<JobPool, number> = {
  imaging: 2,
  alerts: 8,
  mail: 2,
  analysis: 2,
};

const envelopeSchema = z.object({ tenantId: z.uuid(), payload: z.unknown() });

/** Disposing of the result waits for the running jobs. */
export async function startJobWorker(
  services: Services,
  jobs: JobHandler[],
): Promise<AsyncDisposable> {
  const { config, logger } = services;
  await using resources = new AsyncDisposableStack();
  const pgPool = createPool(config.DATABASE_URL, logger, { maxConnections: 6 });
  resources.defer(() => pgPool.end());

  const workerPoolIds: string[] = [];
  const events = new EventEmitter() as WorkerEvents;
  events.on('pool:create', ({ workerPool }) => {
    workerPoolIds.push(workerPool.id);
  });
  const maintainLocks = async (): Promise<void> => {
    try {
      await recordHeartbeats(pgPool, workerPoolIds);
      await unlockAbandonedJobs(pgPool);
    } catch (error) {
      logger.warn({ error }, 'worker heartbeat failed');
    }
  };
  resources.use(setInterval(() => void maintainLocks(), HEARTBEAT_INTERVAL_MS));

  for (const [pool, handlers] of Map.groupBy(jobs, (job) => job.pool)) {
    const runner = await run({
      pgPool,
      events,
      logger: silentWorkerLogger,
      noHandleSignals: true,
      concurrency: CONCURRENCY_BY_POOL[pool],
      parsedCronItems: [],
      taskList: Object.fromEntries(
        handlers.map((job) => [job.name, createTask(services, job)]),
      ),
    });
    resources.defer(() => runner.stop());
  }
  await maintainLocks();
  return resources.move();
}

function createTask(services: Services, handler: JobHandler): Task {
  return async (envelope, { job, abortSignal }) => {
    try {
      await handler.run({
        ...envelopeSchema.parse(envelope),
        services,
        signal: abortSignal,
        isLastAttempt: job.attempts >= job.max_attempts,
      });
    } catch (error) {
      services.logger.error({ error, job: handler.name }, 'job failed');
      // The queue stores this message; the original one may quote patient data.
      throw new Error(`job ${handler.name} failed`, { cause: error });
    }
  };
}
