import type { PermissionSubject } from '@sagitta/core/tenants/permissions.ts';
import type { QueryBuilder } from './createPool.ts';
import type { DatabaseIdentity } from './Transaction.ts';

export type { DatabaseIdentity };

/** A user's active membership of one tenant. */
export interface Member extends PermissionSubject {
  tenantId: string;
  userId: string;
  /** Not consulted for an admin, who has every location. */
  locationIds: string[];
}

export interface TransactionContext extends DatabaseIdentity {
  db: QueryBuilder;
  /** The injected clock's time at the start of the transaction, in ISO 8601. */
  now: string;
  /** For `runAsSystem`. */
  setIdentity: (identity: DatabaseIdentity) => void;
}

export interface AccountContext extends TransactionContext {
  userId: string;
}

export interface TenantContext extends TransactionContext {
  tenantId: string;
}

/** What building a query on a tenant's tables needs. */
export type TenantScope = Pick<TenantContext, 'db' | 'tenantId'>;

export interface MemberContext extends TenantContext {
  userId: string;
  member: Member;
}

/**
 * Runs `runQueries` inside the current transaction with access to the whole tenant,
 * for a rule that spans locations. `runQueries` must not return rows that the caller
 * may not see, and no other query of the transaction may run concurrently.
 */
export async function runAsSystem<Result>(
  context: TransactionContext,
  tenantId: string,
  runQueries: (context: TenantContext) => Promise<Result>,
): Promise<Result> {
  const { db, now, userId, setIdentity } = context;
  const systemContext: TenantContext = {
    db,
    now,
    userId,
    tenantId,
    setIdentity,
    databaseRole: 'sagitta_system',
  };
  setIdentity(systemContext);
  try {
    return await runQueries(systemContext);
  } finally {
    setIdentity(context);
  }
}
