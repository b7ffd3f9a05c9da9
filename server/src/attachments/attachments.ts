import type { Attachment } from '@sagitta/core/attachments/schemas.ts';
import type { Selectable } from 'kysely';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { requireReadableCase } from '../cases/caseQueries.ts';
import { publishCaseUpdate } from '../cases/caseUpdates.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import type { Attachments } from '../infrastructure/database/schema.generated.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';
import { runWithLockedCase } from '../uploads/caseRules.ts';

export type AttachmentRow = Selectable<Attachments>;

export function listAttachmentRows(
  { db, tenantId }: TenantContext,
  caseId: string,
): Promise<AttachmentRow[]> {
  return db
    .selectFrom('attachments')
    .selectAll()
    .where((eb) => eb.and({ tenantId, caseId }))
    .where('removedAt', 'is', null)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export async function listAttachments(
  context: TenantContext,
  caseId: string,
): Promise<{ items: Attachment[] }> {
  await requireReadableCase(context, caseId);
  return { items: await listAttachmentRows(context, caseId) };
}

function findAttachment(
  { db, tenantId }: TenantContext,
  id: string,
): Promise<AttachmentRow | undefined> {
  return db
    .selectFrom('attachments')
    .selectAll()
    .where((eb) => eb.and({ tenantId, id }))
    .executeTakeFirst();
}

export async function openAttachment(
  context: TenantContext,
  id: string,
): Promise<AttachmentRow> {
  const row = await findAttachment(context, id);
  const attachment = requireRow(row?.removedAt ? undefined : row, 'attachment');
  const { patientId } = await requireReadableCase(context, attachment.caseId);
  await recordAuditEvent(context, 'document_opened', {
    entityId: id,
    patientId,
  });
  return attachment;
}

/** Does nothing for an attachment that is already removed, so a retry is harmless. */
export async function removeAttachment(
  context: TenantContext,
  id: string,
): Promise<void> {
  const { caseId } = requireRow(
    await findAttachment(context, id),
    'attachment',
  );
  await runWithLockedCase(
    context,
    caseId,
    async (systemContext, lockedCase) => {
      const { db, tenantId, now } = systemContext;
      const removedRow = await db
        .updateTable('attachments')
        .set({ removedAt: now })
        .where((eb) => eb.and({ tenantId, id }))
        .where('removedAt', 'is', null)
        .returning('id')
        .executeTakeFirst();
      if (!removedRow) return;
      await recordAuditEvent(systemContext, 'attachment_removed', {
        entityId: id,
        patientId: lockedCase.patientId,
        details: { caseId },
      });
      await publishCaseUpdate(systemContext, lockedCase);
    },
  );
}
