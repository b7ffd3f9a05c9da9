import {
  MAX_PAGE_SIZE,
  type Page,
  type PageRequest,
} from '@sagitta/core/api/pagination.ts';
import type {
  CaseSummary,
  WorklistFilter,
} from '@sagitta/core/cases/schemas.ts';
import { isCaseOpen, OPEN_CASE_STATUSES } from '@sagitta/core/cases/status.ts';
import { sql, type RawBuilder } from 'kysely';
import { selectCaseSummaries } from '../cases/caseQueries.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { definePreparedQuery } from '../infrastructure/database/definePreparedQuery.ts';
import {
  createPage,
  fetchPage,
  limitToPage,
  selectPageRows,
  type PageOrder,
} from '../infrastructure/database/pagination.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';
import {
  buildPatientCondition,
  buildPatientFilter,
} from '../patients/patientConditions.ts';
import { isMemberLocation } from '../tenants/locations.ts';
import {
  buildAttributeCondition,
  buildStatusArray,
  buildWorklistCondition,
  hasStatus,
  type WorklistScope,
} from './caseConditions.ts';

type WorklistRequest = WorklistFilter & PageRequest;

const OPEN_CASE_ORDER: PageOrder<DB, 'cases'> = {
  columns: ['cases.priorityRank', 'cases.queuedAt', 'cases.id'],
  direction: 'asc',
};

const CLOSED_CASE_ORDER: PageOrder<DB, 'cases'> = {
  columns: ['cases.closedAt', 'cases.id'],
  direction: 'desc',
};

/** The first page without a filter, which every open app refetches after each case event. */
const queryFirstPage = definePreparedQuery(
  ['tenantId', 'userId', 'now', 'limit'],
  ({ limit, ...scope }: WorklistScope & { limit: number }) =>
    selectPageRows(
      selectCaseSummaries(scope).where(
        buildPageCondition(scope, { limit }, OPEN_CASE_ORDER, MAX_PAGE_SIZE),
      ),
      OPEN_CASE_ORDER,
      { limit },
    ),
);

export async function searchWorklist(
  context: MemberContext,
  request: WorklistRequest,
): Promise<Page<CaseSummary>> {
  const { limit, ...restrictions } = request;
  if (!Object.values(restrictions).some(Boolean)) {
    return createPage(await queryFirstPage({ ...context, limit }), limit);
  }
  const { query, statuses = OPEN_CASE_STATUSES } = request;
  const hasOpenCases = statuses.some(isCaseOpen);
  const order = hasOpenCases ? OPEN_CASE_ORDER : CLOSED_CASE_ORDER;
  // Closed cases are too many to test one by one, so their search starts from the patients.
  const condition =
    query && !statuses.every(isCaseOpen)
      ? sql<boolean>`${buildWorklistCondition(context, request)}
          AND ${await buildPatientCondition(context, 'cases.patientId', query)}`
      : buildPageCondition(context, request, order);
  return fetchPage(
    selectCaseSummaries(context).where(condition),
    order,
    request,
  );
}

/**
 * Selects a page's ids before any join. It merges one page per location and
 * status, each an index range, so the cost is independent of the table's size.
 * `rangeLimit` is the size of those pages, which the planner has to know.
 */
function buildPageCondition(
  context: WorklistScope,
  request: WorklistRequest,
  order: PageOrder<DB, 'cases'>,
  rangeLimit = request.limit,
): RawBuilder<boolean> {
  const { db, tenantId, userId } = context;
  const { statuses = OPEN_CASE_STATUSES } = request;
  let locationCases = db
    .selectFrom('cases')
    .select(order.columns)
    .where(buildAttributeCondition(context, request))
    .where(sql<boolean>`cases.location_id = locations.id`);
  if (request.query) {
    locationCases = locationCases.where(
      buildPatientFilter(context, 'cases.patientId', request.query),
    );
  }
  const statusPage = limitToPage(
    locationCases.where(sql<boolean>`cases.status = given_status`),
    order,
    { cursor: request.cursor, limit: sql.lit(rangeLimit) },
  );
  // The offset keeps the planner from scanning a whole location for the caller's few cases.
  const assignedCases = locationCases
    .where('assigneeId', '=', userId)
    .where(hasStatus(statuses))
    .offset(sql.lit(0));
  const isOwnLocation = isMemberLocation('locations.id');
  const candidates = sql<DB['cases']>`(
    SELECT page.* FROM locations, unnest(${buildStatusArray(statuses)}) AS given_status, LATERAL ${statusPage} page
    WHERE locations.tenant_id = ${tenantId} AND ${isOwnLocation}
    UNION ALL
    SELECT assigned.* FROM locations, LATERAL ${assignedCases} assigned
    WHERE locations.tenant_id = ${tenantId} AND NOT ${isOwnLocation})`;
  const pageIds = limitToPage(
    db.selectFrom(candidates.as('cases')).select('cases.id'),
    order,
    request,
  );
  return sql`cases.id = ANY (ARRAY${pageIds})`;
}
