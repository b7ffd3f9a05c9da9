import type { InvoiceDefaults } from '@sagitta/core/billing/schemas.ts';
import { sql } from 'kysely';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { getTenant } from '../tenants/tenants.ts';
import { getVisit, listVisitCases } from '../visits/visitQueries.ts';
import { searchInvoices } from './searchInvoices.ts';

const RECENT_INVOICE_COUNT = 200;

export async function getInvoiceDefaults(
  context: MemberContext,
  visitId: string,
): Promise<InvoiceDefaults> {
  const { locationId } = await getVisit(context, visitId);
  const cases = await listVisitCases(context, visitId);
  const { items } = await searchInvoices(context, {
    locationId,
    limit: RECENT_INVOICE_COUNT,
  });
  const invoices = await context.db
    .selectFrom('invoices')
    .select(['lines', 'taxPct'])
    .where('tenantId', '=', context.tenantId)
    .where(sql<boolean>`id = ANY (${items.map(({ id }) => id)}::uuid[])`)
    .where('status', '<>', 'void')
    .where('currency', '=', (await getTenant(context)).currency)
    .orderBy('datedAt')
    .execute();
  const latestLines = new Map(
    invoices.flatMap(({ lines }) => lines).map((line) => [line.desc, line]),
  );
  return {
    studies: cases.filter(({ status }) => status !== 'cancelled'),
    taxPct: invoices.at(-1)?.taxPct ?? '0',
    prices: [...latestLines.values()],
  };
}
