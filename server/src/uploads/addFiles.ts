import { hash } from 'node:crypto';
import { getDemographicsKey } from '@sagitta/core/uploads/demographics.ts';
import type {
  UndisplayableReason,
  UploadResult,
} from '@sagitta/core/uploads/schemas.ts';
import { sql } from 'kysely';
import {
  publishCaseUpdate,
  updateCase,
  type CaseRow,
} from '../cases/caseUpdates.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { checkCaseSize, checkSameStudy } from './caseRules.ts';
import { insertInstances } from './insertInstances.ts';
import { recordLateImages } from './lateImages.ts';
import { clearOmissions } from './omittedFiles.ts';
import type { ReceivedFile } from './receiveFile.ts';
import { StudyRecord } from './StudyRecord.ts';

/** An instance or a withheld file of the case. */
interface ExistingFile {
  sopInstanceUid: string;
  sha256: string;
  /** Null for a withheld file. */
  checksum: number | null;
  undisplayableReason: UndisplayableReason | null;
}

async function listExistingFiles(
  { db, tenantId }: TenantContext,
  caseId: string,
  files: ReceivedFile[],
): Promise<ExistingFile[]> {
  const isOfCase = sql`tenant_id = ${tenantId} AND case_id = ${caseId}`;
  const { rows } = await sql<ExistingFile>`
    SELECT sop_instance_uid, sha256, (content ->> 'checksum')::bigint AS checksum, undisplayable_reason
    FROM instances
    WHERE ${isOfCase} AND sop_instance_uid = ANY (${files.map(({ header }) => header.sopInstanceUid)})
    UNION ALL
    SELECT sop_instance_uid, sha256, NULL, NULL
    FROM withheld_files
    WHERE ${isOfCase} AND sha256 = ANY (${files.map(({ sha256 }) => sha256)})
  `.execute(db);
  return rows;
}

/** Returns the file of which `file` is a duplicate. Throws if its UID is taken by other pixel data. */
function findOriginal(
  existingFiles: ExistingFile[],
  file: ReceivedFile,
): ExistingFile | undefined {
  const sameUidFiles = existingFiles.filter(
    ({ sopInstanceUid }) => sopInstanceUid === file.header.sopInstanceUid,
  );
  const identicalFile = sameUidFiles.find(
    ({ sha256 }) => sha256 === file.sha256,
  );
  if (identicalFile) return identicalFile;
  // An image that can't be displayed must not keep a readable copy of it out.
  const instance = sameUidFiles.find(
    ({ checksum, undisplayableReason }) =>
      checksum !== null && !(undisplayableReason && file.image?.pixelLayout),
  );
  if (!instance || instance.checksum === file.content.checksum) return instance;
  throw new ApiError(
    'instance_conflict',
    'case has this SOPInstanceUID with other pixel data',
  );
}

async function withholdFiles(
  context: TenantContext,
  lockedCase: CaseRow,
  files: ReceivedFile[],
): Promise<void> {
  if (files.length === 0) return;
  const { db, tenantId, now } = context;
  const rows = files.map((file) => ({
    tenantId,
    caseId: lockedCase.id,
    sha256: file.sha256,
    sopInstanceUid: file.header.sopInstanceUid,
    mismatchId: hash(
      'sha256',
      lockedCase.id + getDemographicsKey(file.header.patient),
    ),
    patient: JSON.stringify(file.header.patient),
    receivedFile: JSON.stringify(file),
    objectKey: file.objectKey,
    byteCount: file.byteCount,
    createdAt: now,
  }));
  await db.insertInto('withheldFiles').values(rows).execute();
  if (lockedCase.status !== 'uploading')
    await publishCaseUpdate(context, lockedCase);
}

/** Returns a result or a refusal for each file. One file's refusal doesn't affect the others. */
export async function addFiles(
  context: TenantContext,
  lockedCase: CaseRow,
  files: ReceivedFile[],
): Promise<(UploadResult | ApiError)[]> {
  const patients = files.map(({ header }) => header.patient);
  const [study, existingFiles] = await Promise.all([
    StudyRecord.loadRecord(context, lockedCase, patients),
    listExistingFiles(context, lockedCase.id, files),
  ]);
  const acceptedFiles: ReceivedFile[] = [];
  const withheldFiles: ReceivedFile[] = [];
  let { studyInstanceUid } = lockedCase;

  const classifyFile = (file: ReceivedFile): UploadResult => {
    const { header, sha256 } = file;
    checkSameStudy(studyInstanceUid, header.studyInstanceUid);
    const original = findOriginal(existingFiles, file);
    if (original) {
      return {
        uploadStatus: 'duplicate',
        reason: original.undisplayableReason,
        isWithheld: original.checksum === null,
      };
    }
    checkCaseSize(study.byteCount + file.byteCount, study.fileCount + 1);
    study.byteCount += file.byteCount;
    study.fileCount++;
    studyInstanceUid = header.studyInstanceUid;

    const isWithheld = study.findMismatchedFields(header.patient).length > 0;
    if (!isWithheld) study.acceptHeader(header);
    (isWithheld ? withheldFiles : acceptedFiles).push(file);
    const reason = file.image?.undisplayableReason ?? null;
    existingFiles.push({
      sopInstanceUid: header.sopInstanceUid,
      sha256,
      checksum: isWithheld ? null : file.content.checksum,
      undisplayableReason: reason,
    });
    return { uploadStatus: 'stored', reason, isWithheld };
  };
  const results = files.map((file) => {
    try {
      return classifyFile(file);
    } catch (error) {
      if (error instanceof ApiError) return error;
      throw error;
    }
  });

  const storedFiles = [...acceptedFiles, ...withheldFiles];
  if (storedFiles.length === 0) return results;
  if (studyInstanceUid !== lockedCase.studyInstanceUid) {
    await updateCase(context, lockedCase, { studyInstanceUid });
  }
  // Sent together, these take one round trip.
  await Promise.all([
    study.saveRecord(context),
    insertInstances(context, lockedCase, acceptedFiles),
    withholdFiles(context, lockedCase, withheldFiles),
    clearOmissions(context, lockedCase.id, storedFiles),
  ]);
  if (
    lockedCase.status !== 'uploading' &&
    acceptedFiles.some(({ image }) => image)
  ) {
    await recordLateImages(context, lockedCase.id);
  }
  return results;
}
