-- Up Migration

-- Each centre's own free text about a patient. The centres of one patient may compete.
CREATE TABLE patient_notes (
  tenant_id uuid NOT NULL,
  patient_id uuid NOT NULL,
  location_id uuid NOT NULL,
  text text NOT NULL,
  PRIMARY KEY (tenant_id, patient_id, location_id),
  FOREIGN KEY (tenant_id, patient_id) REFERENCES patients,
  FOREIGN KEY (tenant_id, location_id) REFERENCES locations
);

-- A stored note has no author, and each linked centre may have written or relied on any part of it.
INSERT INTO patient_notes (tenant_id, patient_id, location_id, text)
SELECT DISTINCT tenant_id, id, unnest(location_ids), notes FROM patients WHERE notes <> '';
ALTER TABLE patients DROP COLUMN notes;

CALL enable_tenant_isolation('patient_notes');

GRANT SELECT, INSERT, UPDATE (text) ON patient_notes TO sagitta_member;
CREATE POLICY member_access ON patient_notes TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id())
    AND location_id = ANY ((SELECT get_record_location_ids())::uuid[]))
  WITH CHECK (tenant_id = (SELECT get_member_tenant_id())
    AND location_id = ANY ((SELECT get_record_location_ids())::uuid[])
    AND is_patient_at_location(patient_id, location_id));
CREATE POLICY reader_read ON patient_notes FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id())
    AND (SELECT get_member_role() = 'radiologist') AND is_reader_of_patient(patient_id));
