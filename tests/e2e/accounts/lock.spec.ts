import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import { getButton, getField, unlockThroughUi } from '../../support/signIn.ts';

const getLockTitle = (page) =>
  page.getByRole('heading', { name: 'Sagitta is locked' });
const getSessionStatus = async ({ api }) =>
  (await api.fetchRoute(authRoutes.getSession)).status;
const readStorageKey = (page) =>
  page.evaluate(
    () => JSON.parse(sessionStorage.getItem('sagitta.window')).storageKey,
  );

test('locks 15 minutes after the last input, and keeps a half-filled form @desktop', async ({
  page,
  tenant: { staff },
}) => {
  await page.clock.install();
  await openApp(page, staff, 'settings/profile');
  await expect(getField(page, 'Signature name')).toBeVisible();
  await page.clock.fastForward('10:00');
  await Promise.all([
    page.waitForResponse('**/auth/activity'),
    getField(page, 'Signature name').fill('Half typed'),
  ]);
  await page.clock.fastForward('13:00');
  expect(await getSessionStatus(staff)).toBe(200);
  await expect(getLockTitle(page)).toBeHidden();

  await page.clock.fastForward('02:00');
  await expect(getLockTitle(page)).toBeVisible();
  await expect.poll(() => getSessionStatus(staff)).toBe(423);
  expect(await readStorageKey(page)).toBeNull();

  await getField(page, 'Password').fill('not the password');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText(
    'That password isn’t right.',
  );
  await unlockThroughUi(page);
  await expect(getField(page, 'Signature name')).toHaveValue('Half typed');
  await expect(getField(page, 'Signature name')).toBeFocused();
});

test('hides the page and its dialog from sight, keyboard and screen readers, then refetches @desktop', async ({
  page,
  tenant,
}) => {
  await createTestCase(tenant);
  await openApp(page, tenant.radiologist, 'worklist');
  await expect(page.getByText('CT Chest')).toBeVisible();
  await getButton(page, 'Filters').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await tenant.radiologist.api.callRoute(authRoutes.lockSession);
  await expect(getField(page, 'Password')).toBeFocused();
  await expect(page).toHaveTitle('Sagitta');
  const body = page.locator('body');
  expect((await body.innerText()) + (await body.ariaSnapshot())).not.toMatch(
    /Chest|Worklist|Filters/,
  );
  await page.keyboard.press('Escape');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Unlock')).toBeFocused();
  for (let index = 0; index < 8; index++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }

  await createTestCase(tenant, { bodyPart: 'Knee' });
  await unlockThroughUi(page);
  await expect(page.getByText('CT Knee')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('shares activity, lock, unlock and sign-out between windows in different tenants @desktop', async ({
  page,
  context,
  tenant: { staff },
}) => {
  const { id: tenantId } = await staff.api.callRoute(
    tenantRoutes.createTenant,
    {
      body: {
        name: 'Harbour Radiology',
        location: { name: 'Main', timezone: 'UTC' },
      },
    },
  );
  await context.clock.install();
  await openApp(page, staff, 'settings');
  await expect(getButton(page, /^Lock now/)).toBeVisible();
  const otherWindow = await context.newPage();
  await openApp(otherWindow, { api: { ...staff.api, tenantId } }, 'more');
  await expect(otherWindow.getByText('Harbour Radiology')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Meridian Teleradiology').first()).toBeVisible();

  await context.clock.fastForward('10:00');
  await Promise.all([
    page.waitForResponse('**/auth/activity'),
    page.keyboard.press('Shift'),
  ]);
  await context.clock.fastForward('10:00');
  expect(await getSessionStatus(staff)).toBe(200);
  await expect(getLockTitle(otherWindow)).toBeHidden();

  await getButton(page, /^Lock now/).click();
  await expect(getLockTitle(otherWindow)).toBeVisible();
  expect(await readStorageKey(otherWindow)).toBeNull();
  await page.reload();
  await unlockThroughUi(page);
  await expect(otherWindow.getByText('Harbour Radiology')).toBeVisible();
  await expect.poll(() => readStorageKey(otherWindow)).not.toBeNull();

  let sessionAtSignOut;
  await page.route(`**${authRoutes.signOut.path}`, async (route) => {
    sessionAtSignOut = await page.evaluate(() =>
      localStorage.getItem('sagitta.session'),
    );
    await route.continue();
  });
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  for (const signedOutWindow of [otherWindow, page])
    await expect(getField(signedOutWindow, 'E-mail')).toHaveValue('');
  await expect(otherWindow.getByText('Harbour Radiology')).toHaveCount(0);
  await expect.poll(() => getSessionStatus(staff)).toBe(401);
  expect(sessionAtSignOut).toBeNull();
});

test('locks without a connection, and says that unlocking needs one @phone', async ({
  page,
  context,
  tenant,
}) => {
  await openApp(page, tenant.staff, 'settings');
  await expect(getButton(page, /^Lock now/)).toBeVisible();
  await context.setOffline(true);
  await getButton(page, /^Lock now/).click();
  await expect(page.getByText('Unlocking needs a connection')).toBeVisible();

  await context.setOffline(false);
  await expect.poll(() => getSessionStatus(tenant.staff)).toBe(423);
  await unlockThroughUi(page);
  await expect(getButton(page, /^Lock now/)).toBeVisible();
});
