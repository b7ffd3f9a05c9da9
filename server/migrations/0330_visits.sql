-- Up Migration

CREATE TABLE visits (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  patient_id uuid NOT NULL,
  doctor_id uuid NOT NULL,
  location_id uuid NOT NULL,
  date timestamptz(3) NOT NULL,
  reason text NOT NULL,
  notes text NOT NULL DEFAULT '',
  revision int NOT NULL DEFAULT 1,
  PRIMARY KEY (tenant_id, id),
  UNIQUE (tenant_id, patient_id, location_id, id),
  FOREIGN KEY (tenant_id, patient_id) REFERENCES patients,
  FOREIGN KEY (tenant_id, doctor_id) REFERENCES doctors,
  FOREIGN KEY (tenant_id, location_id) REFERENCES locations
);
CREATE INDEX ON visits (tenant_id, location_id, date, id);
CREATE INDEX ON visits (tenant_id, doctor_id);

CALL enable_tenant_isolation('visits');

GRANT SELECT, INSERT, UPDATE (doctor_id, date, reason, notes, revision) ON visits TO sagitta_member;
CREATE POLICY member_read ON visits FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id())
    AND location_id = ANY ((SELECT get_record_location_ids())::uuid[]));
CREATE POLICY member_insert ON visits FOR INSERT TO sagitta_member
  WITH CHECK (tenant_id = (SELECT get_member_tenant_id())
    AND location_id = ANY ((SELECT get_record_location_ids())::uuid[])
    AND is_patient_at_location(patient_id, location_id)
    AND is_doctor_at_location(doctor_id, location_id));
-- A visit can still be edited after its doctor has left the location.
CREATE POLICY member_update ON visits FOR UPDATE TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id())
    AND location_id = ANY ((SELECT get_record_location_ids())::uuid[]));
