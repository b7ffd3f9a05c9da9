import { expect, openSection } from '../../support/browserTest.ts';
import { clickButton, getTextbox } from '../../support/patientForm.ts';
import {
  chooseBestTemplate,
  getSignedReport,
  signReport,
  typeInSection,
} from '../../support/reportSteps.ts';
import { signInThroughUi } from '../../support/signIn.ts';
import { getOverlayItem, waitForLosslessFrame } from '../../support/viewer.ts';

const isPhone = (page) => page.viewportSize().width < 1200;

/** Signs the staff in on `page`, and returns the page of a radiologist who watches the empty worklist. */
export async function signInBothUsers(fixtures) {
  const { page, openSecondBrowser, server, mailbox, tenant } = fixtures;
  const readerPage = await openSecondBrowser();
  await readerPage.goto(server.url);
  await signInThroughUi(readerPage, mailbox, tenant.radiologist.email);
  await openSection(readerPage, 'Worklist');
  await expect(readerPage.getByRole('status')).toHaveText(
    'No cases yet. They appear here as your centres send them.',
  );
  await page.goto(server.url);
  await signInThroughUi(page, mailbox, tenant.staff.email);
  return readerPage;
}

/** Ends on the Upload screen of the new patient. */
export async function addPatient(page, fields, sex) {
  await openSection(page, 'Patients');
  await clickButton(page, 'Add patient');
  for (const [label, text] of Object.entries(fields)) {
    await getTextbox(page, label).fill(text);
  }
  await page.getByRole('radio', { name: sex, exact: true }).click();
  await expect(getTextbox(page, 'MRN')).toHaveValue('NG-000001');
  await clickButton(page, 'Save');
  await clickButton(page, 'Upload study');
}

export async function claimAndOpenViewer(page, seriesNames) {
  await expect(page.getByRole('article')).toHaveText([/NG-000001.*Unassigned/]);
  await clickButton(page, 'Claim');
  for (const name of seriesNames) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  if (isPhone(page)) await clickButton(page, 'Open viewer');
  await waitForLosslessFrame(page);
}

export async function readWindow(page) {
  const text = await getOverlayItem(page, 'window').textContent();
  const [width, center] = text.match(/-?[\d.]+/g).map(Number);
  return { width, center };
}

/** The LINEAR function of PS3.3 C.11.2.1.2.1, to within one grey level. */
export function matchDisplayValue(value, { center, width }) {
  const fraction = (value - (center - 0.5)) / (width - 1) + 0.5;
  return expect.closeTo(
    255 * Math.min(1, Math.max(0, fraction)),
    -Math.log10(2),
  );
}

export async function signAndReadReport(readerPage, staffPage, finding) {
  await clickButton(
    readerPage,
    isPhone(readerPage) ? 'Report' : 'Start report',
  );
  await chooseBestTemplate(readerPage);
  await typeInSection(readerPage, 'Findings', ` ${finding}`);
  await openSection(staffPage, 'Worklist');
  await expect(staffPage.getByRole('article')).toHaveText([
    /Amara Okafor.*In progress/,
  ]);
  await staffPage.getByRole('article').click();
  await expect(staffPage).toHaveURL(/\/cases\//);

  await signReport(readerPage);
  if (!isPhone(staffPage))
    await staffPage.getByRole('tab', { name: 'Report' }).click();
  await expect(getSignedReport(staffPage)).toContainText(finding);
  await expect(getSignedReport(staffPage)).toContainText('Amara Okafor');
  await expect(
    staffPage.getByRole('textbox', { name: 'Report text' }),
  ).toHaveCount(0);
}
