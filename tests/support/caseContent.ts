import { hash } from 'node:crypto';
import { attachmentRoutes } from '@sagitta/core/attachments/routes.ts';
import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { imagingRoutes } from '@sagitta/core/imaging/routes.ts';
import { measurementRoutes } from '@sagitta/core/measurements/routes.ts';
import { messageRoutes } from '@sagitta/core/messages/routes.ts';
import { reportPdfRoutes } from '@sagitta/core/reports/pdfRoutes.ts';
import { reportRoutes } from '@sagitta/core/reports/routes.ts';
import { sharingRoutes } from '@sagitta/core/sharing/routes.ts';
import {
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
} from '@zip.js/zip.js/index-native.js';
import { addTestAttachment } from '../../dev/fixtures/attachments.ts';
import { sendTestMessage } from '../../dev/fixtures/communication.ts';
import {
  createTestMeasurement,
  getFrameReference,
} from '../../dev/fixtures/measurements.ts';
import {
  signTestAddendum,
  signTestReport,
} from '../../dev/fixtures/reports.ts';
import { uploadTestStudy } from '../../dev/fixtures/studies.ts';
import { readPdfPages } from './readPdf.ts';

/** Returns the id of a case with an attachment, a measurement, a message, a final report and an addendum. */
export async function createReportedCase(tenant, files) {
  const { radiologist, staff } = tenant;
  const { id } = await uploadTestStudy(tenant, files);
  await addTestAttachment(staff.api, id);
  const frame = await getFrameReference(radiologist.api, id);
  await createTestMeasurement(radiologist.api, id, {
    ...frame,
    points: [
      [1, 1],
      [4, 5],
    ],
  });
  await sendTestMessage(staff, id, 'Zażółć gęślą jaźń');
  await signTestReport(radiologist, id);
  await signTestAddendum(radiologist, id);
  return id;
}

/** Opens everything of a reported case through the API. Binary content is given as its SHA-256. */
export async function readCaseContent(api, id) {
  const input = { params: { id }, query: {} };
  async function fetchBytes(route, params) {
    const response = await api.fetchRoute(route, {
      params,
      query: {},
      body: route.body && {},
    });
    if (!response.ok) throw new Error(`${route.path} gave ${response.status}`);
    return response.bytes();
  }
  const fetchHash = async (route, params) =>
    hash('sha256', await fetchBytes(route, params));

  const manifest = await api.callRoute(imagingRoutes.getManifest, input);
  const attachments = await api.callRoute(
    attachmentRoutes.listAttachments,
    input,
  );
  const archive = await fetchBytes(
    sharingRoutes.downloadStudyExport,
    await api.callRoute(sharingRoutes.createStudyExport, input),
  );
  const entries = await new ZipReader(new Uint8ArrayReader(archive), {
    useWebWorkers: false,
  }).getEntries();
  return {
    case: await api.callRoute(caseRoutes.getCase, input),
    manifest,
    report: await api.callRoute(reportRoutes.getSignedReport, input),
    messages: await api.callRoute(messageRoutes.listMessages, input),
    measurements: await api.callRoute(
      measurementRoutes.listMeasurements,
      input,
    ),
    pdfPages: await readPdfPages(
      await fetchBytes(reportPdfRoutes.exportReportPdf, { id }),
    ),
    frameHashes: await Array.fromAsync(
      manifest.series.flatMap(({ id, frameCount }) =>
        Array.from({ length: frameCount }, (_, n) => ({ id, n })),
      ),
      (params) => fetchHash(imagingRoutes.getFrame, params),
    ),
    attachmentHashes: await Array.fromAsync(attachments.items, (params) =>
      fetchHash(attachmentRoutes.getAttachmentContent, params),
    ),
    originalHashes: (
      await Array.fromAsync(entries, async (entry) =>
        hash('sha256', await entry.getData(new Uint8ArrayWriter())),
      )
    ).sort(),
  };
}
