import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type {
  Invoice,
  InvoiceChanges,
  InvoiceLine,
  NewInvoice,
} from '@sagitta/core/billing/schemas.ts';
import { isInvoiceLocked } from '@sagitta/core/billing/status.ts';
import { computeInvoiceTotals } from '@sagitta/core/billing/totals.ts';
import { getZonedDate } from '@sagitta/core/time/zonedTime.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { ApiError, requireRow } from '../infrastructure/http/ApiError.ts';
import { getNextRevision } from '../infrastructure/http/getNextRevision.ts';
import { publishLocationEvent } from '../infrastructure/realtime/publish.ts';
import { getLocation } from '../tenants/locations.ts';
import { getTenant } from '../tenants/tenants.ts';
import { changeInvoiceStatus } from './changeInvoiceStatus.ts';
import { getInvoice } from './invoiceQueries.ts';
import { recordInvoiceEvent } from './recordInvoiceEvent.ts';

/** A repeated `id` returns the stored invoice unchanged. */
export async function createInvoice(
  context: MemberContext,
  { id = randomUUID(), visitId, lines, taxPct, ...statusChange }: NewInvoice,
): Promise<Invoice> {
  const { db, tenantId, now } = context;
  const visit = requireRow(
    await db
      .selectFrom('visits')
      .select(['patientId', 'locationId'])
      .where((eb) => eb.and({ tenantId, id: visitId }))
      .forKeyShare()
      .executeTakeFirst(),
    'visit',
  );
  const { timezone } = await getLocation(context, visit.locationId);
  const inserted = await db
    .insertInto('invoices')
    .values({
      ...visit,
      ...buildAmountColumns(lines, taxPct),
      id,
      tenantId,
      visitId,
      currency: (await getTenant(context)).currency,
      date: getZonedDate(now, timezone),
      createdAt: now,
    })
    .onConflict((conflict) => conflict.columns(['tenantId', 'id']).doNothing())
    .returning('id')
    .executeTakeFirst();
  const invoice = await getInvoice(context, id);
  if (!inserted) return invoice;
  await recordInvoiceEvent(context, 'invoice_created', invoice);
  await publishInvoiceUpdate(context, invoice);
  return changeInvoiceStatus(context, invoice, statusChange);
}

export async function updateInvoice(
  context: MemberContext,
  id: string,
  changes: InvoiceChanges,
): Promise<Invoice> {
  const { db, tenantId } = context;
  const current = await getInvoice(context, id, { locksRow: true });
  if (isInvoiceLocked(current.status)) {
    throw new ApiError(
      'invoice_locked',
      `invoice has the status ${current.status}`,
    );
  }
  const { lines = current.lines, taxPct = current.taxPct } = changes;
  // A draft's amounts are in the currency that the tenant had when they were last saved.
  const { currency } =
    current.status === 'draft' && changes.lines
      ? await getTenant(context)
      : current;
  const amountColumns = buildAmountColumns(lines, taxPct);
  await db
    .updateTable('invoices')
    .set({
      ...amountColumns,
      currency,
      revision: getNextRevision(current, changes.revision),
    })
    .where((eb) => eb.and({ tenantId, id }))
    .execute();
  if (taxPct !== current.taxPct || !isDeepStrictEqual(lines, current.lines)) {
    await recordInvoiceEvent(context, 'invoice_changed', current, {
      previousTotal: current.total,
      total: amountColumns.total,
    });
  }
  await publishInvoiceUpdate(context, current);
  return changeInvoiceStatus(context, await getInvoice(context, id), changes);
}

function buildAmountColumns(
  lines: InvoiceLine[],
  taxPct: string,
): Record<'lines' | 'taxPct' | 'subtotal' | 'total', string> {
  const { subtotal, total } = computeInvoiceTotals(lines, taxPct);
  return { lines: JSON.stringify(lines), taxPct, subtotal, total };
}

export function publishInvoiceUpdate(
  context: MemberContext,
  { id, locationId }: Invoice,
): Promise<void> {
  return publishLocationEvent(context, [locationId], 'invoice:updated', {
    invoiceId: id,
  });
}
