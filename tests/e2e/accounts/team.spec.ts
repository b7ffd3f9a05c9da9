import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@sagitta/core/time/durations.ts';
import { createTestCase, setCaseColumns } from '../../../dev/fixtures/cases.ts';
import {
  changeMembership,
  createTestInvitation,
} from '../../../dev/fixtures/tenants.ts';
import {
  expect,
  openApp,
  openSection,
  test,
} from '../../support/browserTest.ts';
import {
  getButton,
  getField,
  completeRegistration,
} from '../../support/signIn.ts';

const getRow = (page, hasText) => page.getByRole('article').filter({ hasText });

test('takes an invited person from the e-mail to their own worklist @phone', async ({
  page,
  mailbox,
  tenant,
  openSecondBrowser,
}) => {
  await createTestCase(tenant, { bodyPart: 'Head' });
  await createTestCase(tenant, {
    bodyPart: 'Knee',
    locationId: tenant.otherLocation.id,
  });
  const email = `${randomUUID().slice(0, 8)}@sagitta.test`;
  await openApp(page, tenant.admin, 'admin/team');
  await getButton(page, 'Invite someone').click();
  await getField(page, 'E-mail').fill(email);
  await page.getByRole('radio', { name: 'Centre staff' }).click();
  await getButton(page, 'Send invitation').click();
  await expect(page.getByText('Choose at least 1.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Vistula Diagnostics' }).click();
  await getButton(page, 'Send invitation').click();
  await expect(getRow(page, email)).toContainText('Invited');

  const { text } = mailbox.messages.find(({ to }) => to === email);
  const inviteePage = await openSecondBrowser();
  await inviteePage.goto(/http\S+/.exec(text)[0]);
  await completeRegistration(inviteePage, mailbox, email, 'Jan Kowal');
  await getButton(inviteePage, 'Accept').click();
  await openSection(inviteePage, 'Worklist');
  await expect(inviteePage.getByRole('article')).toHaveText([/Knee/]);
  await expect(getRow(page, email)).toHaveText([
    /Jan Kowal.*Centre staff.*Vistula Diagnostics/,
  ]);
});

test('resends an expired invitation, and revokes it @phone', async ({
  page,
  server,
  mailbox,
  tenant,
}) => {
  server.clock.advanceClock(-8 * DAY_MS);
  const { email } = await createTestInvitation(tenant);
  server.clock.setTime(new Date());
  await openApp(page, tenant.admin, 'admin/team');
  await page.getByRole('searchbox').fill('zielinski');
  await expect(page.getByRole('article')).toHaveText([/Piotr Zieliński/]);
  await page.getByRole('searchbox').clear();

  const row = getRow(page, email);
  await row.getByRole('button', { name: 'Expired' }).click();
  await page.getByRole('button', { name: 'Resend invitation' }).click();
  await row.getByRole('button', { name: 'Invited' }).click();
  await expect
    .poll(() => mailbox.messages.filter(({ to }) => to === email))
    .toHaveLength(2);
  await page.getByRole('button', { name: 'Revoke invitation' }).click();
  await expect(row).toBeHidden();
});

test("applies a change of access and a deactivation to the member's open app @desktop", async ({
  page,
  server,
  tenant,
  openSecondBrowser,
}) => {
  const { id } = await createTestCase(tenant, { bodyPart: 'Head' });
  await setCaseColumns(server, id, {
    status: 'in_progress',
    assigneeId: tenant.radiologist.userId,
  });
  await createTestCase(tenant, {
    bodyPart: 'Knee',
    locationId: tenant.otherLocation.id,
  });
  const memberPage = await openSecondBrowser();
  await openApp(memberPage, tenant.radiologist, 'worklist');
  await expect(memberPage.getByRole('article')).toHaveText([/Head/]);

  await openApp(page, tenant.admin, 'admin/team');
  await getRow(page, 'Amara Okafor').click();
  await page.getByRole('checkbox', { name: 'Northgate Imaging' }).click();
  await page.getByRole('checkbox', { name: 'Vistula Diagnostics' }).click();
  await getButton(page, 'Save').click();
  await expect(memberPage.getByRole('article')).toHaveText([/Knee/]);

  await getRow(page, 'Amara Okafor').click();
  await getButton(page, 'Deactivate').click();
  await getButton(page.getByRole('dialog'), 'Deactivate').click();
  await expect(
    memberPage.getByText('Your access to Meridian Teleradiology has ended.'),
  ).toBeVisible();
  await expect(
    memberPage.getByText('Waiting for an invitation?'),
  ).toBeVisible();
  expect(await memberPage.content()).not.toContain('Knee');

  await getButton(page, 'Reactivate').click();
  await getButton(page.getByRole('dialog'), 'Reactivate').click();
  await expect(
    memberPage.getByRole('heading', { name: 'Dashboard' }),
  ).toBeVisible();
  await changeMembership(tenant.admin, tenant.radiologist, { role: 'admin' });
  await expect(memberPage.getByRole('tab', { name: 'Admin' })).toBeVisible();
});

test('keeps an open form through a change of access @desktop', async ({
  page,
  tenant,
}) => {
  const { admin, staff, location, otherLocation } = tenant;
  await openApp(page, staff, 'patients');
  await page.getByRole('button', { name: 'Add patient' }).first().click();
  await getField(page, 'Last name').fill('Unsaved');
  await changeMembership(admin, staff, {
    locationIds: [location.id, otherLocation.id],
  });
  await expect(getButton(page, 'Location: Northgate Imaging')).toBeVisible();
  await expect(getField(page, 'Last name')).toHaveValue('Unsaved');
});

test('lets an admin step down only while another remains @phone', async ({
  page,
  tenant,
}) => {
  await openApp(page, tenant.admin, 'admin/team');
  await getRow(page, 'Helen Marsh').click();
  await page.getByRole('radio', { name: 'Radiologist' }).click();
  await getButton(page, 'Save').click();
  await expect(
    page.getByText('The organisation needs an active admin.'),
  ).toBeVisible();

  await changeMembership(tenant.admin, tenant.staff, { role: 'admin' });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Admin' })).toBeHidden();
  await openApp(page, tenant.admin, 'admin/team');
  await expect(page.getByText('You don’t have permission')).toBeVisible();
});
