import { isCaseMovable } from '@sagitta/core/cases/status.ts';
import type { CaseMove } from '@sagitta/core/uploads/schemas.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { updateCase, type CaseRow } from '../cases/caseUpdates.ts';
import { reopenCriticalResults } from '../criticalResults/flagging.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { requirePatientAtLocation } from '../patients/patientQueries.ts';
import { releaseMatchingFiles } from './patientMismatches.ts';
import { StudyRecord } from './StudyRecord.ts';

/** Checks the stored files against the case's new patient. Earlier confirmations lapse. */
async function recheckStoredFiles(
  context: TenantContext,
  movedCase: CaseRow,
  isConfirmed: boolean,
): Promise<string[]> {
  const { acceptedPatients } = await StudyRecord.loadRecord(
    context,
    movedCase,
    [],
  );
  const study = await StudyRecord.loadRecord(
    context,
    movedCase,
    acceptedPatients,
  );
  const mismatchedFields = new Set<string>();
  for (const patient of acceptedPatients) {
    study.setConfirmation(patient, false);
    const fields = study.findMismatchedFields(patient);
    study.setConfirmation(patient, fields.length > 0);
    for (const field of fields) mismatchedFields.add(field);
  }
  if (mismatchedFields.size > 0 && !isConfirmed) {
    throw new ApiError(
      'patient_mismatch',
      "case's files contradict patientId",
      {
        details: { mismatchedFields: [...mismatchedFields] },
      },
    );
  }
  await study.saveRecord(context);
  return [...mismatchedFields];
}

/** Runs inside `runWithLockedCase`. */
export async function moveCase(
  context: TenantContext,
  lockedCase: CaseRow,
  { patientId, confirmPatientMismatch }: CaseMove,
): Promise<void> {
  if (patientId === lockedCase.patientId) return;
  if (!isCaseMovable(lockedCase.status)) {
    throw new ApiError(
      'invalid_case_status',
      `a ${lockedCase.status} case cannot be moved`,
    );
  }
  await requirePatientAtLocation(context, patientId, lockedCase.locationId);

  // The visit is the previous patient's.
  const movedCase = await updateCase(context, lockedCase, {
    patientId,
    visitId: null,
  });
  const mismatchedFields = await recheckStoredFiles(
    context,
    movedCase,
    confirmPatientMismatch,
  );
  await releaseMatchingFiles(context, movedCase);
  await reopenCriticalResults(context, movedCase);
  // Once for each patient, so that the log of either shows it.
  for (const affectedPatientId of [lockedCase.patientId, patientId]) {
    await recordAuditEvent(context, 'case_moved', {
      entityId: lockedCase.id,
      patientId: affectedPatientId,
      details: {
        fromPatientId: lockedCase.patientId,
        toPatientId: patientId,
        mismatchedFields,
      },
    });
  }
}
