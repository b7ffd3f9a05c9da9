// Members have no DELETE privilege on these tables. Each function finds and locks
// its record under the caller's row policies, then deletes it as the system.
import { isCaseDeletable } from '@sagitta/core/cases/status.ts';
import pg from 'pg';
import {
  lockAppointment,
  requireNoVisit,
} from '../appointments/appointmentLocks.ts';
import { getAppointment } from '../appointments/appointmentQueries.ts';
import { publishAppointmentUpdate } from '../appointments/publishAppointmentUpdate.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { getInvoice } from '../billing/invoiceQueries.ts';
import { publishInvoiceUpdate } from '../billing/invoiceUpdates.ts';
import { recordInvoiceEvent } from '../billing/recordInvoiceEvent.ts';
import { lockCase, publishCaseUpdate } from '../cases/caseUpdates.ts';
import {
  runAsSystem,
  type MemberContext,
} from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { markNotificationsRead } from '../notifications/markNotificationsRead.ts';
import { lockVisit, recordVisitChange } from '../visits/saveVisit.ts';

const FOREIGN_KEY_VIOLATION = '23503';

/** Rows without meaning once their case is gone. Any other row that refers to it is someone's work. */
const DERIVED_CASE_TABLES = [
  'notifications',
  'timedAlerts',
  'omittedFiles',
  'studies',
  'shareLinks',
  'caseAccessGrants',
  'studyExports',
] as const;

async function deleteRow(
  context: MemberContext,
  table: 'appointments' | 'visits' | 'cases' | 'invoices',
  id: string,
): Promise<void> {
  await runAsSystem(context, context.tenantId, ({ db, tenantId }) =>
    db
      .deleteFrom(table)
      .where((eb) => eb.and({ tenantId, id }))
      .execute(),
  );
}

/** The foreign keys decide, so a dependent row that is being written counts too. */
function replaceForeignKeyError(
  replacement: ApiError,
): (error: unknown) => never {
  return (error) => {
    const isReferenced =
      error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
    throw isReferenced ? replacement : error;
  };
}

export async function deleteAppointment(
  context: MemberContext,
  appointmentId: string,
): Promise<void> {
  await lockAppointment(context, appointmentId);
  const appointment = await getAppointment(context, appointmentId);
  const { patientId, doctorId, locationId, status } = appointment;
  requireNoVisit(appointment);
  await deleteRow(context, 'appointments', appointmentId);
  await recordAuditEvent(context, 'appointment_deleted', {
    entityId: appointmentId,
    patientId,
    details: { doctorId, locationId, status },
  });
  await publishAppointmentUpdate(context, appointmentId, [locationId]);
}

/** Its appointment stays `arrived`, and can have another visit recorded. */
export async function deleteVisit(
  context: MemberContext,
  visitId: string,
): Promise<void> {
  const { db, tenantId } = context;
  const visit = await lockVisit(context, visitId);
  const { patientId, locationId } = visit;
  const appointment = await db
    .updateTable('appointments')
    .set((eb) => ({ visitId: null, revision: eb('revision', '+', 1) }))
    .where((eb) => eb.and({ tenantId, patientId, visitId }))
    .returning('id')
    .executeTakeFirst();
  await deleteRow(context, 'visits', visitId).catch(
    replaceForeignKeyError(
      new ApiError('visit_has_records', 'visit has a case or an invoice'),
    ),
  );
  await recordVisitChange(context, 'visit_deleted', visit);
  if (appointment) {
    await publishAppointmentUpdate(context, appointment.id, [locationId]);
  }
}

export async function deleteCase(
  context: MemberContext,
  caseId: string,
): Promise<void> {
  const lockedCase = await lockCase(context, caseId);
  const { patientId, status, priority } = lockedCase;
  const contentError = new ApiError(
    'case_has_content',
    'case has files, messages or critical results',
  );
  if (!isCaseDeletable(lockedCase)) throw contentError;
  // Tells the recipients' devices, which then drop the alerts.
  await markNotificationsRead(context, { caseId });
  await runAsSystem(context, context.tenantId, async ({ db, tenantId }) => {
    for (const table of DERIVED_CASE_TABLES) {
      await db
        .deleteFrom(table)
        .where((eb) => eb.and({ tenantId, caseId }))
        .execute();
    }
  });
  await deleteRow(context, 'cases', caseId).catch(
    replaceForeignKeyError(contentError),
  );
  await recordAuditEvent(context, 'case_deleted', {
    entityId: caseId,
    patientId,
    details: { previousStatus: status, priority },
  });
  await publishCaseUpdate(context, lockedCase);
}

export async function deleteInvoice(
  context: MemberContext,
  invoiceId: string,
): Promise<void> {
  const invoice = await getInvoice(context, invoiceId, { locksRow: true });
  if (invoice.status !== 'draft') {
    throw new ApiError(
      'invoice_not_draft',
      `invoice has the status ${invoice.status}`,
    );
  }
  await deleteRow(context, 'invoices', invoiceId);
  await recordInvoiceEvent(context, 'invoice_deleted', invoice, {
    total: invoice.total,
  });
  await publishInvoiceUpdate(context, invoice);
}
