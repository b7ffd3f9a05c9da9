import {
  MAX_PENDING_RESULTS,
  type CriticalResult,
  type PendingResult,
} from '@sagitta/core/criticalResults/schemas.ts';
import type { Selectable } from 'kysely';
import { selectCaseSummaries } from '../cases/caseQueries.ts';
import type {
  MemberContext,
  TenantContext,
} from '../infrastructure/database/contexts.ts';
import type { CriticalResults } from '../infrastructure/database/schema.generated.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';

export type CriticalResultRow = Selectable<CriticalResults>;

async function addCommunications(
  { db, tenantId }: TenantContext,
  rows: CriticalResultRow[],
): Promise<CriticalResult[]> {
  if (rows.length === 0) return [];
  const resultIds = rows.map(({ id }) => id);
  const communications = await db
    .selectFrom('criticalResultCommunications')
    .selectAll()
    .where('tenantId', '=', tenantId)
    .where('criticalResultId', 'in', resultIds)
    .orderBy('communicatedAt')
    .orderBy('id')
    .execute();
  const groups = Map.groupBy(communications, (row) => row.criticalResultId);
  return rows.map((row) => ({
    ...row,
    communications: groups.get(row.id) ?? [],
  }));
}

async function findResults(
  context: TenantContext,
  filter: { id: string } | { caseId: string },
): Promise<CriticalResult[]> {
  const rows = await context.db
    .selectFrom('criticalResults')
    .selectAll()
    .where((eb) => eb.and({ ...filter, tenantId: context.tenantId }))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return addCommunications(context, rows);
}

export function listCriticalResults(
  context: TenantContext,
  caseId: string,
): Promise<CriticalResult[]> {
  return findResults(context, { caseId });
}

export async function getCriticalResult(
  context: TenantContext,
  id: string,
): Promise<CriticalResult> {
  const [result] = await findResults(context, { id });
  return requireRow(result, 'critical result');
}

/** A result awaits the centre's staff at once, and the admins and its author once it has escalated. */
function listPendingRows({
  db,
  tenantId,
  userId,
  member: { role },
}: MemberContext): Promise<CriticalResultRow[]> {
  return db
    .selectFrom('criticalResults')
    .selectAll()
    .where('tenantId', '=', tenantId)
    .where('acknowledgedAt', 'is', null)
    .$if(role === 'staff', (query) =>
      query.where((eb) => eb.fn<boolean>('is_own_case', ['caseId'])),
    )
    .$if(role !== 'staff', (query) =>
      query.where('escalatedAt', 'is not', null),
    )
    .$if(role === 'radiologist', (query) =>
      query.where('authorId', '=', userId),
    )
    .orderBy('createdAt')
    .orderBy('id')
    .limit(MAX_PENDING_RESULTS)
    .execute();
}

export async function listPendingResults(
  context: MemberContext,
): Promise<PendingResult[]> {
  const results = await addCommunications(
    context,
    await listPendingRows(context),
  );
  if (results.length === 0) return [];
  const caseIds = results.map(({ caseId }) => caseId);
  const cases = await selectCaseSummaries(context)
    .select(['cases.referrerName', 'cases.referrerPhone'])
    .where('cases.id', 'in', caseIds)
    .execute();
  return results.flatMap((result) => {
    const caseContact = cases.find(({ id }) => id === result.caseId);
    return caseContact ? { ...result, caseContact } : [];
  });
}
