import { isActiveAlarm } from '@sagitta/core/notifications/kinds.ts';
import { notificationRoutes } from '@sagitta/core/notifications/routes.ts';
import { receptionRoutes } from '@sagitta/core/reception/routes.ts';
import { expect } from 'vitest';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import {
  createTestPatient,
  TEST_PATIENT,
} from '../../../dev/fixtures/patients.ts';
import { forwardFiles, forwardStudy } from '../../../dev/fixtures/reception.ts';
import { changeMembership } from '../../../dev/fixtures/tenants.ts';
import {
  advanceTime,
  buildStudy,
  NO_BIRTH_DATE,
  PATIENT_ID,
  test,
} from './receptionTest.ts';

test('lists a STAT study first, raises an alarm, and escalates it once after 10 minutes', async ({
  server,
  tenant,
  apiKey,
  staffClient,
}) => {
  const { staff, admin } = tenant;
  await forwardStudy(apiKey, buildStudy(NO_BIRTH_DATE));
  await forwardStudy(
    apiKey,
    buildStudy({ ...NO_BIRTH_DATE, RequestedProcedurePriority: 'STAT' }),
  );
  const reviews = await staffClient.listReviews();
  expect(reviews).toMatchObject([
    { priority: 'stat' },
    { priority: 'routine' },
  ]);
  expect(await staff.api.callRoute(receptionRoutes.countStudyReviews)).toEqual({
    count: 2,
    statCount: 1,
  });
  const alerts = await staff.api.callRoute(notificationRoutes.listOwnAlerts);
  expect(alerts.items.map(isActiveAlarm)).toEqual([true, false]);

  await advanceTime(server, tenant, 540);
  expect(await staffClient.listNotifications(admin)).toEqual([]);
  await advanceTime(server, tenant, 61);
  await advanceTime(server, tenant, 61);
  expect(await staffClient.listNotifications(admin)).toMatchObject([
    { kind: 'stat_needs_review', studyReviewId: reviews[0].id },
  ]);
  const mails = server.mailer.messages.filter(({ text }) =>
    text.includes(`studyReviewId=${reviews[0].id}`),
  );
  expect(mails).toMatchObject([{ to: admin.email }]);
  expect(JSON.stringify([mails, alerts])).not.toContain(TEST_PATIENT.lastName);
});

test.for([
  ['A-1', 'stat'],
  ['', 'stat'],
  ['A-2', 'routine'],
])(
  'beside the STAT order A-1, a review with accession number %j is %s',
  async ([AccessionNumber, priority], { tenant, apiKey, staffClient }) => {
    const patient = await createTestPatient(tenant, { externalId: PATIENT_ID });
    await createTestCase(tenant, {
      patientId: patient.id,
      accessionNumber: 'A-1',
      priority: 'stat',
    });
    const { files } = buildStudy(
      { PatientName: 'Lindquist^Ada', AccessionNumber },
      {
        series: {
          attributes: (index) =>
            index ? { AdditionalPatientHistory: 'Fall' } : {},
        },
      },
    );
    for (const file of files) await forwardFiles(apiKey, [file]);
    expect(await staffClient.getFirstReview()).toMatchObject({
      priority,
      history: 'Fall',
    });
    const alerts = await tenant.staff.api.callRoute(
      notificationRoutes.listOwnAlerts,
    );
    expect(alerts.items.map(isActiveAlarm)).toEqual([priority === 'stat']);
  },
);

test('notifies the admins of a location without staff', async ({
  tenant,
  apiKey,
  staffClient,
}) => {
  await changeMembership(tenant.admin, tenant.staff, { active: false });
  await forwardStudy(apiKey, buildStudy(NO_BIRTH_DATE));
  expect(await staffClient.listNotifications(tenant.admin)).toMatchObject([
    { kind: 'study_needs_review' },
  ]);
});
