import { createTestCase } from '../../../../dev/fixtures/cases.ts';
import {
  flagTestResult,
  sendTestMessage,
  TEST_FINDING,
} from '../../../../dev/fixtures/communication.ts';
import {
  ANY_MEMBER,
  LOCATION_MEMBERS,
  NOT_RADIOLOGISTS,
  ONLY_SIGNERS,
} from '../outcomes.ts';

const createCaseInputBuilder =
  (body?) =>
  async ({ tenant }) => {
    const { id } = await createTestCase(tenant);
    await sendTestMessage(tenant.admin, id);
    return { params: { id }, body };
  };

const createResultInputBuilder =
  (body?) =>
  async ({ tenant }) => {
    const { id } = await createTestCase(tenant);
    return { params: await flagTestResult(tenant.radiologist, id), body };
  };

export default {
  listMessages: {
    expected: LOCATION_MEMBERS,
    buildInput: createCaseInputBuilder(),
  },
  sendMessage: {
    expected: LOCATION_MEMBERS,
    buildInput: createCaseInputBuilder({ text: 'Hello' }),
  },
  markMessagesRead: {
    expected: LOCATION_MEMBERS,
    buildInput: createCaseInputBuilder({ sequence: 1 }),
  },
  countUnreadMessages: {
    expected: ANY_MEMBER,
    buildInput: async ({ tenant }) => ({
      body: { caseIds: [(await createTestCase(tenant)).id] },
    }),
  },
  flagCriticalResult: {
    expected: { ...LOCATION_MEMBERS, ...ONLY_SIGNERS },
    buildInput: createCaseInputBuilder({ finding: TEST_FINDING }),
  },
  listCriticalResults: {
    expected: LOCATION_MEMBERS,
    buildInput: createCaseInputBuilder(),
  },
  listPendingResults: {
    expected: ANY_MEMBER,
    buildInput: createResultInputBuilder(),
  },
  acknowledgeCriticalResult: {
    expected: { ...LOCATION_MEMBERS, ...NOT_RADIOLOGISTS },
    buildInput: createResultInputBuilder(),
  },
  recordPhoneCall: {
    expected: LOCATION_MEMBERS,
    buildInput: createResultInputBuilder({ recipientName: 'Dr Hale' }),
  },
};
