-- Up Migration

-- The checks that precede each frame and each uploaded file. They run under the
-- caller's row policies. They are functions because PL/pgSQL keeps their plans,
-- and planning the policies costs more than running them.

CREATE FUNCTION get_series_version(given_series_id uuid)
RETURNS TABLE ("tenantId" uuid, id uuid, "caseId" uuid, "instanceRevision" int, "packRevision" int)
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN QUERY
  SELECT s.tenant_id, s.id, s.case_id, s.instance_revision, s.pack_revision
  FROM series s WHERE s.tenant_id = get_current_tenant_id() AND s.id = given_series_id;
END
$$;

CREATE INDEX ON withheld_files (tenant_id, case_id, sop_instance_uid);

CREATE FUNCTION get_upload_target(given_case_id uuid, given_sop_instance_uid text)
RETURNS TABLE (status text, "studyInstanceUid" text, "otherByteCount" bigint)
LANGUAGE plpgsql STABLE AS $$
DECLARE
  tenant uuid := get_current_tenant_id();
BEGIN
  RETURN QUERY
  SELECT c.status, c.study_instance_uid,
    coalesce((SELECT byte_count FROM studies WHERE tenant_id = tenant AND case_id = given_case_id), 0)
    - coalesce(
      (SELECT byte_count FROM instances
       WHERE tenant_id = tenant AND case_id = given_case_id AND sop_instance_uid = given_sop_instance_uid LIMIT 1),
      (SELECT byte_count FROM withheld_files
       WHERE tenant_id = tenant AND case_id = given_case_id AND sop_instance_uid = given_sop_instance_uid LIMIT 1),
      0)
  FROM cases c WHERE c.tenant_id = tenant AND c.id = given_case_id;
END
$$;
