import { createTestCase } from '../../../../dev/fixtures/cases.ts';
import { ANY_MEMBER, ONLY_ADMINS } from '../outcomes.ts';

const auditLogExpectation = {
  expected: { ...ANY_MEMBER, ...ONLY_ADMINS },
  buildInput: async ({ tenant }) => ({
    body: { patientId: (await createTestCase(tenant)).patientId },
  }),
};

export default {
  searchAuditEvents: auditLogExpectation,
  exportAuditEvents: auditLogExpectation,
};
