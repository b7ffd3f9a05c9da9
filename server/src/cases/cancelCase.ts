import type { Case } from '@sagitta/core/cases/schemas.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { getCase } from './caseQueries.ts';
import { lockCase, updateCase } from './caseUpdates.ts';

export async function cancelCase(
  context: TenantContext,
  caseId: string,
  reason: string,
): Promise<Case> {
  const lockedCase = await lockCase(context, caseId);
  const isRetry = lockedCase.cancellationReason === reason;
  if (!isRetry) {
    await updateCase(context, lockedCase, {
      status: 'cancelled',
      cancelledAt: context.now,
      cancellationReason: reason,
    });
    await recordAuditEvent(context, 'case_cancelled', {
      entityId: caseId,
      patientId: lockedCase.patientId,
      details: { previousStatus: lockedCase.status },
    });
  }
  return getCase(context, caseId);
}
