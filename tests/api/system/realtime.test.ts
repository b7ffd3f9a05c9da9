import { once } from 'node:events';
import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { uploadRoutes } from '@sagitta/core/uploads/routes.ts';
import { sql } from 'kysely';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { sendTestMessage } from '../../../dev/fixtures/communication.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import { createAssignedCase } from '../../../dev/fixtures/reports.ts';
import {
  changeMembership,
  createTestTenant,
} from '../../../dev/fixtures/tenants.ts';
import { expect, test } from '../../support/apiTest.ts';
import { connectSocket } from '../../support/sockets.ts';

const listCaseUpdates = ({ events }) =>
  events.filter(([name]) => name === 'case:updated');

test("sends case:updated to the case's centre only", async ({ tenant }) => {
  const own = await connectSocket(tenant.staff.api);
  const other = await connectSocket(tenant.otherStaff.api);
  const ownCase = await createTestCase(tenant);
  const otherCase = await createTestCase(tenant, {
    locationId: tenant.otherLocation.id,
  });
  await expect
    .poll(() => [own, other].map(listCaseUpdates))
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
    .poll(() => listCaseUpdates(connection))
    .toEqual([['case:updated', { caseId: id }]]);
});

const listMessageIds = ({ events }) =>
  events
    .filter(([name]) => name === 'message:new')
    .map(([, payload]) => payload.messageId);

const assignCase = ({ admin }, id, { userId }) =>
  admin.api.callRoute(caseRoutes.assignCases, {
    body: { caseIds: [id], assigneeId: userId },
  });

/** Gives the other location's radiologist a case, and so its prior, and joins both rooms. */
async function joinAsOutsideReader(server, tenant) {
  const { id, patientId } = await createAssignedCase(server, tenant);
  const { id: priorId } = await createTestCase(tenant, { patientId });
  await assignCase(tenant, id, tenant.otherRadiologist);
  const connection = await connectSocket(tenant.otherRadiologist.api);
  for (const caseId of [id, priorId]) {
    expect(await connection.socket.emitWithAck('join', caseId)).toBe(true);
  }
  return { ...connection, id, priorId };
}

test('sends message:new once, with ids only, and not after leave', async ({
  server,
  tenant,
}) => {
  const { socket, events, id, priorId } = await joinAsOutsideReader(
    server,
    tenant,
  );
  const first = await sendTestMessage(tenant.staff, priorId);
  await expect
    .poll(() => events)
    .toContainEqual(['message:new', { caseId: priorId, messageId: first.id }]);

  socket.emit('join', priorId).emit('leave', priorId);
  await socket.emitWithAck('join', id);
  await sendTestMessage(tenant.staff, priorId);
  const last = await sendTestMessage(tenant.staff, id);
  await expect
    .poll(() => listMessageIds({ events }))
    .toEqual([first.id, last.id]);
});

test.for([
  ['reassignment', (tenant, id) => assignCase(tenant, id, tenant.radiologist)],
  [
    'release',
    ({ otherRadiologist }, id) =>
      otherRadiologist.api.callRoute(caseRoutes.releaseCase, {
        params: { id },
        body: { reason: 'End of shift' },
      }),
  ],
  [
    'a move to another patient',
    async (tenant, id) =>
      tenant.admin.api.callRoute(uploadRoutes.moveCase, {
        params: { id },
        body: { patientId: (await createTestPatient(tenant)).id },
      }),
  ],
])(
  "leaves a prior's room after %s",
  async ([, endAccess], { server, tenant }) => {
    const { events, id, priorId } = await joinAsOutsideReader(server, tenant);
    await endAccess(tenant, id);
    await sendTestMessage(tenant.staff, priorId);
    await expect
      .poll(() => events)
      .toContainEqual(['case:left', { caseId: priorId }]);
    expect(listMessageIds({ events })).toEqual([]);
  },
);

test("leaves a reassigned case's room, and can't join again", async ({
  server,
  tenant,
}) => {
  const { socket, events, id } = await joinAsOutsideReader(server, tenant);
  await assignCase(tenant, id, tenant.radiologist);
  await sendTestMessage(tenant.staff, id);
  await expect.poll(() => events).toContainEqual(['case:left', { caseId: id }]);
  expect(listMessageIds({ events })).toEqual([]);
  expect(await socket.emitWithAck('join', id)).toBe(false);
});

test.for([
  [
    'deactivation',
    ({ admin, staff }) => changeMembership(admin, staff, { active: false }),
  ],
  [
    'a change of location',
    ({ admin, staff, otherLocation }) =>
      changeMembership(admin, staff, { locationIds: [otherLocation.id] }),
  ],
  ['a lock', ({ staff }) => staff.api.callRoute(authRoutes.lockSession)],
  ['sign-out', ({ staff }) => staff.api.callRoute(authRoutes.signOut)],
])('closes the socket on %s', async ([, endAccess], { tenant }) => {
  const { socket } = await connectSocket(tenant.staff.api);
  await endAccess(tenant);
  await expect.poll(() => socket.connected).toBe(false);
});
