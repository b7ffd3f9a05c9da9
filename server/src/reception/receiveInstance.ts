import { DicomError } from '@sagitta/core/dicom/DicomError.ts';
import { hasDicomPreamble } from '@sagitta/core/dicom/fileMeta.ts';
import type { DicomHeader } from '@sagitta/core/dicom/header.ts';
import { ByteReader } from '../imaging/dicom/ByteReader.ts';
import { peekFileMeta } from '../imaging/dicom/scanHeader.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { checkCaseSize } from '../uploads/caseRules.ts';
import { findDropReason } from '../uploads/omittedFiles.ts';
import { receiveFile, type IncomingFile } from '../uploads/receiveFile.ts';
import { commitInstance } from './commitInstance.ts';
import {
  openReceivedStudy,
  recordRefusedInstances,
  type Transfer,
} from './receivedStudies.ts';

/** Told what a file is as soon as that is known, so also if it is then refused. */
export interface InstanceObserver {
  visitMeta?: (meta: { sopClassUid: string; sopInstanceUid: string }) => void;
  /** May throw to refuse the file. */
  visitHeader?: (header: DicomHeader) => void;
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
