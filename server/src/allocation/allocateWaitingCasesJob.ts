import { CLAIMABLE_CASE_STATUSES } from '@sagitta/core/cases/status.ts';
import { sql } from 'kysely';
import { z } from 'zod';
import { lockCase } from '../cases/caseUpdates.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import {
  defineJob,
  enqueueJob,
  implementJob,
} from '../infrastructure/jobs/defineJob.ts';
import {
  allocateCase,
  isAutoAllocationEnabled,
  lockAllocation,
} from './allocateCase.ts';
import { getCoverage } from './readers.ts';

const allocateWaitingCasesJob = defineJob({
  name: 'allocate_waiting_cases',
  pool: 'alerts',
  payloadSchema: z.object({}),
  maxAttempts: 10,
});

/** Call this after any change that may let a waiting case find a reader. */
export async function enqueueAllocation(context: TenantContext): Promise<void> {
  if (await isAutoAllocationEnabled(context)) {
    await enqueueJob(context, allocateWaitingCasesJob, {});
  }
}

async function listWaitingCases(
  context: TenantContext,
): Promise<{ id: string }[]> {
  // Waits for an uncommitted upload that has just found no reader.
  await lockAllocation(context);
  const { uncoveredLocations } = await getCoverage(context);
  const uncoveredIds = uncoveredLocations.map(({ id }) => id);
  return context.db
    .selectFrom('cases')
    .select('id')
    .where('tenantId', '=', context.tenantId)
    .where('status', 'in', CLAIMABLE_CASE_STATUSES)
    .where('assigneeId', 'is', null)
    .where('isAllocationBlocked', '=', false)
    .where(sql<boolean>`location_id <> ALL (${uncoveredIds}::uuid[])`)
    .orderBy('priorityRank')
    .orderBy('queuedAt')
    .execute();
}

export const allocateWaitingCasesHandler = implementJob(
  allocateWaitingCasesJob,
  async ({ services: { database }, tenantId }) => {
    const waitingCases = await database.runInSystemTransaction(
      tenantId,
      listWaitingCases,
    );
    for (const { id } of waitingCases) {
      await database.runInSystemTransaction(tenantId, async (context) =>
        allocateCase(context, await lockCase(context, id)),
      );
    }
  },
);
