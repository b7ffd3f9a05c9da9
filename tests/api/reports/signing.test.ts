import { randomUUID } from 'node:crypto';
import { notificationRoutes } from '@sagitta/core/notifications/routes.ts';
import { reportRoutes } from '@sagitta/core/reports/routes.ts';
import { setCaseColumns } from '../../../dev/fixtures/cases.ts';
import {
  createTestMeasurement,
  getFrameReference,
} from '../../../dev/fixtures/measurements.ts';
import {
  prepareSignature,
  signTestAddendum,
  signTestReport,
  TEST_REPORT_HTML,
} from '../../../dev/fixtures/reports.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { createTestMember } from '../../../dev/fixtures/tenants.ts';
import { expect, test } from './reportTest.ts';

async function listNotificationKinds({ api }) {
  const { items } = await api.callRoute(notificationRoutes.listNotifications, {
    query: {},
  });
  return items.map(({ kind }) => kind).toSorted();
}

test('signs Final with the names of that moment, and audits and notifies', async ({
  server,
  tenant,
  caseId,
  callCaseRoute,
}) => {
  const { ownerDb } = server;
  const { radiologist, tenantId } = tenant;
  const setSignatureName = (signatureName) =>
    ownerDb
      .updateTable('users')
      .set({ signatureName })
      .where('id', '=', radiologist.userId)
      .execute();
  await setSignatureName('Dr A. Okafor, FRCR');
  const { signedAt } = await signTestReport(radiologist, caseId);
  await setSignatureName('Dr A. Reyes');
  await ownerDb
    .updateTable('patients')
    .set({ lastName: 'Berg' })
    .where('tenantId', '=', tenantId)
    .execute();

  expect(await callCaseRoute('getCase')).toMatchObject({
    status: 'final',
    finalizedAt: signedAt,
  });
  expect(
    (await callCaseRoute('getSignedReport', undefined, tenant.staff)).report,
  ).toMatchObject({
    status: 'final',
    version: 1,
    bodyHtml: TEST_REPORT_HTML,
    signerName: 'Dr A. Okafor, FRCR',
    patient: { lastName: 'Lindqvist' },
  });
  const events = await ownerDb
    .selectFrom('auditEvents')
    .select(['action', 'userId'])
    .where('entityId', '=', caseId)
    .execute();
  expect(events).toEqual(
    expect.arrayContaining([
      { action: 'report_opened', userId: radiologist.userId },
      { action: 'report_signed', userId: radiologist.userId },
      { action: 'report_opened', userId: tenant.staff.userId },
    ]),
  );
  expect(await listNotificationKinds(tenant.staff)).toEqual(['final_signed']);
  expect(await listNotificationKinds(tenant.otherStaff)).toEqual([]);
});

test('keeps a preliminary version under the final one', async ({
  tenant,
  caseId,
  callCaseRoute,
}) => {
  await signTestReport(tenant.radiologist, caseId, {
    status: 'preliminary',
    bodyHtml: 'First',
  });
  expect(await callCaseRoute('getCase')).toMatchObject({
    status: 'preliminary',
    finalizedAt: null,
  });
  expect(await signTestReport(tenant.radiologist, caseId)).toMatchObject({
    version: 2,
    earlierVersions: [
      { version: 1, status: 'preliminary', bodyHtml: '<p>First</p>' },
    ],
  });
});

test('keeps the key images of the moment of signing', async ({ tenant }) => {
  const { api } = tenant.radiologist;
  const { id } = await uploadTestStudy(tenant);
  const frame = await getFrameReference(api, id);
  const addKeyImage = (label) =>
    createTestMeasurement(api, id, {
      ...frame,
      kind: 'key_image',
      points: [],
      label,
    });
  await createTestMeasurement(api, id, frame);
  await addKeyImage('Before');
  await signTestReport(tenant.radiologist, id);
  await addKeyImage('After');
  const { report } = await tenant.staff.api.callRoute(
    reportRoutes.getSignedReport,
    { params: { id } },
  );
  expect(report.keyImages).toEqual([
    { ...frame, label: 'Before', window: null },
  ]);
});

test.for(['final', 'preliminary'])(
  'makes one version of two simultaneous %s signatures',
  async (status, { tenant, caseId, callCaseRoute }) => {
    await callCaseRoute('openDraft');
    const body = {
      status,
      bodyHtml: TEST_REPORT_HTML,
      draftRevision: 0,
      editorId: randomUUID(),
    };
    const signatures = [
      await prepareSignature(tenant.radiologist, caseId),
      await prepareSignature(tenant.radiologist, caseId),
    ];
    const results = await Promise.allSettled(
      signatures.map((signature) =>
        callCaseRoute('signReport', { ...body, ...signature }),
      ),
    );
    expect(
      results.map(({ reason }) => reason?.status ?? 200).toSorted(),
    ).toEqual([200, 409]);
    expect((await callCaseRoute('getSignedReport')).report).toMatchObject({
      version: 1,
      earlierVersions: [],
    });
  },
);

test('answers a repeated signature or addendum with its first result', async ({
  tenant,
  caseId,
  callCaseRoute,
}) => {
  await callCaseRoute('openDraft');
  for (const [operationId, fields] of [
    ['signReport', { status: 'final', bodyHtml: 'Text', draftRevision: 0 }],
    ['signAddendum', { text: 'Text' }],
  ]) {
    const body = {
      ...fields,
      ...(await prepareSignature(tenant.radiologist, caseId)),
      id: randomUUID(),
    };
    const firstResult = await callCaseRoute(operationId, body);
    expect(await callCaseRoute(operationId, body)).toEqual(firstResult);
  }
});

test('spends reauthToken on a signature, but not on a refusal', async ({
  tenant: { radiologist },
  caseId,
}) => {
  const { reauthToken } = await prepareSignature(radiologist, caseId);
  const signHtml = (bodyHtml) =>
    signTestReport(radiologist, caseId, {
      status: 'preliminary',
      bodyHtml,
      reauthToken,
    });
  await expect(signHtml('<h2>Findings</h2><p> </p>')).rejects.toMatchObject({
    code: 'report_empty',
  });
  await signHtml('Text');
  await expect(signHtml('Text')).rejects.toMatchObject({
    code: 'reauth_required',
  });
});

test('refuses to sign until late images are acknowledged', async ({
  server,
  tenant,
  caseId,
  callCaseRoute,
}) => {
  const signRevision = (studyRevision) =>
    signTestReport(tenant.radiologist, caseId, { studyRevision });
  const refusal = { status: 409, code: 'images_not_acknowledged' };
  await setCaseColumns(server, caseId, { studyRevision: 2 });
  await expect(signRevision(1)).rejects.toMatchObject(refusal);
  await expect(signRevision(2)).rejects.toMatchObject(refusal);
  await callCaseRoute('acknowledgeImages', { studyRevision: 2 });
  await expect(signRevision(1)).rejects.toMatchObject(refusal);
  expect(await signRevision(2)).toMatchObject({ studyRevision: 2 });
});

test('makes a final report immutable, also for the database owner', async ({
  server: { ownerDb },
  tenant,
  caseId,
  callCaseRoute,
}) => {
  await signTestReport(tenant.radiologist, caseId);
  await expect(
    callCaseRoute('saveDraft', { bodyHtml: 'New', draftRevision: 1 }),
  ).rejects.toMatchObject({
    code: 'report_final',
  });
  for (const query of [
    ownerDb.updateTable('reports').set({ bodyHtml: 'New' }),
    ownerDb
      .updateTable('reports')
      .set({ bodyHtml: 'New', status: 'addended', version: 2 }),
    ownerDb.updateTable('reports').set({ status: 'draft' }),
    ownerDb.updateTable('reportVersions').set({ bodyHtml: 'New' }),
    ownerDb.deleteFrom('reportVersions'),
    ownerDb.updateTable('addenda').set({ text: 'New' }),
  ]) {
    await expect(
      query.where('caseId', '=', caseId).execute(),
    ).rejects.toMatchObject({ code: '23001' });
  }
});

test("raises the version by one for each addendum, also a colleague's", async ({
  server,
  tenant,
  caseId,
}) => {
  const { radiologist, tenantId, location } = tenant;
  await expect(signTestAddendum(radiologist, caseId)).rejects.toMatchObject({
    code: 'report_not_final',
  });
  const { signedAt } = await signTestReport(radiologist, caseId);
  await signTestAddendum(radiologist, caseId, { text: 'Node <5 mm.' });
  const colleague = await createTestMember(server, {
    tenantId,
    role: 'radiologist',
    locationIds: [location.id],
  });
  expect(await signTestAddendum(colleague, caseId)).toMatchObject({
    status: 'addended',
    version: 3,
    bodyHtml: TEST_REPORT_HTML,
    authorId: radiologist.userId,
    signedAt,
    addenda: [
      { version: 3, authorId: colleague.userId },
      { version: 2, text: 'Node <5 mm.' },
    ],
  });
  expect(await listNotificationKinds(tenant.staff)).toContain(
    'addendum_signed',
  );
});

test('acknowledges with an addendum only the images that its author saw', async ({
  server,
  tenant,
  caseId,
  callCaseRoute,
}) => {
  await signTestReport(tenant.radiologist, caseId);
  await setCaseColumns(server, caseId, { studyRevision: 3 });
  await expect(
    signTestAddendum(tenant.radiologist, caseId, { studyRevision: 4 }),
  ).rejects.toMatchObject({ status: 400 });
  await signTestAddendum(tenant.radiologist, caseId, { studyRevision: 2 });
  expect(await callCaseRoute('getCase')).toMatchObject({
    status: 'final',
    acknowledgedStudyRevision: 2,
  });
});

test('withdraws a report that was entered in error, and alerts the centre', async ({
  server,
  tenant,
  caseId,
}) => {
  await signTestReport(tenant.radiologist, caseId);
  await signTestAddendum(tenant.radiologist, caseId, {
    isEnteredInError: true,
  });
  expect(await signTestAddendum(tenant.radiologist, caseId)).toMatchObject({
    isEnteredInError: true,
  });
  expect(
    await server.ownerDb
      .selectFrom('cases')
      .select('isEnteredInError')
      .where('id', '=', caseId)
      .execute(),
  ).toEqual([{ isEnteredInError: true }]);
  expect(await listNotificationKinds(tenant.staff)).toContain(
    'entered_in_error',
  );
  expect(await listNotificationKinds(tenant.admin)).toEqual([
    'entered_in_error',
  ]);
});
