import { createPool } from '@sagitta/server/infrastructure/database/createPool.ts';
import {
  defineJob,
  enqueueJob,
  implementJob,
} from '@sagitta/server/infrastructure/jobs/defineJob.ts';
import { unlockAbandonedJobs } from '@sagitta/server/infrastructure/jobs/heartbeats.ts';
import { startJobWorker } from '@sagitta/server/infrastructure/jobs/startJobWorker.ts';
import { createLogger } from '@sagitta/server/infrastructure/logger.ts';
import { sql } from 'kysely';
import { z } from 'zod';
import { waitForJobs } from '../../../dev/fixtures/waitForJobs.ts';
import { expect, test } from '../../support/apiTest.ts';

const job = defineJob({
  name: 'test_job',
  pool: 'alerts',
  payloadSchema: z.string(),
  maxAttempts: 3,
});

test('runs a job only if its transaction commits', async ({
  server,
  tenant: { tenantId },
}) => {
  const calls = [];
  await using _worker = await startJobWorker(server.services, [
    implementJob(job, async (call) => {
      calls.push([call.tenantId, call.payload]);
    }),
  ]);
  const { database } = server.services;
  await expect(
    database.runInSystemTransaction(tenantId, async (context) => {
      await enqueueJob(context, job, 'rolled back');
      throw new Error('rollback');
    }),
  ).rejects.toThrow('rollback');
  await database.runInSystemTransaction(tenantId, (context) =>
    enqueueJob(context, job, 'committed'),
  );
  await waitForJobs(server);
  expect(calls).toEqual([[tenantId, 'committed']]);
});

test("unlocks a job once its worker's heartbeat is 60 s old", async ({
  server: { services },
  tenant,
  onTestFinished,
}) => {
  const started = Promise.withResolvers();
  const released = Promise.withResolvers();
  const worker = await startJobWorker(services, [
    implementJob(job, () => {
      started.resolve();
      return released.promise;
    }),
  ]);
  const pool = createPool(services.config.DATABASE_URL, services.logger, {
    maxConnections: 1,
  });
  onTestFinished(async () => {
    released.resolve();
    await worker[Symbol.asyncDispose]();
    await pool.end();
  });
  await services.database.runInSystemTransaction(tenant.tenantId, (context) =>
    enqueueJob(context, job, 'blocked'),
  );
  await started.promise;
  const countLockedJobs = async () => {
    await unlockAbandonedJobs(pool);
    const { rowCount } = await pool.query(
      'SELECT FROM graphile_worker.jobs WHERE locked_by IS NOT NULL',
    );
    return rowCount;
  };

  expect(await countLockedJobs()).toBe(1);
  await expect
    .poll(async () => {
      await pool.query(
        "UPDATE worker_heartbeats SET recorded_at = now() - interval '61 seconds'",
      );
      return countLockedJobs();
    })
    .toBe(0);
});

test.for([
  ['3 s after its first failure', 0, 3],
  ['an hour after it has failed for ten hours', 36_000, 3600],
])(
  'retries a job %s, with all its attempts',
  async ([, failingSeconds, expectedDelay], { server, tenant }) => {
    const name = `failing_job_${failingSeconds}`;
    await using _worker = await startJobWorker(
      { ...server.services, logger: createLogger('silent') },
      [implementJob({ ...job, name }, () => Promise.reject(new Error('down')))],
    );
    const envelope = {
      tenantId: tenant.tenantId,
      payload: '',
      ...(failingSeconds && {
        firstFailedAtMs: Date.now() - 1000 * failingSeconds,
      }),
    };
    await sql`SELECT graphile_worker.add_job(${name}, ${JSON.stringify(envelope)}, max_attempts => 1)`.execute(
      server.ownerDb,
    );
    const query = sql`
      SELECT attempts, extract(epoch FROM run_at - created_at)::float / ${expectedDelay} AS relative_delay
      FROM graphile_worker.jobs WHERE task_identifier = ${name}`;
    await expect
      .poll(async () => (await query.execute(server.ownerDb)).rows)
      .toEqual([{ attempts: 0, relativeDelay: expect.closeTo(1, 0) }]);
  },
);
