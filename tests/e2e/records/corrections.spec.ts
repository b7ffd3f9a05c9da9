import { patientRoutes } from '@sagitta/core/patients/routes.ts';
import { createTestAppointment } from '../../../dev/fixtures/appointments.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { createTestInvoice } from '../../../dev/fixtures/invoices.ts';
import {
  createTestPatient,
  linkTestPatient,
} from '../../../dev/fixtures/patients.ts';
import { createTestVisit } from '../../../dev/fixtures/visits.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import { clickButton, getTextbox } from '../../support/patientForm.ts';

async function deleteRecord(page, buttonName) {
  await clickButton(page, buttonName);
  await clickButton(page, 'Delete permanently');
}

test('deletes each kind of record, and says why one cannot go yet', async ({
  page,
  tenant,
}) => {
  const { id: appointmentId, patientId } = await createTestAppointment(tenant);
  const { id: visitId } = await createTestVisit(tenant, {
    patientId,
    appointmentId,
  });
  await createTestCase(tenant, { patientId, visitId });
  await createTestInvoice(tenant, { visitId });
  await openApp(page, tenant.staff, 'patients');
  await page.getByText(/Lindqvist/).click();

  await deleteRecord(page, 'Delete patient');
  await expect(page.getByRole('dialog')).toContainText('delete them first');
  await clickButton(page, 'Don’t delete');

  await clickButton(page, /^Persistent cough/);
  await clickButton(page, /^CT Chest/);
  await clickButton(page, 'Case actions');
  await deleteRecord(page, 'Delete order');
  await clickButton(page, /143\.00/);
  await deleteRecord(page, 'Delete draft');
  await deleteRecord(page, 'Delete visit');
  await clickButton(page, /^Dr Priya Raman Arrived/);
  await deleteRecord(page, 'Delete appointment');

  await page.route(
    `**/patients/${patientId}`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await deleteRecord(page, 'Delete patient');
  await expect(page.getByRole('dialog')).toContainText('connection');
  await clickButton(page, 'Delete permanently');
  await expect(page.getByText('Add your first patient')).toBeVisible();
});

test('merges a duplicate once the admin has confirmed it @phone', async ({
  page,
  tenant,
}) => {
  const patient = await createTestPatient(tenant, { mrn: 'NG-000001' });
  const duplicate = await createTestPatient(tenant, {
    mrn: 'NG-000002',
    birthDate: '1961-04-28',
    notes: 'Has a pacemaker',
  });
  await createTestVisit(tenant, { patientId: duplicate.id });
  await openApp(page, tenant.admin, `patients/${patient.id}`);
  await clickButton(page, 'Patient actions');
  await clickButton(page, 'Merge a duplicate');
  const sheet = page.getByRole('dialog', { name: 'Merge a duplicate' });
  await sheet.getByRole('button', { name: 'Ada Lindqvist' }).click();
  await expect(sheet).toContainText('differ in: date of birth.');
  await expect(
    sheet.getByRole('button', { name: 'Merge patients' }),
  ).toBeDisabled();
  await sheet.getByRole('checkbox').click();
  await clickButton(sheet, 'Merge patients');
  await expect(page.getByText('Has a pacemaker')).toBeVisible();
  await expect(page.getByText('Persistent cough')).toBeVisible();
});

test("edits one centre's notes without touching the other's @desktop", async ({
  page,
  tenant,
}) => {
  const patient = await createTestPatient(tenant, { notes: 'Owes us 200' });
  await linkTestPatient(tenant, patient);
  const { name } = tenant.otherLocation;
  await openApp(page, tenant.admin, `patients/${patient.id}`);
  await clickButton(page, `Edit the ID and notes at ${name}`);
  await expect(getTextbox(page, 'Notes')).toHaveValue('');
  await getTextbox(page, 'Notes').fill('Has a pacemaker');
  await clickButton(page, 'Save');
  await expect(page.getByText(`Notes · ${name}`)).toBeVisible();
  expect(
    await tenant.staff.api.callRoute(patientRoutes.getPatient, {
      params: patient,
    }),
  ).toMatchObject({ notes: 'Owes us 200', otherNotes: [] });
});
