import {
  MAX_CASE_ATTACHMENTS,
  type Attachment,
} from '@sagitta/core/attachments/schemas.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { requireReadableCase } from '../cases/caseQueries.ts';
import { publishCaseUpdate, type CaseRow } from '../cases/caseUpdates.ts';
import type {
  Member,
  TenantContext,
} from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import type { StoredObject } from '../infrastructure/storage/EncryptedStore.ts';
import type { Services } from '../services.ts';
import { runWithLockedCase } from '../uploads/caseRules.ts';
import type { IncomingFile } from '../uploads/receiveFile.ts';
import { listAttachmentRows, type AttachmentRow } from './attachments.ts';
import { readAttachment, type AttachmentFile } from './readAttachment.ts';

async function insertAttachment(
  context: TenantContext,
  lockedCase: CaseRow,
  fields: Omit<AttachmentFile, 'bytes'> & StoredObject,
): Promise<AttachmentRow> {
  const { db, tenantId, now } = context;
  const attachments = await listAttachmentRows(context, lockedCase.id);
  const original = attachments.find(({ sha256 }) => sha256 === fields.sha256);
  if (original) return original;
  if (attachments.length >= MAX_CASE_ATTACHMENTS) {
    throw new ApiError(
      'too_many_attachments',
      `case already has ${MAX_CASE_ATTACHMENTS} attachments`,
    );
  }
  const attachment = await db
    .insertInto('attachments')
    .values({ ...fields, tenantId, caseId: lockedCase.id, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordAuditEvent(context, 'attachment_added', {
    entityId: attachment.id,
    patientId: lockedCase.patientId,
    details: { caseId: lockedCase.id },
  });
  await publishCaseUpdate(context, lockedCase);
  return attachment;
}

/** Holds no database connection while the file arrives or is stored. */
export async function addAttachment(
  { database, encryptedStore }: Services,
  member: Member,
  caseId: string,
  file: IncomingFile,
): Promise<Attachment> {
  await database.runInTenantTransaction(member, (context) =>
    requireReadableCase(context, caseId),
  );
  const { bytes, ...fields } = await readAttachment(file);
  const object = await encryptedStore.writeObject(member.tenantId, [bytes]);
  const attachment = await database
    .runInTenantTransaction(member, (context) =>
      runWithLockedCase(context, caseId, (systemContext, lockedCase) =>
        insertAttachment(systemContext, lockedCase, { ...fields, ...object }),
      ),
    )
    .catch(async (error: unknown) => {
      // After any other error, the transaction may have committed.
      if (error instanceof ApiError) await encryptedStore.deleteObject(object);
      throw error;
    });
  if (attachment.objectKey !== object.objectKey)
    await encryptedStore.deleteObject(object);
  return attachment;
}
