import {
  DROP_REASONS,
  SKIP_REASONS,
  type CaseFiles,
  type FileProblem,
  type StoredFile,
} from '@sagitta/core/uploads/schemas.ts';
import { sql, type RawBuilder } from 'kysely';
import { getDocumentKind } from '../imaging/dicom/sopClasses.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';

const MAX_LISTED_FILES = 500;

type FileCounts = Omit<CaseFiles, 'documents' | 'problems'>;

function buildCaseFilter(
  tenantId: string,
  caseId: string,
): RawBuilder<boolean> {
  return sql`tenant_id = ${tenantId} AND case_id = ${caseId}`;
}

/** Each query yields `file_name` and `reason`. */
function buildProblemQueries(
  isOfCase: RawBuilder<boolean>,
): Record<FileProblem['outcome'], RawBuilder<unknown>> {
  const selectOmitted = (reasons: readonly string[]): RawBuilder<unknown> =>
    sql`SELECT file_name, reason FROM omitted_files WHERE ${isOfCase} AND reason = ANY (${reasons})`;
  return {
    dropped: selectOmitted(DROP_REASONS),
    undisplayable: sql`
      SELECT file_name, undisplayable_reason AS reason FROM instances failed
      WHERE ${isOfCase} AND undisplayable_reason IS NOT NULL AND NOT EXISTS (
        SELECT FROM instances
        WHERE ${isOfCase} AND sop_instance_uid = failed.sop_instance_uid AND undisplayable_reason IS NULL)`,
    skipped: selectOmitted(SKIP_REASONS),
  };
}

export async function countCaseFiles(
  { db, tenantId }: TenantContext,
  caseId: string,
): Promise<FileCounts> {
  const isOfCase = buildCaseFilter(tenantId, caseId);
  const { dropped, undisplayable, skipped } = buildProblemQueries(isOfCase);
  const { rows } = await sql<FileCounts>`
    SELECT coalesce(file_count, 0) - withheld.count AS stored_file_count,
      withheld.count AS withheld_file_count,
      coalesce(byte_count, 0) AS byte_count,
      accepted_patients -> 0 AS file_patient,
      (SELECT count(*) FROM (${dropped} UNION ALL ${undisplayable}) AS missing) AS missing_file_count,
      (SELECT count(*) FROM (${skipped}) AS skipped) AS skipped_file_count
    FROM cases
    CROSS JOIN (SELECT count(*) FROM withheld_files WHERE ${isOfCase}) AS withheld
    LEFT JOIN studies ON studies.tenant_id = cases.tenant_id AND case_id = cases.id
    WHERE cases.tenant_id = ${tenantId} AND cases.id = ${caseId}`.execute(db);
  return requireRow(rows[0], 'case');
}

export async function getCaseFiles(
  context: TenantContext,
  caseId: string,
): Promise<CaseFiles> {
  const { db, tenantId } = context;
  const counts = await countCaseFiles(context, caseId);
  const isOfCase = buildCaseFilter(tenantId, caseId);
  const problems: FileProblem[] = [];
  for (const [outcome, query] of Object.entries(
    buildProblemQueries(isOfCase),
  )) {
    const { rows } = await sql<FileProblem>`
      SELECT *, ${outcome} AS outcome FROM (${query}) AS problem
      ORDER BY file_name LIMIT ${MAX_LISTED_FILES}`.execute(db);
    problems.push(...rows);
  }
  const documents = await db
    .selectFrom('instances')
    .select([
      'id as instanceId',
      'sopClassUid',
      'title',
      'fileName',
      'byteCount',
    ])
    .where((eb) => eb.and({ tenantId, caseId, isImage: false }))
    .orderBy('createdAt')
    .orderBy('id')
    .limit(MAX_LISTED_FILES)
    .execute();
  return {
    ...counts,
    problems,
    documents: documents.map((document) => ({
      ...document,
      kind: getDocumentKind(document.sopClassUid),
    })),
  };
}

/** Withheld files are listed too: they need a decision, not another transfer. */
export async function listStoredFiles(
  context: TenantContext,
  caseId: string,
): Promise<{ files: StoredFile[] }> {
  const { byteCount } = await countCaseFiles(context, caseId);
  if (byteCount === 0) return { files: [] };
  const isOfCase = buildCaseFilter(context.tenantId, caseId);
  const { rows } = await sql<StoredFile>`
    SELECT sop_instance_uid, byte_count, sha256 FROM instances WHERE ${isOfCase}
    UNION ALL
    SELECT sop_instance_uid, byte_count, sha256 FROM withheld_files WHERE ${isOfCase}`.execute(
    context.db,
  );
  return { files: rows };
}
