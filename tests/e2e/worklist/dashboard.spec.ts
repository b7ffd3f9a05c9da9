import { readFile } from 'node:fs/promises';
import { setCaseColumns } from '../../../dev/fixtures/cases.ts';
import { createWaitingCase } from '../../../dev/fixtures/worklist.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';

test('charts and exports turnaround, and opens the counted cases @desktop', async ({
  page,
  server,
  tenant,
}) => {
  for (const [ageMinutes, turnaroundMinutes] of [
    [100, 20],
    [200, 40],
    [12_000, 60],
  ]) {
    const caseId = await createWaitingCase(server, tenant, {
      priority: 'stat',
    });
    const uploadTime = Date.now() - ageMinutes * 60_000;
    await setCaseColumns(server, caseId, {
      status: 'final',
      assigneeId: tenant.radiologist.userId,
      uploadedAt: new Date(uploadTime),
      finalizedAt: new Date(uploadTime + turnaroundMinutes * 60_000),
    });
  }
  await openApp(page, tenant.admin);
  for (const name of [
    'Mean turnaround: 30 min',
    '90th percentile: 38 min',
    'On time: 50%',
  ]) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  await expect(
    page.getByRole('img', { name: /^Median turnaround\..*1 h(?! \d)/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('group', { name: 'By radiologist' }),
  ).toContainText('3 reports · median 40 min');

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export statistics' }).click();
  expect(
    await readFile(await (await downloadPromise).path(), 'utf8'),
  ).toContain('Radiologist,Amara Okafor,3,40.0,40.0,56.0,33.3\r\n');

  await page.getByRole('button', { name: 'Final: 2' }).click();
  await expect(page.getByRole('article')).toHaveCount(2);
});
