import type { WorklistFilter } from '@sagitta/core/cases/schemas.ts';
import type { Dashboard } from '@sagitta/core/dashboard/schemas.ts';
import { URGENT_WAITING_FILTER } from '@sagitta/core/worklist/filters.ts';
import { sql } from 'kysely';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { definePreparedQuery } from '../infrastructure/database/definePreparedQuery.ts';
import {
  buildWorklistCondition,
  type WorklistScope,
} from '../worklist/caseConditions.ts';
import { selectTurnaround } from './selectTurnaround.ts';

const CANCELLED_FILTER: WorklistFilter = {
  statuses: ['cancelled'],
  isRecentlyClosed: true,
};

const countOpenCases = definePreparedQuery(
  ['tenantId', 'userId', 'now'],
  (scope: WorklistScope) => {
    const count = scope.db.fn.countAll<number>();
    return scope.db
      .selectFrom('cases')
      .select([
        'status',
        count.as('caseCount'),
        count
          .filterWhere(buildWorklistCondition(scope, URGENT_WAITING_FILTER))
          .as('urgentWaitingCount'),
        count
          .filterWhere(buildWorklistCondition(scope, { isOverdue: true }))
          .as('overdueCount'),
      ])
      .where(buildWorklistCondition(scope, {}))
      .groupBy('status');
  },
);

/** Each count uses the condition of the list that its tile opens. */
export async function getDashboard(context: MemberContext): Promise<Dashboard> {
  const [closedFigures, openCounts] = await Promise.all([
    selectTurnaround(context, { isRecentlyClosed: true })
      .select(
        sql<number>`(SELECT count(*) FROM cases
          WHERE ${buildWorklistCondition(context, CANCELLED_FILTER)})`.as(
          'cancelledCount',
        ),
      )
      .executeTakeFirstOrThrow(),
    countOpenCases(context),
  ]);
  const sumCounts = (name: 'urgentWaitingCount' | 'overdueCount'): number =>
    openCounts.reduce((sum, row) => sum + row[name], 0);
  return {
    ...closedFigures,
    urgentWaitingCount: sumCounts('urgentWaitingCount'),
    overdueCount: sumCounts('overdueCount'),
    openCaseCounts: Object.fromEntries(
      openCounts.map(({ status, caseCount }) => [status, caseCount]),
    ),
  };
}
