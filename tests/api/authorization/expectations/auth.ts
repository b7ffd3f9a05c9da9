import { TEST_PASSWORD } from '../../../../dev/fixtures/users.ts';
import { ANY_SESSION } from '../outcomes.ts';

export default {
  getProfile: { expected: ANY_SESSION },
  reauthenticate: {
    expected: ANY_SESSION,
    buildInput: () => ({ body: { password: TEST_PASSWORD } }),
  },
};
