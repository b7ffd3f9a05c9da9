import { expect } from 'vitest';
import { PIXEL_FIXTURES } from '../../../dev/dicom/pixelFixtures.ts';
import { createUid } from '../../../dev/dicom/uids.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { fetchBatch, fetchSeries } from './frameRequests.ts';
import { test } from './sharedTenantTest.ts';

let pendingSeries;

async function uploadFixtures(tenant) {
  const StudyInstanceUID = createUid();
  const files = await Array.fromAsync(PIXEL_FIXTURES, (fixture) =>
    fixture.buildFile({ StudyInstanceUID }),
  );
  const { id } = await uploadTestStudy(tenant, files);
  return fetchSeries(tenant.radiologist.api, id);
}

test.for(PIXEL_FIXTURES.map((fixture) => [fixture.name, fixture]))(
  'delivers every sample of %s',
  async ([name, { expectedFrames, tolerance }], { tenant, api }) => {
    const allSeries = await (pendingSeries ??= uploadFixtures(tenant));
    const series = allSeries.find(({ description }) => description === name);
    const frames = await fetchBatch(api, series.id, series.frames);
    expect(frames).toHaveLength(expectedFrames.length);
    for (const [frameIndex, expected] of expectedFrames.entries()) {
      const { pixels } = frames[frameIndex];
      expect(pixels.length).toBe(expected.length);
      const errors = Array.from(pixels, (value, index) =>
        Math.abs(value - expected[index]),
      );
      expect(Math.max(...errors)).toBeLessThanOrEqual(tolerance);
    }
  },
);
