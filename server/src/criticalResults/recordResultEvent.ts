import type { AuditAction } from '@sagitta/core/audit/actions.ts';
import {
  recordAuditEvent,
  type AuditDetails,
} from '../audit/recordAuditEvent.ts';
import { listCaseRooms, type CaseRow } from '../cases/caseUpdates.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { publishEvent } from '../infrastructure/realtime/publish.ts';

/** Audits a change of a critical result, and tells the clients. */
export async function recordResultEvent(
  context: TenantContext,
  caseRow: CaseRow,
  resultId: string,
  action: AuditAction,
  details: AuditDetails = {},
): Promise<void> {
  const { id: caseId, patientId } = caseRow;
  await recordAuditEvent(context, action, {
    entityId: resultId,
    patientId,
    details: { ...details, caseId },
  });
  await publishEvent(
    context,
    listCaseRooms(context.tenantId, caseRow),
    'criticalResult:updated',
    {
      caseId,
    },
  );
}
