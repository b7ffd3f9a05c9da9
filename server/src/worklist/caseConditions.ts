import type { WorklistFilter } from '@sagitta/core/cases/schemas.ts';
import {
  OPEN_CASE_STATUSES,
  type CaseStatus,
} from '@sagitta/core/cases/status.ts';
import { addMinutes } from '@sagitta/core/time/zonedTime.ts';
import { RECENT_PERIOD_MINUTES } from '@sagitta/core/worklist/filters.ts';
import {
  expressionBuilder,
  sql,
  type Expression,
  type RawBuilder,
  type SqlBool,
} from 'kysely';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';
import { isMemberLocation } from '../tenants/locations.ts';
import { includesOpenCases } from './worklistOrder.ts';

export type WorklistScope = Pick<
  MemberContext,
  'db' | 'tenantId' | 'userId' | 'now'
>;

/** In literals, so that the plan of a prepared query knows how few cases are open. */
export function buildStatusList(
  statuses: readonly CaseStatus[],
): RawBuilder<unknown> {
  return sql.join(Array.from(new Set(statuses), (status) => sql.lit(status)));
}

export function hasStatus(
  statuses: readonly CaseStatus[],
): RawBuilder<boolean> {
  return sql`cases.status IN (${buildStatusList(statuses)})`;
}

/** SQL condition on `cases` for every part of `filter` but `statuses` and `query`. */
export function buildAttributeCondition(
  { tenantId, userId, now }: WorklistScope,
  filter: WorklistFilter,
): Expression<SqlBool> {
  const eb = expressionBuilder<DB, 'cases'>();
  const { priorities, modality, locationId, assigneeId } = filter;
  // The second form matches a partial index.
  const endTime = includesOpenCases(filter)
    ? eb.fn.coalesce('cases.closedAt', eb.val(now))
    : eb.ref('cases.closedAt');
  const conditions = [
    eb('cases.tenantId', '=', tenantId),
    priorities && eb('cases.priority', 'in', priorities),
    modality && eb('cases.modality', '=', modality),
    locationId && eb('cases.locationId', '=', locationId),
    assigneeId && eb('cases.assigneeId', '=', assigneeId),
    filter.isMine && eb('cases.assigneeId', '=', userId),
    filter.isOverdue && eb('cases.dueAt', '<', endTime),
    filter.isRecentlyClosed &&
      eb('cases.closedAt', '>=', addMinutes(now, -RECENT_PERIOD_MINUTES)),
    filter.hasUnacknowledgedImages &&
      eb('cases.studyRevision', '>', eb.ref('cases.acknowledgedStudyRevision')),
  ];
  return eb.and(conditions.flatMap((condition) => condition || []));
}

/** A radiologist who becomes staff stays the assignee of closed cases, but loses access to them. */
const isRadiologist = sql`(SELECT get_member_role() = 'radiologist')`;

/** False for a case that the caller reads only as a prior or through a grant. */
export function isOwnCase(userId: string): RawBuilder<boolean> {
  return sql`(${isMemberLocation('cases.locationId')} OR (cases.assignee_id = ${userId} AND ${isRadiologist}))`;
}

/** SQL condition on `locations`. The order holds the planner to the assignee's index. */
export function hasAssignedCase(userId: string): RawBuilder<boolean> {
  return sql`(SELECT ${isRadiologist} FROM cases
    WHERE tenant_id = locations.tenant_id AND assignee_id = ${userId} AND location_id = locations.id
    ORDER BY status, closed_at LIMIT 1)`;
}

/** SQL condition on `cases` for the rows that the worklist shows for `filter`, without its `query`. */
export function buildWorklistCondition(
  context: WorklistScope,
  filter: WorklistFilter,
): RawBuilder<boolean> {
  return sql`${buildAttributeCondition(context, filter)}
    AND ${hasStatus(filter.statuses ?? OPEN_CASE_STATUSES)}
    AND ${isOwnCase(context.userId)}`;
}
