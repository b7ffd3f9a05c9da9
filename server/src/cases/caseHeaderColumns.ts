// Columns for a query on `cases`. A grant's recipient can read neither the
// patient's row nor the location's, and gets these values from a function.
import type { PatientSummary } from '@sagitta/core/patients/schemas.ts';
import { sql, type RawBuilder } from 'kysely';
import { patientSummaryColumn } from '../patients/patientSummaryColumn.ts';

export const casePatientColumn = sql<PatientSummary>`coalesce(
  (SELECT ${patientSummaryColumn} FROM patients WHERE tenant_id = cases.tenant_id AND id = cases.patient_id),
  get_granted_case_header(cases.id) -> 'patient')`.as('patient');

function selectLocationValue(
  column: 'name' | 'timezone',
  headerKey: string,
): RawBuilder<string> {
  return sql`coalesce(
    (SELECT ${sql.ref(column)} FROM locations WHERE tenant_id = cases.tenant_id AND id = cases.location_id),
    get_granted_case_header(cases.id) ->> ${sql.lit(headerKey)})`;
}

export const caseLocationName = selectLocationValue('name', 'locationName');
export const caseLocationTimezone = selectLocationValue(
  'timezone',
  'locationTimezone',
);
