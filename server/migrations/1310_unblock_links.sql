-- Up Migration

-- An e-mailed link with which the owner of an address exempts their own network
-- from the per-account limits that strangers have exhausted.
CREATE TABLE unblock_links (
  token_hash bytea PRIMARY KEY,
  email text NOT NULL,
  -- From which the link was last confirmed.
  network text,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON unblock_links (email, network) WHERE network IS NOT NULL;
CREATE INDEX ON unblock_links (expires_at);

GRANT SELECT, INSERT, UPDATE, DELETE ON unblock_links TO sagitta_account;
