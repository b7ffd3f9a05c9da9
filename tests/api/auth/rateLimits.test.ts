import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { DAY_MS } from '@sagitta/core/time/durations.ts';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createTestUser, TEST_PASSWORD } from '../../../dev/fixtures/users.ts';
import { startTestServer } from '../../../dev/startTestServer.ts';
import {
  callAnonymously,
  countOutcomes,
  createEmail,
  getOutcome,
  NEW_PASSWORD,
  replaceWithWrongCode,
  startChallenge,
} from './challenges.ts';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer({ settings: { TRUSTED_PROXIES: 'loopback' } });
});
beforeEach(async () => {
  user = await createTestUser(server);
  await server.ownerDb.deleteFrom('rateLimits').execute();
});
afterAll(() => server.closeServer());

function signInFrom(clientAddress, email, password = 'not the password') {
  return callAnonymously(
    server,
    'signIn',
    { email, password },
    { 'X-Forwarded-For': clientAddress },
  );
}

function requestResetFrom(clientAddress) {
  return startChallenge(
    server,
    'requestPasswordReset',
    user.email,
    {},
    { 'X-Forwarded-For': clientAddress },
  );
}

function confirmResetFrom(clientAddress, response) {
  return callAnonymously(
    server,
    'resetPassword',
    { ...response, password: NEW_PASSWORD },
    { 'X-Forwarded-For': clientAddress },
  );
}

/** Uses all five attempts of a new challenge, and counts each outcome. */
async function submitWrongCodesFrom(clientAddress) {
  const response = replaceWithWrongCode(await requestResetFrom(clientAddress));
  return countOutcomes(5, () => confirmResetFrom(clientAddress, response));
}

test('checks 10 wrong passwords from one network, whether or not the account exists', async () => {
  for (const email of [user.email, createEmail()]) {
    expect(
      await countOutcomes(12, (index) =>
        signInFrom(`2001:db8::${index}`, email),
      ),
    ).toEqual({ invalid_credentials: 10, rate_limited: 2 });
  }
  const signInAsOwner = (address) =>
    getOutcome(signInFrom(address, user.email, TEST_PASSWORD));
  await server.restartServer();
  expect(await signInAsOwner('2001:db8::99')).toBe('rate_limited');
  expect(await signInAsOwner('2001:db8:0:1::1')).toBe('ok');

  await server.ownerDb.updateTable('rateLimits').set({ expire: 0 }).execute();
  expect(await signInAsOwner('2001:db8::99')).toBe('ok');
});

test('limits an account across networks, without blocking its signatures or its reset', async () => {
  const { email, api } = user;
  expect(
    await countOutcomes(32, (index) => signInFrom(`192.0.2.${index}`, email)),
  ).toEqual({ invalid_credentials: 30, rate_limited: 2 });
  await api.callRoute(authRoutes.reauthenticate, {
    body: { password: TEST_PASSWORD },
  });

  const response = await startChallenge(server, 'requestPasswordReset', email);
  await callAnonymously(server, 'resetPassword', {
    ...response,
    password: NEW_PASSWORD,
  });
  expect(await getOutcome(signInFrom('192.0.2.1', email, NEW_PASSWORD))).toBe(
    'ok',
  );
});

test('counts only failures against a network, up to 500', async () => {
  await getOutcome(signInFrom('192.0.2.1', createEmail()));
  await server.ownerDb
    .updateTable('rateLimits')
    .set({ points: 499 })
    .where('key', 'like', 'sign_ins_per_network:%')
    .execute();
  const signInAsOwner = (address) =>
    getOutcome(signInFrom(address, user.email, TEST_PASSWORD));
  expect(await signInAsOwner('192.0.2.1')).toBe('ok');
  expect(await signInAsOwner('192.0.2.1')).toBe('ok');

  await getOutcome(signInFrom('::ffff:192.0.2.1', createEmail()));
  expect(await signInAsOwner('192.0.2.1')).toBe('rate_limited');
  expect(await signInAsOwner('192.0.2.2')).toBe('ok');
});

test('shares 10 wrong passwords between signing, unlocking and changing the password', async () => {
  const routes = [
    authRoutes.reauthenticate,
    authRoutes.unlockSession,
    authRoutes.changePassword,
  ];
  const body = {
    password: 'wrong',
    currentPassword: 'wrong',
    newPassword: NEW_PASSWORD,
  };
  expect(
    await countOutcomes(15, (index) =>
      user.api.callRoute(routes[index % 3], { body }),
    ),
  ).toEqual({ incorrect_password: 10, rate_limited: 5 });
});

test("limits e-mails that anyone can request, without blocking the owner's sign-in", async () => {
  const counts = [];
  for (const address of ['192.0.2.1', '192.0.2.2', '192.0.2.3']) {
    counts.push(await countOutcomes(12, () => requestResetFrom(address)));
  }
  expect(counts).toEqual([
    { ok: 10, rate_limited: 2 },
    { ok: 10, rate_limited: 2 },
    { ok: 5, rate_limited: 7 },
  ]);
  expect(await getOutcome(startChallenge(server, 'signIn', user.email))).toBe(
    'ok',
  );
});

test("checks 10 wrong codes from one network, without blocking the owner's reset", async () => {
  const counts = [];
  for (let index = 0; index < 6; index++) {
    counts.push(await submitWrongCodesFrom('192.0.2.1'));
  }
  expect(counts).toEqual([
    ...Array(2).fill({ incorrect_code: 5 }),
    ...Array(4).fill({ rate_limited: 5 }),
  ]);
  const response = await requestResetFrom('192.0.2.2');
  expect(await getOutcome(confirmResetFrom('192.0.2.2', response))).toBe('ok');
});

test('checks 25 wrong codes across challenges and networks', async () => {
  const counts = [];
  for (let index = 0; index < 6; index++) {
    counts.push(await submitWrongCodesFrom(`192.0.2.${index}`));
  }
  expect(counts).toEqual([
    ...Array(5).fill({ incorrect_code: 5 }),
    { rate_limited: 5 },
  ]);
});

function findUnblockUrl() {
  const { text } = server.mailer.messages.find(({ to }) => to === user.email);
  return text.match(/\S+\/auth\/unblock\/\S+/)?.[0];
}

function openLinkFrom(clientAddress, url, method) {
  return fetch(url, { method, headers: { 'X-Forwarded-For': clientAddress } });
}

test('lets the owner past every limit that other networks exhausted, through an e-mailed link', async () => {
  const ownerAddress = '198.51.100.1';
  await requestResetFrom(ownerAddress);
  expect(findUnblockUrl()).toBeUndefined();
  for (const address of ['192.0.2.1', '192.0.2.2', '192.0.2.3']) {
    await submitWrongCodesFrom(address);
    await submitWrongCodesFrom(address);
    await countOutcomes(8, () => requestResetFrom(address));
    await countOutcomes(10, () => signInFrom(address, user.email));
  }
  const url = findUnblockUrl();
  expect((await openLinkFrom(ownerAddress, url, 'GET')).status).toBe(200);
  expect(await getOutcome(requestResetFrom(ownerAddress))).toBe('rate_limited');

  expect((await openLinkFrom(ownerAddress, url, 'POST')).status).toBe(200);
  expect(await getOutcome(requestResetFrom('192.0.2.4'))).toBe('rate_limited');
  await signInFrom(ownerAddress, user.email, TEST_PASSWORD);
  await confirmResetFrom(ownerAddress, await requestResetFrom(ownerAddress));

  // The network's own limit remains.
  await submitWrongCodesFrom(ownerAddress);
  await submitWrongCodesFrom(ownerAddress);
  expect(await submitWrongCodesFrom(ownerAddress)).toEqual({ rate_limited: 5 });

  server.clock.advanceClock(DAY_MS);
  expect((await openLinkFrom(ownerAddress, url, 'POST')).status).toBe(404);
  expect(await getOutcome(requestResetFrom(ownerAddress))).toBe('rate_limited');
});
