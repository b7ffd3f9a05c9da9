import type { UploadResult } from '@sagitta/core/uploads/schemas.ts';
import type { DatabaseIdentity } from '../infrastructure/database/contexts.ts';
import type { Database } from '../infrastructure/database/Database.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import type { Services } from '../services.ts';
import { addFiles } from './addFiles.ts';
import { runWithLockedCase } from './caseRules.ts';
import { isRecodedDuplicate } from './isRecodedDuplicate.ts';
import type { ReceivedFile } from './receiveFile.ts';

/** Whose row policies apply: a member's, or `sagitta_system` for a caller that has checked access itself. */
export interface Sender extends DatabaseIdentity {
  tenantId: string;
}

/**
 * Group commit. A case's files take turns on its row lock anyway, so those that
 * arrive during one transaction share the next, and one connection serves all.
 */
function enqueueCommit(
  database: Database,
  sender: Sender,
  caseId: string,
  file: ReceivedFile,
): Promise<UploadResult> {
  return database.batcher.addToBatch<ReceivedFile, UploadResult>(
    `commit:${sender.tenantId}:${sender.userId}:${caseId}`,
    file,
    (files) =>
      database.runInTransaction(sender, (context) =>
        runWithLockedCase(context, caseId, (systemContext, lockedCase) =>
          addFiles(systemContext, lockedCase, files),
        ),
      ),
  );
}

/** Makes a received file part of a case, or deletes its object. */
export async function commitFile(
  services: Services,
  sender: Sender,
  caseId: string,
  file: ReceivedFile,
): Promise<UploadResult> {
  let result = await enqueueCommit(
    services.database,
    sender,
    caseId,
    file,
  ).catch((error: unknown) => {
    if (error instanceof ApiError) return error;
    // After a lost connection the commit may have succeeded, so the object stays.
    throw error;
  });
  if (!(result instanceof ApiError)) {
    if (result.uploadStatus === 'stored') return result;
  } else if (
    result.code === 'instance_conflict' &&
    (await isRecodedDuplicate(services, sender.tenantId, caseId, file))
  ) {
    result = { uploadStatus: 'duplicate', reason: null, isWithheld: false };
  }
  await services.encryptedStore.deleteObject(file);
  if (result instanceof ApiError) throw result;
  return result;
}
