import { DicomError } from '@sagitta/core/dicom/DicomError.ts';
import {
  MAX_CASE_FILES,
  MAX_FILE_NAME_LENGTH,
} from '@sagitta/core/uploads/limits.ts';
import {
  DROP_REASONS,
  type DropReason,
  type OmittedFile,
} from '@sagitta/core/uploads/schemas.ts';
import { sql } from 'kysely';
import { publishCaseUpdate } from '../cases/caseUpdates.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { runWithLockedCase } from './caseRules.ts';
import type { ReceivedFile } from './receiveFile.ts';

/** Keeps the end of a long path, which is the part that tells files apart. */
export function shortenFileName(fileName: string): string {
  return fileName
    .replace(/\p{Cc}/gu, ' ')
    .slice(-MAX_FILE_NAME_LENGTH)
    .toWellFormed();
}

/** Undefined for an error that isn't about the file itself. */
export function findDropReason(error: unknown): DropReason | undefined {
  return error instanceof ApiError || error instanceof DicomError
    ? DROP_REASONS.find((reason) => reason === error.code)
    : undefined;
}

/** A file whose instance the case holds isn't missing, unless the two conflict. */
export async function insertOmissions(
  { db, tenantId }: TenantContext,
  caseId: string,
  files: OmittedFile[],
): Promise<void> {
  await sql`
    INSERT INTO omitted_files (tenant_id, case_id, sop_instance_uid, file_name, discriminator, reason)
    SELECT DISTINCT ON (uid, name, discriminator)
      ${tenantId}::uuid, ${caseId}::uuid, uid, name, discriminator, reason
    FROM unnest(
      ${files.map(({ sopInstanceUid = '' }) => sopInstanceUid)}::varchar(256)[],
      ${files.map(({ fileName }) => shortenFileName(fileName))}::text[],
      ${files.map(({ discriminator = '' }) => discriminator)}::text[],
      ${files.map(({ reason }) => reason)}::text[]) AS file (uid, name, discriminator, reason)
    WHERE reason = 'instance_conflict' OR NOT EXISTS (
      SELECT FROM instances
      WHERE tenant_id = ${tenantId} AND case_id = ${caseId} AND sop_instance_uid = uid
      UNION ALL
      SELECT FROM withheld_files
      WHERE tenant_id = ${tenantId} AND case_id = ${caseId} AND sop_instance_uid = uid)
    ON CONFLICT (tenant_id, case_id, sop_instance_uid, file_name, discriminator)
      DO UPDATE SET reason = excluded.reason`.execute(db);
}

export function recordOmittedFiles(
  context: TenantContext,
  caseId: string,
  files: OmittedFile[],
): Promise<void> {
  return runWithLockedCase(
    context,
    caseId,
    async (systemContext, lockedCase) => {
      const { db, tenantId } = systemContext;
      await insertOmissions(systemContext, caseId, files);
      const { count } = await db
        .selectFrom('omittedFiles')
        .select((eb) => eb.fn.countAll<number>().as('count'))
        .where((eb) => eb.and({ tenantId, caseId }))
        .executeTakeFirstOrThrow();
      if (count > MAX_CASE_FILES) {
        throw new ApiError(
          'case_too_large',
          `case would list more than ${MAX_CASE_FILES} omitted files`,
        );
      }
      if (lockedCase.status !== 'uploading') {
        await publishCaseUpdate(systemContext, lockedCase);
      }
    },
  );
}

/** Removes the entries of files that have now been stored: by UID, or by name where it was unknown. */
export async function clearOmissions(
  { db, tenantId }: TenantContext,
  caseId: string,
  files: ReceivedFile[],
): Promise<void> {
  const uids = files.map(({ header }) => header.sopInstanceUid);
  const fileNames = files.map(({ fileName }) => fileName).filter(Boolean);
  await sql`
    DELETE FROM omitted_files
    WHERE tenant_id = ${tenantId} AND case_id = ${caseId} AND reason = ANY (${DROP_REASONS})
      AND sop_instance_uid = ANY (${['', ...uids]})
      AND (sop_instance_uid <> '' OR file_name = ANY (${fileNames}))
  `.execute(db);
}
