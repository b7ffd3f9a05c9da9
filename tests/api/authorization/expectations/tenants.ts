import { randomUUID } from 'node:crypto';
import {
  changeMembership,
  createTestInvitation,
  createTestMember,
  createTestTenant,
} from '../../../../dev/fixtures/tenants.ts';
import {
  ANY_MEMBER,
  ANY_SESSION,
  LOCATION_MEMBERS,
  ONLY_ADMINS,
} from '../outcomes.ts';

const ANY_ADMIN = { ...ANY_MEMBER, ...ONLY_ADMINS };
const OWN_ADMIN = { ...LOCATION_MEMBERS, ...ONLY_ADMINS };

/** A third tenant invites `staff`, who is also the deactivated caller. */
const ownInvitationExpectation = {
  expected: {
    ...LOCATION_MEMBERS,
    admin: 404,
    radiologist: 404,
    nonMember: 404,
    deactivated: 200,
  },
  async buildInput({ server, tenant }) {
    const invitingTenant = await createTestTenant(server);
    await createTestInvitation(invitingTenant, { email: tenant.staff.email });
    return { params: invitingTenant };
  },
};

const invitationExpectation = {
  expected: OWN_ADMIN,
  buildInput: async ({ tenant }) => ({
    params: await createTestInvitation(tenant),
  }),
};

export default {
  listOwnMemberships: { expected: ANY_SESSION },
  createTenant: {
    expected: ANY_SESSION,
    buildInput: () => ({
      body: { name: 'Provider', location: { name: 'Centre', timezone: 'UTC' } },
    }),
  },
  getTenant: { expected: ANY_MEMBER },
  updateTenant: {
    expected: ANY_ADMIN,
    buildInput: () => ({ body: { pendingThresholdHours: 6 } }),
  },
  getSetupProgress: { expected: ANY_ADMIN },
  listLocations: { expected: ANY_MEMBER },
  createLocation: {
    expected: ANY_ADMIN,
    buildInput: () => ({ body: { name: randomUUID(), timezone: 'UTC' } }),
  },
  updateLocation: {
    expected: OWN_ADMIN,
    buildInput: ({ tenant }) => ({
      params: tenant.location,
      body: { address: '1 High Street' },
    }),
  },
  listMemberships: { expected: ANY_ADMIN },
  updateMembership: {
    expected: OWN_ADMIN,
    async buildInput({ server, tenant: { tenantId, location, admin } }) {
      const user = await createTestMember(server, {
        tenantId,
        role: 'staff',
        locationIds: [location.id],
      });
      const params = await changeMembership(admin, user, {});
      return { params, body: { role: 'admin' } };
    },
  },
  listInvitations: { ...invitationExpectation, expected: ANY_ADMIN },
  createInvitation: {
    expected: ANY_ADMIN,
    buildInput: () => ({ body: { email: 'new@sagitta.test', role: 'admin' } }),
  },
  resendInvitation: invitationExpectation,
  revokeInvitation: invitationExpectation,
  listOwnInvitations: { ...invitationExpectation, expected: ANY_SESSION },
  acceptInvitation: ownInvitationExpectation,
  declineInvitation: ownInvitationExpectation,
};
