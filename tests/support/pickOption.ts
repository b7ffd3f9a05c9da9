/** Opens a picker field and picks an option, after searching for `query` if it is given. */
export async function pickOption(page, fieldName, optionName, query) {
  await page
    .getByRole('button', { name: new RegExp(`^${fieldName}(:|$)`) })
    .click();
  const picker = page.getByRole('dialog').last();
  if (query) await picker.getByRole('searchbox').fill(query);
  await picker.getByRole('button', { name: optionName }).click();
}
