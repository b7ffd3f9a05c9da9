import { randomUUID } from 'node:crypto';
import { allRoutes } from '@sagitta/core/api/routes.ts';
import {
  createAssignedCase,
  signTestReport,
} from '../../../dev/fixtures/reports.ts';
import {
  createTestGrant,
  createTestLink,
} from '../../../dev/fixtures/sharing.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { expect, test } from '../../support/apiTest.ts';
import { buildSlices } from '../uploads/testFiles.ts';

const NOT_FOUND = { status: 404 };

function callOperation({ api }, operationId, id?, body?) {
  return api.callRoute(allRoutes[operationId], { params: { id }, body });
}

async function listItems(member, operationId, id?, body?) {
  return (await callOperation(member, operationId, id, body)).items;
}

test.for(['otherRadiologist', 'otherStaff'])(
  'lets %s read one case and join its chat until the grant is withdrawn',
  async (recipientName, { tenant }) => {
    const recipient = tenant[recipientName];
    const { id, series, patient, locationName, locationTimezone } =
      await uploadTestStudy(tenant, buildSlices(1));
    await signTestReport(tenant.radiologist, id);
    const grant = await createTestGrant(tenant.admin, id, recipient);
    expect(await createTestGrant(tenant.admin, id, recipient)).toEqual(grant);
    const fetchFrame = () =>
      recipient.api.fetchRoute(allRoutes.getFrame, {
        params: { id: series[0].id, n: 0 },
      });

    expect(await listItems(recipient, 'listNotifications')).toMatchObject([
      { kind: 'case_shared', caseId: id, patient },
    ]);
    expect(await listItems(recipient, 'listReceivedGrants')).toMatchObject([
      { case: { id, patient, locationName, locationTimezone } },
    ]);
    expect(await callOperation(recipient, 'getCase', id)).toMatchObject({
      patient,
      isPatientReadable: false,
    });
    expect((await fetchFrame()).status).toBe(200);
    await callOperation(recipient, 'sendMessage', id, {
      id: randomUUID(),
      text: 'I agree.',
    });
    await callOperation(tenant.staff, 'sendMessage', id, {
      id: randomUUID(),
      text: 'Thank you.',
    });
    expect(await listItems(recipient, 'listNotifications')).toContainEqual(
      expect.objectContaining({ kind: 'message' }),
    );

    await callOperation(tenant.staff, 'withdrawCaseGrant', grant.id);
    expect((await fetchFrame()).status).toBe(404);
    await expect(
      callOperation(recipient, 'listMessages', id),
    ).rejects.toMatchObject(NOT_FOUND);
    expect(await listItems(recipient, 'listNotifications')).toEqual([]);
  },
);

test.for(['otherRadiologist', 'otherStaff'])(
  "gives %s neither priors nor the patient's record, nor a way to pass the case on",
  async (recipientName, { server, tenant }) => {
    const recipient = tenant[recipientName];
    const { id, patientId } = await uploadTestStudy(tenant, buildSlices(1));
    const prior = await createAssignedCase(server, tenant, { patientId });
    await createTestLink(tenant.staff, id);
    await createTestGrant(tenant.admin, id, recipient);

    for (const callRefusedRoute of [
      () => callOperation(recipient, 'getCase', prior.id),
      () => callOperation(recipient, 'getPatient', patientId),
      () => callOperation(recipient, 'createStudyExport', id),
      () => createTestLink(recipient, id),
      () => createTestGrant(recipient, id, tenant.radiologist),
    ]) {
      await expect(callRefusedRoute()).rejects.toMatchObject(NOT_FOUND);
    }
    expect(await listItems(recipient, 'listPriorCases', id)).toEqual([]);
    expect(await listItems(recipient, 'listCaseShareLinks', id)).toEqual([]);
    expect(
      await listItems(recipient, 'searchPatients', id, { query: 'Lindqvist' }),
    ).toEqual([]);
    expect(await listItems(recipient, 'searchCases', id, {})).toEqual([]);
    expect(
      (await recipient.api.fetchRoute(allRoutes.claimCase, { params: { id } }))
        .ok,
    ).toBe(false);
  },
);

test("doesn't reveal another centre's staff to staff", async ({
  server,
  tenant,
}) => {
  const { admin, staff, otherStaff, radiologist, otherRadiologist } = tenant;
  const { id } = await createAssignedCase(server, tenant);
  const recipients = await listItems(staff, 'listGrantRecipients', id);
  expect(new Set(recipients.map(({ userId }) => userId))).toEqual(
    new Set([admin.userId, radiologist.userId, otherRadiologist.userId]),
  );
  await expect(createTestGrant(staff, id, otherStaff)).rejects.toMatchObject(
    NOT_FOUND,
  );
  await createTestGrant(admin, id, otherStaff);
  expect(await listItems(staff, 'listCaseGrants', id)).toMatchObject([
    { recipientName: null },
  ]);
});
