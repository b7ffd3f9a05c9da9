import type { CaseStatus } from '@sagitta/core/cases/status.ts';
import {
  MAX_CASE_BYTES,
  MAX_CASE_FILES,
} from '@sagitta/core/uploads/limits.ts';
import { lockCase, type CaseRow } from '../cases/caseUpdates.ts';
import {
  runAsSystem,
  type DatabaseIdentity,
  type TenantContext,
} from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';

/** Whose row policies apply: a member's, or `sagitta_system` for a caller that has checked access itself. */
export interface Sender extends DatabaseIdentity {
  tenantId: string;
}

export function checkCaseAcceptsFiles(status: CaseStatus): void {
  if (status !== 'cancelled') return;
  throw new ApiError('invalid_case_status', 'case is cancelled');
}

export function checkCaseSize(byteCount: number, fileCount = 1): void {
  if (byteCount <= MAX_CASE_BYTES && fileCount <= MAX_CASE_FILES) return;
  throw new ApiError(
    'case_too_large',
    `case would exceed ${MAX_CASE_BYTES} bytes or ${MAX_CASE_FILES} files`,
  );
}

export function checkSameStudy(
  caseStudyUid: string | null,
  fileStudyUid: string,
): void {
  if (caseStudyUid === null || caseStudyUid === fileStudyUid) return;
  throw new ApiError(
    'study_mismatch',
    "StudyInstanceUID differs from the case's",
  );
}

/**
 * Locks a case that the caller may change, then runs `runQueries` with write access to
 * the imaging tables. Every change of a case's files goes through this lock.
 */
export async function runWithLockedCase<Result>(
  context: TenantContext,
  caseId: string,
  runQueries: (
    systemContext: TenantContext,
    lockedCase: CaseRow,
  ) => Promise<Result>,
): Promise<Result> {
  const lockedCase = await lockCase(context, caseId);
  checkCaseAcceptsFiles(lockedCase.status);
  return runAsSystem(context, context.tenantId, (systemContext) =>
    runQueries(systemContext, lockedCase),
  );
}
