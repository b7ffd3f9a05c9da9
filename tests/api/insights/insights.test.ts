import { insightRoutes } from '@sagitta/core/insights/routes.ts';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import {
  getFrameReference,
  seedInsight,
} from '../../../dev/fixtures/measurements.ts';
import { uploadFiles, uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { expect, test } from '../../support/apiTest.ts';

test('keeps a finding on its slice when a late one renumbers the series', async ({
  server,
  tenant,
}) => {
  const { api } = tenant.radiologist;
  const [{ files, seriesInstanceUid }] = buildTestStudy({
    series: [{ sliceCount: 3 }],
  }).series;
  const { id } = await uploadTestStudy(tenant, files.slice(1));
  const getInsight = async () =>
    (await api.callRoute(insightRoutes.getInsight, { params: { id } })).insight;

  const frame = await getFrameReference(api, id, { imageIndex: 1 });
  const finding = {
    ...frame,
    text: 'Nodule',
    box: [0.25, 0.5, 0.1, 0.2],
    confidence: 0.9,
  };
  await seedInsight(server, {
    tenantId: tenant.tenantId,
    caseId: id,
    findings: [finding],
  });
  expect((await getInsight()).findings).toEqual([
    { ...finding, seriesUid: seriesInstanceUid, frame: 1 },
  ]);
  await uploadFiles(tenant.staff.api, id, files.slice(0, 1));
  expect((await getInsight()).findings).toMatchObject([{ ...frame, frame: 2 }]);
});
