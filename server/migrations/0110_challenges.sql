-- Up Migration

-- A sign-in, registration or reset that waits for its e-mailed code.
CREATE TABLE challenges (
  -- Only the client has the id. It also salts code_hash, so a copy of this
  -- table doesn't permit trying the million possible codes.
  id_hash bytea PRIMARY KEY,
  kind text NOT NULL,
  email text NOT NULL,
  -- Registration: the new account's. Sign-in: the one that was checked.
  password_hash text,
  display_name text,
  -- NULL for a decoy, which no code completes.
  code_hash bytea,
  code_expires_at timestamptz(3) NOT NULL,
  attempt_count int NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON challenges (created_at);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points int NOT NULL DEFAULT 0,
  expire bigint
);
CREATE INDEX ON rate_limits (expire);

GRANT SELECT, INSERT, UPDATE, DELETE ON challenges, rate_limits TO sagitta_account;
