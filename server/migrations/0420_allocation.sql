-- Up Migration

ALTER TABLE tenants ADD is_auto_allocation_enabled boolean NOT NULL DEFAULT false;

ALTER TABLE memberships
  ADD is_available boolean NOT NULL DEFAULT true,
  ADD off_duty_at timestamptz(3);

ALTER TABLE cases
  -- Whether auto-allocation chose the current assignee.
  ADD is_auto_allocated boolean NOT NULL DEFAULT false,
  -- Set when an allocated STAT case was not started in time. It then waits for a claim or an admin.
  ADD is_allocation_blocked boolean NOT NULL DEFAULT false;

-- The reason is free text that may name the patient, so it stays out of audit_events.
CREATE TABLE case_releases (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  case_id uuid NOT NULL,
  assignee_id uuid NOT NULL,
  author_id uuid NOT NULL,
  reason text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, case_id) REFERENCES cases,
  FOREIGN KEY (tenant_id, assignee_id) REFERENCES memberships (tenant_id, user_id),
  FOREIGN KEY (tenant_id, author_id) REFERENCES memberships (tenant_id, user_id)
);
CREATE INDEX ON case_releases (tenant_id, case_id);

CALL enable_tenant_isolation('case_releases');

GRANT SELECT ON case_releases TO sagitta_member;
CREATE POLICY member_read ON case_releases FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND EXISTS (
    SELECT FROM cases WHERE tenant_id = case_releases.tenant_id AND id = case_id OFFSET 0));
