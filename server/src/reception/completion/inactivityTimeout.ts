import { sql } from 'kysely';
import { z } from 'zod';
import { addMilliseconds } from '../../infrastructure/clock.ts';
import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import {
  defineJob,
  enqueueJob,
  implementJob,
} from '../../infrastructure/jobs/defineJob.ts';
import type { ScheduledCheck } from '../../infrastructure/jobs/scheduler.ts';
import {
  getInactivityTimeoutMs,
  lockReceivedStudy,
} from '../receivedStudies.ts';
import { finishStudy } from './finishStudy.ts';

const finishInactiveStudyJob = defineJob({
  name: 'finish_inactive_study',
  pool: 'alerts',
  payloadSchema: z.object({ receivedStudyId: z.uuid() }),
  maxAttempts: 3,
});

async function listInactiveStudyIds(
  { db, tenantId, now }: TenantContext,
  id?: string,
): Promise<string[]> {
  const studies = await db
    .selectFrom('receivedStudies')
    .select('id')
    .where((eb) => eb.and({ tenantId, id }))
    .where(
      sql<boolean>`transfer_status = 'awaiting_timeout' AND timeout_at <= ${now} AND NOT EXISTS (
        SELECT FROM transfer_leases WHERE tenant_id = ${tenantId}
          AND received_study_id = received_studies.id AND expires_at > ${now})`,
    )
    .execute();
  return studies.map((study) => study.id);
}

/** The job does nothing if the study has been active since. */
export function enqueueInactivityJob(
  context: TenantContext,
  receivedStudyId: string,
  delayMs = 0,
): Promise<void> {
  return enqueueJob(
    context,
    finishInactiveStudyJob,
    { receivedStudyId },
    { key: receivedStudyId, delayMs },
  );
}

export const finishInactiveStudyHandler = implementJob(
  finishInactiveStudyJob,
  ({ services, tenantId, payload: { receivedStudyId } }) =>
    services.database.runInSystemTransaction(tenantId, async (context) => {
      // Silence while the server was down says nothing about the sender.
      const timeoutMs = getInactivityTimeoutMs(services);
      if (context.now < addMilliseconds(services.startedAt, timeoutMs)) return;
      const study = await lockReceivedStudy(context, { id: receivedStudyId });
      const [inactiveId] = await listInactiveStudyIds(context, receivedStudyId);
      if (study && inactiveId) await finishStudy(context, services, study);
    }),
);

/** Finds the studies whose job never ran or ran too early, such as after a crash. */
export const inactiveStudyCheck: ScheduledCheck = {
  name: 'inactive_studies',
  intervalMinutes: 1,
  listDueIds: listInactiveStudyIds,
  handleDueId: enqueueInactivityJob,
};
