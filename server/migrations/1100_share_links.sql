-- Up Migration

-- sagitta_link: a request with a share link's token, limited to the link's case.
CALL create_application_role('sagitta_link');

CREATE TABLE share_links (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  case_id uuid NOT NULL,
  token_hash bytea NOT NULL UNIQUE,
  pin_hash text,
  failed_pin_count int NOT NULL DEFAULT 0,
  include_report boolean NOT NULL,
  revoked boolean NOT NULL DEFAULT false,
  open_count int NOT NULL DEFAULT 0,
  last_opened_at timestamptz(3),
  created_by uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, case_id) REFERENCES cases,
  FOREIGN KEY (tenant_id, created_by) REFERENCES memberships (tenant_id, user_id)
);
CREATE INDEX ON share_links (tenant_id, case_id);
CREATE INDEX ON share_links (tenant_id, expires_at, id) WHERE NOT revoked;

CALL enable_tenant_isolation('share_links');

-- False for a case that the caller only reads, as a prior or through a grant.
CREATE FUNCTION is_own_case(given_case_id uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM cases
    WHERE tenant_id = get_current_tenant_id() AND id = given_case_id
      AND (location_id = ANY (get_member_location_ids())
        OR (get_member_role() = 'radiologist' AND assignee_id = get_current_user_id())));
END
$$;

GRANT SELECT, INSERT, UPDATE (revoked) ON share_links TO sagitta_member;
CREATE POLICY member_access ON share_links TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND is_own_case(case_id));

CREATE FUNCTION revoke_case_links() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE share_links SET revoked = true WHERE tenant_id = NEW.tenant_id AND case_id = NEW.id;
  RETURN NULL;
END
$$;

CREATE TRIGGER revoke_links AFTER UPDATE OF patient_id, status, is_entered_in_error ON cases FOR EACH ROW
  WHEN (NEW.patient_id <> OLD.patient_id OR NEW.status = 'cancelled' OR NEW.is_entered_in_error)
  EXECUTE FUNCTION revoke_case_links();

CREATE FUNCTION find_share_link(given_token_hash bytea) RETURNS SETOF share_links
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY SELECT * FROM share_links WHERE token_hash = given_token_hash;
END
$$;

-- With needs_report, NULL unless the link includes the report and the report is final.
CREATE FUNCTION get_link_case_id(needs_report boolean DEFAULT false) RETURNS uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN (
    SELECT c.id FROM share_links l JOIN cases c ON c.tenant_id = l.tenant_id AND c.id = l.case_id
    WHERE l.tenant_id = get_current_tenant_id()
      AND l.id = nullif(current_setting('sagitta.share_link_id', true), '')::uuid
      AND NOT l.revoked AND (NOT needs_report OR (l.include_report AND c.status = 'final')));
END
$$;

-- The case and report queries read these too. Without a policy, a link sees no row of them.
GRANT SELECT ON case_releases, critical_results, critical_result_communications TO sagitta_link;
GRANT SELECT (id, display_name) ON users TO sagitta_link;

GRANT SELECT ON cases, studies, series, locations, report_versions, addenda TO sagitta_link;
GRANT SELECT (tenant_id, id, mrn, first_name, last_name, birth_date, sex) ON patients TO sagitta_link;
GRANT INSERT ON audit_events TO sagitta_link;

CREATE POLICY link_read ON cases FOR SELECT TO sagitta_link
  USING (tenant_id = (SELECT get_current_tenant_id()) AND id = (SELECT get_link_case_id()));
CREATE POLICY link_read ON studies FOR SELECT TO sagitta_link
  USING (tenant_id = (SELECT get_current_tenant_id()) AND case_id = (SELECT get_link_case_id()));
-- A dose screen has the patient's name in its pixels.
CREATE POLICY link_read ON series FOR SELECT TO sagitta_link
  USING (tenant_id = (SELECT get_current_tenant_id())
    AND case_id = get_link_case_id(needs_report => kind = 'dose_screen'));
CREATE POLICY link_read ON locations FOR SELECT TO sagitta_link
  USING (tenant_id = (SELECT get_current_tenant_id()) AND id = (SELECT location_id FROM cases));
CREATE POLICY link_read ON patients FOR SELECT TO sagitta_link
  USING (tenant_id = (SELECT get_current_tenant_id())
    AND id = (SELECT patient_id FROM cases WHERE cases.id = get_link_case_id(needs_report => true)));
CREATE POLICY link_read ON report_versions FOR SELECT TO sagitta_link
  USING (tenant_id = (SELECT get_current_tenant_id())
    AND case_id = (SELECT get_link_case_id(needs_report => true)) AND status = 'final');
CREATE POLICY link_read ON addenda FOR SELECT TO sagitta_link
  USING (tenant_id = (SELECT get_current_tenant_id())
    AND case_id = (SELECT get_link_case_id(needs_report => true)));
CREATE POLICY link_insert ON audit_events FOR INSERT TO sagitta_link
  WITH CHECK (tenant_id = (SELECT get_current_tenant_id()) AND user_id IS NULL);
