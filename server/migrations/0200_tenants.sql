-- Up Migration

CREATE TABLE tenants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  pending_threshold_hours int NOT NULL DEFAULT 4 CHECK (pending_threshold_hours > 0),
  currency text NOT NULL DEFAULT 'USD' CHECK (currency ~ '^[A-Z]{3}$'),
  is_setup_dismissed boolean NOT NULL DEFAULT false,
  revision int NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL
);

-- The key of the tenant's stored files, wrapped by STORAGE_ENCRYPTION_KEY.
CREATE TABLE tenant_keys (
  tenant_id uuid PRIMARY KEY REFERENCES tenants,
  wrapped_key bytea NOT NULL
);

CREATE TABLE locations (
  tenant_id uuid NOT NULL REFERENCES tenants,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  timezone text NOT NULL,
  country text CHECK (country ~ '^[A-Z]{2}$'),
  address text NOT NULL DEFAULT '',
  after_hours_phone text,
  mrn_prefix text NOT NULL DEFAULT '',
  revision int NOT NULL DEFAULT 1,
  PRIMARY KEY (tenant_id, id)
);

CREATE TABLE memberships (
  tenant_id uuid NOT NULL REFERENCES tenants,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  role text NOT NULL CHECK (role IN ('admin', 'radiologist', 'staff')),
  location_ids uuid[] NOT NULL DEFAULT '{}',
  can_sign_reports boolean NOT NULL,
  active boolean NOT NULL DEFAULT true,
  revision int NOT NULL DEFAULT 1,
  PRIMARY KEY (tenant_id, id),
  UNIQUE (user_id, tenant_id),
  CHECK (role = 'admin' OR can_sign_reports = (role = 'radiologist'))
);

COMMENT ON COLUMN memberships.role IS '@type Role from tenants/permissions.ts';

CREATE FUNCTION check_location_ids() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF NOT NEW.location_ids <@ ARRAY(SELECT id FROM locations WHERE tenant_id = NEW.tenant_id) THEN
    RAISE EXCEPTION '%.location_ids holds an id that is not a location of tenant_id', TG_TABLE_NAME
      USING ERRCODE = 'foreign_key_violation';
  END IF;
  RETURN NULL;
END
$$;

-- The equivalent of a foreign key for the array location_ids. Locations are never deleted.
CREATE PROCEDURE enforce_location_ids(target regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER check_location_ids AFTER INSERT OR UPDATE OF location_ids ON %s
     FOR EACH ROW EXECUTE FUNCTION check_location_ids()', target);
END
$$;

CALL enforce_location_ids('memberships');

-- The get_member_* functions return NULL without an active membership. Policies
-- call them as (SELECT ...), which evaluates them once per query.
CREATE FUNCTION get_member_role() RETURNS text
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN (
    SELECT role FROM memberships
    WHERE tenant_id = get_current_tenant_id() AND user_id = get_current_user_id() AND active);
END
$$;

CREATE FUNCTION get_member_tenant_id() RETURNS uuid LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN CASE WHEN public.get_member_role() IS NOT NULL THEN public.get_current_tenant_id() END;
END
$$;

-- An admin has every location of the tenant.
CREATE FUNCTION get_member_location_ids() RETURNS uuid[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN (
    SELECT CASE role
      WHEN 'admin' THEN ARRAY(SELECT id FROM locations WHERE tenant_id = memberships.tenant_id)
      ELSE location_ids
    END
    FROM memberships
    WHERE tenant_id = get_current_tenant_id() AND user_id = get_current_user_id() AND active);
END
$$;

-- Resolves a bearer token and X-Tenant-Id in one round trip.
CREATE FUNCTION authenticate_session(given_token_hash bytea, given_tenant_id uuid, at timestamptz)
RETURNS TABLE (session_id uuid, user_id uuid, expires_at timestamptz, is_locked boolean, membership json)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
  SELECT s.id, s.user_id, s.expires_at::timestamptz, s.locks_at <= at, (
    SELECT json_build_object(
      'tenantId', m.tenant_id, 'role', m.role,
      'locationIds', m.location_ids, 'canSignReports', m.can_sign_reports)
    FROM memberships m
    WHERE m.user_id = s.user_id AND m.tenant_id = given_tenant_id AND m.active)
  FROM sessions s
  WHERE s.token_hash = given_token_hash AND s.expires_at > at;
END
$$;

CALL enable_tenant_isolation('tenants', 'id');
CALL enable_tenant_isolation('tenant_keys');
CALL enable_tenant_isolation('locations');
CALL enable_tenant_isolation('memberships');

GRANT SELECT ON tenants, memberships TO sagitta_account;
CREATE POLICY account_read ON memberships FOR SELECT TO sagitta_account
  USING (user_id = (SELECT get_current_user_id()) AND active);
CREATE POLICY account_read ON tenants FOR SELECT TO sagitta_account
  USING (EXISTS (SELECT FROM memberships WHERE tenant_id = tenants.id));

GRANT SELECT ON tenants, locations, memberships TO sagitta_member;
CREATE POLICY member_read ON tenants FOR SELECT TO sagitta_member
  USING (id = (SELECT get_member_tenant_id()));

GRANT UPDATE ON tenants TO sagitta_member;
CREATE POLICY admin_update ON tenants FOR UPDATE TO sagitta_member
  USING (id = (SELECT get_member_tenant_id()) AND (SELECT get_member_role() = 'admin'));

GRANT INSERT, UPDATE ON locations TO sagitta_member;
CREATE POLICY admin_insert ON locations FOR INSERT TO sagitta_member
  WITH CHECK (tenant_id = (SELECT get_member_tenant_id()) AND (SELECT get_member_role() = 'admin'));
CREATE POLICY admin_update ON locations FOR UPDATE TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (SELECT get_member_role() = 'admin'));

-- A radiologist can be assigned a case of any location.
CREATE POLICY member_read ON locations FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (
    (SELECT get_member_role()) <> 'staff'
    OR id = ANY ((SELECT get_member_location_ids())::uuid[])));

-- Staff see the provider's team and their own centre's, never another centre's staff.
CREATE POLICY member_read ON memberships FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (
    role <> 'staff'
    OR user_id = (SELECT get_current_user_id())
    OR (SELECT get_member_role()) <> 'staff'
    OR location_ids && (SELECT get_member_location_ids())));

ALTER TABLE users ENABLE ROW LEVEL SECURITY;
CREATE POLICY account_access ON users TO sagitta_account USING (true);
GRANT SELECT (id, email, display_name, signature_name) ON users TO sagitta_member, sagitta_system;
CREATE POLICY colleague_read ON users FOR SELECT TO sagitta_member, sagitta_system
  USING (EXISTS (SELECT FROM memberships WHERE user_id = users.id));
