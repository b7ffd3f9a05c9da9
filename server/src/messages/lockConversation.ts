import { acquireTransactionLock } from '../infrastructure/database/acquireTransactionLock.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';

/**
 * Makes `sequence` follow commit order, so a client that has read one message
 * has been able to read every earlier one. It isn't the case's row lock, which
 * an upload holds for much of its duration.
 */
export function lockConversation(
  context: TenantContext,
  caseId: string,
): Promise<void> {
  return acquireTransactionLock(context, `conversation:${caseId}`);
}
