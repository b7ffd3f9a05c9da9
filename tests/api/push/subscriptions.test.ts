import { allocationRoutes } from '@sagitta/core/allocation/routes.ts';
import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { pushRoutes } from '@sagitta/core/push/routes.ts';
import { pushDestinationSchema } from '@sagitta/core/push/schemas.ts';
import { HOUR_MS } from '@sagitta/core/time/durations.ts';
import { vi } from 'vitest';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { subscribeTestDevice } from '../../../dev/fixtures/push.ts';
import { renewSession, TEST_PASSWORD } from '../../../dev/fixtures/users.ts';
import { waitForJobs } from '../../../dev/fixtures/waitForJobs.ts';
import { expect, test } from '../../support/apiTest.ts';
import { NEW_PASSWORD } from '../auth/challenges.ts';

const KEYS = { p256dh: 'B'.repeat(87), auth: 'A'.repeat(22) };

/** Creates a case, and returns the messages that it caused for the device `token`. */
async function collectPushes({ server, tenant }, token, priority = 'stat') {
  server.pushSender.settings.platforms = ['android'];
  const { id } = await createTestCase(tenant, { priority });
  await waitForJobs(server, 5000);
  return server.pushSender.pushes
    .filter(
      ({ destination, message }) =>
        destination.token === token && message.target.caseId === id,
    )
    .map(({ message }) => message);
}

async function revokeOtherDevices({ api }) {
  const { items } = await api.callRoute(authRoutes.listSessions);
  for (const params of items.filter((session) => !session.isCurrent)) {
    await api.callRoute(authRoutes.revokeSession, { params });
  }
}

async function expireSessions(server, { admin, radiologist }) {
  server.clock.advanceClock(25 * HOUR_MS);
  await renewSession(server, admin);
  await renewSession(server, radiologist);
}

test("pushes fixed texts and ids in the device's language", async ({
  server,
  tenant,
}) => {
  const token = await subscribeTestDevice(tenant.radiologist.api);
  await subscribeTestDevice(tenant.radiologist.api, { token, language: 'pl' });
  const id = expect.stringMatching(/^[\da-f-]{36}$/);
  expect(await collectPushes({ server, tenant }, token)).toEqual([
    {
      title: 'Badanie CITO: obrazy w drodze',
      body: 'Otwórz aplikację Sagitta, aby zobaczyć badanie CITO.',
      isAlarm: true,
      target: {
        tenantId: tenant.tenantId,
        caseId: id,
        studyReviewId: null,
        notificationId: id,
        kind: 'urgent',
      },
      path: expect.stringMatching(/^\/app\/([?&]\w+Id=[\da-f-]{36}){3}$/),
    },
  ]);
  expect(
    await collectPushes({ server, tenant }, token, 'urgent'),
  ).toMatchObject([
    { title: 'Pilne badanie: obrazy w drodze', isAlarm: false },
  ]);
});

test.for([
  [
    'a lock',
    1,
    (_server, { radiologist }) =>
      radiologist.api.callRoute(authRoutes.lockSession),
  ],
  ['expiry and a sign-in elsewhere', 1, expireSessions],
  [
    'a sign-out',
    0,
    (_server, { radiologist }) => radiologist.api.callRoute(authRoutes.signOut),
  ],
  [
    'revoking the expired device',
    0,
    async (server, tenant) => {
      await expireSessions(server, tenant);
      await revokeOtherDevices(tenant.radiologist);
    },
  ],
  [
    'a password change elsewhere',
    0,
    async (server, { radiologist }) => {
      await renewSession(server, radiologist);
      await radiologist.api.callRoute(authRoutes.changePassword, {
        body: { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD },
      });
    },
  ],
  [
    'going off duty',
    0,
    (_server, { radiologist: { api, userId } }) =>
      api.callRoute(allocationRoutes.setAvailability, {
        params: { id: userId },
        body: { isAvailable: false, offDutyAt: null },
      }),
  ],
  [
    "another user's sign-in on the device",
    0,
    (_server, { otherStaff }, token) =>
      subscribeTestDevice(otherStaff.api, { token }),
  ],
])(
  'after %s, the device gets %i pushes',
  async ([, expectedCount, applyChange], { server, tenant }) => {
    const token = await subscribeTestDevice(tenant.radiologist.api);
    await applyChange(server, tenant, token);
    expect(await collectPushes({ server, tenant }, token)).toHaveLength(
      expectedCount,
    );
  },
);

test('retries a failed push, and removes an unregistered device', async ({
  server,
  tenant,
}) => {
  const token = await subscribeTestDevice(tenant.radiologist.api);
  const sendPush = vi.spyOn(server.pushSender, 'sendPush');
  vi.spyOn(server.services.logger, 'error').mockReturnValueOnce();
  sendPush.mockRejectedValueOnce(new Error('unavailable'));
  expect(await collectPushes({ server, tenant }, token)).toHaveLength(1);

  sendPush.mockResolvedValueOnce('unregistered');
  await collectPushes({ server, tenant }, token);
  expect(await collectPushes({ server, tenant }, token)).toEqual([]);
});

test('refuses an endpoint that is not a push service', async ({
  server,
  tenant,
}) => {
  const destination = {
    platform: 'web',
    endpoint: `${server.url}/health`,
    keys: KEYS,
  };
  await expect(
    tenant.staff.api.callRoute(pushRoutes.savePushSubscription, {
      body: { destination, language: 'en' },
    }),
  ).rejects.toMatchObject({
    fields: { 'destination.endpoint': expect.any(String) },
  });
});

// These strings only go through the schema.
test.for([
  ['https://fcm.googleapis.com/fcm/send/a:b', true],
  ['https://updates.push.services.mozilla.com/wpush/v2/a', true],
  ['https://wns2-par02p.notify.windows.com/w/?token=a%2b', true],
  ['https://web.push.apple.com/a', true],
  ['http://fcm.googleapis.com/a', false],
  ['https://fcm.googleapis.com.invalid/a', false],
  ['https://fcm.googleapis.com@host.invalid/a', false],
  ['https://host.invalid/.push.apple.com/a', false],
])('validates the endpoint %s as %s', ([endpoint, expected]) => {
  const destination = { platform: 'web', endpoint, keys: KEYS };
  expect(pushDestinationSchema.safeParse(destination).success).toBe(expected);
});
