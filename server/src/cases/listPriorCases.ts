import type { PriorCase } from '@sagitta/core/cases/schemas.ts';
import { sql } from 'kysely';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';
import { caseLocationTimezone } from './caseHeaderColumns.ts';
import { selectCaseSummaries } from './caseQueries.ts';

export async function listPriorCases(
  context: TenantContext,
  caseId: string,
): Promise<PriorCase[]> {
  const currentCase = await context.db
    .selectFrom('cases')
    .select('patientId')
    .where('tenantId', '=', context.tenantId)
    .where('id', '=', caseId)
    .executeTakeFirst();
  const studyDate = sql<string>`coalesce(
    (SELECT study_date FROM studies WHERE tenant_id = cases.tenant_id AND case_id = cases.id),
    (cases.queued_at AT TIME ZONE ${caseLocationTimezone})::date)`;
  return selectCaseSummaries(context)
    .select(studyDate.as('studyDate'))
    .where('cases.patientId', '=', requireRow(currentCase, 'case').patientId)
    .where('cases.id', '<>', caseId)
    .where('cases.status', 'not in', ['uploading', 'cancelled'])
    .where('cases.isEnteredInError', '=', false)
    .orderBy('studyDate', 'desc')
    .orderBy('cases.uploadedAt', 'desc')
    .execute();
}
