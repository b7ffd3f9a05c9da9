import { readFile } from 'node:fs/promises';
import { billingRoutes } from '@sagitta/core/billing/routes.ts';
import { createTestInvoice } from '../../../dev/fixtures/invoices.ts';
import { createTestVisit } from '../../../dev/fixtures/visits.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import { readPdfPages } from '../../support/readPdf.ts';

const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).last().click();
const getLineField = (page, lineNumber, label) =>
  page.getByRole('group', { name: `Line ${lineNumber}` }).getByLabel(label);
const getSavedTotal = (page) =>
  page.getByRole('group', { name: 'Total', exact: true });

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return readFile(await download.path());
}

test('totals 2 x 50 and 1 x 30 at 10% as 143.00, then issues, pays and locks it', async ({
  page,
  tenant,
}) => {
  await createTestVisit(tenant);
  await openApp(page, tenant.staff, 'billing');
  await pressButton(page, 'Create invoice');
  await pressButton(page, /^Ada Lindqvist/);
  await getLineField(page, 1, 'Unit price').fill('50,000');
  await getLineField(page, 1, 'Quantity').fill('2');
  await expect(
    page.getByText('could mean thousands or decimals'),
  ).toBeVisible();
  await getLineField(page, 1, 'Unit price').fill('50,00');
  await pressButton(page, 'Add line');
  await getLineField(page, 2, 'Description').fill('Report');
  await getLineField(page, 2, 'Unit price').fill('30');
  await test.step('a key that arrives before the timers of the focus stays', async () => {
    const taxField = page.getByLabel('Tax (%)');
    await taxField.fill('7');
    await taxField.blur();
    await taxField.evaluate(async (input) => {
      input.focus();
      document.execCommand('insertText', false, '1');
      await new Promise((resolve) => setTimeout(resolve, 10));
    });
    await page.keyboard.type('0');
    await expect(taxField).toHaveValue('10');
  });
  await expect(page.getByRole('status', { name: 'Total' })).toContainText(
    '143.00',
  );
  await pressButton(page, 'Save');
  await expect(getSavedTotal(page)).toContainText('143.00');

  await pressButton(page, 'Issue invoice');
  await pressButton(page, 'Mark paid');
  await page.getByRole('radio', { name: 'Card' }).click();
  await pressButton(page, 'Confirm payment');
  await expect(page.getByText('This invoice is locked')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit invoice' })).toBeHidden();
  const [text] = await readPdfPages(await downloadFile(page, 'Download PDF'));
  expect(text).toMatch(/INV-NG-00001.*Ada Lindqvist.*Card.*143\.00/s);
});

test(
  'follows the outstanding total, and exports the filtered list',
  { tag: '@desktop' },
  async ({ page, tenant }) => {
    for (const status of ['issued', 'issued', 'draft'])
      await createTestInvoice(tenant, { status });
    await openApp(page, tenant.staff, 'billing');
    await pressButton(page, /286\.00 outstanding/);
    await pressButton(page, /INV-NG-00001/);
    await pressButton(page, 'Void invoice');
    await pressButton(page.getByRole('dialog'), 'Void invoice');
    await pressButton(page, 'Back');
    await expect(page.getByText('143.00 outstanding')).toBeVisible();
    const csv = await downloadFile(page, 'Export CSV');
    expect(csv.toString().match(/INV-NG-\d+|Draft/g)).toEqual(['INV-NG-00002']);
  },
);

test(
  'asks which lines to keep when a colleague changed them too',
  { tag: '@desktop' },
  async ({ page, tenant }) => {
    const invoice = await createTestInvoice(tenant);
    await openApp(page, tenant.staff, `invoices/form?invoiceId=${invoice.id}`);
    await getLineField(page, 1, 'Quantity').fill('3');
    await page.getByLabel('Tax (%)').fill('20');
    await tenant.admin.api.callRoute(billingRoutes.updateInvoice, {
      params: invoice,
      body: {
        lines: [{ desc: 'MR Knee', qty: 1, unitPrice: 200 }],
        revision: 1,
      },
    });
    await pressButton(page, 'Save');
    await page.getByRole('radio', { name: 'MR Knee' }).click();
    await pressButton(page.getByRole('dialog'), 'Save');
    await expect(getSavedTotal(page)).toContainText('240.00');
  },
);

test(
  'prefills the last price, and saves once after a lost response',
  { tag: '@phone' },
  async ({ page, tenant }) => {
    await createTestInvoice(tenant);
    const { id: visitId } = await createTestVisit(tenant);
    await openApp(page, tenant.staff, `invoices/form?visitId=${visitId}`);
    await expect(getLineField(page, 1, 'Unit price')).toHaveValue('30.00');
    await page.route(
      '**/invoices',
      (route) => route.fetch().then(() => route.abort()),
      { times: 1 },
    );
    await page.getByRole('radio', { name: 'Issued' }).click();
    await pressButton(page, 'Save');
    await expect(page.getByText('can’t reach the server')).toBeVisible();
    await getLineField(page, 1, 'Quantity').fill('2');
    await pressButton(page, 'Save');
    await expect(getSavedTotal(page)).toContainText('66.00');
    const { items } = await tenant.staff.api.callRoute(
      billingRoutes.listInvoices,
      { query: { visitId } },
    );
    expect(items).toMatchObject([{ number: 'INV-NG-00001', total: '66.00' }]);
  },
);

test(
  'ignores the second click of a double click when Issue invoice has replaced Save',
  { tag: '@desktop' },
  async ({ page, tenant }) => {
    const { visitId } = await createTestInvoice(tenant);
    await openApp(page, tenant.staff, `invoices/form?visitId=${visitId}`);
    await pressButton(page, 'Save');
    await page.getByRole('button', { name: 'Issue invoice' }).hover();
    await page.mouse.down({ clickCount: 2 });
    await page.mouse.up({ clickCount: 2 });
    await pressButton(page, 'Delete draft');
    await pressButton(page, 'Delete permanently');
    await expect(page.getByText('Draft deleted')).toBeVisible();
    const { items } = await tenant.staff.api.callRoute(
      billingRoutes.listInvoices,
      { query: { visitId } },
    );
    expect(items.map(({ number }) => number)).toEqual([null]);
  },
);
