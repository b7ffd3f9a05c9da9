import { once } from 'node:events';
import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import { ApiClient } from '../../../dev/ApiClient.ts';
import { createTestUser, TEST_PASSWORD } from '../../../dev/fixtures/users.ts';
import { describe, expect, test } from '../../support/apiTest.ts';
import { connectSocket } from '../../support/sockets.ts';
import {
  callAnonymously,
  getOutcome,
  NEW_PASSWORD,
  replaceWithWrongCode,
  startChallenge,
} from './challenges.ts';

const PHONE = { phone: { name: 'Pixel 9' } };
const PASSWORD_CHANGE = {
  body: { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD },
};

const getSessionOutcome = (api) =>
  getOutcome(api.callRoute(authRoutes.getSession));
const unlockSession = (api, body) =>
  getOutcome(api.callRoute(authRoutes.unlockSession, { body }));

async function openSession(server, email, fields, headers) {
  const response = await startChallenge(server, 'signIn', email);
  const session = await callAnonymously(
    server,
    'verifyCode',
    { ...response, ...fields },
    headers,
  );
  return { ...session, api: new ApiClient(server.url, session.token) };
}

async function resetPassword(server, email) {
  const response = await startChallenge(server, 'requestPasswordReset', email);
  return callAnonymously(server, 'resetPassword', {
    ...response,
    password: NEW_PASSWORD,
  });
}

async function revokeOtherSession(api) {
  const { items } = await api.callRoute(authRoutes.listSessions);
  const { id } = items.find((item) => !item.isCurrent);
  await api.callRoute(authRoutes.revokeSession, { params: { id } });
}

describe('idle lock', () => {
  test('locks after 15 minutes, which polling does not postpone', async ({
    server,
  }) => {
    const { api } = await createTestUser(server);
    server.clock.advanceClock(14 * MINUTE_MS);
    expect(await getSessionOutcome(api)).toBe('ok');
    server.clock.advanceClock(MINUTE_MS);
    expect(await getSessionOutcome(api)).toBe('session_locked');
    expect(await getOutcome(api.callRoute(authRoutes.reportActivity))).toBe(
      'session_locked',
    );

    expect(await unlockSession(api, { password: 'wrong' })).toBe(
      'incorrect_password',
    );
    expect(await getSessionOutcome(api)).toBe('session_locked');
    expect(await unlockSession(api, { password: TEST_PASSWORD })).toBe('ok');
    expect(await getSessionOutcome(api)).toBe('ok');
  });

  test('counts from the latest input, not from its report', async ({
    server,
  }) => {
    const { api } = await createTestUser(server);
    server.clock.advanceClock(10 * MINUTE_MS);
    for (const idleMs of [2 * MINUTE_MS, 5 * MINUTE_MS]) {
      await api.callRoute(authRoutes.reportActivity, { body: { idleMs } });
    }
    server.clock.advanceClock(12 * MINUTE_MS);
    expect(await getSessionOutcome(api)).toBe('ok');
    server.clock.advanceClock(MINUTE_MS);
    expect(await getSessionOutcome(api)).toBe('session_locked');
  });

  test("accepts a phone's secret for its own session only, until one wrong attempt", async ({
    server,
  }) => {
    const user = await createTestUser(server);
    const { api, unlockSecret } = await openSession(server, user.email, PHONE);
    server.clock.advanceClock(15 * MINUTE_MS);
    expect(await unlockSession(user.api, { unlockSecret })).toBe(
      'incorrect_unlock_secret',
    );
    expect(await unlockSession(api, { unlockSecret })).toBe('ok');
    expect(await getSessionOutcome(api)).toBe('ok');

    await unlockSession(api, { unlockSecret: 'wrong' });
    expect(await unlockSession(api, { unlockSecret })).toBe(
      'incorrect_unlock_secret',
    );
  });

  test('cannot unlock after 24 hours', async ({ server }) => {
    const { api } = await createTestUser(server);
    server.clock.advanceClock(24 * 60 * MINUTE_MS);
    expect(await unlockSession(api, { password: TEST_PASSWORD })).toBe(
      'unauthenticated',
    );
  });
});

test.for([
  [
    'a lock',
    ({ api }) => api.callRoute(authRoutes.lockSession),
    'session_locked',
    'ok',
  ],
  [
    'a sign-out',
    ({ api }) => api.callRoute(authRoutes.signOut),
    'unauthenticated',
    'ok',
  ],
  [
    'a revocation',
    ({ otherApi }) => revokeOtherSession(otherApi),
    'unauthenticated',
    'ok',
  ],
  [
    'a password change',
    ({ otherApi }) =>
      otherApi.callRoute(authRoutes.changePassword, PASSWORD_CHANGE),
    'unauthenticated',
    'ok',
  ],
  [
    'a reset',
    ({ server, email }) => resetPassword(server, email),
    'unauthenticated',
    'unauthenticated',
  ],
])(
  '%s ends access and closes the socket',
  async ([, endAccess, expected, otherExpected], { server, tenant }) => {
    const { api, email } = tenant.staff;
    const otherApi = (await openSession(server, email)).api;
    const { socket } = await connectSocket(api);
    await Promise.all([
      once(socket, 'disconnect'),
      endAccess({ server, email, api, otherApi }),
    ]);
    expect(await getSessionOutcome(api)).toBe(expected);
    expect(await getSessionOutcome(otherApi)).toBe(otherExpected);
    await expect(connectSocket(api)).rejects.toThrow(expected);
  },
);

describe('password reset', () => {
  test('opens no session, and voids a sign-in begun with the old password', async ({
    server,
  }) => {
    const { email } = await createTestUser(server);
    const pendingSignIn = await startChallenge(server, 'signIn', email);
    expect(await resetPassword(server, email)).toBeUndefined();

    expect(
      await getOutcome(callAnonymously(server, 'verifyCode', pendingSignIn)),
    ).toBe('code_expired');
    expect(await getOutcome(startChallenge(server, 'signIn', email))).toBe(
      'invalid_credentials',
    );
    expect(
      await getOutcome(
        startChallenge(server, 'signIn', email, { password: NEW_PASSWORD }),
      ),
    ).toBe('ok');
  });

  test.for([
    ['requestPasswordReset', 'verifyCode'],
    ['signIn', 'resetPassword'],
  ])('refuses the code of %s at %s', async ([issuer, consumer], { server }) => {
    const { email } = await createTestUser(server);
    const response = await startChallenge(server, issuer, email);
    expect(
      await getOutcome(
        callAnonymously(server, consumer, {
          ...response,
          password: NEW_PASSWORD,
        }),
      ),
    ).toBe('incorrect_code');
  });

  test('keeps the code valid when the new password is refused', async ({
    server,
  }) => {
    const { email } = await createTestUser(server);
    const response = await startChallenge(
      server,
      'requestPasswordReset',
      email,
    );
    const setPassword = (password) =>
      getOutcome(
        callAnonymously(server, 'resetPassword', { ...response, password }),
      );
    expect(await setPassword('password')).toBe('validation_failed');
    expect(await setPassword(NEW_PASSWORD)).toBe('ok');
  });
});

test('issues one 256-bit storage key per user', async ({ server }) => {
  const { api, email } = await createTestUser(server);
  const { storageKey } = await api.callRoute(authRoutes.getSession);
  const otherUser = await createTestUser(server);
  expect(Buffer.from(storageKey, 'base64')).toHaveLength(32);
  expect(await openSession(server, email)).toMatchObject({ storageKey });
  expect(
    await otherUser.api.callRoute(authRoutes.getSession),
  ).not.toMatchObject({ storageKey });
});

test('lists devices by name, the current one first', async ({ server }) => {
  const { email } = await createTestUser(server);
  const { api } = await openSession(server, email, PHONE);
  await openSession(
    server,
    email,
    {},
    {
      'User-Agent':
        'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0',
    },
  );
  expect((await api.callRoute(authRoutes.listSessions)).items).toMatchObject([
    { deviceName: 'Pixel 9', isMobile: true, isCurrent: true },
    { deviceName: 'Firefox · Windows', isMobile: false, isCurrent: false },
    { deviceName: '', isCurrent: false },
  ]);
});

test('keeps the time at which the disclaimer was first accepted', async ({
  server,
}) => {
  const { api } = await createTestUser(server, {
    hasAcceptedDisclaimer: false,
  });
  const accepted = await api.callRoute(authRoutes.acceptDisclaimer);
  server.clock.advanceClock(MINUTE_MS);
  expect(accepted.disclaimerAcceptedAt).not.toBeNull();
  expect(await api.callRoute(authRoutes.acceptDisclaimer)).toEqual(accepted);
});

test("audits account events in each of the user's tenants", async ({
  server,
  tenant,
}) => {
  const { userId, email, api } = tenant.staff;
  const secondTenant = await api.callRoute(tenantRoutes.createTenant, {
    body: { name: 'Second', location: { name: 'Main', timezone: 'UTC' } },
  });
  await getOutcome(
    startChallenge(server, 'signIn', email, { password: 'wrong' }),
  );
  const response = await startChallenge(server, 'signIn', email);
  await getOutcome(
    callAnonymously(server, 'verifyCode', replaceWithWrongCode(response)),
  );
  await callAnonymously(server, 'verifyCode', response);
  await revokeOtherSession(api);
  await unlockSession(api, { password: 'wrong' });
  await api.callRoute(authRoutes.changePassword, PASSWORD_CHANGE);
  await api.callRoute(authRoutes.signOut);
  await resetPassword(server, email);

  for (const tenantId of [tenant.tenantId, secondTenant.id]) {
    const events = await server.ownerDb
      .selectFrom('auditEvents')
      .select('action')
      .where('tenantId', '=', tenantId)
      .where('userId', '=', userId)
      .where('action', 'not in', ['tenant_created', 'disclaimer_accepted'])
      .orderBy('at')
      .execute();
    expect(events.map(({ action }) => action)).toEqual([
      'sign_in_failed',
      'sign_in_failed',
      'signed_in',
      'device_revoked',
      'password_refused',
      'password_changed',
      'signed_out',
      'password_reset',
    ]);
  }
});
