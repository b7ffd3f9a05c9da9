import type { StudyState } from '@sagitta/core/uploads/schemas.ts';
import { sql } from 'kysely';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { lockCase, updateCase, type CaseRow } from '../cases/caseUpdates.ts';
import type {
  MemberContext,
  TenantContext,
} from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { createNotifications } from '../notifications/createNotifications.ts';

/**
 * The assignee; or everyone who reads for the location, if the case was signed
 * and its assignee has left. Those with an unread alert aren't alerted again.
 */
async function listReadersToAlert(
  { db, tenantId }: TenantContext,
  { id, status, assigneeId, locationId }: CaseRow,
): Promise<string[]> {
  const readers = await db
    .selectFrom('memberships')
    .select([
      'userId',
      sql<boolean>`EXISTS (SELECT FROM notifications n
        WHERE n.tenant_id = ${tenantId} AND n.user_id = memberships.user_id
          AND case_id = ${id} AND kind = 'images_added' AND NOT read)`.as(
        'isAlerted',
      ),
    ])
    .where((eb) => eb.and({ tenantId, active: true, canSignReports: true }))
    .where(
      sql<boolean>`(user_id = ${assigneeId} OR role = 'admin' OR ${locationId} = ANY (location_ids))`,
    )
    .execute();
  const assignees = readers.filter(({ userId }) => userId === assigneeId);
  const isSigned = status === 'preliminary' || status === 'final';
  return (isSigned && assignees.length === 0 ? readers : assignees)
    .filter(({ isAlerted }) => !isAlerted)
    .map(({ userId }) => userId);
}

export async function recordLateImages(
  systemContext: TenantContext,
  caseId: string,
): Promise<void> {
  const lockedCase = await lockCase(systemContext, caseId);
  const studyRevision = lockedCase.studyRevision + 1;
  await updateCase(systemContext, lockedCase, { studyRevision });
  if (lockedCase.acknowledgedStudyRevision === lockedCase.studyRevision) {
    await recordAuditEvent(systemContext, 'images_added', {
      entityId: caseId,
      patientId: lockedCase.patientId,
      details: { studyRevision },
    });
  }
  const userIds = await listReadersToAlert(systemContext, lockedCase);
  await createNotifications(systemContext, 'images_added', caseId, userIds);
}

/** Images that arrived after `studyRevision` stay unacknowledged. */
export async function acknowledgeImages(
  context: MemberContext,
  caseId: string,
  studyRevision: number,
): Promise<StudyState> {
  const lockedCase = await lockCase(context, caseId);
  const isFinal = lockedCase.status === 'final';
  // A colleague's acknowledgement would let the assignee sign without seeing them.
  if (
    !isFinal &&
    (lockedCase.assigneeId ?? context.userId) !== context.userId
  ) {
    throw new ApiError('forbidden', 'case has another assignee');
  }
  if (studyRevision > lockedCase.studyRevision) {
    throw new ApiError(
      'revision_conflict',
      `studyRevision ${studyRevision} exceeds the case's ${lockedCase.studyRevision}`,
    );
  }
  if (studyRevision <= lockedCase.acknowledgedStudyRevision) return lockedCase;
  await recordAuditEvent(
    context,
    isFinal ? 'no_change_recorded' : 'images_acknowledged',
    {
      entityId: caseId,
      patientId: lockedCase.patientId,
      details: { studyRevision },
    },
  );
  return updateCase(context, lockedCase, {
    acknowledgedStudyRevision: studyRevision,
  });
}
