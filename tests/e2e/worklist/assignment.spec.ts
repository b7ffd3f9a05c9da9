import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import { saveTestDraft } from '../../../dev/fixtures/reports.ts';
import { createTestTenant } from '../../../dev/fixtures/tenants.ts';
import { TEST_PASSWORD } from '../../../dev/fixtures/users.ts';
import { createWaitingCase } from '../../../dev/fixtures/worklist.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import { openSigningDialog } from '../../support/reportSteps.ts';

const clickDialogButton = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name }).click();

async function submitReason(page, actionName, reason) {
  await clickDialogButton(page, actionName);
  const field = page.getByRole('textbox', { name: 'Reason' });
  // The frame shows the focus, although the field took it from another overlay.
  await expect(field.locator('..')).toHaveCSS(
    'border-color',
    'rgb(70, 183, 198)',
  );
  await field.fill(reason);
  await clickDialogButton(page, actionName);
}

test('assigns several cases, and sees one released, between two browsers @desktop', async ({
  page,
  openSecondBrowser,
  server,
  tenant,
}) => {
  await createWaitingCase(server, tenant, {
    bodyPart: 'Head',
    priority: 'urgent',
  });
  await createWaitingCase(server, tenant);
  const readerPage = await openSecondBrowser();
  await openApp(readerPage, tenant.otherRadiologist, 'worklist');
  await expect(readerPage.getByText('No cases yet')).toBeVisible();

  await openApp(page, tenant.admin, 'worklist');
  await page.getByRole('checkbox', { name: 'CT Head' }).click();
  await page.getByRole('button', { name: 'Select all', exact: true }).click();
  await page.getByRole('button', { name: 'Assign', exact: true }).click();
  await clickDialogButton(page, /Piotr Zieliński.*0 assigned/);
  await expect(readerPage.getByRole('article')).toHaveText([
    /CT Head/,
    /CT Chest/,
  ]);
  await expect(
    readerPage.getByRole('tab', { name: 'Alerts, 2 unread' }),
  ).toBeVisible();

  await readerPage.getByRole('button', { name: 'Next case' }).click();
  await readerPage.getByRole('button', { name: 'Case actions' }).click();
  await submitReason(readerPage, 'Release case', 'Needs a neuroradiologist');
  await expect(readerPage.getByRole('article')).toHaveText([/CT Chest/]);

  const rows = page.getByRole('article');
  await expect(rows).toHaveText([/Unassigned/, /Piotr Zieliński/]);
  await rows.first().getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByRole('complementary')).toContainText(
    'Needs a neuroradiologist',
  );
});

test('assigns by a swipe, changes the priority and cancels @phone', async ({
  page,
  server,
  tenant,
}) => {
  await createWaitingCase(server, tenant);
  await openApp(page, tenant.admin, 'worklist');
  const row = page.getByRole('article');
  const { y } = await row.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let x = 260; x >= 100; x -= 20) {
    await session.send('Input.dispatchTouchEvent', {
      type: x === 260 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y: y + 40 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await row.getByRole('button', { name: 'Assign', exact: true }).click();
  await clickDialogButton(page, 'Amara Okafor');
  await expect(row).toContainText('Amara Okafor');

  await row.getByRole('button', { name: 'Options' }).click();
  await page.getByTestId('sheet-grip').hover();
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeHidden();

  await row.getByRole('button', { name: 'Options' }).click();
  await clickDialogButton(page, 'Change priority');
  await clickDialogButton(page, 'Urgent');
  await expect(row).toContainText(/Urgent.*(4 h|3 h 5\d min) left/);

  await row.getByText('CT Chest').click();
  await page.getByRole('button', { name: 'Case actions' }).click();
  await submitReason(page, 'Cancel case', 'Ordered twice');
  await expect(page.getByText('Ordered twice')).toBeVisible();
});

test('signs and opens the next case @phone', async ({
  page,
  server,
  tenant,
}) => {
  const caseId = await createWaitingCase(server, tenant);
  const nextId = await createWaitingCase(server, tenant);
  await saveTestDraft(tenant.radiologist, caseId);
  await openApp(page, tenant.radiologist, `cases/${caseId}/report`);
  const dialog = await openSigningDialog(page);
  await dialog.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await clickDialogButton(page, 'Sign and next');
  await expect(page).toHaveURL(new RegExp(`cases/${nextId}$`));
  await expect(
    page.getByText('Amara Okafor', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
});

test('auto-allocates to a reader only while they are on duty @desktop', async ({
  page,
  openSecondBrowser,
  server,
  tenant,
}) => {
  await createWaitingCase(server, tenant);
  const adminPage = await openSecondBrowser();
  await openApp(adminPage, tenant.admin, 'admin/settings');
  await adminPage.getByRole('textbox', { name: 'STAT target' }).fill('20');
  await adminPage.getByRole('switch', { name: 'Auto-allocation' }).click();
  await adminPage.getByRole('button', { name: 'Save' }).click();

  await openApp(page, tenant.radiologist, 'worklist');
  const row = page.getByRole('article');
  await expect(row).toContainText('Amara Okafor');
  expect(
    await tenant.admin.api.callRoute(tenantRoutes.getTenant),
  ).toMatchObject({ statTargetMinutes: 20 });
  for (const [buttonName, expectedText] of [
    ['Go off duty now', 'Unassigned'],
    ['Go on duty', 'Amara Okafor'],
  ]) {
    await page.getByRole('button', { name: 'Availability' }).click();
    await clickDialogButton(page, buttonName);
    await expect(row).toContainText(expectedText);
  }
});

const listTruncatedTexts = (locator) =>
  locator
    .locator('[dir]')
    .evaluateAll((elements) =>
      elements
        .filter(
          (element) =>
            element.scrollWidth > element.clientWidth + 1 ||
            element.scrollHeight > element.clientHeight + 1,
        )
        .map((element) => element.textContent),
    );

test('shows long names in full in a row and in the assignment sheet', async ({
  page,
  server,
}) => {
  const displayName =
    'dr hab. n. med. Małgorzata Brzęczyszczykiewicz-Wiśniewska';
  const tenant = await createTestTenant(server, {
    users: { radiologist: { displayName } },
  });
  await createWaitingCase(server, tenant, {
    bodyPart: 'Klatka piersiowa, jama brzuszna i miednica z kontrastem',
  });
  await openApp(page, tenant.admin, 'worklist');
  const row = page.getByRole('article');
  await row.getByRole('button', { name: 'Options' }).click();
  await clickDialogButton(page, 'Assign');
  const readerButton = page
    .getByRole('dialog')
    .getByRole('button', { name: displayName });
  await expect(readerButton).toBeVisible();
  expect(await listTruncatedTexts(readerButton)).toEqual([]);

  await readerButton.click();
  await expect(row).toContainText(displayName);
  expect(await listTruncatedTexts(row)).toEqual([]);
});
