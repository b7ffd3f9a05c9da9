import { receptionRoutes } from '@sagitta/core/reception/routes.ts';
import {
  buildMultipartBody,
  createTestApiKey,
  forwardStudy,
  STOW_CONTENT_TYPE,
  TEST_HEARTBEAT,
} from '../../../../dev/fixtures/reception.ts';
import { buildStudy } from '../../reception/buildStudy.ts';
import {
  ANY_MEMBER,
  LOCATION_MEMBERS,
  NOT_RADIOLOGISTS,
  ONLY_ADMINS,
} from '../outcomes.ts';

/** To these routes, any other token is an unknown key. */
const ONLY_API_KEYS = {
  ...Object.fromEntries(Object.keys(ANY_MEMBER).map((name) => [name, 401])),
  apiKey: 200,
};
const LOCATION_ADMINS = { ...LOCATION_MEMBERS, ...ONLY_ADMINS };

const stowExpectation = {
  expected: ONLY_API_KEYS,
  buildInput() {
    const study = buildStudy();
    return {
      params: study,
      headers: { 'Content-Type': STOW_CONTENT_TYPE },
      rawBody: buildMultipartBody(study.files),
    };
  },
};

const declarationExpectation = {
  expected: ONLY_API_KEYS,
  buildInput: () => ({
    body: { studyInstanceUid: '1.2.3', sopInstanceUids: ['1.2.3.4'] },
  }),
};

const createReviewExpectation = (outcomes, body) => ({
  expected: { ...outcomes, ...NOT_RADIOLOGISTS },
  async buildInput({ tenant }) {
    await forwardStudy(
      await createTestApiKey(tenant),
      buildStudy({ PatientBirthDate: '' }),
    );
    const { items } = await tenant.staff.api.callRoute(
      receptionRoutes.listStudyReviews,
    );
    return { params: items[0], body };
  },
});

export default {
  storeInstances: stowExpectation,
  storeStudyInstances: stowExpectation,
  receiveInstance: {
    expected: ONLY_API_KEYS,
    buildInput: () => ({ rawBody: buildStudy().files[0].bytes }),
  },
  findMissingInstances: declarationExpectation,
  completeReceivedStudy: declarationExpectation,
  recordHeartbeat: {
    expected: ONLY_API_KEYS,
    buildInput: () => ({ body: TEST_HEARTBEAT }),
  },

  listLocationReceptions: { expected: { ...ANY_MEMBER, ...ONLY_ADMINS } },
  updateReceiver: {
    expected: LOCATION_ADMINS,
    buildInput: ({ tenant }) => ({
      params: tenant.location,
      body: { aeTitle: 'SAGITTA', port: 104, scanners: [] },
    }),
  },
  createApiKey: {
    expected: LOCATION_ADMINS,
    buildInput: ({ tenant }) => ({
      params: tenant.location,
      body: { name: 'PACS' },
    }),
  },
  revokeApiKey: {
    expected: LOCATION_ADMINS,
    buildInput: async ({ tenant }) => ({
      params: await createTestApiKey(tenant),
    }),
  },

  listStudyReviews: createReviewExpectation(ANY_MEMBER),
  countStudyReviews: createReviewExpectation(ANY_MEMBER),
  getStudyReview: createReviewExpectation(LOCATION_MEMBERS),
  resolveStudyReview: createReviewExpectation(LOCATION_MEMBERS, {
    resolution: 'discard',
  }),
};
