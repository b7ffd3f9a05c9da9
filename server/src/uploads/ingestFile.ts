import { hash } from 'node:crypto';
import { DicomError } from '@sagitta/core/dicom/DicomError.ts';
import { hasDicomPreamble } from '@sagitta/core/dicom/fileMeta.ts';
import { MAX_CASE_BYTES } from '@sagitta/core/uploads/limits.ts';
import type {
  OmittedFile,
  SkipReason,
  UploadResult,
} from '@sagitta/core/uploads/schemas.ts';
import { sql } from 'kysely';
import type { CaseRow } from '../cases/caseUpdates.ts';
import { ByteReader } from '../imaging/dicom/ByteReader.ts';
import { peekFileMeta } from '../imaging/dicom/scanHeader.ts';
import type { Database } from '../infrastructure/database/Database.ts';
import { ApiError, requireRow } from '../infrastructure/http/ApiError.ts';
import type { Services } from '../services.ts';
import {
  checkCaseAcceptsFiles,
  checkCaseSize,
  checkSameStudy,
  type Sender,
} from './caseRules.ts';
import { commitFile } from './commitFile.ts';
import { findDropReason, recordOmittedFiles } from './omittedFiles.ts';
import {
  bufferSmallFile,
  receiveFile,
  type IncomingFile,
} from './receiveFile.ts';

interface UploadTarget extends Pick<CaseRow, 'status' | 'studyInstanceUid'> {
  /** What the case holds besides an earlier copy of this file. */
  otherByteCount: number;
}

/** For a file that has arrived whole, an early refusal would save nothing. */
const UNCHECKED_TARGET: UploadTarget = {
  status: 'uploading',
  studyInstanceUid: null,
  otherByteCount: 0,
};

/** Read without a lock, to refuse early. `addFiles` checks again under the lock. */
async function getUploadTarget(
  database: Database,
  sender: Sender,
  caseId: string,
  sopInstanceUid: string,
): Promise<UploadTarget> {
  // In hexadecimal, so that no text of a file becomes part of a statement.
  const encodedUid = Buffer.from(sopInstanceUid).toString('hex');
  const row = await database.queryRow(
    sender,
    sql<UploadTarget>`SELECT * FROM get_upload_target(
      ${sql.lit(caseId)}, convert_from(decode(${sql.lit(encodedUid)}, 'hex'), 'UTF8'))`,
  );
  const target = requireRow(row, 'case');
  checkCaseAcceptsFiles(target.status);
  return target;
}

/**
 * Takes one file into a case. When it resolves, the file and its rows are
 * durable. A refusal is an ApiError. Call it outside a transaction.
 */
export async function ingestFile(
  services: Services,
  sender: Sender,
  caseId: string,
  file: IncomingFile,
): Promise<UploadResult> {
  const { database } = services;
  const { fileName } = file;
  let sopInstanceUid = '';
  let firstBytes: Uint8Array = new Uint8Array();
  const recordOmission = (reason: OmittedFile['reason']): Promise<void> =>
    database.runInTransaction(sender, (context) =>
      recordOmittedFiles(context, caseId, [
        {
          fileName,
          reason,
          sopInstanceUid,
          discriminator:
            fileName || sopInstanceUid ? '' : hash('sha256', firstBytes),
        },
      ]),
    );
  const skipFile = async (reason: SkipReason): Promise<UploadResult> => {
    await recordOmission(reason);
    return { uploadStatus: 'skipped', reason, isWithheld: false };
  };

  await using reader = new ByteReader(file.chunks);
  try {
    firstBytes = new Uint8Array(await reader.peekBytes(1024));
    if (!hasDicomPreamble(firstBytes)) return await skipFile('not_dicom');
    const meta = await peekFileMeta(reader);
    if (meta.isMediaDirectory) return await skipFile('media_directory');
    sopInstanceUid = meta.sopInstanceUid;

    // Without a UID, concurrent files share the query. The UID matters only at the limit.
    let target = (await bufferSmallFile(file, reader))
      ? UNCHECKED_TARGET
      : await getUploadTarget(database, sender, caseId, '');
    const checkByteCount = async (byteCount: number): Promise<void> => {
      if (target.otherByteCount + byteCount <= MAX_CASE_BYTES) return;
      target = await getUploadTarget(database, sender, caseId, sopInstanceUid);
      checkCaseSize(target.otherByteCount + byteCount);
    };
    await checkByteCount(file.byteCount ?? 0);
    const receivedFile = await receiveFile(
      services,
      sender.tenantId,
      { ...file, reader, meta },
      {
        checkByteCount,
        checkHeader(header) {
          sopInstanceUid = header.sopInstanceUid;
          checkSameStudy(target.studyInstanceUid, header.studyInstanceUid);
        },
      },
    );
    return await commitFile(services, sender, caseId, receivedFile);
  } catch (error) {
    if (!(error instanceof DicomError || error instanceof ApiError))
      throw error;
    const reason = findDropReason(error);
    if (reason) await recordOmission(reason);
    throw new ApiError(error.code, error.message, { details: { fileName } });
  }
}
