import type { Case } from '@sagitta/core/cases/schemas.ts';
import { CLAIMABLE_CASE_STATUSES } from '@sagitta/core/cases/status.ts';
import { sql, type SelectQueryBuilder } from 'kysely';
import { hasNoRelease, setAssignee } from '../cases/assigneeChanges.ts';
import { getCase } from '../cases/caseQueries.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { definePreparedQuery } from '../infrastructure/database/definePreparedQuery.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';
import { lockAssignee } from '../tenants/assignees.ts';
import { isMemberLocation } from '../tenants/locations.ts';
import { hasStatus, isOwnCase, type WorklistScope } from './caseConditions.ts';

/**
 * Within a priority, the caller's own cases come before unclaimed ones, so a
 * repeated call returns the same case instead of claiming another.
 */
function selectNextCase({
  db,
  tenantId,
  userId,
}: WorklistScope): SelectQueryBuilder<DB, 'cases', object> {
  // `isOwnCase` is implied, but spares other centres' cases the row policy's lookups.
  return db
    .selectFrom('cases')
    .where('tenantId', '=', tenantId)
    .where(isOwnCase(userId))
    .where((eb) =>
      eb.or([
        eb.and([
          hasStatus(['assigned', 'in_progress']),
          eb('assigneeId', '=', userId),
        ]),
        eb.and([
          hasStatus(CLAIMABLE_CASE_STATUSES),
          eb('assigneeId', 'is', null),
          isMemberLocation('cases.locationId'),
          hasNoRelease(tenantId, sql.ref('cases.id'), userId),
        ]),
      ]),
    )
    .orderBy('priorityRank')
    .orderBy(sql`assignee_id IS NULL`)
    .orderBy('queuedAt')
    .orderBy('id')
    .limit(1);
}

const queryNextCaseId = definePreparedQuery(
  ['tenantId', 'userId', 'exceptCaseId'],
  (scope: WorklistScope & { exceptCaseId: string | undefined }) =>
    selectNextCase(scope)
      .select('id')
      .where('id', 'is distinct from', scope.exceptCaseId ?? null),
);

export async function findNextCase(
  context: MemberContext,
  exceptCaseId: string | undefined,
): Promise<Case | null> {
  const [row] = await queryNextCaseId({ ...context, exceptCaseId });
  return row ? getCase(context, row.id) : null;
}

export async function takeNextCase(
  context: MemberContext,
): Promise<{ caseId: string | null }> {
  const { userId } = context;
  await lockAssignee(context, userId);
  // If another reader wins the first row, PostgreSQL rechecks it and locks the next.
  const lockedCase = await selectNextCase(context)
    .selectAll()
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (lockedCase?.assigneeId === null) {
    await setAssignee(context, lockedCase, userId, 'case_claimed');
  }
  return { caseId: lockedCase?.id ?? null };
}
