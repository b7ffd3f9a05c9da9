-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE appointments (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  patient_id uuid NOT NULL,
  doctor_id uuid NOT NULL,
  location_id uuid NOT NULL,
  start timestamptz(3) NOT NULL,
  duration_min int NOT NULL CHECK (duration_min BETWEEN 5 AND 240),
  status text NOT NULL DEFAULT 'booked' CHECK (status IN ('booked', 'arrived', 'cancelled', 'no_show')),
  visit_id uuid CHECK (visit_id IS NULL OR status = 'arrived'),
  revision int NOT NULL DEFAULT 1,
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, patient_id) REFERENCES patients,
  FOREIGN KEY (tenant_id, doctor_id) REFERENCES doctors,
  FOREIGN KEY (tenant_id, location_id) REFERENCES locations,
  FOREIGN KEY (tenant_id, patient_id, location_id, visit_id)
    REFERENCES visits (tenant_id, patient_id, location_id, id),
  -- In UTC, because timestamptz + interval is not immutable. A range excludes
  -- its end, so back-to-back slots don't overlap.
  CONSTRAINT appointments_no_overlap EXCLUDE USING gist (
    doctor_id WITH =,
    tsrange(timezone('UTC', start), timezone('UTC', start) + duration_min * interval '1 minute') WITH &&,
    tenant_id WITH =
  ) WHERE (status IN ('booked', 'arrived'))
);
COMMENT ON COLUMN appointments.status IS '@type AppointmentStatus from appointments/schemas.ts';
CREATE INDEX ON appointments (tenant_id, location_id, start);
CREATE INDEX ON appointments (tenant_id, doctor_id, start);
CREATE INDEX ON appointments (tenant_id, patient_id, start, id);

CALL enable_tenant_isolation('appointments');

GRANT SELECT, INSERT, UPDATE ON appointments TO sagitta_member;
-- A radiologist reads the appointments of the patients whom their own policy
-- shows. OFFSET 0 stops the planner from hashing every patient of the tenant.
CREATE POLICY member_read ON appointments FOR SELECT TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id()) AND (
    location_id = ANY ((SELECT get_record_location_ids())::uuid[])
    OR ((SELECT get_member_role() = 'radiologist') AND EXISTS (
      SELECT FROM patients
      WHERE tenant_id = appointments.tenant_id AND id = appointments.patient_id OFFSET 0))));
CREATE POLICY member_insert ON appointments FOR INSERT TO sagitta_member
  WITH CHECK (tenant_id = (SELECT get_member_tenant_id())
    AND location_id = ANY ((SELECT get_record_location_ids())::uuid[])
    AND is_patient_at_location(patient_id, location_id)
    AND is_doctor_at_location(doctor_id, location_id));
-- An appointment can still be cancelled after its doctor has left the location.
CREATE POLICY member_update ON appointments FOR UPDATE TO sagitta_member
  USING (tenant_id = (SELECT get_member_tenant_id())
    AND location_id = ANY ((SELECT get_record_location_ids())::uuid[])
    AND is_patient_at_location(patient_id, location_id));
