import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { findMailedCode } from '../../../dev/fixtures/findMailedCode.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import { getButton, getField, signInThroughUi } from '../../support/signIn.ts';

const NEW_PASSWORD = 'coronal reformat 42';

test('resets the password, which signs out another device and still needs a code @phone', async ({
  page,
  server,
  mailbox,
  tenant: { staff },
  openSecondBrowser,
}) => {
  const otherDevice = await openSecondBrowser();
  await openApp(otherDevice, staff);
  await expect(
    otherDevice.getByRole('tab', { name: 'Worklist' }),
  ).toBeVisible();

  await page.goto(server.url);
  await getField(page, 'E-mail').fill(staff.email);
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Send code').click();
  const codeField = getField(page, 'Six-digit code');
  await getField(page, 'New password').fill(NEW_PASSWORD);
  const code = findMailedCode(mailbox, staff.email);
  await codeField.fill(code === '000000' ? '000001' : '000000');
  await getButton(page, 'Reset password').click();
  await expect(page.getByText('That code isn’t right.')).toBeVisible();
  await expect(codeField).toBeFocused();
  await page.keyboard.type(code);
  await getButton(page, 'Reset password').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(otherDevice.getByText('Sign in to carry on')).toBeVisible();

  await signInThroughUi(page, mailbox, staff.email, NEW_PASSWORD);
  await expect(page.getByRole('tab', { name: 'Worklist' })).toBeVisible();
});

test('says how long a rate limit lasts @desktop', async ({
  page,
  server,
  tenant: { staff },
}) => {
  const { email, api } = staff;
  for (let index = 0; index < 10; index++) {
    await api.callRoute(authRoutes.requestPasswordReset, { body: { email } });
  }
  await page.goto(server.url);
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Send code').click();
  await expect(page.getByText(/Try again in (1 h|5\d min)\./)).toBeVisible();
});
