import { randomUUID } from 'node:crypto';
import { billingRoutes } from '@sagitta/core/billing/routes.ts';
import { computeInvoiceTotals } from '@sagitta/core/billing/totals.ts';
import { patientRoutes } from '@sagitta/core/patients/routes.ts';
import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { createTestInvoice } from '../../../dev/fixtures/invoices.ts';
import { createTestVisit } from '../../../dev/fixtures/visits.ts';
import { expect, test } from '../../support/apiTest.ts';

const PAYMENT = { status: 'paid', paidOn: '2026-01-12', paymentMethod: 'cash' };
const OTHER_LINES = [{ desc: 'MR Knee', qty: 1, unitPrice: '200.00' }];

const updateInvoice = ({ staff }, { id, revision }, changes) =>
  staff.api.callRoute(billingRoutes.updateInvoice, {
    params: { id },
    body: { revision, ...changes },
  });
const getInvoice = ({ staff }, params) =>
  staff.api.callRoute(billingRoutes.getInvoice, { params });

test('totals 2 x 50 and 1 x 30 at 10% as 143.00, whatever total is sent', async ({
  tenant,
}) => {
  const invoice = await createTestInvoice(tenant, {
    lines: [
      { desc: 'X-ray', qty: 2, unitPrice: 50 },
      { desc: 'Report', qty: '1', unitPrice: '30,00' },
    ],
    taxPct: 10,
    total: '1.00',
  });
  expect(invoice).toMatchObject({
    subtotal: '130.00',
    taxAmount: '13.00',
    total: '143.00',
    status: 'draft',
    number: null,
  });
});

test("computes any total as PostgreSQL's exact arithmetic does", async ({
  server,
}) => {
  const createDecimalArbitrary = (max, decimalCount) =>
    fc
      .integer({ min: 0, max })
      .map((value) => (value / 10 ** decimalCount).toFixed(decimalCount));
  const lineArbitrary = fc.record({
    qty: fc.integer({ min: 1, max: 9999 }),
    unitPrice: createDecimalArbitrary(99_999_999_999, 2),
  });
  // Whole percentages often end on half a cent.
  const taxArbitrary = fc.oneof(
    createDecimalArbitrary(30, 0),
    createDecimalArbitrary(30_000, 3),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(lineArbitrary, { minLength: 1 }),
      taxArbitrary,
      async (lines, taxPct) => {
        const { rows } = await sql`
        SELECT round(sum(qty * "unitPrice") * (1 + ${taxPct}::numeric * 0.01), 2) AS total
        FROM json_to_recordset(${JSON.stringify(lines)}) AS line(qty int, "unitPrice" numeric)`.execute(
          server.ownerDb,
        );
        expect(computeInvoiceTotals(lines, taxPct).total).toBe(rows[0].total);
      },
    ),
    { numRuns: 1000, examples: [[[{ qty: 1, unitPrice: '50.25' }], '18']] },
  );
});

test.for([
  [{ lines: [] }, { lines: 'too_few:1' }],
  [
    { lines: [{ desc: 'CT', qty: 1, unitPrice: '1,250' }] },
    { 'lines.0.unitPrice': 'ambiguous_number' },
  ],
  [
    { lines: [{ desc: 'CT', qty: 9999, unitPrice: '999999999' }] },
    { lines: 'total_too_big' },
  ],
  [{ taxPct: 31 }, { taxPct: 'too_big:30' }],
  [{ ...PAYMENT, paymentMethod: undefined }, { paymentMethod: 'required' }],
  [{ ...PAYMENT, paidOn: '2199-01-01' }, { paidOn: 'payment_in_future' }],
])('refuses %j and saves nothing', async ([input, fields], { tenant }) => {
  await expect(createTestInvoice(tenant, input)).rejects.toMatchObject({
    status: 400,
    fields,
  });
  expect(
    (await tenant.staff.api.callRoute(billingRoutes.listInvoices)).items,
  ).toEqual([]);
});

test('numbers simultaneous invoices without gaps, per location, despite failures', async ({
  tenant,
}) => {
  const visits = [
    await createTestVisit(tenant),
    await createTestVisit(tenant, { locationId: tenant.otherLocation.id }),
  ];
  const variants = [
    { status: 'issued' },
    PAYMENT,
    { status: 'paid' },
    { status: 'void' },
  ];
  const results = await Promise.allSettled(
    visits.flatMap(({ id: visitId }) =>
      Array.from({ length: 24 }, (_, index) =>
        createTestInvoice(tenant, { visitId, ...variants[index % 4] }),
      ),
    ),
  );
  expect(
    results.flatMap(({ value }) => value?.number ?? []).toSorted(),
  ).toEqual(
    ['NG', 'VD'].flatMap((prefix) =>
      Array.from(
        { length: 12 },
        (_, index) => `INV-${prefix}-${String(index + 1).padStart(5, '0')}`,
      ),
    ),
  );
});

test('creates and issues once when a request is repeated', async ({
  tenant,
}) => {
  const fields = {
    id: randomUUID(),
    visitId: (await createTestVisit(tenant)).id,
  };
  const [draft] = await Promise.all(
    [1, 2, 3].map(() => createTestInvoice(tenant, fields)),
  );
  await Promise.allSettled(
    [1, 2, 3].map(() => updateInvoice(tenant, draft, { status: 'issued' })),
  );
  await createTestInvoice(tenant, { status: 'issued' });
  const { items } = await tenant.staff.api.callRoute(
    billingRoutes.listInvoices,
  );
  expect(items.map(({ number }) => number)).toEqual([
    'INV-NG-00002',
    'INV-NG-00001',
  ]);
});

test('refuses the payment of a total that has changed since it was read', async ({
  tenant,
}) => {
  const invoice = await createTestInvoice(tenant, { status: 'issued' });
  const corrected = await updateInvoice(tenant, invoice, {
    lines: OTHER_LINES,
  });
  expect(corrected).toMatchObject({ number: invoice.number, total: '220.00' });
  await expect(updateInvoice(tenant, invoice, PAYMENT)).rejects.toMatchObject({
    code: 'revision_conflict',
  });
  await expect(
    updateInvoice(tenant, corrected, { status: 'draft' }),
  ).rejects.toMatchObject({ code: 'invoice_already_issued' });
});

test.for([PAYMENT, { status: 'void' }])(
  'locks a $status invoice, even against the database owner',
  async (change, { server, tenant }) => {
    const invoice = await updateInvoice(
      tenant,
      await createTestInvoice(tenant, { status: 'issued' }),
      change,
    );
    expect(invoice).toMatchObject({ ...change, number: 'INV-NG-00001' });
    for (const changes of [{ lines: OTHER_LINES }, { status: 'issued' }]) {
      await expect(
        updateInvoice(tenant, invoice, changes),
      ).rejects.toMatchObject({ status: 409, code: 'invoice_locked' });
    }
    for (const statement of [
      sql`UPDATE invoices SET total = 999 WHERE id = ${invoice.id}`,
      sql`DELETE FROM invoices WHERE id = ${invoice.id}`,
      sql`TRUNCATE invoices`,
    ]) {
      await expect(statement.execute(server.ownerDb)).rejects.toMatchObject({
        code: '23001',
      });
    }
  },
);

test('keeps the currency and the parties as issued, while a draft follows the records', async ({
  tenant,
}) => {
  const { api } = tenant.admin;
  const issued = await createTestInvoice(tenant, { status: 'issued' });
  const draft = await createTestInvoice(tenant, { visitId: issued.visitId });
  await api.callRoute(tenantRoutes.updateTenant, {
    body: { currency: 'CHF', name: 'Renamed' },
  });
  await api.callRoute(tenantRoutes.updateLocation, {
    params: tenant.location,
    body: { address: '2 New Street' },
  });
  await api.callRoute(patientRoutes.updatePatient, {
    params: { id: issued.patientId },
    body: { lastName: 'Berg', revision: 1 },
  });

  expect(
    await updateInvoice(tenant, issued, { lines: OTHER_LINES }),
  ).toMatchObject({ currency: issued.currency, parties: issued.parties });
  expect(await getInvoice(tenant, draft)).toMatchObject({
    currency: draft.currency,
    parties: {
      tenantName: 'Renamed',
      locationAddress: '2 New Street',
      patient: { lastName: 'Berg' },
    },
  });
  expect(
    (await updateInvoice(tenant, draft, { lines: OTHER_LINES })).currency,
  ).toBe('CHF');
});

test("dates an invoice by its location's clock", async ({
  server,
  tenant,
  onTestFinished,
}) => {
  onTestFinished(() => server.clock.setTime(new Date()));
  server.clock.setTime('2026-01-31T23:30:00Z');
  const { id: visitId } = await createTestVisit(tenant, {
    locationId: tenant.otherLocation.id,
  });
  expect((await createTestInvoice(tenant, { status: 'issued' })).date).toBe(
    '2026-01-31',
  );
  expect(
    (
      await createTestInvoice(tenant, {
        ...PAYMENT,
        paidOn: '2026-02-01',
        visitId,
      })
    ).date,
  ).toBe('2026-02-01');
});

test("offers the location's latest prices and tax, and none of another centre", async ({
  tenant,
}) => {
  const { visitId } = await createTestInvoice(tenant);
  await createTestInvoice(tenant, {
    lines: [{ desc: 'Consultation', qty: 1, unitPrice: 35 }],
    taxPct: 5,
  });
  const otherVisit = await createTestVisit(tenant, {
    locationId: tenant.otherLocation.id,
  });
  await createTestInvoice(tenant, {
    visitId: otherVisit.id,
    lines: OTHER_LINES,
  });
  expect(
    await tenant.admin.api.callRoute(billingRoutes.getInvoiceDefaults, {
      query: { visitId },
    }),
  ).toEqual({
    studies: [],
    taxPct: '5',
    prices: [
      { desc: 'Chest X-ray', unitPrice: '50.00' },
      { desc: 'Consultation', unitPrice: '35.00' },
    ],
  });
});
