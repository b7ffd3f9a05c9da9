import { randomUUID } from 'node:crypto';
import { findMailedCode } from '../../../dev/fixtures/findMailedCode.ts';
import { TEST_PASSWORD } from '../../../dev/fixtures/users.ts';
import { expect, openSection, test } from '../../support/browserTest.ts';
import { enterMailedCode, getButton, getField } from '../../support/signIn.ts';

test('signs in to a deep link after a wrong password and a wrong code, then signs out', async ({
  page,
  server,
  mailbox,
  tenant: { staff },
}) => {
  await page.goto(`${server.url}/app/worklist`);
  await getField(page, 'E-mail').fill(staff.email.toUpperCase());
  await getField(page, 'Password').fill('not the password');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText(
    'That e-mail and password don’t match.',
  );

  await getField(page, 'Password').fill(TEST_PASSWORD);
  await page.keyboard.press('Enter');
  await expect(getField(page, 'Six-digit code')).toBeFocused();
  const code = findMailedCode(mailbox, staff.email);
  await page.keyboard.type(code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await page.keyboard.type('12');
  await expect(page.getByRole('alert')).toBeHidden();
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByText('No cases yet — upload a study')).toBeVisible();

  await page.reload();
  await openSection(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(page).toHaveURL(`${server.url}/app/`);
  expect(
    await page.evaluate(() => [
      localStorage.getItem('sagitta.session'),
      sessionStorage.getItem('sagitta.window'),
    ]),
  ).toEqual([null, null]);
});

test('registers with a resent code, and asks for the disclaimer until it is accepted @phone', async ({
  page,
  server,
  mailbox,
}) => {
  const email = `${randomUUID()}@sagitta.test`;
  await page.clock.install();
  await page.goto(server.url);
  await getButton(page, 'Create an account').click();
  await getField(page, 'Full name').fill('Nora Quinn');
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill('password123');
  await getButton(page, 'Create account').click();
  await expect(page.getByRole('alert')).toContainText('too easy to guess');
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Create account').click();

  await expect(page.getByText('Send a new code in')).toBeVisible();
  await page.clock.fastForward(31_000);
  await getButton(page, 'Send a new code').click();
  await expect(page.getByText('Only the newest code works')).toBeVisible();
  await enterMailedCode(page, mailbox, email);

  const disclaimer = page.getByRole('dialog', { name: 'Medical disclaimer' });
  await expect(disclaimer).toContainText(
    'no medical advice, diagnosis or treatment',
  );
  await page.reload();
  await expect(getButton(disclaimer, 'Continue')).toBeDisabled();
  await disclaimer.getByRole('checkbox').click();
  await getButton(disclaimer, 'Continue').click();
  await expect(disclaimer).toBeHidden();
  const user = await server.ownerDb
    .selectFrom('users')
    .select('disclaimerAcceptedAt')
    .where('email', '=', email)
    .executeTakeFirst();
  expect(user.disclaimerAcceptedAt).not.toBeNull();
});
