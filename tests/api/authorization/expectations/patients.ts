import { randomUUID } from 'node:crypto';
import { TEST_PATIENT } from '../../../../dev/fixtures/patients.ts';
import { LOCATION_MEMBERS, NOT_RADIOLOGISTS } from '../outcomes.ts';

export default {
  createPatient: {
    expected: { ...LOCATION_MEMBERS, ...NOT_RADIOLOGISTS },
    buildInput: ({ tenant }) => ({
      body: {
        ...TEST_PATIENT,
        locationId: tenant.location.id,
        mrn: randomUUID().slice(0, 8),
      },
    }),
  },
};
