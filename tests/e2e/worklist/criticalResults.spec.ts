import {
  flagTestResult,
  TEST_FINDING,
} from '../../../dev/fixtures/communication.ts';
import {
  createAssignedCase,
  signTestReport,
} from '../../../dev/fixtures/reports.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import {
  openSigningDialog,
  submitSigningPassword,
} from '../../support/reportSteps.ts';
import { getButton, getField, unlockThroughUi } from '../../support/signIn.ts';

const getAlert = (page, name = 'Critical result') =>
  page.getByRole('dialog', { name, exact: true });
const getBanner = (page) =>
  page.getByRole('button', { name: 'A critical result is waiting' });

test('holds an alert in a second browser until it is acknowledged @desktop', async ({
  page,
  openSecondBrowser,
  server,
  tenant,
}) => {
  await server.ownerDb
    .updateTable('locations')
    .set({ afterHoursPhone: '+442079460100' })
    .where('id', '=', tenant.location.id)
    .execute();
  const { id } = await uploadTestStudy(tenant, undefined, {
    referrerName: 'Dr Hale',
    referrerPhone: '020 7946 0018',
  });
  const staffPage = await openSecondBrowser();
  await openApp(staffPage, tenant.staff);
  await openApp(page, tenant.radiologist, `cases/${id}`);
  await getButton(page, 'Flag critical result').click();
  const phoneNumbers =
    /Dr Hale\+44 20 7946 0018.*Northgate Imaging\+44 20 7946 0100/;
  await expect(page.getByRole('dialog')).toContainText(phoneNumbers);
  await getField(page, 'Finding').fill(TEST_FINDING);
  await getButton(page, 'Alert the centre').click();
  await expect(
    getButton(page, 'Critical result Not acknowledged'),
  ).toBeVisible();

  await expect(getAlert(staffPage)).toContainText(TEST_FINDING);
  await expect(getAlert(staffPage)).toContainText(phoneNumbers);
  await staffPage.reload();
  await getButton(staffPage, 'Open case').click();
  await expect(staffPage).toHaveURL(new RegExp(`/cases/${id}$`));
  await getBanner(staffPage).click();
  await getButton(staffPage, 'Acknowledge').click();
  await expect(getBanner(staffPage)).toBeHidden();

  await getButton(page, 'Critical result Acknowledged').click();
  await expect(getAlert(page)).toContainText(
    'Tom Ellery acknowledged it in the app',
  );
  await openApp(page, tenant.admin, 'admin/audit');
  await expect(page.getByText('Person told: Tom Ellery')).toBeVisible();
});

test('shows an alert that was raised while offline or locked @phone', async ({
  page,
  context,
  server,
  tenant,
}) => {
  const { id } = await createAssignedCase(server, tenant);
  await page.clock.install();
  await openApp(page, tenant.staff);
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  await context.setOffline(true);
  await flagTestResult(tenant.radiologist, id);
  await context.setOffline(false);
  await getButton(page, 'Record a phone call').click();
  await getField(page, 'Who was told').fill('Dr Hale');
  await getButton(page, 'Save the call').click();
  await expect(getBanner(page)).toBeHidden();

  await page.clock.fastForward('16:00');
  await expect(
    page.getByRole('heading', { name: 'Sagitta is locked' }),
  ).toBeVisible();
  await flagTestResult(tenant.radiologist, id, { finding: 'Free air' });
  await unlockThroughUi(page);
  await expect(getAlert(page)).toContainText('Free air');
});

test('needs changed findings of a Final and an addendum acknowledged @phone', async ({
  page,
  openSecondBrowser,
  server,
  tenant,
}) => {
  const { id } = await createAssignedCase(server, tenant);
  await signTestReport(tenant.radiologist, id, { status: 'preliminary' });
  const staffPage = await openSecondBrowser();
  await openApp(staffPage, tenant.staff);
  await openApp(page, tenant.radiologist, `cases/${id}/report`);
  const checkbox = page.getByRole('checkbox', { name: 'Findings changed' });
  await openSigningDialog(page);
  await checkbox.click();
  await submitSigningPassword(page);
  await expect(getAlert(staffPage, 'Findings changed')).toContainText(
    'Version 2',
  );
  await getButton(staffPage, 'Acknowledge').click();
  await expect(
    page.getByRole('group', { name: 'Findings changed' }),
  ).toContainText('Tom Ellery acknowledged it in the app');

  await getButton(page, 'Add addendum').click();
  await page.keyboard.type('There is a rib fracture.');
  await checkbox.click();
  await getButton(page, 'Sign addendum').click();
  await submitSigningPassword(page);
  await expect(getAlert(staffPage, 'Findings changed')).toContainText(
    'Version 3',
  );
});
