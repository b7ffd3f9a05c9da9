import type { AuditAction } from '@sagitta/core/audit/actions.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';

export interface AuditSubject {
  entityId?: string;
  /** Set whenever the action concerns a patient, so that the log can be filtered by patient. */
  patientId?: string;
  /** Ids, codes and counts; no patient data. */
  details?: Record<string, unknown>;
}

export async function recordAuditEvent(
  { db, tenantId, userId, now }: TenantContext,
  action: AuditAction,
  { entityId, patientId, details = {} }: AuditSubject = {},
): Promise<void> {
  await db
    .insertInto('auditEvents')
    .values({
      tenantId,
      userId,
      action,
      entityId,
      patientId,
      details: JSON.stringify(details),
      at: now,
    })
    .execute();
}
