import { findMailedCode } from '../../dev/fixtures/findMailedCode.ts';
import { TEST_PASSWORD } from '../../dev/fixtures/users.ts';

/** Ignores the fields of an app that is hidden behind the lock. */
export function getField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** The code page appears only after its e-mail has been delivered. */
export async function enterMailedCode(page, mailbox, email) {
  const codeField = getField(page, 'Six-digit code');
  await codeField.waitFor();
  await codeField.fill(findMailedCode(mailbox, email));
}

/** Starts on the sign-in page. */
export async function signInThroughUi(
  page,
  mailbox,
  email,
  password = TEST_PASSWORD,
) {
  await getButton(page, 'Sign in').waitFor();
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
  await enterMailedCode(page, mailbox, email);
  await getField(page, 'Six-digit code').waitFor({ state: 'hidden' });
}

/** Starts on the sign-in page, and ends with the disclaimer accepted. */
export async function registerThroughUi(page, mailbox, email, displayName) {
  await getButton(page, 'Create an account').click();
  await getField(page, 'Full name').waitFor();
  await getField(page, 'E-mail').fill(email);
  await completeRegistration(page, mailbox, email, displayName);
}

/** Starts on the registration page with its address filled in, as an invitation's link opens it. */
export async function completeRegistration(page, mailbox, email, displayName) {
  await getField(page, 'Full name').fill(displayName);
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Create account').click();
  await enterMailedCode(page, mailbox, email);
  const disclaimer = page.getByRole('dialog', { name: 'Medical disclaimer' });
  await disclaimer.getByRole('checkbox').press('Space');
  await getButton(disclaimer, 'Continue').click();
  await disclaimer.waitFor({ state: 'hidden' });
}

/** Starts on the lock screen. */
export async function unlockThroughUi(page) {
  await getButton(page, 'Unlock').waitFor();
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Unlock').click();
  await getButton(page, 'Unlock').waitFor({ state: 'hidden' });
}
