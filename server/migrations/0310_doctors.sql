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
  revision int NOT NULL DEFAULT 1,
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, user_id) REFERENCES memberships (tenant_id, user_id)
);

CALL enable_tenant_isolation('doctors');

GRANT SELECT ON doctors TO sagitta_member;
CREATE POLICY member_read ON doctors FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id())
    AND location_ids && (SELECT get_member_location_ids()));
