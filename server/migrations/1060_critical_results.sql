-- Up Migration

CREATE TABLE critical_results (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  case_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('critical_result', 'findings_changed')),
  -- Empty for findings_changed, whose content is the report's version.
  finding text NOT NULL,
  report_version int,
  author_id uuid NOT NULL,
  author_name text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  escalates_at timestamptz(3) NOT NULL,
  escalated_at timestamptz(3),
  acknowledged_at timestamptz(3),
  PRIMARY KEY (tenant_id, id),
  UNIQUE (tenant_id, case_id, report_version),
  FOREIGN KEY (tenant_id, case_id) REFERENCES cases,
  FOREIGN KEY (tenant_id, author_id) REFERENCES memberships (tenant_id, user_id),
  CHECK ((kind = 'findings_changed') = (report_version IS NOT NULL))
);
COMMENT ON COLUMN critical_results.kind IS '@type CriticalResultKind from criticalResults/schemas.ts';
CREATE INDEX ON critical_results (tenant_id, created_at) WHERE acknowledged_at IS NULL;

-- Who was told, when and how.
CREATE TABLE critical_result_communications (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL,
  critical_result_id uuid NOT NULL,
  method text NOT NULL CHECK (method IN ('app', 'phone')),
  recipient_name text NOT NULL,
  communicated_at timestamptz(3) NOT NULL,
  recorder_id uuid NOT NULL,
  recorder_name text NOT NULL,
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, critical_result_id) REFERENCES critical_results,
  FOREIGN KEY (tenant_id, recorder_id) REFERENCES memberships (tenant_id, user_id)
);
COMMENT ON COLUMN critical_result_communications.method IS '@type CommunicationMethod from criticalResults/schemas.ts';
CREATE INDEX ON critical_result_communications (tenant_id, critical_result_id);

CALL enable_tenant_isolation('critical_results');
CALL enable_tenant_isolation('critical_result_communications');
CALL enforce_append_only('critical_result_communications');

GRANT SELECT, INSERT, UPDATE (escalates_at, escalated_at, acknowledged_at) ON critical_results TO sagitta_member;
CREATE POLICY member_access ON critical_results TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND EXISTS (
    SELECT FROM cases
    WHERE cases.tenant_id = critical_results.tenant_id AND cases.id = critical_results.case_id OFFSET 0));
CREATE POLICY author_insert ON critical_results AS RESTRICTIVE FOR INSERT TO sagitta_member
  WITH CHECK (author_id = (SELECT get_current_user_id()) AND (SELECT get_member_role()) <> 'staff');

GRANT SELECT, INSERT ON critical_result_communications TO sagitta_member;
CREATE POLICY member_access ON critical_result_communications TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND EXISTS (
    SELECT FROM critical_results
    WHERE critical_results.tenant_id = critical_result_communications.tenant_id
      AND critical_results.id = critical_result_communications.critical_result_id OFFSET 0));
CREATE POLICY recorder_insert ON critical_result_communications AS RESTRICTIVE FOR INSERT TO sagitta_member
  WITH CHECK (recorder_id = (SELECT get_current_user_id()));
