import type { Invoice, InvoiceFields } from '@sagitta/core/billing/schemas.ts';
import { NEXT_INVOICE_STATUSES } from '@sagitta/core/billing/status.ts';
import type { Location } from '@sagitta/core/tenants/schemas.ts';
import { getZonedDate } from '@sagitta/core/time/zonedTime.ts';
import type { Updateable } from 'kysely';
import { acquireTransactionLock } from '../infrastructure/database/acquireTransactionLock.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import type { Invoices } from '../infrastructure/database/schema.generated.ts';
import { ApiError, createFieldError } from '../infrastructure/http/ApiError.ts';
import { getLocation } from '../tenants/locations.ts';
import { getInvoice } from './invoiceQueries.ts';
import { recordInvoiceEvent } from './recordInvoiceEvent.ts';

const MIN_NUMBER_DIGITS = 5;

type StatusChange = Pick<InvoiceFields, 'status' | 'paidOn' | 'paymentMethod'>;

/** `invoice` must be locked for update. A draft that is marked paid is issued too. */
export async function changeInvoiceStatus(
  context: MemberContext,
  invoice: Invoice,
  change: StatusChange,
): Promise<Invoice> {
  const { db, tenantId, now } = context;
  const { status = invoice.status } = change;
  if (status === invoice.status) return invoice;
  if (!NEXT_INVOICE_STATUSES[invoice.status].includes(status)) {
    throw new ApiError(
      'invoice_already_issued',
      `invoice status cannot change from ${invoice.status} to ${status}`,
    );
  }

  const location = await getLocation(context, invoice.locationId);
  const today = getZonedDate(now, location.timezone);
  const isIssuing = invoice.status === 'draft' && status !== 'void';
  await db
    .updateTable('invoices')
    .set({
      status,
      ...(status === 'paid' && buildPaymentColumns(change, today)),
      ...(isIssuing && {
        ...(await allocateNumber(context, location)),
        date: today,
        issuedAt: now,
        issuedParties: JSON.stringify(invoice.parties),
      }),
    })
    .where((eb) => eb.and({ tenantId, id: invoice.id }))
    .execute();

  const changed = await getInvoice(context, invoice.id);
  if (isIssuing) await recordInvoiceEvent(context, 'invoice_issued', changed);
  if (status !== 'issued') {
    const action = status === 'paid' ? 'invoice_paid' : 'invoice_voided';
    await recordInvoiceEvent(context, action, changed);
  }
  return changed;
}

function buildPaymentColumns(
  { paidOn, paymentMethod }: StatusChange,
  today: string,
): Updateable<Invoices> {
  if (!paidOn) throw createFieldError('paidOn', 'required');
  if (paidOn > today) throw createFieldError('paidOn', 'payment_in_future');
  if (!paymentMethod) throw createFieldError('paymentMethod', 'required');
  return { paidOn, paymentMethod };
}

/** A sequence would leave a gap after each rollback, so this counts under a lock. */
async function allocateNumber(
  context: MemberContext,
  { id: locationId, mrnPrefix }: Location,
): Promise<Updateable<Invoices>> {
  const { db, tenantId } = context;
  await acquireTransactionLock(context, `invoice-numbers:${locationId}`);
  const { lastNumber } = await db
    .selectFrom('invoices')
    .select((eb) => eb.fn.max('sequenceNumber').as('lastNumber'))
    .where((eb) => eb.and({ tenantId, locationId }))
    .executeTakeFirstOrThrow();
  const sequenceNumber = (lastNumber ?? 0) + 1;
  const digits = String(sequenceNumber).padStart(MIN_NUMBER_DIGITS, '0');
  const prefixParts = mrnPrefix.match(/[\p{L}\p{N}]+/gu) ?? [];
  return { sequenceNumber, number: ['INV', ...prefixParts, digits].join('-') };
}
