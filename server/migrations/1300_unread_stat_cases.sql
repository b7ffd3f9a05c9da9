-- Up Migration

-- A metrics scrape reads these across tenants, whatever the number of closed cases.
CREATE INDEX cases_unread_stat ON cases (tenant_id, queued_at)
  WHERE priority = 'stat' AND status IN ('unassigned', 'assigned', 'in_progress');
