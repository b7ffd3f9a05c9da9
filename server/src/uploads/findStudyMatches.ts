import type {
  StudyLookup,
  StudyMatches,
} from '@sagitta/core/uploads/schemas.ts';
import { sql } from 'kysely';
import { selectCaseSummaries } from '../cases/caseQueries.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { getLocation } from '../tenants/locations.ts';
import { findPatientCandidates } from './findPatientCandidates.ts';

const MAX_MATCHES = 10;

export async function findStudyMatches(
  context: MemberContext,
  lookup: StudyLookup,
): Promise<StudyMatches> {
  const { locationId, studyInstanceUid, accessionNumber } = lookup;
  await getLocation(context, locationId);
  const localCases = selectCaseSummaries(context).where(
    'cases.locationId',
    '=',
    locationId,
  );
  const existingCase = await localCases
    .where('cases.studyInstanceUid', '=', studyInstanceUid)
    .where('cases.status', '<>', 'cancelled')
    .orderBy('cases.createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const patients = (await findPatientCandidates(context, lookup)).slice(
    0,
    MAX_MATCHES,
  );
  const patientIds = patients.map(({ patient }) => patient.id);
  const hasAccessionNumber = sql<boolean>`(cases.accession_number <> ''
    AND lower(cases.accession_number) = lower(${accessionNumber}))`;
  const openOrders = await localCases
    .where('cases.status', '=', 'uploading')
    .where('cases.studyInstanceUid', 'is', null)
    .where(
      sql<boolean>`(${hasAccessionNumber} OR cases.patient_id = ANY (${patientIds}))`,
    )
    .orderBy(hasAccessionNumber, 'desc')
    .orderBy('cases.createdAt', 'desc')
    .limit(MAX_MATCHES)
    .execute();
  return { existingCase: existingCase ?? null, patients, openOrders };
}
