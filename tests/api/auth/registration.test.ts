import { invitationRoutes } from '@sagitta/core/tenants/invitationRoutes.ts';
import { onTestFinished, vi } from 'vitest';
import { findMailedCode } from '../../../dev/fixtures/findMailedCode.ts';
import { createTestInvitation } from '../../../dev/fixtures/tenants.ts';
import { createTestUser, TEST_PASSWORD } from '../../../dev/fixtures/users.ts';
import { expect, test } from '../../support/apiTest.ts';
import {
  callAnonymously,
  createEmail,
  getOutcome,
  NEW_PASSWORD,
  replaceWithWrongCode,
  startChallenge,
} from './challenges.ts';

function setAllowlist({ services: { config } }, entries) {
  config.SIGNUP_ALLOWLIST = entries;
  onTestFinished(() => void (config.SIGNUP_ALLOWLIST = ['*']));
}

test('creates the account on verification, whatever the case and spacing of the address', async ({
  server,
}) => {
  const response = await startChallenge(
    server,
    'register',
    ' Nora@Clinic.TEST ',
  );
  await expect(
    startChallenge(server, 'signIn', 'nora@clinic.test'),
  ).rejects.toMatchObject({ code: 'invalid_credentials' });

  const session = await callAnonymously(server, 'verifyCode', response);
  expect(session.profile).toMatchObject({
    email: 'nora@clinic.test',
    displayName: 'Nora Quinn',
    disclaimerAcceptedAt: null,
  });
  expect(
    (await startChallenge(server, 'signIn', 'NORA@clinic.test ')).code,
  ).toMatch(/^\d{6}$/);
  const { passwordHash } = await server.ownerDb
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', session.profile.userId)
    .executeTakeFirst();
  expect(passwordHash).toMatch(/^\$argon2id\$/);
});

test("gives nothing to someone who registers another person's address", async ({
  server,
}) => {
  const email = createEmail();
  const otherFields = { password: NEW_PASSWORD };
  const earlier = await startChallenge(server, 'register', email, otherFields);
  const owner = await startChallenge(server, 'register', email);
  await startChallenge(server, 'register', email, otherFields);
  await callAnonymously(server, 'verifyCode', owner);

  expect(await getOutcome(callAnonymously(server, 'verifyCode', earlier))).toBe(
    'challenge_expired',
  );
  expect(
    await getOutcome(startChallenge(server, 'signIn', email, otherFields)),
  ).toBe('invalid_credentials');
  expect(await getOutcome(startChallenge(server, 'signIn', email))).toBe('ok');
});

test.for([
  ['seven77', 'too_short:8'],
  ['Password123', 'common_password'],
  ['87654321', 'common_password'],
  ['abcdefgh', 'common_password'],
  ['        ', 'common_password'],
])('refuses the password "%s" as %s', async ([password, code], { server }) => {
  await expect(
    startChallenge(server, 'register', createEmail(), { password }),
  ).rejects.toMatchObject({ fields: { password: code } });
});

test.for([
  ['chief@provider.test', true],
  ['other@provider.test', false],
  ['anyone@clinic.test', true],
  ['anyone@hospital.test', true],
  ['anyone@notclinic.test', false],
  ['anyone@sub.clinic.test', false],
  ['clinic.test@elsewhere.test', false],
])('applies SIGNUP_ALLOWLIST to %s', async ([email, isAllowed], { server }) => {
  setAllowlist(server, [
    'chief@provider.test',
    'clinic.test',
    '@hospital.test',
  ]);
  const { code } = await startChallenge(server, 'register', email);
  expect(code !== undefined).toBe(isAllowed);
});

test('lets an address register once it is invited', async ({
  server,
  tenant,
}) => {
  setAllowlist(server, []);
  const email = createEmail();
  await startChallenge(server, 'register', email);
  expect(server.mailer.messages[0].subject).toContain('need an invitation');

  await tenant.admin.api.callRoute(invitationRoutes.createInvitation, {
    body: { email, role: 'staff', locationIds: [tenant.location.id] },
  });
  const response = await startChallenge(server, 'register', email);
  expect(
    await getOutcome(callAnonymously(server, 'verifyCode', response)),
  ).toBe('ok');
});

test('resends a code only while the address is invited', async ({
  server,
  tenant,
}) => {
  setAllowlist(server, []);
  const email = createEmail();
  const { challengeId } = await startChallenge(server, 'register', email);
  const resendCode = async () => {
    await callAnonymously(server, 'resendCode', { challengeId });
    return findMailedCode(server.mailer, email);
  };

  const params = await createTestInvitation(tenant, { email });
  expect(await resendCode()).toMatch(/^\d{6}$/);
  await tenant.admin.api.callRoute(invitationRoutes.revokeInvitation, {
    params,
  });
  expect(await resendCode()).toBeUndefined();

  await createTestInvitation(tenant, { email });
  const { profile } = await callAnonymously(server, 'verifyCode', {
    challengeId,
    code: await resendCode(),
  });
  expect(profile).toMatchObject({ email, displayName: 'Nora Quinn' });
});

test.for(['register', 'requestPasswordReset'])(
  '%s and its challenge answer alike with and without an account',
  async (operationId, { server }) => {
    for (const email of [(await createTestUser(server)).email, createEmail()]) {
      const response = await startChallenge(server, operationId, email);
      const outcomes = [];
      for (let index = 0; index < 6; index++) {
        outcomes.push(
          await getOutcome(
            callAnonymously(
              server,
              operationId === 'register' ? 'verifyCode' : 'resetPassword',
              { ...replaceWithWrongCode(response), password: NEW_PASSWORD },
            ),
          ),
        );
      }
      outcomes.push(
        await getOutcome(callAnonymously(server, 'resendCode', response)),
      );
      vi.spyOn(server.services.logger, 'error').mockImplementationOnce(
        () => {},
      );
      vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error());
      outcomes.push(
        await getOutcome(startChallenge(server, operationId, email)),
      );

      expect(outcomes).toEqual([
        ...Array(5).fill('incorrect_code'),
        'code_expired',
        'ok',
        'code_not_sent',
      ]);
      expect(
        server.mailer.messages.filter(({ to }) => to === email),
      ).toHaveLength(2);
    }
  },
);

test('mails no code for an address that has an account', async ({ server }) => {
  const { email } = await createTestUser(server);
  await startChallenge(server, 'register', email, { password: NEW_PASSWORD });
  const { subject, text } = server.mailer.messages[0];
  expect(subject).toBe('You already have a Sagitta account');
  expect(text).not.toMatch(/\d{6}/);
  expect(
    await getOutcome(
      callAnonymously(server, 'signIn', { email, password: TEST_PASSWORD }),
    ),
  ).toBe('ok');
});
