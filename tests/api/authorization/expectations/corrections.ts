import { createTestAppointment } from '../../../../dev/fixtures/appointments.ts';
import { createTestCase } from '../../../../dev/fixtures/cases.ts';
import { createTestInvoice } from '../../../../dev/fixtures/invoices.ts';
import { createTestPatient } from '../../../../dev/fixtures/patients.ts';
import { createTestVisit } from '../../../../dev/fixtures/visits.ts';
import {
  LOCATION_MEMBERS,
  NOT_RADIOLOGISTS,
  ONLY_ADMINS,
} from '../outcomes.ts';

const describeDeletion = (createRecord) => ({
  expected: { ...LOCATION_MEMBERS, ...NOT_RADIOLOGISTS },
  buildInput: async ({ tenant }) => ({ params: await createRecord(tenant) }),
});

export default {
  deletePatient: describeDeletion(createTestPatient),
  deleteAppointment: describeDeletion(createTestAppointment),
  deleteVisit: describeDeletion(createTestVisit),
  deleteCase: describeDeletion(createTestCase),
  deleteInvoice: describeDeletion(createTestInvoice),
  mergePatients: {
    expected: { ...LOCATION_MEMBERS, ...ONLY_ADMINS },
    buildInput: async ({ tenant }) => ({
      params: await createTestPatient(tenant),
      body: { duplicateId: (await createTestPatient(tenant)).id },
    }),
  },
};
