import { reportPdfRoutes } from '@sagitta/core/reports/pdfRoutes.ts';
import { randomUUID } from 'node:crypto';
import { auditRoutes } from '@sagitta/core/audit/routes.ts';
import { criticalResultRoutes } from '@sagitta/core/criticalResults/routes.ts';
import { reportRoutes } from '@sagitta/core/reports/routes.ts';
import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import { uploadRoutes } from '@sagitta/core/uploads/routes.ts';
import {
  acknowledgeTestResult,
  flagTestResult,
  recordTestCall,
  TEST_FINDING,
} from '../../../dev/fixtures/communication.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import {
  createAssignedCase,
  signTestAddendum,
  signTestReport,
  TEST_REPORT_HTML,
} from '../../../dev/fixtures/reports.ts';
import { changeMembership } from '../../../dev/fixtures/tenants.ts';
import { renewSession } from '../../../dev/fixtures/users.ts';
import { runScheduledChecks } from '../../../dev/fixtures/runScheduledChecks.ts';
import { waitForJobs } from '../../../dev/fixtures/waitForJobs.ts';
import { startFixtureServer } from '../../../dev/startFixtureServer.ts';
import { test as apiTest, expect } from '../../support/apiTest.ts';
import { listUnreadRecipients } from '../../support/listUnreadRecipients.ts';
import { readPdfPages } from '../../support/readPdf.ts';

const test = apiTest.extend({
  caseId: async ({ server, tenant }, use) => {
    const { id } = await createAssignedCase(server, tenant, {
      referrerName: 'Dr Hale',
      referrerPhone: '020 7946 0018',
    });
    await use(id);
  },
});

const listPending = async ({ api }) =>
  (await api.callRoute(criticalResultRoutes.listPendingResults)).items;

const listAuditEvents = async ({ admin }, action) =>
  (
    await admin.api.callRoute(auditRoutes.searchAuditEvents, {
      body: { action },
    })
  ).items;

async function advanceMinutes(server, tenant, minutes) {
  server.clock.advanceClock(minutes * MINUTE_MS);
  for (const user of [tenant.admin, tenant.radiologist, tenant.staff])
    await renewSession(server, user);
}

test("awaits the centre's staff until one acknowledges, and records only the first", async ({
  server,
  tenant,
  caseId,
}) => {
  const { admin, radiologist, staff, otherStaff } = tenant;
  const fields = { id: randomUUID() };
  await flagTestResult(radiologist, caseId, fields);
  const { id } = await flagTestResult(radiologist, caseId, fields);
  await expect(
    flagTestResult(radiologist, caseId, { id, finding: 'Another' }),
  ).rejects.toMatchObject({ code: 'id_conflict' });
  expect(await listPending(staff)).toMatchObject([
    {
      id,
      finding: TEST_FINDING,
      caseContact: { referrerPhone: '+442079460018' },
    },
  ]);
  for (const user of [admin, radiologist, otherStaff])
    expect(await listPending(user)).toEqual([]);
  expect(await listUnreadRecipients(server, caseId, 'critical_result')).toEqual(
    ['Tom Ellery'],
  );

  const [result] = await Promise.all(
    [1, 2, 3].map(() => acknowledgeTestResult(staff, id)),
  );
  expect(await acknowledgeTestResult(admin, id)).toEqual(result);
  expect(result.communications).toMatchObject([
    {
      method: 'app',
      recipientName: 'Tom Ellery',
      communicatedAt: result.acknowledgedAt,
    },
  ]);
  expect(await listPending(staff)).toEqual([]);
  expect(await listUnreadRecipients(server, caseId, 'critical_result')).toEqual(
    [],
  );
  expect((await signTestReport(radiologist, caseId)).criticalResults).toEqual([
    result,
  ]);
  expect(
    await listAuditEvents(tenant, 'critical_result_flagged'),
  ).toMatchObject([{ userName: 'Amara Okafor' }]);
  expect(
    await listAuditEvents(tenant, 'critical_result_acknowledged'),
  ).toMatchObject([{ userName: 'Tom Ellery' }]);
});

test.for(['radiologist', 'staff'])(
  'takes a phone call from %s instead',
  async (memberName, { server, tenant, caseId }) => {
    const recorder = tenant[memberName];
    const { id, createdAt } = await flagTestResult(tenant.radiologist, caseId);
    await advanceMinutes(server, tenant, 10);
    const getTime = (minutes) =>
      new Date(Date.parse(createdAt) + minutes * MINUTE_MS).toISOString();
    const call = {
      id: randomUUID(),
      recipientName: 'Dr Hale',
      calledAt: getTime(3),
    };
    for (const [minutes, code] of [
      [20, 'call_in_future'],
      [-20, 'call_before_case'],
    ]) {
      await expect(
        recordTestCall(recorder, id, { ...call, calledAt: getTime(minutes) }),
      ).rejects.toMatchObject({ fields: { calledAt: code } });
    }

    await recordTestCall(recorder, id, call);
    expect((await recordTestCall(recorder, id, call)).communications).toEqual([
      {
        id: call.id,
        method: 'phone',
        recipientName: 'Dr Hale',
        recorderName: recorder.displayName,
        communicatedAt: call.calledAt,
      },
    ]);
    expect(await listPending(tenant.staff)).toEqual([]);
    expect(
      await listAuditEvents(tenant, 'critical_result_phoned'),
    ).toMatchObject([
      {
        userName: recorder.displayName,
        changes: [
          { field: 'recipientName', after: 'Dr Hale' },
          { field: 'communicatedAt', after: call.calledAt },
        ],
      },
    ]);
  },
);

test('raises no alert for a finding that has been phoned', async ({
  server,
  tenant,
  caseId,
}) => {
  const result = await flagTestResult(tenant.radiologist, caseId, {
    recipientName: 'Dr Hale',
  });
  expect(result.communications).toMatchObject([
    { method: 'phone', recipientName: 'Dr Hale' },
  ]);
  expect(await listPending(tenant.staff)).toEqual([]);
  expect(await listUnreadRecipients(server, caseId, 'critical_result')).toEqual(
    [],
  );
});

test('escalates once after 15 minutes, with two servers and a restart', async ({
  server,
  tenant,
  caseId,
}) => {
  const { admin, radiologist, staff } = tenant;
  const acknowledged = await flagTestResult(radiologist, caseId);
  await acknowledgeTestResult(staff, acknowledged.id);
  const { id } = await flagTestResult(radiologist, caseId);
  await using secondServer = await startFixtureServer(
    { ...server.services.config, PORT: 0 },
    server.services,
  );
  async function runChecksAfter(minutes) {
    await advanceMinutes(server, tenant, minutes);
    secondServer.clock.setTime(server.clock.now());
    await Promise.all(
      [server, secondServer].map((target) =>
        runScheduledChecks(target, tenant),
      ),
    );
    await waitForJobs(server);
    return {
      eventCount: (await listAuditEvents(tenant, 'critical_result_escalated'))
        .length,
      mailCount: server.mailer.messages.filter(({ to }) => to === admin.email)
        .length,
      recipients: await listUnreadRecipients(
        server,
        caseId,
        'critical_escalated',
      ),
    };
  }

  expect(await runChecksAfter(14)).toEqual({
    eventCount: 0,
    mailCount: 0,
    recipients: [],
  });
  const expected = {
    eventCount: 1,
    mailCount: 1,
    recipients: ['Amara Okafor', 'Helen Marsh'],
  };
  expect(await runChecksAfter(1)).toEqual(expected);
  await server.restartServer();
  expect(await runChecksAfter(20)).toEqual(expected);

  for (const user of [admin, radiologist, staff])
    expect(await listPending(user)).toMatchObject([{ id }]);
  await acknowledgeTestResult(admin, id);
  expect(await listPending(radiologist)).toEqual([]);
});

test('escalates at once where the centre has no active staff', async ({
  tenant,
  caseId,
}) => {
  await changeMembership(tenant.admin, tenant.staff, { active: false });
  const { id } = await flagTestResult(tenant.radiologist, caseId);
  expect(await listPending(tenant.admin)).toMatchObject([{ id }]);
});

test("refuses an admin's acknowledgement of their own result", async ({
  tenant: { admin },
  caseId,
}) => {
  await changeMembership(admin, admin, { canSignReports: true });
  const { id } = await flagTestResult(admin, caseId);
  await expect(acknowledgeTestResult(admin, id)).rejects.toMatchObject({
    status: 403,
  });
});

test('needs an acknowledgement for each version whose findings changed', async ({
  server,
  tenant,
  caseId,
}) => {
  const { radiologist, staff } = tenant;
  await signTestReport(radiologist, caseId, { status: 'preliminary' });
  expect(await listPending(staff)).toEqual([]);
  const signature = { id: randomUUID(), hasChangedFindings: true };
  await signTestReport(radiologist, caseId, signature);
  await radiologist.api.callRoute(reportRoutes.signReport, {
    params: { id: caseId },
    body: {
      ...signature,
      status: 'final',
      bodyHtml: TEST_REPORT_HTML,
      draftRevision: 1,
      studyRevision: 1,
      reauthToken: 'used',
    },
  });
  await signTestAddendum(radiologist, caseId);
  await signTestAddendum(radiologist, caseId, signature);
  const report = await signTestAddendum(radiologist, caseId, signature);

  const expected = [2, 4].map((reportVersion) => ({
    kind: 'findings_changed',
    reportVersion,
  }));
  expect(report.criticalResults).toMatchObject(expected);
  expect(await listPending(staff)).toMatchObject(expected);
  await acknowledgeTestResult(staff, report.criticalResults[0].id);
  expect(await listPending(staff)).toMatchObject([expected[1]]);
  expect(
    await listUnreadRecipients(server, caseId, 'findings_changed'),
  ).toEqual(['Tom Ellery']);
});

test('alerts again when the case moves to another patient', async ({
  tenant,
  caseId,
}) => {
  const { id } = await flagTestResult(tenant.radiologist, caseId);
  await acknowledgeTestResult(tenant.staff, id);
  const { id: patientId } = await createTestPatient(tenant);
  await tenant.admin.api.callRoute(uploadRoutes.moveCase, {
    params: { id: caseId },
    body: { patientId },
  });
  expect(await listPending(tenant.staff)).toMatchObject([
    { id, caseContact: { patient: { id: patientId } } },
  ]);
});

test("prints who was told, when and how in the report's PDF", async ({
  server,
  tenant,
  caseId,
}) => {
  const { radiologist, staff } = tenant;
  const year = server.clock.now().getUTCFullYear() + 1;
  server.clock.setTime(`${year}-07-01T09:00:00Z`);
  await advanceMinutes(server, tenant, 0);
  const { id } = await flagTestResult(radiologist, caseId);
  await advanceMinutes(server, tenant, 5);
  await acknowledgeTestResult(staff, id);
  await recordTestCall(staff, id, {
    recipientName: 'Dr Hale',
    calledAt: `${year}-07-01T09:03:00Z`,
  });
  await signTestReport(radiologist, caseId, { hasChangedFindings: true });

  const response = await staff.api.fetchRoute(reportPdfRoutes.exportReportPdf, {
    params: { id: caseId },
  });
  const [text] = await readPdfPages(await response.bytes());
  expect(text).toContain(TEST_FINDING);
  expect(text).toContain(
    `1 July ${year} at 10:03:00 BST · Dr Hale was told by phone, recorded by Tom Ellery`,
  );
  expect(text).toMatch(
    /10:05:\d\d BST · Tom Ellery acknowledged it in the app/,
  );
  expect(text).toMatch(/Version 1 of the report changes.*Not acknowledged/s);
});
