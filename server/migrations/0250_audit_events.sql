-- Up Migration

CREATE TABLE audit_events (
  tenant_id uuid NOT NULL REFERENCES tenants,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- NULL when the server acted on its own.
  user_id uuid REFERENCES users,
  action text NOT NULL,
  entity_id uuid,
  patient_id uuid,
  details jsonb NOT NULL DEFAULT '{}',
  at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, at, id)
);

COMMENT ON COLUMN audit_events.action IS '@type AuditAction from audit/actions.ts';

CALL enable_tenant_isolation('audit_events');
CALL enforce_append_only('audit_events');

GRANT SELECT, INSERT ON audit_events TO sagitta_member;
CREATE POLICY admin_read ON audit_events FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (SELECT get_member_role() = 'admin'));
CREATE POLICY member_insert ON audit_events FOR INSERT TO sagitta_member
  WITH CHECK (tenant_id = (SELECT get_member_tenant_id()) AND user_id = (SELECT get_current_user_id()));
