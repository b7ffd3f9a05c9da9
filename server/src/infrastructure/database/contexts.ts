import type { PermissionSubject } from '@sagitta/core/tenants/permissions.ts';
import { sql, type RawBuilder } from 'kysely';
import type { QueryBuilder } from './createPool.ts';

/** A user's active membership of one tenant. */
export interface Member extends PermissionSubject {
  tenantId: string;
  userId: string;
  /** Not consulted for an admin, who has every location. */
  locationIds: string[];
}

/** What the row policies see. */
export interface DatabaseIdentity {
  databaseRole:
    'sagitta_account' | 'sagitta_member' | 'sagitta_system' | 'sagitta_link';
  tenantId: string | null;
  userId: string | null;
  shareLinkId?: string;
}

export interface TransactionContext extends DatabaseIdentity {
  db: QueryBuilder;
  /** The injected clock's time at the start of the transaction, in ISO 8601. */
  now: string;
}

export interface AccountContext extends TransactionContext {
  userId: string;
}

export interface TenantContext extends TransactionContext {
  tenantId: string;
}

export interface MemberContext extends TenantContext {
  userId: string;
  member: Member;
}

/** Uses literals, because only a query without parameters may hold several statements. */
export function buildIdentityStatements(
  identity: DatabaseIdentity,
): RawBuilder<unknown> {
  const { shareLinkId } = identity;
  return sql`SET LOCAL ROLE ${sql.raw(identity.databaseRole)};
    ${shareLinkId ? sql`SET LOCAL sagitta.share_link_id = ${sql.lit(shareLinkId)};` : sql``}
    SET LOCAL sagitta.tenant_id = ${sql.lit(identity.tenantId ?? '')};
    SET LOCAL sagitta.user_id = ${sql.lit(identity.userId ?? '')}`;
}

/**
 * Runs `work` inside the current transaction with access to the whole tenant,
 * for a rule that spans locations. `work` must not return rows that the caller
 * may not see, and no other query of the transaction may run concurrently.
 */
export async function runAsSystem<Result>(
  context: TransactionContext,
  tenantId: string,
  work: (context: TenantContext) => Promise<Result>,
): Promise<Result> {
  const { db, now, userId } = context;
  const systemContext: TenantContext = {
    db,
    now,
    userId,
    tenantId,
    databaseRole: 'sagitta_system',
  };
  await buildIdentityStatements(systemContext).execute(db);
  const restoreIdentity = (): Promise<unknown> =>
    buildIdentityStatements(context).execute(db);
  const result = await work(systemContext).catch(async (error: unknown) => {
    // This fails only in an aborted transaction, which accepts no further query.
    await restoreIdentity().catch(() => undefined);
    throw error;
  });
  await restoreIdentity();
  return result;
}
