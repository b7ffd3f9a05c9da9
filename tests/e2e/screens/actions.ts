// The catalogue's steps that take more than pressing controls.
import { saveTestDraft } from '../../../dev/fixtures/reports.ts';
import { createTestMember } from '../../../dev/fixtures/tenants.ts';
import { createTestUser, TEST_PASSWORD } from '../../../dev/fixtures/users.ts';
import { openApp } from '../../support/browserTest.ts';

/** Uses a new account each time, because codes are rate-limited per address. */
export async function requestCode(driver, submitKey) {
  const { page, server } = driver;
  const { email } = await createTestUser(server);
  await page.locator('input[type=email]').fill(email);
  for (const field of await page.locator('input[type=password]').all())
    await field.fill(TEST_PASSWORD);
  await driver.pressControl(submitKey);
  await page.locator('input[autocomplete=one-time-code]').waitFor();
}

/** Uses a new member, because the lock also holds on the server. */
export async function lockSession(driver) {
  const { page, server, seed } = driver;
  const member = await createTestMember(server, {
    tenantId: seed.tenantId,
    role: 'staff',
    locationIds: [seed.location.id],
  });
  await openApp(page, member, 'settings');
  await driver.waitUntilIdle();
  await driver.pressControl('settings.lockNow');
}

/** The viewer's toolbar has buttons with the same names as the tabs. */
export function createPanelAction(name) {
  return ({ page, t }) =>
    page
      .getByRole('tab', { name: new RegExp(`^${t(`case.panels.${name}`)}`) })
      .click();
}

/** A confirmation keeps the language that it was asked in, and English in a Polish screen is a finding. */
export async function requestSignOut(driver) {
  if (driver.language === 'en') await driver.togglePreferences();
  await driver.pressControl('auth.signOut');
}

export async function chooseDuplicate(driver) {
  await driver.runAction(['merge.patientActions', 'merge.title']);
  const dialog = driver.page.getByRole('dialog');
  await dialog.getByRole('searchbox').fill('Haddad');
  await dialog.getByText('Omar Haddad').click();
  await dialog.getByRole('checkbox').waitFor();
}

export async function chooseCandidate(driver) {
  await driver.page.getByRole('radio').first().click();
  await driver.pressControl('common.continue');
}

/** Saves another text on the server just before the page's own save arrives. */
export async function causeDraftConflict(driver) {
  const { page, seed } = driver;
  await page.route(
    '**/draft',
    async (route) => {
      await saveTestDraft(
        seed.otherRadiologist,
        seed.ids.criticalCaseId,
        `<p>Edited elsewhere at ${Date.now()}.</p>`,
      );
      await route.continue();
    },
    { times: 1 },
  );
  await page.getByRole('textbox').fill('Small effusion.');
  await driver.getControl('report.conflict.keep').waitFor();
}
