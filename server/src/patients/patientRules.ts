import type { Location } from '@sagitta/core/tenants/schemas.ts';
import { getZonedDate } from '@sagitta/core/time/zonedTime.ts';
import { sql } from 'kysely';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { ApiError, createFieldError } from '../infrastructure/http/ApiError.ts';

/** A child born today at the location may be born tomorrow in UTC. */
export function checkBirthDate(
  { now }: TenantContext,
  birthDate: string,
  { timezone }: Location,
): void {
  if (birthDate > getZonedDate(now, timezone)) {
    throw createFieldError('birthDate', 'future_birth_date');
  }
}

/** Says only whether the caller can see the MRN's owner, and nothing of that patient. */
export async function createMrnError(
  { db, tenantId }: TenantContext,
  mrn: string,
): Promise<ApiError> {
  const visibleOwner = await db
    .selectFrom('patients')
    .select('id')
    .where('tenantId', '=', tenantId)
    .where('mrnKey', '=', sql<string>`fold_mrn(${mrn})`)
    .executeTakeFirst();
  return new ApiError('mrn_exists', 'MRN already exists', {
    fields: { mrn: visibleOwner ? 'mrn_exists' : 'mrn_exists_elsewhere' },
  });
}

export async function addExternalId(
  { db, tenantId }: TenantContext,
  identifier: { patientId: string; locationId: string; externalId: string },
): Promise<void> {
  const row = { ...identifier, tenantId };
  await db
    .insertInto('patientIdentifiers')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const storedRow = await db
    .selectFrom('patientIdentifiers')
    .select('patientId')
    .where((eb) => eb.and(row))
    .executeTakeFirst();
  if (!storedRow) {
    throw new ApiError(
      'external_id_exists',
      'externalId belongs to another patient of this location',
      { fields: { externalId: 'external_id_exists' } },
    );
  }
}
