import type { RawBuilder } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Clock } from '../clock.ts';
import { Batcher } from '../Batcher.ts';
import {
  type AccountContext,
  type DatabaseIdentity,
  type Member,
  type MemberContext,
  type TenantContext,
  type TransactionContext,
} from './contexts.ts';
import {
  createPool,
  CONNECTION_INACTIVITY_TIMEOUT_MS,
  type QueryBuilder,
} from './createPool.ts';
import { createPreparingQueryBuilder } from './definePreparedQuery.ts';
import { buildIdentityStatements, Transaction } from './Transaction.ts';

/**
 * Opens transactions under the row policies. Never open one inside another:
 * under load, the outer ones hold every connection and the pool deadlocks.
 */
export class Database {
  /** Connections as `sagitta_account`. */
  readonly pool: pg.Pool;
  /** For queries outside a transaction. They see no tenant data. */
  readonly db: QueryBuilder;
  readonly batcher = new Batcher();
  readonly #clock: Clock;

  constructor(
    databaseUrl: string,
    clock: Clock,
    logger: Logger,
    maxConnections: number,
  ) {
    this.pool = createPool(databaseUrl, logger, {
      role: 'sagitta_account',
      maxConnections,
      isPipelined: true,
      inactivityTimeoutMs: CONNECTION_INACTIVITY_TIMEOUT_MS,
    });
    this.db = createPreparingQueryBuilder((query) => this.pool.query(query));
    this.#clock = clock;
  }

  /** Sees accounts, sessions and the user's own memberships. */
  runInAccountTransaction<Result>(
    userId: string,
    runQueries: (context: AccountContext) => Promise<Result>,
  ): Promise<Result> {
    return this.runInTransaction(
      { databaseRole: 'sagitta_account', tenantId: null, userId },
      runQueries,
    );
  }

  /** Sees what the member's role and locations allow. */
  runInTenantTransaction<Result>(
    member: Member,
    runQueries: (context: MemberContext) => Promise<Result>,
  ): Promise<Result> {
    const { tenantId, userId } = member;
    return this.runInTransaction(
      { databaseRole: 'sagitta_member', tenantId, userId, member },
      runQueries,
    );
  }

  /** Sees one whole tenant. For jobs. */
  runInSystemTransaction<Result>(
    tenantId: string,
    runQueries: (context: TenantContext) => Promise<Result>,
  ): Promise<Result> {
    return this.runInTransaction(
      { databaseRole: 'sagitta_system', tenantId, userId: null },
      runQueries,
    );
  }

  async runInTransaction<Identity extends DatabaseIdentity, Result>(
    identity: Identity,
    runQueries: (context: Identity & TransactionContext) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect();
    const transaction = new Transaction(client, identity);
    try {
      const { db, setIdentity } = transaction;
      const now = this.#clock.now().toISOString();
      const result = await runQueries({ ...identity, db, now, setIdentity });
      await transaction.commitChanges();
      client.release();
      return result;
    } catch (error) {
      await transaction.rollBackChanges().then(
        () => client.release(),
        () => client.release(true),
      );
      throw error;
    }
  }

  /**
   * Runs one reading statement under the row policies in one round trip, which
   * concurrent callers share. It can't have parameters, and its column names
   * aren't converted.
   */
  queryRow<Row extends pg.QueryResultRow>(
    identity: DatabaseIdentity,
    statement: RawBuilder<Row>,
  ): Promise<Readonly<Row> | undefined> {
    const text =
      buildIdentityStatements(identity) + statement.compile(this.db).sql;
    return this.batcher.shareCall(text, async () => {
      // Several statements are one implicit transaction, and give a result each.
      const results = await this.pool.query<Row>(text);
      return [results].flat().at(-1)?.rows[0];
    });
  }

  closePool(): Promise<void> {
    return this.pool.end();
  }
}
