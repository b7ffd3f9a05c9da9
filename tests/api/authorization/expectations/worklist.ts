import { createTestCase } from '../../../../dev/fixtures/cases.ts';
import { ANY_MEMBER } from '../outcomes.ts';

function buildListExpectation(input) {
  return {
    expected: ANY_MEMBER,
    async buildInput({ tenant }) {
      await createTestCase(tenant, { priority: 'stat' });
      return input;
    },
  };
}

export default {
  listCases: buildListExpectation({}),
  searchCases: buildListExpectation({ body: {} }),
  getDashboard: buildListExpectation({}),
  getStatistics: buildListExpectation({}),
  exportStatistics: buildListExpectation({}),
  listNotifications: buildListExpectation({}),
  markNotificationsRead: buildListExpectation({ body: {} }),
};
