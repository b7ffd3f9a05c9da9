import type { Location } from '@sagitta/core/tenants/schemas.ts';
import { sql, type RawBuilder } from 'kysely';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import {
  createFieldError,
  requireRow,
} from '../infrastructure/http/ApiError.ts';

/** SQL condition: `column` holds one of the caller's locations. */
export function isMemberLocation(column: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = ANY ((SELECT get_member_location_ids())::uuid[])`;
}

export function listLocations({
  db,
  tenantId,
}: TenantContext): Promise<Location[]> {
  return db
    .selectFrom('locations')
    .selectAll()
    .where('tenantId', '=', tenantId)
    .where(isMemberLocation('id'))
    .orderBy('name')
    .execute();
}

export async function getLocation(
  { db, tenantId }: TenantContext,
  locationId: string,
): Promise<Location> {
  const location = await db
    .selectFrom('locations')
    .selectAll()
    .where('tenantId', '=', tenantId)
    .where('id', '=', locationId)
    .executeTakeFirst();
  return requireRow(location, 'location');
}

/** An array has no foreign key, so its writer checks that each id is a location of the tenant. */
export async function requireLocations(
  { db, tenantId }: TenantContext,
  locationIds: string[],
): Promise<void> {
  const locations = await db
    .selectFrom('locations')
    .select('id')
    .where('tenantId', '=', tenantId)
    .where(sql<boolean>`id = ANY (${locationIds}::uuid[])`)
    .execute();
  if (locations.length < new Set(locationIds).size) {
    throw createFieldError('locationIds', 'invalid');
  }
}
