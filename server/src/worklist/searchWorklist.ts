import { MAX_PAGE_SIZE, type Page } from '@sagitta/core/api/pagination.ts';
import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import { isCaseOpen, OPEN_CASE_STATUSES } from '@sagitta/core/cases/status.ts';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import { selectCaseSummaries } from '../cases/caseQueries.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { definePreparedQuery } from '../infrastructure/database/definePreparedQuery.ts';
import {
  createPage,
  fetchPage,
  selectPageRows,
} from '../infrastructure/database/pagination.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';
import type { WorklistScope } from './caseConditions.ts';
import { searchHistory } from './searchHistory.ts';
import { selectPageIds } from './selectPageIds.ts';
import { getWorklistOrder, type WorklistRequest } from './worklistOrder.ts';

function selectCases(
  scope: WorklistScope,
  ids: Expression<string[]>,
): SelectQueryBuilder<DB, 'cases', CaseSummary> {
  return selectCaseSummaries(scope).where(
    sql<boolean>`cases.id = ANY (${ids})`,
  );
}

/** The first page without a filter, which every open app refetches after each case event. */
const queryFirstPage = definePreparedQuery(
  ['tenantId', 'userId', 'now', 'limit'],
  ({ limit, ...scope }: WorklistScope & { limit: number }) =>
    selectPageRows(
      selectCases(
        scope,
        sql`ARRAY${selectPageIds(scope, { limit }, MAX_PAGE_SIZE)}`,
      ),
      getWorklistOrder({}),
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
  const pageIds =
    query && !statuses.every(isCaseOpen)
      ? sql.val(await searchHistory(context, { ...request, query }))
      : sql<string[]>`ARRAY${selectPageIds(context, request)}`;
  return fetchPage(selectCases(context, pageIds), getWorklistOrder(request), {
    limit,
  });
}
