-- Up Migration

-- A logo is uploaded before its location's form is saved, so the location refers to it.
CREATE TABLE logos (
  tenant_id uuid NOT NULL REFERENCES tenants,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  png bytea NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id)
);

ALTER TABLE locations ADD COLUMN logo_id uuid, ADD FOREIGN KEY (tenant_id, logo_id) REFERENCES logos;

CALL enable_tenant_isolation('logos');

GRANT SELECT, INSERT, DELETE ON logos TO sagitta_member;
CREATE POLICY admin_access ON logos TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (SELECT get_member_role() = 'admin'));
