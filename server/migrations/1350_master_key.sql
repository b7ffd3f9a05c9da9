-- Up Migration

-- One row, which identifies the key that wraps every row of tenant_keys. It is
-- NULL until a process has started. Whoever wraps a key holds the row's lock.
CREATE TABLE master_key (
  is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
  fingerprint text
);
INSERT INTO master_key DEFAULT VALUES;

CREATE FUNCTION lock_master_key_fingerprint() RETURNS text
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp
BEGIN ATOMIC
  SELECT fingerprint FROM master_key FOR SHARE;
END;

-- The keys that each running process has, so that a rotation locks none out.
CREATE TABLE master_key_holders (
  id uuid PRIMARY KEY,
  process_name text NOT NULL,
  fingerprints text[] NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
