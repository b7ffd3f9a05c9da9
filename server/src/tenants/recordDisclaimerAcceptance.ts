import type { UserProfile } from '@sagitta/core/auth/schemas.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';

/** The disclaimer precedes any membership, so a tenant's log gets its acceptance when the user joins. */
export async function recordDisclaimerAcceptance(
  context: TenantContext,
  { disclaimerAcceptedAt }: UserProfile,
): Promise<void> {
  if (!disclaimerAcceptedAt) return;
  await recordAuditEvent(
    { ...context, now: disclaimerAcceptedAt },
    'disclaimer_accepted',
  );
}
