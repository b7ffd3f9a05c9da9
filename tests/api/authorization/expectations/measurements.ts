import { randomUUID } from 'node:crypto';
import { buildTestStudy } from '../../../../dev/dicom/buildTestStudy.ts';
import { createTestCase } from '../../../../dev/fixtures/cases.ts';
import {
  buildMeasurementInput,
  createTestMeasurement,
  getFrameReference,
} from '../../../../dev/fixtures/measurements.ts';
import { uploadTestStudy } from '../../../../dev/fixtures/studies.ts';
import { LOCATION_MEMBERS, NOT_STAFF, ONLY_SIGNERS } from '../outcomes.ts';

async function uploadOneFrame(tenant) {
  const { id, series } = await uploadTestStudy(
    tenant,
    buildTestStudy({ series: [{ sliceCount: 1 }] }).files,
  );
  return {
    caseId: id,
    seriesId: series[0].id,
    frame: await getFrameReference(tenant.admin.api, id),
  };
}

const buildCaseInput = async ({ tenant }) => ({
  params: await createTestCase(tenant),
});

export default {
  listMeasurements: {
    expected: { ...LOCATION_MEMBERS, ...NOT_STAFF },
    buildInput: buildCaseInput,
  },
  saveMeasurement: {
    expected: { ...LOCATION_MEMBERS, ...ONLY_SIGNERS },
    async buildInput({ tenant }) {
      const { caseId, frame } = await uploadOneFrame(tenant);
      return {
        params: { caseId, id: randomUUID() },
        body: buildMeasurementInput(frame),
      };
    },
  },
  deleteMeasurement: {
    expected: { ...LOCATION_MEMBERS, ...ONLY_SIGNERS },
    async buildInput({ tenant }) {
      const { caseId, frame } = await uploadOneFrame(tenant);
      const { id } = await createTestMeasurement(
        tenant.radiologist.api,
        caseId,
        frame,
      );
      return { params: { caseId, id } };
    },
  },
  listOpenedSeries: { expected: LOCATION_MEMBERS, buildInput: buildCaseInput },
  markSeriesOpened: {
    expected: LOCATION_MEMBERS,
    buildInput: async ({ tenant }) => ({
      params: { id: (await uploadOneFrame(tenant)).seriesId },
      body: { frameCount: 1 },
    }),
  },
  getInsight: {
    expected: { ...LOCATION_MEMBERS, ...NOT_STAFF },
    buildInput: buildCaseInput,
  },
};
