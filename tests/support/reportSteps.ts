import { expect } from '@playwright/test';
import { TEST_PASSWORD } from '../../dev/fixtures/users.ts';

export function getReportEditor(page) {
  return page.getByRole('textbox', { name: 'Report text' });
}

export function getSignedReport(page, status = 'Final') {
  return page.getByRole('region', { name: `${status} report` });
}

/** Picks the suggested template in a report that has just been started. */
export async function chooseBestTemplate(page) {
  await page.getByRole('button', { name: 'Best match' }).click();
  await expect(getReportEditor(page)).toBeVisible();
}

/** Puts the cursor at the end of the first paragraph of a section. */
export async function focusSection(page, sectionTitle) {
  const paragraph = getReportEditor(page).locator(
    `h2:text-is("${sectionTitle}") + *`,
  );
  const { width, height } = await paragraph.boundingBox();
  await paragraph.click({ position: { x: width - 14, y: height - 14 } });
}

export async function typeInSection(page, sectionTitle, text) {
  await focusSection(page, sectionTitle);
  await page.keyboard.type(text);
}

export async function openSigningDialog(page) {
  await page.getByRole('button', { name: 'Sign', exact: true }).click();
  return page.getByRole('dialog', { name: 'Sign report' });
}

export async function submitSigningPassword(page, password = TEST_PASSWORD) {
  const field = page
    .getByRole('dialog')
    .getByLabel('Password', { exact: true });
  await field.fill(password);
  await field.press('Enter');
}

/** Signs the text in the editor as 'Final' or 'Preliminary'. */
export async function signReport(page, status = 'Final') {
  const dialog = await openSigningDialog(page);
  if (status !== 'Final')
    await dialog.getByRole('radio', { name: status }).click();
  await submitSigningPassword(page);
  await expect(dialog).toBeHidden();
  if (status === 'Final') await expect(getSignedReport(page)).toBeVisible();
}
