import { createTestInvoice } from '../../../../dev/fixtures/invoices.ts';
import { ANY_MEMBER, LOCATION_MEMBERS, NOT_RADIOLOGISTS } from '../outcomes.ts';

const listExpectation = {
  expected: { ...ANY_MEMBER, ...NOT_RADIOLOGISTS },
  async buildInput({ tenant }) {
    await createTestInvoice(tenant, { status: 'issued' });
    return {};
  },
};

const expected = { ...LOCATION_MEMBERS, ...NOT_RADIOLOGISTS };
const buildInput = async ({ tenant }) => ({
  params: await createTestInvoice(tenant),
});

export default {
  listInvoices: listExpectation,
  searchInvoices: listExpectation,
  listOutstandingTotals: listExpectation,
  exportInvoices: listExpectation,
  getInvoice: { expected, buildInput },
  exportInvoicePdf: { expected, buildInput },
  getInvoiceDefaults: {
    expected,
    buildInput: async ({ tenant }) => ({
      query: { visitId: (await createTestInvoice(tenant)).visitId },
    }),
  },
  createInvoice: {
    expected,
    async buildInput({ tenant }) {
      const { visitId, lines, taxPct } = await createTestInvoice(tenant);
      return { body: { visitId, lines, taxPct } };
    },
  },
  updateInvoice: {
    expected,
    buildInput: async (fixtures) => ({
      ...(await buildInput(fixtures)),
      body: { status: 'issued', revision: 1 },
    }),
  },
};
