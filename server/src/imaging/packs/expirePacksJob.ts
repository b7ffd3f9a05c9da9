import { DAY_MS } from '@sagitta/core/time/durations.ts';
import { sql } from 'kysely';
import { z } from 'zod';
import { lockCase } from '../../cases/caseUpdates.ts';
import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import {
  defineJob,
  enqueueJob,
  implementJob,
} from '../../infrastructure/jobs/defineJob.ts';
import { discardPacks } from './discardPacks.ts';

const PACK_LIFETIME_MS = 30 * DAY_MS;
/** A job's delay is a 32-bit number of milliseconds, which is under 25 days. */
const MAX_DELAY_MS = 20 * DAY_MS;

const expirePacksJob = defineJob({
  name: 'expire_frame_packs',
  pool: 'imaging',
  payloadSchema: z.object({ caseId: z.uuid() }),
  maxAttempts: 10,
});

export function schedulePackExpiry(
  context: TenantContext,
  caseId: string,
  remainingMs = PACK_LIFETIME_MS,
): Promise<void> {
  return enqueueJob(
    context,
    expirePacksJob,
    { caseId },
    { key: caseId, delayMs: Math.min(remainingMs, MAX_DELAY_MS) },
  );
}

async function expirePacks(
  context: TenantContext,
  caseId: string,
): Promise<void> {
  const { db, tenantId, now } = context;
  await lockCase(context, caseId);
  const seriesIds = db
    .selectFrom('series')
    .select('id')
    .where((eb) => eb.and({ tenantId, caseId }));
  const lastViewedAt = db
    .selectFrom('studies')
    .select('lastViewedAt')
    .where((eb) => eb.and({ tenantId, caseId }));
  const { usedAt } = await db
    .selectFrom('framePacks')
    .select(
      sql<string | null>`greatest(max(created_at), ${lastViewedAt})`.as(
        'usedAt',
      ),
    )
    .where('tenantId', '=', tenantId)
    .where('seriesId', 'in', seriesIds)
    .executeTakeFirstOrThrow();
  if (usedAt === null) return;
  const remainingMs = Date.parse(usedAt) + PACK_LIFETIME_MS - Date.parse(now);
  if (remainingMs > 0) return schedulePackExpiry(context, caseId, remainingMs);
  await discardPacks(context, { caseId });
}

export const expirePacksHandler = implementJob(
  expirePacksJob,
  ({ services, tenantId, payload }) =>
    services.database.runInSystemTransaction(tenantId, (context) =>
      expirePacks(context, payload.caseId),
    ),
);
