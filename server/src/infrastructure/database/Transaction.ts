import pg from 'pg';
import type { QueryBuilder } from './createPool.ts';
import { createPreparingQueryBuilder } from './definePreparedQuery.ts';

/** What the row policies see. */
export interface DatabaseIdentity {
  databaseRole:
    'sagitta_account' | 'sagitta_member' | 'sagitta_system' | 'sagitta_link';
  tenantId: string | null;
  userId: string | null;
  shareLinkId?: string;
}

/** Uses literals, because only a query without parameters may hold several statements. */
export function buildIdentityStatements(identity: DatabaseIdentity): string {
  const { databaseRole, tenantId, userId, shareLinkId } = identity;
  return `SET LOCAL ROLE ${databaseRole};
    ${shareLinkId ? `SET LOCAL sagitta.share_link_id = ${pg.escapeLiteral(shareLinkId)};` : ''}
    SET LOCAL sagitta.tenant_id = ${pg.escapeLiteral(tenantId ?? '')};
    SET LOCAL sagitta.user_id = ${pg.escapeLiteral(userId ?? '')};`;
}

/**
 * A transaction on a client in pipeline mode. BEGIN and each change of identity
 * are sent along with the next query, so they cost no round trip. If they fail,
 * the transaction is aborted, and PostgreSQL refuses that query too.
 */
export class Transaction {
  readonly db: QueryBuilder;
  readonly #client: pg.PoolClient;
  #identityStatements: string;
  /** Null until BEGIN is sent. */
  #sentIdentityStatements: string | null = null;
  #hasEnded = false;

  constructor(client: pg.PoolClient, identity: DatabaseIdentity) {
    this.#client = client;
    this.#identityStatements = buildIdentityStatements(identity);
    this.db = createPreparingQueryBuilder((query) => this.#sendQuery(query));
  }

  readonly setIdentity = (identity: DatabaseIdentity): void => {
    this.#identityStatements = buildIdentityStatements(identity);
  };

  commitChanges(): Promise<void> {
    // COMMIT alone would roll an aborted transaction back without an error.
    return this.#endTransaction('SELECT; COMMIT');
  }

  rollBackChanges(): Promise<void> {
    return this.#endTransaction('ROLLBACK');
  }

  async #endTransaction(statements: string): Promise<void> {
    this.#hasEnded = true;
    if (this.#sentIdentityStatements) await this.#client.query(statements);
  }

  async #sendQuery(query: pg.QueryConfig): Promise<pg.QueryResult> {
    // By now the client may serve another caller's transaction.
    if (this.#hasEnded) throw new Error('transaction has ended');
    const [, result] = await Promise.all([
      this.#sendIdentity(),
      this.#client.query(query),
    ]);
    return result;
  }

  #sendIdentity(): Promise<unknown> | null {
    const sentStatements = this.#sentIdentityStatements;
    if (sentStatements === this.#identityStatements) return null;
    this.#sentIdentityStatements = this.#identityStatements;
    return this.#client.query(
      (sentStatements ? '' : 'BEGIN; ') + this.#identityStatements,
    );
  }
}
