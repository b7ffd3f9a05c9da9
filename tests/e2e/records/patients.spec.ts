import { patientRoutes } from '@sagitta/core/patients/routes.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import {
  clickButton,
  fillPatientForm,
  getTextbox,
} from '../../support/patientForm.ts';

const listPatients = async (user) =>
  (await user.api.callRoute(patientRoutes.listPatients)).items;

test('shows "MRN already exists" and saves nothing, then offers a free MRN', async ({
  page,
  tenant,
}) => {
  await createTestPatient(tenant, { mrn: 'NG-000007' });
  await openApp(page, tenant.admin, 'patients');
  await clickButton(page, 'Add patient');
  await clickButton(page, 'Location: Choose');
  await clickButton(page, 'Northgate Imaging');
  await expect(getTextbox(page, 'MRN')).toHaveValue('NG-000008');
  await fillPatientForm(page);
  await getTextbox(page, 'MRN').fill(' ng-000007 ');
  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('MRN already exists');
  expect(await listPatients(tenant.admin)).toHaveLength(1);

  await clickButton(page, 'Use NG-000008');
  await page.getByRole('button', { name: 'Save' }).dblclick();
  await expect(page.getByRole('heading', { name: 'Zoë Wójcik' })).toBeVisible();
  expect(await listPatients(tenant.admin)).toHaveLength(2);
});

test('moves to the next text field on Enter, replaces a line or continues a text, and saves nothing @desktop', async ({
  page,
  tenant,
}) => {
  await openApp(page, tenant.staff, 'patients/form');
  await expect(getTextbox(page, 'MRN')).toHaveValue('NG-000001');
  await page.getByRole('radio', { name: 'Female' }).click();
  await getTextbox(page, 'First name').focus();
  for (const [text, nextName] of [
    ['Zoë', 'Last name'],
    ['Wójcik', 'Date of birth'],
    ['01011970', 'MRN'],
  ]) {
    await page.keyboard.type(`${text}\n`);
    await expect(getTextbox(page, nextName)).toBeFocused();
  }
  await expect(getTextbox(page, 'Date of birth')).toHaveValue('01/01/1970');
  await page.keyboard.type('X-77');
  await expect(getTextbox(page, 'MRN')).toHaveValue('X-77');

  await getTextbox(page, 'Notes').fill('One');
  await getTextbox(page, 'E-mail').focus();
  await page.keyboard.type('\n\nTwo');
  await expect(getTextbox(page, 'Notes')).toHaveValue('One\nTwo');
  expect(await listPatients(tenant.staff)).toEqual([]);
});

test(
  'masks dates and phone numbers, warns of a duplicate and asks before discarding',
  { tag: '@phone' },
  async ({ page, tenant }) => {
    await createTestPatient(tenant, {
      firstName: 'Zoe',
      lastName: 'Wojcik',
      birthDate: '1961-04-03',
    });
    await openApp(page, tenant.staff, 'patients/form');
    await expect(getTextbox(page, 'MRN')).toHaveValue('NG-000001');
    await clickButton(page, 'Back');
    await page.getByRole('tab', { name: 'Patients' }).click();
    await clickButton(page, 'Add patient');
    await fillPatientForm(page);
    const birthDate = getTextbox(page, 'Date of birth');
    await expect(birthDate).toHaveValue('01/01/1970');

    for (const [text, expectedError] of [
      ['3/4/61', /as DD\/MM\/YYYY, with all four digits/],
      ['1 Jan 2190', /can’t be in the future/],
    ]) {
      await birthDate.fill(text);
      await clickButton(page, 'Save');
      await expect(page.getByRole('alert')).toHaveText(expectedError);
    }
    await birthDate.clear();
    await birthDate.pressSequentially('3.4.1961');
    await expect(birthDate).toHaveValue('03/04/1961');
    await expect(page.getByText('Possible duplicate')).toBeVisible();

    await getTextbox(page, 'Phone').pressSequentially('02079460');
    await expect(getTextbox(page, 'Phone')).toHaveValue('020 7946 0');
    await clickButton(page, 'Save');
    await expect(page.getByText(/Enter a valid phone number/)).toBeVisible();

    await clickButton(page, 'Back');
    await clickButton(page, 'Keep editing');
    await expect(getTextbox(page, 'Last name')).toHaveValue('Wójcik');
  },
);

for (const [timezoneId, locale, order, expectedText] of [
  ['Pacific/Kiritimati', 'en-GB', 'DD/MM/YYYY', '1 Jan 1970'],
  ['America/Los_Angeles', 'en-US', 'MM/DD/YYYY', 'Jan 1, 1970'],
  ['Asia/Kolkata', 'en-IN', 'DD/MM/YYYY', '1 Jan 1970'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId, locale });

    test(
      'registers the first patient without shifting the birth date',
      { tag: '@phone' },
      async ({ page, tenant }) => {
        await openApp(page, tenant.staff, 'patients');
        await expect(page.getByText('Add your first patient')).toBeVisible();
        await clickButton(page, 'Add patient');
        await fillPatientForm(page);
        await expect(page.getByText(order)).toBeVisible();
        await clickButton(page, 'Save');
        await expect(
          page.getByText(expectedText, { exact: true }),
        ).toBeVisible();
        await clickButton(page, 'Edit patient');
        await expect(getTextbox(page, 'Date of birth')).toHaveValue(
          '01/01/1970',
        );
        expect(await listPatients(tenant.staff)).toMatchObject([
          { birthDate: '1970-01-01' },
        ]);
      },
    );
  });
}

test("merges a colleague's edit, and asks about the field that both changed @phone", async ({
  page,
  tenant,
}) => {
  const patient = await createTestPatient(tenant);
  await openApp(page, tenant.staff, `patients/${patient.id}`);
  await clickButton(page, 'Edit patient');
  await getTextbox(page, 'E-mail').fill('ada@example.org');
  await getTextbox(page, 'First name').fill('Adela');
  await getTextbox(page, 'Notes').fill('Prefers mornings');
  await tenant.admin.api.callRoute(patientRoutes.updatePatient, {
    params: patient,
    body: {
      revision: 1,
      phone: '020 7946 0018',
      firstName: 'Adah',
      notes: 'Has a pacemaker',
    },
  });
  await clickButton(page, 'Save');
  const dialog = page.getByRole('dialog');
  await expect(dialog.getByRole('radiogroup')).toHaveCount(2);
  await dialog.getByRole('radio', { name: 'Yours Adela' }).click();
  await dialog.getByRole('radio', { name: 'Theirs Has a pacemaker' }).click();
  await clickButton(dialog, 'Save');
  await expect(
    page.getByRole('heading', { name: 'Adela Lindqvist' }),
  ).toBeVisible();
  expect(
    await tenant.admin.api.callRoute(patientRoutes.getPatient, {
      params: patient,
    }),
  ).toMatchObject({
    email: 'ada@example.org',
    phone: '+442079460018',
    notes: 'Has a pacemaker',
  });
});

test(
  'keeps what was typed after a save whose response was lost',
  { tag: '@desktop' },
  async ({ page, tenant }) => {
    await openApp(page, tenant.staff, 'patients/form');
    await fillPatientForm(page);
    await page.route(
      '**/patients',
      async (route) => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
    await clickButton(page, 'Save');
    await expect(page.getByText(/can’t reach the server/)).toBeVisible();
    await getTextbox(page, 'Last name').fill('Wójcik-Hale');
    await clickButton(page, 'Save');
    await expect(
      page.getByRole('heading', { name: 'Zoë Wójcik-Hale' }),
    ).toBeVisible();
    expect(await listPatients(tenant.staff)).toMatchObject([
      { lastName: 'Wójcik-Hale', mrn: 'NG-000001' },
    ]);
  },
);

test(
  'links and unlinks a second location from the pane, which survives a reload',
  { tag: '@desktop' },
  async ({ page, tenant }) => {
    const { id } = await createTestPatient(tenant);
    await openApp(page, tenant.admin, 'patients');
    await clickButton(page, /^Ada Lindqvist/);
    await expect(page).toHaveURL(new RegExp(id));
    await page.reload();
    const pane = page.getByRole('complementary', { name: 'Patient overview' });
    await clickButton(pane, 'Link to another location');
    await clickButton(page, 'Vistula Diagnostics');
    await clickButton(page, 'Link patient');
    await expect(pane.getByText('Vistula Diagnostics')).toBeVisible();
    expect(await listPatients(tenant.otherStaff)).toMatchObject([{ id }]);

    await clickButton(pane, 'Unlink from Vistula Diagnostics');
    await clickButton(page, 'Unlink patient');
    await expect(pane.getByText('Link to another location')).toBeVisible();
    expect(await listPatients(tenant.otherStaff)).toEqual([]);
  },
);
