import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';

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
