import { randomUUID } from 'node:crypto';
import type {
  NewAddendum,
  SignedReport,
} from '@sagitta/core/reports/schemas.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { lockCase, updateCase } from '../cases/caseUpdates.ts';
import { flagChangedFindings } from '../criticalResults/flagging.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { ApiError, createFieldError } from '../infrastructure/http/ApiError.ts';
import type { Session } from '../infrastructure/http/authenticate.ts';
import { authenticateSigner } from './authenticateSigner.ts';
import { notifyCentre } from '../notifications/notifyLocationMembers.ts';
import { getSignedReport } from './signedReports.ts';

/** Open to every signer who may change the case, since its assignee may be away. */
export async function signAddendum(
  context: MemberContext,
  session: Session,
  caseId: string,
  {
    id = randomUUID(),
    reauthToken,
    studyRevision,
    hasChangedFindings,
    ...fields
  }: NewAddendum,
): Promise<SignedReport> {
  const { db, tenantId, userId, now } = context;
  const lockedCase = await lockCase(context, caseId);
  const repeated = await db
    .selectFrom('addenda')
    .select('version')
    .where((eb) =>
      eb.and({ ...fields, tenantId, id, caseId, authorId: userId }),
    )
    .executeTakeFirst();
  if (repeated && hasChangedFindings) {
    await flagChangedFindings(context, lockedCase, repeated.version);
  }
  if (repeated) return getSignedReport(context, caseId);

  if (studyRevision > lockedCase.studyRevision) {
    throw createFieldError(
      'studyRevision',
      `too_big:${lockedCase.studyRevision}`,
    );
  }
  const { reportId, version } = await db
    .updateTable('reports')
    .set((eb) => ({ status: 'addended', version: eb('version', '+', 1) }))
    .where((eb) => eb.and({ tenantId, caseId }))
    .where('status', 'in', ['final', 'addended'])
    .returning(['id as reportId', 'version'])
    .executeTakeFirstOrThrow(
      () => new ApiError('report_not_final', 'case has no final report'),
    );
  const signer = await authenticateSigner(context, session, reauthToken);
  await db
    .insertInto('addenda')
    .values({
      ...fields,
      ...signer,
      tenantId,
      id,
      caseId,
      reportId,
      version,
      studyRevision,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.columns(['tenantId', 'id']).doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ApiError('id_conflict', 'id belongs to another addendum'),
    );

  const { isEnteredInError } = fields;
  await updateCase(context, lockedCase, {
    // Images that arrived after the author last looked stay unacknowledged.
    acknowledgedStudyRevision: Math.max(
      lockedCase.acknowledgedStudyRevision,
      studyRevision,
    ),
    isEnteredInError: lockedCase.isEnteredInError || isEnteredInError,
  });
  await recordAuditEvent(
    context,
    isEnteredInError ? 'report_entered_in_error' : 'addendum_signed',
    {
      entityId: caseId,
      patientId: lockedCase.patientId,
      details: { version, studyRevision },
    },
  );
  await notifyCentre(
    context,
    isEnteredInError ? 'entered_in_error' : 'addendum_signed',
    lockedCase,
  );
  if (hasChangedFindings) {
    await flagChangedFindings(context, lockedCase, version);
  }
  return getSignedReport(context, caseId);
}
