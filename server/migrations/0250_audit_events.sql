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
CREATE INDEX ON audit_events (tenant_id, user_id, at, id);
CREATE INDEX ON audit_events (tenant_id, action, at, id);
CREATE INDEX ON audit_events (tenant_id, user_id, action, at, id);
CREATE INDEX ON audit_events (tenant_id, patient_id, at, id) WHERE patient_id IS NOT NULL;

COMMENT ON COLUMN audit_events.action IS '@type AuditAction from audit/actions.ts';

CALL enable_tenant_isolation('audit_events');
CALL enforce_append_only('audit_events');

GRANT SELECT, INSERT ON audit_events TO sagitta_member;
CREATE POLICY admin_read ON audit_events FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (SELECT get_member_role() = 'admin'));
CREATE POLICY member_insert ON audit_events FOR INSERT TO sagitta_member
  WITH CHECK (tenant_id = (SELECT get_member_tenant_id()) AND user_id = (SELECT get_current_user_id()));

-- Looks ids up in every table that members can read, under the caller's row
-- policies. What the system role finds and a member doesn't was refused to them.
CREATE FUNCTION find_records(given_ids uuid[])
RETURNS TABLE (record_id uuid, case_id uuid, patient_id uuid) LANGUAGE plpgsql STABLE AS $$
DECLARE
  target regclass;
  found_row jsonb;
BEGIN
  FOR target IN
    SELECT conrelid FROM pg_constraint
    WHERE contype = 'p' AND connamespace = 'public'::regnamespace
      AND pg_get_constraintdef(oid) = 'PRIMARY KEY (tenant_id, id)'
      AND has_table_privilege('sagitta_member', conrelid, 'SELECT')
    ORDER BY conrelid
  LOOP
    FOR found_row IN EXECUTE
      format('SELECT to_jsonb(r) FROM %s r WHERE tenant_id = $1 AND id = ANY ($2)', target)
      USING get_current_tenant_id(), given_ids
    LOOP
      record_id := found_row ->> 'id';
      case_id := found_row ->> 'case_id';
      patient_id := CASE
        WHEN target = 'patients'::regclass THEN record_id
        WHEN case_id IS NULL THEN (found_row ->> 'patient_id')::uuid
        ELSE (SELECT c.patient_id FROM cases c WHERE c.tenant_id = get_current_tenant_id() AND c.id = case_id)
      END;
      given_ids := array_remove(given_ids, record_id);
      RETURN NEXT;
    END LOOP;
    EXIT WHEN cardinality(given_ids) = 0;
  END LOOP;
END
$$;
