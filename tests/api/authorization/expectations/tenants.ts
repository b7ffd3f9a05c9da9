import { ANY_MEMBER, ANY_SESSION } from '../outcomes.ts';

export default {
  listOwnMemberships: { expected: ANY_SESSION },
  createTenant: {
    expected: ANY_SESSION,
    buildInput: () => ({
      body: { name: 'Provider', location: { name: 'Centre', timezone: 'UTC' } },
    }),
  },
  getTenant: { expected: ANY_MEMBER },
  listLocations: { expected: ANY_MEMBER },
};
