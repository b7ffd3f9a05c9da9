import { createTestCase, setCaseColumns } from '../../../dev/fixtures/cases.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import { createTestTenant } from '../../../dev/fixtures/tenants.ts';
import {
  assignTestCases,
  createWaitingCase,
} from '../../../dev/fixtures/worklist.ts';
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
  await expect(
    page.getByText('No cases yet. They appear here as your centres send them.'),
  ).toBeVisible();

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
  // The later urgent case doesn't replace the alarm.
  await expect(page.getByRole('alert')).toContainText('STAT case');

  await page.getByRole('searchbox').fill('zolc');
  await expect(rows).toHaveText([/MR Knee/]);
  // On a phone, a click would wait for the alarm's toast to leave.
  await page.getByRole('button', { name: 'Filters' }).press('Enter');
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

test('a STAT case alerts its radiologists and tops the worklist', async ({
  page,
  server,
  tenant,
}) => {
  await createWaitingCase(server, tenant, { priority: 'urgent' }, 300);
  await openApp(page, tenant.radiologist, 'worklist');
  const rows = page.getByRole('article');
  await expect(rows).toHaveText([/Urgent.*1 h \d min late/]);

  await createWaitingCase(server, tenant, { priority: 'stat' });
  await expect(rows).toHaveText([/STAT.*(29|30) min left/, /Urgent/]);
  await expect(rows.first()).toContainText('Unassigned');
  await openSection(page, 'Alerts, 2 unread');
  await expect(rows.first()).toContainText('STAT case waiting');
});

test('keeps the order of rows under the pointer @desktop', async ({
  page,
  server,
  tenant,
}) => {
  await createWaitingCase(server, tenant);
  await openApp(page, tenant.radiologist, 'worklist');
  const rows = page.getByRole('article');
  await rows.hover();
  // Keeps the pointer active however long the next steps take.
  const timerId = await rows.evaluate((row) =>
    setInterval(
      () =>
        row.dispatchEvent(new PointerEvent('pointermove', { bubbles: true })),
      100,
    ),
  );
  await createWaitingCase(server, tenant, { priority: 'stat' });
  await expect(
    page.getByRole('button', { name: 'Show updates' }),
  ).toBeVisible();
  await expect(rows).toHaveText([/Routine/]);

  await page.evaluate((id) => clearInterval(id), timerId);
  await expect(rows).toHaveText([/STAT/, /Routine/]);
});

test('blocks presses after a live update changes the height of a row', async ({
  page,
  server,
}) => {
  const displayName =
    'dr hab. n. med. Małgorzata Brzęczyszczykiewicz-Wiśniewska';
  const tenant = await createTestTenant(server, {
    users: { radiologist: { displayName } },
  });
  const caseId = await createWaitingCase(server, tenant);
  await openApp(page, tenant.staff, 'worklist');
  const row = page.getByRole('article');
  await row.evaluate((element) => {
    const { x, y } = element.getBoundingClientRect();
    new MutationObserver(() => {
      window.wasRowCovered ||= !element.contains(
        document.elementFromPoint(x + 30, y + 20),
      );
    }).observe(document.body, { childList: true, subtree: true });
  });

  await assignTestCases(tenant, [caseId], tenant.radiologist);
  await expect.poll(() => page.evaluate(() => window.wasRowCovered)).toBe(true);
  await row.getByText(displayName).click();
  await expect(page).toHaveURL(new RegExp(`cases/${caseId}$`));
});

test('persists the filters, but not the search text @phone', async ({
  page,
  tenant,
}) => {
  await openApp(page, tenant.radiologist, 'worklist');
  await page.getByRole('searchbox').fill('Lindqvist');
  const tab = page.getByRole('radio', { name: 'Awaiting final' });
  await tab.click();
  await expect(tab).toBeChecked();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    'Lindqvist',
  );
  await page.reload();
  await expect(tab).toBeChecked();
  await expect(page.getByRole('searchbox')).toHaveValue('');
});
