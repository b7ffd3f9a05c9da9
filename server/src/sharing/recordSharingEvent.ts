import type { AuditAction } from '@sagitta/core/audit/actions.ts';
import {
  recordAuditEvent,
  type AuditDetails,
} from '../audit/recordAuditEvent.ts';
import { requireReadableCase } from '../cases/caseQueries.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';

/** Audits an action under the case and its patient. */
export async function recordSharingEvent(
  context: TenantContext,
  action: AuditAction,
  caseId: string,
  details: AuditDetails,
): Promise<void> {
  const { patientId } = await requireReadableCase(context, caseId);
  await recordAuditEvent(context, action, {
    entityId: caseId,
    patientId,
    details,
  });
}
