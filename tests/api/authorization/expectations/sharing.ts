import { sharingRoutes } from '@sagitta/core/sharing/routes.ts';
import {
  createAssignedCase,
  signTestReport,
} from '../../../../dev/fixtures/reports.ts';
import {
  createTestGrant,
  createTestLink,
} from '../../../../dev/fixtures/sharing.ts';
import { uploadSeries } from '../../imaging/frameRequests.ts';
import { buildSlices } from '../../uploads/testFiles.ts';
import {
  ANY_MEMBER,
  ANYONE,
  LOCATION_MEMBERS,
  ONLY_ADMINS,
} from '../outcomes.ts';

/** To these routes, a session's token is an unknown link. */
const ANY_LINK = {
  ...Object.fromEntries(Object.keys(ANYONE).map((name) => [name, 404])),
  link: 200,
  otherLink: 200,
};

const createExpectation = (
  expected,
  buildInput = (id) => ({ params: { id } }),
) => ({
  expected,
  buildInput: async ({ server, tenant }) =>
    buildInput((await createAssignedCase(server, tenant)).id, tenant),
});

const createSeriesExpectation = (buildInput) => ({
  expected: { ...ANY_LINK, otherLink: 404 },
  buildInput: async ({ tenant }) =>
    buildInput(await uploadSeries(tenant, buildSlices(1))),
});

export default {
  createShareLink: createExpectation(LOCATION_MEMBERS, (caseId) => ({
    body: { caseId },
  })),
  listCaseShareLinks: createExpectation(LOCATION_MEMBERS),
  listActiveShareLinks: createExpectation(
    { ...ANY_MEMBER, ...ONLY_ADMINS },
    async (caseId, { staff }) => {
      await createTestLink(staff, caseId);
      return {};
    },
  ),
  revokeShareLink: createExpectation(
    LOCATION_MEMBERS,
    async (caseId, { staff }) => ({
      params: await createTestLink(staff, caseId),
    }),
  ),
  listGrantRecipients: createExpectation(LOCATION_MEMBERS),
  createCaseGrant: createExpectation(
    LOCATION_MEMBERS,
    (id, { otherRadiologist }) => ({
      params: { id },
      body: { recipientId: otherRadiologist.userId },
    }),
  ),
  listCaseGrants: createExpectation(LOCATION_MEMBERS),
  listReceivedGrants: createExpectation(
    ANY_MEMBER,
    async (caseId, { staff, radiologist }) => {
      await createTestGrant(staff, caseId, radiologist);
      return {};
    },
  ),
  withdrawCaseGrant: createExpectation(
    LOCATION_MEMBERS,
    async (caseId, { staff, otherRadiologist }) => ({
      params: await createTestGrant(staff, caseId, otherRadiologist),
    }),
  ),
  createStudyExport: createExpectation(LOCATION_MEMBERS),
  // The token reads as the member who asked for it, whom the test deactivates.
  downloadStudyExport: createExpectation(
    { ...ANYONE, deactivated: 404 },
    async (id, { staff }) => ({
      params: await staff.api.callRoute(sharingRoutes.createStudyExport, {
        params: { id },
      }),
    }),
  ),

  getLinkPage: createExpectation(ANYONE, async (caseId, { staff }) => ({
    params: await createTestLink(staff, caseId),
  })),
  unlockLink: createExpectation(ANYONE, async (caseId, { staff }) => {
    const { token, pin } = await createTestLink(staff, caseId, {
      hasPin: true,
    });
    return { body: { token, pin } };
  }),
  openLinkedCase: createExpectation(ANY_LINK),
  getLinkedRevision: createExpectation(ANY_LINK),
  getLinkedManifest: {
    ...createSeriesExpectation(() => ({})),
    expected: ANY_LINK,
  },
  getLinkedFirstFrame: {
    ...createSeriesExpectation(() => ({})),
    expected: ANY_LINK,
  },
  getLinkedFrame: createSeriesExpectation(({ id }) => ({
    params: { id, n: 0 },
  })),
  getLinkedFrameBatch: createSeriesExpectation(({ id, frames }) => ({
    params: { id },
    body: { frames },
  })),
  exportLinkedReportPdf: createExpectation(
    { ...ANY_LINK, otherLink: 404 },
    async (caseId, { radiologist }) => {
      await signTestReport(radiologist, caseId);
      return {};
    },
  ),
};
