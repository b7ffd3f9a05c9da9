import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { getDocumentKind } from '../imaging/dicom/sopClasses.ts';
import {
  OriginalReader,
  type OriginalFile,
} from '../imaging/transcoding/OriginalReader.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';
import type { EncryptedStore } from '../infrastructure/storage/EncryptedStore.ts';

const CHUNK_BYTES = 1024 * 1024;

export async function openPdf(
  context: TenantContext,
  instanceId: string,
): Promise<OriginalFile> {
  const { db, tenantId } = context;
  const row = await db
    .selectFrom('instances')
    .innerJoin('cases', 'cases.id', 'instances.caseId')
    .select(['objectKey', 'byteCount', 'content', 'sopClassUid', 'patientId'])
    .where('instances.tenantId', '=', tenantId)
    .where('cases.tenantId', '=', tenantId)
    .where('instances.id', '=', instanceId)
    .$castTo<OriginalFile & { sopClassUid: string; patientId: string }>()
    .executeTakeFirst();
  const isPdf = getDocumentKind(row?.sopClassUid ?? '') === 'pdf';
  const file = requireRow(isPdf ? row : undefined, 'PDF');
  await recordAuditEvent(context, 'document_opened', {
    entityId: instanceId,
    patientId: file.patientId,
  });
  return file;
}

export async function* streamPdf(
  store: EncryptedStore,
  tenantId: string,
  file: OriginalFile,
): AsyncGenerator<Uint8Array> {
  await using reader = new OriginalReader(store, tenantId);
  const { content } = file;
  for (let { start } = content; start < content.end; start += CHUNK_BYTES) {
    const end = Math.min(start + CHUNK_BYTES, content.end);
    const chunk = await reader.readRange(file, { start, end });
    // DICOM pads a value of odd length with a zero.
    yield end === content.end && chunk.at(-1) === 0
      ? chunk.subarray(0, -1)
      : chunk;
  }
}
