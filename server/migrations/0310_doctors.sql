-- Up Migration

CREATE TABLE doctors (
  tenant_id uuid NOT NULL REFERENCES tenants,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  location_ids uuid[] NOT NULL CHECK (cardinality(location_ids) > 0),
  name text NOT NULL,
  specialty text NOT NULL DEFAULT '',
  phone text,
  user_id uuid,
  is_archived boolean NOT NULL DEFAULT false,
  search_text text NOT NULL GENERATED ALWAYS AS (
    fold_search_text(name || ' ' || specialty || ' ' || coalesce(phone, ''))) STORED,
  revision int NOT NULL DEFAULT 1,
  PRIMARY KEY (tenant_id, id),
  -- With two records, one person could be booked twice at the same time.
  CONSTRAINT doctors_user_key UNIQUE (tenant_id, user_id),
  FOREIGN KEY (tenant_id, user_id) REFERENCES memberships (tenant_id, user_id)
);

-- A record keeps showing its doctor after the doctor has left the caller's locations.
CREATE FUNCTION get_doctor_name(given_doctor_id uuid) RETURNS text
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN (SELECT name FROM doctors WHERE tenant_id = get_current_tenant_id() AND id = given_doctor_id);
END
$$;

CREATE FUNCTION is_doctor_at_location(given_doctor_id uuid, given_location_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM doctors
    WHERE tenant_id = get_current_tenant_id() AND id = given_doctor_id
      AND given_location_id = ANY (location_ids));
END
$$;

CALL enable_tenant_isolation('doctors');
CALL enforce_location_ids('doctors');

GRANT SELECT, INSERT, UPDATE, DELETE ON doctors TO sagitta_member;
CREATE POLICY member_read ON doctors FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id())
    AND location_ids && (SELECT get_member_location_ids()));
CREATE POLICY admin_access ON doctors TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (SELECT get_member_role() = 'admin'));
