import { DicomError } from '@sagitta/core/dicom/DicomError.ts';
import { hasDicomPreamble } from '@sagitta/core/dicom/fileMeta.ts';
import type { DicomHeader } from '@sagitta/core/dicom/header.ts';
import { isHeaderRedundant } from '@sagitta/core/reception/groupHeaders.ts';
import { sql } from 'kysely';
import { ByteReader } from '../imaging/dicom/ByteReader.ts';
import { peekFileMeta } from '../imaging/dicom/scanHeader.ts';
import { definePreparedQuery } from '../infrastructure/database/definePreparedQuery.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { checkCaseSize } from '../uploads/caseRules.ts';
import { commitFile } from '../uploads/commitFile.ts';
import { findDropReason } from '../uploads/omittedFiles.ts';
import {
  receiveFile,
  type IncomingFile,
  type ReceivedFile,
} from '../uploads/receiveFile.ts';
import {
  assignFileGroup,
  isActiveGroup,
  type FileGroup,
} from './fileGroups.ts';
import {
  openReceivedStudy,
  recordRefusedInstances,
  type Transfer,
} from './receivedStudies.ts';
import { holdReviewFile } from './review/reviewFiles.ts';

/** A member changed the case or patient while the file was being matched. A retry matches it anew. */
const CONCURRENT_CHANGE_CODES = [
  'invalid_case_status',
  'study_mismatch',
  'order_not_open',
  'external_id_exists',
  'validation_failed',
];

/** Told what a file is as soon as that is known, so also if it is then refused. */
export interface InstanceObserver {
  visitMeta?: (meta: { sopClassUid: string; sopInstanceUid: string }) => void;
  /** May throw to refuse the file. */
  visitHeader?: (header: DicomHeader) => void;
}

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
          group.caseId !== null || (await holdReviewFile(context, group, file)),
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

async function commitInstance(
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

/**
 * Takes one file from an API key. When it resolves, the file is durable in a
 * case or a review. A refusal is an ApiError. Call it outside a transaction.
 */
export async function receiveInstance(
  transfer: Transfer,
  file: IncomingFile,
  { visitMeta, visitHeader }: InstanceObserver = {},
): Promise<void> {
  const { database } = transfer.services;
  const { tenantId } = transfer.apiKey;
  let acceptedHeader: DicomHeader | undefined;
  await using reader = new ByteReader(file.chunks);
  try {
    if (!hasDicomPreamble(await reader.peekBytes(1024))) {
      throw new ApiError('dicom_invalid', 'file is not in the PS3.10 format');
    }
    const meta = await peekFileMeta(reader);
    visitMeta?.(meta);
    const receivedFile = await receiveFile(
      transfer.services,
      tenantId,
      { ...file, reader, meta },
      {
        checkByteCount: checkCaseSize,
        checkHeader(header) {
          visitHeader?.(header);
          acceptedHeader = header;
          checkCaseSize(file.byteCount ?? 0);
        },
      },
    );
    await commitInstance(transfer, receivedFile);
  } catch (cause) {
    const error =
      cause instanceof DicomError
        ? new ApiError(cause.code, cause.message)
        : cause;
    const reason = findDropReason(error);
    // A gateway repeats a failed transfer; another sender may not.
    const isLost = reason ?? transfer.transferStatus === 'awaiting_timeout';
    if (acceptedHeader && isLost) {
      const { studyInstanceUid, sopInstanceUid } = acceptedHeader;
      await database.runInSystemTransaction(tenantId, async (context) =>
        recordRefusedInstances(
          context,
          await openReceivedStudy(context, transfer, studyInstanceUid),
          [{ sopInstanceUid, reason: reason ?? 'transfer_failed' }],
        ),
      );
    }
    throw error;
  }
}
