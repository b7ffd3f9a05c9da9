import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { dashboardRoutes } from '@sagitta/core/dashboard/routes.ts';
import { imagingRoutes } from '@sagitta/core/imaging/routes.ts';
import { notificationRoutes } from '@sagitta/core/notifications/routes.ts';
import { worklistRoutes } from '@sagitta/core/worklist/routes.ts';
import { CompiledQuery, sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { parseDevConfig } from '../../../dev/config.ts';
import { startStatementRecorder } from '../../../dev/database/startStatementRecorder.ts';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { subscribeTestDevice } from '../../../dev/fixtures/push.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import {
  changeMembership,
  createTestMember,
  createTestTenant,
} from '../../../dev/fixtures/tenants.ts';
import {
  assignTestCases,
  createWaitingCase,
} from '../../../dev/fixtures/worklist.ts';
import { startTestServer } from '../../../dev/startTestServer.ts';

const recorder = await startStatementRecorder(parseDevConfig().DATABASE_URL);
const server = await startTestServer({
  settings: { DATABASE_URL: recorder.url, PROCESS_ROLE: 'api' },
});
afterAll(async () => {
  await server.closeServer();
  recorder[Symbol.dispose]();
});

async function countStatements(sendRequest) {
  recorder.takeStatements();
  await sendRequest();
  const { length } = recorder.takeStatements();
  expect(length).toBeGreaterThan(1);
  return length;
}

const listAlerts = async ({ api }) =>
  (await api.callRoute(notificationRoutes.listOwnAlerts)).items;

test('assigns 8 cases with as many statements as one', async () => {
  const tenant = await createTestTenant(server);
  const [oneCount, manyCount] = await Array.fromAsync(
    [1, 8],
    async (length) => {
      const ids = await Array.fromAsync({ length }, () =>
        createWaitingCase(server, tenant),
      );
      return countStatements(() =>
        assignTestCases(tenant, ids, tenant.radiologist),
      );
    },
  );
  expect(manyCount).toBe(oneCount);
  expect(await listAlerts(tenant.radiologist)).toHaveLength(9);
});

test("releases a deactivated member's 8 urgent cases with as many statements as one", async () => {
  const tenant = await createTestTenant(server);
  const { tenantId, location, admin } = tenant;
  const [oneCount, manyCount] = await Array.fromAsync(
    [1, 8],
    async (length) => {
      const reader = await createTestMember(server, {
        tenantId,
        role: 'radiologist',
        locationIds: [location.id],
      });
      const ids = await Array.fromAsync({ length }, () =>
        createWaitingCase(server, tenant, { priority: 'urgent' }),
      );
      await assignTestCases(tenant, ids, reader);
      return countStatements(() =>
        changeMembership(admin, reader, { active: false }),
      );
    },
  );
  expect(manyCount).toBe(oneCount);
  expect(await listAlerts(tenant.radiologist)).toHaveLength(9);
});

test('alerts 8 more readers and their devices with no more statements', async () => {
  const tenant = await createTestTenant(server);
  const { tenantId, location, staff } = tenant;
  const [oneCount, manyCount] = await Array.fromAsync(
    [1, 8],
    async (length) => {
      const readers = await Array.fromAsync({ length }, () =>
        createTestMember(server, {
          tenantId,
          role: 'radiologist',
          locationIds: [location.id],
        }),
      );
      for (const reader of readers) await subscribeTestDevice(reader.api);
      const id = await createWaitingCase(server, tenant);
      const count = await countStatements(() =>
        staff.api.callRoute(caseRoutes.setCasePriority, {
          params: { id },
          body: { priority: 'stat' },
        }),
      );
      expect(await listAlerts(readers.at(-1))).toMatchObject([{ caseId: id }]);
      return count;
    },
  );
  expect(manyCount).toBe(oneCount);
});

test('builds the manifest of 8 series with as many statements as that of one', async () => {
  const tenant = await createTestTenant(server);
  const [oneCount, manyCount] = await Array.fromAsync(
    [1, 8],
    async (length) => {
      const series = Array(length).fill({ sliceCount: 1, rows: 8, columns: 8 });
      const params = await uploadTestStudy(
        tenant,
        buildTestStudy({ series }).files,
      );
      return countStatements(() =>
        tenant.staff.api.callRoute(imagingRoutes.getManifest, { params }),
      );
    },
  );
  expect(manyCount).toBe(oneCount);
});

test('reuses the plans of the queries that follow every case event', async () => {
  const tenant = await createTestTenant(server);
  const params = { id: await createWaitingCase(server, tenant) };
  // PostgreSQL considers a generic plan after five custom ones.
  for (let index = 0; index < 7; index++) {
    for (const route of [
      worklistRoutes.listCases,
      caseRoutes.getCase,
      caseRoutes.listPriorCases,
      dashboardRoutes.getDashboard,
      notificationRoutes.listOwnAlerts,
    ]) {
      await tenant.radiologist.api.callRoute(route, { params });
    }
  }
  // The pool hands out its most recently used connection.
  const { rows } = await server.services.database.pool.query(
    `SELECT generic_plans > 0 AS "isReused" FROM pg_prepared_statements WHERE statement LIKE 'select %'`,
  );
  expect(rows).toEqual(Array(8).fill({ isReused: true }));
});

test('marks notifications read without scanning those that already are', async () => {
  const tenant = await createTestTenant(server);
  const { tenantId, staff } = tenant;
  const caseId = await createWaitingCase(server, tenant);
  await sql`INSERT INTO notifications (tenant_id, user_id, kind, case_id, read, created_at)
    SELECT ${tenantId}, ${staff.userId}, 'message', ${caseId}, true, now()
    FROM generate_series(1, 2000)`.execute(server.ownerDb);
  await sql`ANALYZE notifications`.execute(server.ownerDb);
  await staff.api.callRoute(notificationRoutes.markNotificationsRead, {
    body: {},
  });
  const statement = recorder
    .takeStatements()
    .findLast((text) => text.startsWith('update "notifications"'));
  const { rows } = await server.ownerDb.executeQuery(
    CompiledQuery.raw(`EXPLAIN ANALYZE ${statement}`, [
      true,
      tenantId,
      staff.userId,
      false,
    ]),
  );
  expect(JSON.stringify(rows)).not.toContain('Rows Removed by Filter');
});
