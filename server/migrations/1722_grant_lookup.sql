-- Up Migration

-- Whether the caller has received a grant of this case or, for NULL, of any.
CREATE FUNCTION has_case_grant(given_case_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF given_case_id IS NULL THEN
    RETURN EXISTS (
      SELECT FROM case_access_grants
      WHERE tenant_id = get_current_tenant_id() AND recipient_id = get_current_user_id());
  END IF;
  RETURN EXISTS (
    SELECT FROM case_access_grants
    WHERE tenant_id = get_current_tenant_id() AND case_id = given_case_id AND recipient_id = get_current_user_id());
END
$$;

-- One lookup per row, in place of a list of every grant that the caller has ever received.
ALTER POLICY member_read ON cases
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (
    location_id = ANY ((SELECT get_member_location_ids())::uuid[])
    OR ((SELECT has_case_grant(NULL)) AND has_case_grant(id))
    OR ((SELECT get_member_role() = 'radiologist') AND is_reader_of_patient(patient_id))));

DROP FUNCTION get_granted_case_ids;
