-- Up Migration

-- A row exists until it is accepted, declined or revoked. The audit log has the history.
CREATE TABLE invitations (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  email text NOT NULL CHECK (email = lower(btrim(email))),
  role text NOT NULL CHECK (role IN ('admin', 'radiologist', 'staff')),
  location_ids uuid[] NOT NULL,
  can_sign_reports boolean NOT NULL,
  language text NOT NULL,
  inviter_id uuid NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  UNIQUE (email, tenant_id),
  FOREIGN KEY (tenant_id, inviter_id) REFERENCES memberships (tenant_id, user_id),
  CHECK (role = 'admin' OR can_sign_reports = (role = 'radiologist'))
);
COMMENT ON COLUMN invitations.role IS '@type Role from tenants/permissions.ts';
COMMENT ON COLUMN invitations.language IS '@type InvitationLanguage from tenants/schemas.ts';

CALL enable_tenant_isolation('invitations');
CALL enforce_location_ids('invitations');

GRANT SELECT, INSERT, UPDATE, DELETE ON invitations TO sagitta_member;
CREATE POLICY admin_access ON invitations TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (SELECT get_member_role() = 'admin'));

GRANT SELECT ON invitations TO sagitta_account;
CREATE POLICY invitee_read ON invitations FOR SELECT TO sagitta_account
  USING (email = (SELECT email FROM users WHERE id = get_current_user_id()));
CREATE POLICY invitee_read ON tenants FOR SELECT TO sagitta_account
  USING (EXISTS (SELECT FROM invitations WHERE tenant_id = tenants.id));

-- Registration asks this before the account exists.
CREATE FUNCTION has_pending_invitation(given_email text, at timestamptz) RETURNS boolean
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp
RETURN EXISTS (SELECT FROM invitations WHERE email = given_email AND expires_at > at);

-- The account to notify of an invitation's change. Members can't read it until it joins.
CREATE FUNCTION find_invitee_id(given_invitation_id uuid) RETURNS uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp
RETURN (
  SELECT u.id FROM invitations i JOIN users u USING (email)
  WHERE i.tenant_id = get_current_tenant_id() AND i.id = given_invitation_id);
