import { createTestCase } from '../../../../dev/fixtures/cases.ts';
import { ANY_SESSION } from '../outcomes.ts';

export default {
  listOwnAlerts: {
    expected: { ...ANY_SESSION, locked: 200 },
    async buildInput({ tenant }) {
      await createTestCase(tenant, { priority: 'stat' });
      return {};
    },
  },
  getPushSettings: { expected: ANY_SESSION },
  savePushSubscription: {
    expected: ANY_SESSION,
    buildInput: () => ({
      body: {
        destination: { platform: 'android', token: 'device-token' },
        language: 'en',
      },
    }),
  },
};
