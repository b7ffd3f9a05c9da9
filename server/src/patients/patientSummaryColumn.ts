import type { PatientSummary } from '@sagitta/core/patients/schemas.ts';
import { sql } from 'kysely';

/** Selects `patient` in a query that joins `patients`. */
export const patientSummaryColumn = sql<PatientSummary>`json_build_object(
  'id', patients.id, 'mrn', patients.mrn,
  'firstName', patients.first_name, 'lastName', patients.last_name,
  'birthDate', patients.birth_date, 'sex', patients.sex
)`.as('patient');
