import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { imagingRoutes } from '@sagitta/core/imaging/routes.ts';
import { linkRoutes } from '@sagitta/core/sharing/linkRoutes.ts';
import { sharingRoutes } from '@sagitta/core/sharing/routes.ts';
import { HOUR_MS, MINUTE_MS } from '@sagitta/core/time/durations.ts';
import { uploadRoutes } from '@sagitta/core/uploads/routes.ts';
import { getSeriesFrames } from '@sagitta/server/imaging/seriesFrames.ts';
import { getSeriesVersion } from '@sagitta/server/imaging/seriesVersions.ts';
import { authenticateLink } from '@sagitta/server/sharing/linkAccess.ts';
import { sql } from 'kysely';
import { ApiClient } from '../../../dev/ApiClient.ts';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { SOP_CLASS_UIDS } from '../../../dev/dicom/uids.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import {
  createAssignedCase,
  signTestAddendum,
  signTestReport,
} from '../../../dev/fixtures/reports.ts';
import { createTestLink } from '../../../dev/fixtures/sharing.ts';
import { uploadFile, uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { expect, test } from '../../support/apiTest.ts';
import { listAuditActions } from '../../support/listAuditActions.ts';
import { readPdfPages } from '../../support/readPdf.ts';
import { fetchBytes, uploadSeries } from '../imaging/frameRequests.ts';
import { buildImage, buildSlices } from '../uploads/testFiles.ts';

const PRELIMINARY = {
  status: 'preliminary',
  bodyHtml: '<h2>Impression</h2><p>Tentative text.</p>',
};

const openCase = ({ api }) => api.callRoute(linkRoutes.openLinkedCase);
const revokeLink = ({ api }, { id }) =>
  api.callRoute(sharingRoutes.revokeShareLink, { params: { id } });
const unlockLink = ({ api, token }, pin) =>
  api.callRoute(linkRoutes.unlockLink, { body: { token, pin } });

test("serves a member's pixels until the hour ends, then refuses page and frame", async ({
  server,
  tenant,
}) => {
  const { id, caseId } = await uploadSeries(tenant, buildSlices(2));
  const link = await createTestLink(tenant.staff, caseId, {
    expiresInHours: 1,
  });
  const input = { params: { id, n: 1 } };
  const expectedBytes = await fetchBytes(
    tenant.staff.api,
    imagingRoutes.getFrame,
    input,
  );

  server.clock.advanceClock(59 * MINUTE_MS);
  expect(await fetchBytes(link.api, linkRoutes.getLinkedFrame, input)).toEqual(
    expectedBytes,
  );
  server.clock.advanceClock(2 * MINUTE_MS);
  expect((await fetch(link.url)).status).toBe(410);
  await expect(
    link.api.callRoute(linkRoutes.getLinkedFrame, input),
  ).rejects.toMatchObject({ status: 410, code: 'link_expired' });
  expect((await fetch(link.url.slice(0, -1))).status).toBe(404);
});

test('audits the first frame, and counts no opening for it', async ({
  server,
  tenant,
}) => {
  const { id, caseId } = await uploadSeries(tenant, buildSlices(2));
  const link = await createTestLink(tenant.staff, caseId);
  expect(await fetchBytes(link.api, linkRoutes.getLinkedFirstFrame)).toEqual(
    await fetchBytes(tenant.staff.api, imagingRoutes.getFrame, {
      params: { id, n: 0 },
    }),
  );
  const actions = await listAuditActions(server, caseId);
  expect(actions).toContain('study_prefetched');
  expect(actions).not.toContain('share_link_opened');
});

test('lasts 24 hours by default, and 1 to 168 on request', async ({
  server,
  tenant,
}) => {
  const { id } = await createAssignedCase(server, tenant);
  const { expiresAt } = await createTestLink(tenant.staff, id);
  expect((Date.parse(expiresAt) - server.clock.now()) / HOUR_MS).toBeCloseTo(
    24,
    1,
  );
  for (const expiresInHours of [0, 169, 1.5]) {
    await expect(
      createTestLink(tenant.staff, id, { expiresInHours }),
    ).rejects.toMatchObject({ status: 400 });
  }
});

test('stores no token, and audits creating, opening and revoking but no preview', async ({
  server,
  tenant,
}) => {
  const { id, patientId } = await createAssignedCase(server, tenant);
  const link = await createTestLink(tenant.staff, id);
  expect(link.token).toMatch(/^[A-Za-z0-9]{43}$/);
  const page = await fetch(link.url);
  expect(Object.fromEntries(page.headers)).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': expect.stringContaining('noindex'),
  });
  await openCase(link);
  const listActiveLinks = () =>
    tenant.admin.api.callRoute(sharingRoutes.listActiveShareLinks);
  expect((await listActiveLinks()).items).toMatchObject([
    {
      id: link.id,
      openCount: 1,
      creatorName: expect.any(String),
      case: { id },
    },
  ]);
  await revokeLink(tenant.admin, link);
  await revokeLink(tenant.admin, link);
  await expect(openCase(link)).rejects.toMatchObject({
    status: 410,
    code: 'link_revoked',
  });
  expect((await listActiveLinks()).items).toEqual([]);

  const { rows } =
    await sql`SELECT action, patient_id, e::text || l::text AS text
    FROM audit_events e JOIN share_links l ON l.id::text = details ->> 'shareLinkId'
    WHERE l.id = ${link.id} ORDER BY at`.execute(server.ownerDb);
  expect(rows).toEqual(
    ['share_link_created', 'share_link_opened', 'share_link_revoked'].map(
      (action) => ({
        action,
        patientId,
        text: expect.not.stringContaining(link.token),
      }),
    ),
  );
});

test('shows a report only once it is final and only if chosen, with addenda and PDF', async ({
  server,
  tenant,
}) => {
  const { id } = await createAssignedCase(server, tenant);
  const link = await createTestLink(tenant.staff, id, { includeReport: true });
  const imagesLink = await createTestLink(tenant.staff, id);
  await signTestReport(tenant.radiologist, id, PRELIMINARY);
  const preliminaryCase = await openCase(link);
  expect(preliminaryCase).toMatchObject({ report: null, patientName: 'A.L.' });
  expect(
    (await link.api.fetchRoute(linkRoutes.exportLinkedReportPdf)).status,
  ).toBe(404);

  await signTestReport(tenant.radiologist, id, { hasChangedFindings: false });
  await signTestAddendum(tenant.radiologist, id, {
    text: 'Stable since 2024.',
  });
  const finalCase = await openCase(link);
  expect(finalCase).toMatchObject({
    patientName: 'Ada Lindqvist',
    report: { addenda: [{ text: 'Stable since 2024.' }] },
  });
  expect(finalCase.revision).not.toBe(preliminaryCase.revision);
  const pdfPages = await readPdfPages(
    await fetchBytes(link.api, linkRoutes.exportLinkedReportPdf),
  );
  for (const text of [pdfPages.join(), JSON.stringify(finalCase)]) {
    expect(text).toContain('The lungs are clear.');
    expect(text).not.toContain('Tentative');
  }
  expect(await openCase(imagesLink)).toMatchObject({
    report: null,
    patientName: 'A.L.',
  });
  expect(
    (await imagesLink.api.fetchRoute(linkRoutes.exportLinkedReportPdf)).status,
  ).toBe(404);
});

test("hides other cases, the patient and unfinished reports from a link's database role", async ({
  server,
  tenant,
}) => {
  const prior = await uploadTestStudy(tenant, buildSlices(1));
  await signTestReport(tenant.radiologist, prior.id);
  const { id } = await createAssignedCase(server, tenant, {
    patientId: prior.patientId,
  });
  await signTestReport(tenant.radiologist, id, PRELIMINARY);
  const { token } = await createTestLink(tenant.staff, id, {
    includeReport: true,
  });
  const identity = await authenticateLink(server.services, token);

  const { rows } = await sql`SELECT tablename FROM pg_tables
    WHERE schemaname = 'public' AND has_any_column_privilege('sagitta_link', format('%I.%I', schemaname, tablename), 'SELECT')`.execute(
    server.ownerDb,
  );
  const rowCounts = {};
  for (const { tablename } of rows) {
    const { count } = await server.services.database.queryRow(
      identity,
      sql`SELECT count(*)::int FROM ${sql.raw(tablename)}`,
    );
    if (count > 0) rowCounts[tablename] = count;
  }
  expect(rowCounts).toEqual({ cases: 1, locations: 1 });
});

test('removes the name from descriptions, and every UID, without the report', async ({
  server,
  tenant,
}) => {
  const { id, patient } = await uploadTestStudy(tenant, buildSlices(1), {
    bodyPart: 'Chest, Mrs Lindqvist',
  });
  await sql`UPDATE studies SET description = ${`CT ${patient.mrn}`} WHERE case_id = ${id}`.execute(
    server.ownerDb,
  );
  await sql`UPDATE series SET description = 'LINDQVIST^ÁDA_adaptive 5mm' WHERE case_id = ${id}`.execute(
    server.ownerDb,
  );
  const link = await createTestLink(tenant.staff, id);
  const manifest = await link.api.callRoute(linkRoutes.getLinkedManifest);
  expect(manifest.series).toMatchObject([
    { description: '…^…_adaptive 5mm', seriesUid: '' },
  ]);
  const text = JSON.stringify([manifest, await openCase(link)]);
  expect(text).not.toMatch(/lindqvist/i);
  expect(text).not.toContain(patient.mrn);
  expect(text).not.toMatch(/2\.25\.\d{8}/);
});

/** The status of every request with which a link can ask for a series' pixels. */
async function listPixelStatuses({ api }, { id, frames }) {
  const responses = await Promise.all(
    ['full', 'preview'].flatMap((quality) => [
      api.fetchRoute(linkRoutes.getLinkedFrame, {
        params: { id, n: 0 },
        query: { quality },
      }),
      api.fetchRoute(linkRoutes.getLinkedFrameBatch, {
        params: { id },
        body: { frames: frames.slice(0, 1), quality },
      }),
    ]),
  );
  return [...new Set(responses.map(({ status }) => status))];
}

const getManifest = ({ staff }, id) =>
  staff.api.callRoute(imagingRoutes.getManifest, { params: { id }, query: {} });

test('withholds series that may show the name, unless the sender includes them or the report is shown', async ({
  tenant,
}) => {
  const { ultrasound, secondaryCapture } = SOP_CLASS_UIDS;
  const { files } = buildTestStudy({
    series: Object.entries({
      Axial: {},
      'Clean ultrasound': { SOPClassUID: ultrasound, BurnedInAnnotation: 'NO' },
      'Liver Lindqvist': { SOPClassUID: ultrasound },
      'Request form': { SOPClassUID: secondaryCapture },
      Annotated: { BurnedInAnnotation: 'YES' },
      'Dose Report': {},
    }).map(([description, attributes]) => ({
      description,
      attributes,
      sliceCount: 1,
    })),
  });
  const { id } = await uploadTestStudy(tenant, files);
  const { series } = await getManifest(tenant, id);
  async function expectVisibleCount(link, count) {
    const expectedSeries = series.slice(0, count).map(({ id }) => ({ id }));
    const linkedCase = await openCase(link);
    expect(linkedCase.series).toMatchObject(expectedSeries);
    expect(linkedCase.withheldSeries).toHaveLength(series.length - count);
    expect(
      (await link.api.callRoute(linkRoutes.getLinkedManifest)).series,
    ).toMatchObject(expectedSeries);
    expect(
      await Promise.all(series.map((item) => listPixelStatuses(link, item))),
    ).toEqual(series.map((_, index) => [index < count ? 200 : 404]));
  }

  const createLink = (fields) => createTestLink(tenant.staff, id, fields);
  const defaultLink = await createLink();
  const reportLink = await createLink({ includeReport: true });
  await expectVisibleCount(reportLink, 2);
  await expectVisibleCount(
    await createLink({ includeIdentifyingSeries: true }),
    6,
  );
  await signTestReport(tenant.radiologist, id);
  await expectVisibleCount(reportLink, 6);
  await expectVisibleCount(defaultLink, 2);
  expect((await openCase(defaultLink)).withheldSeries[0]).toEqual({
    seriesNumber: 3,
    description: 'Liver …',
    modality: 'CT',
  });
});

test('withholds a series once a late image of it may show the name', async ({
  server,
  tenant,
}) => {
  const { id } = await uploadTestStudy(tenant, buildSlices(1));
  const [series] = (await getManifest(tenant, id)).series;
  const link = await createTestLink(tenant.staff, id);
  expect(await listPixelStatuses(link, series)).toEqual([200]);

  const addImage = (BurnedInAnnotation) =>
    uploadFile(
      tenant.staff.api,
      id,
      buildImage({
        SOPClassUID: SOP_CLASS_UIDS.ultrasound,
        SeriesInstanceUID: series.seriesUid,
        BurnedInAnnotation,
      }),
    );
  await addImage('NO');
  const { database } = server.services;
  const checkedVersion = await database.runInSystemTransaction(
    tenant.tenantId,
    (context) => getSeriesVersion(context, series.id),
  );
  await addImage('YES');
  // As for a request that passed its check just before.
  expect((await getSeriesFrames(database, checkedVersion)).frames).toHaveLength(
    2,
  );
  expect(await listPixelStatuses(link, series)).toEqual([404]);
  expect(
    await fetchBytes(link.api, linkRoutes.getLinkedFirstFrame),
  ).toHaveLength(0);
});

test.for(
  Object.entries({
    cancelled: ({ admin }, id) =>
      admin.api.callRoute(caseRoutes.cancelCase, {
        params: { id },
        body: { reason: 'Duplicate' },
      }),
    'moved to another patient': async (tenant, id) =>
      tenant.admin.api.callRoute(uploadRoutes.moveCase, {
        params: { id },
        body: {
          patientId: (await createTestPatient(tenant)).id,
          confirmPatientMismatch: true,
        },
      }),
    'entered in error': async ({ radiologist }, id) => {
      await signTestReport(radiologist, id);
      await signTestAddendum(radiologist, id, { isEnteredInError: true });
    },
  }),
)(
  'revokes the links of a case that is %s',
  async ([, changeCase], { tenant }) => {
    const { id } = await uploadTestStudy(tenant, buildSlices(1));
    const link = await createTestLink(tenant.staff, id);
    await changeCase(tenant, id);
    await expect(openCase(link)).rejects.toMatchObject({
      status: 410,
      code: 'link_revoked',
    });
  },
);

test('needs the PIN, and accepts its proof for that link only', async ({
  server,
  tenant,
}) => {
  const { id } = await createAssignedCase(server, tenant);
  const link = await createTestLink(tenant.staff, id, { hasPin: true });
  const otherLink = await createTestLink(tenant.staff, id, { hasPin: true });
  await expect(openCase(link)).rejects.toMatchObject({
    code: 'link_pin_required',
  });
  const { bearerToken } = await unlockLink(link, link.pin);
  const holder = { api: new ApiClient(server.url, bearerToken) };
  expect(await openCase(holder)).toMatchObject({ patientName: 'A.L.' });

  otherLink.api.token = bearerToken.replace(link.token, otherLink.token);
  await expect(openCase(otherLink)).rejects.toMatchObject({
    code: 'link_pin_required',
  });
  await revokeLink(tenant.staff, link);
  await expect(openCase(holder)).rejects.toMatchObject({
    code: 'link_revoked',
  });
});

test('checks ten wrong PINs, also in parallel, and then not even the right one', async ({
  server,
  tenant,
}) => {
  const { id } = await createAssignedCase(server, tenant);
  const link = await createTestLink(tenant.staff, id, { hasPin: true });
  const codes = await Promise.all(
    Array.from({ length: 14 }, () =>
      unlockLink(link, 'wrong!').catch((error) => error.code),
    ),
  );
  expect(codes.filter((code) => code === 'link_pin_incorrect')).toHaveLength(
    10,
  );
  await expect(unlockLink(link, link.pin)).rejects.toMatchObject({
    status: 410,
    code: 'link_locked',
  });
});
