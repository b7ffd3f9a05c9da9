import type { OmittedFile } from '@sagitta/core/uploads/schemas.ts';
import { sql } from 'kysely';
import {
  lockCase,
  lockCases,
  publishCaseUpdate,
} from '../../cases/caseUpdates.ts';
import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import { ApiError } from '../../infrastructure/http/ApiError.ts';
import { notifyStaffOrAdmins } from '../../notifications/notifyLocationMembers.ts';
import type { Services } from '../../services.ts';
import { completeUpload } from '../../uploads/completeUpload.ts';
import { insertOmissions } from '../../uploads/omittedFiles.ts';
import { listFileGroups } from '../fileGroups.ts';
import type { ReceivedStudy } from '../receivedStudies.ts';
import { publishReviewUpdate } from '../review/reviewAlerts.ts';

/** `completeUpload` refuses with these until a member acts. */
const BLOCKING_CODES = ['patient_mismatch', 'upload_has_no_images'];

/** Instances that were refused or discarded, or that went to a case of the study that was then cancelled. */
async function takeOmissions(
  { db, tenantId }: TenantContext,
  { id, locationId, studyInstanceUid }: ReceivedStudy,
): Promise<OmittedFile[]> {
  const { rows } = await sql<OmittedFile>`
    WITH refused AS (
      DELETE FROM refused_instances WHERE tenant_id = ${tenantId} AND received_study_id = ${id}
      RETURNING sop_instance_uid, reason)
    SELECT sop_instance_uid, reason, '' AS file_name FROM refused
    UNION
    SELECT sop_instance_uid, 'patient_mismatch', '' FROM discarded_instances
    WHERE tenant_id = ${tenantId} AND file_group_id = ANY (ARRAY(
      SELECT id FROM file_groups WHERE tenant_id = ${tenantId} AND received_study_id = ${id}))
    UNION
    SELECT sop_instance_uid, 'transfer_failed', '' FROM instances
    WHERE tenant_id = ${tenantId} AND case_id = ANY (ARRAY(
      SELECT id FROM cases WHERE tenant_id = ${tenantId} AND location_id = ${locationId}
        AND study_instance_uid = ${studyInstanceUid} AND status = 'cancelled'))`.execute(
    db,
  );
  return rows;
}

async function completeCase(
  context: TenantContext,
  services: Services,
  caseId: string,
  omissions: OmittedFile[],
): Promise<void> {
  const lockedCase = await lockCase(context, caseId);
  if (lockedCase.status === 'cancelled') return;
  if (omissions.length > 0) {
    await insertOmissions(context, caseId, omissions);
    await publishCaseUpdate(context, lockedCase);
  }
  try {
    await completeUpload(
      context,
      lockedCase,
      { confirmPatientMismatch: false, expectedFileCount: 0 },
      services,
    );
  } catch (error) {
    if (!(error instanceof ApiError && BLOCKING_CODES.includes(error.code)))
      throw error;
    await notifyStaffOrAdmins(context, lockedCase, 'study_incomplete', caseId);
  }
}

/**
 * Ends a study's transfer, and puts its cases on the worklist unless some of its
 * files await review: they may belong to one of these cases.
 */
export async function finishStudy(
  context: TenantContext,
  services: Services,
  lockedStudy: ReceivedStudy,
): Promise<void> {
  const { db, tenantId, now } = context;
  await db
    .deleteFrom('transferLeases')
    .where((eb) => eb.and({ tenantId, receivedStudyId: lockedStudy.id }))
    .where('expiresAt', '<=', now)
    .execute();
  await db
    .updateTable('receivedStudies')
    .set({ transferStatus: 'complete' })
    .where((eb) => eb.and({ tenantId, id: lockedStudy.id }))
    .execute();
  await db
    .updateTable('fileGroups')
    .set({ isClosed: true })
    .where((eb) => eb.and({ tenantId, receivedStudyId: lockedStudy.id }))
    .where('status', '=', 'discarded')
    .execute();

  const groups = await listFileGroups(context, lockedStudy);
  const waitingGroups = groups.filter(({ status }) => status === 'waiting');
  for (const group of waitingGroups) await publishReviewUpdate(context, group);
  const caseIds = new Set(
    groups.flatMap(({ isActive, caseId }) => (isActive && caseId) || []),
  );
  if (waitingGroups.length > 0 || caseIds.size === 0) return;
  // Completion takes the allocation lock, which must follow every case's.
  await lockCases(context, [...caseIds]);
  const omissions = await takeOmissions(context, lockedStudy);
  for (const caseId of caseIds) {
    await completeCase(context, services, caseId, omissions);
  }
}
