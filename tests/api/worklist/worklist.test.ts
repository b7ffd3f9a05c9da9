import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { notificationRoutes } from '@sagitta/core/notifications/routes.ts';
import { worklistRoutes } from '@sagitta/core/worklist/routes.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import { createWaitingCase } from '../../../dev/fixtures/worklist.ts';
import { expect, test } from '../../support/apiTest.ts';
import { callCaseRoute, createReaders, listCaseIds } from './caseRequests.ts';

const claimCase = (user, id) => callCaseRoute(user, 'claimCase', id);

test('orders by priority, then age, across pages', async ({
  server,
  tenant,
}) => {
  const createCase = (priority, ageMinutes) =>
    createWaitingCase(server, tenant, { priority }, ageMinutes);
  const routine = await createCase('routine', 900);
  const newStat = await createCase('stat', 1);
  const urgent = await createCase('urgent', 60);
  const oldStat = await createCase('stat', 20);

  const firstPage = await tenant.radiologist.api.callRoute(
    worklistRoutes.listCases,
    { query: { limit: 3 } },
  );
  expect(firstPage.items.map(({ id }) => id)).toEqual([
    oldStat,
    newStat,
    urgent,
  ]);
  expect(
    await listCaseIds(tenant.radiologist, { cursor: firstPage.nextCursor }),
  ).toEqual([routine]);
});

test.for([
  ['zolc lukasz', 1],
  ['ŁUK', 1],
  ['Żółć, Łukasz', 1],
  ['ng-77', 1],
  ['%', 0],
  ['ng_77', 0],
  ['\\', 0],
])('search for %j finds %i cases', async ([query, count], { tenant }) => {
  const patient = await createTestPatient(tenant, {
    firstName: 'Łukasz',
    lastName: 'Żółć',
    mrn: 'NG-7712',
  });
  await createTestCase(tenant, { patientId: patient.id });
  await createTestCase(tenant);
  expect(await listCaseIds(tenant.staff, { query })).toHaveLength(count);
});

test("opens another centre's prior to the radiologist, read-only and off the worklist", async ({
  server,
  tenant,
}) => {
  const { location, otherLocation, radiologist, staff } = tenant;
  const { id: patientId } = await createTestPatient(tenant);
  await server.ownerDb
    .updateTable('patients')
    .set({ locationIds: [location.id, otherLocation.id] })
    .where('id', '=', patientId)
    .execute();
  const priorId = await createWaitingCase(server, tenant, {
    patientId,
    locationId: otherLocation.id,
  });
  const getPrior = ({ api }) =>
    api.callRoute(caseRoutes.getCase, { params: { id: priorId } });
  await expect(getPrior(radiologist)).rejects.toMatchObject({ status: 404 });

  const currentId = await createWaitingCase(server, tenant, { patientId });
  expect(await getPrior(radiologist)).toMatchObject({ id: priorId });
  expect(await listCaseIds(radiologist)).toEqual([currentId]);
  await expect(claimCase(radiologist, priorId)).rejects.toMatchObject({
    status: 404,
  });
  await expect(getPrior(staff)).rejects.toMatchObject({ status: 404 });
});

test('gives simultaneous claims one winner, and names the winner', async ({
  server,
  tenant,
}) => {
  const caseId = await createWaitingCase(server, tenant);
  const readers = await createReaders(server, tenant, 50);
  const { fulfilled, rejected } = Object.groupBy(
    await Promise.allSettled(readers.map((user) => claimCase(user, caseId))),
    (result) => result.status,
  );
  expect(fulfilled).toMatchObject([{ value: { status: 'assigned' } }]);
  const { assigneeName } = fulfilled[0].value;
  expect(rejected.map(({ reason }) => [reason.code, reason.details])).toEqual(
    Array(49).fill(['case_already_claimed', { assigneeName }]),
  );
});

test('refuses a claim before the upload completes', async ({ tenant }) => {
  const { id } = await createTestCase(tenant);
  await expect(claimCase(tenant.radiologist, id)).rejects.toMatchObject({
    code: 'invalid_case_status',
  });
});

test("notifies the location's radiologists of a STAT case once, even on a retry", async ({
  tenant,
}) => {
  await createTestCase(tenant, { priority: 'routine' });
  const { id, patientId } = await createTestCase(tenant, { priority: 'stat' });
  await createTestCase(tenant, { id, patientId, priority: 'stat' });
  const listNotifications = async ({ api }) =>
    (await api.callRoute(notificationRoutes.listNotifications)).items;

  expect(await listNotifications(tenant.radiologist)).toMatchObject([
    { kind: 'urgent', caseId: id, read: false },
  ]);
  expect(await listNotifications(tenant.otherRadiologist)).toEqual([]);
  expect(await listNotifications(tenant.staff)).toEqual([]);

  const { api } = tenant.radiologist;
  const countUnread = async () =>
    (await api.callRoute(notificationRoutes.listOwnAlerts)).items.length;
  expect(await countUnread()).toBe(1);
  await api.callRoute(notificationRoutes.markNotificationsRead, { body: {} });
  expect(await countUnread()).toBe(0);
});
