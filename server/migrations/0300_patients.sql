-- Up Migration

CREATE TABLE patients (
  tenant_id uuid NOT NULL REFERENCES tenants,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  location_ids uuid[] NOT NULL CHECK (cardinality(location_ids) > 0),
  mrn text NOT NULL CHECK (char_length(mrn) BETWEEN 1 AND 32),
  first_name text NOT NULL,
  last_name text NOT NULL,
  birth_date date NOT NULL,
  sex text NOT NULL CHECK (sex IN ('F', 'M', 'O', 'U')),
  phone text,
  email text,
  notes text NOT NULL DEFAULT '',
  search_text text NOT NULL GENERATED ALWAYS AS (
    fold_search_text(first_name || ' ' || last_name || ' ' || mrn)) STORED,
  revision int NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id)
);
COMMENT ON COLUMN patients.sex IS '@type Sex from patients/schemas.ts';
CREATE UNIQUE INDEX patients_mrn_key ON patients (tenant_id, lower(mrn COLLATE "und-x-icu"));
CREATE INDEX ON patients USING gin (tenant_id, search_text gin_trgm_ops);

-- A centre's own patient ID (DICOM PatientID). Two centres may use one value
-- for different people.
CREATE TABLE patient_identifiers (
  tenant_id uuid NOT NULL,
  location_id uuid NOT NULL,
  external_id text NOT NULL,
  patient_id uuid NOT NULL,
  PRIMARY KEY (tenant_id, location_id, external_id),
  FOREIGN KEY (tenant_id, location_id) REFERENCES locations,
  FOREIGN KEY (tenant_id, patient_id) REFERENCES patients
);
CREATE INDEX ON patient_identifiers (tenant_id, patient_id);

-- Foreign keys bypass row policies, so each child table's WITH CHECK calls this.
CREATE FUNCTION is_patient_at_location(given_patient_id uuid, given_location_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM patients
    WHERE tenant_id = get_current_tenant_id() AND id = given_patient_id
      AND given_location_id = ANY (location_ids));
END
$$;

-- The locations whose records the caller keeps: none for a radiologist.
CREATE FUNCTION get_record_location_ids() RETURNS uuid[] LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN CASE
    WHEN public.get_member_role() IN ('admin', 'staff') THEN public.get_member_location_ids()
    ELSE '{}'
  END;
END
$$;

CALL enable_tenant_isolation('patients');
CALL enable_tenant_isolation('patient_identifiers');

GRANT SELECT, INSERT ON patients TO sagitta_member;
CREATE POLICY member_read ON patients FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id())
    AND location_ids && (SELECT get_record_location_ids()));
CREATE POLICY member_insert ON patients FOR INSERT TO sagitta_member
  WITH CHECK (tenant_id = (SELECT get_member_tenant_id())
    AND location_ids <@ (SELECT get_record_location_ids()));

GRANT SELECT, INSERT, DELETE ON patient_identifiers TO sagitta_member;
CREATE POLICY member_access ON patient_identifiers TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id())
    AND location_id = ANY ((SELECT get_record_location_ids())::uuid[]))
  WITH CHECK (tenant_id = (SELECT get_member_tenant_id())
    AND location_id = ANY ((SELECT get_record_location_ids())::uuid[])
    AND is_patient_at_location(patient_id, location_id));
