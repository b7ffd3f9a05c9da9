import type {
  Invoice,
  InvoiceParties,
  InvoiceSummary,
} from '@sagitta/core/billing/schemas.ts';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';
import { patientSummaryColumn } from '../patients/patientSummaryColumn.ts';

const partiesColumn = sql<InvoiceParties>`coalesce(invoices.issued_parties, (
  SELECT to_jsonb(current_parties) FROM (
    SELECT ${patientSummaryColumn}, tenants.name AS "tenantName",
      locations.name AS "locationName", locations.address AS "locationAddress"
    FROM patients, tenants, locations
    WHERE tenants.id = invoices.tenant_id
      AND patients.tenant_id = invoices.tenant_id AND patients.id = invoices.patient_id
      AND locations.tenant_id = invoices.tenant_id AND locations.id = invoices.location_id
  ) AS current_parties))`.as('parties');

export function selectInvoiceSummaries({
  db,
  tenantId,
}: TenantContext): SelectQueryBuilder<DB, 'invoices', InvoiceSummary> {
  return db
    .selectFrom('invoices')
    .where('tenantId', '=', tenantId)
    .select([
      'id',
      'visitId',
      'patientId',
      'locationId',
      'number',
      'status',
      'date',
      'currency',
      'subtotal',
      'taxPct',
      'total',
      'issuedAt',
      'paidOn',
      'paymentMethod',
      'revision',
      sql<string>`total - subtotal`.as('taxAmount'),
      partiesColumn,
    ]);
}

export async function getInvoice(
  context: TenantContext,
  invoiceId: string,
  { locksRow = false } = {},
): Promise<Invoice> {
  const invoice = await selectInvoiceSummaries(context)
    .select('lines')
    .where('id', '=', invoiceId)
    .$if(locksRow, (query) => query.forUpdate())
    .executeTakeFirst();
  return requireRow(invoice, 'invoice');
}
