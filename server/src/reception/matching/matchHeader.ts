import type { DicomHeader } from '@sagitta/core/dicom/header.ts';
import { buildReceivedOrder } from '@sagitta/core/reception/groupHeaders.ts';
import {
  matchStudy,
  type MatchResult,
} from '@sagitta/core/reception/matchStudy.ts';
import { getZonedDate } from '@sagitta/core/time/zonedTime.ts';
import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import { getLocation } from '../../tenants/locations.ts';
import { StudyRecord } from '../../uploads/StudyRecord.ts';
import { findCandidates } from './candidates.ts';

/**
 * Decides where the first file of a group goes. The caller holds `lockMatching`.
 * `hasOtherPatient` says that files of the study that state someone else await review.
 */
export async function matchHeader(
  context: TenantContext,
  locationId: string,
  header: DicomHeader,
  hasOtherPatient: boolean,
): Promise<MatchResult> {
  const filePatient = header.patient;
  const { patients, cases } = await findCandidates(context, locationId, [
    header,
  ]);
  const studyCases = cases.filter(({ hasSameStudy }) => hasSameStudy);
  const activeCases = studyCases.filter(({ state }) => state !== 'cancelled');
  for (const studyCase of activeCases) {
    const record = await StudyRecord.loadRecord(context, studyCase, [
      filePatient,
    ]);
    if (record.findMismatchedFields(filePatient).length === 0) {
      return { resolution: 'order', caseId: studyCase.id };
    }
  }
  if (activeCases.length > 0 || hasOtherPatient) {
    return { resolution: 'review', reason: 'mixed_patients' };
  }
  if (studyCases.length > 0) {
    return { resolution: 'review', reason: 'case_cancelled' };
  }
  const { timezone } = await getLocation(context, locationId);
  return matchStudy({
    ...buildReceivedOrder([header]),
    filePatient,
    patients: patients.map(({ patient }) => patient),
    cases,
    today: getZonedDate(context.now, timezone),
  });
}
