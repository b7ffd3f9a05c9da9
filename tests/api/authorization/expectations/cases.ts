import {
  createTestCase,
  setCaseColumns,
} from '../../../../dev/fixtures/cases.ts';
import { createTestPatient } from '../../../../dev/fixtures/patients.ts';
import {
  LOCATION_MEMBERS,
  NOT_RADIOLOGISTS,
  ONLY_SIGNERS,
} from '../outcomes.ts';

const CASE_READERS = {
  expected: LOCATION_MEMBERS,
  buildInput: async ({ tenant }) => ({ params: await createTestCase(tenant) }),
};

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
};
