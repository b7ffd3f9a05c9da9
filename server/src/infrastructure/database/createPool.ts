import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { DB } from './schema.generated.ts';

export type QueryBuilder = Kysely<DB>;

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (
  text: string,
) => Date;

// Rows use the API's representations: ISO strings, and no time zone for a date.
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(INT8, Number);

// Shared, because it caches the converted names.
const camelCasePlugin = new CamelCasePlugin({ maintainNestedObjectKeys: true });

interface PoolOptions {
  /** Without it, connections have the privileges of the URL's user. */
  role?: string;
  maxConnections: number;
  /** Whether a client sends a query without waiting for the results of earlier ones. */
  isPipelined?: boolean;
}

export function createPool(
  databaseUrl: string,
  logger: Logger,
  { role, maxConnections, isPipelined }: PoolOptions,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: 15_000,
    pipeline: isPipelined,
    types,
    // A startup parameter would be lost whenever the URL has its own `options`.
    // JIT is off because policy subplans inflate cost estimates past its threshold.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg-pool awaits this hook.
    onConnect: async (client) => {
      await client.query(
        `SET jit = off; SET TIME ZONE 'UTC'; SET ROLE ${role ?? 'NONE'}`,
      );
    },
  });
  // A broken connection emits 'error', which ends the process unless handled.
  // The client's listener also covers a connection that is checked out.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => {
    client.on('error', (error) => {
      logger.warn({ error }, 'database connection lost');
    });
  });
  return pool;
}

export function createQueryBuilder(pool: PostgresPool): QueryBuilder {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [camelCasePlugin],
  });
}
