import { appointmentRoutes } from '@sagitta/core/appointments/routes.ts';
import { auditRoutes } from '@sagitta/core/audit/routes.ts';
import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { correctionRoutes } from '@sagitta/core/corrections/routes.ts';
import { messageRoutes } from '@sagitta/core/messages/routes.ts';
import { patientRoutes } from '@sagitta/core/patients/routes.ts';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { createTestAppointment } from '../../../dev/fixtures/appointments.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { createTestInvoice } from '../../../dev/fixtures/invoices.ts';
import {
  createTestPatient,
  linkTestPatient,
} from '../../../dev/fixtures/patients.ts';
import { uploadFile, uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { createTestVisit } from '../../../dev/fixtures/visits.ts';
import { expect, test } from '../../support/apiTest.ts';

const deleteRecord = ({ staff }, kind, params) =>
  staff.api.callRoute(correctionRoutes[`delete${kind}`], { params });

const expectRefusal = (request, code) =>
  expect(request).rejects.toMatchObject({ status: 409, code });

test('deletes a chain of records from its end, and keeps the name in the audit log', async ({
  tenant,
}) => {
  const patient = await createTestPatient(tenant, {
    externalId: 'P1',
    notes: 'Typed by mistake',
  });
  const patientId = patient.id;
  const appointment = await createTestAppointment(tenant, { patientId });
  const visit = await createTestVisit(tenant, {
    patientId,
    appointmentId: appointment.id,
  });
  const visitId = visit.id;
  const order = await createTestCase(tenant, {
    patientId,
    visitId,
    priority: 'stat',
  });
  const invoice = await createTestInvoice(tenant, { visitId });

  for (const [kind, record] of [
    ['Case', order],
    ['Invoice', invoice],
  ]) {
    await expectRefusal(
      deleteRecord(tenant, 'Visit', visit),
      'visit_has_records',
    );
    await deleteRecord(tenant, kind, record);
  }
  await expectRefusal(
    deleteRecord(tenant, 'Appointment', appointment),
    'appointment_has_visit',
  );
  await deleteRecord(tenant, 'Visit', visit);
  expect(
    await tenant.staff.api.callRoute(appointmentRoutes.getAppointment, {
      params: appointment,
    }),
  ).toMatchObject({ status: 'arrived', visitId: null });
  await expectRefusal(
    deleteRecord(tenant, 'Patient', patient),
    'patient_has_records',
  );
  await deleteRecord(tenant, 'Appointment', appointment);
  await deleteRecord(tenant, 'Patient', patient);

  const { items } = await tenant.admin.api.callRoute(
    auditRoutes.searchAuditEvents,
    {
      body: { patientId, userId: tenant.staff.userId },
    },
  );
  expect(items.map(({ action }) => action).sort()).toEqual([
    'appointment_deleted',
    'case_deleted',
    'invoice_deleted',
    'patient_deleted',
    'visit_deleted',
  ]);
  expect(items[0].patient).toMatchObject({
    mrn: patient.mrn,
    lastName: patient.lastName,
  });
  expect(
    await createTestPatient(tenant, { mrn: patient.mrn, externalId: 'P1' }),
  ).toMatchObject({ mrn: patient.mrn, notes: '' });
});

test('keeps a case that has an image or a message, also once it is cancelled', async ({
  tenant,
}) => {
  const { api } = tenant.admin;
  const partialCase = await createTestCase(tenant);
  await uploadFile(api, partialCase.id, buildTestStudy().files[0]);
  const discussedCase = await createTestCase(tenant);
  await api.callRoute(messageRoutes.sendMessage, {
    params: discussedCase,
    body: { text: 'With contrast?' },
  });
  for (const params of [
    partialCase,
    discussedCase,
    await uploadTestStudy(tenant),
  ]) {
    await expectRefusal(
      deleteRecord(tenant, 'Case', params),
      'case_has_content',
    );
    await api.callRoute(caseRoutes.cancelCase, {
      params,
      body: { reason: 'Mistake' },
    });
    await expectRefusal(
      deleteRecord(tenant, 'Case', params),
      'case_has_content',
    );
  }
});

test('keeps an invoice that has a number', async ({ tenant }) => {
  const invoice = await createTestInvoice(tenant, { status: 'issued' });
  await expectRefusal(
    deleteRecord(tenant, 'Invoice', invoice),
    'invoice_not_draft',
  );
});

test("removes a shared patient from the caller's centre alone, whatever the other has", async ({
  tenant,
}) => {
  const patient = await createTestPatient(tenant, { externalId: 'P1' });
  await linkTestPatient(tenant, patient);
  await createTestVisit(tenant, {
    patientId: patient.id,
    locationId: tenant.otherLocation.id,
  });
  const expected = await tenant.otherStaff.api.callRoute(
    patientRoutes.updatePatient,
    {
      params: patient,
      body: { notes: 'Has a pacemaker', externalId: 'P2' },
    },
  );
  await deleteRecord(tenant, 'Patient', patient);

  const getPatient = ({ api }) =>
    api.callRoute(patientRoutes.getPatient, { params: patient });
  await expect(getPatient(tenant.staff)).rejects.toMatchObject({ status: 404 });
  expect(await getPatient(tenant.otherStaff)).toEqual(expected);
  expect(await getPatient(tenant.admin)).toEqual(expected);
});

test.for([
  [
    'Patient',
    'visit',
    createTestPatient,
    (tenant, { id }) => createTestVisit(tenant, { patientId: id }),
  ],
  [
    'Visit',
    'invoice',
    createTestVisit,
    (tenant, { id }) => createTestInvoice(tenant, { visitId: id }),
  ],
  [
    'Visit',
    'case',
    createTestVisit,
    (tenant, { id, patientId }) =>
      createTestCase(tenant, { visitId: id, patientId }),
  ],
])(
  'accepts only one of a simultaneous delete%s and new %s',
  async ([kind, , createParent, createChild], { tenant }) => {
    for (let runIndex = 0; runIndex < 5; runIndex++) {
      const parent = await createParent(tenant);
      const results = await Promise.allSettled([
        createChild(tenant, parent),
        deleteRecord(tenant, kind, parent),
      ]);
      expect(results.flatMap(({ reason }) => reason?.status ?? [])).toEqual([
        expect.toBeOneOf([404, 409]),
      ]);
    }
  },
);
