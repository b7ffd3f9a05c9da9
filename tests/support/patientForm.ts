export const getTextbox = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

export const clickButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).first().click();

/** Fills the required fields of the patient form, except the suggested MRN. */
export async function fillPatientForm(page) {
  await getTextbox(page, 'First name').fill('Zoë');
  await getTextbox(page, 'Last name').fill('Wójcik');
  await getTextbox(page, 'Date of birth').pressSequentially('01011970');
  await page.getByRole('radio', { name: 'Female' }).click();
}
