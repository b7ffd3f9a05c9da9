import { randomUUID } from 'node:crypto';
import { visitRoutes } from '@sagitta/core/visits/routes.ts';
import { createTestCase, setCaseColumns } from '../../../dev/fixtures/cases.ts';
import { renewSession } from '../../../dev/fixtures/users.ts';
import { createTestVisit } from '../../../dev/fixtures/visits.ts';
import { expect, test } from '../../support/apiTest.ts';

const orderStudy = (tenant, visit, fields) =>
  tenant.admin.api.callRoute(visitRoutes.orderStudy, {
    params: visit,
    body: { modality: 'CT', bodyPart: 'Chest', ...fields },
  });
const updateOrder = (tenant, order, changes) =>
  tenant.staff.api.callRoute(visitRoutes.updateOrder, {
    params: order,
    body: { ...order, ...changes },
  });

test('creates one case that awaits images for a repeated order', async ({
  tenant,
}) => {
  const visit = await createTestVisit(tenant);
  const fields = { id: randomUUID(), referrerPhone: '020 7946 0018' };
  const [order, repeatedOrder] = await Promise.all([
    orderStudy(tenant, visit, fields),
    orderStudy(tenant, visit, fields),
  ]);
  expect(order).toMatchObject({
    status: 'uploading',
    visitId: visit.id,
    patientId: visit.patientId,
    referrerPhone: '+442079460018',
  });
  expect(repeatedOrder).toEqual(order);
  const { items } = await tenant.staff.api.callRoute(
    visitRoutes.listVisitCases,
    { params: visit },
  );
  expect(items).toMatchObject([{ id: order.id }]);
});

test("numbers simultaneous orders by the location's day, skipping a typed number", async ({
  server,
  tenant,
  onTestFinished,
}) => {
  const visit = await createTestVisit(tenant);
  const warsawVisit = await createTestVisit(tenant, {
    locationId: tenant.otherLocation.id,
  });
  server.clock.setTime(new Date('2030-01-09T23:30:00Z'));
  onTestFinished(() => server.clock.setTime(new Date()));
  await renewSession(server, tenant.admin);
  await orderStudy(tenant, visit, { accessionNumber: 'ng300109002' });
  const orders = await Promise.all(
    [visit, visit, visit, warsawVisit].map((source) =>
      orderStudy(tenant, source),
    ),
  );
  expect(orders.map((order) => order.accessionNumber).toSorted()).toEqual([
    'NG300109001',
    'NG300109003',
    'NG300109004',
    'VD300110001',
  ]);
});

test("refuses the accession number of another patient's case at the same location", async ({
  tenant,
}) => {
  const fields = { accessionNumber: 'RIS-9' };
  const expectedError = {
    fields: { accessionNumber: 'accession_number_exists' },
  };
  await createTestCase(tenant, { accessionNumber: 'ris-9' });
  const visit = await createTestVisit(tenant);
  await expect(orderStudy(tenant, visit, fields)).rejects.toMatchObject(
    expectedError,
  );
  await expect(
    updateOrder(tenant, await orderStudy(tenant, visit), fields),
  ).rejects.toMatchObject(expectedError);
  const otherVisit = await createTestVisit(tenant, {
    locationId: tenant.otherLocation.id,
  });
  expect(await orderStudy(tenant, otherVisit, fields)).toMatchObject(fields);
});

test('edits an order until the case is final', async ({ server, tenant }) => {
  const order = await createTestCase(tenant, { accessionNumber: 'A1' });
  await setCaseColumns(server, order.id, { status: 'preliminary' });
  const editedOrder = await updateOrder(tenant, order, {
    history: 'Smoker',
    accessionNumber: '',
  });
  expect(editedOrder).toMatchObject({
    history: 'Smoker',
    accessionNumber: 'A1',
    status: 'preliminary',
  });
  await expect(updateOrder(tenant, order)).rejects.toMatchObject({
    code: 'revision_conflict',
  });
  await setCaseColumns(server, order.id, { status: 'final' });
  await expect(updateOrder(tenant, editedOrder)).rejects.toMatchObject({
    status: 409,
    code: 'order_locked',
  });
});

test("alerts the location's radiologists and the assignee only when the priority goes up", async ({
  server,
  tenant,
}) => {
  let order = await createTestCase(tenant);
  await setCaseColumns(server, order.id, {
    status: 'assigned',
    assigneeId: tenant.otherRadiologist.userId,
  });
  const readerIds = [
    tenant.radiologist.userId,
    tenant.otherRadiologist.userId,
  ].toSorted();
  for (const [priority, expectedUserIds] of [
    ['urgent', readerIds],
    ['stat', readerIds],
    ['stat', []],
    ['urgent', []],
  ]) {
    order = await updateOrder(tenant, order, { priority });
    const notifications = await server.ownerDb
      .deleteFrom('notifications')
      .where((eb) => eb.and({ caseId: order.id, kind: 'urgent' }))
      .returning('userId')
      .execute();
    expect(notifications.map(({ userId }) => userId).toSorted()).toEqual(
      expectedUserIds,
    );
  }
});
