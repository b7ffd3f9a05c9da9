import { sharingRoutes } from '@sagitta/core/sharing/routes.ts';
import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import {
  signTestAddendum,
  signTestReport,
} from '../../../dev/fixtures/reports.ts';
import { createTestLink } from '../../../dev/fixtures/sharing.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { buildSlices } from '../../api/uploads/testFiles.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import { getButton } from '../../support/signIn.ts';
import {
  dragOnImage,
  getViewport,
  goToImage,
  waitForLosslessFrame,
} from '../../support/viewer.ts';

const { files: ANNOTATED_FILES } = buildTestStudy({
  series: [
    { description: 'Soft tissue' },
    { description: 'Lung' },
    { description: 'Scan', attributes: { BurnedInAnnotation: 'YES' } },
  ],
});

test('shows "expired" 61 minutes after a one-hour link was copied @desktop', async ({
  page,
  context,
  server,
  tenant,
  openSecondBrowser,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { id } = await uploadTestStudy(tenant, ANNOTATED_FILES);
  await openApp(page, tenant.staff, `cases/${id}`);
  await getButton(page, 'Share').click();
  await expect(
    page.getByText('Left out of the link: Series 3 (Scan).'),
  ).toBeVisible();
  await page.getByText('1 h', { exact: true }).click();
  await getButton(page, 'Create link').click();
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await getButton(page, 'Copy link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const url = await page.evaluate(() => navigator.clipboard.readText());

  await page.evaluate(() => {
    window.openedUrls = [];
    HTMLAnchorElement.prototype.click = function () {
      window.openedUrls.push(this.href);
    };
  });
  await getButton(page, 'WhatsApp').click();
  await getButton(page, 'E-mail').click();
  await expect
    .poll(() => page.evaluate(() => window.openedUrls.map(decodeURIComponent)))
    .toEqual([`whatsapp://send?text=${url}`, `mailto:?body=${url}`]);

  const recipientPage = await openSecondBrowser();
  const scriptResponse = recipientPage.waitForResponse(/\.js$/);
  await recipientPage.goto(url);
  await waitForLosslessFrame(recipientPage);
  await expect(recipientPage.getByRole('heading')).toContainText('A.L.');
  expect(await recipientPage.content()).not.toMatch(/Lindqvist|1961-/);
  await expect(recipientPage).toHaveTitle('Sagitta');
  expect(
    (await (await scriptResponse).request().sizes()).responseBodySize,
  ).toBeLessThan(100_000);

  server.clock.advanceClock(61 * MINUTE_MS);
  expect((await recipientPage.reload()).status()).toBe(410);
  await expect(recipientPage.getByRole('heading')).toHaveText(
    'This link has expired',
  );
});

test('opens images and report with the PIN, and closes when an admin revokes the link @phone', async ({
  page,
  tenant,
  openSecondBrowser,
}) => {
  const { id } = await uploadTestStudy(
    tenant,
    buildSlices(3, {
      series: {
        rows: 64,
        columns: 64,
        attributes: { PixelSpacing: [0.5, 0.5] },
      },
    }),
  );
  await signTestReport(tenant.radiologist, id);
  const adminPage = await openSecondBrowser();
  await openApp(adminPage, tenant.admin, `cases/${id}/share`);
  await adminPage
    .getByRole('checkbox', { name: 'Include the final report' })
    .click();
  await adminPage.getByRole('checkbox', { name: 'Protect with a PIN' }).click();
  await getButton(adminPage, 'Create link').click();
  const pin = (await adminPage.getByText(/^PIN \d{6}$/).textContent()).slice(
    -6,
  );

  await page.goto(await adminPage.getByText(/^http.*\/s\//).textContent());
  await page.getByLabel('PIN').fill(pin === '000000' ? '111111' : '000000');
  await getButton(page, 'Open study').click();
  await expect(page.getByRole('alert')).toContainText('Attempts left: 9');
  await page.getByLabel('PIN').fill(`${pin.slice(0, 3)} ${pin.slice(3)}`);
  await getButton(page, 'Open study').click();

  await goToImage(page, 2);
  await waitForLosslessFrame(page, { imageNumber: 2 });
  await page.getByLabel('Window presets').selectOption('Lung');
  await expect(getViewport(page)).toContainText(/W 1500 L .600/);
  await getButton(page, 'Distance').click();
  await dragOnImage(page, [10, 30], [40, 30]);
  await expect(getViewport(page)).toContainText(/15\.0\smm/);

  await getButton(page, 'Report').click();
  await expect(page.getByText('The lungs are clear.')).toBeVisible();
  const download = page.waitForEvent('download');
  await getButton(page, 'Download PDF').click();
  expect((await download).suggestedFilename()).toBe('report.pdf');

  await openApp(adminPage, tenant.admin, 'admin/share-links');
  await expect(adminPage.getByText('Opened once')).toBeVisible();
  await getButton(adminPage, 'Revoke link').click();
  await getButton(adminPage.getByRole('dialog'), 'Revoke link').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    'This link was withdrawn',
  );
  await expect(page.locator('canvas, article')).toHaveCount(0);
});

test('opens a link that was copied with the punctuation after it @phone', async ({
  page,
  tenant,
}) => {
  const { id } = await uploadTestStudy(tenant, buildSlices(1));
  const { url, pin } = await createTestLink(tenant.staff, id, { hasPin: true });
  for (const suffix of ['.', '),', '%20']) {
    expect((await page.goto(url + suffix)).status()).toBe(200);
    await page.getByLabel('PIN').fill(pin);
    await getButton(page, 'Open study').click();
    await waitForLosslessFrame(page);
  }
});

test('shows the final report and an addendum that are signed while the page is open @desktop', async ({
  page,
  tenant,
}) => {
  const { id, series } = await uploadTestStudy(tenant, ANNOTATED_FILES);
  const link = await createTestLink(tenant.staff, id, { includeReport: true });
  await page.clock.install();
  await page.goto(link.url);
  await page.getByLabel('Series').selectOption(series[1].id);
  await expect(getViewport(page)).toContainText(series[1].description);
  const withheldNotice = page.getByText('are left out: Series 3 (Scan).');
  await expect(withheldNotice).toBeVisible();
  await getButton(page, 'Report').click();
  await expect(page.getByText('The report isn’t final yet')).toBeVisible();

  await signTestReport(tenant.radiologist, id);
  await signTestAddendum(tenant.radiologist, id, { text: '<b>No change</b>' });
  await page.clock.fastForward(5000);
  await expect(page.getByText('<b>No change</b>')).toBeVisible();
  await getButton(page, 'Images').click();
  await waitForLosslessFrame(page);
  await expect(getViewport(page)).toContainText(series[1].description);
  await expect(withheldNotice).toBeHidden();
  await expect(page.getByLabel('Series')).toContainText('Scan');

  await tenant.staff.api.callRoute(sharingRoutes.revokeShareLink, {
    params: link,
  });
  await page.clock.fastForward(5000);
  await expect(page.locator('canvas')).toHaveCount(0);
});
