import type { CaseRow } from '../cases/caseUpdates.ts';
import { enqueueObjectDeletion } from '../imaging/deleteObjectsJob.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { addFiles } from './addFiles.ts';
import { findDropReason, insertOmissions } from './omittedFiles.ts';
import type { ReceivedFile } from './receiveFile.ts';

/** How many withheld or reviewed files to pass to one call. */
export const RELEASE_BATCH_SIZE = 200;

/** Adds files whose senders have had their response, so a refused one is listed as omitted. */
export async function addStoredFiles(
  context: TenantContext,
  lockedCase: CaseRow,
  files: ReceivedFile[],
): Promise<void> {
  const results = await addFiles(context, lockedCase, files);
  const omissions = files.flatMap(({ fileName, header }, index) =>
    results[index] instanceof ApiError
      ? {
          fileName,
          sopInstanceUid: header.sopInstanceUid,
          reason: findDropReason(results[index]) ?? 'instance_conflict',
        }
      : [],
  );
  await insertOmissions(context, lockedCase.id, omissions);
  const unusedFiles = files.filter((_, index) => {
    const result = results[index];
    return result instanceof ApiError || result?.uploadStatus !== 'stored';
  });
  await enqueueObjectDeletion(context, unusedFiles);
}
