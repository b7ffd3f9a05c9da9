import type { AuditAction } from '@sagitta/core/audit/actions.ts';
import {
  recordAuditEvent,
  type AuditSubject,
} from '../audit/recordAuditEvent.ts';
import {
  runAsSystem,
  type AccountContext,
} from '../infrastructure/database/contexts.ts';
import type { Database } from '../infrastructure/database/Database.ts';
import { listOwnMemberships } from '../tenants/memberships.ts';
import { findUserByEmail } from './findUserByEmail.ts';

/** Writes the event to the audit log of each tenant in which the user is active. */
export async function recordAccountEvent(
  context: AccountContext,
  action: AuditAction,
  subject?: AuditSubject,
): Promise<void> {
  for (const { tenantId } of await listOwnMemberships(context)) {
    await runAsSystem(context, tenantId, (tenantContext) =>
      recordAuditEvent(tenantContext, action, subject),
    );
  }
}

/** Does nothing if `email` has no account. */
export async function recordFailedSignIn(
  database: Database,
  email: string,
  step: 'password' | 'code',
): Promise<void> {
  const user = await findUserByEmail(database.db, email);
  if (!user) return;
  await database.runInAccountTransaction(user.id, (context) =>
    recordAccountEvent(context, 'sign_in_failed', { details: { step } }),
  );
}
