import type { PaymentMethod } from '@sagitta/core/billing/schemas.ts';
import type { InvoiceStatus } from '@sagitta/core/billing/status.ts';
import { billingRoutes } from '@sagitta/core/billing/routes.ts';
import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import { addDays } from '@sagitta/core/time/calendarDates.ts';
import {
  addMinutes,
  getZonedDate,
  resolveWallClock,
} from '@sagitta/core/time/zonedTime.ts';
import { createTestAppointment } from '../fixtures/appointments.ts';
import { createTestVisit } from '../fixtures/visits.ts';
import type { Demo } from './Demo.ts';
import type { DemoPatientName } from './patients.ts';
import type { DemoDoctors } from './seedDoctors.ts';

const PRICES = {
  Consultation: '85.00',
  'CT Chest': '420.00',
  'CT Head': '365.00',
  'DX Chest': '74.50',
  Spirometry: '48.00',
};

interface DemoVisit {
  ageDays: number;
  patientName: DemoPatientName;
  doctorName: keyof DemoDoctors;
  reason: string;
  /** Billed besides the consultation. */
  item?: keyof typeof PRICES;
  status: InvoiceStatus;
  paymentMethod?: PaymentMethod;
}

/** Oldest first, the order of their invoice numbers. */
const DEMO_VISITS: DemoVisit[] = [
  {
    ageDays: 21,
    patientName: 'nair',
    doctorName: 'hale',
    reason: 'Follow-up of a lung nodule',
    item: 'CT Chest',
    status: 'paid',
    paymentMethod: 'insurance',
  },
  {
    ageDays: 9,
    patientName: 'dabrowski',
    doctorName: 'lewandowska',
    reason: 'Dizziness',
    status: 'paid',
    paymentMethod: 'transfer',
  },
  {
    ageDays: 8,
    patientName: 'haddad',
    doctorName: 'hale',
    reason: 'Breathless on exertion',
    item: 'Spirometry',
    status: 'issued',
  },
  {
    ageDays: 6,
    patientName: 'oconnell',
    doctorName: 'raman',
    reason: 'Repeat prescription',
    status: 'void',
  },
  {
    ageDays: 3,
    patientName: 'chen',
    doctorName: 'raman',
    reason: 'Cough for three weeks',
    item: 'DX Chest',
    status: 'paid',
    paymentMethod: 'card',
  },
  {
    ageDays: 2,
    patientName: 'kowalczyk',
    doctorName: 'lewandowska',
    reason: 'New headaches',
    item: 'CT Head',
    status: 'issued',
  },
  {
    ageDays: 2,
    patientName: 'mensah',
    doctorName: 'hale',
    reason: 'Chest pain after a fall',
    item: 'DX Chest',
    status: 'issued',
  },
  {
    ageDays: 1,
    patientName: 'whitfield',
    doctorName: 'raman',
    reason: 'Unsteady on his feet',
    item: 'CT Head',
    status: 'draft',
  },
];

/** Past appointments, each with the visit that followed and its invoice. */
export async function seedInvoices(
  { server, tenant, patients }: Demo,
  doctors: DemoDoctors,
): Promise<void> {
  await tenant.admin.api.callRoute(tenantRoutes.updateTenant, {
    body: { currency: 'GBP' },
  });
  for (const {
    ageDays,
    patientName,
    doctorName,
    reason,
    item,
    status,
    paymentMethod,
  } of DEMO_VISITS) {
    const { id: patientId, location, staff } = patients[patientName];
    const date = addDays(getZonedDate(Date.now(), location.timezone), -ageDays);
    const start = resolveWallClock({ date, time: '10:00' }, location.timezone);
    server.clock.setTime(addMinutes(start, 35));
    const participants = {
      patientId,
      locationId: location.id,
      doctorId: doctors[doctorName].id,
    };
    const appointment = await createTestAppointment(tenant, {
      ...participants,
      start,
    });
    const visit = await createTestVisit(tenant, {
      ...participants,
      appointmentId: appointment.id,
      date: start,
      reason,
    });
    const invoice = await staff.api.callRoute(billingRoutes.createInvoice, {
      body: {
        visitId: visit.id,
        lines: (['Consultation', item] as const).flatMap((desc) =>
          desc ? { desc, qty: 1, unitPrice: PRICES[desc] } : [],
        ),
        taxPct: 20,
        status: status === 'void' ? 'issued' : status,
        paidOn: date,
        paymentMethod,
      },
    });
    if (status === 'void') {
      await staff.api.callRoute(billingRoutes.updateInvoice, {
        params: invoice,
        body: { status, revision: invoice.revision },
      });
    }
  }
}
