// Triggers in the test's database hold a transaction at a chosen write, so that a
// fault happens exactly there, however fast the machine is.
import pg from 'pg';
import { expect, vi } from 'vitest';

const TABLE_NAMES = [
  'instances',
  'cases',
  'reports',
  'report_versions',
  'audit_events',
];

async function connectAsOwner({ environment }) {
  const client = new pg.Client(environment.DATABASE_URL);
  // A test may stop the database.
  client.on('error', () => undefined);
  await client.connect();
  return Object.assign(client, { [Symbol.asyncDispose]: () => client.end() });
}

export async function installWriteBarriers(deployment) {
  await using client = await connectAsOwner(deployment);
  await client.query(`
    CREATE FUNCTION wait_at_barrier() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      PERFORM pg_advisory_lock_shared(hashtext(TG_TABLE_NAME), hashtext(TG_ARGV[0]));
      PERFORM pg_advisory_unlock_shared(hashtext(TG_TABLE_NAME), hashtext(TG_ARGV[0]));
      RETURN NULL;
    END $$;
    -- Holds a job before it records a frame pack, and before it has locked any row.
    CREATE TRIGGER write_barrier BEFORE UPDATE OF pack_revision ON series
      EXECUTE FUNCTION wait_at_barrier('write')`);
  for (const table of TABLE_NAMES) {
    await client.query(`
      CREATE TRIGGER write_barrier AFTER INSERT OR UPDATE ON ${table}
        FOR EACH ROW EXECUTE FUNCTION wait_at_barrier('write');
      CREATE CONSTRAINT TRIGGER commit_barrier AFTER INSERT OR UPDATE ON ${table}
        INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION wait_at_barrier('commit')`);
  }
}

/**
 * Holds each transaction that writes to `tableName` until the result is disposed
 * of. If its process is killed meanwhile, a transaction held at the stage `write`
 * is rolled back, and one held at `commit` is committed without an acknowledgement.
 */
export async function blockWrites(deployment, tableName, stage = 'write') {
  const client = await connectAsOwner(deployment);
  await client.query('SELECT pg_advisory_lock(hashtext($1), hashtext($2))', [
    tableName,
    stage,
  ]);
  return {
    /** Returns the `PGAPPNAME` of the process whose transaction is held. */
    waitForWriter: () =>
      vi.waitFor(
        async () => {
          const { rows } = await client.query(
            `SELECT application_name FROM pg_stat_activity
             WHERE wait_event = 'advisory' AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`,
          );
          expect(rows, `writers of ${tableName}`).not.toEqual([]);
          return rows[0].application_name;
        },
        { timeout: 120_000, interval: 20 },
      ),
    [Symbol.asyncDispose]: () => client.end(),
  };
}

export const blockFramePacks = (deployment) =>
  blockWrites(deployment, 'series');
