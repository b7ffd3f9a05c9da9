import { billingRoutes } from '@sagitta/core/billing/routes.ts';
import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import { createTestInvoice } from '../../../dev/fixtures/invoices.ts';
import {
  createTestPatient,
  TEST_PATIENT,
} from '../../../dev/fixtures/patients.ts';
import { createTestVisit } from '../../../dev/fixtures/visits.ts';
import { expect, test } from '../../support/apiTest.ts';
import { fetchAllPages } from '../../support/fetchAllPages.ts';
import { readPdfPages } from '../../support/readPdf.ts';

async function issueInvoice(tenant, patientFields = {}, fields = {}) {
  const { id: patientId } = await createTestPatient(tenant, patientFields);
  const visit = await createTestVisit(tenant, {
    patientId,
    locationId: patientFields.locationId,
  });
  return createTestInvoice(tenant, {
    visitId: visit.id,
    status: 'issued',
    ...fields,
  });
}

const setCurrency = ({ admin }, currency) =>
  admin.api.callRoute(tenantRoutes.updateTenant, { body: { currency } });

const listAuditEvents = ({ ownerDb }, { tenantId }, action) =>
  ownerDb
    .selectFrom('auditEvents')
    .selectAll()
    .where((eb) => eb.and({ tenantId, action }))
    .execute();

test('pages through every status and location, newest first', async ({
  server,
  tenant,
  onTestFinished,
}) => {
  onTestFinished(() => server.clock.setTime(new Date()));
  // At noon, both locations have the same date.
  server.clock.setTime('2026-01-15T12:00:00Z');
  const expectedIds = [];
  for (const status of ['issued', 'draft', 'void', 'issued']) {
    for (const { id: locationId } of [tenant.location, tenant.otherLocation]) {
      expectedIds.unshift(
        (await issueInvoice(tenant, { locationId }, { status })).id,
      );
    }
  }
  const invoices = await fetchAllPages((cursor) =>
    tenant.admin.api.callRoute(billingRoutes.listInvoices, {
      query: { limit: 3, cursor },
    }),
  );
  expect(invoices.map(({ id }) => id)).toEqual(expectedIds);
});

test('filters by text, status, visit and date', async ({ tenant }) => {
  const first = await issueInvoice(tenant, { mrn: 'ALPHA' });
  const second = await issueInvoice(tenant, {
    mrn: 'BETA',
    lastName: 'Wróbel',
  });
  const draft = await createTestInvoice(tenant, { visitId: first.visitId });
  await issueInvoice(tenant, {
    locationId: tenant.otherLocation.id,
    lastName: 'Wróbel',
  });
  for (const [body, expected] of [
    [{ query: 'wrobel ada' }, [second]],
    [{ query: 'alpha' }, [draft, first]],
    [{ query: 'inv-ng-00002' }, [second]],
    [{ query: '1' }, [first]],
    [{ query: 'INV' }, [second, first]],
    [{ query: "inv%'" }, []],
    [{ status: 'draft' }, [draft]],
    [{ visitId: second.visitId }, [second]],
    [{ fromDate: first.date, toDate: draft.date }, [draft, second, first]],
    [{ toDate: '2020-01-01' }, []],
    [{ locationId: tenant.otherLocation.id }, []],
  ]) {
    const { items } = await tenant.staff.api.callRoute(
      billingRoutes.searchInvoices,
      { body },
    );
    expect(
      items.map(({ id }) => id),
      JSON.stringify(body),
    ).toEqual(expected.map(({ id }) => id));
  }
});

test('finds the invoices of a name that hundreds of patients share', async ({
  server,
  tenant,
}) => {
  await server.ownerDb
    .insertInto('patients')
    .values(
      Array.from({ length: 600 }, (_, index) => ({
        ...TEST_PATIENT,
        tenantId: tenant.tenantId,
        locationIds: [tenant.location.id],
        mrn: `B${index}`,
        createdAt: new Date(),
      })),
    )
    .execute();
  const { id } = await issueInvoice(tenant);
  await issueInvoice(tenant, { lastName: 'Berg' });
  const { items } = await tenant.staff.api.callRoute(
    billingRoutes.searchInvoices,
    { body: { query: TEST_PATIENT.lastName } },
  );
  expect(items).toMatchObject([{ id }]);
});

test("sums the caller's issued invoices per currency", async ({ tenant }) => {
  await setCurrency(tenant, 'GBP');
  for (const status of ['draft', 'issued', 'issued', 'paid', 'void']) {
    await createTestInvoice(tenant, {
      status,
      paidOn: '2026-01-12',
      paymentMethod: 'card',
    });
  }
  await setCurrency(tenant, 'PLN');
  await issueInvoice(tenant, { locationId: tenant.otherLocation.id });
  const listTotals = async ({ api }) =>
    (await api.callRoute(billingRoutes.listOutstandingTotals)).items;
  const gbpTotal = { currency: 'GBP', total: '286.00', invoiceCount: 2 };
  expect(await listTotals(tenant.staff)).toEqual([gbpTotal]);
  expect(await listTotals(tenant.admin)).toEqual([
    gbpTotal,
    { currency: 'PLN', total: '143.00', invoiceCount: 1 },
  ]);
});

test('exports a filter as CSV without formulas, and audits it without the search text', async ({
  server,
  tenant,
}) => {
  await setCurrency(tenant, 'GBP');
  const { date } = await issueInvoice(tenant, {
    firstName: '=1+1',
    lastName: 'Wróbel',
    mrn: 'A1',
  });
  await issueInvoice(tenant);
  const response = await tenant.staff.api.fetchRoute(
    billingRoutes.exportInvoices,
    {
      body: { query: 'wrobel', status: 'issued' },
    },
  );
  expect((await response.text()).split('\r\n')).toEqual([
    'Number,Date,Status,Location,Patient,MRN,Currency,Subtotal,Tax %,Tax,Total,Paid on,Payment method',
    `INV-NG-00001,${date},Issued,Northgate Imaging,'=1+1 Wróbel,A1,GBP,130.00,10,13.00,143.00,,`,
    '',
  ]);
  const [event] = await listAuditEvents(server, tenant, 'invoices_exported');
  expect([event.userId, event.details]).toEqual([
    tenant.staff.userId,
    { status: 'issued' },
  ]);
});

test('exports a PDF with every line and repeated column titles, and audits it', async ({
  server,
  tenant,
}) => {
  await setCurrency(tenant, 'GBP');
  const lines = Array.from({ length: 30 }, (_, index) => ({
    desc: `Item ${index}`,
    qty: 2,
    unitPrice: '50.25',
  }));
  const invoice = await issueInvoice(
    tenant,
    { lastName: 'Шевченко' },
    { lines },
  );
  const response = await tenant.staff.api.fetchRoute(
    billingRoutes.exportInvoicePdf,
    { params: invoice },
  );
  expect(response.headers.get('Content-Type')).toBe('application/pdf');
  const pages = await readPdfPages(await response.arrayBuffer());
  expect(pages).toEqual([
    expect.stringMatching(
      /Northgate Imaging.*INV-NG-00001.*Ada Шевченко.*UNIT PRICE/s,
    ),
    expect.stringMatching(/UNIT PRICE.*Tax 10% £301\.50\s+Total £3,316\.50/s),
  ]);
  expect(pages.join().match(/Item \d+ 2 £50\.25 £100\.50/g)).toHaveLength(30);
  expect(
    await listAuditEvents(server, tenant, 'invoice_pdf_exported'),
  ).toMatchObject([
    {
      entityId: invoice.id,
      patientId: invoice.patientId,
      userId: tenant.staff.userId,
    },
  ]);
});
