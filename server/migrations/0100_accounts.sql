-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(btrim(email))),
  password_hash text NOT NULL,
  display_name text NOT NULL,
  signature_name text,
  disclaimer_accepted_at timestamptz(3),
  -- Encrypts drafts and cached records on the user's devices. Two UUIDs give 244 random bits.
  storage_key bytea NOT NULL
    DEFAULT sha256(uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid())),
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  token_hash bytea NOT NULL UNIQUE,
  -- Of the secret that a phone presents in place of the password.
  unlock_secret_hash bytea,
  device_name text NOT NULL DEFAULT '',
  is_mobile boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  last_active_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  -- The session is locked from this moment on. User activity moves it forward.
  locks_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE reauth_tokens (
  token_hash bytea PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON reauth_tokens (session_id);

GRANT SELECT, INSERT, UPDATE, DELETE ON users, sessions, reauth_tokens TO sagitta_account;

-- Runs in the signing transaction, so a refused signature leaves the token usable.
CREATE FUNCTION consume_reauth_token(given_token_hash bytea, given_session_id uuid, at timestamptz)
RETURNS boolean LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM reauth_tokens
  WHERE token_hash = given_token_hash AND session_id = given_session_id AND expires_at > at;
  RETURN FOUND;
END
$$;
