import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { renewSession, TEST_PASSWORD } from '../../../dev/fixtures/users.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import { getButton, getField } from '../../support/signIn.ts';

test('edits the names, revokes a device, and changes the password, theme and language @phone', async ({
  page,
  server,
  tenant: { radiologist },
}) => {
  await openApp(page, radiologist, 'settings');
  await renewSession(server, radiologist);

  await getButton(page, /^Amara Okafor/).click();
  await getField(page, 'Display name').fill('Amara Okafor-Reid');
  await getField(page, 'Signature name').fill(' Dr A. Okafor-Reid, FRCR ');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Amara Okafor-Reid/)).toBeVisible();
  expect(await radiologist.api.callRoute(authRoutes.getProfile)).toMatchObject({
    signatureName: 'Dr A. Okafor-Reid, FRCR',
  });

  await getButton(page, 'Signed-in devices').click();
  await getButton(page, 'Sign out Unknown device').click();
  await getButton(page, 'Sign out device').click();
  await expect(page.getByText('Last active')).toBeHidden();
  expect((await radiologist.api.fetchRoute(authRoutes.getProfile)).status).toBe(
    401,
  );
  await getButton(page, 'Back').click();

  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill('not the password');
  await getField(page, 'New password').fill('coronal reformat 42');
  await getButton(page, 'Save new password').click();
  await expect(page.getByText('That password isn’t right.')).toBeVisible();
  await getField(page, 'Current password').fill(TEST_PASSWORD);
  await getButton(page, 'Save new password').click();
  await expect(page.getByText('Password changed')).toBeVisible();

  await page.getByRole('radio', { name: 'Light' }).click();
  await page.getByRole('radio', { name: 'Polski' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Jasny' })).toBeChecked();
});
