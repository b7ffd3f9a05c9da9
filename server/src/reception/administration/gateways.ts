import { HEARTBEAT_TIMEOUT_SECONDS } from '@sagitta/core/reception/limits.ts';
import type { Gateway, Heartbeat } from '@sagitta/core/reception/schemas.ts';
import { sql } from 'kysely';
import { addMilliseconds } from '../../infrastructure/clock.ts';
import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import type { ScheduledCheck } from '../../infrastructure/jobs/scheduler.ts';
import { alertAdmins } from '../../notifications/alertAdmins.ts';
import { publishReceptionUpdate } from './publishReceptionUpdate.ts';

const HEARTBEAT_TIMEOUT_MS = HEARTBEAT_TIMEOUT_SECONDS * 1000;

interface Outage extends Pick<Gateway, 'status'> {
  apiKeyId: string;
  locationId: string;
}

function getHeartbeatCutoff(now: string): string {
  return addMilliseconds(now, -HEARTBEAT_TIMEOUT_MS);
}

function getReportedStatus(heartbeat: Heartbeat): Gateway['status'] {
  if (!heartbeat.isOrthancReachable) return 'orthanc_unreachable';
  return heartbeat.hasStalledStudy ? 'stalled' : 'online';
}

export function describeGateway(
  heartbeat: Heartbeat,
  lastHeartbeatAt: string,
  now: string,
): Gateway {
  const isOffline = lastHeartbeatAt <= getHeartbeatCutoff(now);
  return {
    ...heartbeat,
    lastHeartbeatAt,
    status: isOffline ? 'offline' : getReportedStatus(heartbeat),
  };
}

export async function recordHeartbeat(
  context: TenantContext,
  apiKeyId: string,
  heartbeat: Heartbeat,
): Promise<void> {
  const { db, tenantId, now } = context;
  const isFailing = getReportedStatus(heartbeat) !== 'online';
  await sql`
    INSERT INTO gateways (tenant_id, api_key_id, heartbeat, last_heartbeat_at, failing_since)
    VALUES (${tenantId}, ${apiKeyId}, ${JSON.stringify(heartbeat)}, ${now}, ${isFailing ? now : null})
    ON CONFLICT (tenant_id, api_key_id) DO UPDATE SET
      heartbeat = excluded.heartbeat,
      last_heartbeat_at = excluded.last_heartbeat_at,
      failing_since = CASE WHEN ${isFailing}
        THEN coalesce(gateways.failing_since, excluded.failing_since) END,
      alerted_statuses = CASE WHEN ${isFailing}
        THEN array_remove(gateways.alerted_statuses, 'offline') ELSE '{}' END`.execute(
    db,
  );
  await publishReceptionUpdate(context);
}

/** Gateways that have been silent, or have reported a failure, for the heartbeat timeout. */
async function lockUnalertedOutages(
  { db, tenantId, now }: TenantContext,
  apiKeyId?: string,
): Promise<Outage[]> {
  const rows = await db
    .selectFrom('gateways')
    .innerJoin('apiKeys', 'apiKeys.id', 'gateways.apiKeyId')
    .select(['apiKeyId', 'locationId'])
    .select(['heartbeat', 'lastHeartbeatAt', 'alertedStatuses'])
    .where((eb) => eb.and({ 'gateways.tenantId': tenantId, apiKeyId }))
    .where('apiKeys.tenantId', '=', tenantId)
    .where(
      (eb) => eb.fn.coalesce('failingSince', 'lastHeartbeatAt'),
      '<=',
      getHeartbeatCutoff(now),
    )
    .where('revokedAt', 'is', null)
    .forNoKeyUpdate('gateways')
    .execute();
  return rows.flatMap(
    ({ heartbeat, lastHeartbeatAt, alertedStatuses, ...ids }) => {
      const { status } = describeGateway(heartbeat, lastHeartbeatAt, now);
      return alertedStatuses.includes(status) ? [] : { ...ids, status };
    },
  );
}

export const gatewayOutageCheck: ScheduledCheck = {
  name: 'gateway_offline',
  intervalMinutes: 1,
  // Silence while the server was down says nothing about a gateway.
  startDelayMs: HEARTBEAT_TIMEOUT_MS,
  async listDueIds(context) {
    const outages = await lockUnalertedOutages(context);
    return outages.map(({ apiKeyId }) => apiKeyId);
  },
  async handleDueId(context, apiKeyId) {
    const { db, tenantId } = context;
    const [outage] = await lockUnalertedOutages(context, apiKeyId);
    if (!outage) return;
    const { locationId, status } = outage;
    await db
      .updateTable('gateways')
      .set({ alertedStatuses: sql`array_append(alerted_statuses, ${status})` })
      .where((eb) => eb.and({ tenantId, apiKeyId }))
      .execute();
    const kind = status === 'offline' ? 'gateway_offline' : 'gateway_stalled';
    await alertAdmins(context, kind, { locationId });
    await publishReceptionUpdate(context);
  },
};
