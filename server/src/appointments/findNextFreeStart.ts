import { ACTIVE_APPOINTMENT_STATUSES } from '@sagitta/core/appointments/schemas.ts';
import { findFreeStart, type Slot } from '@sagitta/core/appointments/slots.ts';
import { MINUTES_PER_DAY } from '@sagitta/core/time/durations.ts';
import { addMinutes } from '@sagitta/core/time/zonedTime.ts';
import {
  runAsSystem,
  type TenantContext,
} from '../infrastructure/database/contexts.ts';
import { endsAfter } from './appointmentQueries.ts';

const SEARCH_WINDOW_MINUTES = MINUTES_PER_DAY;

/**
 * The first start, from `appointment.start` on, at which its doctor is free at
 * every location. Only that time leaves the function, never another centre's booking.
 */
export function findNextFreeStart(
  context: TenantContext,
  appointment: Slot & { id: string; doctorId: string },
): Promise<string> {
  const { id, doctorId, durationMin } = appointment;
  return runAsSystem(context, context.tenantId, async ({ db, tenantId }) => {
    let { start } = appointment;
    for (;;) {
      const busySlots = await db
        .selectFrom('appointments')
        .select(['start', 'durationMin'])
        .where((eb) => eb.and({ tenantId, doctorId }))
        .where('id', '<>', id)
        .where('status', 'in', ACTIVE_APPOINTMENT_STATUSES)
        .where(endsAfter(start))
        .where('start', '<', addMinutes(start, SEARCH_WINDOW_MINUTES))
        .orderBy('start')
        .execute();
      const freeStart = findFreeStart({ start, durationMin }, busySlots);
      if (freeStart === start) return start;
      start = freeStart;
    }
  });
}
