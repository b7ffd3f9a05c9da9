-- Up Migration

CREATE TABLE cases (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  patient_id uuid NOT NULL,
  visit_id uuid,
  location_id uuid NOT NULL,
  modality text NOT NULL
    CHECK (modality IN ('CR', 'CT', 'DX', 'MG', 'MR', 'NM', 'OT', 'PT', 'RF', 'US', 'XA')),
  body_part text NOT NULL,
  history text NOT NULL DEFAULT '',
  priority text NOT NULL CHECK (priority IN ('stat', 'urgent', 'routine')),
  status text NOT NULL DEFAULT 'uploading' CHECK (status IN (
    'uploading', 'unassigned', 'assigned', 'in_progress', 'preliminary', 'final', 'cancelled')),
  assignee_id uuid,
  accession_number text NOT NULL DEFAULT '',
  referrer_name text NOT NULL DEFAULT '',
  referrer_phone text,
  study_instance_uid text,
  study_revision int NOT NULL DEFAULT 1,
  acknowledged_study_revision int NOT NULL DEFAULT 1,
  -- Set by an addendum that says the study is another patient's.
  is_entered_in_error boolean NOT NULL DEFAULT false,
  revision int NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  uploaded_at timestamptz(3),
  assigned_at timestamptz(3),
  finalized_at timestamptz(3),
  cancelled_at timestamptz(3),
  cancellation_reason text,
  priority_rank int NOT NULL GENERATED ALWAYS AS (
    CASE priority WHEN 'stat' THEN 0 WHEN 'urgent' THEN 1 ELSE 2 END) STORED,
  queued_at timestamptz(3) NOT NULL GENERATED ALWAYS AS (coalesce(uploaded_at, created_at)) STORED,
  closed_at timestamptz(3) GENERATED ALWAYS AS (
    CASE WHEN status IN ('final', 'cancelled') THEN coalesce(finalized_at, cancelled_at, created_at) END) STORED,
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, patient_id) REFERENCES patients,
  FOREIGN KEY (tenant_id, location_id) REFERENCES locations,
  FOREIGN KEY (tenant_id, patient_id, location_id, visit_id)
    REFERENCES visits (tenant_id, patient_id, location_id, id),
  FOREIGN KEY (tenant_id, assignee_id) REFERENCES memberships (tenant_id, user_id)
);
COMMENT ON COLUMN cases.modality IS '@type Modality from cases/schemas.ts';
COMMENT ON COLUMN cases.priority IS '@type Priority from cases/schemas.ts';
COMMENT ON COLUMN cases.status IS '@type CaseStatus from cases/status.ts';
CREATE INDEX ON cases (tenant_id, status, location_id, priority_rank, queued_at, id);
CREATE INDEX ON cases (tenant_id, status, location_id, closed_at, id);
CREATE INDEX ON cases (tenant_id, status, location_id, closed_at, id)
  WHERE study_revision > acknowledged_study_revision;
CREATE INDEX ON cases (tenant_id, status, closed_at, id);
CREATE INDEX ON cases (tenant_id, patient_id);
CREATE INDEX ON cases (tenant_id, assignee_id, assigned_at);

-- Whether the caller is a radiologist with a case of this patient, at one of
-- their locations or assigned to them. That opens the patient's records and
-- prior studies. A policy on cases that read cases directly would recurse.
CREATE FUNCTION is_reader_of_patient(given_patient_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM memberships m
    JOIN cases c ON c.tenant_id = m.tenant_id AND c.patient_id = given_patient_id
    WHERE m.tenant_id = get_current_tenant_id() AND m.user_id = get_current_user_id()
      AND m.active AND m.role = 'radiologist'
      AND (c.location_id = ANY (m.location_ids) OR c.assignee_id = m.user_id));
END
$$;

CALL enable_tenant_isolation('cases');

GRANT SELECT, INSERT, UPDATE ON cases TO sagitta_member;
CREATE POLICY member_read ON cases FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (
    location_id = ANY ((SELECT get_member_location_ids())::uuid[])
    OR ((SELECT get_member_role() = 'radiologist') AND is_reader_of_patient(patient_id))));
CREATE POLICY member_insert ON cases FOR INSERT TO sagitta_member
  WITH CHECK (tenant_id = (SELECT get_member_tenant_id())
    AND location_id = ANY ((SELECT get_record_location_ids())::uuid[])
    AND is_patient_at_location(patient_id, location_id));
-- A prior at another location is read-only.
CREATE POLICY member_update ON cases FOR UPDATE TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id())
    AND (location_id = ANY ((SELECT get_member_location_ids())::uuid[])
      OR ((SELECT get_member_role() = 'radiologist') AND assignee_id = (SELECT get_current_user_id())))
    AND is_patient_at_location(patient_id, location_id));

ALTER POLICY member_read ON patients
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (
    location_ids && (SELECT get_record_location_ids())
    OR ((SELECT get_member_role() = 'radiologist') AND is_reader_of_patient(id))));

ALTER POLICY member_read ON visits
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (
    location_id = ANY ((SELECT get_record_location_ids())::uuid[])
    OR ((SELECT get_member_role() = 'radiologist') AND is_reader_of_patient(patient_id))));
