import { createTestCase } from '../../../../dev/fixtures/cases.ts';
import { createTestVisit } from '../../../../dev/fixtures/visits.ts';
import { ANY_MEMBER, LOCATION_MEMBERS, NOT_RADIOLOGISTS } from '../outcomes.ts';

const LOCATION_WRITERS = { ...LOCATION_MEMBERS, ...NOT_RADIOLOGISTS };
const ORDER = { modality: 'MR', bodyPart: 'Knee' };

/** A visit with a case, which opens it to the location's radiologist. */
async function buildVisitInput({ tenant }, body) {
  const visit = await createTestVisit(tenant);
  await createTestCase(tenant, {
    patientId: visit.patientId,
    visitId: visit.id,
  });
  return { params: visit, body };
}

export default {
  listVisits: { expected: ANY_MEMBER, buildInput: buildVisitInput },
  createVisit: {
    expected: LOCATION_WRITERS,
    buildInput: async ({ tenant }) => ({
      body: { ...(await createTestVisit(tenant)), id: undefined },
    }),
  },
  getVisit: { expected: LOCATION_MEMBERS, buildInput: buildVisitInput },
  updateVisit: {
    expected: LOCATION_WRITERS,
    buildInput: (fixtures) =>
      buildVisitInput(fixtures, { revision: 1, reason: 'Follow-up' }),
  },
  listVisitCases: { expected: LOCATION_MEMBERS, buildInput: buildVisitInput },
  orderStudy: {
    expected: LOCATION_WRITERS,
    buildInput: (fixtures) => buildVisitInput(fixtures, ORDER),
  },
  updateOrder: {
    expected: LOCATION_WRITERS,
    buildInput: async ({ tenant }) => ({
      params: await createTestCase(tenant),
      body: { ...ORDER, revision: 1 },
    }),
  },
};
