import { HEARTBEAT_TIMEOUT_SECONDS } from '@sagitta/core/reception/limits.ts';
import type { Gateway, Heartbeat } from '@sagitta/core/reception/schemas.ts';
import { addMilliseconds } from '../../infrastructure/clock.ts';
import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import type { ScheduledCheck } from '../../infrastructure/jobs/scheduler.ts';
import { alertAdmins } from '../../notifications/alertAdmins.ts';
import { publishReceptionUpdate } from './publishReceptionUpdate.ts';

function getHeartbeatCutoff(now: string): string {
  return addMilliseconds(now, -HEARTBEAT_TIMEOUT_SECONDS * 1000);
}

export function describeGateway(
  heartbeat: Heartbeat,
  lastHeartbeatAt: string,
  now: string,
): Gateway {
  const reportedStatus = heartbeat.isOrthancReachable
    ? 'online'
    : 'orthanc_unreachable';
  const isOffline = lastHeartbeatAt <= getHeartbeatCutoff(now);
  return {
    ...heartbeat,
    lastHeartbeatAt,
    status: isOffline ? 'offline' : reportedStatus,
  };
}

export async function recordHeartbeat(
  context: TenantContext,
  apiKeyId: string,
  heartbeat: Heartbeat,
): Promise<void> {
  const { db, tenantId, now } = context;
  const state = {
    heartbeat: JSON.stringify(heartbeat),
    lastHeartbeatAt: now,
    isOutageAlerted: false,
  };
  await db
    .insertInto('gateways')
    .values({ tenantId, apiKeyId, ...state })
    .onConflict((conflict) =>
      conflict.columns(['tenantId', 'apiKeyId']).doUpdateSet(state),
    )
    .execute();
  await publishReceptionUpdate(context);
}

function lockUnalertedOutages(
  { db, tenantId, now }: TenantContext,
  apiKeyId?: string,
): Promise<{ apiKeyId: string; locationId: string }[]> {
  return db
    .selectFrom('gateways')
    .innerJoin('apiKeys', 'apiKeys.id', 'gateways.apiKeyId')
    .select(['apiKeyId', 'locationId'])
    .where('gateways.tenantId', '=', tenantId)
    .where('apiKeys.tenantId', '=', tenantId)
    .where((eb) => eb.and({ apiKeyId, isOutageAlerted: false }))
    .where('lastHeartbeatAt', '<=', getHeartbeatCutoff(now))
    .where('revokedAt', 'is', null)
    .forNoKeyUpdate('gateways')
    .execute();
}

export const gatewayOutageCheck: ScheduledCheck = {
  name: 'gateway_offline',
  intervalMinutes: 1,
  async listDueIds(context) {
    const outages = await lockUnalertedOutages(context);
    return outages.map(({ apiKeyId }) => apiKeyId);
  },
  async handleDueId(context, apiKeyId) {
    const { db, tenantId } = context;
    const [outage] = await lockUnalertedOutages(context, apiKeyId);
    if (!outage) return;
    await db
      .updateTable('gateways')
      .set({ isOutageAlerted: true })
      .where((eb) => eb.and({ tenantId, apiKeyId }))
      .execute();
    const { locationId } = outage;
    await alertAdmins(context, 'gateway_offline', { locationId });
    await publishReceptionUpdate(context);
  },
};
