-- Up Migration

-- A browser's download sends no Authorization header, so its URL holds a short-lived token.
CREATE TABLE study_exports (
  tenant_id uuid NOT NULL,
  token_hash bytea PRIMARY KEY,
  case_id uuid NOT NULL,
  user_id uuid NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  FOREIGN KEY (tenant_id, case_id) REFERENCES cases,
  FOREIGN KEY (tenant_id, user_id) REFERENCES memberships (tenant_id, user_id)
);

CALL enable_tenant_isolation('study_exports');

GRANT SELECT, INSERT, DELETE ON study_exports TO sagitta_member;
CREATE POLICY member_access ON study_exports TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND user_id = (SELECT get_current_user_id()));

CREATE FUNCTION find_study_export(given_token_hash bytea, at timestamptz) RETURNS SETOF study_exports
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY SELECT * FROM study_exports WHERE token_hash = given_token_hash AND expires_at > at;
END
$$;
