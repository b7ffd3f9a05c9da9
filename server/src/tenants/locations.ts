import { randomUUID } from 'node:crypto';
import type {
  Location,
  LocationChanges,
  NewLocation,
} from '@sagitta/core/tenants/schemas.ts';
import { sql, type RawBuilder } from 'kysely';
import { listFieldChanges } from '../audit/fieldChanges.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import {
  createFieldError,
  requireRow,
} from '../infrastructure/http/ApiError.ts';
import { getNextRevision } from '../infrastructure/http/getNextRevision.ts';
import { publishLocationEvent } from '../infrastructure/realtime/publish.ts';
import { validateLogoId } from '../logos/logos.ts';
import { lockAdministrationAsAdmin } from './administrationLock.ts';
import { normalizePhoneField } from './normalizePhoneField.ts';

/** SQL condition: `column` holds one of the caller's locations. */
export function isMemberLocation(column: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = ANY ((SELECT get_member_location_ids())::uuid[])`;
}

/** Selects those of `location_ids` that are the caller's, so that a centre never learns of another. */
export const memberLocationIdsColumn = sql<string[]>`ARRAY(
  SELECT location_id FROM unnest(location_ids) AS location_id
  WHERE ${isMemberLocation('location_id')}
)`.as('locationIds');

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

/** The default of an omitted location. With several locations, `fieldName` is required. */
export async function getOnlyLocationId(
  context: TenantContext,
  fieldName: string,
): Promise<string> {
  const [location, otherLocation] = await listLocations(context);
  if (!location || otherLocation) throw createFieldError(fieldName, 'required');
  return location.id;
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

/** A retry with the same `id` applies its values to the location that the first call made. */
export async function createLocation(
  context: TenantContext,
  { id = randomUUID(), ...request }: NewLocation,
): Promise<Location> {
  const { db, tenantId } = context;
  await lockAdministrationAsAdmin(context);
  await checkNameIsUnique(context, id, request.name);
  await validateLogoId(context, request.logoId);
  const afterHoursPhone = normalizePhoneField(
    'afterHoursPhone',
    request.afterHoursPhone,
    request.country ?? null,
  );
  const location = await db
    .insertInto('locations')
    .values({ ...request, afterHoursPhone, tenantId, id })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!location) return updateLocation(context, id, request);
  await recordAuditEvent(context, 'location_created', { entityId: id });
  await publishLocationUpdate(context, id);
  return location;
}

export async function updateLocation(
  context: TenantContext,
  id: string,
  { revision, ...fields }: LocationChanges,
): Promise<Location> {
  const { db, tenantId } = context;
  await lockAdministrationAsAdmin(context);
  const location = await getLocation(context, id);
  if (fields.afterHoursPhone !== undefined) {
    fields.afterHoursPhone = normalizePhoneField(
      'afterHoursPhone',
      fields.afterHoursPhone,
      fields.country ?? location.country,
    );
  }
  const changes = listFieldChanges(location, fields);
  if (changes.length === 0) return location;
  const nextRevision = getNextRevision(location, revision);
  if (fields.name) await checkNameIsUnique(context, id, fields.name);
  await validateLogoId(context, fields.logoId);
  await recordAuditEvent(context, 'location_updated', {
    entityId: id,
    details: { changes },
  });
  await publishLocationUpdate(context, id);
  return db
    .updateTable('locations')
    .set({ ...fields, revision: nextRevision })
    .where((eb) => eb.and({ tenantId, id }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Access is granted by picking a location's name, so two must not look alike. */
async function checkNameIsUnique(
  { db, tenantId }: TenantContext,
  locationId: string,
  name: string,
): Promise<void> {
  const duplicate = await db
    .selectFrom('locations')
    .select('id')
    .where('tenantId', '=', tenantId)
    .where('id', '!=', locationId)
    .where(sql<boolean>`fold_search_text(name) = fold_search_text(${name})`)
    .executeTakeFirst();
  if (duplicate) throw createFieldError('name', 'location_name_exists');
}

function publishLocationUpdate(
  context: TenantContext,
  locationId: string,
): Promise<void> {
  return publishLocationEvent(context, [locationId], 'tenant:updated', {});
}
