import type { TransferStatus } from '@sagitta/core/reception/schemas.ts';
import type { DropReason } from '@sagitta/core/uploads/schemas.ts';
import { sql, type Selectable } from 'kysely';
import { addMilliseconds } from '../infrastructure/clock.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import type { ReceivedStudies } from '../infrastructure/database/schema.generated.ts';
import type { Services } from '../services.ts';
import {
  createApiKeyError,
  type ApiKeyIdentity,
} from './authenticateApiKey.ts';

export type ReceivedStudy = Selectable<ReceivedStudies>;

/** A request that carries instances. */
export interface Transfer {
  services: Services;
  apiKey: ApiKeyIdentity;
  /** What completes the studies of this request. */
  transferStatus: Exclude<TransferStatus, 'complete'>;
}

export function getInactivityTimeoutMs({ config }: Services): number {
  return config.STOW_INACTIVITY_SECONDS * 1000;
}

/** Marks a study as being sent, restarts its timeout and locks it. */
export async function openReceivedStudy(
  { db, tenantId, now }: TenantContext,
  { services, apiKey, transferStatus }: Transfer,
  studyInstanceUid: string,
): Promise<ReceivedStudy> {
  const timeoutAt = addMilliseconds(now, getInactivityTimeoutMs(services));
  // Reading the key again ends a request that began before its revocation.
  const { rows } = await sql<ReceivedStudy>`
    INSERT INTO received_studies AS study (tenant_id, location_id, study_instance_uid, transfer_status, timeout_at)
    SELECT tenant_id, location_id, ${studyInstanceUid}, ${transferStatus}, ${timeoutAt}
    FROM api_keys WHERE tenant_id = ${tenantId} AND id = ${apiKey.id} AND revoked_at IS NULL
    ON CONFLICT (tenant_id, location_id, study_instance_uid) DO UPDATE SET
      timeout_at = excluded.timeout_at,
      transfer_status = CASE study.transfer_status
        WHEN 'awaiting_gateway' THEN 'awaiting_gateway' ELSE excluded.transfer_status END
    RETURNING *`.execute(db);
  if (!rows[0]) throw createApiKeyError();
  return rows[0];
}

export function lockReceivedStudy(
  { db, tenantId }: TenantContext,
  key: { id: string } | { locationId: string; studyInstanceUid: string },
): Promise<ReceivedStudy | undefined> {
  return db
    .selectFrom('receivedStudies')
    .selectAll()
    .where((eb) => eb.and({ tenantId, ...key }))
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function recordRefusedInstances(
  { db, tenantId }: TenantContext,
  lockedStudy: ReceivedStudy,
  instances: { sopInstanceUid: string; reason: DropReason }[],
): Promise<void> {
  await sql`
    INSERT INTO refused_instances (tenant_id, received_study_id, sop_instance_uid, reason)
    SELECT ${tenantId}, ${lockedStudy.id}, * FROM unnest(
      ${instances.map(({ sopInstanceUid }) => sopInstanceUid)}::text[],
      ${instances.map(({ reason }) => reason)}::text[])
    ON CONFLICT DO NOTHING`.execute(db);
}
