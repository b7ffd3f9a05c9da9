import { allocationRoutes } from '@sagitta/core/allocation/routes.ts';
import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import { addMinutes } from '@sagitta/core/time/zonedTime.ts';
import { uploadRoutes } from '@sagitta/core/uploads/routes.ts';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { createTestCase, setCaseColumns } from '../../../dev/fixtures/cases.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import {
  createAssignedCase,
  openTestDraft,
} from '../../../dev/fixtures/reports.ts';
import { runScheduledChecks } from '../../../dev/fixtures/runScheduledChecks.ts';
import { uploadFiles, uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { changeMembership } from '../../../dev/fixtures/tenants.ts';
import { waitForJobs } from '../../../dev/fixtures/waitForJobs.ts';
import {
  createWaitingCase,
  setOwnAvailability,
} from '../../../dev/fixtures/worklist.ts';
import { expect, test } from '../../support/apiTest.ts';
import {
  callCaseRoute,
  createReaders,
  listCaseIds,
  listNotifiedCaseIds,
  updateSettings,
} from './caseRequests.ts';

const enableAllocation = (tenant) =>
  updateSettings(tenant, { isAutoAllocationEnabled: true });
const getCoverage = ({ admin }) =>
  admin.api.callRoute(allocationRoutes.getCoverage);
const buildFiles = () => buildTestStudy().files.slice(0, 1);

async function getSettledAssigneeId(server, tenant, caseId) {
  await waitForJobs(server);
  return (await callCaseRoute(tenant.admin, 'getCase', caseId)).assigneeId;
}

test('is off by default, and allocates the waiting cases when enabled', async ({
  server,
  tenant,
}) => {
  const { id } = await uploadTestStudy(tenant, buildFiles());
  expect(await getSettledAssigneeId(server, tenant, id)).toBeNull();
  await enableAllocation(tenant);
  expect(await getSettledAssigneeId(server, tenant, id)).toBe(
    tenant.radiologist.userId,
  );
  expect(await listNotifiedCaseIds(tenant.radiologist, 'new')).toEqual([id]);
});

test('picks the lowest load, then the reader assigned least recently', async ({
  server,
  tenant,
}) => {
  const [colleague] = await createReaders(server, tenant, 1);
  const startedCase = await createAssignedCase(server, tenant);
  await openTestDraft(tenant.radiologist, startedCase.id);
  await enableAllocation(tenant);
  async function allocateAndFinalize() {
    const { id, assigneeId } = await uploadTestStudy(tenant, buildFiles());
    await setCaseColumns(server, id, { status: 'final' });
    return assigneeId;
  }
  expect(await allocateAndFinalize()).toBe(colleague.userId);
  expect(await allocateAndFinalize()).toBe(colleague.userId);
  await setCaseColumns(server, startedCase.id, { status: 'preliminary' });
  expect(await allocateAndFinalize()).toBe(tenant.radiologist.userId);
  expect(await allocateAndFinalize()).toBe(colleague.userId);
});

test('reports a location without a reader, and allocates when one returns', async ({
  server,
  tenant,
}) => {
  const { radiologist, location } = tenant;
  await enableAllocation(tenant);
  await setOwnAvailability(radiologist, false);
  const { id } = await uploadTestStudy(tenant, buildFiles());
  expect(await getSettledAssigneeId(server, tenant, id)).toBeNull();
  expect((await getCoverage(tenant)).uncoveredLocations).toEqual([
    { id: location.id, name: location.name },
  ]);

  await setOwnAvailability(radiologist, true);
  expect(await getSettledAssigneeId(server, tenant, id)).toBe(
    radiologist.userId,
  );
  expect((await getCoverage(tenant)).uncoveredLocations).toEqual([]);
});

test('never allocates a case back to the reader who released it', async ({
  server,
  tenant,
}) => {
  const [colleague] = await createReaders(server, tenant, 1);
  const { id } = await createAssignedCase(server, tenant);
  await enableAllocation(tenant);
  await callCaseRoute(tenant.radiologist, 'releaseCase', id, {
    reason: 'Busy',
  });
  expect(await getSettledAssigneeId(server, tenant, id)).toBe(colleague.userId);
  await changeMembership(tenant.admin, colleague, { active: false });
  expect(await getSettledAssigneeId(server, tenant, id)).toBeNull();
});

test('leaves a case whose allocation was revoked for any reader to claim', async ({
  server,
  tenant,
}) => {
  const caseId = await createWaitingCase(server, tenant, { priority: 'stat' });
  await setCaseColumns(server, caseId, { isAllocationBlocked: true });
  await enableAllocation(tenant);
  expect(await getSettledAssigneeId(server, tenant, caseId)).toBeNull();
  expect(
    await callCaseRoute(tenant.radiologist, 'claimCase', caseId),
  ).toMatchObject({ status: 'assigned' });
});

test('releases only unstarted cases, at the off-duty time', async ({
  server,
  tenant,
}) => {
  const { radiologist } = tenant;
  await createAssignedCase(server, tenant);
  const startedCase = await createAssignedCase(server, tenant);
  await openTestDraft(radiologist, startedCase.id);
  const scheduleOffDuty = (minutes) =>
    setOwnAvailability(
      radiologist,
      true,
      addMinutes(server.clock.now(), minutes),
    );
  await expect(scheduleOffDuty(-1)).rejects.toMatchObject({
    fields: { offDutyAt: 'off_duty_time_passed' },
  });

  await scheduleOffDuty(5);
  await runScheduledChecks(server, tenant);
  expect(await listCaseIds(radiologist, { isMine: true })).toHaveLength(2);

  server.clock.advanceClock(5 * MINUTE_MS);
  expect(
    await radiologist.api.callRoute(allocationRoutes.getOwnAvailability),
  ).toMatchObject({ isAvailable: false });
  await runScheduledChecks(server, tenant);
  expect(await listCaseIds(radiologist, { isMine: true })).toEqual([
    startedCase.id,
  ]);
});

test(
  'spreads 200 simultaneous cases evenly',
  { timeout: 120_000 },
  async ({ server, tenant }) => {
    await createReaders(server, tenant, 7);
    await enableAllocation(tenant);
    const { id: patientId } = await createTestPatient(tenant);
    const caseIds = [];
    while (caseIds.length < 200) {
      const { id } = await createTestCase(tenant, { patientId });
      await uploadFiles(tenant.staff.api, id, buildFiles());
      caseIds.push(id);
    }
    await Promise.all(
      caseIds.map((id) =>
        tenant.staff.api.callRoute(uploadRoutes.completeUpload, {
          params: { id },
          body: { confirmPatientMismatch: true },
        }),
      ),
    );
    const { readers } = await getCoverage(tenant);
    // The reader without cases belongs to the other location.
    expect(readers.map((reader) => reader.assignedCount)).toEqual([
      0,
      ...Array(8).fill(25),
    ]);
  },
);
