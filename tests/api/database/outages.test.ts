import { createPool } from '@sagitta/server/infrastructure/database/createPool.ts';
import { createLogger } from '@sagitta/server/infrastructure/logger.ts';
import { convertOutage } from '@sagitta/server/infrastructure/outages/convertOutage.ts';
import { expect, onTestFinished, test } from 'vitest';
import { parseDevConfig } from '../../../dev/config.ts';
import { replaceDatabaseName } from '../../../dev/database/databases.ts';

function createTestPool(inactivityTimeoutMs?) {
  const pool = createPool(
    replaceDatabaseName(parseDevConfig().DATABASE_URL, 'postgres'),
    createLogger('silent'),
    { maxConnections: 1, inactivityTimeoutMs },
  );
  onTestFinished(() => pool.end());
  return pool;
}

test('reports a silent connection as an outage, and replaces it', async () => {
  const pool = createTestPool(2000);
  const getBackendId = async () =>
    (await pool.query('SELECT pg_backend_pid() AS id')).rows[0].id;
  const firstBackendId = await getBackendId();
  expect(
    await pool.query('SELECT pg_sleep(30)').catch(convertOutage),
  ).toMatchObject({
    code: 'service_unavailable',
  });
  expect(await getBackendId()).not.toBe(firstBackendId);
});

test.for([
  ['disk_full', 'storage_full'],
  ['too_many_connections', 'service_unavailable'],
  ['cannot_connect_now', 'service_unavailable'],
  ['read_only_sql_transaction', 'service_unavailable'],
  ['protocol_violation', undefined],
  ['unique_violation', undefined],
])('converts the condition %s to %s', async ([condition, expectedCode]) => {
  const error = await createTestPool()
    .query(`DO $$ BEGIN RAISE ${condition}; END $$`)
    .catch(convertOutage);
  expect(error?.code).toBe(expectedCode);
});
