-- Up Migration

CREATE TABLE scheduled_check_runs (
  tenant_id uuid NOT NULL REFERENCES tenants,
  check_name text NOT NULL,
  -- Start of the latest period in which a process began the check.
  period_start timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, check_name)
);

CALL enable_tenant_isolation('scheduled_check_runs');

-- The scheduler's only view across tenants.
CREATE FUNCTION list_due_tenant_ids(given_check_name text, given_period_start timestamptz)
RETURNS SETOF uuid LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp
BEGIN ATOMIC
  SELECT id FROM tenants WHERE NOT EXISTS (
    SELECT FROM scheduled_check_runs
    WHERE tenant_id = tenants.id AND check_name = given_check_name
      AND period_start = given_period_start);
END;
