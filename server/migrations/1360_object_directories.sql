-- Up Migration

-- The directories of the store that this database's processes have written to,
-- until each has been searched for orphans.
CREATE TABLE object_directories (
  name text PRIMARY KEY,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  database_incarnation text NOT NULL,
  -- It has unreferenced objects that only the operator may delete.
  needs_confirmation boolean NOT NULL DEFAULT false
);

-- B-tree deduplication stores each directory's name once per page, not once per row.
CREATE PROCEDURE index_object_directory(target regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('CREATE INDEX ON %s (split_part(object_key, ''/'', 1) COLLATE "C")', target);
END
$$;

CALL index_object_directory('instances');
CALL index_object_directory('withheld_files');
CALL index_object_directory('attachments');
CALL index_object_directory('frame_packs');
