import { parsePersonNames } from '@sagitta/core/dicom/personNames.ts';
import type { PatientSummary } from '@sagitta/core/patients/schemas.ts';
import {
  findMismatchedFields,
  type DemographicField,
} from '@sagitta/core/uploads/demographics.ts';
import type { StudyLookup } from '@sagitta/core/uploads/schemas.ts';
import { sql } from 'kysely';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { patientSummaryColumn } from '../patients/patientSummaryColumn.ts';

export interface PatientCandidate {
  patient: PatientSummary & { externalIds: string[] };
  mismatchedFields: DemographicField[];
  hasSameId: boolean;
}

/** Those who have the file's PatientID, as their own or as their MRN, or its name. Best first. */
export async function findPatientCandidates(
  { db, tenantId }: TenantContext,
  {
    locationId,
    patient: filePatient,
  }: Pick<StudyLookup, 'locationId' | 'patient'>,
): Promise<PatientCandidate[]> {
  const { externalId, birthDate } = filePatient;
  const [name] = parsePersonNames(filePatient.name);
  const nameQuery = name
    ? `${name.familyName} ${name.givenName.split(' ')[0]}`
    : '';
  const candidates = await db
    .selectFrom('patients')
    .select([
      patientSummaryColumn,
      sql<string[]>`ARRAY(SELECT external_id FROM patient_identifiers
        WHERE tenant_id = ${tenantId} AND location_id = ${locationId} AND patient_id = patients.id)`.as(
        'externalIds',
      ),
    ])
    .where('tenantId', '=', tenantId)
    .where(
      sql<boolean>`id = ANY (ARRAY(
        SELECT find_patient_candidates(${locationId}, ${externalId}, ${nameQuery}, ${birthDate})))`,
    )
    .orderBy('createdAt', 'desc')
    .execute();
  return candidates
    .map(({ patient, externalIds }) => ({
      patient: { ...patient, externalIds },
      mismatchedFields: findMismatchedFields(filePatient, {
        ...patient,
        externalIds,
      }),
      hasSameId: [patient.mrn, ...externalIds].some(
        (id) => id.toLowerCase() === externalId.toLowerCase(),
      ),
    }))
    .filter(
      ({ hasSameId, mismatchedFields }) =>
        hasSameId || (name && !mismatchedFields.includes('name')),
    )
    .sort(
      (a, b) =>
        a.mismatchedFields.length - b.mismatchedFields.length ||
        Number(b.hasSameId) - Number(a.hasSameId),
    );
}
