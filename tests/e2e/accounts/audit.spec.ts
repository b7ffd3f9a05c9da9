import { readFile } from 'node:fs/promises';
import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { parse } from 'csv-parse/sync';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import { changeMembership } from '../../../dev/fixtures/tenants.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import { pickOption } from '../../support/pickOption.ts';
import { getButton, getField } from '../../support/signIn.ts';

/** On a phone, the filters are in a sheet. */
async function applyFilters({ page, isMobile }, changeFilters) {
  if (isMobile) await getButton(page, 'Filters').click();
  await changeFilters();
  if (isMobile) await getButton(page, 'Show events').click();
}

test('shows events by name, filters them and exports the result', async ({
  page,
  isMobile,
  tenant,
}) => {
  const { id: patientId } = await createTestPatient(tenant, {
    lastName: 'Quayle',
  });
  const params = await createTestCase(tenant, { patientId });
  await createTestCase(tenant, { bodyPart: 'Knee' });
  await tenant.otherStaff.api.fetchRoute(caseRoutes.getCase, { params });
  await changeMembership(tenant.admin, tenant.staff, { role: 'radiologist' });

  await openApp(page, tenant.admin, 'admin/audit');
  const rows = page.getByRole('article');
  await expect(rows.first()).toContainText(
    'Tom Ellery Role: Centre staff → Radiologist',
  );
  await expect(page.getByRole('main')).not.toContainText(
    /[\da-f]{8}-[\da-f]{4}|\w_\w/,
  );

  await applyFilters({ page, isMobile }, () =>
    pickOption(page, 'User', 'Kasia Wróbel'),
  );
  await expect(rows).toHaveText([/Was refused access.*CT Chest/]);
  await applyFilters({ page, isMobile }, async () => {
    await pickOption(page, 'User', 'Anyone');
    await pickOption(page, 'Patient', 'Quayle');
    await pickOption(page, 'Action', 'Created a case', 'case');
  });
  await expect(rows).toHaveText([/Created a case.*Quayle/s]);

  const downloadStart = page.waitForEvent('download');
  await getButton(page, 'Export CSV').click();
  const file = await readFile(await (await downloadStart).path());
  expect(parse(file, { bom: true, columns: true })).toMatchObject([
    { User: 'Helen Marsh', Action: 'case_created', Patient: 'Ada Quayle' },
  ]);
  await applyFilters({ page, isMobile }, () =>
    pickOption(page, 'Action', 'Exported the audit log', 'export'),
  );
  await expect(rows).toHaveText([/Exported the audit log/]);
});

test("filters by whole days of the device's time zone @desktop", async ({
  page,
  isMobile,
  server,
  tenant,
}) => {
  // In July, London is one hour ahead of UTC.
  for (const [time, bodyPart] of [
    ['2026-07-01T22:59Z', 'Head'],
    ['2026-07-01T23:01Z', 'Neck'],
    ['2026-07-02T22:59Z', 'Hip'],
    ['2026-07-02T23:01Z', 'Knee'],
  ]) {
    server.clock.setTime(time);
    await createTestCase(tenant, { bodyPart });
  }
  server.clock.setTime(new Date());
  await openApp(page, tenant.admin, 'admin/audit');
  await expect(
    page.getByRole('tab', { name: 'Admin', selected: true }),
  ).toBeVisible();
  await applyFilters({ page, isMobile }, async () => {
    await getField(page, 'To').fill('01/07/2026');
    await getField(page, 'From').fill('02/07/2026');
    await expect(
      page.getByText('This date is before the first one.'),
    ).toBeVisible();
    await getField(page, 'To').fill('02/07/2026');
  });
  await expect(
    page.getByRole('article').filter({ hasText: 'Created a case' }),
  ).toHaveText([/Hip/, /Neck/]);
});
