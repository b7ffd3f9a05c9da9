import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { createTestDoctor } from '../../../dev/fixtures/doctors.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import {
  clickButton,
  fillPatientForm,
  getTextbox,
} from '../../support/patientForm.ts';
import { uploadStudy } from '../../support/uploadSteps.ts';

// The other tests run without animations.
test.use({ reducedMotion: 'no-preference' });

test('registers, books, marks arrived, records, orders, uploads, invoices and marks paid without retyping', async ({
  page,
  tenant,
}) => {
  await createTestDoctor(tenant, { phone: '020 7946 0321' });
  await openApp(page, tenant.staff, 'patients');

  await test.step('register', async () => {
    await clickButton(page, 'Add patient');
    await fillPatientForm(page);
    await clickButton(page, 'Save');
    await expect(
      page.getByRole('heading', { name: 'Zoë Wójcik' }),
    ).toBeVisible();
  });

  await test.step('book and mark arrived', async () => {
    await clickButton(page, 'Book appointment');
    await expect(page.getByLabel('Doctor: Dr Priya Raman')).toBeVisible();
    await page.getByLabel('Time', { exact: true }).fill('10:00');
    await clickButton(page, 'Book appointment');
    await clickButton(page, 'Mark arrived');
  });

  await test.step('record the visit', async () => {
    await clickButton(page, 'Record the visit');
    await expect(page.getByLabel('Time', { exact: true })).toHaveValue('10:00');
    await getTextbox(page, 'Reason').fill('Cough for three weeks');
    await clickButton(page, 'Save');
  });

  await test.step('order the study and upload it', async () => {
    await clickButton(page, 'Order study');
    await expect(getTextbox(page, 'Clinical history')).toHaveValue(
      'Cough for three weeks',
    );
    await expect(getTextbox(page, 'Referrer')).toHaveValue('Dr Priya Raman');
    await expect(getTextbox(page, 'Callback number')).toHaveValue(
      '+44 20 7946 0321',
    );
    await clickButton(page, 'Modality: Choose');
    await clickButton(page, /^CT/);
    await getTextbox(page, 'Body part').fill('Chest');
    await clickButton(page, 'Place order');
    await clickButton(page, 'Upload images');
    const patient = {
      firstName: 'Zoë',
      lastName: 'Wójcik',
      birthDate: '1970-01-01',
      sex: 'F',
    };
    await uploadStudy(page, buildTestStudy({ patient }).series[0].files);
    await clickButton(page, 'Back');
  });

  await test.step('invoice and mark paid', async () => {
    await clickButton(page, 'Create invoice');
    await expect(getTextbox(page, 'Description').last()).toHaveValue(
      'CT Chest',
    );
    await getTextbox(page, /^Unit price/)
      .first()
      .fill('30');
    await getTextbox(page, /^Unit price/)
      .last()
      .fill('100');
    await getTextbox(page, 'Tax (%)').fill('10');
    await clickButton(page, 'Save');
    await clickButton(page, 'Issue invoice');
    await clickButton(page, 'Mark paid');
    await page.getByRole('radio', { name: 'Card' }).click();
    await clickButton(page, 'Confirm payment');
    await expect(page.getByRole('dialog')).toBeHidden();
    await clickButton(page, 'Back');
  });

  await test.step('open each record from the timeline', async () => {
    await clickButton(page, /^Zoë Wójcik NG-000001/);
    for (const [name, path] of [
      [/^Dr Priya Raman Arrived/, '/appointments/'],
      [/^Cough for three weeks/, '/visits/'],
      [/^CT Chest NG\d{9} .*Unassigned/, '/cases/'],
      [/143\.00 INV-NG-00001 Paid/, '/invoices/'],
    ]) {
      await clickButton(page.getByRole('group', { name: 'Timeline' }), name);
      await expect(page).toHaveURL(new RegExp(path));
      await clickButton(page, 'Back');
    }
  });

  await test.step('open the visit from its case', async () => {
    await clickButton(
      page.getByRole('group', { name: 'Timeline' }),
      /^CT Chest/,
    );
    await clickButton(page, 'Case actions');
    await clickButton(page, 'Open the visit');
    await expect(page).toHaveURL(/\/visits\//);
  });
});
