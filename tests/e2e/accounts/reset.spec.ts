import { expect, openApp, test } from '../../support/browserTest.ts';
import {
  enterMailedCode,
  getButton,
  getField,
  signInThroughUi,
} from '../../support/signIn.ts';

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
  await enterMailedCode(page, mailbox, staff.email);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Reset password').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(otherDevice.getByText('Sign in to carry on')).toBeVisible();

  await signInThroughUi(page, mailbox, staff.email, NEW_PASSWORD);
  await expect(page.getByRole('tab', { name: 'Worklist' })).toBeVisible();
});
