import type { DicomHeader } from '@sagitta/core/dicom/header.ts';
import { isHeaderRedundant } from '@sagitta/core/reception/groupHeaders.ts';
import { sql } from 'kysely';
import { definePreparedQuery } from '../infrastructure/database/definePreparedQuery.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { commitFile } from '../uploads/commitFile.ts';
import type { ReceivedFile } from '../uploads/receiveFile.ts';
import { isActiveGroup, type FileGroup } from './fileGroups.ts';
import { assignFileGroup } from './matching/assignFileGroup.ts';
import { openReceivedStudy, type Transfer } from './receivedStudies.ts';
import { addReviewFile } from './review/reviewFiles.ts';

/** A member changed the case or patient while the file was being matched. A retry matches it anew. */
const CONCURRENT_CHANGE_CODES = [
  'invalid_case_status',
  'study_mismatch',
  'order_not_open',
  'external_id_exists',
  'validation_failed',
];

const queryActiveGroups = definePreparedQuery(
  ['tenantId', 'apiKeyId', 'studyInstanceUid', 'transferStatus'],
  ({
    tenantId,
    apiKeyId,
    studyInstanceUid,
    transferStatus,
  }: {
    tenantId: string;
    apiKeyId: string;
    studyInstanceUid: string;
    transferStatus: Transfer['transferStatus'];
  }) => sql<Pick<FileGroup, 'caseId' | 'headers'>>`
    SELECT case_id, headers FROM file_groups
    WHERE tenant_id = ${tenantId} AND ${isActiveGroup} AND received_study_id = (
      SELECT id FROM received_studies
      WHERE tenant_id = ${tenantId} AND study_instance_uid = ${studyInstanceUid}
        AND transfer_status IN ('awaiting_gateway', ${transferStatus})
        AND location_id = (
          SELECT location_id FROM api_keys
          WHERE tenant_id = ${tenantId} AND id = ${apiKeyId} AND revoked_at IS NULL))`,
);

/** The common path, which takes no lock: earlier files of this transfer have found the case. */
async function findKnownCaseId(
  { services: { database }, apiKey, transferStatus }: Transfer,
  header: DicomHeader,
): Promise<string | null | undefined> {
  const { tenantId } = apiKey;
  const { studyInstanceUid } = header;
  const groups = await database.batcher.shareCall(
    `fileGroups:${apiKey.id}:${transferStatus}:${studyInstanceUid}`,
    () =>
      database.runInSystemTransaction(tenantId, ({ db }) =>
        queryActiveGroups({
          db,
          tenantId,
          apiKeyId: apiKey.id,
          studyInstanceUid,
          transferStatus,
        }),
      ),
  );
  return groups.find(({ headers }) => isHeaderRedundant(headers, header))
    ?.caseId;
}

/** Returns the file's case. Without one, a review has taken the file's object, or it is deleted. */
async function routeFile(
  transfer: Transfer,
  file: ReceivedFile,
): Promise<string | null> {
  const { services, apiKey } = transfer;
  const { header } = file;
  const { caseId, isNeeded } = await services.database
    .runInSystemTransaction(apiKey.tenantId, async (context) => {
      const study = await openReceivedStudy(
        context,
        transfer,
        header.studyInstanceUid,
      );
      const group = await assignFileGroup(context, apiKey, study, header);
      return {
        caseId: group.caseId,
        isNeeded:
          group.caseId !== null || (await addReviewFile(context, group, file)),
      };
    })
    .catch(async (error: unknown) => {
      // After a lost connection the commit may have succeeded, so the object stays.
      if (error instanceof ApiError)
        await services.encryptedStore.deleteObject(file);
      throw error;
    });
  if (!isNeeded) await services.encryptedStore.deleteObject(file);
  return caseId;
}

export async function commitInstance(
  transfer: Transfer,
  file: ReceivedFile,
): Promise<void> {
  const { services } = transfer;
  const { tenantId } = transfer.apiKey;
  try {
    const caseId =
      (await findKnownCaseId(transfer, file.header)) ??
      (await routeFile(transfer, file));
    if (caseId) {
      await commitFile(
        services,
        { databaseRole: 'sagitta_system', tenantId, userId: null },
        caseId,
        file,
      );
    }
  } catch (error) {
    throw error instanceof ApiError &&
      CONCURRENT_CHANGE_CODES.includes(error.code)
      ? new ApiError('service_unavailable', 'send the instance again')
      : error;
  }
}
