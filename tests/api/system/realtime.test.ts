import { once } from 'node:events';
import { sql } from 'kysely';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { createTestTenant } from '../../../dev/fixtures/tenants.ts';
import { expect, test } from '../../support/apiTest.ts';
import { connectSocket } from '../../support/sockets.ts';

test("sends case:updated to the case's centre only", async ({ tenant }) => {
  const own = await connectSocket(tenant.staff.api);
  const other = await connectSocket(tenant.otherStaff.api);
  const ownCase = await createTestCase(tenant);
  const otherCase = await createTestCase(tenant, {
    locationId: tenant.otherLocation.id,
  });
  await expect
    .poll(() => [own.events, other.events])
    .toEqual([
      [['case:updated', { caseId: ownCase.id }]],
      [['case:updated', { caseId: otherCase.id }]],
    ]);
});

test('refuses a handshake without a session or membership', async ({
  server,
  tenant,
}) => {
  const { tenantId } = await createTestTenant(server);
  const { api } = tenant.admin;
  await expect(connectSocket({ ...api, token: 'x' })).rejects.toThrow(
    'unauthenticated',
  );
  await expect(connectSocket({ ...api, tenantId })).rejects.toThrow(
    'not_a_member',
  );
});

test('checks access on join', async ({ tenant }) => {
  const { id } = await createTestCase(tenant);
  const own = await connectSocket(tenant.staff.api);
  const other = await connectSocket(tenant.otherStaff.api);
  expect(await own.socket.emitWithAck('join', id)).toBe(true);
  expect(await other.socket.emitWithAck('join', id)).toBe(false);
  expect(await own.socket.emitWithAck('join', { id })).toBe(false);
});

test('closes sockets when LISTEN breaks, then delivers again', async ({
  server,
  tenant,
}) => {
  const { socket } = await connectSocket(tenant.staff.api);
  await Promise.all([
    once(socket, 'disconnect'),
    sql`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND query = 'LISTEN sagitta_realtime'`.execute(
      server.ownerDb,
    ),
  ]);

  let connection;
  await expect
    .poll(async () => (connection = await connectSocket(tenant.staff.api)))
    .toBeDefined();
  const { id } = await createTestCase(tenant);
  await expect
    .poll(() => connection.events)
    .toEqual([['case:updated', { caseId: id }]]);
});
