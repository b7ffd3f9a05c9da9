import {
  ANY_MEMBER,
  NOT_STAFF,
  ONLY_ADMINS,
  ONLY_SIGNERS,
} from '../outcomes.ts';

export default {
  getCoverage: {
    expected: { ...ANY_MEMBER, ...ONLY_ADMINS },
    buildInput: () => ({}),
  },
  getOwnAvailability: {
    expected: { ...ANY_MEMBER, ...ONLY_SIGNERS },
    buildInput: () => ({}),
  },
  setAvailability: {
    expected: {
      ...ANY_MEMBER,
      ...NOT_STAFF,
      otherRadiologist: 403,
      foreignAdmin: 404,
    },
    buildInput: ({ tenant }) => ({
      params: { id: tenant.radiologist.userId },
      body: { isAvailable: true },
    }),
  },
  getNextCase: {
    expected: { ...ANY_MEMBER, ...ONLY_SIGNERS },
    buildInput: () => ({}),
  },
  takeNextCase: {
    expected: { ...ANY_MEMBER, ...ONLY_SIGNERS },
    buildInput: () => ({}),
  },
};
