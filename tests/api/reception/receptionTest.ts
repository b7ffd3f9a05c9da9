import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { notificationRoutes } from '@sagitta/core/notifications/routes.ts';
import { receptionRoutes } from '@sagitta/core/reception/routes.ts';
import { uploadRoutes } from '@sagitta/core/uploads/routes.ts';
import { createTestApiKey } from '../../../dev/fixtures/reception.ts';
import { runScheduledChecks } from '../../../dev/fixtures/runScheduledChecks.ts';
import { renewSession } from '../../../dev/fixtures/users.ts';
import { waitForJobs } from '../../../dev/fixtures/waitForJobs.ts';
import { test as apiTest } from '../../support/apiTest.ts';

export const NO_BIRTH_DATE = { PatientBirthDate: '' };

export { buildStudy, PATIENT_ID } from './buildStudy.ts';

/** What the first location's staff see and do. */
export function createStaffClient(server, { tenantId, location, staff }) {
  const { api } = staff;
  const listReviews = async () =>
    (await api.callRoute(receptionRoutes.listStudyReviews)).items;
  const getReview = (id) =>
    api.callRoute(receptionRoutes.getStudyReview, { params: { id } });
  return {
    listReviews,
    getReview,
    getFirstReview: async () => getReview((await listReviews())[0].id),
    resolveReview: ({ id }, body) =>
      api.callRoute(receptionRoutes.resolveStudyReview, {
        params: { id },
        body,
      }),
    listNotifications: async (member = staff) =>
      (await member.api.callRoute(notificationRoutes.listNotifications)).items,
    /** Oldest first, each with its file counts. */
    async listCases() {
      const rows = await server.ownerDb
        .selectFrom('cases')
        .select('id')
        .where((eb) => eb.and({ tenantId, locationId: location.id }))
        .orderBy('createdAt')
        .execute();
      return Array.fromAsync(rows, async (params) => ({
        ...(await api.callRoute(caseRoutes.getCase, { params })),
        ...(await api.callRoute(uploadRoutes.getCaseFiles, { params })),
      }));
    },
  };
}

export function cancelCase({ admin }, { id }) {
  return admin.api.callRoute(caseRoutes.cancelCase, {
    params: { id },
    body: { reason: 'Ordered in error' },
  });
}

export async function advanceTime(server, tenant, seconds) {
  server.clock.advanceClock(seconds * 1000);
  for (const member of [tenant.admin, tenant.staff])
    await renewSession(server, member);
  await runScheduledChecks(server, tenant);
  await waitForJobs(server, 0);
}

export const test = apiTest.extend({
  apiKey: async ({ tenant }, use) => use(await createTestApiKey(tenant)),
  staffClient: ({ server, tenant }, use) =>
    use(createStaffClient(server, tenant)),
});
