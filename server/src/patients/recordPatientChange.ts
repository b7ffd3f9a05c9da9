import {
  recordAuditEvent,
  type AuditSubject,
} from '../audit/recordAuditEvent.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { publishLocationEvent } from '../infrastructure/realtime/publish.ts';

/** Writes the audit event and tells the clients at the patient's locations. */
export async function recordPatientChange(
  context: TenantContext,
  action:
    | 'patient_created'
    | 'patient_updated'
    | 'patient_linked'
    | 'patient_unlinked'
    | 'patient_deleted'
    | 'patient_merged',
  { id: patientId, locationIds }: { id: string; locationIds: string[] },
  details?: AuditSubject['details'],
): Promise<void> {
  await recordAuditEvent(context, action, {
    entityId: patientId,
    patientId,
    details,
  });
  await publishLocationEvent(context, locationIds, 'patient:updated', {});
}
