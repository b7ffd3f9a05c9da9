import { patientRoutes } from '@sagitta/core/patients/routes.ts';
import { expect } from 'vitest';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import {
  createTestPatient,
  TEST_PATIENT,
} from '../../../dev/fixtures/patients.ts';
import {
  createTestApiKey,
  forwardFiles,
  forwardStudy,
  storeFiles,
} from '../../../dev/fixtures/reception.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import {
  buildStudy,
  cancelCase,
  createStaffClient,
  PATIENT_ID,
  test,
} from './receptionTest.ts';

test('registers an unknown patient, and takes the order from the headers', async ({
  tenant,
  apiKey,
  staffClient,
}) => {
  await forwardStudy(
    apiKey,
    buildStudy({
      AccessionNumber: 'A-77',
      BodyPartExamined: 'HEAD',
      RequestedProcedurePriority: 'STAT',
      AdditionalPatientHistory: 'Fall on warfarin',
      ReferringPhysicianName: 'Okafor^Ngozi',
    }),
  );

  const cases = await staffClient.listCases();
  expect(cases).toMatchObject([
    {
      status: 'unassigned',
      storedFileCount: 2,
      patient: { ...TEST_PATIENT, mrn: `${tenant.location.mrnPrefix}000001` },
      accessionNumber: 'A-77',
      modality: 'CT',
      bodyPart: 'Head',
      priority: 'stat',
      history: 'Fall on warfarin',
      referrerName: 'Ngozi Okafor',
    },
  ]);
  const patient = await tenant.staff.api.callRoute(patientRoutes.getPatient, {
    params: { id: cases[0].patientId },
  });
  expect(patient.identifiers).toEqual([
    { locationId: tenant.location.id, externalId: PATIENT_ID },
  ]);
});

test('reads the reason and priority that a scanner copied from its worklist', async ({
  apiKey,
  staffClient,
}) => {
  await forwardStudy(
    apiKey,
    buildStudy({
      AdditionalPatientHistory: '',
      RequestAttributesSequence: [
        {
          ReasonForTheRequestedProcedure: 'Dyspnoea',
          RequestedProcedurePriority: 'HIGH',
        },
      ],
    }),
  );
  expect(await staffClient.listCases()).toMatchObject([
    { history: 'Dyspnoea', priority: 'urgent' },
  ]);
});

test('joins the open order, keeps what staff typed, and remembers the PatientID', async ({
  tenant,
  apiKey,
  staffClient,
}) => {
  const order = await createTestCase(tenant, {
    accessionNumber: 'NG-42',
    priority: 'urgent',
    history: 'Typed by staff',
  });
  await forwardStudy(
    apiKey,
    buildStudy({
      AccessionNumber: 'ng-42',
      PatientName: 'LINDQVIST^ADA',
      AdditionalPatientHistory: 'From the scanner',
      ReferringPhysicianName: 'Okafor^Ngozi',
    }),
  );
  await forwardStudy(apiKey, buildStudy());

  expect(await staffClient.listCases()).toMatchObject([
    {
      id: order.id,
      status: 'unassigned',
      priority: 'urgent',
      history: 'Typed by staff',
      referrerName: 'Ngozi Okafor',
      storedFileCount: 2,
    },
    { patientId: order.patientId, status: 'unassigned', priority: 'routine' },
  ]);
});

test('gives a second study of one order its own case, as urgent as the order', async ({
  tenant,
  apiKey,
  staffClient,
}) => {
  const { patientId } = await createTestCase(tenant, {
    accessionNumber: 'A-1',
    priority: 'stat',
  });
  await Promise.all(
    [1, 2].map(() =>
      forwardStudy(apiKey, buildStudy({ AccessionNumber: 'A-1' })),
    ),
  );
  const expected = {
    patientId,
    priority: 'stat',
    status: 'unassigned',
    storedFileCount: 2,
  };
  expect(await staffClient.listCases()).toMatchObject([expected, expected]);
});

test('takes the modality and priority that only a later series states', async ({
  tenant,
  apiKey,
  staffClient,
}) => {
  const { studyInstanceUid, files } = buildStudy();
  await forwardFiles(apiKey, files);
  await forwardStudy(
    apiKey,
    buildStudy(
      { Modality: 'PT', RequestedProcedurePriority: 'STAT' },
      { studyInstanceUid },
    ),
  );
  expect(await staffClient.listCases()).toMatchObject([
    { modality: 'PT', priority: 'stat', storedFileCount: 4 },
  ]);
  expect(await staffClient.listNotifications(tenant.radiologist)).toMatchObject(
    [{ kind: 'urgent' }],
  );
});

test('makes one case of a study that several senders send at once', async ({
  tenant,
  apiKey,
  staffClient,
}) => {
  const otherKey = await createTestApiKey(tenant);
  const study = buildStudy({}, { sliceCount: 12 });
  const responses = await Promise.all([
    storeFiles(apiKey, study.files),
    storeFiles(otherKey, study.files.toReversed()),
    forwardStudy(apiKey, study),
    forwardStudy(otherKey, study),
  ]);
  expect(responses.slice(0, 2)).toMatchObject([
    { status: 200 },
    { status: 200 },
  ]);
  expect(await staffClient.listCases()).toMatchObject([
    {
      status: 'unassigned',
      storedFileCount: 12,
      series: [{ frameCount: 12 }],
      studyRevision: 1,
    },
  ]);
});

test('registers each patient once when several studies arrive at once', async ({
  apiKey,
  staffClient,
}) => {
  await Promise.all(
    ['A', 'A', 'A', 'B', 'C'].map((letter) =>
      forwardStudy(
        apiKey,
        buildStudy({ PatientID: letter, PatientName: `${letter}berg^Ada` }),
      ),
    ),
  );
  const cases = await staffClient.listCases();
  expect(cases).toHaveLength(5);
  expect(new Set(cases.map(({ patient }) => patient.mrn)).size).toBe(3);
});

test('adds to a study that was uploaded by hand, as late images', async ({
  tenant,
  apiKey,
  staffClient,
}) => {
  const study = buildStudy({}, { sliceCount: 3 });
  const { id } = await uploadTestStudy(tenant, study.files.slice(0, 2));
  await forwardStudy(apiKey, study);
  expect(await staffClient.listCases()).toMatchObject([
    { id, storedFileCount: 3, studyRevision: 2 },
  ]);
});

test("never matches another location's patient, order or study", async ({
  server,
  tenant,
  apiKey,
  staffClient,
}) => {
  const { otherLocation: location, otherStaff: staff } = tenant;
  const otherKey = await createTestApiKey(tenant, { locationId: location.id });
  const study = buildStudy({ AccessionNumber: 'A-1' });
  await forwardStudy(otherKey, study);
  await forwardStudy(apiKey, study);

  const [ownCase] = await staffClient.listCases();
  const [otherCase] = await createStaffClient(server, {
    ...tenant,
    location,
    staff,
  }).listCases();
  expect([ownCase, otherCase]).toMatchObject([
    { storedFileCount: 2 },
    { storedFileCount: 2 },
  ]);
  expect(ownCase.patientId).not.toBe(otherCase.patientId);
});

test('matches an MRN, and a name without its accents or birth date', async ({
  tenant,
  apiKey,
  staffClient,
}) => {
  const patient = await createTestPatient(tenant, {
    lastName: 'Żółć-Wałęsa',
    firstName: 'Łucja',
  });
  await forwardStudy(
    apiKey,
    buildStudy({
      PatientID: patient.mrn.toLowerCase(),
      PatientName: 'ZOLC WALESA^LUCJA',
      PatientBirthDate: '',
    }),
  );
  expect(await staffClient.listCases()).toMatchObject([
    { patientId: patient.id, status: 'unassigned' },
  ]);
});

test.for([
  [
    'demographics_mismatch',
    (tenant) =>
      createTestPatient(tenant, {
        externalId: PATIENT_ID,
        birthDate: '1961-04-24',
      }),
  ],
  ['ambiguous_patient', (tenant) => createTestPatient(tenant)],
  [
    'order_patient_mismatch',
    async (tenant) => {
      const { id } = await createTestPatient(tenant, { lastName: 'Novak' });
      await createTestCase(tenant, { patientId: id, accessionNumber: 'A-1' });
    },
  ],
  [
    'ambiguous_order',
    async (tenant) => {
      const { patientId } = await createTestCase(tenant, {
        accessionNumber: 'A-1',
      });
      await createTestCase(tenant, { patientId, accessionNumber: 'A-1' });
    },
  ],
  [
    'case_cancelled',
    async (tenant) =>
      cancelCase(
        tenant,
        await createTestCase(tenant, { accessionNumber: 'A-1' }),
      ),
  ],
])(
  'holds a study for review: %s',
  async ([reason, createRecords], { tenant, apiKey, staffClient }) => {
    await createRecords(tenant);
    const casesBefore = await staffClient.listCases();
    await forwardStudy(apiKey, buildStudy({ AccessionNumber: 'A-1' }));
    expect(await staffClient.listReviews()).toMatchObject([
      { reason, instanceCount: 2, isReceiving: false },
    ]);
    expect(await staffClient.listCases()).toEqual(casesBefore);
  },
);
