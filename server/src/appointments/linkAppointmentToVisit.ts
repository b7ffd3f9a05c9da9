import { isAppointmentActive } from '@sagitta/core/appointments/schemas.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { ApiError, createFieldError } from '../infrastructure/http/ApiError.ts';
import { lockAppointment, requireNoVisit } from './appointmentLocks.ts';
import { getAppointment } from './appointmentQueries.ts';
import { publishAppointmentUpdate } from './publishAppointmentUpdate.ts';

/** Marks an appointment as arrived and followed by `visit`. */
export async function linkAppointmentToVisit(
  context: TenantContext,
  appointmentId: string,
  visit: { id: string; patientId: string; locationId: string },
): Promise<void> {
  const { db, tenantId } = context;
  await lockAppointment(context, appointmentId);
  const appointment = await getAppointment(context, appointmentId);
  if (appointment.visitId === visit.id) return;
  requireNoVisit(appointment);
  for (const key of ['patientId', 'locationId'] as const) {
    if (appointment[key] !== visit[key]) {
      throw createFieldError(key, 'differs_from_appointment');
    }
  }
  if (!isAppointmentActive(appointment)) {
    throw new ApiError(
      'appointment_not_active',
      `appointment has the status ${appointment.status}`,
    );
  }
  await db
    .updateTable('appointments')
    .set({
      visitId: visit.id,
      status: 'arrived',
      revision: appointment.revision + 1,
    })
    .where((eb) => eb.and({ tenantId, id: appointmentId }))
    .execute();
  await publishAppointmentUpdate(context, appointmentId, [visit.locationId]);
}
