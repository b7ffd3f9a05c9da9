import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import { createTestVisit } from '../../../dev/fixtures/visits.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import { clickButton, getTextbox } from '../../support/patientForm.ts';

test("finds a visit by part of its patient's name", async ({
  page,
  tenant,
}) => {
  const visit = await createTestVisit(tenant);
  await openApp(page, tenant.staff);
  await clickButton(page, /^Search/);
  await page.getByRole('searchbox').fill('%');
  await expect(page.getByText('Nothing matches your search.')).toBeVisible();
  await page.getByRole('searchbox').fill('LÍND ada');
  await clickButton(page, /^Persistent cough/);
  await expect(page).toHaveURL(new RegExp(`/visits/${visit.id}`));
});

test(
  'searches from the keyboard, and leaves a changed form intact',
  { tag: '@desktop' },
  async ({ page, tenant }) => {
    await createTestPatient(tenant, { mrn: 'NG-000001' });
    await createTestPatient(tenant, { firstName: 'Bo' });
    await openApp(page, tenant.staff, 'patients/form');
    await getTextbox(page, 'Notes').fill('Unsaved');
    await page.keyboard.press('Control+k');
    await page.getByRole('searchbox').fill('lindq');
    await expect(
      page.getByRole('button', { name: /^Bo Lindqvist/ }),
    ).toBeVisible();
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');
    await expect(
      page.getByRole('heading', { name: 'Bo Lindqvist' }),
    ).toBeVisible();
    await clickButton(page, 'Back');

    await page.keyboard.press('Meta+k');
    await expect(page.getByRole('searchbox')).toBeFocused();
    await page.keyboard.type('NG-000001\n');
    await expect(
      page.getByRole('heading', { name: 'Ada Lindqvist' }),
    ).toBeVisible();
    await clickButton(page, 'Back');
    await expect(getTextbox(page, 'Notes')).toHaveValue('Unsaved');
  },
);
