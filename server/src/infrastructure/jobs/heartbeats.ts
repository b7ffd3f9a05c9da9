import type pg from 'pg';

export const HEARTBEAT_INTERVAL_MS = 10_000;
const HEARTBEAT_TIMEOUT_SECONDS = 60;

export async function recordHeartbeats(
  pool: pg.Pool,
  workerPoolIds: string[],
): Promise<void> {
  await pool.query(
    `INSERT INTO worker_heartbeats SELECT unnest($1::text[]), now()
     ON CONFLICT (worker_pool_id) DO UPDATE SET recorded_at = now()`,
    [workerPoolIds],
  );
}

/** graphile-worker would leave a killed process's jobs locked for 4 hours. */
export async function unlockAbandonedJobs(pool: pg.Pool): Promise<void> {
  await pool.query(
    `WITH expired AS (
       DELETE FROM worker_heartbeats
       WHERE recorded_at < now() - make_interval(secs => $1)
       RETURNING worker_pool_id)
     SELECT graphile_worker.force_unlock_workers(array_agg(worker_pool_id))
     FROM expired HAVING count(*) > 0`,
    [HEARTBEAT_TIMEOUT_SECONDS],
  );
}
