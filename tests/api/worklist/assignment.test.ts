import { MINUTES_PER_DAY } from '@sagitta/core/time/durations.ts';
import { worklistRoutes } from '@sagitta/core/worklist/routes.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import {
  openTestDraft,
  saveTestDraft,
  TEST_REPORT_HTML,
} from '../../../dev/fixtures/reports.ts';
import {
  assignTestCases,
  createWaitingCase,
} from '../../../dev/fixtures/worklist.ts';
import { expect, test } from '../../support/apiTest.ts';
import {
  callCaseRoute,
  createReaders,
  listCaseIds,
  listNotifiedCaseIds,
  updateSettings,
} from './caseRequests.ts';

const takeNextCase = async ({ api }) =>
  (await api.callRoute(worklistRoutes.takeNextCase)).caseId;

test('assigns several cases to a reader of another location, and notifies them', async ({
  server,
  tenant,
}) => {
  const { otherRadiologist } = tenant;
  const caseIds = [
    await createWaitingCase(server, tenant, { priority: 'urgent' }),
    await createWaitingCase(server, tenant),
  ];
  await assignTestCases(tenant, caseIds, otherRadiologist);
  expect(await listCaseIds(otherRadiologist)).toEqual(caseIds);
  expect((await listNotifiedCaseIds(otherRadiologist, 'new')).sort()).toEqual(
    caseIds.toSorted(),
  );

  await callCaseRoute(otherRadiologist, 'releaseCase', caseIds[0], {
    reason: 'Not my subspecialty',
  });
  expect(await listCaseIds(otherRadiologist)).toEqual([caseIds[1]]);
  expect(
    await callCaseRoute(tenant.staff, 'getCase', caseIds[0]),
  ).toMatchObject({
    status: 'unassigned',
    assigneeId: null,
    releases: [
      { authorName: 'Piotr Zieliński', reason: 'Not my subspecialty' },
    ],
  });
});

test('assigns nothing if one case or the assignee is refused', async ({
  server,
  tenant,
}) => {
  const caseId = await createWaitingCase(server, tenant);
  const order = await createTestCase(tenant);
  await expect(
    assignTestCases(tenant, [caseId, order.id], tenant.radiologist),
  ).rejects.toMatchObject({ code: 'invalid_case_status' });
  await expect(
    assignTestCases(tenant, [caseId], tenant.staff),
  ).rejects.toMatchObject({ code: 'assignee_not_permitted' });
  expect(await listCaseIds(tenant.admin, { statuses: ['unassigned'] })).toEqual(
    [caseId],
  );
});

test('hands the saved draft to the new assignee, whose case the old one cannot release', async ({
  server,
  tenant,
}) => {
  const caseId = await createWaitingCase(server, tenant);
  await saveTestDraft(tenant.radiologist, caseId);
  await assignTestCases(tenant, [caseId], tenant.otherRadiologist);
  expect(await openTestDraft(tenant.otherRadiologist, caseId)).toMatchObject({
    bodyHtml: TEST_REPORT_HTML,
  });
  await expect(
    callCaseRoute(tenant.radiologist, 'releaseCase', caseId, {
      reason: 'Busy',
    }),
  ).rejects.toMatchObject({ status: 403 });
});

test('cancels only with a reason, and accepts a retry', async ({ tenant }) => {
  const { id } = await createTestCase(tenant);
  const cancelCase = (reason) =>
    callCaseRoute(tenant.admin, 'cancelCase', id, { reason });
  await expect(cancelCase(' ')).rejects.toMatchObject({
    fields: { reason: 'required' },
  });
  const cancelledCase = await cancelCase('Duplicate order');
  expect(cancelledCase).toMatchObject({
    status: 'cancelled',
    cancellationReason: 'Duplicate order',
  });
  expect(await cancelCase('Duplicate order')).toEqual(cancelledCase);
});

test('takes the next case by priority, own cases first, and never a released one', async ({
  server,
  tenant,
}) => {
  const { radiologist, otherLocation } = tenant;
  await createWaitingCase(server, tenant, {
    priority: 'stat',
    locationId: otherLocation.id,
  });
  expect(await takeNextCase(radiologist)).toBeNull();

  await createWaitingCase(server, tenant, {}, 500);
  const ownId = await createWaitingCase(server, tenant);
  await assignTestCases(tenant, [ownId], radiologist);
  const statId = await createWaitingCase(server, tenant, { priority: 'stat' });
  expect(await takeNextCase(radiologist)).toBe(statId);
  expect(await takeNextCase(radiologist)).toBe(statId);
  await callCaseRoute(radiologist, 'releaseCase', statId, {
    reason: 'I know the patient',
  });
  expect(await takeNextCase(radiologist)).toBe(ownId);
});

test('names the next case without claiming it, and skips the open one', async ({
  server,
  tenant,
}) => {
  const getNextCase = async (exceptCaseId) =>
    (
      await tenant.radiologist.api.callRoute(worklistRoutes.getNextCase, {
        query: { exceptCaseId },
      })
    ).case;
  await createWaitingCase(server, tenant, {
    locationId: tenant.otherLocation.id,
  });
  expect(await getNextCase()).toBeNull();
  const routineId = await createWaitingCase(server, tenant);
  const statId = await createWaitingCase(server, tenant, { priority: 'stat' });
  expect(await getNextCase()).toMatchObject({ id: statId });
  expect(await getNextCase(statId)).toMatchObject({ id: routineId });
  expect(await getNextCase()).toMatchObject({ id: statId, assigneeId: null });
});

test('gives simultaneous requests for the next case a case each', async ({
  server,
  tenant,
}) => {
  const readers = await createReaders(server, tenant, 8);
  const caseIds = await Promise.all(
    readers.map(() => createWaitingCase(server, tenant)),
  );
  expect((await Promise.all(readers.map(takeNextCase))).sort()).toEqual(
    caseIds.sort(),
  );
});

test('sets dueAt from the upload and the target of the current priority', async ({
  server,
  tenant,
}) => {
  expect(await createTestCase(tenant)).toMatchObject({ dueAt: null });
  const caseId = await createWaitingCase(server, tenant, {
    history: 'Fall',
    referrerPhone: '020 7946 0018',
  });
  async function setPriority(priority) {
    const updatedCase = await callCaseRoute(
      tenant.staff,
      'setCasePriority',
      caseId,
      { priority },
    );
    expect(updatedCase).toMatchObject({
      priority,
      history: 'Fall',
      referrerPhone: '+442079460018',
    });
    return (
      (Date.parse(updatedCase.dueAt) - Date.parse(updatedCase.uploadedAt)) /
      60_000
    );
  }
  expect(await setPriority('routine')).toBe(MINUTES_PER_DAY);
  expect(await setPriority('stat')).toBe(30);
  expect(await listNotifiedCaseIds(tenant.radiologist, 'urgent')).toEqual([
    caseId,
  ]);
  expect(await setPriority('urgent')).toBe(4 * 60);
  await updateSettings(tenant, { statTargetMinutes: 20 });
  expect(await setPriority('stat')).toBe(20);
});
