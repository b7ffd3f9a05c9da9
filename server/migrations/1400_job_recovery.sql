-- Up Migration

-- A live worker pool holds an advisory lock on its id, which PostgreSQL releases
-- as soon as the connection closes. Call this on any other connection.
CREATE FUNCTION unlock_abandoned_jobs(heartbeat_timeout interval) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  worker_pool_ids text[];
  exhausted_job_ids bigint[];
BEGIN
  WITH abandoned AS (
    DELETE FROM worker_heartbeats WHERE worker_pool_id IN (
      SELECT worker_pool_id FROM worker_heartbeats
      WHERE recorded_at < now() - heartbeat_timeout
        OR pg_try_advisory_xact_lock(hashtextextended(worker_pool_id, 0))
      FOR UPDATE SKIP LOCKED)
    RETURNING worker_pool_id)
  SELECT array_agg(worker_pool_id) INTO worker_pool_ids FROM abandoned;
  IF worker_pool_ids IS NULL THEN RETURN; END IF;

  SELECT array_agg(id) INTO exhausted_job_ids FROM graphile_worker.jobs
  WHERE locked_by = ANY (worker_pool_ids) AND attempts >= max_attempts;
  PERFORM graphile_worker.force_unlock_workers(worker_pool_ids);
  -- An interrupted last attempt is made again. The job itself may be what ends
  -- the process, so the delay doubles, up to 18 hours.
  PERFORM graphile_worker.reschedule_jobs(
    ARRAY[id],
    run_at => now() + make_interval(secs => 2 ^ least(attempts, 16)),
    max_attempts => attempts + 1)
  FROM graphile_worker.jobs WHERE id = ANY (exhausted_job_ids);
END
$$;
