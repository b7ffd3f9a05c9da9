-- Up Migration

CREATE TABLE api_keys (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  location_id uuid NOT NULL,
  name text NOT NULL,
  prefix text NOT NULL,
  secret_hash bytea NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL,
  last_used_at timestamptz(3),
  revoked_at timestamptz(3),
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, location_id) REFERENCES locations
);

-- The latest heartbeat that was sent with a key.
CREATE TABLE gateways (
  tenant_id uuid NOT NULL,
  api_key_id uuid NOT NULL,
  heartbeat jsonb NOT NULL,
  last_heartbeat_at timestamptz(3) NOT NULL,
  is_outage_alerted boolean NOT NULL,
  PRIMARY KEY (tenant_id, api_key_id),
  FOREIGN KEY (tenant_id, api_key_id) REFERENCES api_keys
);
COMMENT ON COLUMN gateways.heartbeat IS '@type Heartbeat from reception/schemas.ts';

CREATE TABLE receivers (
  tenant_id uuid NOT NULL,
  location_id uuid NOT NULL,
  ae_title text NOT NULL,
  port int NOT NULL,
  scanners jsonb NOT NULL,
  revision int NOT NULL,
  PRIMARY KEY (tenant_id, location_id),
  FOREIGN KEY (tenant_id, location_id) REFERENCES locations
);

-- The transfer state of a study that a location has sent. Its row lock precedes that of a case.
CREATE TABLE received_studies (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  location_id uuid NOT NULL,
  study_instance_uid text NOT NULL,
  transfer_status text NOT NULL CHECK (transfer_status IN ('awaiting_gateway', 'awaiting_timeout', 'complete')),
  -- When the inactivity timeout ends. It applies only in awaiting_timeout.
  timeout_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  UNIQUE (tenant_id, location_id, study_instance_uid),
  FOREIGN KEY (tenant_id, location_id) REFERENCES locations
);
COMMENT ON COLUMN received_studies.transfer_status IS '@type TransferStatus from reception/schemas.ts';
CREATE INDEX ON received_studies (tenant_id, timeout_at) WHERE transfer_status = 'awaiting_timeout';

-- A request that is still streaming a study. It expires if its process dies.
CREATE TABLE transfer_leases (
  tenant_id uuid NOT NULL,
  received_study_id uuid NOT NULL,
  request_id uuid NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, received_study_id, request_id),
  FOREIGN KEY (tenant_id, received_study_id) REFERENCES received_studies
);

-- The files of a received study that state one patient, and where they go.
CREATE TABLE file_groups (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  received_study_id uuid NOT NULL,
  location_id uuid NOT NULL,
  -- The first header, and each later one that added to the patient or the order.
  headers jsonb NOT NULL,
  priority text NOT NULL CHECK (priority IN ('stat', 'urgent', 'routine')),
  priority_rank int NOT NULL GENERATED ALWAYS AS (
    CASE priority WHEN 'stat' THEN 0 WHEN 'urgent' THEN 1 ELSE 2 END) STORED,
  status text NOT NULL CHECK (status IN ('waiting', 'resolved', 'discarded')),
  -- NULL if the group needed no review.
  review_reason text,
  case_id uuid,
  -- The case was made from these headers, not ordered beforehand.
  is_case_created boolean NOT NULL DEFAULT false,
  -- A discarded group, once its transfer is complete: it takes no further file.
  is_closed boolean NOT NULL DEFAULT false,
  is_escalated boolean NOT NULL DEFAULT false,
  -- Of the files that arrived while the group waited.
  file_count int NOT NULL DEFAULT 0,
  byte_count bigint NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, received_study_id) REFERENCES received_studies,
  FOREIGN KEY (tenant_id, location_id) REFERENCES locations,
  FOREIGN KEY (tenant_id, case_id) REFERENCES cases,
  CHECK ((status = 'resolved') = (case_id IS NOT NULL)),
  CHECK (status = 'resolved' OR review_reason IS NOT NULL)
);
COMMENT ON COLUMN file_groups.headers IS '@type GroupHeaders from reception/groupHeaders.ts';
COMMENT ON COLUMN file_groups.priority IS '@type Priority from cases/schemas.ts';
COMMENT ON COLUMN file_groups.status IS '@type ReviewStatus from reception/schemas.ts';
COMMENT ON COLUMN file_groups.review_reason IS '@type ReviewReason from reception/schemas.ts';
CREATE INDEX ON file_groups (tenant_id, received_study_id);
CREATE INDEX ON file_groups (tenant_id, priority_rank, created_at, id) WHERE status = 'waiting';

-- The files of a waiting group.
CREATE TABLE review_files (
  tenant_id uuid NOT NULL,
  file_group_id uuid NOT NULL,
  sha256 text NOT NULL,
  sop_instance_uid text NOT NULL,
  -- In order of arrival.
  file_number int NOT NULL,
  -- Everything needed to make it an instance.
  received_file json NOT NULL,
  object_key text NOT NULL,
  byte_count bigint NOT NULL,
  PRIMARY KEY (tenant_id, file_group_id, sha256),
  UNIQUE (tenant_id, file_group_id, file_number),
  FOREIGN KEY (tenant_id, file_group_id) REFERENCES file_groups
);

-- What a discarded group held, so that a gateway isn't asked for it again.
CREATE TABLE discarded_instances (
  tenant_id uuid NOT NULL,
  file_group_id uuid NOT NULL,
  sop_instance_uid text NOT NULL,
  PRIMARY KEY (tenant_id, file_group_id, sop_instance_uid),
  FOREIGN KEY (tenant_id, file_group_id) REFERENCES file_groups
);

-- Instances that weren't stored. Completion moves them to the case's omitted_files.
CREATE TABLE refused_instances (
  tenant_id uuid NOT NULL,
  received_study_id uuid NOT NULL,
  sop_instance_uid text NOT NULL,
  reason text NOT NULL,
  PRIMARY KEY (tenant_id, received_study_id, sop_instance_uid),
  FOREIGN KEY (tenant_id, received_study_id) REFERENCES received_studies
);
COMMENT ON COLUMN refused_instances.reason IS '@type DropReason from uploads/schemas.ts';

CALL enable_tenant_isolation('api_keys');
CALL enable_tenant_isolation('gateways');
CALL enable_tenant_isolation('receivers');
CALL enable_tenant_isolation('received_studies');
CALL enable_tenant_isolation('transfer_leases');
CALL enable_tenant_isolation('file_groups');
CALL enable_tenant_isolation('review_files');
CALL enable_tenant_isolation('discarded_instances');
CALL enable_tenant_isolation('refused_instances');

GRANT SELECT (tenant_id, id, location_id, name, prefix, created_at, last_used_at, revoked_at),
  INSERT, UPDATE (revoked_at) ON api_keys TO sagitta_member;
GRANT SELECT, INSERT, UPDATE ON receivers TO sagitta_member;
GRANT SELECT ON gateways, received_studies, file_groups TO sagitta_member;

CREATE POLICY admin_access ON api_keys TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (SELECT get_member_role() = 'admin'));
CREATE POLICY admin_access ON receivers TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (SELECT get_member_role() = 'admin'));
CREATE POLICY admin_read ON gateways FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (SELECT get_member_role() = 'admin'));
CREATE POLICY member_read ON received_studies FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id())
    AND location_id = ANY ((SELECT get_record_location_ids())::uuid[]));
CREATE POLICY member_read ON file_groups FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id())
    AND location_id = ANY ((SELECT get_record_location_ids())::uuid[]));

-- Resolves a key in one round trip. last_used_at is written once a minute at most.
CREATE FUNCTION authenticate_api_key(given_secret_hash bytea, at timestamptz)
RETURNS TABLE (tenant_id uuid, id uuid, location_id uuid, name text)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE api_keys SET last_used_at = at
  WHERE secret_hash = given_secret_hash AND revoked_at IS NULL
    AND (last_used_at IS NULL OR last_used_at < at - interval '1 minute');
  RETURN QUERY
  SELECT k.tenant_id, k.id, k.location_id, k.name FROM api_keys k
  WHERE k.secret_hash = given_secret_hash AND k.revoked_at IS NULL;
END
$$;
