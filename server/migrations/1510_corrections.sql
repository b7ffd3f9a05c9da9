-- Up Migration

-- What the audit log shows of a patient who was deleted, or merged into successor_id.
CREATE TABLE patient_tombstones (
  tenant_id uuid NOT NULL REFERENCES tenants,
  patient_id uuid NOT NULL,
  patient jsonb NOT NULL,
  successor_id uuid,
  -- A merged patient's MRN is printed on reports and invoices, so no other person may get it.
  retired_mrn_key text COLLATE "C",
  PRIMARY KEY (tenant_id, patient_id),
  CHECK ((successor_id IS NULL) = (retired_mrn_key IS NULL))
);
COMMENT ON COLUMN patient_tombstones.patient IS '@type PatientSummary from patients/schemas.ts';
CREATE INDEX ON patient_tombstones (tenant_id, successor_id);
CREATE INDEX ON patient_tombstones (tenant_id, retired_mrn_key);

CALL enable_tenant_isolation('patient_tombstones');

GRANT SELECT ON patient_tombstones TO sagitta_member;
CREATE POLICY admin_read ON patient_tombstones FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (SELECT get_member_role() = 'admin'));

-- The prefix and the successor of its highest number, in use or retired, in six digits or more.
CREATE OR REPLACE FUNCTION suggest_mrn(prefix text) RETURNS text
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller_tenant_id uuid := get_caller_tenant_id();
  prefix_key text := left(fold_mrn(prefix || '0'), -1);
  digit_count int := 6;
  highest_digits text;
BEGIN
  LOOP
    SELECT right(mrn_key, digit_count) INTO highest_digits FROM (
      SELECT tenant_id, mrn_key FROM patients
      UNION ALL SELECT tenant_id, retired_mrn_key FROM patient_tombstones) numbers
    WHERE tenant_id = caller_tenant_id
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

-- A locked invoice follows its visit through a merge. The foreign key allows no other patient_id.
DROP TRIGGER lock_paid_and_void ON invoices;
CREATE TRIGGER lock_paid_and_void AFTER UPDATE ON invoices FOR EACH ROW
  WHEN (OLD.status IN ('paid', 'void')
    AND (NEW.patient_id = OLD.patient_id OR to_jsonb(NEW) - 'patient_id' <> to_jsonb(OLD) - 'patient_id'))
  EXECUTE FUNCTION reject_modification();

-- For the foreign key checks of a deleted case.
CREATE INDEX ON notifications (tenant_id, case_id);
CREATE INDEX ON file_groups (tenant_id, case_id);
