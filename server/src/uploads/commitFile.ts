import { isDeepStrictEqual } from 'node:util';
import type { UploadResult } from '@sagitta/core/uploads/schemas.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import type { Services } from '../services.ts';
import { addFiles } from './addFiles.ts';
import {
  appendImages,
  buildAppendTarget,
  cacheAppendTarget,
} from './appendImages.ts';
import { runWithLockedCase, type Sender } from './caseRules.ts';
import { isRecodedDuplicate } from './isRecodedDuplicate.ts';
import type { ReceivedFile } from './receiveFile.ts';

const ACCEPTED_IMAGE: UploadResult = {
  uploadStatus: 'stored',
  reason: null,
  isWithheld: false,
};

async function commitBatch(
  services: Services,
  sender: Sender,
  caseId: string,
  files: ReceivedFile[],
): Promise<(UploadResult | ApiError)[]> {
  if (await appendImages(services, sender, caseId, files)) {
    return files.map(() => ACCEPTED_IMAGE);
  }
  const commit = await services.database.runInTransaction(sender, (context) =>
    runWithLockedCase(context, caseId, async (systemContext, lockedCase) => {
      const results = await addFiles(systemContext, lockedCase, files);
      const acceptedFile = files.findLast((_, index) =>
        isDeepStrictEqual(results[index], ACCEPTED_IMAGE),
      );
      const target =
        acceptedFile &&
        (await buildAppendTarget(systemContext, lockedCase, acceptedFile));
      return { results, target };
    }),
  );
  if (commit.target) cacheAppendTarget(commit.target);
  return commit.results;
}

/**
 * Group commit. A case's files take turns on its row lock anyway, so those that
 * arrive during one transaction share the next, and one connection serves all.
 */
function enqueueCommit(
  services: Services,
  sender: Sender,
  caseId: string,
  file: ReceivedFile,
): Promise<UploadResult> {
  return services.database.batcher.addToBatch<ReceivedFile, UploadResult>(
    `commit:${sender.tenantId}:${sender.userId}:${caseId}`,
    file,
    (files) => commitBatch(services, sender, caseId, files),
  );
}

/** Makes a received file part of a case, or deletes its object. */
export async function commitFile(
  services: Services,
  sender: Sender,
  caseId: string,
  file: ReceivedFile,
): Promise<UploadResult> {
  let result = await enqueueCommit(services, sender, caseId, file).catch(
    (error: unknown) => {
      if (error instanceof ApiError) return error;
      // After a lost connection the commit may have succeeded, so the object stays.
      throw error;
    },
  );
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
