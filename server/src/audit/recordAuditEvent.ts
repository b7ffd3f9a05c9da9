import type { AuditAction } from '@sagitta/core/audit/actions.ts';
import type { FieldChange, Refusal } from '@sagitta/core/audit/schemas.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';

/** Ids, codes and counts; no patient data. The log shows the keys below, and its export all. */
export interface AuditDetails extends Record<string, unknown> {
  /** The case of an entity such as a report. The log names the event by its study. */
  caseId?: string;
  /** The name of an entity that is no case, doctor, location or user. */
  name?: string;
  inviteeEmail?: string;
  changes?: FieldChange[];
  refusal?: Refusal;
}

export interface AuditSubject {
  entityId?: string;
  /** Set whenever the action concerns a patient, so that the log can be filtered by patient. */
  patientId?: string;
  details?: AuditDetails;
}

export async function recordAuditEvents(
  { db, tenantId, userId, now }: TenantContext,
  action: AuditAction,
  subjects: AuditSubject[],
): Promise<void> {
  await db
    .insertInto('auditEvents')
    .values(
      subjects.map(({ entityId, patientId, details = {} }) => ({
        tenantId,
        userId,
        action,
        entityId,
        patientId,
        details: JSON.stringify(details),
        at: now,
      })),
    )
    .execute();
}

export function recordAuditEvent(
  context: TenantContext,
  action: AuditAction,
  subject: AuditSubject = {},
): Promise<void> {
  return recordAuditEvents(context, action, [subject]);
}
