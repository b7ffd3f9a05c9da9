import type pg from 'pg';

export const HEARTBEAT_INTERVAL_MS = 2000;
/** For a process that is frozen or cut off, whose connection stays open. */
const HEARTBEAT_TIMEOUT_SECONDS = 60;

/** The pool's jobs stay locked only while `connection` is open and records heartbeats. */
export async function registerWorkerPool(
  connection: pg.ClientBase,
  workerPoolId: string,
): Promise<void> {
  await connection.query('SELECT pg_advisory_lock(hashtextextended($1, 0))', [
    workerPoolId,
  ]);
  await recordHeartbeats(connection, [workerPoolId]);
}

export async function recordHeartbeats(
  connection: pg.ClientBase,
  workerPoolIds: string[],
): Promise<void> {
  await connection.query(
    `INSERT INTO worker_heartbeats SELECT unnest($1::text[]), now()
     ON CONFLICT (worker_pool_id) DO UPDATE SET recorded_at = now()`,
    [workerPoolIds],
  );
}

/** graphile-worker would leave a killed process's jobs locked for 4 hours. */
export async function unlockAbandonedJobs(pool: pg.Pool): Promise<void> {
  await pool.query('SELECT unlock_abandoned_jobs(make_interval(secs => $1))', [
    HEARTBEAT_TIMEOUT_SECONDS,
  ]);
}
