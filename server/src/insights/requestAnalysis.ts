import { acquireTransactionLock } from '../infrastructure/database/acquireTransactionLock.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { ApiError, requireRow } from '../infrastructure/http/ApiError.ts';
import { startAnalysis } from './analyzeCaseJob.ts';
import { findInsight } from './findInsight.ts';

/** Does nothing while an analysis is pending or covers the present images. */
export async function requestAnalysis(
  context: MemberContext,
  caseId: string,
): Promise<void> {
  const { db, tenantId } = context;
  const caseRow = requireRow(
    await db
      .selectFrom('cases')
      .select(['id', 'status', 'priorityRank', 'studyRevision'])
      .where((eb) => eb.and({ tenantId, id: caseId }))
      .executeTakeFirst(),
    'case',
  );
  if (caseRow.status === 'uploading' || caseRow.status === 'cancelled') {
    throw new ApiError(
      'invalid_case_status',
      `a case with status ${caseRow.status} cannot be analysed`,
    );
  }
  await acquireTransactionLock(context, `analysis:${caseId}`);
  const insight = await findInsight(context, caseId);
  const isCurrent =
    insight?.status === 'done' &&
    insight.studyRevision === caseRow.studyRevision;
  if (insight?.status !== 'pending' && !isCurrent)
    await startAnalysis(context, caseRow);
}
