import type { Case, CaseOrder } from '@sagitta/core/cases/schemas.ts';
import { isCaseOpen } from '@sagitta/core/cases/status.ts';
import type { NewOrder, OrderUpdate } from '@sagitta/core/visits/schemas.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { getCase } from '../cases/caseQueries.ts';
import { lockCase, updateCase, type CaseRow } from '../cases/caseUpdates.ts';
import { createCase } from '../cases/createCase.ts';
import type {
  MemberContext,
  TenantContext,
} from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { getNextRevision } from '../infrastructure/http/getNextRevision.ts';
import { createNotifications } from '../notifications/createNotifications.ts';
import { notifyOfUrgentCases } from '../notifications/notifyLocationMembers.ts';
import { getLocation } from '../tenants/locations.ts';
import { normalizePhoneField } from '../tenants/normalizePhoneField.ts';
import {
  checkAccessionNumber,
  generateAccessionNumber,
} from './accessionNumbers.ts';
import { getVisit } from './visitQueries.ts';

export async function orderStudy(
  context: MemberContext,
  visitId: string,
  order: NewOrder,
): Promise<Case> {
  const visit = await getVisit(context, visitId);
  const { patientId, locationId } = visit;
  let { accessionNumber } = order;
  if (accessionNumber) {
    await checkAccessionNumber(context, visit, accessionNumber);
  } else {
    const location = await getLocation(context, locationId);
    accessionNumber = await generateAccessionNumber(context, location);
  }
  return createCase(context, {
    ...order,
    accessionNumber,
    visitId,
    patientId,
    locationId,
  });
}

/** Audits the changes, and alerts the readers if the case became more urgent. */
export async function saveOrderChanges(
  context: TenantContext,
  lockedCase: CaseRow,
  changes: Partial<CaseOrder> & { revision: number },
): Promise<void> {
  const caseId = lockedCase.id;
  const updatedCase = await updateCase(context, lockedCase, changes);
  await recordAuditEvent(context, 'order_updated', {
    entityId: caseId,
    patientId: lockedCase.patientId,
    details: {
      previousPriority: lockedCase.priority,
      priority: updatedCase.priority,
    },
  });
  if (updatedCase.priorityRank < lockedCase.priorityRank) {
    await notifyOfUrgentCases(context, [updatedCase]);
    // The assignee may belong to another location, whose readers aren't alerted.
    if (updatedCase.assigneeId) {
      await createNotifications(context, 'urgent', caseId, [
        updatedCase.assigneeId,
      ]);
    }
  }
}

export async function updateOrder(
  context: MemberContext,
  caseId: string,
  update: OrderUpdate,
): Promise<Case> {
  const lockedCase = await lockCase(context, caseId);
  if (!isCaseOpen(lockedCase.status)) {
    throw new ApiError('order_locked', `case is ${lockedCase.status}`);
  }
  const revision = getNextRevision(lockedCase, update.revision);
  const accessionNumber = update.accessionNumber || lockedCase.accessionNumber;
  if (accessionNumber !== lockedCase.accessionNumber) {
    await checkAccessionNumber(context, lockedCase, accessionNumber);
  }
  const { country } = await getLocation(context, lockedCase.locationId);
  await saveOrderChanges(context, lockedCase, {
    ...update,
    revision,
    accessionNumber,
    referrerPhone: normalizePhoneField(
      'referrerPhone',
      update.referrerPhone,
      country,
    ),
  });
  return getCase(context, caseId);
}
