import {
  DEFAULT_RECEIVER_AE_TITLE,
  DEFAULT_RECEIVER_PORT,
} from '@sagitta/core/reception/limits.ts';
import type {
  LocationReception,
  ReceiverUpdate,
  Scanner,
} from '@sagitta/core/reception/schemas.ts';
import { sql } from 'kysely';
import { recordAuditEvent } from '../../audit/recordAuditEvent.ts';
import { acquireTransactionLock } from '../../infrastructure/database/acquireTransactionLock.ts';
import type { MemberContext } from '../../infrastructure/database/contexts.ts';
import { requireRow } from '../../infrastructure/http/ApiError.ts';
import { getNextRevision } from '../../infrastructure/http/getNextRevision.ts';
import { describeGateway } from './gateways.ts';
import { publishReceptionUpdate } from './publishReceptionUpdate.ts';

const DEFAULT_RECEIVER: LocationReception['receiver'] = {
  aeTitle: DEFAULT_RECEIVER_AE_TITLE,
  port: DEFAULT_RECEIVER_PORT,
  scanners: [],
  revision: 0,
};

/** Lists every location, or the one with `locationId`. */
export async function listLocationReceptions(
  { db, tenantId, now }: MemberContext,
  locationId?: string,
): Promise<LocationReception[]> {
  const locations = await db
    .selectFrom('locations')
    .select(['id', 'name'])
    .where((eb) => eb.and({ tenantId, id: locationId }))
    .orderBy('name')
    .execute();
  const receivers = await db
    .selectFrom('receivers')
    .select(['locationId', 'aeTitle', 'port', 'revision'])
    .select(sql<Scanner[]>`scanners`.as('scanners'))
    .where((eb) => eb.and({ tenantId, locationId }))
    .execute();
  const apiKeys = await db
    .selectFrom('apiKeys')
    .leftJoin('gateways', (join) =>
      join
        .on('gateways.tenantId', '=', tenantId)
        .onRef('apiKeyId', '=', 'apiKeys.id'),
    )
    .select(['id', 'locationId', 'name', 'prefix', 'createdAt', 'lastUsedAt'])
    .select(['heartbeat', 'lastHeartbeatAt'])
    .where((eb) => eb.and({ 'apiKeys.tenantId': tenantId, locationId }))
    .where('revokedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
  const receiversByLocation = Map.groupBy(receivers, (row) => row.locationId);
  const keysByLocation = Map.groupBy(apiKeys, (row) => row.locationId);
  return locations.map(({ id, name }) => ({
    locationId: id,
    locationName: name,
    receiver: receiversByLocation.get(id)?.[0] ?? DEFAULT_RECEIVER,
    apiKeys: (keysByLocation.get(id) ?? []).map(
      ({ heartbeat, lastHeartbeatAt, ...apiKey }) => ({
        ...apiKey,
        gateway:
          heartbeat && lastHeartbeatAt
            ? describeGateway(heartbeat, lastHeartbeatAt, now)
            : null,
      }),
    ),
  }));
}

export async function updateReceiver(
  context: MemberContext,
  locationId: string,
  { revision: baseRevision, ...fields }: ReceiverUpdate,
): Promise<LocationReception> {
  const { db, tenantId } = context;
  await acquireTransactionLock(context, `receiver:${locationId}`);
  const [row] = await listLocationReceptions(context, locationId);
  const reception = requireRow(row, 'location');
  const revision = getNextRevision(reception.receiver, baseRevision);
  const columns = {
    ...fields,
    scanners: JSON.stringify(fields.scanners),
    revision,
  };
  await db
    .insertInto('receivers')
    .values({ tenantId, locationId, ...columns })
    .onConflict((conflict) =>
      conflict.columns(['tenantId', 'locationId']).doUpdateSet(columns),
    )
    .execute();
  await recordAuditEvent(context, 'receiver_updated', {
    entityId: locationId,
    details: fields,
  });
  await publishReceptionUpdate(context);
  return { ...reception, receiver: { ...fields, revision } };
}
