-- Up Migration

CREATE FUNCTION fold_mrn(mrn text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(normalize(btrim(mrn), NFKC) COLLATE "und-x-icu") COLLATE "default";

-- Each word follows a space. "O'Neil-Smith" is also found as "oneil smith", NG-0012
-- as ng0012, and an East Asian name as it is written: family name first, without
-- a space. The length limit keeps the text within a B-tree row.
CREATE FUNCTION build_patient_search_text(mrn text, first_name text, last_name text) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  folded_mrn text := public.fold_search_text(mrn);
  full_name text := public.fold_search_text(' ' || last_name || ' ' || first_name);
BEGIN
  RETURN left(
    ' ' || concat_ws(' ', folded_mrn, nullif(translate(folded_mrn, '-/. ', ''), folded_mrn)) || full_name || CASE
      WHEN full_name ~ '[\u1100-\u11ff\u3040-\u9fff]' THEN ' ' || replace(full_name, ' ', '')
      WHEN full_name ~ '[-'']' THEN translate(full_name, '-''', ' ')
      ELSE ''
    END, 400);
END
$$;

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
  mrn_key text COLLATE "C" NOT NULL GENERATED ALWAYS AS (fold_mrn(mrn)) STORED,
  sort_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (
    left(fold_search_text(last_name || ' ' || first_name), 80)) STORED,
  search_text text NOT NULL GENERATED ALWAYS AS (
    build_patient_search_text(mrn, first_name, last_name)) STORED,
  revision int NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id)
);
COMMENT ON COLUMN patients.sex IS '@type Sex from patients/schemas.ts';
CREATE UNIQUE INDEX patients_mrn_key ON patients (tenant_id, mrn_key);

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

-- The prefix and the successor of its highest number, in six digits or more.
CREATE FUNCTION suggest_mrn(prefix text) RETURNS text
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  member_tenant_id uuid := get_member_tenant_id();
  prefix_key text := left(fold_mrn(prefix || '0'), -1);
  digit_count int := 6;
  highest_digits text;
BEGIN
  LOOP
    SELECT right(mrn_key, digit_count) INTO highest_digits FROM patients
    WHERE tenant_id = member_tenant_id
      AND mrn_key BETWEEN prefix_key || repeat('0', digit_count) AND prefix_key || repeat('9', digit_count)
      AND char_length(mrn_key) = char_length(prefix_key) + digit_count
      AND right(mrn_key, digit_count) ~ '^[0-9]+$'
    ORDER BY mrn_key DESC LIMIT 1;
    EXIT WHEN highest_digits IS DISTINCT FROM repeat('9', digit_count);
    digit_count := digit_count + 1;
  END LOOP;
  RETURN prefix || lpad((coalesce(highest_digits::numeric, 0) + 1)::text, digit_count, '0');
END
$$;

CALL enable_tenant_isolation('patients');
CALL enable_tenant_isolation('patient_identifiers');

GRANT SELECT, INSERT,
  UPDATE (location_ids, mrn, first_name, last_name, birth_date, sex, phone, email, notes, revision)
  ON patients TO sagitta_member;
CREATE POLICY member_read ON patients FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id())
    AND location_ids && (SELECT get_record_location_ids()));
CREATE POLICY member_insert ON patients FOR INSERT TO sagitta_member
  WITH CHECK (tenant_id = (SELECT get_member_tenant_id())
    AND location_ids <@ (SELECT get_record_location_ids()));
CREATE POLICY member_update ON patients FOR UPDATE TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id())
    AND location_ids && (SELECT get_record_location_ids()));

-- Reads tables of later migrations, under the caller's policies. An invoice implies a visit.
CREATE FUNCTION list_patient_record_locations(given_patient_id uuid) RETURNS uuid[]
LANGUAGE plpgsql STABLE SET search_path = public, pg_temp AS $$
BEGIN
  RETURN ARRAY(
    SELECT DISTINCT location_id FROM (
      SELECT tenant_id, patient_id, location_id FROM visits
      UNION ALL SELECT tenant_id, patient_id, location_id FROM appointments
      UNION ALL SELECT tenant_id, patient_id, location_id FROM cases) records
    WHERE tenant_id = get_current_tenant_id() AND patient_id = given_patient_id);
END
$$;

-- A policy can't compare a row with its old version. Only an admin changes the
-- locations, and never removes one whose records depend on the patient.
CREATE TRIGGER admin_extends_locations BEFORE UPDATE OF location_ids ON patients FOR EACH ROW
  WHEN (current_user = 'sagitta_member' AND NEW.location_ids <> OLD.location_ids AND NOT (
    get_member_role() = 'admin'
    AND NEW.location_ids @> list_patient_record_locations(OLD.id)
    AND NEW.location_ids <@ get_member_location_ids()))
  EXECUTE FUNCTION reject_modification();

GRANT SELECT, INSERT, DELETE ON patient_identifiers TO sagitta_member;
CREATE POLICY member_access ON patient_identifiers TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id())
    AND location_id = ANY ((SELECT get_record_location_ids())::uuid[]))
  WITH CHECK (tenant_id = (SELECT get_member_tenant_id())
    AND location_id = ANY ((SELECT get_record_location_ids())::uuid[])
    AND is_patient_at_location(patient_id, location_id));
