-- Up Migration

CREATE TABLE messages (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL,
  case_id uuid NOT NULL,
  -- Counts the case's messages from 1, in commit order.
  sequence int NOT NULL,
  author_id uuid NOT NULL,
  -- Copied, because staff can't read the account of someone who moved to another centre.
  author_name text NOT NULL,
  author_role text NOT NULL,
  text text NOT NULL CHECK (length(text) <= 2000),
  instance_id uuid,
  frame_number int CHECK (frame_number > 0),
  voi_window jsonb,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  UNIQUE (tenant_id, case_id, sequence),
  FOREIGN KEY (tenant_id, case_id) REFERENCES cases,
  FOREIGN KEY (tenant_id, instance_id) REFERENCES instances,
  FOREIGN KEY (tenant_id, author_id) REFERENCES memberships (tenant_id, user_id),
  CHECK ((instance_id IS NULL) = (frame_number IS NULL))
);
COMMENT ON COLUMN messages.author_role IS '@type Role from tenants/permissions.ts';
COMMENT ON COLUMN messages.voi_window IS '@type VoiWindow from imaging/frameInfo.ts';

-- The user has read the case's messages up to sequence.
CREATE TABLE message_read_positions (
  tenant_id uuid NOT NULL,
  user_id uuid NOT NULL,
  case_id uuid NOT NULL,
  sequence int NOT NULL,
  PRIMARY KEY (tenant_id, user_id, case_id),
  FOREIGN KEY (tenant_id, case_id, sequence) REFERENCES messages (tenant_id, case_id, sequence),
  FOREIGN KEY (tenant_id, user_id) REFERENCES memberships (tenant_id, user_id)
);

CALL enable_tenant_isolation('messages');
CALL enable_tenant_isolation('message_read_positions');

-- OFFSET 0 keeps the planner from hashing every visible case of the tenant.
GRANT SELECT, INSERT ON messages TO sagitta_member;
CREATE POLICY member_access ON messages TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND EXISTS (
    SELECT FROM cases WHERE cases.tenant_id = messages.tenant_id AND cases.id = messages.case_id OFFSET 0));
CREATE POLICY author_insert ON messages AS RESTRICTIVE FOR INSERT TO sagitta_member
  WITH CHECK (author_id = (SELECT get_current_user_id()) AND (instance_id IS NULL OR EXISTS (
    SELECT FROM instances
    WHERE instances.tenant_id = messages.tenant_id AND instances.id = messages.instance_id
      AND instances.case_id = messages.case_id OFFSET 0)));

GRANT SELECT, INSERT, UPDATE (sequence) ON message_read_positions TO sagitta_member;
CREATE POLICY member_access ON message_read_positions TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND user_id = (SELECT get_current_user_id()));
