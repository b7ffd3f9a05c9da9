import { gunzipSync } from 'node:zlib';
import { decodeFrame } from '@sagitta/core/imaging/frameFormat.ts';
import { imagingRoutes } from '@sagitta/core/imaging/routes.ts';
import { DAY_MS } from '@sagitta/core/time/durations.ts';
import {
  deflateFrame,
  GzipMemberWriter,
} from '@sagitta/server/imaging/transcoding/deflatedFrames.ts';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { getTestPixelValue } from '../../../dev/dicom/buildTestStudy.ts';
import { createTestCase, setCaseColumns } from '../../../dev/fixtures/cases.ts';
import { uploadFiles, uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { renewSession } from '../../../dev/fixtures/users.ts';
import { waitForJobs } from '../../../dev/fixtures/waitForJobs.ts';
import { buildSlices } from '../uploads/testFiles.ts';
import {
  fetchBatch,
  fetchBytes,
  fetchFrame,
  fetchPng,
  fetchRenderedFrame,
  fetchSeries,
  uploadSeries,
} from './frameRequests.ts';
import { test } from './sharedTenantTest.ts';

const buildPixels = (sliceIndex) =>
  new Int16Array(64).map((_, index) =>
    getTestPixelValue(index % 8, index >> 3, sliceIndex),
  );

const listPacks = (server, seriesId) =>
  server.ownerDb
    .selectFrom('framePacks')
    .select('objectKey')
    .where('seriesId', '=', seriesId)
    .execute();

test('joins any frames into one gzip member with a valid checksum', async () => {
  await fc.assert(
    fc.property(
      fc.array(fc.uint8Array({ maxLength: 700, size: 'max' }), {
        maxLength: 4,
      }),
      (frames) => {
        const writer = new GzipMemberWriter();
        const chunks = frames.flatMap((frame) =>
          writer.appendFrame(deflateFrame(frame)),
        );
        const body = Buffer.concat([...chunks, ...writer.finishMember()]);
        expect(gunzipSync(body).equals(Buffer.concat(frames))).toBe(true);
      },
    ),
  );
});

test('serves the same frames before the job, from a pack, and with the pack lost', async ({
  server,
  tenant,
  api,
}) => {
  const { id: caseId } = await createTestCase(tenant);
  await uploadFiles(tenant.staff.api, caseId, buildSlices(5));
  const { id } = await server.ownerDb
    .selectFrom('series')
    .select('id')
    .where('caseId', '=', caseId)
    .executeTakeFirst();
  expect((await fetchFrame(api, id, 3)).pixels).toEqual(buildPixels(3));
  expect(await listPacks(server, id)).toEqual([]);

  const [{ frames }] = await fetchSeries(api, caseId);
  await waitForJobs(server);
  const indexes = [2, 3, 1, 4, 0, 2];
  const fetchPixels = async () =>
    (
      await fetchBatch(
        api,
        id,
        indexes.map((index) => frames[index]),
      )
    ).map(({ pixels }) => pixels);
  const packs = await listPacks(server, id);
  expect(packs).toHaveLength(1);
  expect(await fetchPixels()).toEqual(indexes.map(buildPixels));
  server.blobStore.blobs.delete(packs[0].objectKey);
  expect(await fetchPixels()).toEqual(indexes.map(buildPixels));
});

test('sends format version 2 only to a client that asks for it', async ({
  server,
  tenant,
  api,
}) => {
  const { id, caseId, frames } = await uploadSeries(
    tenant,
    buildSlices(1, {
      series: { rows: 2, columns: 3, getPixelValue: (x, y) => x + 10 * y },
    }),
  );
  await waitForJobs(server);
  const [{ instanceId, frameNumber }] = frames;
  for (const [route, input] of [
    [imagingRoutes.getFirstFrame, { params: { id: caseId } }],
    [imagingRoutes.getFrame, { params: { id, n: 0 } }],
    [
      imagingRoutes.getFrameBatch,
      { params: { id }, body: { frames: [{ instanceId, frameNumber }] } },
    ],
  ]) {
    for (const [Accept, version] of [
      ['*/*', 1],
      ['application/json', 1],
      ['application/vnd.sagitta.frames', 1],
      ['application/vnd.sagitta.frames; version=2', 2],
      ['application/vnd.sagitta.frames;version=2, */*;q=0.5', 2],
    ]) {
      const bytes = await fetchBytes(api, route, {
        ...input,
        headers: { Accept },
      });
      expect(bytes[0], `${route.path} for ${Accept}`).toBe(version);
      expect([...decodeFrame(bytes).pixels]).toEqual([0, 1, 2, 10, 11, 12]);
    }
  }
});

test('serves a batch across several packs', async ({ server, tenant, api }) => {
  const { id, frames } = await uploadSeries(tenant, [
    buildSlices(1, {
      series: {
        attributes: {
          Rows: 1,
          Columns: 1,
          NumberOfFrames: 300,
          PixelData: new Int16Array(300).map((_, index) => index + 1),
        },
      },
    })[0],
  ]);
  await waitForJobs(server);
  expect(await listPacks(server, id)).toHaveLength(2);
  const received = await fetchBatch(api, id, frames.toReversed());
  expect(
    received.map(({ frameNumber, pixels }) => [frameNumber, pixels[0]]),
  ).toEqual(frames.map((_, index) => [300 - index, 300 - index]));
});

test('averages blocks of 4x4 for a preview', async ({ tenant, api }) => {
  const { id, frames } = await uploadSeries(
    tenant,
    buildSlices(1, {
      series: { rows: 4, columns: 6, getPixelValue: (x, y) => 10 * x + 2 * y },
    }),
  );
  expect(await fetchBatch(api, id, frames, 'preview')).toMatchObject([
    {
      isPreview: true,
      rows: 1,
      columns: 2,
      minValue: 0,
      maxValue: 56,
      pixels: Int16Array.of(18, 48),
    },
  ]);
});

test("keeps each frame's identity when a late slice renumbers the series", async ({
  tenant,
  api,
}) => {
  const [first, late, last] = buildSlices(3);
  const { id, caseId, frames } = await uploadSeries(tenant, [last, first]);
  await uploadFiles(tenant.staff.api, caseId, [late]);
  const lastFrame = {
    instanceId: frames[1].instanceId,
    pixels: buildPixels(2),
  };
  expect(await fetchBatch(api, id, [frames[1]])).toMatchObject([lastFrame]);
  expect(await fetchFrame(api, id, 2)).toMatchObject(lastFrame);
  expect((await fetchFrame(api, id, 1)).pixels).toEqual(buildPixels(1));
});

test("returns nothing of another series' instance", async ({ tenant, api }) => {
  const own = await uploadSeries(tenant, buildSlices(1));
  const { id } = await uploadTestStudy(tenant, buildSlices(1), {
    locationId: tenant.otherLocation.id,
  });
  const [other] = await fetchSeries(tenant.admin.api, id);
  expect(await fetchBatch(api, own.id, other.frames)).toEqual([]);
  await expect(
    api.callRoute(imagingRoutes.getFrame, { params: { id: own.id, n: 1 } }),
  ).rejects.toMatchObject({ status: 404 });
});

test("sends plain bytes to a client that doesn't accept gzip", async ({
  tenant,
  api,
}) => {
  const { id } = await uploadSeries(tenant, buildSlices(1));
  const response = await api.fetchRoute(imagingRoutes.getFrame, {
    params: { id, n: 0 },
    headers: { 'Accept-Encoding': 'identity' },
  });
  expect(response.headers.get('Content-Encoding')).toBeNull();
  expect(decodeFrame(await response.bytes()).pixels).toEqual(buildPixels(0));
});

test('renders with the given window, and with square pixels under maxSize', async ({
  tenant,
  api,
}) => {
  const series = {
    rows: 300,
    columns: 300,
    pixelSpacing: [1, 2],
    getPixelValue: () => 25,
  };
  const { id } = await uploadSeries(tenant, buildSlices(1, { series }));
  const image = await fetchRenderedFrame(api, id, 0, { window: '-24.5,201' });
  expect(image).toMatchObject({ width: 300, height: 300, channels: 1 });
  expect(image.samples[0]).toBe(191);
  expect(await fetchRenderedFrame(api, id, 0, { maxSize: 64 })).toMatchObject({
    width: 64,
    height: 32,
  });
  expect(
    await fetchPng(api, imagingRoutes.getSeriesThumbnail, { params: { id } }),
  ).toMatchObject({ width: 256, height: 128 });
  for (const window of ['40', '40,0', ',400', 'a,b']) {
    await expect(
      api.callRoute(imagingRoutes.getRenderedFrame, {
        params: { id, n: 0 },
        query: { window },
      }),
    ).rejects.toMatchObject({ status: 400 });
  }
});

test("expires packs after 30 unused days, and rebuilds a prior's for a new case", async ({
  server,
  tenant,
}) => {
  const prior = await uploadTestStudy(tenant, buildSlices(2));
  await setCaseColumns(server, prior.id, { status: 'final' });
  const seriesId = prior.series[0].id;
  const advanceDays = async (dayCount) => {
    await waitForJobs(server);
    server.clock.advanceClock(dayCount * DAY_MS);
    await renewSession(server, tenant.admin);
    await sql`SELECT graphile_worker.add_job('expire_frame_packs', ${JSON.stringify({ tenantId: tenant.tenantId, payload: { caseId: prior.id } })})`.execute(
      server.ownerDb,
    );
    await waitForJobs(server);
    return listPacks(server, seriesId);
  };
  const [pack] = await advanceDays(20);
  await fetchSeries(tenant.admin.api, prior.id);
  expect(await advanceDays(29)).toEqual([pack]);
  expect(await advanceDays(2)).toEqual([]);
  expect(server.blobStore.blobs.has(pack.objectKey)).toBe(false);

  await uploadTestStudy(tenant, buildSlices(1), { patientId: prior.patientId });
  await waitForJobs(server);
  expect(await listPacks(server, seriesId)).toHaveLength(1);
});
