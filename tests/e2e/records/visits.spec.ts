import { worklistRoutes } from '@sagitta/core/worklist/routes.ts';
import { createTestDoctor } from '../../../dev/fixtures/doctors.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import {
  clickButton,
  fillPatientForm,
  getTextbox,
} from '../../support/patientForm.ts';

test("records a walk-in visit in the location's time, edits it, and orders and edits a study @desktop", async ({
  page,
  server,
  tenant,
}) => {
  const locationId = tenant.otherLocation.id;
  await createTestPatient(tenant, { locationId });
  for (const name of ['Dr Priya Raman', 'Dr Owen Hale'])
    await createTestDoctor(tenant, { name, locationIds: [locationId] });
  await openApp(page, tenant.admin, 'visits');
  await clickButton(page, 'Record visit');
  await clickButton(page, 'Patient: Choose');
  await clickButton(page, /^Ada Lindqvist/);
  await clickButton(page, 'Doctor: Choose');
  await clickButton(page, /^Dr Priya Raman/);
  await page.getByLabel('Date', { exact: true }).fill('2026-07-01');
  await page.getByLabel('Time', { exact: true }).fill('09:30');
  await getTextbox(page, 'Reason').fill('Knee pain');
  await clickButton(page, 'Save');

  await clickButton(page, 'Edit visit');
  await getTextbox(page, 'Notes').fill('Locks on stairs');
  await clickButton(page, 'Save');
  await clickButton(page, 'Order study');
  await expect(getTextbox(page, 'Clinical history')).toHaveValue(
    'Knee pain\nLocks on stairs',
  );
  await clickButton(page, 'Modality: Choose');
  await clickButton(page, /^MR/);
  await getTextbox(page, 'Body part').fill('Left knee');
  await getTextbox(page, 'Accession number').fill('RIS-204');
  await clickButton(page, 'Place order');

  await clickButton(page, 'Edit order');
  await page.getByRole('radio', { name: 'Urgent' }).click();
  await clickButton(page, 'Save');
  await expect(
    page.getByRole('button', {
      name: /^MR Left knee RIS-204 Urgent Awaiting images/,
    }),
  ).toBeVisible();
  const { items } = await tenant.otherRadiologist.api.callRoute(
    worklistRoutes.listCases,
  );
  expect(items).toMatchObject([
    { priority: 'urgent', accessionNumber: 'RIS-204' },
  ]);
  expect(
    await server.ownerDb
      .selectFrom('visits')
      .select('date')
      .where('locationId', '=', locationId)
      .execute(),
  ).toEqual([{ date: '2026-07-01T07:30:00.000Z' }]);
});

test(
  'registers a patient from the picker without leaving the visit',
  { tag: '@phone' },
  async ({ page, tenant }) => {
    await openApp(page, tenant.staff, 'visits/form');
    await getTextbox(page, 'Reason').fill('Knee pain');
    await clickButton(page, 'Patient: Choose');
    await clickButton(page, 'Add patient');
    await fillPatientForm(page);
    await clickButton(page, 'Close');
    await clickButton(page, 'Keep editing');
    await clickButton(page.getByRole('dialog'), 'Save');
    await expect(
      page.getByRole('button', { name: 'Patient: Zoë Wójcik · NG-000001' }),
    ).toBeVisible();
    await expect(getTextbox(page, 'Reason')).toHaveValue('Knee pain');
  },
);
