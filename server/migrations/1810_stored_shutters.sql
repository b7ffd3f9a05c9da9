-- Up Migration

-- Version 0.2 recorded that a frame has a display shutter, but not its shape.
-- The priority is below that of every transcoding job.
SELECT count(enqueue_job(
  'describe_series', json_build_object('tenantId', tenant_id, 'payload', json_build_object('seriesId', series_id)),
  job_key => NULL, priority => 4, delay_ms => 0, max_attempts => 10))
FROM (
  SELECT DISTINCT tenant_id, series_id FROM instances
  WHERE frames::text LIKE '%"hasDisplayShutter":true%') shuttered_series;
