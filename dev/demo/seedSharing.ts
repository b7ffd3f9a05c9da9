import { linkRoutes } from '@sagitta/core/sharing/linkRoutes.ts';
import { MAX_LINK_HOURS } from '@sagitta/core/sharing/rules.ts';
import { createTestGrant, createTestLink } from '../fixtures/sharing.ts';
import { backdateClock, type Demo } from './Demo.ts';

/** Adds a link that a referrer has opened, and a request for a second opinion. */
export async function seedSharing({
  server,
  tenant,
  cases,
}: Demo): Promise<void> {
  backdateClock(server, 10);
  const link = await createTestLink(tenant.admin, cases.finalPriorChestCt.id, {
    expiresInHours: MAX_LINK_HOURS,
    includeReport: true,
  });
  backdateClock(server, 5);
  await link.api.callRoute(linkRoutes.openLinkedCase);
  await createTestGrant(
    tenant.radiologist,
    cases.finalPriorChestCt.id,
    tenant.otherRadiologist,
  );
}
