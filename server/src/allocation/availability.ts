import type { Availability } from '@sagitta/core/allocation/schemas.ts';
import { hasPermission } from '@sagitta/core/tenants/permissions.ts';
import type { SelectQueryBuilder } from 'kysely';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import {
  runAsSystem,
  type MemberContext,
  type TenantContext,
} from '../infrastructure/database/contexts.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';
import {
  ApiError,
  createFieldError,
  requireRow,
} from '../infrastructure/http/ApiError.ts';
import type { ScheduledCheck } from '../infrastructure/jobs/scheduler.ts';
import { releaseCases } from '../tenants/assignees.ts';
import { publishTeamUpdate } from '../tenants/publishTeamUpdate.ts';
import { isOnDuty } from './readers.ts';

export function getOwnAvailability({
  db,
  tenantId,
  userId,
  now,
}: MemberContext): Promise<Availability> {
  return db
    .selectFrom('memberships')
    .select([isOnDuty(now).as('isAvailable'), 'offDutyAt'])
    .where((eb) => eb.and({ tenantId, userId }))
    .executeTakeFirstOrThrow();
}

async function writeAvailability(
  systemContext: TenantContext,
  userId: string,
  availability: Availability,
): Promise<void> {
  const { db, tenantId } = systemContext;
  const { isAvailable, offDutyAt } = availability;
  const membership = await db
    .updateTable('memberships')
    .set(availability)
    .where((eb) => eb.and({ tenantId, userId, canSignReports: true }))
    .returning('id')
    .executeTakeFirst();
  requireRow(membership, 'reader');
  await recordAuditEvent(
    systemContext,
    isAvailable ? 'reader_on_duty' : 'reader_off_duty',
    { entityId: userId, details: { offDutyAt } },
  );
  await releaseCases(
    systemContext,
    userId,
    ({ status }) => !isAvailable && status === 'assigned',
  );
  await publishTeamUpdate(systemContext, userId);
}

export async function setAvailability(
  context: MemberContext,
  userId: string,
  availability: Availability,
): Promise<Availability> {
  const { member, tenantId, now } = context;
  if (userId !== member.userId && !hasPermission(member, 'cases:manage')) {
    throw new ApiError('forbidden', "id is not the caller's user id");
  }
  if (availability.offDutyAt !== null && availability.offDutyAt <= now) {
    throw createFieldError('offDutyAt', 'off_duty_time_passed');
  }
  await runAsSystem(context, tenantId, (systemContext) =>
    writeAvailability(systemContext, userId, availability),
  );
  return availability;
}

function selectDueReaders({
  db,
  tenantId,
  now,
}: TenantContext): SelectQueryBuilder<DB, 'memberships', { userId: string }> {
  return db
    .selectFrom('memberships')
    .select('userId')
    .where((eb) => eb.and({ tenantId, canSignReports: true }))
    .where('offDutyAt', '<=', now);
}

export const offDutyCheck: ScheduledCheck = {
  name: 'off_duty',
  intervalMinutes: 1,
  async listDueIds(context) {
    const readers = await selectDueReaders(context).execute();
    return readers.map(({ userId }) => userId);
  },
  async handleDueId(context, userId) {
    const lockedReader = await selectDueReaders(context)
      .where('userId', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!lockedReader) return;
    await writeAvailability(context, userId, {
      isAvailable: false,
      offDutyAt: null,
    });
  },
};
