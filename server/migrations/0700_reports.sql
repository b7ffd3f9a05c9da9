-- Up Migration

CREATE TABLE report_templates (
  tenant_id uuid NOT NULL REFERENCES tenants,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  modality text NOT NULL,
  body_parts text NOT NULL,
  sections jsonb NOT NULL,
  revision int NOT NULL DEFAULT 1,
  -- The row stays, because final reports refer to it and can't be updated.
  is_deleted boolean NOT NULL DEFAULT false,
  PRIMARY KEY (tenant_id, id)
);
COMMENT ON COLUMN report_templates.modality IS '@type Modality from cases/schemas.ts';
COMMENT ON COLUMN report_templates.sections IS '@type TemplateSection[] from reports/schemas.ts';

CREATE TABLE macros (
  tenant_id uuid NOT NULL,
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  shortcut text NOT NULL,
  text text NOT NULL,
  PRIMARY KEY (tenant_id, user_id, id),
  CONSTRAINT macros_shortcut_key UNIQUE (tenant_id, user_id, shortcut),
  FOREIGN KEY (tenant_id, user_id) REFERENCES memberships (tenant_id, user_id)
);

-- The working copy. What was signed is in report_versions and addenda.
CREATE TABLE reports (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  case_id uuid NOT NULL,
  template_id uuid,
  body_html text NOT NULL DEFAULT '',
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'preliminary', 'final', 'addended')),
  author_id uuid NOT NULL,
  signed_at timestamptz(3),
  -- Counts signatures and addenda.
  version int NOT NULL DEFAULT 0,
  draft_revision int NOT NULL DEFAULT 0,
  editor_id uuid,
  edit_sequence int NOT NULL DEFAULT 0,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  UNIQUE (tenant_id, case_id),
  UNIQUE (tenant_id, case_id, id),
  FOREIGN KEY (tenant_id, case_id) REFERENCES cases,
  FOREIGN KEY (tenant_id, template_id) REFERENCES report_templates,
  FOREIGN KEY (tenant_id, author_id) REFERENCES memberships (tenant_id, user_id)
);
COMMENT ON COLUMN reports.status IS '@type ReportStatus from reports/schemas.ts';

-- The only change to a final report is an addendum's: its status and the next version.
CREATE TRIGGER final_is_immutable BEFORE UPDATE ON reports FOR EACH ROW
  WHEN (OLD.status IN ('final', 'addended') AND NOT (
    NEW.status = 'addended' AND NEW.version = OLD.version + 1
    AND to_jsonb(NEW) - 'status' - 'version' = to_jsonb(OLD) - 'status' - 'version'))
  EXECUTE FUNCTION reject_modification();

CREATE TABLE report_versions (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  case_id uuid NOT NULL,
  report_id uuid NOT NULL,
  version int NOT NULL,
  status text NOT NULL CHECK (status IN ('preliminary', 'final')),
  body_html text NOT NULL,
  author_id uuid NOT NULL,
  signer_name text NOT NULL,
  patient jsonb NOT NULL,
  key_images jsonb NOT NULL,
  draft_revision int NOT NULL,
  study_revision int NOT NULL,
  signed_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  UNIQUE (tenant_id, case_id, version),
  FOREIGN KEY (tenant_id, case_id, report_id) REFERENCES reports (tenant_id, case_id, id),
  FOREIGN KEY (tenant_id, author_id) REFERENCES memberships (tenant_id, user_id)
);
COMMENT ON COLUMN report_versions.status IS '@type SignatureStatus from reports/schemas.ts';
COMMENT ON COLUMN report_versions.patient IS '@type PatientSummary from patients/schemas.ts';
COMMENT ON COLUMN report_versions.key_images IS '@type KeyImage[] from reports/schemas.ts';
CREATE UNIQUE INDEX ON report_versions (tenant_id, case_id) WHERE status = 'final';

CREATE TABLE addenda (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  case_id uuid NOT NULL,
  report_id uuid NOT NULL,
  version int NOT NULL,
  text text NOT NULL,
  is_entered_in_error boolean NOT NULL,
  author_id uuid NOT NULL,
  signer_name text NOT NULL,
  study_revision int NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  UNIQUE (tenant_id, case_id, version),
  FOREIGN KEY (tenant_id, case_id, report_id) REFERENCES reports (tenant_id, case_id, id),
  FOREIGN KEY (tenant_id, author_id) REFERENCES memberships (tenant_id, user_id)
);

CALL enable_tenant_isolation('report_templates');
CALL enable_tenant_isolation('macros');
CALL enable_tenant_isolation('reports');
CALL enable_tenant_isolation('report_versions');
CALL enable_tenant_isolation('addenda');
CALL enforce_append_only('report_versions');
CALL enforce_append_only('addenda');

GRANT SELECT, INSERT, UPDATE ON report_templates, reports TO sagitta_member;
GRANT SELECT, INSERT, UPDATE, DELETE ON macros TO sagitta_member;
GRANT SELECT, INSERT ON report_versions, addenda TO sagitta_member;

CREATE POLICY member_read ON report_templates FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (SELECT get_member_role() <> 'staff'));
CREATE POLICY admin_access ON report_templates TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (SELECT get_member_role() = 'admin'));

CREATE POLICY author_access ON macros TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND user_id = (SELECT get_current_user_id()));

-- Each subquery on cases runs under the policies of cases. Only the assignee
-- sees the working copy until it is final, and staff never do.
CREATE POLICY reader_access ON reports TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (SELECT get_member_role() <> 'staff')
    AND EXISTS (
      SELECT FROM cases
      WHERE cases.tenant_id = reports.tenant_id AND cases.id = reports.case_id
        AND (cases.assignee_id = (SELECT get_current_user_id()) OR cases.status = 'final')));

CREATE POLICY member_read ON report_versions FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND EXISTS (
    SELECT FROM cases
    WHERE cases.tenant_id = report_versions.tenant_id AND cases.id = report_versions.case_id));
CREATE POLICY signer_insert ON report_versions FOR INSERT TO sagitta_member
  WITH CHECK (author_id = (SELECT get_current_user_id()) AND EXISTS (
    SELECT FROM reports
    WHERE reports.tenant_id = report_versions.tenant_id AND reports.id = report_versions.report_id
      AND reports.status IN ('draft', 'preliminary')));

CREATE POLICY member_read ON addenda FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND EXISTS (
    SELECT FROM cases WHERE cases.tenant_id = addenda.tenant_id AND cases.id = addenda.case_id));
CREATE POLICY signer_insert ON addenda FOR INSERT TO sagitta_member
  WITH CHECK (author_id = (SELECT get_current_user_id()) AND EXISTS (
    SELECT FROM reports
    WHERE reports.tenant_id = addenda.tenant_id AND reports.id = addenda.report_id
      AND reports.status IN ('final', 'addended')));
