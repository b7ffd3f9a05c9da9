import type { PriorCase } from '@sagitta/core/cases/schemas.ts';
import { sql } from 'kysely';
import type {
  TenantContext,
  TenantScope,
} from '../infrastructure/database/contexts.ts';
import { definePreparedQuery } from '../infrastructure/database/definePreparedQuery.ts';
import { caseLocationTimezone } from './caseHeaderColumns.ts';
import { requireReadableCase, selectCaseSummaries } from './caseQueries.ts';

const studyDate = sql<string>`coalesce(
  (SELECT study_date FROM studies WHERE tenant_id = cases.tenant_id AND case_id = cases.id),
  (cases.queued_at AT TIME ZONE ${caseLocationTimezone})::date)`;

const queryPriorCases = definePreparedQuery(
  ['tenantId', 'caseId', 'patientId'],
  (input: TenantScope & { caseId: string; patientId: string }) =>
    selectCaseSummaries(input)
      .select(studyDate.as('studyDate'))
      .where('cases.patientId', '=', input.patientId)
      .where('cases.id', '<>', input.caseId)
      .where(sql<boolean>`cases.status NOT IN ('uploading', 'cancelled')`)
      .where(sql<boolean>`NOT cases.is_entered_in_error`)
      .orderBy('studyDate', 'desc')
      .orderBy('cases.uploadedAt', 'desc'),
);

export async function listPriorCases(
  context: TenantContext,
  caseId: string,
): Promise<PriorCase[]> {
  const { patientId } = await requireReadableCase(context, caseId);
  return queryPriorCases({ ...context, caseId, patientId });
}
