import { randomUUID } from 'node:crypto';
import {
  createTestPatient,
  TEST_PATIENT,
} from '../../../../dev/fixtures/patients.ts';
import {
  ANY_MEMBER,
  LOCATION_MEMBERS,
  NOT_RADIOLOGISTS,
  ONLY_ADMINS,
} from '../outcomes.ts';
import { createTestCase } from '../../../../dev/fixtures/cases.ts';

/** A patient with a case, which opens the record to the location's radiologist. */
const buildPatientInput = async ({ tenant }) => ({
  params: { id: (await createTestCase(tenant)).patientId },
});

const addBody = (body) => async (fixtures) => ({
  ...(await buildPatientInput(fixtures)),
  body,
});

export default {
  listPatients: { expected: ANY_MEMBER, buildInput: buildPatientInput },
  searchPatients: {
    expected: ANY_MEMBER,
    buildInput: addBody({ query: TEST_PATIENT.lastName }),
  },
  findDuplicatePatients: {
    expected: { ...ANY_MEMBER, ...NOT_RADIOLOGISTS },
    buildInput: addBody(TEST_PATIENT),
  },
  suggestMrn: {
    expected: { ...LOCATION_MEMBERS, ...NOT_RADIOLOGISTS },
    buildInput: ({ tenant }) => ({ query: { locationId: tenant.location.id } }),
  },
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
  getPatient: { expected: LOCATION_MEMBERS, buildInput: buildPatientInput },
  listTimeline: { expected: LOCATION_MEMBERS, buildInput: buildPatientInput },
  searchRecords: {
    expected: ANY_MEMBER,
    buildInput: addBody({ query: TEST_PATIENT.lastName }),
  },
  updatePatient: {
    expected: { ...LOCATION_MEMBERS, ...NOT_RADIOLOGISTS },
    buildInput: addBody({ revision: 1, notes: 'Prefers mornings' }),
  },
  unlinkPatient: {
    expected: { ...LOCATION_MEMBERS, ...ONLY_ADMINS },
    buildInput: async ({ tenant }) => ({
      params: {
        id: (await createTestPatient(tenant)).id,
        locationId: tenant.otherLocation.id,
      },
    }),
  },
  linkPatient: {
    expected: { ...LOCATION_MEMBERS, ...ONLY_ADMINS },
    buildInput: async ({ tenant }) => ({
      params: await createTestPatient(tenant),
      body: { locationId: tenant.otherLocation.id },
    }),
  },
};
