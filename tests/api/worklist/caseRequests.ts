import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { notificationRoutes } from '@sagitta/core/notifications/routes.ts';
import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import { worklistRoutes } from '@sagitta/core/worklist/routes.ts';
import { createTestMember } from '../../../dev/fixtures/tenants.ts';

export function callCaseRoute({ api }, routeName, id, body = undefined) {
  return api.callRoute(caseRoutes[routeName], { params: { id }, body });
}

export async function listCaseIds({ api }, body = {}) {
  const { items } = await api.callRoute(worklistRoutes.searchCases, { body });
  return items.map((item) => item.id);
}

export async function listNotifiedCaseIds({ api }, kind) {
  const { items } = await api.callRoute(notificationRoutes.listNotifications);
  return items.filter((item) => item.kind === kind).map((item) => item.caseId);
}

export function updateSettings({ admin }, body) {
  return admin.api.callRoute(tenantRoutes.updateTenant, { body });
}

export function createReaders(server, { tenantId, location }, count) {
  const membership = {
    tenantId,
    role: 'radiologist',
    locationIds: [location.id],
  };
  return Promise.all(
    Array.from({ length: count }, (_, index) =>
      createTestMember(server, membership, { displayName: `Reader ${index}` }),
    ),
  );
}
