-- Up Migration

-- The condition of is_reader_of_patient as a subquery, which costs an eighth of
-- the function's call. A worklist page tests it for each row.
-- OFFSET 0 keeps the planner from hashing every visible case of the tenant.
ALTER POLICY member_read ON patients
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (
    location_ids && (SELECT get_record_location_ids())
    OR ((SELECT get_member_role() = 'radiologist') AND EXISTS (
      SELECT FROM cases
      WHERE cases.tenant_id = patients.tenant_id AND cases.patient_id = patients.id
        AND (cases.location_id = ANY ((SELECT get_member_location_ids())::uuid[])
          OR cases.assignee_id = (SELECT get_current_user_id()))
      OFFSET 0))));
