-- Up Migration

CREATE TABLE attachments (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  case_id uuid NOT NULL,
  file_name text NOT NULL,
  content_type text NOT NULL
    CHECK (content_type IN ('application/pdf', 'image/jpeg', 'image/png', 'image/webp')),
  object_key text NOT NULL,
  byte_count int NOT NULL,
  sha256 text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  -- A report may rest on it, so a removed attachment is hidden and not deleted.
  removed_at timestamptz(3),
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, case_id) REFERENCES cases
);
COMMENT ON COLUMN attachments.content_type IS '@type AttachmentContentType from attachments/schemas.ts';
CREATE UNIQUE INDEX ON attachments (tenant_id, case_id, sha256) WHERE removed_at IS NULL;

CALL enable_tenant_isolation('attachments');

-- The server writes, while it holds the case's row lock.
GRANT SELECT ON attachments TO sagitta_member;
-- OFFSET 0 keeps the planner from hashing every visible case of the tenant.
CREATE POLICY member_read ON attachments FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND EXISTS (
    SELECT FROM cases WHERE cases.tenant_id = attachments.tenant_id AND cases.id = attachments.case_id OFFSET 0));
