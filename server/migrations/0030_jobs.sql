-- Up Migration

-- Lets the request roles enqueue in their own transaction, without access to
-- the queue itself.
CREATE FUNCTION enqueue_job(
  task_name text, payload json, job_key text, priority int, delay_ms int, max_attempts int
) RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM graphile_worker.add_job(
    task_name, payload,
    job_key => job_key,
    priority => priority,
    run_at => now() + delay_ms * interval '1 millisecond',
    max_attempts => max_attempts);
END
$$;

CREATE TABLE worker_heartbeats (
  worker_pool_id text PRIMARY KEY,
  recorded_at timestamptz(3) NOT NULL
);
