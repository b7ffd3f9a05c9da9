import type {
  StudyState,
  UploadCompletion,
} from '@sagitta/core/uploads/schemas.ts';
import { allocateCase } from '../allocation/allocateCase.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { lockCase, updateCase, type CaseRow } from '../cases/caseUpdates.ts';
import { listSeries } from '../imaging/listSeries.ts';
import {
  enqueueCaseTranscoding,
  PRIOR_STUDY_PRIORITY,
} from '../imaging/packs/transcodeSeriesJob.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { startAnalysis } from '../insights/analyzeCaseJob.ts';
import { markNotificationsRead } from '../notifications/markNotificationsRead.ts';
import { notifyOfUrgentCases } from '../notifications/notifyLocationMembers.ts';
import type { Services } from '../services.ts';
import { countCaseFiles } from './caseFiles.ts';
import { confirmMismatch, releaseMatchingFiles } from './patientMismatches.ts';

const MAX_PREPARED_PRIORS = 5;

/** Rebuilds the expired packs of the patient's latest studies, which the reader will compare. */
async function preparePriors(
  context: TenantContext,
  { id, patientId }: CaseRow,
): Promise<void> {
  const { db, tenantId } = context;
  const priors = await db
    .selectFrom('cases')
    .select('id')
    .where((eb) => eb.and({ tenantId, patientId, status: 'final' }))
    .where('id', '<>', id)
    .orderBy('queuedAt', 'desc')
    .limit(MAX_PREPARED_PRIORS)
    .execute();
  for (const prior of priors) {
    await enqueueCaseTranscoding(context, prior.id, PRIOR_STUDY_PRIORITY);
  }
}

/** Runs inside `runWithLockedCase`. For a case past `uploading`, it only settles withheld files. */
export async function completeUpload(
  context: TenantContext,
  lockedCase: CaseRow,
  { confirmPatientMismatch, expectedFileCount }: UploadCompletion,
  { imageAnalyzer }: Pick<Services, 'imageAnalyzer'>,
): Promise<StudyState> {
  const mismatches = await releaseMatchingFiles(context, lockedCase);
  if (mismatches.length > 0 && !confirmPatientMismatch) {
    throw new ApiError(
      'patient_mismatch',
      "files contradict the case's patient; confirm or discard them",
    );
  }
  for (const mismatch of mismatches) {
    await confirmMismatch(context, lockedCase, mismatch);
  }

  const { storedFileCount, missingFileCount } = await countCaseFiles(
    context,
    lockedCase.id,
  );
  if (storedFileCount < expectedFileCount) {
    throw new ApiError(
      'upload_incomplete',
      `case holds ${storedFileCount} files, but expectedFileCount is ${expectedFileCount}`,
    );
  }
  const isUploading = lockedCase.status === 'uploading';
  if (isUploading && (await listSeries(context, lockedCase.id)).length === 0) {
    throw new ApiError('upload_has_no_images', 'case has no displayable image');
  }
  await markNotificationsRead(context, {
    caseId: lockedCase.id,
    kinds: ['study_incomplete'],
  });
  if (!isUploading) return lockCase(context, lockedCase.id);

  const uploadedCase = await updateCase(context, lockedCase, {
    status: 'unassigned',
    uploadedAt: context.now,
  });
  await recordAuditEvent(context, 'upload_completed', {
    entityId: uploadedCase.id,
    patientId: uploadedCase.patientId,
    details: { storedFileCount, missingFileCount },
  });
  await notifyOfUrgentCases(context, [uploadedCase]);
  await enqueueCaseTranscoding(
    context,
    uploadedCase.id,
    uploadedCase.priorityRank,
  );
  await preparePriors(context, uploadedCase);
  if (imageAnalyzer) await startAnalysis(context, uploadedCase);
  return allocateCase(context, uploadedCase);
}
