import { randomUUID } from 'node:crypto';
import { invitationRoutes as routes } from '@sagitta/core/tenants/invitationRoutes.ts';
import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import { HOUR_MS } from '@sagitta/core/time/durations.ts';
import { consumeAttempt } from '@sagitta/server/infrastructure/http/rateLimits.ts';
import { hasPendingInvitation } from '@sagitta/server/tenants/ownInvitations.ts';
import { INVITATION_RATE_LIMIT } from '@sagitta/server/tenants/sendInvitation.ts';
import { vi } from 'vitest';
import {
  changeMembership,
  createTestInvitation,
  createTestTenant,
} from '../../../dev/fixtures/tenants.ts';
import { createTestUser, renewSession } from '../../../dev/fixtures/users.ts';
import { expect, test } from '../../support/apiTest.ts';
import { connectSocket } from '../../support/sockets.ts';

const listItems = async ({ api }, route) => (await api.callRoute(route)).items;
const acceptInvitation = ({ api }, tenant) =>
  api.callRoute(routes.acceptInvitation, { params: tenant });
const isPending = ({ services, clock }, email) =>
  hasPendingInvitation({ db: services.database.db, now: clock.now() }, email);

test('grants access only once the invitee accepts', async ({
  server,
  tenant,
}) => {
  const invitee = await createTestUser(server);
  const { events } = await connectSocket(invitee.api);
  await createTestInvitation(tenant, {
    email: ` ${invitee.email.toUpperCase()} `,
  });
  expect(server.mailer.messages[0]).toEqual({
    to: invitee.email,
    subject: 'Join Meridian Teleradiology on Sagitta',
    text: expect.stringContaining(
      `${server.url}/app/#signIn=${encodeURIComponent(invitee.email)}\n`,
    ),
  });
  await expect.poll(() => events).toEqual([['account:updated', {}]]);
  expect(await listItems(invitee, tenantRoutes.listOwnMemberships)).toEqual([]);
  expect(await listItems(invitee, routes.listOwnInvitations)).toMatchObject([
    { tenantName: 'Meridian Teleradiology', inviterName: 'Helen Marsh' },
  ]);

  const results = await Promise.all(
    [1, 2].map(() => acceptInvitation(invitee, tenant)),
  );
  expect(results[0]).toMatchObject({
    role: 'radiologist',
    locationIds: [tenant.location.id],
    canSignReports: true,
  });
  expect(await listItems(invitee, tenantRoutes.listOwnMemberships)).toEqual([
    results[1],
  ]);
  expect(await listItems(tenant.admin, routes.listInvitations)).toEqual([]);
});

test('writes the e-mail in the requested language, also when resent', async ({
  server,
  tenant,
}) => {
  const params = await createTestInvitation(tenant, { language: 'pl' });
  await tenant.admin.api.callRoute(routes.resendInvitation, { params });
  const message = {
    to: params.email,
    text: expect.stringContaining('zaprasza'),
  };
  expect(server.mailer.messages.slice(0, 2)).toMatchObject([message, message]);
});

test('expires after 7 days, and a resend renews it', async ({
  server,
  tenant,
}) => {
  const invitee = await createTestUser(server);
  const params = await createTestInvitation(tenant, { email: invitee.email });
  server.clock.advanceClock(167 * HOUR_MS);
  expect(await isPending(server, invitee.email)).toBe(true);
  server.clock.advanceClock(HOUR_MS);
  await renewSession(server, invitee);
  await renewSession(server, tenant.admin);
  expect(await isPending(server, invitee.email)).toBe(false);
  expect(await listItems(invitee, routes.listOwnInvitations)).toEqual([]);
  expect(await listItems(tenant.admin, routes.listInvitations)).toMatchObject([
    { isExpired: true },
  ]);
  await expect(acceptInvitation(invitee, tenant)).rejects.toMatchObject({
    code: 'invitation_expired',
  });

  await tenant.admin.api.callRoute(routes.resendInvitation, { params });
  expect(await acceptInvitation(invitee, tenant)).toMatchObject({
    tenantId: tenant.tenantId,
  });
});

test.for(['revokeInvitation', 'declineInvitation'])(
  'cannot be accepted after %s',
  async (name, { server, tenant }) => {
    const invitee = await createTestUser(server);
    const { id } = await createTestInvitation(tenant, { email: invitee.email });
    const { api } = name === 'revokeInvitation' ? tenant.admin : invitee;
    await api.callRoute(routes[name], {
      params: { id, tenantId: tenant.tenantId },
    });
    expect(await isPending(server, invitee.email)).toBe(false);
    await expect(acceptInvitation(invitee, tenant)).rejects.toMatchObject({
      status: 404,
    });
  },
);

test('replaces an invitation with the same id or address', async ({
  server,
  tenant,
}) => {
  const id = randomUUID();
  await createTestInvitation(tenant, { id, email: 'mistyped@sagitta.test' });
  const { email } = await createTestInvitation(tenant, { id });
  await createTestInvitation(tenant, { email, role: 'staff' });
  expect(await listItems(tenant.admin, routes.listInvitations)).toMatchObject([
    { email, role: 'staff', canSignReports: false },
  ]);
  expect(await isPending(server, 'mistyped@sagitta.test')).toBe(false);
});

test('keeps the invitation and reports it when the e-mail fails', async ({
  server,
  tenant,
}) => {
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(
    new Error('SMTP is down'),
  );
  vi.spyOn(server.services.logger, 'error').mockImplementationOnce(
    () => undefined,
  );
  await expect(createTestInvitation(tenant)).rejects.toMatchObject({
    code: 'invitation_mail_failed',
  });
  expect(await listItems(tenant.admin, routes.listInvitations)).toHaveLength(1);
});

test('refuses members, foreign locations and a signing right that contradicts the role', async ({
  server,
  tenant,
}) => {
  const { location: foreignLocation } = await createTestTenant(server);
  await changeMembership(tenant.admin, tenant.otherStaff, { active: false });
  for (const [request, fields] of [
    [{ email: tenant.staff.email }, { email: 'already_member' }],
    [{ email: tenant.otherStaff.email }, { email: 'deactivated_member' }],
    [
      { locationIds: [tenant.location.id, foreignLocation.id] },
      { locationIds: 'invalid' },
    ],
    [{ role: 'staff', locationIds: [] }, { locationIds: 'too_few:1' }],
    [
      { role: 'staff', canSignReports: true },
      { canSignReports: 'fixed_by_role' },
    ],
    [{ canSignReports: false }, { canSignReports: 'fixed_by_role' }],
  ]) {
    await expect(createTestInvitation(tenant, request)).rejects.toMatchObject({
      fields,
    });
  }
  expect(await listItems(tenant.admin, routes.listInvitations)).toEqual([]);
});

test('sends at most 500 invitations an hour', async ({ server, tenant }) => {
  await consumeAttempt(
    server.services.database,
    Array(499).fill([INVITATION_RATE_LIMIT, tenant.admin.userId]),
  );
  const params = await createTestInvitation(tenant);
  await expect(createTestInvitation(tenant)).rejects.toMatchObject({
    status: 429,
  });
  await expect(
    tenant.admin.api.callRoute(routes.resendInvitation, { params }),
  ).rejects.toMatchObject({ status: 429 });
});
