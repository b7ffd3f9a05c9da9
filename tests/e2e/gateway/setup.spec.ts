import { readFile } from 'node:fs/promises';
import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import { ApiClient } from '../../../dev/ApiClient.ts';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import {
  createTestApiKey,
  sendHeartbeat,
  storeFiles,
} from '../../../dev/fixtures/reception.ts';
import { runScheduledChecks } from '../../../dev/fixtures/runScheduledChecks.ts';
import {
  expect,
  openApp,
  openSection,
  test,
} from '../../support/browserTest.ts';

const clickButton = (page, name) => page.getByRole('button', { name }).click();

async function downloadFile(page, fileName) {
  const downloadEvent = page.waitForEvent('download');
  await clickButton(page, `Download ${fileName}`);
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe(fileName);
  return readFile(await download.path(), 'utf8');
}

test('creates a key that is shown once, sends by STOW-RS and stops when revoked @desktop', async ({
  page,
  server,
  tenant,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, tenant.admin, 'admin');
  await clickButton(page, /^Scanners/);
  await clickButton(page, tenant.location.name);
  await expect(page.getByText(`${server.url}/dicomweb/studies`)).toBeVisible();

  await clickButton(page, 'Create key');
  const dialog = page.getByRole('dialog');
  await clickButton(dialog, 'Create key');
  await expect(dialog.getByRole('textbox')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await dialog.getByRole('textbox').fill('Main PACS');
  await clickButton(dialog, 'Create key');
  const secret = await page.getByRole('group', { name: 'API key' }).innerText();
  await clickButton(page, 'Copy key');
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    secret,
  );
  expect(await downloadFile(page, 'gateway.env')).toBe(
    `SAGITTA_URL=${server.url}\nSAGITTA_API_KEY=${secret}\n`,
  );
  await clickButton(page, 'Done');
  await expect(page.getByText('Never used')).toBeVisible();
  await expect(page.getByText(secret)).toHaveCount(0);

  const sender = { api: new ApiClient(server.url, secret) };
  const { files } = buildTestStudy({ patient: { patientId: 'P-1' } });
  expect((await storeFiles(sender, files)).status).toBe(200);
  await page.reload();
  await expect(page.getByText('Last used')).toBeVisible();

  await clickButton(page, 'Revoke Main PACS');
  await clickButton(page, 'Revoke key');
  await expect(page.getByText('Main PACS')).toHaveCount(0);
  expect((await storeFiles(sender, files)).status).toBe(401);

  await openApp(page, tenant.admin, 'admin/audit');
  await expect(page.getByText('Revoked an API key')).toBeVisible();
});

test('builds an Orthanc configuration from the listed scanners @phone', async ({
  page,
  tenant,
}) => {
  async function saveScanner(aeTitle, host) {
    await page.getByRole('textbox', { name: 'AE title' }).fill(aeTitle);
    await page.getByRole('textbox', { name: 'IP address' }).fill(host);
    await clickButton(page, 'Save');
  }

  await openApp(page, tenant.admin, `admin/scanners/${tenant.location.id}`);
  await clickButton(page, 'Add scanner');
  await saveScanner('CT_1', '192.168.1.20:104');
  await expect(page.getByText('without a port')).toBeVisible();
  await saveScanner(' CT_1 ', ' 192.168.1.20 ');
  await clickButton(page, 'Add scanner');
  await saveScanner('ct_1', '192.168.1.21');
  await expect(page.getByText('Another scanner has this')).toBeVisible();
  await saveScanner('MR_1', '192.168.1.21');
  await clickButton(page, 'MR_1');
  await clickButton(page, 'Remove scanner');
  await clickButton(
    page.getByRole('dialog', { name: 'Remove MR_1?' }),
    'Remove scanner',
  );
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await clickButton(page, /^Receiver/);
  await page.getByRole('textbox', { name: 'Port' }).fill('11112');
  await clickButton(page, 'Save');

  await clickButton(page, 'Orthanc configuration');
  const configuration = JSON.parse(await downloadFile(page, 'orthanc.json'));
  expect(configuration.DicomPort).toBe(11112);
  expect(Object.values(configuration.DicomModalities)).toMatchObject([
    { AET: 'CT_1', Host: '192.168.1.20' },
  ]);
});

test("follows a gateway's heartbeats, and opens its status from the outage alert @phone", async ({
  page,
  server,
  tenant,
}) => {
  const apiKey = await createTestApiKey(tenant);
  await openApp(page, tenant.admin, `admin/scanners/${tenant.location.id}`);
  await expect(page.getByText('Nothing has connected yet')).toBeVisible();

  const orthancId = '1f0c2a7e-9b3d4c55-a1e2f3d4-0b9c8d7e-6f5a4b3c';
  await sendHeartbeat(apiKey, {
    backlogStudyCount: 2,
    backlogInstanceCount: 310,
    refusedInstanceCount: 1,
    recentRefusals: [
      { at: new Date().toISOString(), reason: 'dicom_truncated', orthancId },
    ],
  });
  const gateway = page.getByRole('group', { name: 'Gateway CT room' });
  await expect(gateway).toContainText('Online');
  await expect(gateway).toContainText('2 studies · 310 files');
  await clickButton(page, 'Show refused files');
  await expect(page.getByText(orthancId)).toBeVisible();
  await clickButton(page.getByRole('dialog'), 'Close');

  server.clock.setTime(new Date(Date.now() + 6 * MINUTE_MS));
  await runScheduledChecks(server, tenant);
  await expect(gateway).toContainText('Offline');

  await openApp(page, tenant.admin);
  await openSection(page, 'Alerts');
  await clickButton(page, 'Gateway offline');
  await expect(page).toHaveURL(/\/admin\/scanners$/);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
});
