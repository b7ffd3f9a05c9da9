import type { Coverage, Reader } from '@sagitta/core/allocation/schemas.ts';
import { hasLocation } from '@sagitta/core/tenants/access.ts';
import { sql, type RawBuilder } from 'kysely';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { listLocations } from '../tenants/locations.ts';

/** SQL condition on `memberships`. An off-duty time counts even before the timed check applies it. */
export function isOnDuty(now: string): RawBuilder<boolean> {
  return sql`(memberships.is_available AND coalesce(memberships.off_duty_at > ${now}, true))`;
}

/** In allocation order: available first, then the lowest load, then assigned least recently. */
export function listReaders({
  db,
  tenantId,
  now,
}: TenantContext): Promise<Reader[]> {
  const loads = db
    .selectFrom('cases')
    .select([
      'assigneeId',
      sql`count(*)`.as('total'),
      sql`count(*) FILTER (WHERE status = 'assigned')`.as('assigned'),
    ])
    .where('tenantId', '=', tenantId)
    .where('status', 'in', ['assigned', 'in_progress'])
    .groupBy('assigneeId');
  const lastAssignedAt = sql`(
    SELECT max(assigned_at) FROM cases WHERE tenant_id = ${tenantId} AND assignee_id = memberships.user_id)`;
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .leftJoin(loads.as('loads'), 'loads.assigneeId', 'memberships.userId')
    .select([
      'userId',
      'displayName',
      'role',
      'locationIds',
      'canSignReports',
      'offDutyAt',
      isOnDuty(now).as('isAvailable'),
      sql<number>`coalesce(loads.assigned, 0)`.as('assignedCount'),
      sql<number>`coalesce(loads.total - loads.assigned, 0)`.as(
        'inProgressCount',
      ),
    ])
    .where((eb) => eb.and({ tenantId, active: true, canSignReports: true }))
    .orderBy(isOnDuty(now), 'desc')
    .orderBy(sql`coalesce(loads.total, 0)`)
    .orderBy(lastAssignedAt, (order) => order.asc().nullsFirst())
    .orderBy('displayName', (order) => order.collate('und-x-icu'))
    .execute();
}

export async function getCoverage(context: TenantContext): Promise<Coverage> {
  const readers = await listReaders(context);
  const availableReaders = readers.filter((reader) => reader.isAvailable);
  const uncoveredLocations = (await listLocations(context)).filter(
    ({ id }) => !availableReaders.some((reader) => hasLocation(reader, id)),
  );
  return { readers, uncoveredLocations };
}
