import { dashboardRoutes } from '@sagitta/core/dashboard/routes.ts';
import { addDays } from '@sagitta/core/time/calendarDates.ts';
import { addMinutes } from '@sagitta/core/time/zonedTime.ts';
import { createTestCase, setCaseColumns } from '../../../dev/fixtures/cases.ts';
import { createWaitingCase } from '../../../dev/fixtures/worklist.ts';
import { expect, test } from '../../support/apiTest.ts';
import { fetchAllPages } from '../../support/fetchAllPages.ts';
import { worklistRoutes } from '@sagitta/core/worklist/routes.ts';
import { callCaseRoute, listCaseIds } from './caseRequests.ts';

const TODAY = new Date().toISOString().slice(0, 10);

/** A STAT case, whose target is 30 minutes, signed at 22:00 UTC. */
async function createFinalCase(
  server,
  tenant,
  { ageDays = 2, minutes = 10, isOther = false },
) {
  const { id } = await createTestCase(tenant, {
    priority: 'stat',
    locationId: (isOther ? tenant.otherLocation : tenant.location).id,
  });
  const finalizedAt = `${addDays(TODAY, -ageDays)}T22:00:00Z`;
  await setCaseColumns(server, id, {
    status: 'final',
    assigneeId: (isOther ? tenant.otherRadiologist : tenant.radiologist).userId,
    uploadedAt: addMinutes(finalizedAt, -minutes),
    finalizedAt,
  });
  return id;
}

const getStatistics = ({ api }, query = {}) =>
  api.callRoute(dashboardRoutes.getStatistics, { query });

test('counts open cases, and closed cases of the last 7 days', async ({
  server,
  tenant,
}) => {
  const { staff } = tenant;
  const overdueId = await createWaitingCase(
    server,
    tenant,
    { priority: 'stat' },
    31,
  );
  await createWaitingCase(server, tenant, {}, 31);
  await createWaitingCase(server, tenant, {
    locationId: tenant.otherLocation.id,
  });
  for (const minutes of [10, 20, 30, 40, 200])
    await createFinalCase(server, tenant, { minutes });
  await createFinalCase(server, tenant, { ageDays: 8 });
  await createFinalCase(server, tenant, { isOther: true });
  const cancelledId = await createWaitingCase(server, tenant, {}, 20_000);
  await callCaseRoute(tenant.admin, 'cancelCase', cancelledId, {
    reason: 'Duplicate',
  });

  expect(await staff.api.callRoute(dashboardRoutes.getDashboard)).toEqual({
    openCaseCounts: { unassigned: 2 },
    urgentWaitingCount: 1,
    overdueCount: 1,
    cancelledCount: 1,
    finalizedCount: 5,
    meanTurnaroundMinutes: 60,
    medianTurnaroundMinutes: 30,
    p90TurnaroundMinutes: expect.closeTo(136),
    onTimeRate: 0.6,
  });
  const listClosedIds = (status) =>
    listCaseIds(staff, { statuses: [status], isRecentlyClosed: true });
  expect(await listClosedIds('final')).toHaveLength(5);
  expect(await listClosedIds('cancelled')).toEqual([cancelledId]);
  expect(await listCaseIds(staff, { isOverdue: true })).toEqual([overdueId]);
});

test('lists closed cases newest first, across locations and pages', async ({
  server,
  tenant,
}) => {
  const expectedIds = [];
  for (const ageDays of [1, 2, 3, 4, 5]) {
    expectedIds.push(
      await createFinalCase(server, tenant, {
        ageDays,
        isOther: ageDays % 2 === 0,
      }),
    );
  }
  const items = await fetchAllPages((cursor) =>
    tenant.admin.api.callRoute(worklistRoutes.searchCases, {
      body: { statuses: ['final'], limit: 2, cursor },
    }),
  );
  expect(items.map(({ id }) => id)).toEqual(expectedIds);
});

test.for([
  ['UTC', -3],
  ['Asia/Tokyo', -2],
])(
  'groups by the calendar day in %s',
  async ([timezone, dayOffset], { server, tenant }) => {
    await createFinalCase(server, tenant, { ageDays: 3 });
    await createFinalCase(server, tenant, { ageDays: 20 });
    const { days } = await getStatistics(tenant.admin, { timezone });
    expect(days).toHaveLength(14);
    expect(days.filter((day) => day.finalizedCount > 0)).toMatchObject([
      {
        date: addDays(TODAY, dayOffset),
        finalizedCount: 1,
        medianTurnaroundMinutes: 10,
      },
    ]);
  },
);

test("shows staff no radiologist's figures, and a radiologist only their own", async ({
  server,
  tenant,
}) => {
  const { admin, radiologist, staff, otherRadiologist } = tenant;
  await createFinalCase(server, tenant, {});
  await createFinalCase(server, tenant, { isOther: true });
  await setCaseColumns(server, await createFinalCase(server, tenant, {}), {
    assigneeId: otherRadiologist.userId,
  });
  async function listGroups(user, query = {}) {
    const { locations, radiologists } = await getStatistics(user, query);
    return [...locations, ...radiologists].map(
      ({ name, finalizedCount }) => `${name} ${finalizedCount}`,
    );
  }
  expect(await listGroups(admin)).toEqual([
    'Northgate Imaging 2',
    'Vistula Diagnostics 1',
    'Piotr Zieliński 2',
    'Amara Okafor 1',
  ]);
  expect(await listGroups(radiologist)).toEqual([
    'Northgate Imaging 2',
    'Amara Okafor 1',
  ]);
  expect(await listGroups(staff)).toEqual(['Northgate Imaging 2']);
  expect(
    await listGroups(staff, { locationId: tenant.otherLocation.id }),
  ).toEqual([]);
  for (const user of [staff, radiologist]) {
    await expect(
      getStatistics(user, { radiologistId: otherRadiologist.userId }),
    ).rejects.toMatchObject({ status: 403 });
  }
});
