import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import { createServer } from '@sagitta/server/createServer.ts';
import { domainModules } from '@sagitta/server/domainModules.ts';
import {
  runCheckIfDue,
  startScheduler,
} from '@sagitta/server/infrastructure/jobs/scheduler.ts';
import { vi } from 'vitest';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { createTestCase, setCaseColumns } from '../../../dev/fixtures/cases.ts';
import { findMailedCode } from '../../../dev/fixtures/findMailedCode.ts';
import { runScheduledChecks } from '../../../dev/fixtures/runScheduledChecks.ts';
import { uploadFile } from '../../../dev/fixtures/studies.ts';
import { renewSession, TEST_PASSWORD } from '../../../dev/fixtures/users.ts';
import { waitForJobs } from '../../../dev/fixtures/waitForJobs.ts';
import { describe, expect, test } from '../../support/apiTest.ts';

/** Creates a case whose upload completed just now. */
async function createUploadedCase(
  { server, tenant },
  priority,
  status,
  columns,
) {
  const { id } = await createTestCase(tenant, { priority });
  const now = server.clock.now();
  await setCaseColumns(server, id, {
    status,
    uploadedAt: now,
    ...(status !== 'unassigned' && {
      assigneeId: tenant.radiologist.userId,
      assignedAt: now,
    }),
    ...columns,
  });
  return id;
}

/** Marks the user's unread notifications read, so that a repetition is a new row, and returns their kinds. */
async function consumeKinds(server, { userId }) {
  const rows = await server.ownerDb
    .updateTable('notifications')
    .set({ read: true })
    .where((eb) => eb.and({ userId, read: false }))
    .returning('kind')
    .execute();
  return rows.map((row) => row.kind).sort();
}

async function runChecksAfter(
  { server, tenant },
  minutes,
  user = tenant.admin,
) {
  server.clock.advanceClock(minutes * MINUTE_MS);
  await runScheduledChecks(server, tenant);
  return consumeKinds(server, user);
}

async function listMails(server, { email }) {
  await waitForJobs(server, 5000);
  return server.mailer.messages.filter(({ to }) => to === email);
}

const getCaseRow = (server, id) =>
  server.ownerDb
    .selectFrom('cases')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();

test('raises each timed alert exactly once with two workers and a restart', async ({
  server,
  tenant,
}) => {
  const fixtures = { server, tenant };
  await createUploadedCase(fixtures, 'routine', 'in_progress');
  await createUploadedCase(fixtures, 'stat', 'unassigned');
  await createTestCase(tenant, { priority: 'stat' });
  const stalledCase = await createTestCase(tenant, { priority: 'stat' });
  await uploadFile(tenant.staff.api, stalledCase.id, buildTestStudy().files[0]);
  await consumeKinds(server, tenant.radiologist);

  await using resources = new AsyncDisposableStack();
  const secondServer = await createServer(
    { ...server.services.config, PORT: 0 },
    server.services,
    (_request, _response, next) => next(),
  );
  resources.defer(secondServer.closeServer);
  const checks = domainModules.flatMap((module) => module.checks ?? []);
  async function runBothWorkers() {
    server.clock.advanceClock(5 * 60 * MINUTE_MS);
    await Promise.all(
      [server, secondServer].flatMap((worker) => [
        ...checks.map((check) => runCheckIfDue(worker.services, check)),
        // As if a run of the previous period were still going.
        runScheduledChecks(worker, tenant),
      ]),
    );
    return [
      await consumeKinds(server, tenant.admin),
      await consumeKinds(server, tenant.radiologist),
    ];
  }

  expect(await runBothWorkers()).toEqual([
    [
      'overdue',
      'stat_awaiting_images',
      'stat_not_started',
      'stat_upload_stalled',
    ],
    ['pending'],
  ]);
  await server.restartServer();
  expect(await runBothWorkers()).toEqual([[], []]);
  const mails = await listMails(server, tenant.admin);
  expect(mails.map((mail) => mail.subject).sort()).toEqual([
    'A STAT case has no images yet (Meridian Teleradiology)',
    'A STAT upload has stalled (Meridian Teleradiology)',
    'A case is overdue (Meridian Teleradiology)',
    'Nobody has started a STAT case (Meridian Teleradiology)',
  ]);
});

test.for([
  // Priority, status, recipient, minutes until due, expected kinds.
  ['routine', 'assigned', 'radiologist', 240, ['pending']],
  ['routine', 'preliminary', 'radiologist', 240, []],
  ['routine', 'unassigned', 'admin', 1440, ['overdue']],
  ['urgent', 'assigned', 'admin', 240, ['overdue']],
  ['stat', 'in_progress', 'admin', 30, ['overdue']],
  ['stat', 'assigned', 'admin', 10, ['stat_not_started']],
  ['stat', 'final', 'admin', 30, []],
  ['stat', 'cancelled', 'admin', 30, []],
])(
  'a %s %s case gives the %s, after %i minutes, %j',
  async (
    [priority, status, memberName, minutes, expected],
    { server, tenant },
  ) => {
    const fixtures = { server, tenant };
    await createUploadedCase(fixtures, priority, status);
    const user = tenant[memberName];
    expect(await runChecksAfter(fixtures, minutes - 1, user)).toEqual([]);
    expect(await runChecksAfter(fixtures, 1, user)).toEqual(expected);
    expect(await runChecksAfter(fixtures, 1, user)).toEqual([]);
  },
);

test('counts a stall from the latest file, also after an order has waited for its scan', async ({
  server,
  tenant,
}) => {
  const fixtures = { server, tenant };
  const { id } = await createTestCase(tenant, { priority: 'stat' });
  expect(await runChecksAfter(fixtures, 10)).toEqual(['stat_awaiting_images']);
  for (const file of buildTestStudy().files.slice(0, 2)) {
    await renewSession(server, tenant.staff);
    await uploadFile(tenant.staff.api, id, file);
    expect(await runChecksAfter(fixtures, 9)).toEqual([]);
  }
  expect(await runChecksAfter(fixtures, 1)).toEqual(['stat_upload_stalled']);
});

test('returns an auto-allocated STAT case to the readers, and leaves a claimed one', async ({
  server,
  tenant,
}) => {
  const fixtures = { server, tenant };
  const allocatedId = await createUploadedCase(fixtures, 'stat', 'assigned', {
    isAutoAllocated: true,
  });
  const claimedId = await createUploadedCase(fixtures, 'stat', 'assigned');
  const lateId = await createUploadedCase(fixtures, 'stat', 'unassigned');
  await consumeKinds(server, tenant.radiologist);

  expect(await runChecksAfter(fixtures, 10, tenant.radiologist)).toEqual([
    'urgent',
  ]);
  expect(await getCaseRow(server, allocatedId)).toMatchObject({
    status: 'unassigned',
    assigneeId: null,
  });
  expect((await getCaseRow(server, claimedId)).status).toBe('assigned');

  await setCaseColumns(server, lateId, {
    status: 'assigned',
    isAutoAllocated: true,
    assigneeId: tenant.radiologist.userId,
    assignedAt: server.clock.now(),
  });
  await runChecksAfter(fixtures, 9);
  expect((await getCaseRow(server, lateId)).status).toBe('assigned');
  await runChecksAfter(fixtures, 1);
  expect((await getCaseRow(server, lateId)).status).toBe('unassigned');
});

test('retries the e-mail, in the language of the latest sign-in and without patient data', async ({
  server,
  tenant,
}) => {
  const { api, email } = tenant.admin;
  const challenge = await api.callRoute(authRoutes.signIn, {
    body: { email, password: TEST_PASSWORD, language: 'pl' },
  });
  await api.callRoute(authRoutes.verifyCode, {
    body: { ...challenge, code: findMailedCode(server.mailer, email) },
  });
  const { id, patient } = await createTestCase(tenant, { priority: 'stat' });
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(
    new Error('refused'),
  );
  vi.spyOn(server.services.logger, 'error').mockReturnValueOnce();
  await runChecksAfter({ server, tenant }, 10);

  const [{ subject, text }] = await listMails(server, tenant.admin);
  expect(subject).toBe(
    'Badanie CITO wciąż bez obrazów (Meridian Teleradiology)',
  );
  expect(text).toContain(
    `${server.url}/app/?tenantId=${tenant.tenantId}&caseId=${id}`,
  );
  expect(text).not.toMatch(
    new RegExp(`${patient.lastName}|${patient.mrn}|Chest`),
  );
});

describe('scheduler', () => {
  function createCheck(name, tenantId, handleDueId) {
    return {
      name,
      intervalMinutes: 15,
      listDueIds: async (context) =>
        context.tenantId === tenantId ? ['first', 'second'] : [],
      handleDueId,
    };
  }

  test('runs a check once per period, and continues after a failed id', async ({
    server,
    tenant,
  }) => {
    const handleDueId = vi.fn().mockRejectedValueOnce(new Error('failed'));
    const check = createCheck('period_test', tenant.tenantId, handleDueId);
    const logger = { error: vi.fn() };
    for (const [time, expectedCallCount] of [
      ['10:01', 2],
      ['10:14', 2],
      ['10:15', 4],
    ]) {
      const clock = { now: () => new Date(`2030-01-01T${time}Z`) };
      const services = { ...server.services, clock, logger };
      await Promise.all([1, 2, 3].map(() => runCheckIfDue(services, check)));
      expect(handleDueId).toHaveBeenCalledTimes(expectedCallCount);
    }
    expect(logger.error).toHaveBeenCalledOnce();
  });

  test('polls without being called', async ({ server, tenant }) => {
    const handleDueId = vi.fn();
    vi.useFakeTimers({ toFake: ['setInterval'] });
    await using _scheduler = startScheduler(server.services, [
      createCheck('poll_test', tenant.tenantId, handleDueId),
    ]);
    vi.advanceTimersByTime(MINUTE_MS).useRealTimers();
    await expect.poll(() => handleDueId.mock.calls.length).toBe(2);
  });
});
