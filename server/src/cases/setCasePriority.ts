import {
  caseOrderSchema,
  type Case,
  type Priority,
} from '@sagitta/core/cases/schemas.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { updateOrder } from '../visits/orders.ts';
import { getCase } from './caseQueries.ts';
import { lockCase } from './caseUpdates.ts';

export async function setCasePriority(
  context: MemberContext,
  caseId: string,
  priority: Priority,
): Promise<Case> {
  const lockedCase = await lockCase(context, caseId);
  if (lockedCase.priority === priority) return getCase(context, caseId);
  return updateOrder(context, caseId, {
    ...caseOrderSchema.parse(lockedCase),
    revision: lockedCase.revision,
    priority,
  });
}
