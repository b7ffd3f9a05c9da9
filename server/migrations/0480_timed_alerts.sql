-- Up Migration

-- One row per alert that a scheduled check has raised, so that it is raised once per case.
CREATE TABLE timed_alerts (
  tenant_id uuid NOT NULL,
  case_id uuid NOT NULL,
  kind text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, case_id, kind),
  FOREIGN KEY (tenant_id, case_id) REFERENCES cases
);
COMMENT ON COLUMN timed_alerts.kind IS '@type NotificationKind from notifications/kinds.ts';

CALL enable_tenant_isolation('timed_alerts');
