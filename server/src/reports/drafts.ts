import { canWriteReport } from '@sagitta/core/reports/access.ts';
import type { Draft, DraftUpdate } from '@sagitta/core/reports/schemas.ts';
import type { Selectable, Updateable } from 'kysely';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { lockCase, updateCase, type CaseRow } from '../cases/caseUpdates.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import type { Reports } from '../infrastructure/database/schema.generated.ts';
import { ApiError, requireRow } from '../infrastructure/http/ApiError.ts';
import { parseReportBody } from './parseReportBody.ts';

type ReportRow = Selectable<Reports>;

export function checkReportWritable(
  { userId }: MemberContext,
  caseRow: CaseRow,
): void {
  if (canWriteReport(caseRow, userId)) return;
  if (caseRow.status === 'final') {
    throw new ApiError('report_final', 'a final report takes only addenda');
  }
  if (caseRow.status === 'cancelled') {
    throw new ApiError('invalid_case_status', 'case status is cancelled');
  }
  throw new ApiError('not_assignee', 'caller is not the assignee of the case');
}

export async function startCase(
  context: MemberContext,
  lockedCase: CaseRow,
): Promise<CaseRow> {
  if (lockedCase.status !== 'assigned') return lockedCase;
  return updateCase(context, lockedCase, { status: 'in_progress' });
}

/** A new assignee takes over the text that the previous one saved. */
export async function openDraft(
  context: MemberContext,
  caseId: string,
): Promise<Draft> {
  const { db, tenantId, userId: authorId, now } = context;
  const lockedCase = await lockCase(context, caseId);
  checkReportWritable(context, lockedCase);
  await startCase(context, lockedCase);
  await recordAuditEvent(context, 'report_opened', {
    entityId: caseId,
    patientId: lockedCase.patientId,
    details: { status: 'draft' },
  });
  return db
    .insertInto('reports')
    .values({ tenantId, caseId, authorId, updatedAt: now })
    .onConflict((conflict) =>
      conflict.columns(['tenantId', 'caseId']).doUpdateSet({ authorId }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Finds only a draft that the caller has opened, which the audit log has recorded. */
export async function getDraft(
  { db, tenantId, userId }: MemberContext,
  caseId: string,
): Promise<ReportRow> {
  const row = await db
    .selectFrom('reports')
    .selectAll()
    .where((eb) => eb.and({ tenantId, caseId, authorId: userId }))
    .executeTakeFirst();
  return requireRow(row, 'draft');
}

function isLatestEditor(draft: Draft, update: DraftUpdate): boolean {
  return update.editorId !== null && update.editorId === draft.editorId;
}

/** The editor of the latest save may have missed its response, and so its revision. */
export function checkDraftRevision(draft: Draft, update: DraftUpdate): void {
  if (update.draftRevision === draft.draftRevision) return;
  if (isLatestEditor(draft, update)) return;
  // A locked session may get this error, so it doesn't carry the other text.
  throw new ApiError(
    'draft_conflict',
    `draftRevision ${update.draftRevision} is stale; current is ${draft.draftRevision}`,
  );
}

/** Writes the next revision. An unknown `templateId` is stored as null, so that the text is kept. */
export function writeDraft(
  { db, tenantId, now }: MemberContext,
  draft: ReportRow,
  { templateId = null, ...changes }: Updateable<Reports>,
): Promise<Pick<Draft, 'draftRevision'>> {
  return db
    .updateTable('reports')
    .set({
      ...changes,
      templateId: db
        .selectFrom('reportTemplates')
        .select('id')
        .where('tenantId', '=', tenantId)
        .where('id', '=', templateId),
      draftRevision: draft.draftRevision + 1,
      updatedAt: now,
    })
    .where('tenantId', '=', tenantId)
    .where('id', '=', draft.id)
    .returning('draftRevision')
    .executeTakeFirstOrThrow();
}

export async function saveDraft(
  context: MemberContext,
  caseId: string,
  update: DraftUpdate,
): Promise<Pick<Draft, 'draftRevision'>> {
  const { templateId, editorId, editSequence } = update;
  const { bodyHtml } = parseReportBody(update.bodyHtml);
  checkReportWritable(context, await lockCase(context, caseId));
  const draft = await getDraft(context, caseId);
  checkDraftRevision(draft, update);
  const isDelayed =
    isLatestEditor(draft, update) && editSequence < draft.editSequence;
  const isRepeated =
    isLatestEditor(draft, update) &&
    editSequence === draft.editSequence &&
    bodyHtml === draft.bodyHtml;
  if (isDelayed || isRepeated) return draft;
  return writeDraft(context, draft, {
    bodyHtml,
    templateId,
    editorId,
    editSequence,
  });
}
