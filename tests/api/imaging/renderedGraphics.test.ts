import { imagingRoutes } from '@sagitta/core/imaging/routes.ts';
import { renderKeyImages } from '@sagitta/server/reports/pdf/renderKeyImages.ts';
import { openReportExport } from '@sagitta/server/reports/pdf/reportExport.ts';
import sharp from 'sharp';
import { expect } from 'vitest';
import { createTestMeasurement } from '../../../dev/fixtures/measurements.ts';
import { signTestReport } from '../../../dev/fixtures/reports.ts';
import {
  buildShutteredSlice,
  GRAY,
  SHUTTER_PIXELS,
} from '../../support/buildShutteredSlice.ts';
import { fetchPng, fetchRenderedFrame, uploadSeries } from './frameRequests.ts';
import { test } from './sharedTenantTest.ts';

const OVERLAY_PIXEL = [38, 24];

const readValues = ({ samples, width }, pixels) =>
  pixels.map(([x, y]) => samples[y * width + x]);

test('applies shutters to a PNG of any size, and leaves out the overlay plane', async ({
  tenant,
  api,
}) => {
  const { id } = await uploadSeries(tenant, [buildShutteredSlice(['###'])]);
  for (const png of [
    await fetchRenderedFrame(api, id, 0),
    await fetchPng(api, imagingRoutes.getSeriesThumbnail, { params: { id } }),
  ]) {
    expect(png).toMatchObject({ width: 64, height: 64, channels: 1 });
    expect(readValues(png, SHUTTER_PIXELS)).toEqual([0, GRAY, 0, GRAY]);
    expect(readValues(png, [OVERLAY_PIXEL])).toEqual([GRAY]);
  }

  // A quarter of the size, which is rendered from the preview.
  const reducedPng = await fetchRenderedFrame(api, id, 0, { maxSize: 16 });
  expect([...reducedPng.samples.subarray(7 * 16, 8 * 16)]).toEqual([
    ...Array(5).fill(0),
    ...Array(8).fill(GRAY),
    expect.any(Number),
    0,
    0,
  ]);
});

test("prints a report's key image with its shutters and overlay plane", async ({
  server: { services },
  tenant,
  api,
}) => {
  const { caseId, frames } = await uploadSeries(tenant, [
    buildShutteredSlice(['###']),
  ]);
  await createTestMeasurement(api, caseId, {
    instanceId: frames[0].instanceId,
    frameNumber: 1,
    kind: 'key_image',
    points: [],
  });
  await signTestReport(tenant.radiologist, caseId);
  const [{ png }] = await renderKeyImages(
    services,
    await services.database.runInSystemTransaction(tenant.tenantId, (context) =>
      openReportExport(context, caseId),
    ),
  );

  const samples = await sharp(png).toColourspace('b-w').raw().toBuffer();
  const image = { samples, width: 64 };
  expect(readValues(image, SHUTTER_PIXELS)).toEqual([0, GRAY, 0, GRAY]);
  const [line, edge, background] = readValues(image, [
    OVERLAY_PIXEL,
    [38, 25],
    [38, 26],
  ]);
  expect([line, background]).toEqual([255, GRAY]);
  expect(edge).toBeLessThan(GRAY / 2);
});
