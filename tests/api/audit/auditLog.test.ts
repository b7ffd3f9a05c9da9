import { auditRoutes } from '@sagitta/core/audit/routes.ts';
import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { invitationRoutes } from '@sagitta/core/tenants/invitationRoutes.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import {
  changeMembership,
  createTestInvitation,
} from '../../../dev/fixtures/tenants.ts';
import { createTestUser } from '../../../dev/fixtures/users.ts';
import { expect, test } from '../../support/apiTest.ts';
import { fetchAllPages } from '../../support/fetchAllPages.ts';
import { searchEvents } from './searchEvents.ts';

test('names the user, the patient and the study', async ({ tenant }) => {
  const { patient } = await createTestCase(tenant, { accessionNumber: 'A-17' });
  expect(await searchEvents(tenant, { action: 'case_created' })).toMatchObject([
    {
      userName: 'Helen Marsh',
      userEmail: tenant.admin.email,
      patient,
      entityName: 'CT Chest · A-17',
    },
  ]);
});

test('records a permission change with its values before and after', async ({
  tenant,
}) => {
  const changes = {
    role: 'radiologist',
    locationIds: [tenant.otherLocation.id],
  };
  await changeMembership(tenant.admin, tenant.staff, changes);
  await changeMembership(tenant.admin, tenant.staff, changes);
  expect(
    await searchEvents(tenant, { action: 'access_changed' }),
  ).toMatchObject([
    {
      userName: 'Helen Marsh',
      entityName: 'Tom Ellery',
      changes: [
        { field: 'role', before: 'staff', after: 'radiologist' },
        {
          field: 'locations',
          before: ['Northgate Imaging'],
          after: ['Vistula Diagnostics'],
        },
        { field: 'canSignReports', before: false, after: true },
      ],
    },
  ]);
});

test('names a deactivated member, and a non-member by address only', async ({
  server,
  tenant,
}) => {
  await changeMembership(tenant.admin, tenant.staff, { active: false });
  const { api, email } = await createTestUser(server);
  await createTestInvitation(tenant, { email });
  await api.callRoute(invitationRoutes.declineInvitation, { params: tenant });
  expect(await searchEvents(tenant, { limit: 3 })).toMatchObject([
    { action: 'invitation_declined', userName: email },
    { action: 'invitation_sent', entityName: email },
    { action: 'member_deactivated', entityName: 'Tom Ellery' },
  ]);
});

test('lists the disclaimer acceptances that preceded the memberships', async ({
  server,
  tenant,
}) => {
  const invitee = await createTestUser(server, {
    hasAcceptedDisclaimer: false,
  });
  const { disclaimerAcceptedAt } = await invitee.api.callRoute(
    authRoutes.acceptDisclaimer,
  );
  await createTestInvitation(tenant, { email: invitee.email });
  await invitee.api.callRoute(invitationRoutes.acceptInvitation, {
    params: tenant,
  });
  expect(
    await searchEvents(tenant, { action: 'disclaimer_accepted' }),
  ).toMatchObject([
    { userEmail: invitee.email, at: disclaimerAcceptedAt },
    { userEmail: tenant.admin.email },
  ]);
});

test('pages through each combination of filters without gaps or duplicates', async ({
  server,
  tenant,
}) => {
  const { tenantId, admin, staff, radiologist } = tenant;
  const patients = [
    await createTestPatient(tenant),
    await createTestPatient(tenant),
  ];
  const formatTime = (index) =>
    new Date(Date.UTC(2020, 0, 1) + index).toISOString();
  await server.ownerDb
    .insertInto('auditEvents')
    .values(
      Array.from({ length: 40 }, (_, index) => ({
        tenantId,
        userId: (index & 1 ? staff : radiologist).userId,
        patientId: patients[index & 2 ? 0 : 1].id,
        action: index & 4 ? 'patient_opened' : 'study_opened',
        at: formatTime(Math.floor(index / 10)),
      })),
    )
    .execute();
  const rows = await server.ownerDb
    .selectFrom('auditEvents')
    .selectAll()
    .where('tenantId', '=', tenantId)
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .execute();
  const filterEntries = Object.entries({
    userId: staff.userId,
    patientId: patients[0].id,
    action: 'study_opened',
    since: formatTime(1),
    until: formatTime(3),
  });
  const matchesEntry = (row, [name, value]) =>
    ({ since: row.at >= value, until: row.at < value })[name] ??
    row[name] === value;

  for (let mask = 0; mask < 2 ** filterEntries.length; mask++) {
    const entries = filterEntries.filter((_, index) => mask & (1 << index));
    const events = await fetchAllPages((cursor) =>
      admin.api.callRoute(auditRoutes.searchAuditEvents, {
        body: { ...Object.fromEntries(entries), limit: 15, cursor },
      }),
    );
    const ids = events.map(({ id }) => id);
    const expectedRows = rows.filter((row) =>
      entries.every((entry) => matchesEntry(row, entry)),
    );
    expect(ids).not.toEqual([]);
    expect(ids).toEqual(expectedRows.map(({ id }) => id));
  }
});
