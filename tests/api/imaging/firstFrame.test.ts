import { decodeFrame } from '@sagitta/core/imaging/frameFormat.ts';
import { imagingRoutes } from '@sagitta/core/imaging/routes.ts';
import { expect } from 'vitest';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { fetchBytes, fetchFrame } from './frameRequests.ts';
import { test } from './sharedTenantTest.ts';

function fetchFirstFrame(api, { id }, seriesId?) {
  return fetchBytes(api, imagingRoutes.getFirstFrame, {
    params: { id },
    query: { seriesId },
  });
}

test("sends the first frame of the first diagnostic series, or of the case's requested series", async ({
  server,
  tenant,
  api,
}) => {
  const caseDetail = await uploadTestStudy(tenant);
  const [localizer, diagnostic, last] = caseDetail.series;
  await server.ownerDb
    .updateTable('series')
    .set({ kind: 'localizer' })
    .where('id', '=', localizer.id)
    .execute();
  const [foreign] = (await uploadTestStudy(tenant)).series;
  for (const [seriesId, expectedSeries] of [
    [undefined, diagnostic],
    [last.id, last],
    [foreign.id, diagnostic],
  ]) {
    expect(
      decodeFrame(await fetchFirstFrame(api, caseDetail, seriesId)),
    ).toEqual(await fetchFrame(api, expectedSeries.id, 0));
  }
});

test('sends a preview for a radiograph', async ({ tenant, api }) => {
  const { files } = buildTestStudy({
    attributes: { Modality: 'DX' },
    series: [{ sliceCount: 1 }],
  });
  const bytes = await fetchFirstFrame(
    api,
    await uploadTestStudy(tenant, files),
  );
  expect(decodeFrame(bytes).isPreview).toBe(true);
});

test('sends no frame for a case without images', async ({ tenant, api }) => {
  expect(await fetchFirstFrame(api, await createTestCase(tenant))).toHaveLength(
    0,
  );
});
