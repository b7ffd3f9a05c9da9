-- Up Migration

-- What a case's files say about it. Members only read the tables of this file;
-- the server writes them, while it holds the case's row lock.
CREATE TABLE studies (
  tenant_id uuid NOT NULL,
  case_id uuid NOT NULL,
  -- Withheld files count too.
  file_count int NOT NULL,
  byte_count bigint NOT NULL,
  study_date date,
  study_time text,
  description text,
  -- Each distinct patient that the stored files state, in order of arrival.
  accepted_patients jsonb NOT NULL DEFAULT '[]',
  last_viewed_at timestamptz(3),
  PRIMARY KEY (tenant_id, case_id),
  FOREIGN KEY (tenant_id, case_id) REFERENCES cases
);

CREATE TABLE series (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  case_id uuid NOT NULL,
  series_uid text NOT NULL,
  series_number int,
  description text NOT NULL,
  modality text NOT NULL,
  kind text NOT NULL DEFAULT 'diagnostic' CHECK (kind IN ('diagnostic', 'localizer', 'dose_screen')),
  frame_count int NOT NULL DEFAULT 0,
  pixel_spacing_mm double precision[],
  default_window double precision,
  default_level double precision,
  -- Raised by each change of the series' instances and packs. Processes key their caches by them.
  instance_revision int NOT NULL DEFAULT 1,
  pack_revision int NOT NULL DEFAULT 1,
  -- The instance_revision whose frames are all in packs, or 0.
  packed_instance_revision int NOT NULL DEFAULT 0,
  PRIMARY KEY (tenant_id, id),
  UNIQUE (tenant_id, case_id, series_uid),
  FOREIGN KEY (tenant_id, case_id) REFERENCES cases
);
COMMENT ON COLUMN series.kind IS '@type SeriesKind from imaging/series.ts';

-- One original file.
CREATE TABLE instances (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL,
  case_id uuid NOT NULL,
  -- NULL unless the file was displayable when it arrived.
  series_id uuid,
  sop_instance_uid text NOT NULL,
  sop_class_uid text NOT NULL,
  is_image boolean NOT NULL,
  undisplayable_reason text,
  frame_count int NOT NULL,
  frames json NOT NULL,
  pixel_layout json,
  title text NOT NULL,
  -- Where the pixel data or the document is in the file, and its checksum.
  content json NOT NULL,
  file_name text NOT NULL,
  object_key text NOT NULL,
  byte_count bigint NOT NULL,
  sha256 text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  -- A UID repeats only where a readable copy followed an undisplayable one.
  UNIQUE (tenant_id, case_id, sop_instance_uid, sha256),
  FOREIGN KEY (tenant_id, case_id) REFERENCES cases,
  FOREIGN KEY (tenant_id, series_id) REFERENCES series
);
COMMENT ON COLUMN instances.undisplayable_reason IS '@type UndisplayableReason from uploads/schemas.ts';
CREATE INDEX ON instances (tenant_id, series_id);

-- Files that contradict the case's patient. They are kept apart from instances,
-- so that no query for images can return one.
CREATE TABLE withheld_files (
  tenant_id uuid NOT NULL,
  case_id uuid NOT NULL,
  sha256 text NOT NULL,
  sop_instance_uid text NOT NULL,
  mismatch_id text NOT NULL,
  patient jsonb NOT NULL,
  -- Everything needed to make it an instance.
  received_file json NOT NULL,
  object_key text NOT NULL,
  byte_count bigint NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, case_id, sha256),
  FOREIGN KEY (tenant_id, case_id) REFERENCES cases
);

-- Selected files that the case doesn't hold: skipped, refused or dropped.
CREATE TABLE omitted_files (
  tenant_id uuid NOT NULL,
  case_id uuid NOT NULL,
  -- Either may be empty.
  sop_instance_uid text NOT NULL,
  file_name text NOT NULL,
  -- Tells apart files that have no UID and the same name.
  discriminator text NOT NULL DEFAULT '',
  reason text NOT NULL,
  PRIMARY KEY (tenant_id, case_id, sop_instance_uid, file_name, discriminator),
  FOREIGN KEY (tenant_id, case_id) REFERENCES cases
);
COMMENT ON COLUMN omitted_files.reason IS '@type OmissionReason from uploads/schemas.ts';

-- Transcoded frames and previews: a cache of the originals.
CREATE TABLE frame_packs (
  tenant_id uuid NOT NULL,
  series_id uuid NOT NULL,
  object_key text NOT NULL,
  byte_count bigint NOT NULL,
  entries json NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, series_id, object_key),
  FOREIGN KEY (tenant_id, series_id) REFERENCES series
);

CREATE INDEX ON cases (tenant_id, study_instance_uid) WHERE study_instance_uid IS NOT NULL;

CALL enable_tenant_isolation('frame_packs');

-- OFFSET 0 keeps the planner from hashing every visible case of the tenant.
DO $$
DECLARE
  target regclass;
BEGIN
  FOREACH target IN ARRAY '{studies, series, instances, withheld_files, omitted_files}'::regclass[] LOOP
    CALL enable_tenant_isolation(target);
    EXECUTE format(
      'CREATE POLICY member_read ON %1$s FOR SELECT TO sagitta_member
       USING (tenant_id = (SELECT get_member_tenant_id()) AND EXISTS (
         SELECT FROM cases WHERE cases.tenant_id = %1$s.tenant_id AND cases.id = %1$s.case_id OFFSET 0))',
      target);
  END LOOP;
END
$$;

GRANT SELECT ON studies, series, instances, omitted_files TO sagitta_member;
GRANT SELECT (tenant_id, case_id, sha256, sop_instance_uid, byte_count) ON withheld_files TO sagitta_member;
