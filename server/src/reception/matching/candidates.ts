import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import {
  buildReceivedOrder,
  getGroupPatient,
  type GroupHeaders,
} from '@sagitta/core/reception/groupHeaders.ts';
import type { CandidateCase } from '@sagitta/core/reception/matchStudy.ts';
import { sql } from 'kysely';
import { selectCaseSummaries } from '../../cases/caseQueries.ts';
import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import {
  findPatientCandidates,
  type PatientCandidate,
} from '../../uploads/findPatientCandidates.ts';

export interface Candidates {
  patients: PatientCandidate[];
  /** Those with the study, then with its accession number, then the open orders of `patients`. */
  cases: (CaseSummary & CandidateCase & { hasSameStudy: boolean })[];
}

/** Finds the location's records that the headers may refer to. */
export async function findCandidates(
  context: TenantContext,
  locationId: string,
  headers: GroupHeaders,
): Promise<Candidates> {
  const patients = await findPatientCandidates(context, {
    locationId,
    patient: getGroupPatient(headers),
  });
  const patientIds = patients.map(({ patient }) => patient.id);
  const { accessionNumber } = buildReceivedOrder(headers);
  const hasSameStudy = sql`study_instance_uid = ${headers[0]?.studyInstanceUid}`;
  const hasSameAccessionNumber = accessionNumber
    ? sql<boolean>`accession_key = fold_search_text(${accessionNumber})`
    : sql<boolean>`false`;
  const isOpenOrder = sql`status = 'uploading' AND study_instance_uid IS NULL`;
  const cases = await selectCaseSummaries(context)
    .select([
      sql<boolean>`(${hasSameStudy}) IS TRUE`.as('hasSameStudy'),
      hasSameAccessionNumber.as('hasSameAccessionNumber'),
      sql<CandidateCase['state']>`CASE WHEN ${isOpenOrder} THEN 'open'
        WHEN status = 'cancelled' OR is_entered_in_error THEN 'cancelled' ELSE 'fulfilled' END`.as(
        'state',
      ),
      sql<string[]>`ARRAY(SELECT external_id FROM patient_identifiers
        WHERE tenant_id = cases.tenant_id AND location_id = cases.location_id
          AND patient_id = cases.patient_id)`.as('externalIds'),
    ])
    .where('cases.locationId', '=', locationId)
    .where(
      sql<boolean>`(${hasSameStudy} OR ${hasSameAccessionNumber}
        OR (patient_id = ANY (${patientIds}) AND ${isOpenOrder}))`,
    )
    .orderBy('hasSameStudy', 'desc')
    .orderBy('hasSameAccessionNumber', 'desc')
    .orderBy('cases.createdAt', 'desc')
    .execute();
  return {
    patients,
    cases: cases.map(({ patient, externalIds, ...fields }) => ({
      ...fields,
      patient: { ...patient, externalIds },
    })),
  };
}
