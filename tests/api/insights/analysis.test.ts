import { insightRoutes } from '@sagitta/core/insights/routes.ts';
import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import { HttpImageAnalyzer } from '@sagitta/server/insights/HttpImageAnalyzer.ts';
import sharp from 'sharp';
import { afterEach, vi } from 'vitest';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { uploadFiles, uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { expect, test } from '../../support/apiTest.ts';
import {
  createChatReply,
  startModelServer,
} from '../../support/modelServer.ts';

const POLLING = { timeout: 20_000 };
const SECONDARY_CAPTURE = '1.2.840.10008.5.1.4.1.1.7';
const ULTRASOUND = '1.2.840.10008.5.1.4.1.1.6.1';

afterEach(() => vi.restoreAllMocks());

const getInsight = async ({ radiologist }, params) =>
  (await radiologist.api.callRoute(insightRoutes.getInsight, { params }))
    .insight;
const requestAnalysis = ({ radiologist }, params) =>
  radiologist.api.callRoute(insightRoutes.requestAnalysis, { params });
const replaceAnalyzer = (server, analyzer) =>
  vi.spyOn(server.services, 'imageAnalyzer', 'get').mockReturnValue(analyzer);

async function waitForInsight(tenant, params) {
  await expect
    .poll(() => getInsight(tenant, params), POLLING)
    .not.toMatchObject({ status: 'pending' });
  return getInsight(tenant, params);
}

test('sends 3 frames of each series in CT windows, and no text of the files or the order', async ({
  server,
  tenant,
}) => {
  await using modelServer = await startModelServer();
  const finding = { image: 3, box_2d: [250, 500, 500, 750], confidence: 0.7 };
  modelServer.sendReply = createChatReply({
    findings: [
      { ...finding, text: 'Normal study.' },
      { ...finding, text: 'Nodule.' },
    ],
  });
  replaceAnalyzer(server, new HttpImageAnalyzer(modelServer));
  const { files, series, studyInstanceUid } = buildTestStudy({
    series: [20, 4, 2].map((sliceCount) => ({
      sliceCount,
      description: 'Lindqvist',
      getPixelValue: () => 60,
    })),
  });
  await tenant.admin.api.callRoute(tenantRoutes.updateTenant, {
    body: { reportLanguage: 'pl' },
  });
  const uploadedCase = await uploadTestStudy(tenant, files, {
    bodyPart: 'Chest Lindqvist',
    history: 'Mrs Lindqvist coughs',
  });

  expect(await waitForInsight(tenant, uploadedCase)).toMatchObject({
    status: 'done',
    analyzedImageCount: 8,
    imageCount: 26,
    draftText: 'Nodule.',
    findings: [
      {
        seriesUid: series[0].seriesInstanceUid,
        frame: 15,
        box: [0.5, 0.25, 0.25, 0.25],
      },
    ],
  });
  const request = String(modelServer.requests[0].body);
  expect(request).toContain('as one Polish sentence');
  const imagePattern = /(?<=base64,)[^"]+/g;
  const { mrn, lastName, birthDate } = uploadedCase.patient;
  for (const identifier of [
    mrn,
    lastName,
    birthDate,
    studyInstanceUid,
    uploadedCase.id,
  ]) {
    expect(request.replace(imagePattern, '')).not.toContain(identifier);
  }
  const images = request.match(imagePattern);
  expect(images).toHaveLength(8);
  const [red, green, blue] = await sharp(Buffer.from(images[0], 'base64'))
    .raw()
    .toBuffer();
  // 60 HU in each window, by PS3.3 C.11.2.1.2.
  expect([red, green, blue]).toEqual([135, 142, 194]);
});

test('never sends an image that may show identifiers', async ({
  server,
  tenant,
}) => {
  const analyzeImages = vi.spyOn(
    server.services.imageAnalyzer,
    'analyzeImages',
  );
  const { files } = buildTestStudy({
    series: [
      { description: 'Dose Report' },
      {
        attributes: {
          SOPClassUID: SECONDARY_CAPTURE,
          BurnedInAnnotation: 'NO',
        },
      },
      { attributes: { ImageType: ['DERIVED', 'SECONDARY', 'SCREEN SAVE'] } },
      { attributes: { BurnedInAnnotation: 'YES' } },
      { attributes: { SOPClassUID: ULTRASOUND } },
      { attributes: { SOPClassUID: ULTRASOUND, BurnedInAnnotation: 'NO' } },
    ].map((options) => ({ ...options, sliceCount: 1 })),
  });
  const uploadedCase = await uploadTestStudy(tenant, files.slice(0, 5));
  expect(await waitForInsight(tenant, uploadedCase)).toMatchObject({
    status: 'done',
    analyzedImageCount: 0,
    imageCount: 5,
    draftText: '',
  });
  expect(analyzeImages).not.toHaveBeenCalled();

  await uploadFiles(tenant.staff.api, uploadedCase.id, files.slice(5));
  await requestAnalysis(tenant, uploadedCase);
  expect(await waitForInsight(tenant, uploadedCase)).toMatchObject({
    analyzedImageCount: 1,
    imageCount: 6,
  });
});

test('fails after one attempt, and runs once for simultaneous retries', async ({
  server,
  tenant,
}) => {
  const analyzeImages = vi
    .spyOn(server.services.imageAnalyzer, 'analyzeImages')
    .mockRejectedValueOnce(new Error('model is down'));
  const uploadedCase = await uploadTestStudy(tenant);
  expect(await waitForInsight(tenant, uploadedCase)).toMatchObject({
    status: 'failed',
    findings: [],
    draftText: '',
  });
  await Promise.all([1, 2, 3].map(() => requestAnalysis(tenant, uploadedCase)));
  expect(await waitForInsight(tenant, uploadedCase)).toMatchObject({
    status: 'done',
    draftText: expect.stringContaining('Demo'),
  });
  expect(analyzeImages).toHaveBeenCalledTimes(2);
});

test('transcodes while every analysis worker waits, and lets an overdue analysis be retried', async ({
  server,
  tenant,
  onTestFinished,
}) => {
  const { promise, resolve } = Promise.withResolvers();
  onTestFinished(() => resolve({ model: 'slow', findings: [] }));
  const analyzeImages = vi
    .spyOn(server.services.imageAnalyzer, 'analyzeImages')
    .mockReturnValue(promise);
  await uploadTestStudy(tenant);
  await uploadTestStudy(tenant);
  await expect.poll(() => analyzeImages.mock.calls.length, POLLING).toBe(2);

  const { id } = await uploadTestStudy(tenant);
  const packedSeries = server.ownerDb
    .selectFrom('series')
    .select('id')
    .where('caseId', '=', id)
    .whereRef('packedInstanceRevision', '=', 'instanceRevision');
  await expect.poll(() => packedSeries.execute(), POLLING).toHaveLength(3);
  expect((await getInsight(tenant, { id })).status).toBe('pending');

  await server.ownerDb
    .updateTable('aiInsights')
    .set({ createdAt: new Date(server.clock.now() - 31 * MINUTE_MS) })
    .where('caseId', '=', id)
    .execute();
  expect((await getInsight(tenant, { id })).status).toBe('failed');
  await requestAnalysis(tenant, { id });
  expect((await getInsight(tenant, { id })).status).toBe('pending');
});

test('invents nothing without an analyzer', async ({ server, tenant }) => {
  replaceAnalyzer(server, null);
  const params = await uploadTestStudy(tenant);
  expect(
    await tenant.radiologist.api.callRoute(insightRoutes.getInsight, {
      params,
    }),
  ).toEqual({ insight: null, isConfigured: false });
  await expect(requestAnalysis(tenant, params)).rejects.toMatchObject({
    code: 'analysis_not_configured',
  });
});
