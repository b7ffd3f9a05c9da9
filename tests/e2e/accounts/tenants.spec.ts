import { randomUUID } from 'node:crypto';
import { invitationRoutes } from '@sagitta/core/tenants/invitationRoutes.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import {
  createTestInvitation,
  createTestTenant,
} from '../../../dev/fixtures/tenants.ts';
import { createTestUser } from '../../../dev/fixtures/users.ts';
import {
  expect,
  openApp,
  openSection,
  test,
} from '../../support/browserTest.ts';
import { pickOption } from '../../support/pickOption.ts';
import {
  getButton,
  getField,
  registerThroughUi,
  signInThroughUi,
} from '../../support/signIn.ts';

test('makes a new user the admin of a new tenant, with zero counts', async ({
  page,
  server,
  mailbox,
}) => {
  await page.goto(server.url);
  await registerThroughUi(
    page,
    mailbox,
    `${randomUUID()}@sagitta.test`,
    'Ewa Nowak',
  );
  await page.getByRole('button', { name: 'Create an organisation' }).click();
  await getButton(page, 'Continue').click();
  await expect(page.getByText('This field is required.')).toBeVisible();
  await getField(page, 'Organisation name').fill('Baltic Radiology');
  await expect(page.getByText('This field is required.')).toBeHidden();
  await page.keyboard.press('Enter');
  await getField(page, 'Location name').fill('Gdańsk Centre');
  await getButton(page, 'Previous step').click();
  await expect(getField(page, 'Organisation name')).toHaveValue(
    'Baltic Radiology',
  );
  await getButton(page, 'Continue').click();
  await getField(page, 'Location name').press('Enter');
  await pickOption(page, 'Country: United Kingdom', 'Poland', 'pol');
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Time zone: Warsaw')).toBeVisible();
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Yes, I’m a radiologist' }).click();
  await getButton(page, 'Create organisation').click();

  for (const tile of ['Urgent waiting', 'Unassigned', 'In progress']) {
    await expect(getButton(page, `${tile}: 0`)).toBeVisible();
  }
  await page
    .getByRole('button', { name: 'Add your location’s address' })
    .click();
  await getField(page, 'Address').fill('Długa 1');
  await getButton(page, 'Save').click();
  await expect(page.getByText('1 of 5 done')).toBeVisible();
  await getButton(page, 'Hide the checklist').click();
  await expect(page.getByText('Finish setting up')).toBeHidden();

  await openSection(page, 'Admin');
  await page.getByRole('button', { name: /^Team/ }).click();
  await expect(page.getByRole('article')).toHaveText([
    /Ewa Nowak \(you\).*Admin, signs reports/,
  ]);

  await getButton(page, /Ewa Nowak/).click();
  await page.getByRole('checkbox').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('article')).not.toContainText('signs reports');
  await getButton(page, 'Back').click();
  await getButton(page, /^Duty and workload/).click();
  await getButton(page, 'Invite someone').click();
  await expect(getButton(page, 'Send invitation')).toBeVisible();
});

test("picks and switches tenants, and finds nothing for the other's MRN", async ({
  page,
  server,
  mailbox,
  tenant,
}) => {
  const otherTenant = await createTestTenant(server, {
    name: 'Harbour Imaging',
  });
  const { email, api } = tenant.staff;
  await createTestInvitation(otherTenant, { email, role: 'staff' });
  await api.callRoute(invitationRoutes.acceptInvitation, {
    params: otherTenant,
  });
  await createTestPatient(tenant, { lastName: 'Lindqvist' });
  const { mrn } = await createTestPatient(otherTenant, { lastName: 'Quayle' });

  await page.goto(`${server.url}/app/patients`);
  await signInThroughUi(page, mailbox, email);
  await page.getByRole('radio', { name: 'Harbour Imaging' }).click();
  await page.getByRole('searchbox').fill(mrn);
  await expect(page.getByRole('article')).toHaveText([/Quayle/]);

  await openSection(page, 'Settings');
  await page.getByRole('button', { name: 'Switch organisation' }).click();
  await page.getByRole('radio', { name: 'Meridian Teleradiology' }).click();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  await expect(page).toHaveURL(/\/app\/?$/);

  // While the response is held back, only cached rows could appear.
  const { promise: released, resolve: releaseResponse } =
    Promise.withResolvers();
  await page.route('**/patients/search', (route) =>
    released.then(() => route.continue()),
  );
  await openSection(page, 'Patients');
  await expect(page.getByRole('searchbox')).toHaveValue('');
  expect(await page.content()).not.toContain('Quayle');
  releaseResponse();
  await expect(page.getByRole('article')).toHaveText([/Lindqvist/]);
  await page.getByRole('searchbox').fill(mrn);
  await expect(page.getByText('No patient matches your search.')).toBeVisible();
});

test('shows invitations to a waiting user without a reload @phone', async ({
  page,
  server,
  tenant,
}) => {
  const user = await createTestUser(server);
  await openApp(page, user);
  const waitingNote = page.getByText(`Ask your admin to invite ${user.email}`);
  await expect(waitingNote).toBeVisible();
  await createTestInvitation(tenant, { email: user.email });
  await getButton(page, 'Decline').click();
  await getButton(page.getByRole('dialog'), 'Decline').click();
  await expect(waitingNote).toBeVisible();

  for (const name of ['Harbour Imaging', 'Summit Radiology']) {
    await createTestInvitation(await createTestTenant(server, { name }), {
      email: user.email,
    });
    await getButton(page, 'Accept').click();
    await expect(page.getByRole('main')).toContainText(`Dashboard${name}`);
  }
});
