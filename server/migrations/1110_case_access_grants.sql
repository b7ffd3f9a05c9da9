-- Up Migration

CREATE TABLE case_access_grants (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  case_id uuid NOT NULL,
  recipient_id uuid NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  UNIQUE (tenant_id, case_id, recipient_id),
  FOREIGN KEY (tenant_id, case_id) REFERENCES cases,
  FOREIGN KEY (tenant_id, recipient_id) REFERENCES memberships (tenant_id, user_id),
  FOREIGN KEY (tenant_id, created_by) REFERENCES memberships (tenant_id, user_id)
);
CREATE INDEX ON case_access_grants (tenant_id, recipient_id, created_at, id);

CALL enable_tenant_isolation('case_access_grants');

GRANT SELECT, INSERT, DELETE ON case_access_grants TO sagitta_member;
CREATE POLICY member_access ON case_access_grants TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND is_own_case(case_id));
CREATE POLICY recipient_read ON case_access_grants FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND recipient_id = (SELECT get_current_user_id()));

CREATE FUNCTION get_granted_case_ids() RETURNS uuid[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  member_tenant_id uuid := get_member_tenant_id();
BEGIN
  RETURN ARRAY(
    SELECT case_id FROM case_access_grants
    WHERE tenant_id = member_tenant_id AND recipient_id = get_current_user_id());
END
$$;

ALTER POLICY member_read ON cases
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (
    location_id = ANY ((SELECT get_member_location_ids())::uuid[])
    OR id = ANY ((SELECT get_granted_case_ids())::uuid[])
    OR ((SELECT get_member_role() = 'radiologist') AND is_reader_of_patient(patient_id))));

-- The measurements of a case that the caller only reads, as a prior or through a grant, are read-only.
CREATE POLICY own_case_insert ON measurements AS RESTRICTIVE FOR INSERT TO sagitta_member
  WITH CHECK (is_own_case(case_id));
CREATE POLICY own_case_update ON measurements AS RESTRICTIVE FOR UPDATE TO sagitta_member
  USING (is_own_case(case_id));
CREATE POLICY own_case_delete ON measurements AS RESTRICTIVE FOR DELETE TO sagitta_member
  USING (is_own_case(case_id));

-- A grant opens no row of patients or locations, because a policy can't hide
-- their other columns. This is all that the recipient learns of the two.
CREATE FUNCTION get_granted_case_header(given_case_id uuid) RETURNS json
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN (
    SELECT json_build_object(
      'locationName', l.name, 'locationTimezone', l.timezone,
      'patient', json_build_object(
        'id', p.id, 'mrn', p.mrn, 'firstName', p.first_name, 'lastName', p.last_name,
        'birthDate', p.birth_date, 'sex', p.sex))
    FROM case_access_grants g
    JOIN cases c ON c.tenant_id = g.tenant_id AND c.id = g.case_id
    JOIN patients p ON p.tenant_id = c.tenant_id AND p.id = c.patient_id
    JOIN locations l ON l.tenant_id = c.tenant_id AND l.id = c.location_id
    WHERE g.tenant_id = (SELECT get_member_tenant_id()) AND g.case_id = given_case_id
      AND g.recipient_id = get_current_user_id());
END
$$;
