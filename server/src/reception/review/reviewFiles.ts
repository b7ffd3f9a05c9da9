import { sql } from 'kysely';
import { lockCase } from '../../cases/caseUpdates.ts';
import { enqueueObjectDeletion } from '../../imaging/deleteObjectsJob.ts';
import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import {
  addStoredFiles,
  RELEASE_BATCH_SIZE,
} from '../../uploads/addStoredFiles.ts';
import { checkCaseSize } from '../../uploads/caseRules.ts';
import type { ReceivedFile } from '../../uploads/receiveFile.ts';
import { StudyRecord } from '../../uploads/StudyRecord.ts';
import type { FileGroup } from '../fileGroups.ts';

// These functions run as sagitta_system, under the lock of the group's study.

/** Returns false if the object isn't needed: it is a duplicate, or its group was discarded. */
export async function addReviewFile(
  { db, tenantId }: TenantContext,
  group: FileGroup,
  file: ReceivedFile,
): Promise<boolean> {
  const { sopInstanceUid } = file.header;
  const instance = { tenantId, fileGroupId: group.id, sopInstanceUid };
  if (group.status === 'discarded') {
    await db
      .insertInto('discardedInstances')
      .values(instance)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return false;
  }
  const fileCount = group.fileCount + 1;
  const byteCount = group.byteCount + file.byteCount;
  const insertedRow = await db
    .insertInto('reviewFiles')
    .values({
      ...instance,
      sha256: file.sha256,
      fileNumber: fileCount,
      receivedFile: JSON.stringify(file),
      objectKey: file.objectKey,
      byteCount: file.byteCount,
    })
    .onConflict((conflict) =>
      conflict.columns(['tenantId', 'fileGroupId', 'sha256']).doNothing(),
    )
    .returning('sha256')
    .executeTakeFirst();
  if (!insertedRow) return false;
  checkCaseSize(byteCount, fileCount);
  await db
    .updateTable('fileGroups')
    .set({ fileCount, byteCount })
    .where((eb) => eb.and({ tenantId, id: group.id }))
    .execute();
  return true;
}

/** Adds a group's files to a case, whose patient a member has confirmed. Returns the fields that differ. */
export async function releaseReviewFiles(
  context: TenantContext,
  group: FileGroup,
  caseId: string,
): Promise<string[]> {
  const { db, tenantId } = context;
  const lockedCase = await lockCase(context, caseId);
  const patients = group.headers.map(({ patient }) => patient);
  const record = await StudyRecord.loadRecord(context, lockedCase, patients);
  const mismatchedFields = new Set<string>();
  for (const patient of patients) {
    const fields = record.findMismatchedFields(patient);
    if (fields.length > 0) record.setConfirmation(patient, true);
    for (const field of fields) mismatchedFields.add(field);
  }
  await record.saveRecord(context);

  for (let offset = 0; offset < group.fileCount; offset += RELEASE_BATCH_SIZE) {
    const { rows } = await sql<{ receivedFile: ReceivedFile }>`
      WITH batch AS (
        DELETE FROM review_files WHERE tenant_id = ${tenantId} AND file_group_id = ${group.id}
          AND file_number > ${offset} AND file_number <= ${offset + RELEASE_BATCH_SIZE}
        RETURNING received_file, file_number)
      SELECT received_file FROM batch ORDER BY file_number`.execute(db);
    const files = rows.map(({ receivedFile }) => receivedFile);
    await addStoredFiles(context, lockedCase, files);
  }
  return [...mismatchedFields];
}

export async function discardReviewFiles(
  context: TenantContext,
  group: FileGroup,
): Promise<void> {
  const { rows } = await sql<{ objectKey: string }>`
    WITH files AS (
      DELETE FROM review_files WHERE tenant_id = ${context.tenantId} AND file_group_id = ${group.id}
      RETURNING tenant_id, file_group_id, sop_instance_uid, object_key),
    discarded AS (
      INSERT INTO discarded_instances (tenant_id, file_group_id, sop_instance_uid)
      SELECT DISTINCT tenant_id, file_group_id, sop_instance_uid FROM files)
    SELECT object_key FROM files`.execute(context.db);
  await enqueueObjectDeletion(context, rows);
}
