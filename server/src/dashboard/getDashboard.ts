import type { WorklistFilter } from '@sagitta/core/cases/schemas.ts';
import type { Dashboard } from '@sagitta/core/dashboard/schemas.ts';
import { URGENT_WAITING_FILTER } from '@sagitta/core/worklist/filters.ts';
import { sql, type RawBuilder } from 'kysely';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { buildWorklistCondition } from '../worklist/caseConditions.ts';
import { selectTurnaround } from './selectTurnaround.ts';

/** Each count uses the condition of the list that its tile opens. */
export async function getDashboard(context: MemberContext): Promise<Dashboard> {
  const countCases = (filter: WorklistFilter): RawBuilder<number> =>
    sql`(SELECT count(*) FROM cases WHERE ${buildWorklistCondition(context, filter)})`;

  const figures = await selectTurnaround(context, { isRecentlyClosed: true })
    .select([
      countCases(URGENT_WAITING_FILTER).as('urgentWaitingCount'),
      countCases({ isOverdue: true }).as('overdueCount'),
      countCases({ statuses: ['cancelled'], isRecentlyClosed: true }).as(
        'cancelledCount',
      ),
    ])
    .executeTakeFirstOrThrow();
  const openCounts = await context.db
    .selectFrom('cases')
    .select((eb) => ['status', eb.fn.countAll<number>().as('caseCount')])
    .where(buildWorklistCondition(context, {}))
    .groupBy('status')
    .execute();
  return {
    ...figures,
    openCaseCounts: Object.fromEntries(
      openCounts.map(({ status, caseCount }) => [status, caseCount]),
    ),
  };
}
