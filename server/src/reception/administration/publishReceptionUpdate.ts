import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import { publishEvent } from '../../infrastructure/realtime/publish.ts';
import { rooms } from '../../infrastructure/realtime/rooms.ts';

export function publishReceptionUpdate(context: TenantContext): Promise<void> {
  const roomNames = [rooms.forAdmins(context.tenantId)];
  return publishEvent(context, roomNames, 'reception:updated', {});
}
