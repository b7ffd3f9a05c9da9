-- Up Migration

-- sagitta_account: the pool's default role. Accounts and sessions, no tenant data.
-- sagitta_member:  a request, limited by the caller's active membership.
-- sagitta_system:  a job or a server-side rule, limited to one tenant.
--
-- Roles are cluster-wide, so a migration of another database may create them
-- at the same moment.
CREATE PROCEDURE create_application_role(role_name text) LANGUAGE plpgsql AS $$
DECLARE
  set_role_privilege text := CASE
    WHEN current_setting('server_version_num')::int >= 160000 THEN 'SET'
    ELSE 'MEMBER'
  END;
BEGIN
  BEGIN
    IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = role_name) THEN
      EXECUTE format('CREATE ROLE %I NOLOGIN', role_name);
    END IF;
  EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
  END;
  BEGIN
    IF NOT pg_has_role(role_name, set_role_privilege) THEN
      EXECUTE format('GRANT %I TO CURRENT_USER', role_name);
    END IF;
  EXCEPTION WHEN unique_violation THEN NULL;
  END;
  EXECUTE format('GRANT USAGE ON SCHEMA public TO %I', role_name);
END
$$;

CALL create_application_role('sagitta_account');
CALL create_application_role('sagitta_member');
CALL create_application_role('sagitta_system');

-- A setting that an earlier transaction set locally reads as '', not NULL.
CREATE FUNCTION get_current_user_id() RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting('sagitta.user_id', true), '')::uuid;

CREATE FUNCTION get_current_tenant_id() RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting('sagitta.tenant_id', true), '')::uuid;

-- Every table with tenant data calls this, then adds its own grants and
-- policies for sagitta_member. Without owner_access, FORCE would hide all rows
-- from data migrations and SECURITY DEFINER functions.
CREATE PROCEDURE enable_tenant_isolation(target regclass, tenant_column name DEFAULT 'tenant_id')
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY', target);
  EXECUTE format('CREATE POLICY owner_access ON %s TO CURRENT_USER USING (true)', target);
  EXECUTE format(
    'CREATE POLICY system_access ON %s TO sagitta_system USING (%I = (SELECT get_current_tenant_id()))',
    target, tenant_column);
  EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %s TO sagitta_system', target);
END
$$;

CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is not allowed on this row of %', TG_OP, TG_TABLE_NAME
    USING ERRCODE = 'restrict_violation';
END
$$;

CREATE PROCEDURE enforce_append_only(target regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON %s
     FOR EACH STATEMENT EXECUTE FUNCTION reject_modification()', target);
END
$$;
