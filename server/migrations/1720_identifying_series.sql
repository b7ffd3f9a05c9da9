-- Up Migration

-- True once the pixels of any of the series' instances may show the patient's name or ID.
ALTER TABLE series ADD may_show_identifiers boolean NOT NULL DEFAULT false;

UPDATE series SET may_show_identifiers = true
WHERE (tenant_id, id) IN (SELECT tenant_id, series_id FROM instances WHERE instances.may_show_identifiers);

CREATE FUNCTION flag_identifying_series() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE public.series SET may_show_identifiers = true
  WHERE tenant_id = NEW.tenant_id AND id = NEW.series_id AND NOT may_show_identifiers;
  RETURN NULL;
END
$$;

CREATE TRIGGER flag_series AFTER INSERT ON instances FOR EACH ROW
  WHEN (NEW.may_show_identifiers AND NEW.series_id IS NOT NULL)
  EXECUTE FUNCTION flag_identifying_series();

DROP FUNCTION get_series_version;
CREATE FUNCTION get_series_version(given_series_id uuid)
RETURNS TABLE (
  "tenantId" uuid, id uuid, "caseId" uuid, "instanceRevision" int, "packRevision" int, "mayShowIdentifiers" boolean)
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN QUERY
  SELECT s.tenant_id, s.id, s.case_id, s.instance_revision, s.pack_revision, s.may_show_identifiers
  FROM series s WHERE s.tenant_id = get_current_tenant_id() AND s.id = given_series_id;
END
$$;

ALTER TABLE share_links ADD include_identifying_series boolean NOT NULL DEFAULT false;

CREATE FUNCTION includes_identifying_series() RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM share_links
    WHERE tenant_id = get_current_tenant_id()
      AND id = nullif(current_setting('sagitta.share_link_id', true), '')::uuid
      AND include_identifying_series);
END
$$;

ALTER POLICY link_read ON series
  USING (tenant_id = (SELECT get_current_tenant_id()) AND case_id = get_link_case_id(
    needs_report => may_show_identifiers AND NOT (SELECT includes_identifying_series())));
