import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import { sql } from 'kysely';
import { ApiClient } from '../../../dev/ApiClient.ts';
import { findMailedCode } from '../../../dev/fixtures/findMailedCode.ts';
import { createTestUser } from '../../../dev/fixtures/users.ts';
import { expect, test } from '../../support/apiTest.ts';
import {
  callAnonymously,
  countOutcomes,
  createEmail,
  getOutcome,
  replaceWithWrongCode,
  startChallenge,
} from './challenges.ts';

async function startSignIn(server, fields) {
  const { email } = await createTestUser(server);
  return { email, ...(await startChallenge(server, 'signIn', email, fields)) };
}

const verifyCode = (server, response) =>
  callAnonymously(server, 'verifyCode', response);

test('exchanges the password and a pasted code for a session', async ({
  server,
}) => {
  const { email, challengeId, code } = await startSignIn(server);
  const { token, unlockSecret } = await verifyCode(server, {
    challengeId,
    code: ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
  });
  const api = new ApiClient(server.url, token);
  expect(await api.callRoute(authRoutes.getProfile)).toMatchObject({ email });
  expect(unlockSecret).toBeNull();
});

test.for([
  ['en', 'is your Sagitta sign-in code'],
  ['pl', 'to Twój kod logowania do aplikacji Sagitta'],
])('writes the e-mail in %s', async ([language, subject], { server }) => {
  const { code } = await startSignIn(server, { language });
  expect(server.mailer.messages[0]).toMatchObject({
    subject: `${code} ${subject}`,
    text: expect.stringContaining(code),
  });
});

test('stores neither the challenge id nor the code', async ({ server }) => {
  const { email, challengeId, code } = await startSignIn(server);
  const { rows } =
    await sql`SELECT * FROM challenges WHERE email = ${email}`.execute(
      server.ownerDb,
    );
  const values = Object.values(rows[0]).map(String);
  expect(values).not.toContain(code);
  expect(values).not.toContain(challengeId);
});

test('answers a wrong password and an unknown address alike', async ({
  server,
}) => {
  const responses = [];
  for (const email of [(await createTestUser(server)).email, createEmail()]) {
    const response = await new ApiClient(server.url).fetchRoute(
      authRoutes.signIn,
      { body: { email, password: 'not the password' } },
    );
    responses.push([response.status, await response.text()]);
  }
  expect(responses[0][0]).toBe(401);
  expect(responses[1]).toEqual(responses[0]);
});

test('accepts a code once among parallel requests', async ({ server }) => {
  const response = await startSignIn(server);
  const counts = await countOutcomes(5, () => verifyCode(server, response));
  expect(counts.ok).toBe(1);
  expect(await getOutcome(verifyCode(server, response))).toBe('code_expired');
});

test('checks 5 attempts at most, also in parallel', async ({ server }) => {
  const response = await startSignIn(server);
  expect(
    await countOutcomes(12, () =>
      verifyCode(server, replaceWithWrongCode(response)),
    ),
  ).toEqual({ incorrect_code: 5, code_expired: 7 });
  expect(await getOutcome(verifyCode(server, response))).toBe('code_expired');
});

test('accepts the right code as the fifth attempt', async ({ server }) => {
  const response = await startSignIn(server);
  await countOutcomes(4, () =>
    verifyCode(server, replaceWithWrongCode(response)),
  );
  expect(await getOutcome(verifyCode(server, response))).toBe('ok');
});

test.for([
  [9, 'ok'],
  [10, 'code_expired'],
])(
  'answers a code after %i minutes with %s',
  async ([minutes, expected], { server }) => {
    const response = await startSignIn(server);
    server.clock.advanceClock(minutes * MINUTE_MS);
    expect(await getOutcome(verifyCode(server, response))).toBe(expected);
  },
);

test('replaces an expired code on resend', async ({ server }) => {
  const first = await startSignIn(server);
  server.clock.advanceClock(11 * MINUTE_MS);
  await callAnonymously(server, 'resendCode', first);
  const code = findMailedCode(server.mailer, first.email);
  expect(await getOutcome(verifyCode(server, first))).toBe('incorrect_code');
  expect(await getOutcome(verifyCode(server, { ...first, code }))).toBe('ok');
});

test('refuses a resend after an hour', async ({ server }) => {
  const response = await startSignIn(server);
  server.clock.advanceClock(60 * MINUTE_MS);
  expect(
    await getOutcome(callAnonymously(server, 'resendCode', response)),
  ).toBe('challenge_expired');
});
