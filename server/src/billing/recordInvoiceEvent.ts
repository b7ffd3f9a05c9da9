import type { AuditAction } from '@sagitta/core/audit/actions.ts';
import type { Invoice } from '@sagitta/core/billing/schemas.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';

export function recordInvoiceEvent(
  context: TenantContext,
  action: AuditAction,
  { id, patientId, number }: Invoice,
  details: Record<string, unknown> = {},
): Promise<void> {
  return recordAuditEvent(context, action, {
    entityId: id,
    patientId,
    details: { ...details, name: number ?? undefined },
  });
}
