import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { publishEvent } from '../infrastructure/realtime/publish.ts';
import { rooms } from '../infrastructure/realtime/rooms.ts';

/** Tells the admins and the user concerned that a membership or an invitation changed. */
export async function publishTeamUpdate(
  context: TenantContext,
  userId: string | null,
): Promise<void> {
  const adminRoom = rooms.forAdmins(context.tenantId);
  await publishEvent(context, [adminRoom], 'tenant:updated', {});
  if (userId === null) return;
  await publishEvent(
    context,
    [rooms.forAccount(userId)],
    'account:updated',
    {},
  );
}
