import type { TenantScope } from '../infrastructure/database/contexts.ts';
import { publishLocationEvent } from '../infrastructure/realtime/publish.ts';

export function publishAppointmentUpdate(
  scope: TenantScope,
  appointmentId: string,
  locationIds: string[],
): Promise<void> {
  return publishLocationEvent(scope, locationIds, 'appointment:updated', {
    appointmentId,
  });
}
