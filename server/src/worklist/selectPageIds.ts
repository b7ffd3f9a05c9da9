import { OPEN_CASE_STATUSES } from '@sagitta/core/cases/status.ts';
import { sql, type SelectQueryBuilder } from 'kysely';
import { limitToPage } from '../infrastructure/database/pagination.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';
import { buildPatientFilter } from '../patients/patientConditions.ts';
import { isMemberLocation } from '../tenants/locations.ts';
import {
  buildAttributeCondition,
  buildStatusList,
  hasAssignedCase,
  type WorklistScope,
} from './caseConditions.ts';
import {
  getWorklistOrder,
  includesOpenCases,
  type WorklistRequest,
} from './worklistOrder.ts';

/**
 * Selects a page's ids before any join. It merges one page per
 * location and status, each an index range, so the cost is independent of the
 * table's size. `rangeLimit` is the size of those pages, which the planner has to know.
 */
export function selectPageIds(
  context: WorklistScope,
  request: WorklistRequest,
  rangeLimit = request.limit,
): SelectQueryBuilder<DB, 'cases', { id: string }> {
  const { db, tenantId, userId } = context;
  const { statuses = OPEN_CASE_STATUSES, query, cursor } = request;
  const order = getWorklistOrder(request);
  const range = { cursor, limit: sql.lit(rangeLimit) };
  let rangeCases = db
    .selectFrom('cases')
    .select([...order.columns, 'patientId'])
    .where(buildAttributeCondition(context, request))
    .where(
      sql<boolean>`cases.location_id = locations.id AND cases.status = given_status`,
    );
  if (query) {
    rangeCases = rangeCases.where(
      buildPatientFilter(context, 'cases.patientId', query),
    );
  }
  const assignedCases = rangeCases.where('assigneeId', '=', userId);
  // No index has an assignee's cases in the open order, and a limit would make the planner scan the location.
  const assignedPage = includesOpenCases(request)
    ? assignedCases.offset(sql.lit(0))
    : limitToPage(assignedCases, order, range);
  const ranges = sql`locations, unnest(ARRAY[${buildStatusList(statuses)}]) AS given_status`;
  const isOwnLocation = isMemberLocation('locations.id');
  const candidates = sql<DB['cases']>`(
    SELECT page.* FROM ${ranges}, LATERAL ${limitToPage(rangeCases, order, range)} page
    WHERE locations.tenant_id = ${tenantId} AND ${isOwnLocation}
    UNION ALL
    SELECT page.* FROM ${ranges}, LATERAL ${assignedPage} page
    WHERE locations.tenant_id = ${tenantId} AND NOT ${isOwnLocation} AND ${hasAssignedCase(userId)})`;
  return limitToPage(
    db.selectFrom(candidates.as('cases')).select('cases.id'),
    order,
    request,
  );
}
