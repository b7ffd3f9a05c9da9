import { notificationRoutes } from '@sagitta/core/notifications/routes.ts';
import {
  createAssignedCase,
  openTestDraft,
} from '../../../dev/fixtures/reports.ts';
import { expect, test } from '../../support/apiTest.ts';

test("marks a case's alerts as read for the reader who starts its report", async ({
  server,
  tenant,
}) => {
  const startedCase = await createAssignedCase(server, tenant, {
    priority: 'stat',
  });
  const waitingCase = await createAssignedCase(server, tenant, {
    priority: 'stat',
  });
  await openTestDraft(tenant.radiologist, startedCase.id);
  const { items } = await tenant.radiologist.api.callRoute(
    notificationRoutes.listNotifications,
  );
  expect(
    new Set(items.filter(({ read }) => !read).map(({ caseId }) => caseId)),
  ).toEqual(new Set([waitingCase.id]));
});
