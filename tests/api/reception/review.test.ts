import { receptionRoutes } from '@sagitta/core/reception/routes.ts';
import { MAX_CASE_FILES } from '@sagitta/core/uploads/limits.ts';
import { expect } from 'vitest';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import {
  createTestPatient,
  TEST_PATIENT,
} from '../../../dev/fixtures/patients.ts';
import {
  forwardFiles,
  forwardStudy,
  storeFiles,
} from '../../../dev/fixtures/reception.ts';
import { waitForJobs } from '../../../dev/fixtures/waitForJobs.ts';
import { listAuditActions } from '../../support/listAuditActions.ts';
import { listOrphanedObjects } from '../uploads/uploadTest.ts';
import {
  advanceTime,
  buildStudy,
  cancelCase,
  NO_BIRTH_DATE,
  PATIENT_ID,
  test,
} from './receptionTest.ts';

const NEW_PATIENT = { resolution: 'new_patient', patient: TEST_PATIENT };

function completeStudy({ api }, { studyInstanceUid, files }) {
  return api.callRoute(receptionRoutes.completeReceivedStudy, {
    body: {
      studyInstanceUid,
      sopInstanceUids: files.map((file) => file.sopInstanceUid),
    },
  });
}

test('offers the candidates with the fields that differ, and puts the study on the chosen order', async ({
  server,
  tenant,
  apiKey,
  staffClient,
}) => {
  const patient = await createTestPatient(tenant, { externalId: PATIENT_ID });
  const order = await createTestCase(tenant, { patientId: patient.id });
  const study = buildStudy(
    { PatientName: 'Lindquist^Ada', IssuerOfPatientID: 'RIS' },
    { sliceCount: 3 },
  );
  await forwardStudy(apiKey, { ...study, files: study.files.slice(0, 2) });

  const review = await staffClient.getFirstReview();
  expect(review).toMatchObject({
    status: 'waiting',
    issuer: 'RIS',
    filePatient: { name: 'Lindquist^Ada', externalId: PATIENT_ID },
    patients: [
      {
        patient: { id: patient.id, externalIds: [PATIENT_ID] },
        mismatchedFields: ['name'],
      },
    ],
    orders: [{ order: { id: order.id }, mismatchedFields: ['name'] }],
  });
  expect(await staffClient.listNotifications()).toMatchObject([
    {
      kind: 'study_needs_review',
      studyReviewId: review.id,
      caseId: null,
      patient: null,
      filePatientName: 'Lindquist^Ada',
      read: false,
    },
  ]);
  for (const member of [tenant.otherStaff, tenant.radiologist]) {
    expect(await staffClient.listNotifications(member)).toEqual([]);
  }

  await staffClient.resolveReview(review, {
    resolution: 'order',
    caseId: order.id,
  });
  expect(await staffClient.listCases()).toMatchObject([
    { status: 'unassigned', storedFileCount: 2, studyRevision: 1 },
  ]);
  expect(await staffClient.listNotifications()).toMatchObject([{ read: true }]);

  await forwardStudy(apiKey, study);
  expect(await staffClient.listCases()).toMatchObject([
    { storedFileCount: 3, withheldFileCount: 0, studyRevision: 2 },
  ]);
  expect(await staffClient.listReviews()).toEqual([]);
  expect((await listAuditActions(server, review.id)).sort()).toEqual([
    'study_received',
    'study_review_opened',
    'study_review_resolved',
  ]);
});

test('lists a reviewed file that exceeds the case limit as case_too_large', async ({
  server,
  tenant,
  apiKey,
  staffClient,
}) => {
  const order = await createTestCase(tenant);
  await server.ownerDb
    .insertInto('studies')
    .values({
      tenantId: tenant.tenantId,
      caseId: order.id,
      fileCount: MAX_CASE_FILES - 1,
      byteCount: 1,
      acceptedPatients: '[]',
    })
    .execute();
  await forwardStudy(apiKey, buildStudy(NO_BIRTH_DATE));
  await staffClient.resolveReview(await staffClient.getFirstReview(), {
    resolution: 'order',
    caseId: order.id,
  });
  expect(await staffClient.listCases()).toMatchObject([
    { problems: [{ outcome: 'dropped', reason: 'case_too_large' }] },
  ]);
});

test('loses no instance that arrives while the review is resolved, and waits for the sender', async ({
  apiKey,
  staffClient,
}) => {
  const study = buildStudy(NO_BIRTH_DATE, { sliceCount: 20 });
  await forwardFiles(apiKey, study.files.slice(0, 2));
  const [review] = await staffClient.listReviews();
  expect(review).toMatchObject({
    reason: 'incomplete_demographics',
    isReceiving: true,
  });

  await Promise.all([
    forwardFiles(apiKey, study.files),
    staffClient.resolveReview(review, NEW_PATIENT),
  ]);
  expect(await staffClient.listCases()).toMatchObject([
    { status: 'uploading', storedFileCount: 20, patient: TEST_PATIENT },
  ]);
  await completeStudy(apiKey, study);
  expect(await staffClient.listCases()).toMatchObject([
    { status: 'unassigned' },
  ]);
});

test('leaves a PatientID with its owner when the study is of a new patient', async ({
  tenant,
  apiKey,
  staffClient,
}) => {
  const owner = await createTestPatient(tenant, {
    externalId: PATIENT_ID,
    lastName: 'Novak',
  });
  await forwardStudy(apiKey, buildStudy());
  await staffClient.resolveReview(
    await staffClient.getFirstReview(),
    NEW_PATIENT,
  );
  await forwardStudy(apiKey, buildStudy({ PatientName: 'Novak^Ada' }));
  expect(await staffClient.listCases()).toMatchObject([
    { patient: TEST_PATIENT, status: 'unassigned', storedFileCount: 2 },
    { patientId: owner.id, status: 'unassigned' },
  ]);
});

test('accepts a repeated resolution, and refuses a different one', async ({
  apiKey,
  staffClient,
}) => {
  await forwardStudy(apiKey, buildStudy(NO_BIRTH_DATE));
  const [review] = await staffClient.listReviews();
  const results = await Promise.all(
    [1, 2].map(() => staffClient.resolveReview(review, NEW_PATIENT)),
  );
  expect(results[0]).toEqual(results[1]);
  await expect(
    staffClient.resolveReview(review, { resolution: 'discard' }),
  ).rejects.toMatchObject({ code: 'review_closed' });
  expect(await staffClient.listCases()).toMatchObject([
    { id: results[0].caseId, storedFileCount: 2 },
  ]);
});

test("refuses a cancelled order and another location's records, and keeps the study", async ({
  tenant,
  apiKey,
  staffClient,
}) => {
  const cancelledCase = await cancelCase(tenant, await createTestCase(tenant));
  const foreignCase = await createTestCase(tenant, {
    locationId: tenant.otherLocation.id,
  });
  await forwardStudy(apiKey, buildStudy(NO_BIRTH_DATE));
  const [{ id }] = await staffClient.listReviews();
  for (const [member, body, code] of [
    [
      tenant.staff,
      { resolution: 'order', caseId: cancelledCase.id },
      'order_not_open',
    ],
    [
      tenant.staff,
      { resolution: 'order', caseId: foreignCase.id },
      'not_found',
    ],
    [
      tenant.staff,
      { resolution: 'patient', patientId: foreignCase.patientId },
      'not_found',
    ],
    [
      tenant.admin,
      { resolution: 'order', caseId: foreignCase.id },
      'order_not_open',
    ],
    [
      tenant.admin,
      { resolution: 'patient', patientId: foreignCase.patientId },
      'validation_failed',
    ],
  ]) {
    await expect(
      member.api.callRoute(receptionRoutes.resolveStudyReview, {
        params: { id },
        body,
      }),
    ).rejects.toMatchObject({ code });
  }
  expect(await staffClient.listReviews()).toMatchObject([
    { id, instanceCount: 2 },
  ]);
});

test('drops the rest of a discarded transfer, but reviews the study anew if it is sent again', async ({
  server,
  apiKey,
  staffClient,
}) => {
  const study = buildStudy(NO_BIRTH_DATE);
  const [firstFile, secondFile] = study.files;
  await forwardFiles(apiKey, [firstFile, firstFile]);
  await staffClient.resolveReview(await staffClient.getFirstReview(), {
    resolution: 'discard',
  });
  await forwardFiles(apiKey, [secondFile]);
  expect(await completeStudy(apiKey, study)).toEqual({
    missingSopInstanceUids: [],
  });
  expect([
    await staffClient.listReviews(),
    await staffClient.listCases(),
  ]).toEqual([[], []]);
  await waitForJobs(server);
  expect(await listOrphanedObjects(server)).toEqual([]);

  await forwardFiles(apiKey, [secondFile]);
  expect(await completeStudy(apiKey, study)).toEqual({
    missingSopInstanceUids: [firstFile.sopInstanceUid],
  });
  expect(await staffClient.listReviews()).toMatchObject([
    { instanceCount: 1, isReceiving: true },
  ]);
});

test.for([
  [
    'the same patient',
    ({ orders }) => ({ resolution: 'order', caseId: orders[0].order.id }),
    [5],
  ],
  [
    'another patient',
    () => ({ ...NEW_PATIENT, patient: { ...TEST_PATIENT, lastName: 'Novak' } }),
    [2, 3],
  ],
  ['nobody', () => ({ resolution: 'discard' }), [2]],
])(
  "holds a study that states two patients until the second one's files go to %s",
  async ([, buildResolution, fileCounts], { apiKey, staffClient }) => {
    const { studyInstanceUid, files } = buildStudy();
    await forwardFiles(apiKey, files);
    await forwardStudy(
      apiKey,
      buildStudy(
        { PatientName: 'Novak^Ada', PatientID: 'PID-2' },
        { studyInstanceUid, sliceCount: 3 },
      ),
    );
    expect(await staffClient.listCases()).toMatchObject([
      { status: 'uploading', storedFileCount: 2 },
    ]);
    const review = await staffClient.getFirstReview();
    expect(review).toMatchObject({
      reason: 'mixed_patients',
      instanceCount: 3,
    });

    await staffClient.resolveReview(review, buildResolution(review));
    expect(await staffClient.listCases()).toMatchObject(
      fileCounts.map((storedFileCount) => ({
        status: 'unassigned',
        storedFileCount,
      })),
    );
  },
);

test('makes one review of files that only omit some demographics', async ({
  apiKey,
  staffClient,
}) => {
  const { studyInstanceUid, files } = buildStudy({
    ...NO_BIRTH_DATE,
    PatientSex: '',
  });
  await forwardFiles(apiKey, files);
  await forwardStudy(apiKey, buildStudy(NO_BIRTH_DATE, { studyInstanceUid }));
  expect(await staffClient.listReviews()).toMatchObject([
    { instanceCount: 4, filePatient: { sex: 'F' } },
  ]);
});

test('extends a confirmation to later files that state less, and not to those that state more', async ({
  tenant,
  apiKey,
  staffClient,
}) => {
  const patient = await createTestPatient(tenant, {
    externalId: PATIENT_ID,
    lastName: 'Novak',
  });
  const study = buildStudy(NO_BIRTH_DATE);
  const options = { studyInstanceUid: study.studyInstanceUid };
  await forwardStudy(apiKey, study);
  await staffClient.resolveReview(await staffClient.getFirstReview(), {
    resolution: 'patient',
    patientId: patient.id,
  });

  await forwardStudy(
    apiKey,
    buildStudy({ ...NO_BIRTH_DATE, PatientSex: '' }, options),
  );
  await forwardStudy(
    apiKey,
    buildStudy({ PatientBirthDate: '19990101' }, options),
  );
  expect(await staffClient.listCases()).toMatchObject([
    { storedFileCount: 4, withheldFileCount: 0 },
  ]);
  expect(await staffClient.listReviews()).toMatchObject([
    { reason: 'mixed_patients', filePatient: { birthDate: '1999-01-01' } },
  ]);
});

test('lists as missing what went to a case that was cancelled mid-study', async ({
  server,
  tenant,
  apiKey,
  staffClient,
}) => {
  const { files } = buildStudy({}, { sliceCount: 3 });
  await storeFiles(apiKey, files.slice(0, 1));
  const { patientId } = await cancelCase(
    tenant,
    (await staffClient.listCases())[0],
  );
  await storeFiles(apiKey, files.slice(1));
  await advanceTime(server, tenant, 61);
  const review = await staffClient.getFirstReview();
  expect(review.reason).toBe('case_cancelled');

  await staffClient.resolveReview(review, { resolution: 'patient', patientId });
  expect(await staffClient.listCases()).toMatchObject([
    { status: 'cancelled' },
    { status: 'unassigned', storedFileCount: 2, missingFileCount: 1 },
  ]);
});
