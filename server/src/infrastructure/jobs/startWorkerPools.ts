import { EventEmitter } from 'node:events';
import { setInterval } from 'node:timers/promises';
import {
  run,
  type Runner,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import type pg from 'pg';
import {
  HEARTBEAT_INTERVAL_MS,
  recordHeartbeats,
  registerWorkerPool,
  unlockAbandonedJobs,
} from './heartbeats.ts';
import { silentWorkerLogger } from './silentWorkerLogger.ts';

export interface WorkerPoolOptions {
  concurrency: number;
  taskList: TaskList;
}

export interface WorkerPools extends AsyncDisposable {
  /**
   * Resolves with the first error in a query of the queue. Its outcome is unknown,
   * so these pools may hold a job that nothing runs, until they are disposed of.
   */
  failed: Promise<unknown>;
}

/** Takes one connection of `pgPool` for heartbeats, and one per pool for LISTEN. */
export async function startWorkerPools(
  pgPool: pg.Pool,
  pools: WorkerPoolOptions[],
): Promise<WorkerPools> {
  await using resources = new AsyncDisposableStack();
  const { promise: failed, resolve: reportFailure } = Promise.withResolvers();
  const connection = resources.adopt(await pgPool.connect(), (client) =>
    client.release(true),
  );
  connection.on('error', reportFailure);
  const events = new EventEmitter() as WorkerEvents;
  events.on('worker:getJob:error', ({ error }) => reportFailure(error));
  events.on('pool:fatalError', ({ error }) => reportFailure(error));

  const listeners = new Set<pg.PoolClient>();
  events.on('pool:listen:success', ({ client }) => listeners.add(client));
  events.on('pool:listen:release', ({ client }) => listeners.delete(client));

  const { signal } = resources.adopt(new AbortController(), (controller) =>
    controller.abort(),
  );
  const runners: Runner[] = [];
  resources.defer(async () => {
    // stop() rejects for a runner that has stopped itself.
    const stopped = Promise.allSettled(runners.map((runner) => runner.stop()));
    // Jobs that are running at a failure will run again, so nothing waits for them.
    await Promise.race([stopped, failed]);
  });

  const workerPoolIds: string[] = [];
  for (const pool of pools) {
    let registration: Promise<void> | undefined;
    events.once('pool:create', ({ workerPool }) => {
      workerPoolIds.push(workerPool.id);
      registration = registerWorkerPool(connection, workerPool.id);
    });
    const runner = await run({
      ...pool,
      pgPool,
      events,
      logger: silentWorkerLogger,
      noHandleSignals: true,
      parsedCronItems: [],
      preset: {
        // Without batching, a failure to record a job's result is an unhandled rejection.
        worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 },
        plugins: [
          {
            name: 'RegisterBeforeFirstJob',
            worker: { hooks: { startWorker: () => registration } },
          },
        ],
      },
    });
    runners.push(runner);
    await registration;
  }

  async function maintainLocks(): Promise<void> {
    const ticks = setInterval(HEARTBEAT_INTERVAL_MS, workerPoolIds, { signal });
    for await (const ids of ticks) {
      await recordHeartbeats(connection, ids);
      await unlockAbandonedJobs(pgPool);
      // An idle LISTEN connection would reach the pool's inactivity timeout.
      for (const listener of listeners) await listener.query('');
    }
  }
  maintainLocks().catch(reportFailure);
  return Object.assign(resources.move(), { failed });
}
