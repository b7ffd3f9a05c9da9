import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import type { Selectable } from 'kysely';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import type { AiInsights } from '../infrastructure/database/schema.generated.ts';

/** After this long, a pending analysis reads as failed, so that a lost job can be retried. */
const MAX_PENDING_MS = 30 * MINUTE_MS;

export async function findInsight(
  { db, tenantId, now }: TenantContext,
  caseId: string,
): Promise<Selectable<AiInsights> | undefined> {
  const insight = await db
    .selectFrom('aiInsights')
    .selectAll()
    .where((eb) => eb.and({ tenantId, caseId }))
    .executeTakeFirst();
  const isOverdue =
    insight?.status === 'pending' &&
    Date.parse(now) - Date.parse(insight.createdAt) > MAX_PENDING_MS;
  return isOverdue ? { ...insight, status: 'failed' } : insight;
}
