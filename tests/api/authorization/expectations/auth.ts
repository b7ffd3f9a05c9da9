import { HOUR_MS } from '@sagitta/core/time/durations.ts';
import {
  generateToken,
  hashToken,
} from '@sagitta/server/infrastructure/tokens.ts';
import { authRoutes } from '@sagitta/core/auth/routes.ts';
import {
  createTestUser,
  renewSession,
  TEST_PASSWORD,
} from '../../../../dev/fixtures/users.ts';
import {
  createEmail,
  NEW_PASSWORD,
  startChallenge,
} from '../../auth/challenges.ts';
import { ANY_SESSION, ANYONE } from '../outcomes.ts';

const EVEN_IF_LOCKED = { ...ANY_SESSION, locked: 200 };

const buildPasswordInput = () => ({ body: { password: TEST_PASSWORD } });

const buildCredentialsInput = ({ tenant }) => ({
  body: { email: tenant.staff.email, password: TEST_PASSWORD },
});

const buildNewAccountInput = () => ({
  body: { email: createEmail(), password: TEST_PASSWORD, displayName: 'Nora' },
});

function createChallengeInputBuilder(operationId) {
  return async ({ server }) => {
    const { email } = await createTestUser(server);
    const challenge = await startChallenge(server, operationId, email);
    return { body: { ...challenge, password: NEW_PASSWORD } };
  };
}

async function buildUnblockInput({ server, tenant }) {
  const token = generateToken();
  await server.ownerDb
    .insertInto('unblockLinks')
    .values({
      tokenHash: hashToken(token),
      email: tenant.staff.email,
      expiresAt: new Date(server.clock.now().getTime() + HOUR_MS),
    })
    .execute();
  return { params: { token } };
}

export default {
  register: { expected: ANYONE, buildInput: buildNewAccountInput },
  signIn: { expected: ANYONE, buildInput: buildCredentialsInput },
  verifyCode: {
    expected: ANYONE,
    buildInput: createChallengeInputBuilder('signIn'),
  },
  getUnblockPage: { expected: ANYONE, buildInput: buildUnblockInput },
  confirmUnblockLink: { expected: ANYONE, buildInput: buildUnblockInput },
  resendCode: {
    expected: ANYONE,
    buildInput: createChallengeInputBuilder('requestPasswordReset'),
  },
  requestPasswordReset: { expected: ANYONE, buildInput: buildNewAccountInput },
  resetPassword: {
    expected: ANYONE,
    buildInput: createChallengeInputBuilder('requestPasswordReset'),
  },
  getSession: { expected: ANY_SESSION },
  reportActivity: { expected: ANY_SESSION },
  lockSession: { expected: ANY_SESSION },
  unlockSession: { expected: EVEN_IF_LOCKED, buildInput: buildPasswordInput },
  signOut: { expected: EVEN_IF_LOCKED },
  reauthenticate: { expected: ANY_SESSION, buildInput: buildPasswordInput },
  getProfile: { expected: ANY_SESSION },
  updateProfile: {
    expected: ANY_SESSION,
    buildInput: () => ({ body: { displayName: 'Nora', signatureName: null } }),
  },
  acceptDisclaimer: { expected: ANY_SESSION },
  changePassword: {
    expected: ANY_SESSION,
    buildInput: () => ({
      body: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD },
    }),
  },
  listSessions: { expected: ANY_SESSION },
  // The session is the staff member's, who is also the deactivated caller.
  revokeSession: {
    expected: {
      ...ANY_SESSION,
      admin: 404,
      radiologist: 404,
      otherRadiologist: 404,
      otherStaff: 404,
      foreignAdmin: 404,
      nonMember: 404,
    },
    async buildInput({ server, tenant: { staff } }) {
      await renewSession(server, staff);
      const { items } = await staff.api.callRoute(authRoutes.listSessions);
      return { params: { id: items.find((item) => item.isCurrent).id } };
    },
  },
};
