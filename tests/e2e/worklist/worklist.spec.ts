import { createTestCase, setCaseColumns } from '../../../dev/fixtures/cases.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import {
  expect,
  openApp,
  openSection,
  test,
} from '../../support/browserTest.ts';

test('lists new cases live in priority order, and filters them', async ({
  page,
  tenant,
}) => {
  await openApp(page, tenant.radiologist, 'worklist');
  await expect(page.getByText('No cases yet — upload a study')).toBeVisible();

  for (const [priority, modality, bodyPart, lastName] of [
    ['routine', 'MR', 'Knee', 'Żółć'],
    ['stat', 'CT', 'Head', 'Berg'],
    ['urgent', 'CT', 'Chest', 'Diaz'],
  ]) {
    const { id: patientId } = await createTestPatient(tenant, { lastName });
    await createTestCase(tenant, { patientId, priority, modality, bodyPart });
  }
  const rows = page.getByRole('article');
  await expect(rows).toHaveText([/CT Head/, /CT Chest/, /MR Knee/]);
  await expect(rows.first()).toContainText('A.B.');
  await expect(rows.first()).toContainText('Awaiting images');
  await expect(rows.first()).not.toContainText('Berg');

  await page.getByRole('searchbox').fill('zolc');
  await expect(rows).toHaveText([/MR Knee/]);
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('button', { name: 'Modality' }).click();
  await page.getByRole('button', { name: 'CT – Computed tomography' }).click();
  await page.getByRole('button', { name: 'Show cases' }).click();
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(rows).toHaveCount(3);
});

test('opens the counted cases from a dashboard tile, and lists alerts', async ({
  page,
  server,
  tenant,
}) => {
  for (const priority of ['stat', 'routine']) {
    const { id } = await createTestCase(tenant, { priority });
    await setCaseColumns(server, id, {
      status: 'unassigned',
      uploadedAt: new Date(),
    });
  }
  await openApp(page, tenant.radiologist);
  await expect(
    page.getByRole('button', { name: 'Unassigned: 2' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Urgent waiting: 1' }).click();
  await expect(page).toHaveURL(/\/app\/worklist$/);
  await expect(page.getByRole('article')).toHaveText([/STAT/]);

  await openSection(page, 'Alerts, 1 unread');
  await expect(page.getByRole('article')).toHaveText([/STAT case waiting/]);
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(
    page.getByRole('tab', { name: 'Alerts', exact: true }),
  ).toBeVisible();
});
