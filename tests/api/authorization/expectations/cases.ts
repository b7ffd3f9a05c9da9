import {
  createTestCase,
  setCaseColumns,
} from '../../../../dev/fixtures/cases.ts';
import { createTestPatient } from '../../../../dev/fixtures/patients.ts';
import { createAssignedCase } from '../../../../dev/fixtures/reports.ts';
import {
  LOCATION_MEMBERS,
  NOT_RADIOLOGISTS,
  NOT_STAFF,
  ONLY_ADMINS,
  ONLY_SIGNERS,
} from '../outcomes.ts';

const CASE_READERS = {
  expected: LOCATION_MEMBERS,
  buildInput: async ({ tenant }) => ({ params: await createTestCase(tenant) }),
};

function buildActionInput(body) {
  return async ({ server, tenant }) => ({
    params: await createAssignedCase(server, tenant),
    body,
  });
}

export default {
  createCase: {
    expected: { ...LOCATION_MEMBERS, ...NOT_RADIOLOGISTS },
    buildInput: async ({ tenant }) => ({
      body: {
        patientId: (await createTestPatient(tenant)).id,
        locationId: tenant.location.id,
        modality: 'CT',
        bodyPart: 'Head',
      },
    }),
  },
  getCase: CASE_READERS,
  listPriorCases: CASE_READERS,
  claimCase: {
    expected: { ...LOCATION_MEMBERS, ...ONLY_SIGNERS },
    async buildInput({ server, tenant }) {
      const { id } = await createTestCase(tenant);
      await setCaseColumns(server, id, { status: 'unassigned' });
      return { params: { id } };
    },
  },
  assignCases: {
    // The assignee is checked first, and is no member of the foreign tenant.
    expected: { ...LOCATION_MEMBERS, ...ONLY_ADMINS, foreignAdmin: 409 },
    buildInput: async ({ server, tenant }) => ({
      body: {
        caseIds: [(await createAssignedCase(server, tenant)).id],
        assigneeId: tenant.radiologist.userId,
      },
    }),
  },
  releaseCase: {
    expected: { ...LOCATION_MEMBERS, ...NOT_STAFF },
    buildInput: buildActionInput({ reason: 'Outside my subspecialty' }),
  },
  cancelCase: {
    expected: { ...LOCATION_MEMBERS, ...ONLY_ADMINS },
    buildInput: buildActionInput({ reason: 'Duplicate order' }),
  },
  setCasePriority: {
    expected: { ...LOCATION_MEMBERS, ...NOT_RADIOLOGISTS },
    buildInput: buildActionInput({ priority: 'stat' }),
  },
};
