import { auditRoutes } from '@sagitta/core/audit/routes.ts';
import { billingRoutes } from '@sagitta/core/billing/routes.ts';
import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { correctionRoutes } from '@sagitta/core/corrections/routes.ts';
import { patientRoutes } from '@sagitta/core/patients/routes.ts';
import { reportRoutes } from '@sagitta/core/reports/routes.ts';
import { createTestAppointment } from '../../../dev/fixtures/appointments.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { createTestInvoice } from '../../../dev/fixtures/invoices.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import { signTestReport } from '../../../dev/fixtures/reports.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { createTestVisit } from '../../../dev/fixtures/visits.ts';
import { expect, test } from '../../support/apiTest.ts';

const mergePatients = ({ admin }, patient, duplicate) =>
  admin.api.callRoute(correctionRoutes.mergePatients, {
    params: patient,
    body: { duplicateId: duplicate.id },
  });

async function listTimelineIds({ api }, params) {
  const { items } = await api.callRoute(patientRoutes.listTimeline, { params });
  return items.map(({ id }) => id);
}

test('moves every record, and leaves the signed report and the paid invoice as they were', async ({
  tenant,
}) => {
  const { api } = tenant.admin;
  const patient = await createTestPatient(tenant, {
    notes: 'Has a pacemaker',
    email: 'ada@example.com',
    externalId: 'P1',
  });
  const duplicate = await createTestPatient(tenant, {
    lastName: 'Lindkvist',
    notes: 'Allergic to iodine',
    email: 'old@example.com',
    phone: '020 7946 0321',
    externalId: 'P2',
  });
  const patientId = duplicate.id;
  const { id: appointmentId } = await createTestAppointment(tenant, {
    patientId,
  });
  const { id: visitId } = await createTestVisit(tenant, {
    patientId,
    appointmentId,
  });
  const study = await uploadTestStudy(tenant, undefined, {
    patientId,
    visitId,
  });
  const report = await signTestReport(tenant.radiologist, study.id);
  const invoice = await createTestInvoice(tenant, {
    visitId,
    status: 'paid',
    paidOn: '2026-01-12',
    paymentMethod: 'card',
  });
  const recordIds = await listTimelineIds(tenant.admin, duplicate);
  expect(recordIds).toHaveLength(5);

  expect(await mergePatients(tenant, patient, duplicate)).toMatchObject({
    mrn: patient.mrn,
    lastName: 'Lindqvist',
    email: 'ada@example.com',
    phone: '+442079460321',
    notes: 'Has a pacemaker\n\nAllergic to iodine',
    identifiers: [{ externalId: 'P1' }, { externalId: 'P2' }],
  });
  expect(await listTimelineIds(tenant.admin, patient)).toEqual(recordIds);
  expect(
    await api.callRoute(reportRoutes.getSignedReport, { params: study }),
  ).toEqual({ report });
  expect(
    await api.callRoute(billingRoutes.getInvoice, { params: invoice }),
  ).toMatchObject({
    patientId: patient.id,
    status: 'paid',
    parties: invoice.parties,
  });
  const priors = await api.callRoute(caseRoutes.listPriorCases, {
    params: await createTestCase(tenant, { patientId: patient.id }),
  });
  expect(priors.items).toMatchObject([{ id: study.id }]);
  await expect(
    api.callRoute(patientRoutes.getPatient, { params: duplicate }),
  ).rejects.toMatchObject({ status: 404 });
});

test("keeps two centres' records and notes apart after a merge", async ({
  tenant,
}) => {
  const locationId = tenant.otherLocation.id;
  const patient = await createTestPatient(tenant, { notes: 'First' });
  const duplicate = await createTestPatient(tenant, {
    locationId,
    notes: 'Second',
  });
  const visit = await createTestVisit(tenant, {
    locationId,
    patientId: duplicate.id,
  });
  await mergePatients(tenant, patient, duplicate);
  for (const [member, notes, recordIds] of [
    [tenant.staff, 'First', []],
    [tenant.otherStaff, 'Second', [visit.id]],
  ]) {
    expect(
      await member.api.callRoute(patientRoutes.getPatient, { params: patient }),
    ).toMatchObject({ notes, otherNotes: [] });
    expect(await listTimelineIds(member, patient)).toEqual(recordIds);
  }
});

test("gives the duplicate's MRN to no other person", async ({ tenant }) => {
  const { api } = tenant.staff;
  const patient = await createTestPatient(tenant, { mrn: 'NG-000001' });
  await mergePatients(
    tenant,
    patient,
    await createTestPatient(tenant, { mrn: 'NG-000002' }),
  );
  expect(
    await api.callRoute(patientRoutes.suggestMrn, {
      query: { locationId: tenant.location.id },
    }),
  ).toEqual({ mrn: 'NG-000003' });

  const body = { mrn: 'ng-000002' };
  const setMrn = (params) =>
    api.callRoute(patientRoutes.updatePatient, { params, body });
  const expectedError = { code: 'mrn_exists', fields: { mrn: 'mrn_retired' } };
  await expect(createTestPatient(tenant, body)).rejects.toMatchObject(
    expectedError,
  );
  await expect(setMrn(await createTestPatient(tenant))).rejects.toMatchObject(
    expectedError,
  );
  expect(await setMrn(patient)).toMatchObject(body);
});

test("finds the remaining patient by the duplicate's MRN, at their own centre only", async ({
  tenant,
}) => {
  const patient = await createTestPatient(tenant);
  const duplicate = await createTestPatient(tenant);
  await mergePatients(tenant, patient, duplicate);
  const searchPatients = ({ api }) =>
    api.callRoute(patientRoutes.searchPatients, {
      body: { query: duplicate.mrn.toLowerCase() },
    });
  expect((await searchPatients(tenant.staff)).items).toMatchObject([
    { id: patient.id },
  ]);
  expect((await searchPatients(tenant.otherStaff)).items).toEqual([]);
});

test('frees both MRNs and the id when the remaining patient is deleted', async ({
  tenant,
}) => {
  const patient = await createTestPatient(tenant);
  const duplicate = await createTestPatient(tenant);
  await mergePatients(tenant, patient, duplicate);
  for (const { mrn } of [duplicate, patient]) {
    await tenant.staff.api.callRoute(correctionRoutes.deletePatient, {
      params: patient,
    });
    expect(
      await createTestPatient(tenant, { id: patient.id, mrn }),
    ).toMatchObject({ mrn });
  }
});

test("lists the events of earlier duplicates in the remaining patient's audit log", async ({
  tenant,
}) => {
  const [first, second, third] = await Promise.all(
    ['A', 'B', 'C'].map((mrn) => createTestPatient(tenant, { mrn })),
  );
  await mergePatients(tenant, second, first);
  await mergePatients(tenant, third, second);
  const { items } = await tenant.admin.api.callRoute(
    auditRoutes.searchAuditEvents,
    {
      body: { patientId: third.id },
    },
  );
  expect(
    items.map(({ action, patient }) => `${action} ${patient.mrn}`).sort(),
  ).toEqual([
    'patient_created A',
    'patient_created B',
    'patient_created C',
    'patient_merged A',
    'patient_merged B',
  ]);
});

test('refuses a patient as their own duplicate, and the second of two opposite merges', async ({
  tenant,
}) => {
  const first = await createTestPatient(tenant);
  const second = await createTestPatient(tenant);
  await expect(
    mergePatients(tenant, first, { id: first.id.toUpperCase() }),
  ).rejects.toMatchObject({
    fields: { duplicateId: 'same_patient' },
  });
  const results = await Promise.allSettled([
    mergePatients(tenant, first, second),
    mergePatients(tenant, second, first),
  ]);
  expect(results.flatMap(({ reason }) => reason?.status ?? [])).toEqual([404]);
});
