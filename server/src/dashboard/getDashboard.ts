import { OPEN_CASE_STATUSES } from '@sagitta/core/cases/status.ts';
import type { Dashboard } from '@sagitta/core/dashboard/routes.ts';
import { URGENT_WAITING_FILTER } from '@sagitta/core/worklist/filters.ts';
import { sql } from 'kysely';
import { addMilliseconds } from '../infrastructure/clock.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { isWorklistCase } from '../worklist/searchWorklist.ts';

const PERIOD_MS = 7 * 24 * 60 * 60_000;

export async function getDashboard(context: MemberContext): Promise<Dashboard> {
  const periodStart = addMilliseconds(context.now, -PERIOD_MS);
  const countQuery = context.db
    .selectFrom('cases')
    .select((eb) => eb.fn.countAll<number>().as('caseCount'))
    .where('tenantId', '=', context.tenantId)
    .where(isWorklistCase(context));

  const openCounts = await countQuery
    .select('status')
    .where('status', 'in', OPEN_CASE_STATUSES)
    .groupBy('status')
    .execute();
  const urgentWaiting = await countQuery
    .where('status', 'in', URGENT_WAITING_FILTER.statuses)
    .where('priority', 'in', URGENT_WAITING_FILTER.priorities)
    .executeTakeFirstOrThrow();
  const meanMinutes = sql<number | null>`
    avg(extract(epoch FROM finalized_at - uploaded_at))::float8 / 60`;
  const finalized = await countQuery
    .select(meanMinutes.as('meanMinutes'))
    .where('finalizedAt', '>=', periodStart)
    .executeTakeFirstOrThrow();

  return {
    openCaseCounts: Object.fromEntries(
      openCounts.map(({ status, caseCount }) => [status, caseCount]),
    ),
    urgentWaitingCount: urgentWaiting.caseCount,
    periodStart,
    finalizedCount: finalized.caseCount,
    meanTurnaroundMinutes: finalized.meanMinutes,
  };
}
