import { patientRoutes } from '@sagitta/core/patients/routes.ts';
import { createTestAppointment } from '../../../dev/fixtures/appointments.ts';
import { createTestInvoice } from '../../../dev/fixtures/invoices.ts';
import {
  signTestAddendum,
  signTestReport,
} from '../../../dev/fixtures/reports.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { createTestVisit } from '../../../dev/fixtures/visits.ts';
import { expect, test } from '../../support/apiTest.ts';
import { fetchAllPages } from '../../support/fetchAllPages.ts';

const listTimeline = (user, id) =>
  fetchAllPages((cursor) =>
    user.api.callRoute(patientRoutes.listTimeline, {
      params: { id },
      query: { limit: 2, cursor },
    }),
  );

test('pages through every kind of record, newest first, without invoices for a radiologist', async ({
  tenant,
}) => {
  const { id: visitId, patientId } = await createTestVisit(tenant);
  await createTestVisit(tenant);
  const study = await uploadTestStudy(tenant, undefined, { patientId });
  await signTestReport(tenant.radiologist, study.id, { status: 'final' });
  await createTestInvoice(tenant, { visitId });
  await signTestAddendum(tenant.radiologist, study.id, {});
  await createTestAppointment(tenant, { patientId });

  const entries = await listTimeline(tenant.staff, patientId);
  expect(entries).toMatchObject([
    { kind: 'appointment', status: 'booked', doctorName: 'Dr Priya Raman' },
    { kind: 'report', status: 'addendum', caseId: study.id },
    { kind: 'invoice', total: '143.00' },
    { kind: 'report', status: 'final', caseId: study.id },
    { kind: 'case', id: study.id, seriesId: study.series[0].id },
    { kind: 'visit', id: visitId, reason: 'Persistent cough' },
  ]);
  expect(await listTimeline(tenant.radiologist, patientId)).toEqual(
    entries.filter(({ kind }) => kind !== 'invoice'),
  );
});

test('pages through entries of the same instant without a gap or repeat', async ({
  tenant,
}) => {
  const { id, patientId, doctorId, start } =
    await createTestAppointment(tenant);
  const visits = await Promise.all(
    Array.from({ length: 4 }, () =>
      createTestVisit(tenant, { patientId, doctorId, date: start }),
    ),
  );
  const entries = await listTimeline(tenant.staff, patientId);
  expect(entries.map((entry) => entry.id).toSorted()).toEqual(
    [id, ...visits.map((visit) => visit.id)].toSorted(),
  );
});
