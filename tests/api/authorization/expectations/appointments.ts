import {
  createTestAppointment,
  TEST_APPOINTMENT_DATE,
} from '../../../../dev/fixtures/appointments.ts';
import { createTestCase } from '../../../../dev/fixtures/cases.ts';
import { ANY_MEMBER, LOCATION_MEMBERS, NOT_RADIOLOGISTS } from '../outcomes.ts';

const expected = { ...LOCATION_MEMBERS, ...NOT_RADIOLOGISTS };

async function buildDayInput({ tenant }) {
  const { locationId } = await createTestAppointment(tenant);
  return { query: { locationId, date: TEST_APPOINTMENT_DATE } };
}

export default {
  listAppointments: { expected, buildInput: buildDayInput },
  listBusyDates: { expected, buildInput: buildDayInput },
  listTodaySummaries: {
    expected: { ...ANY_MEMBER, ...NOT_RADIOLOGISTS },
    async buildInput({ server, tenant }) {
      const start = server.clock.now().toISOString();
      await createTestAppointment(tenant, { start });
      return {};
    },
  },
  getAppointment: {
    // The case opens the patient's records to the location's radiologist.
    expected: LOCATION_MEMBERS,
    async buildInput({ tenant }) {
      const { patientId } = await createTestCase(tenant);
      return { params: await createTestAppointment(tenant, { patientId }) };
    },
  },
  createAppointment: {
    expected,
    async buildInput({ tenant }) {
      const { id, ...body } = await createTestAppointment(tenant, {
        status: 'cancelled',
      });
      return { body };
    },
  },
  updateAppointment: {
    expected,
    buildInput: async ({ tenant }) => ({
      params: await createTestAppointment(tenant),
      body: { status: 'arrived', revision: 1 },
    }),
  },
};
