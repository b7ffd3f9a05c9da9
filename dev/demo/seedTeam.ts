import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import { MINUTES_PER_DAY } from '@sagitta/core/time/durations.ts';
import {
  changeMembership,
  createTestInvitation,
  createTestMember,
} from '../fixtures/tenants.ts';
import { backdateClock, type Demo } from './Demo.ts';

/** Completes the settings and locations, and adds an expired and a pending invitation and a former member. */
export async function seedTeam({
  server,
  tenant,
}: Pick<Demo, 'server' | 'tenant'>): Promise<void> {
  const { tenantId, admin, location, otherLocation } = tenant;
  backdateClock(server, 10 * MINUTES_PER_DAY);
  await admin.api.callRoute(tenantRoutes.updateTenant, {
    body: { currency: 'GBP' },
  });
  await admin.api.callRoute(tenantRoutes.updateLocation, {
    params: location,
    body: {
      address: '14 Northgate Road\nLeeds LS2 7PN',
      afterHoursPhone: '0113 496 0142',
    },
  });
  await admin.api.callRoute(tenantRoutes.updateLocation, {
    params: otherLocation,
    body: {
      address: 'ul. Wiślana 12\n00-317 Warszawa',
      afterHoursPhone: '22 555 01 42',
    },
  });
  await createTestInvitation(tenant, {
    email: 'night.desk@sagitta.test',
    role: 'staff',
  });

  backdateClock(server, MINUTES_PER_DAY);
  const formerMember = await createTestMember(
    server,
    { tenantId, role: 'radiologist', locationIds: [location.id] },
    { displayName: 'Martin Hale' },
  );
  await changeMembership(admin, formerMember, { active: false });
  await createTestInvitation(tenant, { email: 'invited@sagitta.test' });
  backdateClock(server, 0);
}
