import { Socket } from 'node:net';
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

/** Far longer than any query of a request or job. TCP alone would wait 15 minutes for a vanished host. */
export const CONNECTION_INACTIVITY_TIMEOUT_MS = 60_000;

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (
  text: string,
) => Date;

const UTC_TIMESTAMP_PATTERN =
  /^(\d{4}-\d\d-\d\d) ([\d:]{8})\.?(\d{0,3})\d*\+00$/;

/** A page of cases holds 500 timestamps, and going through Date is slow. */
function convertTimestamp(text: string): string {
  const [, date, time, fraction] = UTC_TIMESTAMP_PATTERN.exec(text) ?? [];
  return fraction === undefined
    ? parseTimestamp(text).toISOString()
    : `${date}T${time}.${fraction.padEnd(3, '0')}Z`;
}

// Rows use the API's representations: ISO strings, and no time zone for a date.
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(TIMESTAMPTZ, convertTimestamp);
types.setTypeParser(INT8, Number);

// Shared, because it caches the converted names.
const camelCasePlugin = new CamelCasePlugin({ maintainNestedObjectKeys: true });

/** The server ends the session of a vanished host after a minute, which frees its locks. */
const KEEPALIVE_STATEMENTS = `SET tcp_keepalives_idle = 30; SET tcp_keepalives_interval = 10;
  SET tcp_keepalives_count = 3; SET tcp_user_timeout = 60000`;

interface PoolOptions {
  /** Without it, connections have the privileges of the URL's user. */
  role?: string;
  maxConnections: number;
  /** Whether a client sends a query without waiting for the results of earlier ones. */
  isPipelined?: boolean;
  /** Closes a connection that is silent for this long. pg's `query_timeout` would keep it in the pool. */
  inactivityTimeoutMs?: number;
}

export function createPool(
  databaseUrl: string,
  logger: Logger,
  { role, maxConnections, isPipelined, inactivityTimeoutMs = 0 }: PoolOptions,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: 15_000,
    pipeline: isPipelined,
    types,
    stream() {
      const socket = new Socket();
      return socket.setTimeout(inactivityTimeoutMs, () => socket.destroy());
    },
    // A startup parameter would be lost whenever the URL has its own `options`.
    // JIT is off because policy subplans inflate cost estimates past its threshold.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg-pool awaits this hook.
    onConnect: async (client) => {
      await client.query(
        `${KEEPALIVE_STATEMENTS}; SET jit = off; SET TIME ZONE 'UTC'; SET ROLE ${role ?? 'NONE'}`,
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

/** Connects as the database's owner, who sees every tenant's rows. Disposal closes the connections. */
export function createOwnerDb(
  databaseUrl: string,
  logger: Logger,
  maxConnections = 1,
): QueryBuilder {
  return createQueryBuilder(
    createPool(databaseUrl, logger, { maxConnections }),
  );
}
