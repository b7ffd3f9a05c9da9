import { createTestAppointment } from '../../../dev/fixtures/appointments.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';

test("adds a location's first doctor from today's empty day view @phone", async ({
  page,
  tenant,
}) => {
  await openApp(page, tenant.admin);
  await page.getByRole('button', { name: 'Vistula Diagnostics' }).click();
  await expect(
    page.getByText('This location has no doctors yet'),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Add doctor' }).click();
  await expect(
    page.getByRole('checkbox', { name: 'Vistula Diagnostics' }),
  ).toBeChecked();
  await page.getByLabel('Name', { exact: true }).fill('Dr Agata Lewandowska');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(
    page.getByRole('group', { name: 'Dr Agata Lewandowska' }),
  ).toBeVisible();
  await expect(page.getByRole('img', { name: /^Now, / })).toBeInViewport();
});

test(
  'archives a doctor with history, restores and edits them',
  { tag: '@desktop' },
  async ({ page, tenant }) => {
    await createTestAppointment(tenant);
    await openApp(page, tenant.admin, 'doctors');
    const row = page.getByRole('button', { name: 'Dr Priya Raman' });
    await row.click();
    await page.getByRole('button', { name: 'Archive doctor' }).click();
    const dialog = page.getByRole('dialog');
    await expect(dialog).toContainText('1 upcoming appointment stays');
    await dialog.getByRole('button', { name: 'Archive doctor' }).click();
    await expect(row).toContainText('Archived');

    await row.click();
    await page.getByLabel('Phone').fill('020 7946 0321');
    await page.getByRole('button', { name: 'Restore doctor' }).click();
    await expect(
      page.getByRole('button', { name: 'Archive doctor' }),
    ).toBeVisible();
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(row).toContainText(/\+44 20 7946 0321.*Active/);
  },
);
