-- Up Migration

-- A subscription outlives its session's lock and expiry. It ends when the session
-- is deleted: by a sign-out, a revocation, or a change of password.
CREATE TABLE push_subscriptions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  -- The device token or the endpoint in `destination`.
  address text NOT NULL UNIQUE,
  destination jsonb NOT NULL,
  language text NOT NULL
);
COMMENT ON COLUMN push_subscriptions.destination IS '@type PushDestination from push/schemas.ts';
COMMENT ON COLUMN push_subscriptions.language IS '@type Language from auth/schemas.ts';
CREATE INDEX ON push_subscriptions (user_id);

ALTER TABLE push_subscriptions ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE, DELETE ON push_subscriptions TO sagitta_account;
CREATE POLICY account_access ON push_subscriptions TO sagitta_account
  USING (user_id = (SELECT get_current_user_id()));
GRANT SELECT (id, user_id) ON push_subscriptions TO sagitta_system;
CREATE POLICY colleague_read ON push_subscriptions FOR SELECT TO sagitta_system
  USING (EXISTS (SELECT FROM memberships WHERE user_id = push_subscriptions.user_id));

-- A device has one user, and a session one device. The lock serializes the
-- windows of a browser, which all register at once.
CREATE FUNCTION remove_replaced_push_subscriptions(given_session_id uuid, given_address text)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(hashtextextended(given_address, 0));
  DELETE FROM push_subscriptions WHERE address = given_address AND session_id <> given_session_id;
END
$$;
