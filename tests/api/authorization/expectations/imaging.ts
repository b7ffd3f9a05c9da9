import { uploadSeries } from '../../imaging/frameRequests.ts';
import { buildSlices } from '../../uploads/testFiles.ts';
import { LOCATION_MEMBERS } from '../outcomes.ts';

const createExpectation = (buildInput) => ({
  expected: LOCATION_MEMBERS,
  buildInput: async ({ tenant }) =>
    buildInput(await uploadSeries(tenant, buildSlices(1))),
});

export default {
  getManifest: createExpectation(({ caseId }) => ({ params: { id: caseId } })),
  getFirstFrame: createExpectation(({ caseId }) => ({
    params: { id: caseId },
  })),
  getFrame: createExpectation(({ id }) => ({ params: { id, n: 0 } })),
  getFrameBatch: createExpectation(({ id, frames }) => ({
    params: { id },
    body: { frames },
  })),
  getRenderedFrame: createExpectation(({ id }) => ({ params: { id, n: 0 } })),
  getRenderedInstanceFrame: createExpectation(({ frames }) => ({
    params: frames[0],
  })),
  getInstanceOverlays: createExpectation(({ frames: [{ instanceId }] }) => ({
    params: { instanceId },
  })),
  getSeriesThumbnail: createExpectation(({ id }) => ({ params: { id } })),
};
