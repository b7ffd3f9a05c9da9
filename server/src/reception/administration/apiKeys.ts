import type {
  CreatedApiKey,
  NewApiKey,
} from '@sagitta/core/reception/schemas.ts';
import { recordAuditEvent } from '../../audit/recordAuditEvent.ts';
import type { MemberContext } from '../../infrastructure/database/contexts.ts';
import { requireRow } from '../../infrastructure/http/ApiError.ts';
import { generateToken, hashToken } from '../../infrastructure/tokens.ts';
import { getLocation } from '../../tenants/locations.ts';
import { publishReceptionUpdate } from './publishReceptionUpdate.ts';

/** Lets a person or a secret scanner recognize a key. */
const SECRET_PREFIX = 'sgk_';
const VISIBLE_LENGTH = SECRET_PREFIX.length + 6;

export async function createApiKey(
  context: MemberContext,
  locationId: string,
  { name }: NewApiKey,
): Promise<CreatedApiKey> {
  const { db, tenantId, now } = context;
  await getLocation(context, locationId);
  const secret = SECRET_PREFIX + generateToken();
  const apiKey = await db
    .insertInto('apiKeys')
    .values({
      tenantId,
      locationId,
      name,
      prefix: secret.slice(0, VISIBLE_LENGTH),
      secretHash: hashToken(secret),
      createdAt: now,
    })
    .returning(['id', 'name', 'prefix', 'createdAt', 'lastUsedAt'])
    .executeTakeFirstOrThrow();
  await recordAuditEvent(context, 'api_key_created', {
    entityId: apiKey.id,
    details: { name, locationId },
  });
  await publishReceptionUpdate(context);
  return { ...apiKey, gateway: null, secret };
}

export async function revokeApiKey(
  context: MemberContext,
  id: string,
): Promise<void> {
  const { db, tenantId, now } = context;
  const apiKey = await db
    .selectFrom('apiKeys')
    .select(['name', 'locationId', 'revokedAt'])
    .where((eb) => eb.and({ tenantId, id }))
    .forNoKeyUpdate()
    .executeTakeFirst();
  const { revokedAt, ...details } = requireRow(apiKey, 'API key');
  if (revokedAt) return;
  await db
    .updateTable('apiKeys')
    .set({ revokedAt: now })
    .where((eb) => eb.and({ tenantId, id }))
    .execute();
  await recordAuditEvent(context, 'api_key_revoked', { entityId: id, details });
  await publishReceptionUpdate(context);
}
