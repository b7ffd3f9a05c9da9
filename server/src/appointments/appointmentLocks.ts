import type { Appointment } from '@sagitta/core/appointments/schemas.ts';
import { acquireTransactionLock } from '../infrastructure/database/acquireTransactionLock.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';

/** Taken before `lockDoctor`. It also covers an id whose row doesn't exist yet. */
export function lockAppointment(
  context: TenantContext,
  appointmentId: string,
): Promise<void> {
  return acquireTransactionLock(context, `appointment:${appointmentId}`);
}

export function requireNoVisit({ visitId }: Appointment): void {
  if (visitId !== null) {
    throw new ApiError(
      'appointment_has_visit',
      'appointment already has a visitId',
      { details: { visitId } },
    );
  }
}
