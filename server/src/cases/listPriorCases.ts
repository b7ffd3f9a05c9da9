import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';
import { selectCaseSummaries } from './caseQueries.ts';

export async function listPriorCases(
  context: TenantContext,
  caseId: string,
): Promise<CaseSummary[]> {
  const currentCase = await context.db
    .selectFrom('cases')
    .select('patientId')
    .where('tenantId', '=', context.tenantId)
    .where('id', '=', caseId)
    .executeTakeFirst();
  return selectCaseSummaries(context)
    .where('cases.patientId', '=', requireRow(currentCase, 'case').patientId)
    .where('cases.id', '<>', caseId)
    .where('cases.status', 'not in', ['uploading', 'cancelled'])
    .where('cases.isEnteredInError', '=', false)
    .orderBy('cases.uploadedAt', 'desc')
    .execute();
}
