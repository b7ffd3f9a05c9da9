import { PRIORITIES } from '@sagitta/core/cases/schemas.ts';
import { isCaseMovable } from '@sagitta/core/cases/status.ts';
import type { ReceivedOrder } from '@sagitta/core/reception/groupHeaders.ts';
import type { CaseRow } from '../../cases/caseUpdates.ts';
import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import { saveOrderChanges } from '../../visits/orders.ts';

/**
 * Gives an unsigned case what the headers state beyond `previousOrder`. It
 * replaces nothing that a member typed, and never lowers the priority.
 */
export async function applyOrderFields(
  context: TenantContext,
  lockedCase: CaseRow,
  previousOrder: ReceivedOrder,
  order: ReceivedOrder,
  isCaseCreated: boolean,
): Promise<void> {
  if (!isCaseMovable(lockedCase.status)) return;
  const isReplaceable = (field: keyof ReceivedOrder): boolean =>
    field === 'priority'
      ? PRIORITIES.indexOf(order.priority) < lockedCase.priorityRank
      : lockedCase[field] === (isCaseCreated ? previousOrder[field] : '');
  const changes = (Object.keys(order) as (keyof ReceivedOrder)[])
    .filter(
      (field) => order[field] !== previousOrder[field] && isReplaceable(field),
    )
    .map((field) => [field, order[field]] as const);
  if (changes.length === 0) return;
  await saveOrderChanges(context, lockedCase, {
    ...Object.fromEntries(changes),
    revision: lockedCase.revision + 1,
  });
}
