import { randomUUID } from 'node:crypto';
import { hasBodyText } from '@sagitta/core/reports/document/sections.ts';
import {
  keyImageSchema,
  type NewSignature,
  type SignedReport,
} from '@sagitta/core/reports/schemas.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { getCaseSummary } from '../cases/caseQueries.ts';
import { lockCase, updateCase, type CaseRow } from '../cases/caseUpdates.ts';
import { flagChangedFindings } from '../criticalResults/flagging.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import type { Session } from '../infrastructure/http/authenticate.ts';
import { listMeasurements } from '../measurements/measurements.ts';
import { authenticateSigner } from './authenticateSigner.ts';
import {
  checkDraftRevision,
  checkReportWritable,
  getDraft,
  startCase,
  writeDraft,
} from './drafts.ts';
import { notifyCentre } from '../notifications/notifyLocationMembers.ts';
import { parseReportBody } from './parseReportBody.ts';
import { getSignedReport } from './signedReports.ts';

function checkStudyRevision(lockedCase: CaseRow, seenRevision: number): void {
  const { studyRevision, acknowledgedStudyRevision } = lockedCase;
  if (
    seenRevision !== studyRevision ||
    acknowledgedStudyRevision < studyRevision
  ) {
    throw new ApiError(
      'images_not_acknowledged',
      `studyRevision is ${studyRevision}; given ${seenRevision}, acknowledged ${acknowledgedStudyRevision}`,
    );
  }
}

export async function signReport(
  context: MemberContext,
  session: Session,
  caseId: string,
  signature: NewSignature,
): Promise<{ report: SignedReport; draftRevision: number }> {
  const { db, tenantId, userId, now } = context;
  const { id = randomUUID(), status, studyRevision, templateId } = signature;
  const { blocks, bodyHtml } = parseReportBody(signature.bodyHtml);
  // The lock orders signatures, saves, reassignments and late images.
  const lockedCase = await lockCase(context, caseId);

  const repeated = await db
    .selectFrom('reportVersions')
    .select(['draftRevision', 'version'])
    .where((eb) =>
      eb.and({ tenantId, id, caseId, status, bodyHtml, authorId: userId }),
    )
    .executeTakeFirst();
  if (repeated) {
    if (signature.hasChangedFindings) {
      await flagChangedFindings(context, lockedCase, repeated.version);
    }
    return { ...repeated, report: await getSignedReport(context, caseId) };
  }

  checkReportWritable(context, lockedCase);
  const draft = await getDraft(context, caseId);
  checkDraftRevision(draft, signature);
  checkStudyRevision(lockedCase, studyRevision);
  if (!hasBodyText(blocks)) {
    throw new ApiError('report_empty', 'bodyHtml has no text outside headings');
  }
  const signer = await authenticateSigner(
    context,
    session,
    signature.reauthToken,
  );
  const { patient } = await getCaseSummary(context, caseId);
  const keyImages = (await listMeasurements(context, caseId))
    .filter(({ kind }) => kind === 'key_image')
    .map((measurement) => keyImageSchema.parse(measurement));

  const version = draft.version + 1;
  const signedFields = { status, version, bodyHtml, signedAt: now };
  await db
    .insertInto('reportVersions')
    .values({
      ...signedFields,
      ...signer,
      tenantId,
      id,
      caseId,
      reportId: draft.id,
      patient: JSON.stringify(patient),
      keyImages: JSON.stringify(keyImages),
      studyRevision,
      draftRevision: draft.draftRevision + 1,
    })
    .onConflict((conflict) => conflict.columns(['tenantId', 'id']).doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ApiError('id_conflict', 'id belongs to another signature'),
    );
  // Without an editorId, every request that predates the signature is stale.
  const { draftRevision } = await writeDraft(context, draft, {
    ...signedFields,
    templateId,
    editorId: null,
  });
  await updateCase(context, await startCase(context, lockedCase), {
    status,
    finalizedAt: status === 'final' ? now : null,
  });
  await recordAuditEvent(context, 'report_signed', {
    entityId: caseId,
    patientId: patient.id,
    details: { status, version, studyRevision },
  });
  await notifyCentre(context, `${status}_signed`, lockedCase);
  if (signature.hasChangedFindings) {
    await flagChangedFindings(context, lockedCase, version);
  }
  return { report: await getSignedReport(context, caseId), draftRevision };
}
