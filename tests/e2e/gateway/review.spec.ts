import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { receptionRoutes } from '@sagitta/core/reception/routes.ts';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import {
  createTestApiKey,
  forwardStudy,
  storeFiles,
} from '../../../dev/fixtures/reception.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';

const clickButton = (page, name) => page.getByRole('button', { name }).click();

/** Sends a study of an unknown patient without a birth date, and returns its review. */
async function sendIncompleteStudy(tenant) {
  await forwardStudy(
    await createTestApiKey(tenant),
    buildTestStudy({
      patient: {
        firstName: 'Jon',
        lastName: 'Okafor',
        birthDate: '',
        patientId: 'P-9',
      },
    }),
  );
  const { items } = await tenant.staff.api.callRoute(
    receptionRoutes.listStudyReviews,
  );
  return items.at(-1);
}

async function confirmMatch(page, buttonName) {
  await clickButton(page, 'Continue');
  await expect(page.getByRole('button', { name: buttonName })).toBeDisabled();
  await page.getByRole('checkbox', { name: 'I have checked' }).click();
  await clickButton(page, buttonName);
}

async function getOpenedCase(page, tenant) {
  await page.waitForURL(/\/cases\//);
  return tenant.staff.api.callRoute(caseRoutes.getCase, {
    params: { id: page.url().split('/').at(-1) },
  });
}

test('matches a STOW-RS study with another birth date to its order', async ({
  page,
  tenant,
}) => {
  const patient = await createTestPatient(tenant, { externalId: 'P-1' });
  const order = await createTestCase(tenant, {
    patientId: patient.id,
    accessionNumber: 'A100',
  });
  const apiKey = await createTestApiKey(tenant);
  await openApp(page, tenant.staff, 'worklist');
  await expect(page.getByRole('article')).toHaveCount(1);

  const study = buildTestStudy({
    patient: { patientId: 'P-1', birthDate: '1961-04-28' },
    attributes: { AccessionNumber: 'A100', RequestedProcedurePriority: 'STAT' },
  });
  expect((await storeFiles(apiKey, study.files)).ok).toBe(true);
  await clickButton(page, '1 study needs review');
  const row = page.getByRole('button', { name: 'Details differ' });
  await expect(row).toContainText('Ada Lindqvist');
  await expect(row).toContainText('STAT');
  await row.click();

  await expect(page.getByRole('radio')).toHaveCount(2);
  await page.reload();
  const orderCard = page.getByRole('radio', { name: 'Open order' });
  await expect(orderCard).toContainText(
    '23 Apr 1961, but the files say 28 Apr 1961',
  );
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await orderCard.click();
  await confirmMatch(page, 'Add to the order');
  expect(await getOpenedCase(page, tenant)).toMatchObject({
    id: order.id,
    patient: { birthDate: '1961-04-23' },
  });
  await expect(page.getByText('Arriving from a scanner')).toBeVisible();

  await forwardStudy(apiKey, study);
  await expect(page.getByText('Arriving from a scanner')).toHaveCount(0);
  expect(await getOpenedCase(page, tenant)).toMatchObject({
    status: 'unassigned',
    series: { length: 3 },
  });
});

test('opens a study from its alert, and registers its patient @phone', async ({
  page,
  tenant,
}) => {
  await sendIncompleteStudy(tenant);
  await openApp(page, tenant.staff, 'notifications');
  await clickButton(page, /needs review.*J\. ?O\./);
  await clickButton(page, 'Register as a new patient');
  await expect(page.getByLabel('Last name')).toHaveValue('Okafor');
  await page
    .getByRole('textbox', { name: 'Date of birth' })
    .pressSequentially('03021980');
  await clickButton(page, 'Register and create case');
  expect(await getOpenedCase(page, tenant)).toMatchObject({
    status: 'unassigned',
    patient: { firstName: 'Jon', lastName: 'Okafor', birthDate: '1980-02-03' },
  });
});

test("offers a searched patient's open order @desktop", async ({
  page,
  tenant,
}) => {
  const order = await createTestCase(tenant);
  await sendIncompleteStudy(tenant);
  await openApp(page, tenant.staff);
  await clickButton(page, '1 study needs review');
  await clickButton(page, 'Jon Okafor');
  await clickButton(page, 'Find another patient');
  await clickButton(page.getByRole('dialog'), 'Ada Lindqvist');
  const orderCard = page.getByRole('radio', { name: 'Open order' });
  await expect(orderCard).toContainText('but the files say Jon Okafor');
  await expect(orderCard).not.toBeChecked();
  await orderCard.click();
  await confirmMatch(page, 'Add to the order');
  expect((await getOpenedCase(page, tenant)).id).toBe(order.id);
});

test('discards a study after confirmation, and says when a colleague was first @phone', async ({
  page,
  tenant,
}) => {
  const { id } = await sendIncompleteStudy(tenant);
  await openApp(page, tenant.staff, `worklist/review/${id}`);
  await clickButton(page, 'Discard study');
  await clickButton(page.getByRole('dialog'), 'Discard study');
  await expect(page.getByText('Nothing needs review')).toBeVisible();

  const review = await sendIncompleteStudy(tenant);
  await clickButton(page, 'Jon Okafor');
  await expect(page.getByText('Whose study is this?')).toBeVisible();
  const patient = await createTestPatient(tenant);
  await tenant.admin.api.callRoute(receptionRoutes.resolveStudyReview, {
    params: review,
    body: { resolution: 'patient', patientId: patient.id },
  });
  await expect(page.getByText('A colleague has already matched')).toBeVisible();
  await clickButton(page, 'Open the case');
  expect((await getOpenedCase(page, tenant)).patientId).toBe(patient.id);
});
