import { createTestDoctor } from '../../../../dev/fixtures/doctors.ts';
import { ANY_MEMBER, LOCATION_MEMBERS, ONLY_ADMINS } from '../outcomes.ts';

const buildInput = async ({ tenant }) => ({
  params: await createTestDoctor(tenant),
});
const expected = { ...LOCATION_MEMBERS, ...ONLY_ADMINS };

export default {
  listDoctors: { expected: ANY_MEMBER },
  getDoctor: { expected: LOCATION_MEMBERS, buildInput },
  getDoctorUsage: { expected, buildInput },
  createDoctor: {
    // Another tenant's location is an invalid value of the field locationIds.
    expected: { ...expected, foreignAdmin: 400 },
    buildInput: ({ tenant }) => ({
      body: { name: 'Dr Owen Hale', locationIds: [tenant.location.id] },
    }),
  },
  updateDoctor: {
    expected,
    buildInput: async (fixtures) => ({
      ...(await buildInput(fixtures)),
      body: { specialty: 'Neurology', revision: 1 },
    }),
  },
  removeDoctor: { expected, buildInput },
};
