import { searchRoutes } from '@sagitta/core/search/routes.ts';
import { createTestAppointment } from '../../../dev/fixtures/appointments.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { createTestDoctor } from '../../../dev/fixtures/doctors.ts';
import { createTestInvoice } from '../../../dev/fixtures/invoices.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import { createTestTenant } from '../../../dev/fixtures/tenants.ts';
import { createTestVisit } from '../../../dev/fixtures/visits.ts';
import { expect, test } from '../../support/apiTest.ts';

const searchRecords = async (user, query) =>
  (await user.api.callRoute(searchRoutes.searchRecords, { body: { query } }))
    .items;
const findKinds = async (user, query) =>
  (await searchRecords(user, query)).map((result) => result.kind);

/** Creates one record of each kind, and returns the invoice's number. */
async function createRecords(tenant) {
  const patient = await createTestPatient(tenant, {
    mrn: 'M-7788',
    phone: '020 7946 0018',
  });
  const doctor = await createTestDoctor(tenant, {
    name: 'Dr Renée Brûlé',
    phone: '020 7946 0555',
  });
  const fields = { patientId: patient.id, doctorId: doctor.id };
  const visit = await createTestVisit(tenant, fields);
  await createTestAppointment(tenant, fields);
  await createTestCase(tenant, { ...fields, accessionNumber: 'RIS_4410' });
  return (
    await createTestInvoice(tenant, { visitId: visit.id, status: 'issued' })
  ).number;
}

test('finds each kind of record by its patient or by its own name or number', async ({
  tenant,
}) => {
  const invoiceNumber = await createRecords(tenant);
  const patientKinds = ['patient', 'case', 'appointment', 'visit', 'invoice'];
  for (const [query, expectedKinds] of [
    ['ada lindq', patientKinds],
    ['m-7788', patientKinds],
    ['020 7946 0018', patientKinds],
    ['brule ren', ['doctor']],
    ['020 7946 0555', ['doctor']],
    ['ris_4410', ['case']],
    ['4410', ['case']],
    ['ris_44_0', []],
    [invoiceNumber.toLowerCase(), ['invoice']],
    ['%', []],
    [' , ', []],
    ['', []],
  ]) {
    expect(await findKinds(tenant.staff, query), query).toEqual(expectedKinds);
  }
});

test('finds no invoice or doctor for a radiologist, and nothing for another location or tenant', async ({
  server,
  tenant,
}) => {
  const invoiceNumber = await createRecords(tenant);
  expect(await findKinds(tenant.radiologist, 'lindq')).toEqual([
    'patient',
    'case',
    'appointment',
    'visit',
  ]);
  expect(await findKinds(tenant.radiologist, invoiceNumber)).toEqual([]);
  expect(await findKinds(tenant.radiologist, 'brule')).toEqual([]);
  const foreignTenant = await createTestTenant(server);
  for (const user of [
    tenant.otherStaff,
    tenant.otherRadiologist,
    foreignTenant.admin,
  ]) {
    for (const query of [
      'lindq',
      'M-7788',
      '0018',
      'brule',
      'RIS_4410',
      invoiceNumber,
    ]) {
      expect(await findKinds(user, query), query).toEqual([]);
    }
  }
});

test('puts an exact accession number first, however short it is', async ({
  tenant,
}) => {
  const { patientId } = await createTestCase(tenant, {
    accessionNumber: '100',
  });
  for (const accessionNumber of [
    '7/B',
    '1001',
    '1002',
    '2100',
    '3100',
    '4100',
  ]) {
    await createTestCase(tenant, { patientId, accessionNumber });
  }
  for (const accessionNumber of ['100', '7/B']) {
    const [firstResult] = await searchRecords(tenant.staff, accessionNumber);
    expect(firstResult).toMatchObject({
      accessionNumber,
      patient: { id: patientId },
    });
  }
});
